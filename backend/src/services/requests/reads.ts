import { addDays, found } from "@lotbay/contract";
import type { Page, Paging, RequestFilter, ShipmentRequest } from "@lotbay/contract";
import sql from "sql-template-tag";
import { z } from "zod";
import type { UserCaller } from "../../auth/callers";
import { allOf, rowId } from "../../db/sql";
import type { Parts } from "../../parts";
import { asJson, JsonText, type JsonRow } from "../lists/json";
import { readListing, type Listing } from "../lists/listing";
import { readCursor, sortKeys, toJsonPage } from "../lists/paging";
import { hasStatus, ITS_BATCH, NO_SUCH_REQUEST, REQUEST_FIELDS } from "./fields";

const WHOLE_DISPATCH_ID = /^DSP-\d{6,}$/i;
const requestCursor = z.tuple([sortKeys.instant, sortKeys.id]);

export function requestListing(
  caller: UserCaller,
  filter: RequestFilter & { cursor?: string }
): Listing {
  const { search = "", from, to } = filter;
  const after = readCursor(filter.cursor, requestCursor);
  const isDispatchId = WHOLE_DISPATCH_ID.test(search);
  return {
    table: "shipment_requests",
    where: allOf(
      sql`customer_id = ${caller.customerId}`,
      filter.status && hasStatus(filter.status),
      filter.batchId && sql`batch_id = ${rowId(filter.batchId)}`,
      filter.groupId && sql`group_id = ${filter.groupId}`,
      isDispatchId && sql`dispatch_id = ${search.toUpperCase()}`,
      to && sql`requested_dispatch_date <= ${to}`,
      // No request is for a day that was over everywhere when it was made, so newer rows need no reading.
      to && sql`created_at < ${`${addDays(to, 2)}T00:00:00Z`}`,
      after && sql`(created_at, id) < (${after[0]}, ${after[1]})`
    ),
    order: "created_at DESC, id DESC",
    search: isDispatchId ? undefined : search,
    sieve: from ? sql`requested_dispatch_date >= ${from}` : undefined,
    present: (rows) => sql`
      SELECT ${REQUEST_FIELDS} FROM (${rows}) r, ${ITS_BATCH}
      ORDER BY r.created_at DESC, r.id DESC`,
  };
}

export async function listRequests(
  { db }: Parts,
  caller: UserCaller,
  query: RequestFilter & Paging
): Promise<JsonText<Page<ShipmentRequest>>> {
  const rows = await readListing(db, requestListing(caller, query), query.limit);
  return toJsonPage<ShipmentRequest>(rows, query.limit, (last) => [last.createdAt, last.id]);
}

export async function readRequest(
  { db }: Parts,
  caller: UserCaller,
  id: string
): Promise<JsonText<ShipmentRequest>> {
  const [row] = await db.prepared<JsonRow>(
    asJson(sql`
      SELECT ${REQUEST_FIELDS} FROM shipment_requests r, ${ITS_BATCH}
      WHERE r.id = ${rowId(id)} AND r.customer_id = ${caller.customerId}`)
  );
  return new JsonText(found(row, NO_SUCH_REQUEST).json);
}
