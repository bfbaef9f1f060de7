import { dayIn, found, type Day } from "@lotbay/contract";
import type { Withdrawal } from "@lotbay/contract/warehouse";
import type { Transaction } from "sequelize";
import sql, { raw, type Sql } from "sql-template-tag";
import type { WarehouseCaller } from "../../auth/callers";
import type { Database } from "../../db/connection";
import { inChunks, rowId } from "../../db/sql";
import type { BatchRow } from "../../models";
import type { Parts } from "../../parts";
import { customerByCode, withOwner } from "../customers";
import { totalsUpdate } from "../totals";
import { fileUnderProducts, removeEmptyProducts } from "./fileProducts";
import { replayStored } from "./ledger";
import { lockBatches, lockCustomer } from "./locks";
import { updateBatches, type BatchChange, type BatchDraft } from "./saveBatches";

const lastGiven = (value: string): Sql =>
  raw(
    `(array_agg(${value} ORDER BY as_of DESC, arrival DESC) FILTER (WHERE ${value} IS NOT NULL))[1]`
  );

/** The batches as their remaining report lines describe them. One with no line keeps its description. */
async function redescribe(
  db: Database,
  transaction: Transaction,
  batches: BatchRow[],
  timeZone: string
): Promise<BatchChange[]> {
  type Description = Partial<Omit<BatchDraft, "inwardDate">> & {
    inward: Day | null;
    firstAt: Date;
  };
  const rows = await db.query<Description>(
    sql`SELECT batch_id AS id, ${lastGiven("product_name")} AS "productName", ${lastGiven("sku")} AS sku,
        ${lastGiven("lot_number")} AS "lotNumber", ${lastGiven("nullif(batch_key, '')")} AS "batchKey",
        coalesce(${lastGiven("company")}, '') AS company, ${lastGiven("inward_date")} AS inward,
        ${lastGiven("expiry_date")} AS "expiryDate", min(as_of) AS "firstAt", max(as_of) AS "reportedAt"
      FROM stock_report_lines WHERE batch_id = ANY (${batches.map(({ id }) => id)}) GROUP BY batch_id`,
    transaction
  );
  const described = new Map(
    rows.map(({ inward, firstAt, ...rest }) => [
      rest.id,
      { ...rest, inwardDate: inward ?? dayIn(timeZone, firstAt) },
    ])
  );
  return batches.map((before) => ({
    before,
    after: { ...before, reportedAt: null, ...described.get(before.id) },
  }));
}

/** Removes a report's lines, and the batches that nothing else speaks of. */
async function removeLines(
  db: Database,
  transaction: Transaction,
  reportId: string
): Promise<{ namedIds: Set<string>; removedIds: Set<string> }> {
  const idsFrom = async (statement: Sql): Promise<Set<string>> =>
    new Set((await db.query<{ id: string }>(statement, transaction)).map(({ id }) => id));
  const namedIds = await idsFrom(
    sql`DELETE FROM stock_report_lines WHERE report_id = ${reportId} RETURNING batch_id AS id`
  );
  const removedIds = await idsFrom(sql`
    DELETE FROM batches b WHERE id = ANY (${[...namedIds]})
      AND NOT EXISTS (SELECT FROM stock_report_lines WHERE batch_id = b.id)
      AND NOT EXISTS (SELECT FROM shipment_requests WHERE batch_id = b.id)
    RETURNING id`);
  return { namedIds, removedIds };
}

/** Undoes a report: its batches are replayed and described as if it had never come. */
export async function withdrawReport(
  parts: Parts,
  warehouse: WarehouseCaller,
  reportId: string,
  customerCode?: string
): Promise<Withdrawal> {
  const { db } = parts;
  const named = customerCode ? await customerByCode(parts, warehouse, customerCode) : undefined;
  const where = { id: rowId(reportId), ...(named && { customerId: named.id }) };
  const [{ id, customerId, asOf }] = await withOwner(
    parts,
    warehouse,
    await db.StockReport.findOne({ where }),
    "There is no such stock report"
  );

  return db.transaction(async (transaction) => {
    await lockCustomer(db, transaction, customerId);
    const report = found(await db.StockReport.findOne({ where, transaction }));
    if (report.withdrawnAt) return { id, replayed: 0, removed: 0, shortfalls: [] };
    await report.update({ withdrawnAt: parts.clock() }, { transaction });

    const batches = await lockBatches(db, transaction, { customerId });
    const { namedIds, removedIds } = await removeLines(db, transaction, id);
    const removed = batches.filter((batch) => removedIds.has(batch.id));
    const kept = batches.filter((batch) => !removedIds.has(batch.id));
    // The report may have renamed a product, and with it batches that it did not name.
    const productIds = new Set(
      batches.flatMap((batch) => (namedIds.has(batch.id) ? batch.productId : []))
    );

    const changes: BatchChange[] = [];
    for (const chunk of inChunks(kept.filter((batch) => productIds.has(batch.productId)))) {
      const replayedIds = chunk.map((batch) => batch.id).filter((batchId) => namedIds.has(batchId));
      const figures = await replayStored(db, transaction, customerId, replayedIds, asOf);
      for (const { before, after } of await redescribe(
        db,
        transaction,
        chunk,
        warehouse.timeZone
      )) {
        changes.push({ before, after: { ...after, ...figures.get(before.id) } });
      }
    }
    const products = await fileUnderProducts(
      db,
      transaction,
      customerId,
      changes.map(({ after }) => after),
      kept.filter((batch) => !productIds.has(batch.productId))
    );
    const saved = await updateBatches(parts, transaction, customerId, [
      ...changes,
      ...products.renamed,
    ]);
    const emptied = await removeEmptyProducts(db, transaction, [...productIds]);
    const removedCartons = removed.reduce((sum, batch) => sum + batch.availableCartons, 0);
    const change = {
      available_cartons: saved.availableChange - removedCartons,
      product_count: products.added - emptied,
    };
    await db.query(totalsUpdate(customerId, change), transaction);
    return {
      id,
      replayed: namedIds.size - removed.length,
      removed: removed.length,
      shortfalls: saved.shortfalls,
    };
  });
}
