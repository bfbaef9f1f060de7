import { found, OPEN_STATUSES } from "@lotbay/contract";
import type { Batch, Dashboard, Page, ShipmentRequest, StatementSummary } from "@lotbay/contract";
import type { BatchBalance, Movement } from "@lotbay/contract";
import type { FeedEvent } from "@lotbay/contract/warehouse";
import assert from "node:assert/strict";
import { succeeded, type CallOptions } from "../../dev/stage";
import type { Client } from "./client";
import type { Tenant } from "./history";

async function get<Body>(
  { call }: Client,
  { token }: Tenant,
  path: string,
  query?: CallOptions["query"]
): Promise<Body> {
  return succeeded(await call<Body>("GET", path, { token, query }));
}

function insist(isRight: boolean, fault: string, seen: object): void {
  if (!isRight) assert.fail(`${fault}: ${JSON.stringify(seen)}`);
}

export async function readBatches(client: Client, tenant: Tenant): Promise<Batch[]> {
  const { items } = await get<Page<Batch>>(client, tenant, "/batches");
  insist(items.length === tenant.lots.length, "A batch came or went", items);
  for (const batch of items) {
    const lot = found(tenant.lots.find(({ id }) => id === batch.id));
    const { availableCartons: available, reservedCartons: reserved } = batch;
    const {
      dispatchedCartons: dispatched,
      shortfallCartons: shortfall,
      totalCartons: total,
    } = batch;
    const figures = { total, dispatched, reserved, available, shortfall };
    insist(available + reserved + dispatched - shortfall === total, "Does not add up", figures);
    insist(Math.min(...Object.values(figures)) >= 0, "A negative figure", figures);
    insist(available === 0 || shortfall === 0, "Both available and short", figures);
    insist(!lot.onlyGrows || shortfall === 0, "Oversold", figures);
    lot.dispatchedSeen = dispatched;
    lot.shortfallSeen = Math.max(lot.shortfallSeen, shortfall);
  }
  return items;
}

export async function readDashboard(client: Client, tenant: Tenant): Promise<void> {
  const { availableCartons, requestCounts } = await get<Dashboard>(client, tenant, "/dashboard");
  const figures = { availableCartons, ...requestCounts };
  insist(Math.min(...Object.values(figures)) >= 0, "A negative count", figures);
}

export async function readMovements(client: Client, tenant: Tenant): Promise<void> {
  const path = `/batches/${client.dice.pick(tenant.lots).id}/movements`;
  const { items } = await get<Page<Movement>>(client, tenant, path);
  items.reduce((newer, older) => {
    insist(older.balance + newer.cartons === newer.balance, "A broken balance", { older, newer });
    return older;
  });
}

export async function readStatement(client: Client, tenant: Tenant): Promise<void> {
  const period = { from: "2000-01-01", to: "2999-01-01" };
  const { items, totals } = await get<Page<BatchBalance> & StatementSummary>(
    client,
    tenant,
    "/statement",
    period
  );
  const { opening, received, dispatched, adjusted, closing } = totals;
  insist(opening + received - dispatched + adjusted === closing, "Does not add up", totals);
  const ofRows = items.reduce((sum, row) => sum + row.closing, 0);
  insist(ofRows === closing, "Rows differ from totals", { items, totals });
}

/** Also finds the requests whose fate a fault hid from the client that decided it. */
export async function readOpenRequests({ history, operator }: Client): Promise<void> {
  const query = { status: OPEN_STATUSES.join(), limit: 100 };
  const { items } = succeeded(await operator<Page<ShipmentRequest>>("GET", "/requests", { query }));
  for (const request of items) history.open.set(request.dispatchId, request);
}

/** Returns a function that adds the feed's next page to the history, and says whether it had any events. */
export function feedReader({ history, operator }: Client): () => Promise<boolean> {
  let cursor: string | undefined;
  return async () => {
    const query = { cursor, limit: 100 };
    const page = succeeded(await operator<Page<FeedEvent>>("GET", "/events", { query }));
    history.feed.push(...page.items);
    cursor = found(page.nextCursor);
    return page.items.length > 0;
  };
}
