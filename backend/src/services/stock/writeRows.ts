import { NO_CARTONS, type Day } from "@lotbay/contract";
import type { ReportOutcome, ReportRow } from "@lotbay/contract/warehouse";
import type { Transaction } from "sequelize";
import sql from "sql-template-tag";
import type { Database } from "../../db/connection";
import type { BatchRow, StockReportRow } from "../../models";
import type { Parts } from "../../parts";
import { loadHistories, replayHistory, saveReplays } from "./ledger";
import { skuOf, type MatchedRow } from "./matchRows";
import { insertBatches, nameBatch, updateBatches, type BatchDraft } from "./saveBatches";

export interface DraftedRow extends MatchedRow {
  draft: BatchDraft;
}

/** The batch as the row describes it, its figures aside. What the row omits keeps its value. */
function describe(
  row: ReportRow,
  batch: BatchRow | undefined,
  asOf: Date,
  asOfDay: Day
): BatchDraft {
  return {
    id: batch?.id ?? "",
    productId: batch?.productId ?? "",
    productName: row.productName,
    sku: row.sku || (batch?.sku ?? skuOf(row)),
    batchKey: row.batchKey || (batch?.batchKey ?? null),
    lotNumber: row.lotNumber ?? batch?.lotNumber ?? "",
    company: row.company ?? batch?.company ?? "",
    inwardDate: row.inwardDate ?? batch?.inwardDate ?? asOfDay,
    expiryDate: row.expiryDate ?? batch?.expiryDate ?? null,
    totalCartons: 0,
    dispatchedCartons: 0,
    reservedCartons: batch?.reservedCartons ?? 0,
    reportedAt: asOf,
  };
}

/** Drafts each row's batch. New ones get their ids now, so that their figures are written only once. */
export async function draftBatches(
  db: Database,
  transaction: Transaction,
  matches: MatchedRow[],
  asOf: Date,
  asOfDay: Day
): Promise<DraftedRow[]> {
  const rows = matches.map(({ row, batch }) => ({
    row,
    batch,
    draft: describe(row, batch, asOf, asOfDay),
  }));
  const added = rows.filter(({ batch }) => !batch);
  const ids = await db.query<{ id: string }>(
    sql`SELECT nextval('batches_id_seq') AS id FROM generate_series(1, ${added.length}::int)`,
    transaction
  );
  added.forEach(({ draft }, index) => Object.assign(draft, ids[index]));
  return rows;
}

async function saveLines(
  db: Database,
  transaction: Transaction,
  report: StockReportRow,
  rows: DraftedRow[]
): Promise<void> {
  const lines = rows.map(({ row, draft: { id, sku, lotNumber } }) => ({
    ...row,
    id,
    sku,
    lotNumber,
  }));
  // A report that is sent again arrives anew, so that it wins over others of the same time.
  await db.query(
    sql`INSERT INTO stock_report_lines (
        report_id, customer_id, as_of, batch_id, product_name, sku, lot_number, batch_key, company,
        inward_date, expiry_date, total_cartons, dispatched_cartons, on_hand_cartons
      )
      SELECT ${report.id}, ${report.customerId}, ${report.asOf}, *
      FROM json_to_recordset(${JSON.stringify(lines)}) AS line(
        id bigint, "productName" text, sku text, "lotNumber" text, "batchKey" text, company text,
        "inwardDate" date, "expiryDate" date, "totalCartons" int, "dispatchedCartons" int,
        "onHandCartons" int)
      ON CONFLICT (report_id, batch_id) DO UPDATE SET arrival = excluded.arrival`,
    transaction
  );
}

const REPORTED_FIELDS = [
  "totalCartons",
  "dispatchedCartons",
  "productName",
  "sku",
  "batchKey",
  "lotNumber",
  "company",
  "inwardDate",
  "expiryDate",
] as const;

/** Stores some of a report's rows, adds them to `outcome`, and returns the change in available cartons. */
export async function writeRows(
  parts: Parts,
  transaction: Transaction,
  report: StockReportRow,
  rows: DraftedRow[],
  outcome: ReportOutcome
): Promise<number> {
  const { db } = parts;
  const { customerId, asOf } = report;
  const changes = rows.flatMap(({ batch, draft }) =>
    batch ? { before: batch, after: draft } : []
  );
  const added = rows.flatMap(({ batch, draft }) => (batch ? [] : draft));

  const knownIds = changes.map(({ before }) => before.id);
  const histories = await loadHistories(db, transaction, knownIds, asOf);
  const replays = rows.map(({ row, draft }) => {
    const { start, facts } = histories.get(draft.id) ?? { start: NO_CARTONS, facts: [] };
    const fact = { ...row, at: asOf.getTime(), reportId: report.id };
    const replay = replayHistory(draft.id, { start, facts: [...facts, fact] });
    Object.assign(draft, replay.figures);
    return replay;
  });

  const addedCartons = await insertBatches(parts, transaction, customerId, added);
  const saved = await updateBatches(parts, transaction, customerId, changes);
  await saveLines(db, transaction, report, rows);
  await saveReplays(db, transaction, customerId, replays, asOf);

  outcome.created += added.length;
  outcome.shortfalls.push(...saved.shortfalls);
  for (const { before, after } of changes) {
    const isSame = REPORTED_FIELDS.every((field) => before[field] === after[field]);
    outcome[isSame ? "unchanged" : "updated"] += 1;
    if (after.dispatchedCartons < before.dispatchedCartons) {
      outcome.corrections.push({
        ...nameBatch(after),
        dispatchedBefore: before.dispatchedCartons,
        dispatchedCartons: after.dispatchedCartons,
      });
    }
  }
  return addedCartons + saved.availableChange;
}
