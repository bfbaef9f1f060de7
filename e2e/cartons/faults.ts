import { found } from "@lotbay/contract";
import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { setTimeout as pause } from "node:timers/promises";
import sql from "sql-template-tag";
import type { Inbox } from "../../dev/inbox";
import type { Dice } from "../../dev/sample/dice";
import { succeeded } from "../../dev/stage";
import { spawnBuilt } from "../../dev/testing/serverProcess";
import type { LinkState } from "./databaseLink";
import type { History } from "./history";
import type { Site } from "./site";

type Fault = (scene: {
  site: Site;
  history: History;
  dice: Dice;
  lastsMs: number;
}) => Promise<void>;

const databaseIs =
  (state: LinkState): Fault =>
  async ({ site: { link }, lastsMs }) => {
    link.set(state);
    await pause(lastsMs);
    link.set("working");
  };

const mailIs =
  (state: Inbox["state"]): Fault =>
  async ({ site: { stage }, lastsMs }) => {
    stage.inbox.state = state;
    await pause(lastsMs);
    stage.inbox.state = "working";
  };

/**
 * Imports a file that would empty a busy lot and give another customer 500 new ones. A lock stops
 * the command once it has written every row, and there it is killed.
 */
const killImport: Fault = async ({ site, history, dice }) => {
  const { stage } = site;
  const body = { companyName: "Idle Traders" };
  const idle = succeeded(await stage.operator<{ id: string }>("PUT", "/customers/IDLE", { body }));
  const { code, lots } = dice.pick(history.tenants);
  const { productName, lotNumber } = found(lots[0]);
  const folder = await mkdtemp(join(tmpdir(), "lotbay-cartons-"));
  const file = join(folder, "stock.csv");
  const rows = Array.from({ length: 500 }, (_, index) => `IDLE,Sea Salt,S-${index},10`);
  const header = "Customer code,Product,Lot,On hand";
  await writeFile(file, [header, `${code},${productName},${lotNumber},0`, ...rows].join("\n"));

  const totals = sql`SELECT FROM customer_totals WHERE customer_id = ${idle.id}`;
  await site
    .whileLocked(totals, async (blocked) => {
      const args = ["import", "stock", file, "--as-of", "now", "--partial"];
      const command = spawnBuilt("lotbay", args, stage.environment);
      const complaints = text(command.stderr);
      const closed = once(command, "close");
      await Promise.race([blocked(), closed]);
      if (!command.kill("SIGKILL")) assert.fail(`The import ended by itself: ${await complaints}`);
      await closed;
    })
    .finally(() => rm(folder, { recursive: true }));
};

export const FAULTS: Record<string, Fault> = {
  async "server killed"({ site, dice }) {
    await site.restart(dice.between(0, 1), "SIGKILL");
  },
  "mail down": mailIs("refusing"),
  async "database connections cut"({ site }) {
    // The stage's own connections go too, and it recovers as the servers do.
    await site.stage.parts.db.query(sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'lotbay' AND pid <> pg_backend_pid()`);
  },
  "mail hanging": mailIs("hanging"),
  "database away": databaseIs("away"),
  "import killed": killImport,
  "database silent": databaseIs("silent"),
  async "server stopped"({ site, dice }) {
    assert.equal(await site.restart(dice.between(0, 1), "SIGTERM"), 0, "A stopped server failed");
  },
};
