import type { WarehouseCaller } from "../../auth/callers";
import type { CustomerRow } from "../../models";
import type { Parts } from "../../parts";
import { mapHint } from "../../sheets/read/columns";
import { assertNoFaults, EMPTY_CELL, fileRefusal } from "../../sheets/read/faults";
import type { Table } from "../../sheets/read/table";
import { customerByCode, customersOf } from "../customers";
import { identityKey } from "../identity";

export interface CustomerRows<Row> {
  customer: CustomerRow;
  rows: Omit<Row, "customerCode">[];
  /** The file's line for each row. */
  lines: number[];
}

/** Finds a customer by code, or by a company name that only one has. */
function customerFinder(customers: CustomerRow[]): (text: string) => CustomerRow | undefined {
  const byName = new Map<string, CustomerRow | undefined>();
  for (const customer of customers) {
    const name = identityKey(customer.companyName);
    byName.set(name, byName.has(name) ? undefined : customer);
  }
  const byCode = new Map(customers.map((customer) => [customer.codeKey, customer]));
  return (text) => byCode.get(identityKey(text)) ?? byName.get(identityKey(text));
}

/** Sorts a sheet's rows by customer, in the order in which to lock them, or refuses with all its faults. */
export async function groupByCustomer<Row extends { customerCode?: string }>(
  parts: Parts,
  warehouse: WarehouseCaller,
  { reading, rows, faults }: Table<Row>,
  statedCode?: string
): Promise<CustomerRows<Row>[]> {
  const column = reading.columns.customerCode;
  if (!column && !statedCode) {
    throw fileRefusal(
      "The file has no customer column, so name the customer with --customer CODE."
    );
  }
  const stated = statedCode ? await customerByCode(parts, warehouse, statedCode) : undefined;
  const customers = [...(await customersOf(parts, warehouse)).values()];
  const findCustomer = customerFinder(customers);
  const groups = new Map<string, CustomerRows<Row>>(
    customers.map((customer) => [customer.id, { customer, rows: [], lines: [] }])
  );

  for (const {
    line,
    row: { customerCode, ...row },
  } of rows) {
    const customer = customerCode ? findCustomer(customerCode) : stated;
    if (stated && customer?.id !== stated.id) {
      const cause = `"${customerCode}" is not ${stated.code}. Leave out --customer, or use ${mapHint(column ?? "", "ignore")}.`;
      faults.push({ line, column, cause });
    } else if (customer) {
      groups.get(customer.id)?.rows.push(row);
      groups.get(customer.id)?.lines.push(line);
    } else
      faults.push({
        line,
        column,
        cause: customerCode ? `there is no customer "${customerCode}"` : EMPTY_CELL,
      });
  }
  assertNoFaults(faults);
  return [...groups.values()].filter((group) => group.rows.length > 0);
}
