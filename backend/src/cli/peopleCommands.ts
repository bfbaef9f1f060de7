import { emailField, parseInput } from "@lotbay/contract/schemas";
import { codeField, customerNameSchema, type CustomerUser } from "@lotbay/contract/warehouse";
import type { Command } from "commander";
import type { WarehouseCaller } from "../auth/callers";
import type { Parts } from "../parts";
import { completeDeletion, listDeletions, requestDeletion } from "../services/accounts/deletion";
import { inviteAgain, inviteUser } from "../services/accounts/invitations";
import {
  listUsers,
  setUserActive,
  signOutUser,
  unlockUser,
  userOfWarehouse,
  type UserReference,
} from "../services/accounts/users";
import { customerByCode, listCustomers, putCustomer } from "../services/customers";
import { readAllPages } from "../services/lists/paging";
import { subcommand, type Actions } from "./context";
import { table } from "./terminal";

function addCustomerCommands(program: Command, actions: Actions): void {
  const customers = program.command("customers").description("add and list customers");

  actions.forWarehouse<{ name: string }>(
    subcommand(
      customers,
      "add <code>",
      "add a customer, or rename one",
      'customers add HARBOUR --name "Harbour Foods"'
    ).requiredOption("--name <name>", "the company's name"),
    async ({ parts, warehouse, argument, options }) => {
      const named = parseInput(customerNameSchema.extend({ code: codeField }), {
        code: argument,
        companyName: options.name,
      });
      const data = await putCustomer(parts, warehouse, named);
      return { data, text: `Customer ${data.code} is ${data.companyName}.` };
    }
  );

  actions.forWarehouse(
    subcommand(customers, "list", "list the customers", "customers list"),
    async ({ parts, warehouse, localTime }) => {
      const items = await readAllPages((paging) => listCustomers(parts, warehouse, paging));
      const text = table(
        items,
        {
          Code: (one) => one.code,
          Company: (one) => one.companyName,
          Added: (one) => localTime(one.createdAt),
        },
        "No customers yet. Add one with: lotbay customers add"
      );
      return { data: { items }, text };
    }
  );
}

const USER_CHANGES: {
  name: string;
  description: string;
  done: string;
  apply(parts: Parts, warehouse: WarehouseCaller, user: UserReference): Promise<CustomerUser>;
}[] = [
  {
    name: "deactivate",
    description: "sign a user out and keep them out",
    done: "is deactivated",
    apply: (parts, warehouse, user) => setUserActive(parts, warehouse, user, false),
  },
  {
    name: "activate",
    description: "let a deactivated user sign in again",
    done: "is active",
    apply: (parts, warehouse, user) => setUserActive(parts, warehouse, user, true),
  },
  {
    name: "unlock",
    description: "lift the lock after wrong passwords or codes",
    done: "is unlocked",
    apply: unlockUser,
  },
  {
    name: "sign-out",
    description: "end all of a user's sign-ins",
    done: "is signed out everywhere",
    apply: signOutUser,
  },
];

function userState({ active, locked, hasPassword }: CustomerUser): string {
  if (!active) return "deactivated";
  if (locked) return "locked";
  return hasPassword ? "active" : "invited";
}

function addUserCommands(program: Command, actions: Actions): void {
  const users = program.command("users").description("invite, list, deactivate and unlock users");

  actions.forWarehouse<{ customer?: string }>(
    subcommand(
      users,
      "invite <email>",
      "mail a link that sets a first or a new password",
      "users invite ann@example.com --customer HARBOUR"
    ).option("--customer <code>", "the user's company; needed for a new user"),
    async ({ parts, warehouse, argument, options }) => {
      const email = parseInput(emailField, argument);
      const data = options.customer
        ? await inviteUser(
            parts,
            warehouse,
            await customerByCode(parts, warehouse, options.customer),
            email
          )
        : await inviteAgain(
            parts,
            warehouse,
            { email },
            "There is no such user. For a new one, add --customer CODE."
          );
      parts.log.info({ action: "users invite", resultId: data.id }, "operator action");
      return { data, text: `Mailed an invitation to ${email}.` };
    }
  );

  actions.forWarehouse<{ customer?: string }>(
    subcommand(users, "list", "list the users", "users list --customer HARBOUR").option(
      "--customer <code>",
      "only this customer's"
    ),
    async ({ parts, warehouse, options }) => {
      const items = await readAllPages((paging) =>
        listUsers(parts, warehouse, options.customer, paging)
      );
      const text = table(
        items,
        { Customer: (user) => user.customerCode, Email: (user) => user.email, State: userState },
        "No users yet. Add one with: lotbay users invite"
      );
      return { data: { items }, text };
    }
  );

  for (const { name, description, done, apply } of USER_CHANGES) {
    actions.forWarehouse(
      subcommand(users, `${name} <email>`, description, `users ${name} ann@example.com`),
      async ({ parts, warehouse, argument }) => {
        const data = await apply(parts, warehouse, { email: parseInput(emailField, argument) });
        parts.log.info({ action: `users ${name}`, resultId: data.id }, "operator action");
        return { data, text: `${data.email} ${done}.` };
      }
    );
  }
}

function addDeletionCommands(program: Command, actions: Actions): void {
  const deletions = program
    .command("deletions")
    .description("add, list and complete requests to erase a person");

  actions.forWarehouse(
    subcommand(
      deletions,
      "add <email>",
      "record a request from someone who can no longer sign in",
      "deletions add ann@example.com"
    ),
    async ({ parts, warehouse, argument }) => {
      const email = parseInput(emailField, argument);
      const [{ id: userId, customerId }] = await userOfWarehouse(parts, warehouse, { email });
      const data = await requestDeletion(parts, { userId, customerId });
      return {
        data,
        text: `Recorded. To erase ${email}, run: lotbay deletions complete ${data.id}`,
      };
    }
  );

  actions.forWarehouse(
    subcommand(deletions, "list", "list the open deletion requests", "deletions list"),
    async ({ parts, warehouse, localTime }) => {
      const items = await readAllPages((paging) =>
        listDeletions(parts, warehouse, { ...paging, status: "open" })
      );
      const text = table(
        items,
        {
          Id: (one) => one.id,
          Customer: (one) => one.customerCode,
          Email: (one) => one.email,
          Asked: (one) => localTime(one.createdAt),
        },
        "No deletion request is open."
      );
      return { data: { items }, text };
    }
  );

  actions.forWarehouse(
    subcommand(
      deletions,
      "complete <id>",
      "tell the person by mail and erase them, for good",
      "deletions complete 3"
    ),
    async ({ parts, warehouse, argument }) => ({
      data: await completeDeletion(parts, warehouse, argument),
      text: "The person is erased. The company's stock records stay.",
    })
  );
}

export function addPeopleCommands(program: Command, actions: Actions): void {
  addCustomerCommands(program, actions);
  addUserCommands(program, actions);
  addDeletionCommands(program, actions);
}
