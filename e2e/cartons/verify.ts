import { found, isOpen, type CartonFigures, type ShipmentRequest } from "@lotbay/contract";
import assert from "node:assert/strict";
import sql from "sql-template-tag";
import type { TestStage } from "../../dev/testing/testStage";
import type { Client } from "./client";
import type { History, Lot, MoveTried } from "./history";
import { readBatches } from "./reads";

function groupBy<Item>(items: Item[], keyOf: (item: Item) => unknown): (key: string) => Item[] {
  const groups = new Map<unknown, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? [];
    group.push(item);
    groups.set(keyOf(item), group);
  }
  return (key) => groups.get(key) ?? [];
}

/** A confirmed order is there once, whole. A refused one is not. `requests` are oldest first. */
export function verifyOrders({ orders }: History, requests: ShipmentRequest[]): void {
  const withReference = groupBy(requests, (request) => request.referenceNo);
  for (const { dispatchId, referenceNo } of requests) {
    assert.ok(orders.has(referenceNo), `Nobody asked for ${dispatchId}`);
  }
  for (const [reference, { lines, dispatchIds, wasRetried }] of orders) {
    const stored = withReference(reference);
    const storedLines = stored.map(({ batchId, quantity }) => ({ batchId, quantity }));
    const wasMade = dispatchIds !== undefined || (wasRetried && stored.length > 0);
    assert.deepEqual(storedLines, wasMade ? lines : [], `Order ${reference} is lost or doubled`);
    if (dispatchIds)
      assert.deepEqual(
        stored.map(({ dispatchId }) => dispatchId),
        dispatchIds
      );
  }
}

function shows(request: ShipmentRequest, { result }: MoveTried): boolean {
  if (result.status === "approved") return request.approvedAt !== null;
  return Object.entries(result).every(
    ([field, value]) => request[field as keyof ShipmentRequest] === value
  );
}

/** A request shows every confirmed move and none that nobody made, and the feed has each once, in order. */
export function verifyMoves({ moves, feed }: History, requests: ShipmentRequest[]): void {
  const movesOf = groupBy(moves, (move) => move.dispatchId);
  const eventsOf = groupBy(feed, (event) => event.dispatchId);
  assert.equal(new Set(feed.map(({ id }) => id)).size, feed.length, "The feed repeated an event");

  for (const request of requests) {
    const { dispatchId, status, approvedAt } = request;
    const tried = movesOf(dispatchId);
    const lost = tried.find((move) => move.isConfirmed && !shows(request, move));
    assert.ok(!lost, `A confirmed move is lost: ${JSON.stringify({ lost, request })}`);

    const steps = [...(approvedAt ? ["approved"] : []), ...(isOpen(status) ? [] : [status])];
    for (const step of steps) {
      const wasTried = tried.some((move) => move.result.status === step && shows(request, move));
      assert.ok(wasTried, `${dispatchId} was ${step}, but by no call that could have succeeded`);
    }
    assert.deepEqual(
      { dispatchId, events: eventsOf(dispatchId).map(({ type }) => type) },
      { dispatchId, events: ["created", ...steps].map((step) => `request.${step}`) }
    );
  }
}

/** Written apart from the server's ledger, so that the two check each other. */
function expectedFigures(lot: Lot, requests: ShipmentRequest[]): CartonFigures {
  const dispatches = requests.flatMap(({ dispatchedAt, dispatchedQuantity }) =>
    dispatchedAt ? { at: Date.parse(dispatchedAt), left: found(dispatchedQuantity) } : []
  );
  let [total, gone] = [0, 0];
  for (const fact of [...dispatches, ...lot.reports].sort((one, other) => one.at - other.at)) {
    if ("left" in fact) {
      gone += fact.left;
    } else if (typeof fact.onHandCartons === "number") {
      gone = Math.max(gone, total - fact.onHandCartons);
      total = gone + fact.onHandCartons;
    } else {
      [total, gone] = [found(fact.totalCartons), fact.dispatchedCartons ?? gone];
    }
    total = Math.max(total, gone);
  }
  return { totalCartons: total, dispatchedCartons: gone };
}

export async function verifyFigures(client: Client, requests: ShipmentRequest[]): Promise<void> {
  const { tenants, feed } = client.history;
  const requestsOf = groupBy(requests, (request) => request.batchId);
  const eventsOf = groupBy(feed, (event) => event.lotNumber);

  for (const tenant of tenants) {
    for (const { id, totalCartons, dispatchedCartons, reservedCartons } of await readBatches(
      client,
      tenant
    )) {
      const lot = found(tenant.lots.find((one) => one.id === id));
      const open = requestsOf(id).filter(({ status }) => isOpen(status));
      assert.deepEqual(
        { totalCartons, dispatchedCartons, reservedCartons },
        {
          ...expectedFigures(lot, requestsOf(id)),
          reservedCartons: open.reduce((sum, { quantity }) => sum + quantity, 0),
        }
      );
      const wasTold = eventsOf(lot.lotNumber).some(
        ({ shortfallCartons = 0 }) => shortfallCartons >= lot.shortfallSeen
      );
      assert.ok(
        wasTold,
        `No event announced the shortfall of ${lot.shortfallSeen} on ${lot.lotNumber}`
      );
    }
  }
}

/** Each confirmed report is stored once, the killed imports left nothing, and nothing deadlocked. */
export async function verifyDatabase(stage: TestStage, { tenants }: History): Promise<void> {
  const lots = tenants.flatMap((tenant) => tenant.lots);
  const stored = await stage.parts.db.query(sql`
    SELECT (SELECT count(*) FROM stock_reports)::int AS reports,
      (SELECT count(*) FROM batches)::int AS batches, deadlocks::int
    FROM pg_stat_database WHERE datname = current_database()`);
  const reports = lots.flatMap((lot) => lot.reports).length;
  assert.deepEqual(stored, [{ reports, batches: lots.length, deadlocks: 0 }]);

  const check = await stage.lotbay("check");
  assert.equal(check.exitCode, 0, check.stdout + check.stderr);
}
