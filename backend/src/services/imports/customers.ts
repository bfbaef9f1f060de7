import { found, Refusal } from "@lotbay/contract";
import limitConcurrency from "p-limit";
import type { WarehouseCaller } from "../../auth/callers";
import type { Parts } from "../../parts";
import { customerSheet } from "../../sheets/layouts/customers";
import { assertNoFaults } from "../../sheets/read/faults";
import { readTable, type Reading } from "../../sheets/read/table";
import { inviteUser, standingOf, type Standing } from "../accounts/invitations";
import { customerByCode, customersOf, saveCustomer } from "../customers";
import { identityKey } from "../identity";
import { wholeOrNothing, type ImportOptions } from "./wholeOrNothing";

export interface CustomerImport {
  reading: Reading;
  created: number;
  renamed: number;
  invited: string[];
  /** People who need no invitation, or who asked to be erased. */
  passedOver: { email: string; standing: Standing }[];
  /** Invitations that could not be mailed. Running the import again tries only these. */
  failed: string[];
}

const MAILS_AT_ONCE = 5;

export async function importCustomers(
  parts: Parts,
  warehouse: WarehouseCaller,
  path: string,
  options: ImportOptions
): Promise<CustomerImport> {
  const { reading, rows, faults } = await readTable(path, customerSheet, options);
  const stored = [...(await customersOf(parts, warehouse)).values()];
  const storedNames = new Map(stored.map((customer) => [customer.codeKey, customer.companyName]));
  const companies = new Map<string, { code: string; companyName?: string; line: number }>();
  const people = new Map<string, { code: string; standing: Standing }>();

  for (const { line, row } of rows) {
    const key = identityKey(row.customerCode);
    const company = companies.get(key) ?? { code: row.customerCode, line };
    companies.set(key, company);
    company.companyName ??= row.companyName;
    if (
      row.companyName &&
      identityKey(row.companyName) !== identityKey(company.companyName ?? "")
    ) {
      const cause = `${company.code} is called "${company.companyName}" on an earlier line`;
      faults.push({ line, column: reading.columns.companyName, cause });
    }
    for (const email of row.email) {
      const standing = await standingOf(
        parts,
        stored.find(({ codeKey }) => codeKey === key)?.id,
        email
      );
      if (standing === "taken" || (people.get(email) ?? company).code !== company.code) {
        faults.push({
          line,
          column: reading.columns.email,
          cause: `${email} belongs to another customer`,
        });
      } else people.set(email, { code: company.code, standing });
    }
  }
  for (const [key, { code, companyName, line }] of companies) {
    if (!companyName && !storedNames.has(key))
      faults.push({ line, cause: `${code} is new and needs a company name` });
  }
  assertNoFaults(faults);

  const changed = [...companies].filter(
    ([key, { companyName }]) => companyName && companyName !== storedNames.get(key)
  );
  await wholeOrNothing(parts.db, options, async (transaction) => {
    for (const [, { code, companyName }] of changed) {
      await saveCustomer(parts, transaction, warehouse, { code, companyName: found(companyName) });
    }
  });

  const renamed = changed.filter(([key]) => storedNames.has(key)).length;
  const outcome: CustomerImport = {
    reading,
    created: changed.length - renamed,
    renamed,
    invited: [],
    passedOver: [],
    failed: [],
  };
  await limitConcurrency(MAILS_AT_ONCE).map(people, async ([email, { code, standing }], index) => {
    options.onProgress?.(index / people.size);
    if (standing !== "new" && standing !== "lapsed")
      return void outcome.passedOver.push({ email, standing });
    try {
      if (!options.dryRun)
        await inviteUser(parts, warehouse, await customerByCode(parts, warehouse, code), email);
      outcome.invited.push(email);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcome.failed.push(email);
    }
  });
  return outcome;
}
