import { REQUEST_STATUSES, type LedgerEntry } from "@lotbay/contract";
import { isDeepStrictEqual } from "node:util";
import type { Transaction } from "sequelize";
import sql, { raw } from "sql-template-tag";
import type { Database } from "../db/connection";
import { inChunks } from "../db/sql";
import type { BatchRow } from "../models";
import { invoiceFigures } from "./invoices";
import { IS_OPEN } from "./requests/fields";
import { epochMs, loadHistories, replayHistory } from "./stock/ledger";
import { describeRow } from "./stock/matchRows";

export interface Audit {
  customers: number;
  batches: number;
  /** A line for each stored figure that differs from the facts. Empty when all is well. */
  differences: string[];
}

function compare(subject: string, stored: object, computed: object): string[] {
  const storedValues = new Map<string, unknown>(Object.entries(stored));
  return Object.entries(computed)
    .filter(([name, value]) => storedValues.get(name) !== value)
    .map(
      ([name, value]) =>
        `${subject}: ${name} is ${String(storedValues.get(name))}, but should be ${String(value)}`
    );
}

async function auditBatches(
  db: Database,
  transaction: Transaction,
  batches: BatchRow[]
): Promise<string[]> {
  const ids = batches.map(({ id }) => id);
  const histories = await loadHistories(db, transaction, ids, "-infinity");
  const stored = await db.query<{ reservedCartons: number; movements: LedgerEntry[] }>(
    sql`SELECT
        (SELECT coalesce(sum(quantity), 0)::int FROM shipment_requests
          WHERE batch_id = batch.id AND ${IS_OPEN}) AS "reservedCartons",
        (SELECT coalesce(json_agg(entry), '[]') FROM (
          SELECT ${epochMs("m.at")} AS at, kind, cartons, total_cartons AS "totalCartons",
            dispatched_cartons AS "dispatchedCartons", request_id::text AS "requestId"
          FROM stock_movements m WHERE batch_id = batch.id ORDER BY m.at, step
        ) entry) AS movements
      FROM unnest(${ids}::bigint[]) WITH ORDINALITY AS batch(id, place) ORDER BY place`,
    transaction
  );
  const replays = [...histories].map(([batchId, history]) => replayHistory(batchId, history));

  return batches.flatMap((batch, index) => {
    const { figures, entries } = replays[index] ?? {};
    const { reservedCartons, movements } = stored[index] ?? {};
    const subject = describeRow(batch);
    return [
      ...compare(subject, batch, { ...figures, reservedCartons }),
      ...(isDeepStrictEqual(movements, entries)
        ? []
        : [`${subject}: its movements differ from its history`]),
    ];
  });
}

const STATUS_COUNTS = raw(
  REQUEST_STATUSES.map(
    (status) => `count(*) FILTER (WHERE status = '${status}') AS ${status}`
  ).join(", ")
);

async function auditTotals(
  db: Database,
  transaction: Transaction,
  customerId: string
): Promise<string[]> {
  const rows = await db.query<{ stored: object | null; computed: object }>(
    sql`SELECT row_to_json(computed) AS computed,
        (SELECT row_to_json(t) FROM customer_totals t WHERE customer_id = ${customerId}) AS stored
      FROM (
        SELECT * FROM
          (SELECT count(DISTINCT product_id) AS product_count,
            coalesce(sum(available_cartons), 0) AS available_cartons
            FROM batches WHERE customer_id = ${customerId}) stock,
          (SELECT ${STATUS_COUNTS} FROM shipment_requests WHERE customer_id = ${customerId}) requests,
          (${invoiceFigures(customerId)}) invoices
      ) computed`,
    transaction
  );
  return rows.flatMap(({ stored, computed }) => compare("dashboard", stored ?? {}, computed));
}

/** Works every stored figure out afresh from reports, requests and invoices. It changes nothing. */
export function auditFigures(db: Database): Promise<Audit> {
  return db.snapshot(async (transaction) => {
    const customers = await db.Customer.findAll({ order: ["id"], raw: true, transaction });
    const audit: Audit = { customers: customers.length, batches: 0, differences: [] };
    for (const { id: customerId, code } of customers) {
      const batches = await db.Batch.findAll({ where: { customerId }, raw: true, transaction });
      const found = [await auditTotals(db, transaction, customerId)];
      for (const chunk of inChunks(batches)) found.push(await auditBatches(db, transaction, chunk));
      audit.batches += batches.length;
      for (const difference of found.flat()) audit.differences.push(`${code}, ${difference}`);
    }
    return audit;
  });
}
