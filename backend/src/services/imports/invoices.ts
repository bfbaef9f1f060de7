import type { InvoiceOutcome } from "@lotbay/contract/warehouse";
import type { Transaction } from "sequelize";
import type { WarehouseCaller } from "../../auth/callers";
import type { Parts } from "../../parts";
import { invoiceSheet, type InvoiceSheetRow } from "../../sheets/layouts/invoices";
import { assertNoFaults, type RowFault } from "../../sheets/read/faults";
import { readTable, type Reading } from "../../sheets/read/table";
import { identityKey } from "../identity";
import { conflictingInvoices, saveInvoices } from "../invoices";
import { groupByCustomer, type CustomerRows } from "./byCustomer";
import { wholeOrNothing, type ImportOptions } from "./wholeOrNothing";

export interface InvoiceImport {
  reading: Reading;
  customers: (InvoiceOutcome & { customerCode: string })[];
}

/** An empty cell means unpaid, but is too little to take back a payment that was reported. */
async function unstatedPayments(
  { db }: Parts,
  transaction: Transaction,
  { customer, rows, lines }: CustomerRows<InvoiceSheetRow>
): Promise<RowFault[]> {
  if (rows.every(({ paid }) => paid !== undefined)) return [];
  const stored = await db.Invoice.findAll({
    where: { customerId: customer.id, paid: true },
    attributes: ["numberKey"],
    transaction,
    raw: true,
  });
  const paidKeys = new Set(stored.map(({ numberKey }) => numberKey));
  return rows.flatMap(({ number, paid }, index) =>
    paid === undefined && paidKeys.has(identityKey(number))
      ? {
          line: lines[index] ?? 0,
          cause: `${number} was paid, but its paid cell is empty here. Write yes or no.`,
        }
      : []
  );
}

export async function importInvoices(
  parts: Parts,
  warehouse: WarehouseCaller,
  path: string,
  options: ImportOptions & { customer?: string }
): Promise<InvoiceImport> {
  const table = await readTable(path, invoiceSheet, options);
  const groups = await groupByCustomer(parts, warehouse, table, options.customer);
  return wholeOrNothing(parts.db, options, async (transaction) => {
    const customers = [];
    const faults: RowFault[][] = [];
    for (const group of groups) {
      const { customer, lines } = group;
      const rows = group.rows.map(({ number, amount, issuedAt, paid = false }) => ({
        number,
        amount,
        issuedAt,
        paid,
      }));
      const conflicts = conflictingInvoices(rows).map(({ index, message }) => ({
        line: lines[index] ?? 0,
        column: table.reading.columns.number,
        cause: message,
      }));
      faults.push(conflicts, await unstatedPayments(parts, transaction, group));
      if (conflicts.length > 0) continue;
      const outcome = await saveInvoices(parts, transaction, warehouse, customer.id, rows);
      customers.push({ customerCode: customer.code, ...outcome });
      options.onProgress?.(customers.length / groups.length);
    }
    assertNoFaults(faults.flat());
    return { reading: table.reading, customers };
  });
}
