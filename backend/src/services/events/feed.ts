import { invalidField, type Paging } from "@lotbay/contract";
import type { FeedEvent } from "@lotbay/contract/warehouse";
import sql, { type Sql } from "sql-template-tag";
import { z } from "zod";
import type { WarehouseCaller } from "../../auth/callers";
import { instant } from "../../db/sql";
import type { Parts } from "../../parts";
import { BAD_CURSOR, pageLimit, readCursor, writeCursor } from "../lists/paging";

const NUMBERED_AT_ONCE = 1_000;
const feedCursor = z.tuple([z.int().min(0)]);

const lastPosition = (warehouseId: string): Sql => sql`
  SELECT coalesce(max(feed_position), 0) FROM activity_events
  WHERE warehouse_id = ${warehouseId} AND feed_position IS NOT NULL`;

/**
 * Ids are taken before commit, so a low one can appear after a reader has passed it. Positions are
 * given only to committed events, by one reader at a time, and so always appear in order.
 */
function numberCommittedEvents({ db }: Parts, warehouseId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    await db.Warehouse.findOne({ where: { id: warehouseId }, lock, transaction });
    await db.query(
      sql`
        UPDATE activity_events e SET feed_position = (${lastPosition(warehouseId)}) + next.place
        FROM (
          SELECT id, row_number() OVER (ORDER BY id) AS place FROM activity_events
          WHERE warehouse_id = ${warehouseId} AND feed_position IS NULL
          ORDER BY id LIMIT ${NUMBERED_AT_ONCE}
        ) next
        WHERE e.id = next.id`,
      transaction
    );
  });
}

export async function readFeed(
  parts: Parts,
  warehouse: WarehouseCaller,
  { cursor, limit }: Paging
): Promise<{ items: FeedEvent[]; nextCursor: string }> {
  const { db } = parts;
  const [after] = readCursor(cursor, feedCursor) ?? [0];
  const [head] = await db.prepared<{ last: string }>(
    sql`SELECT (${lastPosition(warehouse.id)}) AS last`
  );
  const numberedAhead = Number(head?.last) - after;
  // A cursor past the end, as after a restore, would silently skip the events up to it.
  if (numberedAhead < 0) throw invalidField("cursor", BAD_CURSOR);
  if (numberedAhead < limit) await numberCommittedEvents(parts, warehouse.id);

  const rows = await db.prepared<{ position: string; event: FeedEvent }>(sql`
    SELECT e.feed_position AS position, json_strip_nulls(json_build_object(
      'id', e.id::text, 'type', e.type, 'at', ${instant("e.at")},
      'customerCode', (SELECT code FROM customers WHERE id = e.customer_id),
      'dispatchId', r.dispatch_id, 'groupId', r.group_id, 'sku', b.sku, 'lotNumber', b.lot_number,
      'shortfallCartons', e.shortfall_cartons, 'userId', e.user_id::text)) AS event
    FROM (
      SELECT * FROM activity_events WHERE warehouse_id = ${warehouse.id} AND feed_position > ${after}
      ORDER BY feed_position ${pageLimit(limit)}
    ) e
    LEFT JOIN LATERAL (SELECT * FROM shipment_requests WHERE id = e.request_id LIMIT 1) r ON TRUE
    LEFT JOIN LATERAL (SELECT * FROM batches WHERE id = coalesce(e.batch_id, r.batch_id) LIMIT 1) b ON TRUE
    ORDER BY e.feed_position`);
  const page = rows.slice(0, limit);
  return {
    items: page.map(({ event }) => event),
    nextCursor: writeCursor([Number(page.at(-1)?.position ?? after)]),
  };
}
