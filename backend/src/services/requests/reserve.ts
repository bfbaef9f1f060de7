import { foldText, type NewGroup, type ShipmentRequest } from "@lotbay/contract";
import sql from "sql-template-tag";
import type { UserCaller } from "../../auth/callers";
import { rowId } from "../../db/sql";
import type { Parts } from "../../parts";
import { eventWrites } from "../events/record";
import { identityKey } from "../identity";
import { totalsUpdate } from "../totals";
import { REQUEST_FIELDS } from "./fields";

export interface Idempotency {
  key: string;
  bodyDigest: string;
}

interface Reservation {
  /** Null when a line was short, in which case nothing was written. */
  requests: ShipmentRequest[] | null;
  /** What each of the customer's named batches had, once locked. */
  available: Map<string, number>;
}

/**
 * Locks the batches in id order and, if every one has enough, reserves the cartons and writes the
 * requests with all that follows from them. It is a single statement, and so a single transaction,
 * because others wait on these locks and no round trip should happen while they are held.
 */
export async function reserve(
  { db, clock }: Parts,
  { customerId, userId }: UserCaller,
  form: NewGroup,
  idempotency?: Idempotency
): Promise<Reservation> {
  const at = clock();
  const batchIds = form.lines.map((line) => rowId(line.batchId));
  const quantities = form.lines.map((line) => line.quantity);
  const totals = totalsUpdate(customerId, {
    pending: form.lines.length,
    available_cartons: -quantities.reduce((sum, quantity) => sum + quantity),
  });
  const type = "request.created";
  const events = eventWrites(
    { customerId, type, at, notice: { bundle: type } },
    sql`(SELECT json_agg(json_build_object('requestId', id)) FROM created)`
  );

  const [row] = await db.prepared<{
    requests: ShipmentRequest[] | null;
    available: Record<string, number> | null;
  }>(sql`
    WITH line AS (
      SELECT * FROM unnest(${batchIds}::bigint[], ${quantities}::int[])
        WITH ORDINALITY AS line(batch_id, quantity, number)
    ), locked AS MATERIALIZED (
      SELECT wanted.*, (
        SELECT available_cartons FROM batches
        WHERE id = wanted.batch_id AND customer_id = ${customerId} FOR NO KEY UPDATE
      ) AS available
      FROM (SELECT batch_id, sum(quantity) AS cartons FROM line GROUP BY 1 ORDER BY 1) wanted
    ), reserved AS (
      UPDATE batches b SET reserved_cartons = b.reserved_cartons + locked.cartons
      FROM locked
      WHERE b.id = locked.batch_id
        AND (SELECT every(coalesce(available, 0) >= cartons) FROM locked)
      RETURNING b.*
    ), created AS (
      INSERT INTO shipment_requests (
        customer_id, user_id, batch_id, quantity, line_number, batch_search, group_size, group_id,
        requested_dispatch_date, delivery_address, buyer_name, buyer_search, reference_no,
        instructions, created_at, updated_at, idempotency_key, body_digest
      )
      SELECT b.customer_id, ${userId}, b.id, line.quantity, line.number, b.search, ${form.lines.length},
        (SELECT 'GRP-' || to_char(nextval('group_numbers'), 'FM999999999000000') WHERE ${form.lines.length > 1}),
        ${form.requestedDispatchDate}, ${form.deliveryAddress}, ${form.buyerName},
        ${foldText(form.buyerName)}, ${form.referenceNo}, ${form.instructions}, ${at}, ${at},
        ${idempotency?.key ?? null}, ${idempotency?.bodyDigest ?? null}
      FROM line JOIN reserved b ON b.id = line.batch_id
      ORDER BY line.number
      RETURNING *
    ), counted AS (
      ${totals} AND EXISTS (SELECT FROM created)
    ), remembered AS (
      INSERT INTO buyers
        (customer_id, name_key, search, name, delivery_address, instructions, last_request_id)
      SELECT customer_id, ${identityKey(form.buyerName)}, buyer_search, buyer_name, delivery_address,
        instructions, id
      FROM created WHERE line_number = 1 AND buyer_name <> ''
      ON CONFLICT (customer_id, name_key) DO UPDATE SET
        (name, delivery_address, instructions, last_request_id) =
        (excluded.name, excluded.delivery_address, excluded.instructions, excluded.last_request_id)
    ), ${events}
    SELECT (SELECT json_object_agg(batch_id, available) FROM locked) AS available, (
      SELECT json_agg(item) FROM (
        SELECT ${REQUEST_FIELDS} FROM created r JOIN reserved b ON b.id = r.batch_id
        ORDER BY r.line_number
      ) item
    ) AS requests`);

  return {
    requests: row?.requests ?? null,
    available: new Map(Object.entries(row?.available ?? {})),
  };
}
