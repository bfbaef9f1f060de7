import type { InvoiceOutcome } from "@lotbay/contract/warehouse";
import type { WarehouseCaller } from "../../auth/callers";
import type { Parts } from "../../parts";
import { invoiceSheet } from "../../sheets/layouts/invoices";
import { readTable, type Reading } from "../../sheets/read/table";
import { saveInvoices } from "../invoices";
import { groupByCustomer } from "./byCustomer";
import { wholeOrNothing, type ImportOptions } from "./wholeOrNothing";

export interface InvoiceImport {
  reading: Reading;
  customers: (InvoiceOutcome & { customerCode: string })[];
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
    for (const { customer, rows } of groups) {
      const outcome = await saveInvoices(parts, transaction, warehouse, customer.id, rows);
      customers.push({ customerCode: customer.code, ...outcome });
    }
    return { reading: table.reading, customers };
  });
}
