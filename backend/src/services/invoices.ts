import { found, invalidField } from "@lotbay/contract";
import type { Invoice, InvoiceFilter, InvoicePage, Paging } from "@lotbay/contract";
import type { InvoiceOutcome, InvoiceRow } from "@lotbay/contract/warehouse";
import type { Transaction } from "sequelize";
import sql, { type Sql } from "sql-template-tag";
import { z } from "zod";
import type { UserCaller, WarehouseCaller } from "../auth/callers";
import type { Database } from "../db/connection";
import { allOf, inChunks } from "../db/sql";
import type { Parts } from "../parts";
import { customerByCode } from "./customers";
import { identityKey } from "./identity";
import { pageLimit, readCursor, sortKeys, toPage } from "./lists/paging";
import { lockCustomer } from "./stock/locks";

/** The amount with its currency's usual decimals, and any further ones that are not zero. */
function exactAmount(amount: string, decimals: number): string {
  const [whole = "", fraction = ""] = amount.replace(/^-/, "").split(".");
  const sign = amount.startsWith("-") && /[1-9]/.test(amount) ? "-" : "";
  const kept = fraction.replace(/0+$/, "").padEnd(decimals, "0");
  return `${sign}${BigInt(whole)}${kept && `.${kept}`}`;
}

/** A customer's invoice count, unpaid count and unpaid amount, from the invoices themselves. */
export function invoiceFigures(customerId: string): Sql {
  return sql`
    SELECT count(*) AS invoice_count, count(*) FILTER (WHERE NOT paid) AS unpaid_invoice_count,
      coalesce(sum(amount) FILTER (WHERE NOT paid), 0) AS unpaid_amount
    FROM invoices WHERE customer_id = ${customerId}`;
}

async function recount(db: Database, transaction: Transaction, customerId: string): Promise<void> {
  await db.query(
    sql`UPDATE customer_totals
      SET (invoice_count, unpaid_invoice_count, unpaid_amount) = (${invoiceFigures(customerId)})
      WHERE customer_id = ${customerId}`,
    transaction
  );
}

const sameInvoice = (one: InvoiceRow, other: InvoiceRow): boolean =>
  one.amount === other.amount && one.issuedAt === other.issuedAt && one.paid === other.paid;

/** The rows that repeat an earlier row's number with other details. */
export function conflictingInvoices(
  rows: readonly InvoiceRow[]
): { index: number; message: string }[] {
  const firsts = new Map<string, InvoiceRow>();
  return rows.flatMap((row, index) => {
    const invoice = { ...row, amount: exactAmount(row.amount, 0) };
    const first = firsts.get(identityKey(row.number)) ?? invoice;
    firsts.set(identityKey(row.number), first);
    const message = `Invoice ${row.number} is given twice, with different details`;
    return sameInvoice(first, invoice) ? [] : { index, message };
  });
}

export async function saveInvoices(
  { db }: Parts,
  transaction: Transaction,
  { currency }: WarehouseCaller,
  customerId: string,
  rows: readonly InvoiceRow[]
): Promise<InvoiceOutcome> {
  const [conflict] = conflictingInvoices(rows);
  if (conflict) throw invalidField(`invoices.${conflict.index}.number`, conflict.message);

  const money = new Intl.NumberFormat("en", { style: "currency", currency });
  const decimals = money.resolvedOptions().minimumFractionDigits ?? 0;
  const byNumber = new Map<string, InvoiceRow & { customerId: string; numberKey: string }>();
  for (const row of rows) {
    const numberKey = identityKey(row.number);
    const amount = exactAmount(row.amount, decimals);
    byNumber.set(numberKey, { ...row, customerId, numberKey, amount });
  }

  await lockCustomer(db, transaction, customerId);
  const outcome = { created: 0, updated: 0, unchanged: 0 };
  for (const invoices of inChunks([...byNumber.values()])) {
    const where = { customerId, numberKey: invoices.map(({ numberKey }) => numberKey) };
    const known = await db.Invoice.findAll({ where, transaction, raw: true });
    const before = new Map(known.map((invoice) => [invoice.numberKey, invoice]));
    const changed = invoices.filter((invoice) => {
      const stored = before.get(invoice.numberKey);
      return !stored || !sameInvoice(stored, invoice);
    });
    await db.Invoice.bulkCreate(changed, {
      conflictAttributes: ["customerId", "numberKey"],
      updateOnDuplicate: ["amount", "issuedAt", "paid"],
      returning: false,
      transaction,
    });
    const created = invoices.length - known.length;
    outcome.created += created;
    outcome.updated += changed.length - created;
    outcome.unchanged += invoices.length - changed.length;
  }
  await recount(db, transaction, customerId);
  return outcome;
}

/** Adds or updates invoices by number, all or none. */
export async function putInvoices(
  parts: Parts,
  warehouse: WarehouseCaller,
  customerCode: string,
  rows: readonly InvoiceRow[]
): Promise<InvoiceOutcome> {
  const customer = await customerByCode(parts, warehouse, customerCode);
  return parts.db.transaction((transaction) =>
    saveInvoices(parts, transaction, warehouse, customer.id, rows)
  );
}

export async function withdrawInvoice(
  parts: Parts,
  warehouse: WarehouseCaller,
  customerCode: string,
  number: string
): Promise<{ withdrawn: boolean }> {
  const { db } = parts;
  const { id: customerId } = await customerByCode(parts, warehouse, customerCode);
  return db.transaction(async (transaction) => {
    await lockCustomer(db, transaction, customerId);
    const where = { customerId, numberKey: identityKey(number) };
    const removed = await db.Invoice.destroy({ where, transaction });
    await recount(db, transaction, customerId);
    return { withdrawn: removed > 0 };
  });
}

const invoiceCursor = z.tuple([sortKeys.flag, sortKeys.day, sortKeys.id]);

export async function listInvoices(
  { db }: Parts,
  { customerId }: UserCaller,
  { paid, cursor, limit }: InvoiceFilter & Paging
): Promise<InvoicePage> {
  const after = readCursor(cursor, invoiceCursor);
  const where = allOf(
    sql`i.customer_id = c.id`,
    paid && sql`(NOT paid) = ${paid === "false"}`,
    after && sql`(NOT paid, issued_at, i.id) < (${after[0]}, ${after[1]}, ${after[2]})`
  );
  const [row] = await db.prepared<{
    invoices: Invoice[];
    unpaidTotal: string;
    currency: string;
  }>(sql`
    SELECT t.unpaid_amount AS "unpaidTotal", w.currency, (
      SELECT coalesce(json_agg(invoice), '[]') FROM (
        SELECT i.id::text, i.customer_id::text AS "customerId", number, amount::text, w.currency,
          issued_at AS "issuedAt", paid
        FROM invoices i WHERE ${where}
        ORDER BY NOT paid DESC, issued_at DESC, i.id DESC ${pageLimit(limit)}
      ) invoice
    ) AS invoices
    FROM customers c
    JOIN warehouses w ON w.id = c.warehouse_id
    JOIN customer_totals t ON t.customer_id = c.id
    WHERE c.id = ${customerId}`);
  const { invoices, ...summary } = found(row);
  return { ...toPage(invoices, limit, (last) => [!last.paid, last.issuedAt, last.id]), ...summary };
}
