import {
  canMove,
  DATE_IS_PAST,
  dayIn,
  findShortLines,
  found,
  invalidField,
  Refusal,
  shortStockRefusal,
  type NewGroup,
  type ShipmentRequest,
} from "@lotbay/contract";
import { SAMPLE_WAREHOUSE } from "../sample/people";
import { batchesOf, isWithin, matches, onePage, sumOf } from "./world";
import type { FakeCustomer, FakeHandlers, World } from "./world";

type RequestRoute =
  "listRequests" | "getRequest" | "createRequest" | "createGroup" | "cancelRequest" | "listBuyers";

const NOT_YET = {
  approvedAt: null,
  dispatchedAt: null,
  dispatchedQuantity: null,
  destination: null,
  transport: null,
  reason: null,
  cancelledBy: null,
};

export function moveRequest(
  world: World,
  me: FakeCustomer,
  request: ShipmentRequest,
  changes: Partial<ShipmentRequest> = {}
): ShipmentRequest {
  const at = world.now().toISOString();
  const {
    id: requestId,
    status,
    reason: note,
  } = Object.assign(request, changes, { updatedAt: at });
  me.events.unshift({
    id: world.nextId(),
    requestId,
    type: status === "pending" ? "created" : status,
    at,
    note,
  });
  return request;
}

function create(world: World, me: FakeCustomer, form: NewGroup, key?: string): ShipmentRequest[] {
  const body = JSON.stringify(form);
  const earlier = key ? me.usedKeys.get(key) : undefined;
  if (earlier?.body === body) return earlier.requests;
  if (earlier) {
    throw new Refusal("idempotency_key_reused", undefined, {
      requestIds: earlier.requests.map(({ id }) => id),
    });
  }

  const { lines, timeZone = SAMPLE_WAREHOUSE.timeZone, ...delivery } = form;
  if (form.requestedDispatchDate < dayIn(timeZone, world.now()))
    throw invalidField("requestedDispatchDate", DATE_IS_PAST);
  const batches = new Map(batchesOf(me).map((batch) => [batch.id, batch]));
  const shortLines = findShortLines(lines, (id) => found(batches.get(id)).availableCartons);
  if (shortLines.length > 0) throw shortStockRefusal(shortLines);

  const nextNumber = (): string =>
    String(sumOf(world.customers, (one) => one.requests.length) + 1).padStart(6, "0");
  const groupId = lines.length > 1 ? `GRP-${nextNumber()}` : null;
  const at = world.now().toISOString();
  const requests = lines.map((line) => {
    const { customerId, productId, productName, sku, company, lotNumber } = found(
      batches.get(line.batchId)
    );
    const request: ShipmentRequest = {
      ...{ customerId, productId, productName, sku, company, lotNumber },
      ...line,
      ...delivery,
      ...NOT_YET,
      id: world.nextId(),
      dispatchId: `DSP-${nextNumber()}`,
      status: "pending",
      groupId,
      groupSize: lines.length,
      raisedBy: me.email,
      createdAt: at,
      updatedAt: at,
    };
    me.requests.unshift(request);
    return moveRequest(world, me, request);
  });
  if (key) me.usedKeys.set(key, { body, requests });
  return requests;
}

export function requestHandlers(world: World): FakeHandlers<RequestRoute> {
  return {
    listRequests({ me, query }) {
      const { search, status, batchId, groupId } = query;
      const wanted = me.requests.filter(
        (one) =>
          (!status || status.includes(one.status)) &&
          (!batchId || one.batchId === batchId) &&
          (!groupId || one.groupId === groupId) &&
          isWithin(one.requestedDispatchDate, query) &&
          matches(
            search,
            one.dispatchId,
            one.groupId,
            one.productName,
            one.sku,
            one.lotNumber,
            one.buyerName
          )
      );
      return onePage(wanted, query);
    },
    getRequest: ({ me, params }) => found(me.requests.find(({ id }) => id === params.id)),
    createRequest: ({ me, body: { batchId, quantity, ...delivery }, idempotencyKey }) =>
      found(create(world, me, { ...delivery, lines: [{ batchId, quantity }] }, idempotencyKey)[0]),
    createGroup: ({ me, body, idempotencyKey }) => ({
      items: create(world, me, body, idempotencyKey),
    }),
    cancelRequest({ me, params, body }) {
      const request = found(me.requests.find(({ id }) => id === params.id));
      if (!canMove(request.status, "cancelled", "customer")) throw new Refusal("not_pending");
      return moveRequest(world, me, request, {
        status: "cancelled",
        cancelledBy: "customer",
        reason: body.note || null,
      });
    },
    listBuyers({ me, query }) {
      const seen = new Set([""]);
      const buyers = me.requests
        .filter(
          ({ buyerName }) => !seen.has(buyerName.toLowerCase()) && seen.add(buyerName.toLowerCase())
        )
        .filter(({ buyerName }) => matches(query.search, buyerName))
        .map(({ id, buyerName, deliveryAddress, instructions }) => ({
          name: buyerName,
          deliveryAddress,
          instructions,
          lastRequestId: id,
        }));
      return onePage(buyers, query);
    },
  };
}
