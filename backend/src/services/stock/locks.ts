import type { Transaction, WhereOptions } from "sequelize";
import type { Database } from "../../db/connection";
import type { BatchRow } from "../../models";

// Locks are always taken in this order: the customer, its batches by id, its totals.

/** Makes a customer's reports and invoice changes take turns. Requests are not held up by it. */
export async function lockCustomer(
  db: Database,
  transaction: Transaction,
  id: string
): Promise<void> {
  await db.Customer.findOne({ where: { id }, lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
}

export function lockBatches(
  db: Database,
  transaction: Transaction,
  where: WhereOptions<BatchRow>
): Promise<BatchRow[]> {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  return db.Batch.findAll({ where, order: ["customerId", "id"], lock, raw: true, transaction });
}
