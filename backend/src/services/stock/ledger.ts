import { NO_CARTONS, Refusal, replayFacts } from "@lotbay/contract";
import type { CartonFigures, LedgerEntry, StockFact } from "@lotbay/contract";
import type { Transaction } from "sequelize";
import sql, { raw, type Sql } from "sql-template-tag";
import type { Database } from "../../db/connection";

/** The largest figure that a column holds. */
const MOST_CARTONS_EVER = 2 ** 31 - 1;

/** A batch's figures just before some time, and its facts from then on. */
export interface History {
  start: CartonFigures;
  facts: StockFact[];
}

export interface Replay {
  batchId: string;
  entries: LedgerEntry[];
  figures: CartonFigures;
}

type OfBatch<Row> = Row & { batchId: string };

export const epochMs = (column: string): Sql =>
  raw(`(extract(epoch FROM ${column}) * 1000)::float8`);

export async function loadHistories(
  db: Database,
  transaction: Transaction,
  batchIds: string[],
  since: Date | "-infinity"
): Promise<Map<string, History>> {
  const histories = new Map<string, History>(
    batchIds.map((batchId) => [batchId, { start: NO_CARTONS, facts: [] }])
  );
  if (batchIds.length === 0) return histories;

  const starts = await db.query<OfBatch<CartonFigures>>(
    sql`SELECT id AS "batchId", last.* FROM unnest(${batchIds}::bigint[]) id, LATERAL (
        SELECT total_cartons AS "totalCartons", dispatched_cartons AS "dispatchedCartons"
        FROM stock_movements WHERE batch_id = id AND at < ${since} ORDER BY at DESC, step DESC LIMIT 1
      ) last`,
    transaction
  );
  const reports = await db.query<OfBatch<StockFact>>(
    sql`SELECT batch_id AS "batchId", ${epochMs("as_of")} AS at, report_id AS "reportId",
        total_cartons AS "totalCartons", dispatched_cartons AS "dispatchedCartons",
        on_hand_cartons AS "onHandCartons"
      FROM stock_report_lines WHERE batch_id = ANY (${batchIds}) AND as_of >= ${since} ORDER BY arrival`,
    transaction
  );
  const dispatches = await db.query<OfBatch<StockFact>>(
    sql`SELECT batch_id AS "batchId", ${epochMs("dispatched_at")} AS at, id AS "requestId",
        dispatched_quantity AS quantity
      FROM shipment_requests WHERE batch_id = ANY (${batchIds}) AND dispatched_at >= ${since} ORDER BY id`,
    transaction
  );
  for (const { batchId, ...start } of starts) histories.set(batchId, { start, facts: [] });
  for (const fact of [...reports, ...dispatches]) histories.get(fact.batchId)?.facts.push(fact);
  return histories;
}

export function replayHistory(batchId: string, { start, facts }: History): Replay {
  const entries = replayFacts(start, facts);
  if (entries.some((entry) => entry.totalCartons > MOST_CARTONS_EVER)) {
    throw new Refusal("invalid_input", `A batch's total cannot pass ${MOST_CARTONS_EVER} cartons`);
  }
  const { totalCartons, dispatchedCartons } = entries.at(-1) ?? start;
  return { batchId, entries, figures: { totalCartons, dispatchedCartons } };
}

/** Puts the replays' entries in place of those batches' movements from `since` on. */
export async function saveReplays(
  db: Database,
  transaction: Transaction,
  customerId: string,
  replays: Replay[],
  since: Date
): Promise<void> {
  const batchIds = replays.map(({ batchId }) => batchId);
  const movements = replays.flatMap(({ batchId, entries }) =>
    entries.map((entry, step) => ({ ...entry, batchId, step, at: new Date(entry.at) }))
  );
  await db.query(
    sql`DELETE FROM stock_movements WHERE batch_id = ANY (${batchIds}) AND at >= ${since}`,
    transaction
  );
  await db.query(
    sql`INSERT INTO stock_movements
        (customer_id, batch_id, at, step, kind, cartons, total_cartons, dispatched_cartons, request_id)
      SELECT ${customerId}, * FROM json_to_recordset(${JSON.stringify(movements)}) AS movement(
        "batchId" bigint, at timestamptz, step int, kind text, cartons int, "totalCartons" int,
        "dispatchedCartons" int, "requestId" bigint)`,
    transaction
  );
}

/** Replays locked batches from `since`, after their stored facts changed, and returns their figures. */
export async function replayStored(
  db: Database,
  transaction: Transaction,
  customerId: string,
  batchIds: string[],
  since: Date
): Promise<Map<string, CartonFigures>> {
  const histories = await loadHistories(db, transaction, batchIds, since);
  const replays = [...histories].map(([batchId, history]) => replayHistory(batchId, history));
  await saveReplays(db, transaction, customerId, replays, since);
  return new Map(replays.map(({ batchId, figures }) => [batchId, figures]));
}
