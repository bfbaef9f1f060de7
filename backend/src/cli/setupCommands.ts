import { LIMITS } from "@lotbay/contract";
import { emailField, parseInput, text } from "@lotbay/contract/schemas";
import { newWarehouseSchema } from "@lotbay/contract/warehouse";
import type { Command } from "commander";
import { readDatabaseUrl, readSettings, SetupError } from "../config";
import { migrate } from "../db/migrate";
import { createSmtpMailer } from "../mail/mailer";
import { addApiKey, listApiKeys, revokeApiKey } from "../services/apiKeys";
import { addWarehouse } from "../services/warehouses";
import { subcommand, type Actions } from "./context";
import { table } from "./terminal";

const showKey = (apiKey: string): string => `API key, shown only this once:\n${apiKey}`;

function addKeyCommands(program: Command, actions: Actions): void {
  const keys = program.command("keys").description("add, list and revoke API keys");

  actions.forWarehouse<{ label: string }>(
    subcommand(
      keys,
      "add",
      "add an API key; others keep working",
      'keys add --label "ERP, 2027"'
    ).option("--label <text>", "what the key is for", ""),
    async ({ parts, warehouse, options }) => {
      const data = await addApiKey(parts, warehouse, parseInput(text(LIMITS.name), options.label));
      return { data, text: `Added key ${data.id}. ${showKey(data.apiKey)}` };
    }
  );

  actions.forWarehouse(
    subcommand(keys, "list", "list the keys and when each was last used", "keys list"),
    async ({ parts, warehouse, localTime }) => {
      const items = await listApiKeys(parts, warehouse);
      const text = table(items, {
        Id: (key) => key.id,
        Label: (key) => key.label,
        "Ends in": (key) => key.ending,
        Added: (key) => localTime(key.createdAt),
        "Last used": (key) => localTime(key.lastUsedAt) || "never",
        Revoked: (key) => localTime(key.revokedAt),
      });
      return { data: { items }, text };
    }
  );

  actions.forWarehouse(
    subcommand(keys, "revoke <id>", "stop a key from working, at once", "keys revoke 2"),
    async ({ parts, warehouse, argument }) => ({
      data: await revokeApiKey(parts, warehouse, argument),
      text: `Key ${argument} is revoked.`,
    })
  );
}

export function addSetupCommands(program: Command, actions: Actions): void {
  const { environment } = actions.terminal;

  actions.plain(
    subcommand(program, "migrate", "bring the database up to date", "migrate"),
    async () => {
      const applied = await migrate(readDatabaseUrl(environment));
      const done = applied.map((name) => `Applied ${name}\n`).join("");
      return { data: { applied }, text: `${done}The database is up to date.` };
    }
  );

  const mail = program.command("mail").description("try the mail settings");
  actions.plain(
    subcommand(mail, "test <address>", "send a test mail", "mail test me@example.com"),
    async ({ argument }) => {
      const to = parseInput(emailField, argument);
      await createSmtpMailer(readSettings(environment))
        .send(to, { subject: "Lotbay can send mail", paragraphs: ["Your mail settings work."] })
        .catch((error: Error) => {
          throw new SetupError(
            `The mail was not sent (${error.message}). Check SMTP_URL and MAIL_FROM.`
          );
        });
      return { data: { sentTo: to }, text: `The mail server accepted a mail for ${to}.` };
    }
  );

  const warehouses = program.command("warehouses").description("add a warehouse");
  actions.withDatabase<object>(
    subcommand(
      warehouses,
      "add <code>",
      "add a warehouse and print its first API key",
      'warehouses add NORTH --name "North Depot" --email desk@example.com --time-zone Europe/London --currency GBP'
    )
      .requiredOption("--name <name>", "as customers see it")
      .requiredOption("--email <address>", "where notices go, and where customers write")
      .requiredOption("--time-zone <zone>", "an IANA zone, such as Asia/Kolkata")
      .requiredOption("--currency <code>", "of its invoices, such as USD")
      .option("--phone <number>", "for customers to call"),
    async ({ parts, argument, options }) => {
      const { warehouse, apiKey } = await addWarehouse(
        parts,
        parseInput(newWarehouseSchema, { ...options, code: argument })
      );
      return {
        data: { code: warehouse.code, apiKey },
        text: `Added ${warehouse.name}. ${showKey(apiKey)}`,
      };
    }
  );

  addKeyCommands(program, actions);
}
