import { cartonsOnHand, dayIn, Refusal } from "@lotbay/contract";
import type { ReportOutcome, ReportRow } from "@lotbay/contract/warehouse";
import { createHash } from "node:crypto";
import type { Transaction } from "sequelize";
import sql from "sql-template-tag";
import type { WarehouseCaller } from "../../auth/callers";
import type { Database } from "../../db/connection";
import { inChunks } from "../../db/sql";
import type { BatchRow, StockReportRow, Stored } from "../../models";
import type { Parts } from "../../parts";
import { customerByCode } from "../customers";
import { identityKey } from "../identity";
import { placeMoment, placeReport } from "../moments";
import { totalsUpdate, type TotalsChange } from "../totals";
import { fileUnderProducts, removeEmptyProducts } from "./fileProducts";
import { lockBatches, lockCustomer } from "./locks";
import { describeRow, matchRows, mergeBins, skuOf, type MatchedRow } from "./matchRows";
import { updateBatches } from "./saveBatches";
import { draftBatches, writeRows, type DraftedRow } from "./writeRows";

export interface IncomingReport {
  /** A `momentField` value. */
  asOf: string;
  rows: readonly ReportRow[];
  /** Where it came from, for `lotbay reports list`. */
  source: string;
  /** What becomes of batches with cartons on hand that the report does not name. */
  leftOut: "keep" | "empty" | "refuse";
  onProgress?: (batchesDone: number, batchesInAll: number) => void;
}

const LEFT_OUT_LISTED = 20;

/** The same report sent again is the same record, so that one withdrawal undoes it. */
async function openReport(
  { db, clock }: Parts,
  transaction: Transaction,
  { timeZone }: WarehouseCaller,
  customerId: string,
  { asOf, rows, source, leftOut }: IncomingReport
): Promise<Stored<StockReportRow>> {
  const now = clock();
  const statedAsOf = placeMoment(asOf, timeZone).at;
  const content = createHash("sha256");
  content.update(JSON.stringify([statedAsOf, leftOut === "empty"]));
  for (const chunk of inChunks(rows)) content.update(JSON.stringify(chunk));

  const where = { customerId, digest: content.digest("base64url"), withdrawnAt: null };
  const report = {
    ...where,
    asOf: placeReport(asOf, timeZone, now),
    statedAsOf,
    source,
    createdAt: now,
  };
  const earlier = await db.StockReport.findOne({ where, transaction });
  return earlier ?? db.StockReport.create(report, { transaction });
}

/** The products that rows name, by SKU or through a batch key. A new name reaches all their batches. */
async function namedProductIds(
  db: Database,
  transaction: Transaction,
  customerId: string,
  rows: ReportRow[]
): Promise<string[]> {
  const skuKeys = rows.map((row) => identityKey(skuOf(row)));
  const batchKeys = rows.flatMap((row) => row.batchKey || []);
  const products = await db.query<{ id: string }>(
    sql`SELECT id FROM products WHERE customer_id = ${customerId} AND sku_key = ANY (${skuKeys})
      UNION SELECT product_id FROM batches
      WHERE customer_id = ${customerId} AND batch_key = ANY (${batchKeys})`,
    transaction
  );
  return products.map(({ id }) => id);
}

function leftOutRefusal(batches: BatchRow[]): Refusal {
  const lines = batches
    .slice(0, LEFT_OUT_LISTED)
    .map((batch) => `  ${describeRow(batch)}: ${cartonsOnHand(batch)} on hand`);
  if (batches.length > lines.length) lines.push(`  and ${batches.length - lines.length} more`);
  const count = batches.length === 1 ? "1 batch that is" : `${batches.length} batches that are`;
  return new Refusal(
    "batches_left_out",
    [`The report leaves out ${count} in stock:`, ...lines].join("\n")
  );
}

function asEmptied(batch: BatchRow): MatchedRow {
  return { batch, row: { productName: batch.productName, onHandCartons: 0 } };
}

/** Applies a report inside a transaction. The caller adds `change` to the customer's totals, last. */
export async function applyReport(
  parts: Parts,
  transaction: Transaction,
  warehouse: WarehouseCaller,
  customerId: string,
  incoming: IncomingReport
): Promise<{ outcome: ReportOutcome; change: TotalsChange; written: DraftedRow[] }> {
  const { db } = parts;
  const rows = mergeBins(incoming.rows);
  await lockCustomer(db, transaction, customerId);
  const report = await openReport(parts, transaction, warehouse, customerId, incoming);
  const { asOf } = report;
  const batches = await lockBatches(db, transaction, {
    customerId,
    ...(incoming.leftOut === "keep" && {
      productId: await namedProductIds(db, transaction, customerId, rows),
    }),
  });

  const isCurrent = (batch?: BatchRow): boolean => !batch?.reportedAt || batch.reportedAt <= asOf;
  const current = matchRows(rows, batches).filter(({ batch }) => isCurrent(batch));
  const reported = new Set(current.map(({ batch }) => batch));
  const leftOut = batches.filter(
    (batch) =>
      incoming.leftOut !== "keep" &&
      !reported.has(batch) &&
      isCurrent(batch) &&
      cartonsOnHand(batch) > 0
  );
  if (incoming.leftOut === "refuse" && leftOut.length > 0) throw leftOutRefusal(leftOut);
  for (const batch of leftOut) reported.add(batch);

  const matches = [...current, ...leftOut.map(asEmptied)];
  const drafted = await draftBatches(
    db,
    transaction,
    matches,
    asOf,
    dayIn(warehouse.timeZone, asOf)
  );
  const products = await fileUnderProducts(
    db,
    transaction,
    customerId,
    drafted.map(({ draft }) => draft),
    batches.filter((batch) => !reported.has(batch))
  );
  await updateBatches(parts, transaction, customerId, products.renamed);

  const outcome: ReportOutcome = {
    id: report.id,
    created: 0,
    updated: 0,
    unchanged: 0,
    stale: rows.length - current.length,
    shortfalls: [],
    corrections: [],
  };
  let availableChange = 0;
  for (const chunk of inChunks(drafted)) {
    availableChange += await writeRows(parts, transaction, report, chunk, outcome);
    incoming.onProgress?.(outcome.created + outcome.updated + outcome.unchanged, drafted.length);
  }
  await report.update({ batchCount: Math.max(report.batchCount, drafted.length) }, { transaction });

  const vacated = drafted.flatMap(({ batch, draft }) =>
    batch && batch.productId !== draft.productId ? batch.productId : []
  );
  const removed = await removeEmptyProducts(db, transaction, vacated);
  return {
    outcome,
    written: drafted,
    change: { available_cartons: availableChange, product_count: products.added - removed },
  };
}

/** Applies one customer's report, all or none. */
export async function reportStock(
  parts: Parts,
  warehouse: WarehouseCaller,
  customerCode: string,
  incoming: IncomingReport
): Promise<ReportOutcome> {
  const customer = await customerByCode(parts, warehouse, customerCode);
  return parts.db.transaction(async (transaction) => {
    const { outcome, change } = await applyReport(
      parts,
      transaction,
      warehouse,
      customer.id,
      incoming
    );
    await parts.db.query(totalsUpdate(customer.id, change), transaction);
    return outcome;
  });
}
