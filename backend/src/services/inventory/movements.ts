import { found, type Movement, type Page, type Paging } from "@lotbay/contract";
import sql from "sql-template-tag";
import { z } from "zod";
import type { UserCaller } from "../../auth/callers";
import { allOf, instant, rowId } from "../../db/sql";
import type { Parts } from "../../parts";
import { asJson, type JsonRow, type JsonText } from "../lists/json";
import { pageLimit, readCursor, sortKeys, toJsonPage } from "../lists/paging";
import { NO_SUCH_BATCH } from "./batches";

const movementCursor = z.tuple([sortKeys.instant, sortKeys.count]);

export async function listMovements(
  { db }: Parts,
  { customerId }: UserCaller,
  batchId: string,
  { cursor, limit }: Paging
): Promise<JsonText<Page<Movement>>> {
  const id = rowId(batchId);
  const after = readCursor(cursor, movementCursor);
  const where = allOf(
    sql`m.batch_id = ${id} AND m.customer_id = ${customerId}`,
    after && sql`(m.at, m.step) < (${after[0]}, ${after[1]})`
  );
  const rows = await db.prepared<JsonRow>(
    asJson(sql`
      SELECT m.step || '@' || ${instant("m.at")} AS id, ${instant("m.at")} AS at, m.kind, m.cartons,
        m.total_cartons - m.dispatched_cartons AS balance, m.request_id::text AS "requestId",
        (SELECT dispatch_id FROM shipment_requests WHERE id = m.request_id) AS "dispatchId"
      FROM stock_movements m WHERE ${where}
      ORDER BY m.at DESC, m.step DESC ${pageLimit(limit)}`)
  );
  if (rows.length === 0)
    found(await db.Batch.findOne({ where: { id, customerId } }), NO_SUCH_BATCH);
  return toJsonPage<Movement>(rows, limit, (last) => [last.at, Number.parseInt(last.id)]);
}
