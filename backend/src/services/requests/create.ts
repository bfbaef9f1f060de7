import {
  DATE_IS_PAST,
  dayIn,
  findShortLines,
  found,
  invalidField,
  Refusal,
  shortStockRefusal,
  type NewGroup,
  type NewRequest,
  type ShipmentRequest,
} from "@lotbay/contract";
import sql from "sql-template-tag";
import type { UserCaller } from "../../auth/callers";
import { sha256 } from "../../auth/secrets";
import { isUniqueViolation } from "../../db/errors";
import type { Parts } from "../../parts";
import { customerAndWarehouse } from "../customers";
import { NO_SUCH_BATCH } from "../inventory/batches";
import { ITS_BATCH, REQUEST_FIELDS } from "./fields";
import type { Idempotency } from "./reserve";
import { reserveInTurn } from "./reserveInTurn";

async function assertDateIsAhead(parts: Parts, caller: UserCaller, form: NewGroup): Promise<void> {
  const now = parts.clock();
  const isAheadEverywhere = form.requestedDispatchDate > dayIn("UTC", now);
  if (isAheadEverywhere) return;
  const timeZone =
    form.timeZone ?? (await customerAndWarehouse(parts, caller.customerId)).warehouse.timeZone;
  if (form.requestedDispatchDate < dayIn(timeZone, now)) {
    throw invalidField("requestedDispatchDate", DATE_IS_PAST);
  }
}

/** What this user's earlier call with the same key created, if there was one. */
async function earlierResult(
  { db }: Parts,
  caller: UserCaller,
  { key, bodyDigest }: Idempotency
): Promise<ShipmentRequest[] | undefined> {
  const rows = await db.query<{ request: ShipmentRequest; bodyDigest: string }>(sql`
    SELECT r.body_digest AS "bodyDigest",
      (SELECT row_to_json(item) FROM (SELECT ${REQUEST_FIELDS}) item) AS request
    FROM shipment_requests r, ${ITS_BATCH}
    WHERE r.user_id = ${caller.userId} AND r.idempotency_key = ${key}
    ORDER BY r.line_number`);
  const requests = rows.map(({ request }) => request);
  if (rows.some((row) => row.bodyDigest !== bodyDigest)) {
    const requestIds = requests.map(({ id }) => id);
    throw new Refusal("idempotency_key_reused", undefined, { requestIds });
  }
  return requests.length > 0 ? requests : undefined;
}

/** Creates one request for each line, all or none. */
export async function createGroup(
  parts: Parts,
  caller: UserCaller,
  form: NewGroup,
  idempotencyKey?: string
): Promise<ShipmentRequest[]> {
  const idempotency = idempotencyKey
    ? { key: idempotencyKey, bodyDigest: sha256(JSON.stringify(form)) }
    : undefined;
  try {
    await assertDateIsAhead(parts, caller, form);
    const { requests, available } = await reserveInTurn(parts, caller.customerId, {
      userId: caller.userId,
      form,
      idempotency,
    });
    if (requests) return requests;
    throw shortStockRefusal(
      findShortLines(form.lines, (batchId) => found(available.get(batchId), NO_SUCH_BATCH))
    );
  } catch (error) {
    // A repeat fails on the key's unique index, or sooner if the first call took the last cartons.
    const mayBeRepeat = idempotency && (error instanceof Refusal || isUniqueViolation(error));
    const earlier = mayBeRepeat && (await earlierResult(parts, caller, idempotency));
    if (earlier) return earlier;
    throw error;
  }
}

export async function createRequest(
  parts: Parts,
  caller: UserCaller,
  { batchId, quantity, ...delivery }: NewRequest,
  idempotencyKey?: string
): Promise<ShipmentRequest> {
  const form = { ...delivery, lines: [{ batchId, quantity }] };
  const [request] = await createGroup(parts, caller, form, idempotencyKey);
  return found(request);
}
