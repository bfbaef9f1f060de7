import { canMove, found, isOpen, Refusal, wantsMail } from "@lotbay/contract";
import type { Party, RequestStatus, ShipmentRequest } from "@lotbay/contract";
import type { Transaction } from "sequelize";
import type { UserCaller } from "../../auth/callers";
import { rowId } from "../../db/sql";
import type { BatchRow, ShipmentRequestRow, Stored } from "../../models";
import type { Parts } from "../../parts";
import { recordEvents, type Happening } from "../events/record";
import type { JsonText } from "../lists/json";
import { replayStored } from "../stock/ledger";
import { lockBatches } from "../stock/locks";
import { updateBatches } from "../stock/saveBatches";
import { totalsUpdate, type TotalsChange } from "../totals";
import { NO_SUCH_REQUEST } from "./fields";
import { readRequest } from "./reads";

export interface HeldRequest {
  request: Stored<ShipmentRequestRow>;
  batch: BatchRow;
}

export type Move = Partial<ShipmentRequestRow> & { status: Exclude<RequestStatus, "pending"> };

/** Every change to a request is made under its batch's lock, and reads the request after taking it. */
export async function holdRequest(
  { db }: Parts,
  transaction: Transaction,
  { id, batchId, customerId }: Pick<ShipmentRequestRow, "id" | "batchId" | "customerId">
): Promise<HeldRequest> {
  const [batch] = await lockBatches(db, transaction, { customerId, id: batchId });
  const request = await db.ShipmentRequest.findOne({ where: { id, customerId }, transaction });
  return { request: found(request), batch: found(batch) };
}

/** Each party is told what the other did. */
async function noticeFor(
  { db }: Parts,
  transaction: Transaction,
  request: ShipmentRequestRow,
  by: Party
): Promise<Happening["notice"]> {
  if (by === "customer") return { bundle: `request.${request.status}` };
  const { userId } = request;
  const requester = found(await db.User.findOne({ where: { id: userId }, transaction, raw: true }));
  return wantsMail(requester.mailPreference, request.status)
    ? { userId, bundle: request.groupId ?? request.dispatchId }
    : undefined;
}

/** Makes a move that has been checked, with all that follows from it except the totals. */
export async function applyMove(
  parts: Parts,
  transaction: Transaction,
  { request, batch }: HeldRequest,
  move: Move,
  by: Party
): Promise<TotalsChange> {
  const { customerId, status: formerStatus } = request;
  await request.update({ ...move, updatedAt: parts.clock() }, { transaction });
  const notice = await noticeFor(parts, transaction, request, by);
  await recordEvents(parts, transaction, { customerId, type: `request.${move.status}`, notice }, [
    { requestId: request.id, note: request.reason },
  ]);

  const counts = { [formerStatus]: -1, [move.status]: 1 };
  if (isOpen(move.status)) return counts;

  const figures =
    move.dispatchedAt &&
    (await replayStored(parts.db, transaction, customerId, [batch.id], move.dispatchedAt)).get(
      batch.id
    );
  const after = { ...batch, ...figures, reservedCartons: batch.reservedCartons - request.quantity };
  const saved = await updateBatches(parts, transaction, customerId, [{ before: batch, after }]);
  return { ...counts, available_cartons: saved.availableChange };
}

export async function cancelOwnRequest(
  parts: Parts,
  caller: UserCaller,
  id: string,
  note?: string | null
): Promise<JsonText<ShipmentRequest>> {
  const { db } = parts;
  const where = { id: rowId(id), customerId: caller.customerId };
  const seen = found(await db.ShipmentRequest.findOne({ where, raw: true }), NO_SUCH_REQUEST);
  await db.transaction(async (transaction) => {
    const held = await holdRequest(parts, transaction, seen);
    if (!canMove(held.request.status, "cancelled", "customer")) throw new Refusal("not_pending");
    const move: Move = { status: "cancelled", cancelledBy: "customer", reason: note || null };
    const change = await applyMove(parts, transaction, held, move, "customer");
    await db.query(totalsUpdate(caller.customerId, change), transaction);
  });
  return readRequest(parts, caller, id);
}
