import { OPEN_STATUSES, REQUEST_STATUSES, type RequestStatus } from "@lotbay/contract";
import sql, { raw, type Sql } from "sql-template-tag";
import { instant } from "../../db/sql";

export const NO_SUCH_REQUEST = "There is no such request";

/**
 * A request `r` and its batch `b`, as the API shows them. People's own text comes last,
 * because Node decodes a row quickly only up to its first character outside ASCII.
 */
export const REQUEST_FIELDS = sql`
  r.id::text, r.dispatch_id AS "dispatchId", r.customer_id::text AS "customerId",
  r.batch_id::text AS "batchId", b.product_id::text AS "productId", r.group_id AS "groupId",
  r.group_size AS "groupSize", r.status, r.cancelled_by AS "cancelledBy", r.quantity,
  r.dispatched_quantity AS "dispatchedQuantity", r.requested_dispatch_date AS "requestedDispatchDate",
  ${instant("r.created_at")} AS "createdAt", ${instant("r.approved_at")} AS "approvedAt",
  ${instant("r.dispatched_at")} AS "dispatchedAt", ${instant("r.updated_at")} AS "updatedAt",
  (SELECT email FROM users WHERE id = r.user_id) AS "raisedBy", b.sku, b.lot_number AS "lotNumber",
  r.reference_no AS "referenceNo", r.transport, r.reason, r.instructions, r.destination,
  r.delivery_address AS "deliveryAddress", b.company, r.buyer_name AS "buyerName",
  b.product_name AS "productName"`;

/** The LIMIT keeps this one index look-up for each request, whatever the planner guesses. */
export const ITS_BATCH = sql`LATERAL (SELECT * FROM batches WHERE id = r.batch_id LIMIT 1) b`;

/** Written out as literals in a fixed order, so that PostgreSQL can match the partial indexes. */
export function hasStatus(statuses: readonly RequestStatus[]): Sql {
  const literals = REQUEST_STATUSES.filter((status) => statuses.includes(status));
  return raw(`status IN ('${literals.join("', '")}')`);
}

export const IS_OPEN = hasStatus(OPEN_STATUSES);
