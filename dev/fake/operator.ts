import { dayIn, found, type ShipmentRequest } from "@lotbay/contract";
import { SAMPLE_WAREHOUSE } from "../sample/people";
import type { OperatorAction, Stage } from "../stage";
import { moveRequest } from "./requests";
import type { FakeBatch, FakeCustomer, World } from "./world";

type OperatorPart = Pick<
  Stage,
  "addCompany" | "deactivate" | "invite" | "reportStock" | "putInvoices" | "act"
>;

function changesFor(
  request: ShipmentRequest,
  at: string,
  [action, body]: OperatorAction
): Partial<ShipmentRequest> {
  switch (action) {
    case "approve":
      return { status: "approved", approvedAt: at };
    case "reject":
      return { status: "rejected", reason: body.reason };
    case "cancel":
      return { status: "cancelled", cancelledBy: "warehouse", reason: body?.note ?? null };
    case "dispatch":
      return {
        status: "dispatched",
        dispatchedAt: at,
        dispatchedQuantity: body.quantity,
        destination: body.destination ?? request.deliveryAddress,
        transport: body.transport ?? null,
      };
  }
}

/** The warehouse's part in a story. It takes the story's word, and checks nothing. */
export function fakeOperator(world: World): OperatorPart {
  const find = (codeOrEmail: string): FakeCustomer | undefined =>
    world.customers.find(({ code, email }) => code === codeOrEmail || email === codeOrEmail);
  // In memory, several facts can fall within one millisecond, and their order must survive.
  const nextInstant = ({ facts }: FakeBatch): number =>
    Math.max(world.now().getTime(), (facts.at(-1)?.at ?? 0) + 1);

  return {
    async addCompany(company) {
      if (!find(company.code)) {
        world.customers.push({
          ...company,
          ...{ batches: [], requests: [], events: [], invoices: [] },
          id: world.nextId(),
          active: true,
          mailPreference: "important",
          deletionRequest: null,
          stockAsOf: null,
          tokens: new Set(),
          usedKeys: new Map(),
        });
      }
      const token = world.nextId();
      found(find(company.code)).tokens.add(token);
      return token;
    },
    deactivate: async (email) =>
      void Object.assign(found(find(email)), { active: false, tokens: new Set() }),
    invite: async (email) => (found(find(email)).invitation = world.nextId()),
    async reportStock(code, rows) {
      const me = found(find(code));
      const at = Math.max(world.now().getTime(), ...me.batches.map(nextInstant));
      me.stockAsOf = new Date(at).toISOString();
      for (const row of rows) {
        const [sku, lotNumber] = [row.sku ?? row.productName, row.lotNumber ?? ""];
        const fact = { ...row, at, reportId: world.nextId() };
        const known = me.batches.find(
          (batch) => batch.sku === sku && batch.lotNumber === lotNumber
        );
        known?.facts.push(fact);
        if (known) continue;
        me.batches.unshift({
          id: world.nextId(),
          customerId: me.id,
          productId: me.batches.find((batch) => batch.sku === sku)?.productId ?? world.nextId(),
          productName: row.productName,
          sku,
          lotNumber,
          company: row.company ?? "",
          inwardDate: row.inwardDate ?? dayIn(SAMPLE_WAREHOUSE.timeZone, world.now()),
          expiryDate: row.expiryDate ?? null,
          facts: [fact],
        });
      }
    },
    async putInvoices(code, invoices) {
      const me = found(find(code));
      const { currency } = SAMPLE_WAREHOUSE;
      for (const row of invoices)
        me.invoices.unshift({ ...row, id: world.nextId(), customerId: me.id, currency });
    },
    async act(dispatchId, ...action) {
      const isIt = (request: ShipmentRequest): boolean => request.dispatchId === dispatchId;
      const me = found(world.customers.find(({ requests }) => requests.some(isIt)));
      const request = found(me.requests.find(isIt));
      moveRequest(world, me, request, changesFor(request, world.now().toISOString(), action));
      if (!request.dispatchedQuantity) return;
      const batch = found(me.batches.find(({ id }) => id === request.batchId));
      batch.facts.push({
        at: nextInstant(batch),
        requestId: request.id,
        quantity: request.dispatchedQuantity,
      });
    },
  };
}
