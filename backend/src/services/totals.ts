import type { RequestStatus } from "@lotbay/contract";
import type { Transaction } from "sequelize";
import sql, { join, raw, type Sql } from "sql-template-tag";
import type { Database } from "../db/connection";

export type TotalsChange = Partial<
  Record<RequestStatus | "product_count" | "available_cartons", number>
>;

export async function openTotals(
  db: Database,
  transaction: Transaction,
  customerId: string
): Promise<void> {
  await db.query(
    sql`INSERT INTO customer_totals (customer_id) VALUES (${customerId}) ON CONFLICT DO NOTHING`,
    transaction
  );
}

/** Run this only once all batches are locked: taking a batch after the totals row can deadlock. */
export function totalsUpdate(customerId: string, change: TotalsChange): Sql {
  const additions = Object.entries(change).map(
    ([column, amount]) => sql`${raw(column)} = ${raw(column)} + ${amount}`
  );
  return sql`UPDATE customer_totals SET ${join(additions)} WHERE customer_id = ${customerId}`;
}
