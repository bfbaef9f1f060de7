import type { EventKind } from "@lotbay/contract/warehouse";
import type { Transaction } from "sequelize";
import sql, { type Sql } from "sql-template-tag";
import type { ActivityEventRow } from "../../models";
import type { Parts } from "../../parts";

/** How long a notice waits for others of its bundle, so that they leave in one mail. */
const GATHER_MS = 3_000;

export interface Happening {
  customerId: string;
  type: EventKind;
  at: Date;
  /** Who is mailed about it: a user or, without one, the warehouse. */
  notice?: { bundle: string; userId?: string };
}

export type EventSubject = Partial<
  Pick<ActivityEventRow, "requestId" | "batchId" | "userId" | "note" | "shortfallCartons">
>;

/**
 * Two common table expressions that record an event, and queue its notice, for each `EventSubject`
 * in a JSON array. They run in the statement or transaction of the change itself, so none is lost.
 */
export function eventWrites({ customerId, type, at, notice }: Happening, subjects: Sql): Sql {
  return sql`
    recorded AS (
      INSERT INTO activity_events
        (customer_id, warehouse_id, at, type, request_id, batch_id, user_id, note, shortfall_cartons)
      SELECT c.id, c.warehouse_id, ${at}, ${type}, subject.*
      FROM customers c, json_to_recordset(${subjects})
        AS subject("requestId" bigint, "batchId" bigint, "userId" bigint, note text, "shortfallCartons" int)
      WHERE c.id = ${customerId}
      RETURNING id, customer_id
    ), queued AS (
      INSERT INTO notices (event_id, customer_id, user_id, bundle, due_at)
      SELECT id, customer_id, ${notice?.userId ?? null}, ${notice?.bundle ?? null},
        ${new Date(at.getTime() + GATHER_MS)}
      FROM recorded WHERE ${notice !== undefined}
    )`;
}

export async function recordEvents(
  { db, clock }: Parts,
  transaction: Transaction,
  happening: Omit<Happening, "at">,
  subjects: EventSubject[]
): Promise<void> {
  if (subjects.length === 0) return;
  const writes = eventWrites({ ...happening, at: clock() }, sql`${JSON.stringify(subjects)}`);
  await db.query(sql`WITH ${writes} SELECT 1`, transaction);
}

/** A lock is news for the user. The other events ask something of the warehouse. */
export function recordUserEvent(
  parts: Parts,
  transaction: Transaction,
  user: { id: string; customerId: string },
  type: Extract<EventKind, `user.${string}`>
): Promise<void> {
  const notice = {
    bundle: `${type}:${user.id}`,
    userId: type === "user.locked" ? user.id : undefined,
  };
  return recordEvents(parts, transaction, { customerId: user.customerId, type, notice }, [
    { userId: user.id },
  ]);
}
