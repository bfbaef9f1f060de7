import { found, REQUEST_STATUSES, type Dashboard } from "@lotbay/contract";
import sql, { raw } from "sql-template-tag";
import type { UserCaller } from "../auth/callers";
import { instant } from "../db/sql";
import type { Parts } from "../parts";
import { asJson, JsonText, type JsonRow } from "./lists/json";

const REQUEST_COUNTS = raw(REQUEST_STATUSES.map((status) => `'${status}', t.${status}`).join(", "));

const RECENT_EVENTS = sql`
  SELECT e.id::text, e.request_id::text AS "requestId", split_part(e.type, '.', 2) AS type,
    ${instant("e.at")} AS at, e.note, r.dispatch_id AS "dispatchId", b.product_name AS "productName",
    r.quantity, r.dispatched_quantity AS "dispatchedQuantity"
  FROM (
    SELECT * FROM activity_events WHERE customer_id = t.customer_id AND request_id IS NOT NULL
    ORDER BY at DESC, id DESC LIMIT 10
  ) e,
  LATERAL (SELECT * FROM shipment_requests WHERE id = e.request_id LIMIT 1) r,
  LATERAL (SELECT * FROM batches WHERE id = r.batch_id LIMIT 1) b
  ORDER BY e.at DESC, e.id DESC`;

const FIGURES = sql`
  SELECT t.product_count AS "productCount", t.available_cartons AS "availableCartons",
    json_build_object(${REQUEST_COUNTS}) AS "requestCounts",
    t.invoice_count AS "invoiceCount", t.unpaid_invoice_count AS "unpaidInvoiceCount",
    (SELECT coalesce(json_agg(event), '[]') FROM (${RECENT_EVENTS}) event) AS events,
    (SELECT ${instant("max(as_of)")} FROM stock_reports
      WHERE customer_id = t.customer_id AND withdrawn_at IS NULL) AS "stockAsOf"
  FROM customer_totals t`;

export async function readDashboard(
  { db }: Parts,
  caller: UserCaller
): Promise<JsonText<Dashboard>> {
  const [row] = await db.prepared<JsonRow>(
    asJson(sql`${FIGURES} WHERE t.customer_id = ${caller.customerId}`)
  );
  return new JsonText(found(row).json);
}
