import type { Page, ShipmentRequest } from "@lotbay/contract";
import { setTimeout as pause } from "node:timers/promises";
import { readAllPages } from "../../backend/src/services/lists/paging";
import { seededDice } from "../../dev/sample/dice";
import { succeeded } from "../../dev/stage";
import type { CallTally } from "./caller";
import { openClient, type Client } from "./client";
import { FAULTS } from "./faults";
import { openHistory, type Tenant } from "./history";
import * as reads from "./reads";
import { until, type Site } from "./site";
import { verifyDatabase, verifyFigures, verifyMoves, verifyOrders } from "./verify";
import { verifyNotices } from "./verifyNotices";
import * as writes from "./writes";

export interface RunPlan {
  /** At least this many: the clients also go on until every fault has struck once. */
  operations: number;
  seed: number;
  /** The longest that a fault lasts, and the calm before the next. Without them, only replies are lost. */
  faults?: { longestMs: number; calmMs: number };
  onFault?(name: string, operationsDone: number): void;
}

export interface RunFigures extends CallTally, ReturnType<typeof verifyNotices> {
  operations: number;
  faults: Record<string, number>;
  requests: number;
  ordersRefused: number;
  movesConfirmed: number;
  reports: number;
  events: number;
  shortfalls: number;
}

const CLIENTS = 16;

type Operation = (client: Client) => Promise<unknown>;

const ofAnyTenant =
  (read: (client: Client, tenant: Tenant) => Promise<unknown>): Operation =>
  (client) =>
    read(client, client.dice.pick(client.history.tenants));

const PERCENTAGES: [number, Operation][] = [
  [20, (client) => writes.order(client, 1)],
  [5, (client) => writes.order(client, client.dice.between(2, 4))],
  [17, (client) => writes.moveAny(client, "pending", writes.approve)],
  [16, (client) => writes.moveAny(client, "approved", writes.dispatch)],
  [5, (client) => writes.moveAny(client, "pending", writes.cancelAsCustomer)],
  [2, (client) => writes.moveAny(client, "pending", writes.reject)],
  [2, (client) => writes.moveAny(client, "approved", writes.cancelAsWarehouse)],
  [5, writes.reportStock],
  [19, ofAnyTenant(reads.readBatches)],
  [3, ofAnyTenant(reads.readDashboard)],
  [3, ofAnyTenant(reads.readMovements)],
  [2, ofAnyTenant(reads.readStatement)],
  [1, reads.readOpenRequests],
];
const OPERATIONS = PERCENTAGES.flatMap(([share, one]) => Array<Operation>(share).fill(one));

async function allRequests({ operator }: Client, status?: string): Promise<ShipmentRequest[]> {
  const newestFirst = await readAllPages(async (paging) =>
    succeeded(
      await operator<Page<ShipmentRequest>>("GET", "/requests", { query: { ...paging, status } })
    )
  );
  return newestFirst.reverse();
}

/** Runs the carton test on a fresh site. Throws at the first thing that is wrong. */
export async function runCartons(site: Site, plan: RunPlan): Promise<RunFigures> {
  const { stage } = site;
  const history = await openHistory(stage);
  const tally: CallTally = {
    calls: 0,
    unavailable: 0,
    unanswered: 0,
    repliesLost: 0,
    slowestMs: 0,
  };
  const dice = seededDice(plan.seed);
  const newClient = (): Client =>
    openClient(site, history, seededDice(dice.between(1, 1_000_000_000)), tally);
  const clients = Array.from({ length: CLIENTS }, newClient);
  const auditor = newClient();
  const readFeed = reads.feedReader(auditor);

  const faults: Record<string, number> = {};
  const failures: unknown[] = [];
  let operations = 0;
  let isRoundOwed = plan.faults !== undefined;
  const isOn = (): boolean =>
    failures.length === 0 && (operations < plan.operations || isRoundOwed);

  async function repeat(step: () => Promise<unknown>): Promise<void> {
    while (isOn()) await step().catch((failure: unknown) => failures.push(failure));
  }

  async function strikeRound({ longestMs, calmMs }: NonNullable<RunPlan["faults"]>): Promise<void> {
    for (const [name, strike] of Object.entries(FAULTS)) {
      await pause(calmMs);
      if (!isOn()) return;
      plan.onFault?.(name, operations);
      await strike({ site, history, dice, lastsMs: dice.between(longestMs / 2, longestMs) });
      faults[name] = (faults[name] ?? 0) + 1;
    }
    isRoundOwed = false;
  }

  const { faults: pace } = plan;
  await Promise.all([
    ...clients.map((client) =>
      repeat(() => {
        operations += 1;
        return client.dice.pick(OPERATIONS)(client);
      })
    ),
    repeat(() => readFeed().then(() => pause(50))),
    pace && repeat(() => strikeRound(pace)),
  ]);
  if (failures.length > 0) throw failures[0];

  // A half-loaded truck's mail would wait for its other lines.
  for (const request of await allRequests(auditor, "pending,approved")) {
    if (request.groupId) await writes.cancelAsWarehouse(auditor, request);
  }
  const { Notice, StockReport } = stage.parts.db;
  for (let queued = await Notice.count(); queued > 0; queued = await Notice.count()) {
    await until("more notices have left", async () => (await Notice.count()) < queued);
  }
  await until("the feed ends", async () => !(await readFeed()));

  const requests = await allRequests(auditor);
  verifyOrders(history, requests);
  verifyMoves(history, requests);
  await verifyFigures(auditor, requests);
  await verifyDatabase(stage, history);
  await site.assertReady();
  return {
    operations,
    ...tally,
    faults,
    requests: requests.length,
    ordersRefused: [...history.orders.values()].filter((order) => !order.dispatchIds).length,
    movesConfirmed: history.moves.filter((move) => move.isConfirmed).length,
    reports: await StockReport.count(),
    events: history.feed.length,
    shortfalls: history.feed.filter(({ type }) => type === "batch.shortfall").length,
    ...verifyNotices(stage, history, requests),
  };
}
