import { addDays, found, isOpen, type RequestStatus, type ShipmentRequest } from "@lotbay/contract";
import type { ReportOutcome } from "@lotbay/contract/warehouse";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { succeeded } from "../../dev/stage";
import type { Outcome } from "./caller";
import { conflictOf, type Client } from "./client";
import { SHELF_CARTONS, type Lot, type MoveTried } from "./history";

export async function order({ dice, history, call }: Client, lineCount: number): Promise<void> {
  const { token, lots } = dice.pick(history.tenants);
  const lines = Array.from({ length: lineCount }, () => ({
    batchId: dice.pick(lots).id,
    quantity: dice.between(1, 15),
  }));
  const referenceNo = randomUUID();
  const reply = await call<ShipmentRequest | { items: ShipmentRequest[] }>(
    "POST",
    lineCount === 1 ? "/requests" : "/request-groups",
    {
      token,
      idempotencyKey: referenceNo,
      body: {
        ...(lineCount === 1 ? lines[0] : { lines }),
        referenceNo,
        buyerName: `Buyer ${dice.between(1, 5)}`,
        deliveryAddress: "18 Mill Road, Riverside",
        requestedDispatchDate: addDays(new Date().toISOString().slice(0, 10), 2),
      },
    }
  );

  const { body, wasRetried } = reply;
  if (conflictOf(reply)) return void history.orders.set(referenceNo, { lines, wasRetried });
  const requests = "items" in body ? body.items : [body];
  const dispatchIds = requests.map(({ dispatchId }) => dispatchId);
  history.orders.set(referenceNo, { lines, wasRetried, dispatchIds });
  for (const request of requests) history.open.set(request.dispatchId, request);
}

function noteMove(
  { history }: Client,
  { dispatchId }: ShipmentRequest,
  result: MoveTried["result"],
  reply: Outcome<ShipmentRequest>
): string | undefined {
  const conflict = conflictOf(reply);
  if (!conflict || reply.wasRetried) {
    history.moves.push({ dispatchId, result, isConfirmed: !conflict });
  }
  if (!conflict && isOpen(result.status)) history.open.set(dispatchId, reply.body);
  else history.open.delete(dispatchId);
  return conflict;
}

async function act(
  client: Client,
  request: ShipmentRequest,
  [action, body]: [string, object?],
  result: MoveTried["result"]
): Promise<string | undefined> {
  const path = `/requests/${request.dispatchId}/${action}`;
  return noteMove(client, request, result, await client.operator("POST", path, { body }));
}

type Move = (client: Client, request: ShipmentRequest) => Promise<unknown>;

export const approve: Move = (client, request) =>
  act(client, request, ["approve"], { status: "approved" });

// Each final move carries a text of its own, so that the one which won can be told from its rivals.
export const reject: Move = (client, request) => {
  const reason = randomUUID();
  return act(client, request, ["reject", { reason }], { status: "rejected", reason });
};

export const cancelAsWarehouse: Move = (client, request) => {
  const note = randomUUID();
  const result = { status: "cancelled", cancelledBy: "warehouse", reason: note } as const;
  return act(client, request, ["cancel", { note }], result);
};

export const cancelAsCustomer: Move = async (client, request) => {
  const note = randomUUID();
  const { token } = found(client.history.tenants.find(({ email }) => email === request.raisedBy));
  const result = { status: "cancelled", cancelledBy: "customer", reason: note } as const;
  const path = `/requests/${request.id}/cancel`;
  noteMove(client, request, result, await client.call("POST", path, { token, body: { note } }));
};

export const dispatch: Move = async (client, request) => {
  const { dice } = client;
  const quantity = dice.pick([request.quantity, dice.between(1, request.quantity)]);
  const send = (
    time: { dispatchedAt?: string },
    transport = randomUUID()
  ): Promise<string | undefined> =>
    act(client, request, ["dispatch", { quantity, transport, ...time }], {
      status: "dispatched",
      dispatchedQuantity: quantity,
      transport,
      ...time,
    });

  if (dice.pick([true, false]) || (await send({})) === "dispatch_time_needed") {
    // Booked at any time since the request was made, and so often before reports that came first.
    const bookedAt = dice.between(Date.parse(request.createdAt), Date.now());
    await send({ dispatchedAt: new Date(bookedAt).toISOString() });
  }
};

/** Makes a move on any request that seems to have this status, which another client may be moving too. */
export async function moveAny(client: Client, status: RequestStatus, move: Move): Promise<void> {
  const requests = [...client.history.open.values()].filter((one) => one.status === status);
  await (requests.length > 0 ? move(client, client.dice.pick(requests)) : order(client, 1));
}

function nextFigures({ dice }: Client, lot: Lot): Omit<Lot["reports"][number], "at"> {
  if (lot.onlyGrows) {
    const lastTotal = lot.reports.at(-1)?.totalCartons ?? 0;
    return { totalCartons: Math.max(lastTotal, lot.dispatchedSeen + SHELF_CARTONS) };
  }
  const onHandCartons = dice.between(0, SHELF_CARTONS * 2);
  const dispatchedCartons = Math.max(lot.dispatchedSeen + dice.between(-5, 5), 0);
  const totalCartons = dispatchedCartons + onHandCartons;
  return dice.pick([{ onHandCartons }, { totalCartons }, { totalCartons, dispatchedCartons }]);
}

/** A customer's reports are sent one at a time, as a warehouse system would, so none may be stale. */
export async function reportStock(client: Client): Promise<void> {
  const tenant = client.dice.pick(client.history.tenants);
  if (tenant.isReporting) return order(client, 1);
  tenant.isReporting = true;

  const lot = client.dice.pick(tenant.lots);
  const figures = nextFigures(client, lot);
  const asOf = new Date();
  const batches = [{ productName: lot.productName, lotNumber: lot.lotNumber, ...figures }];
  const path = `/customers/${tenant.code}/stock-reports`;
  const reply = await client.operator<ReportOutcome>("POST", path, { body: { asOf, batches } });
  assert.equal(succeeded(reply).stale, 0, "A report in time order was called stale");
  lot.reports.push({ at: asOf.getTime(), ...figures });
  tenant.isReporting = false;
}
