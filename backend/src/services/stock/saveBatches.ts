import { foldText } from "@lotbay/contract";
import type { NamedBatch, ReportOutcome } from "@lotbay/contract/warehouse";
import type { Transaction } from "sequelize";
import sql, { raw, type Sql } from "sql-template-tag";
import { inChunks } from "../../db/sql";
import type { BatchRow } from "../../models";
import type { Parts } from "../../parts";
import { recordEvents } from "../events/record";

/** A batch as it is to be stored. PostgreSQL works out what is available and what is short. */
export type BatchDraft = Omit<BatchRow, "customerId" | "availableCartons" | "shortfallCartons">;

export interface BatchChange {
  before: BatchRow;
  after: BatchDraft;
}

interface Saved {
  id: string;
  available: number;
  shortfall: number;
}

export function nameBatch({ id, sku, productName, lotNumber }: BatchDraft): NamedBatch {
  return { batchId: id, sku, productName, lotNumber };
}

const searchedText = (batch: BatchDraft): string =>
  `${batch.productName} ${batch.sku} ${batch.lotNumber}`;

const COLUMNS = raw(`product_id, product_name, sku, batch_key, lot_number, company, inward_date,
  expiry_date, total_cartons, dispatched_cartons, reserved_cartons, reported_at, search`);
const DRAFT_VALUES =
  raw(`"productId", "productName", draft.sku, "batchKey", "lotNumber", draft.company,
  "inwardDate", "expiryDate", "totalCartons", "dispatchedCartons", "reservedCartons", "reportedAt",
  draft.search`);

function draftRows(drafts: BatchDraft[]): Sql {
  const rows = drafts.map((draft) => ({ ...draft, search: foldText(searchedText(draft)) }));
  return sql`json_to_recordset(${JSON.stringify(rows)}) AS draft(
    id bigint, "productId" bigint, "productName" text, sku text, "batchKey" text, "lotNumber" text,
    company text, "inwardDate" date, "expiryDate" date, "totalCartons" int, "dispatchedCartons" int,
    "reservedCartons" int, "reportedAt" timestamptz, search text)`;
}

/** Returns the cartons that the new batches make available. */
export async function insertBatches(
  { db }: Parts,
  transaction: Transaction,
  customerId: string,
  drafts: BatchDraft[]
): Promise<number> {
  const [added] = await db.query<{ available: string | null }>(
    sql`WITH added AS (
        INSERT INTO batches (id, customer_id, ${COLUMNS})
        SELECT id, ${customerId}, ${DRAFT_VALUES} FROM ${draftRows(drafts)}
        RETURNING available_cartons
      ) SELECT sum(available_cartons) AS available FROM added`,
    transaction
  );
  return Number(added?.available ?? 0);
}

/** Stores changes to locked batches, and tells the warehouse of each shortfall that grew. */
export async function updateBatches(
  parts: Parts,
  transaction: Transaction,
  customerId: string,
  changes: BatchChange[]
): Promise<{ availableChange: number; shortfalls: ReportOutcome["shortfalls"] }> {
  const { db } = parts;
  const shortfalls: ReportOutcome["shortfalls"] = [];
  let availableChange = 0;

  for (const chunk of inChunks(changes)) {
    const rows = await db.query<Saved>(
      sql`UPDATE batches b SET (${COLUMNS}) = (${DRAFT_VALUES})
        FROM ${draftRows(chunk.map(({ after }) => after))} WHERE b.id = draft.id
        RETURNING b.id, b.available_cartons AS available, b.shortfall_cartons AS shortfall`,
      transaction
    );
    const saved = new Map(rows.map((row) => [row.id, row]));
    const grown = [];
    const renamed = [];
    for (const { before, after } of chunk) {
      const { available = 0, shortfall: shortfallCartons = 0 } = saved.get(before.id) ?? {};
      availableChange += available - before.availableCartons;
      if (shortfallCartons > 0) shortfalls.push({ ...nameBatch(after), shortfallCartons });
      if (shortfallCartons > before.shortfallCartons)
        grown.push({ batchId: before.id, shortfallCartons });
      if (searchedText(before) !== searchedText(after)) renamed.push(before.id);
    }

    const type = "batch.shortfall";
    await recordEvents(parts, transaction, { customerId, type, notice: { bundle: type } }, grown);
    if (renamed.length > 0) {
      await db.query(
        sql`UPDATE shipment_requests r SET batch_search = b.search
          FROM batches b WHERE b.id = ANY (${renamed}) AND r.batch_id = b.id`,
        transaction
      );
    }
  }
  return { availableChange, shortfalls };
}
