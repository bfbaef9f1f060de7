import { foldText, type NewGroup, type ShipmentRequest } from "@lotbay/contract";
import sql from "sql-template-tag";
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

/** One form, as one user sent it. */
export interface Order {
  userId: string;
  form: NewGroup;
  idempotency?: Idempotency;
}

export interface Reservation {
  /** Null when a line was short, in which case nothing was written. */
  requests: ShipmentRequest[] | null;
  /** What each of the customer's named batches had, once locked. */
  available: Map<string, number>;
}

function linesOf(orders: readonly Order[]): { quantity: number }[] {
  return orders.flatMap(({ userId, form: { lines, ...delivery }, idempotency }, order) =>
    lines.map(({ batchId, quantity }, index) => ({
      order,
      user_id: userId,
      batch_id: rowId(batchId),
      quantity,
      line_number: index + 1,
      group_size: lines.length,
      day: delivery.requestedDispatchDate,
      address: delivery.deliveryAddress,
      buyer: delivery.buyerName,
      buyer_search: foldText(delivery.buyerName),
      reference: delivery.referenceNo,
      instructions: delivery.instructions,
      key: idempotency?.key,
      digest: idempotency?.bodyDigest,
    }))
  );
}

/**
 * Locks the batches in id order and, if every one has enough for all the orders, reserves the cartons
 * and writes the requests with all that follows from them. It is a single statement, and so a single
 * transaction, because others wait on these locks and no round trip should happen while they are held.
 */
export async function reserve(
  { db, clock }: Parts,
  customerId: string,
  orders: readonly Order[]
): Promise<Reservation[]> {
  const at = clock();
  const lines = linesOf(orders);
  const buyerKeys = Object.fromEntries(
    orders.map(({ form }) => [form.buyerName, identityKey(form.buyerName)])
  );
  const totals = totalsUpdate(customerId, {
    pending: lines.length,
    available_cartons: -lines.reduce((sum, line) => sum + line.quantity, 0),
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
      SELECT * FROM json_to_recordset(${JSON.stringify(lines)}) AS line(
        "order" int, user_id bigint, batch_id bigint, quantity int, line_number int, group_size int,
        day date, address text, buyer text, buyer_search text, reference text, instructions text,
        key text, digest text)
    ), locked AS MATERIALIZED (
      SELECT wanted.*, (
        SELECT available_cartons FROM batches
        WHERE id = wanted.batch_id AND customer_id = ${customerId} FOR NO KEY UPDATE
      ) AS available
      FROM (SELECT batch_id, sum(quantity) AS cartons FROM line GROUP BY 1 ORDER BY 1) wanted
    ), reserved AS (
      UPDATE batches b
      SET reserved_cartons = b.reserved_cartons + (SELECT cartons FROM locked WHERE batch_id = b.id)
      WHERE b.id = ANY (ARRAY(SELECT batch_id FROM locked))
        AND (SELECT every(coalesce(available, 0) >= cartons) FROM locked)
      RETURNING b.*
    ), grouped AS MATERIALIZED (
      SELECT "order", 'GRP-' || to_char(nextval('group_numbers'), 'FM999999999000000') AS id
      FROM line WHERE line_number = 2
    ), created AS (
      INSERT INTO shipment_requests (
        customer_id, user_id, batch_id, quantity, line_number, batch_search, group_size, group_id,
        requested_dispatch_date, delivery_address, buyer_name, buyer_search, reference_no,
        instructions, created_at, updated_at, idempotency_key, body_digest
      )
      SELECT b.customer_id, user_id, b.id, quantity, line_number, b.search, group_size,
        (SELECT id FROM grouped WHERE grouped."order" = line."order"),
        day, address, buyer, buyer_search, reference, instructions, ${at}, ${at}, key, digest
      FROM line JOIN reserved b ON b.id = line.batch_id
      ORDER BY line."order", line_number
      RETURNING *
    ), counted AS (
      ${totals} AND EXISTS (SELECT FROM created)
    ), remembered AS (
      INSERT INTO buyers
        (name_key, customer_id, search, name, delivery_address, instructions, last_request_id)
      SELECT DISTINCT ON (1) ${JSON.stringify(buyerKeys)}::jsonb ->> buyer_name, customer_id,
        buyer_search, buyer_name, delivery_address, instructions, id
      FROM created WHERE buyer_name <> '' ORDER BY 1, id DESC
      ON CONFLICT (customer_id, name_key) DO UPDATE SET
        (name, delivery_address, instructions, last_request_id) =
        (excluded.name, excluded.delivery_address, excluded.instructions, excluded.last_request_id)
    ), ${events}
    SELECT (SELECT json_object_agg(batch_id, available) FROM locked) AS available, (
      SELECT json_agg(item) FROM (
        SELECT ${REQUEST_FIELDS} FROM created r JOIN reserved b ON b.id = r.batch_id ORDER BY r.id
      ) item
    ) AS requests`);

  const available = new Map(Object.entries(row?.available ?? {}));
  return orders.map(({ form }) => ({
    available,
    requests: row?.requests?.splice(0, form.lines.length) ?? null,
  }));
}
