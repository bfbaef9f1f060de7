import { canMove, found, Refusal } from "@lotbay/contract";
import type { DispatchDetails, OperatorRequest } from "@lotbay/contract/warehouse";
import type { Transaction } from "sequelize";
import type { WarehouseCaller } from "../../auth/callers";
import type { ShipmentRequestRow } from "../../models";
import type { Parts } from "../../parts";
import { totalsUpdate, type TotalsChange } from "../totals";
import { isSameDispatch, planDispatch } from "./dispatch";
import { applyMove, holdRequest, type HeldRequest, type Move } from "./move";
import { operatorRequestsById, readOperatorRequest } from "./operatorReads";

export type Decision =
  | { status: "approved" }
  | { status: "rejected"; reason: string }
  | { status: "cancelled"; note?: string | null }
  | ({ status: "dispatched" } & DispatchDetails);

function isRepeat(request: ShipmentRequestRow, timeZone: string, decision: Decision): boolean {
  if (request.status !== decision.status) return false;
  switch (decision.status) {
    case "approved":
      return true;
    case "rejected":
      return request.reason === decision.reason;
    case "cancelled":
      return request.cancelledBy === "warehouse" && request.reason === (decision.note || null);
    case "dispatched":
      return isSameDispatch(request, timeZone, decision);
  }
}

function wrongStatus(
  { dispatchId, status, cancelledBy }: ShipmentRequestRow,
  decision: Decision
): Refusal {
  if (status === "pending") {
    return new Refusal("wrong_status", `${dispatchId} is pending. Approve it first.`);
  }
  const state = cancelledBy === "customer" ? "cancelled by the customer" : status;
  const consequence =
    status === decision.status
      ? "and that cannot be changed"
      : `so it cannot be ${decision.status}`;
  return new Refusal("wrong_status", `${dispatchId} is already ${state}, ${consequence}`);
}

/**
 * Applies one decision to a held request, and returns what it changes in the totals: nothing for
 * a repeat. A refusal comes before any write, so the transaction stays usable.
 */
export async function applyDecision(
  parts: Parts,
  transaction: Transaction,
  { timeZone }: WarehouseCaller,
  held: HeldRequest,
  decision: Decision
): Promise<TotalsChange | undefined> {
  const { request } = held;
  if (isRepeat(request, timeZone, decision)) return undefined;
  if (!canMove(request.status, decision.status, "warehouse")) throw wrongStatus(request, decision);

  const apply = (move: Move): Promise<TotalsChange> =>
    applyMove(parts, transaction, held, move, "warehouse");
  switch (decision.status) {
    case "approved":
      return apply({ status: "approved", approvedAt: parts.clock() });
    case "rejected":
      return apply({ status: "rejected", reason: decision.reason });
    case "cancelled":
      return apply({
        status: "cancelled",
        cancelledBy: "warehouse",
        reason: decision.note || null,
      });
    case "dispatched":
      return apply(await planDispatch(parts, transaction, held, timeZone, decision));
  }
}

export async function decideRequest(
  parts: Parts,
  warehouse: WarehouseCaller,
  dispatchId: string,
  decision: Decision
): Promise<OperatorRequest> {
  const seen = await readOperatorRequest(parts, warehouse, dispatchId);
  return parts.db.transaction(async (transaction) => {
    const held = await holdRequest(parts, transaction, seen);
    const change = await applyDecision(parts, transaction, warehouse, held, decision);
    const [decided] = await operatorRequestsById(parts, [seen.id], transaction);
    if (change) await parts.db.query(totalsUpdate(seen.customerId, change), transaction);
    return found(decided);
  });
}
