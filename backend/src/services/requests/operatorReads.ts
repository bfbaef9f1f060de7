import { found, type Page, type Paging, type RequestStatus } from "@lotbay/contract";
import type { OperatorRequest } from "@lotbay/contract/warehouse";
import type { Transaction } from "sequelize";
import sql, { type Sql } from "sql-template-tag";
import type { WarehouseCaller } from "../../auth/callers";
import { allOf } from "../../db/sql";
import type { Parts } from "../../parts";
import { customerByCode } from "../customers";
import { asJson, type JsonRow, type JsonText } from "../lists/json";
import { idCursor, pageLimit, readCursor, toJsonPage } from "../lists/paging";
import { hasStatus, ITS_BATCH, NO_SUCH_REQUEST, REQUEST_FIELDS } from "./fields";

const present = (rows: Sql): Sql => sql`
  SELECT ${REQUEST_FIELDS}, c.code AS "customerCode", c.company_name AS "customerName",
    b.batch_key AS "batchKey"
  FROM (${rows}) r, ${ITS_BATCH}, LATERAL (SELECT * FROM customers WHERE id = r.customer_id LIMIT 1) c`;

const requestsOf = (warehouse: WarehouseCaller): Sql => sql`
  SELECT * FROM shipment_requests
  WHERE customer_id = ANY (ARRAY(SELECT id FROM customers WHERE warehouse_id = ${warehouse.id})) IS TRUE`;

export async function listOperatorRequests(
  parts: Parts,
  warehouse: WarehouseCaller,
  query: Paging & { status?: readonly RequestStatus[]; customerCode?: string }
): Promise<JsonText<Page<OperatorRequest>>> {
  const { status, customerCode, limit } = query;
  const after = readCursor(query.cursor, idCursor);
  const customer = customerCode ? await customerByCode(parts, warehouse, customerCode) : undefined;
  const where = allOf(
    status && hasStatus(status),
    customer && sql`customer_id = ${customer.id}`,
    after && sql`id < ${after[0]}`
  );
  const page = sql`${requestsOf(warehouse)} AND ${where} ORDER BY id DESC ${pageLimit(limit)}`;
  const read = customer ? parts.db.query<JsonRow> : parts.db.prepared<JsonRow>;
  const rows = await read(asJson(sql`${present(page)} ORDER BY r.id DESC`));
  return toJsonPage<OperatorRequest>(rows, limit, ({ id }) => [id]);
}

/** Those of these dispatch IDs that are this warehouse's. */
export function findOperatorRequests(
  { db }: Parts,
  warehouse: WarehouseCaller,
  dispatchIds: readonly string[]
): Promise<OperatorRequest[]> {
  const wanted = dispatchIds.map((dispatchId) => dispatchId.toUpperCase());
  return db.prepared(present(sql`${requestsOf(warehouse)} AND dispatch_id = ANY (${wanted})`));
}

export async function readOperatorRequest(
  parts: Parts,
  warehouse: WarehouseCaller,
  dispatchId: string
): Promise<OperatorRequest> {
  const [request] = await findOperatorRequests(parts, warehouse, [dispatchId]);
  return found(request, NO_SUCH_REQUEST);
}

/** For ids that came from our own records, never from a caller. */
export function operatorRequestsById(
  { db }: Parts,
  ids: string[],
  transaction: Transaction
): Promise<OperatorRequest[]> {
  const rows = sql`SELECT * FROM shipment_requests WHERE id = ANY (${ids})`;
  return db.query(sql`${present(rows)} ORDER BY r.id`, transaction);
}
