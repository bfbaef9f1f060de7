import { found } from "@lotbay/contract";
import { setTimeout as pause } from "node:timers/promises";
import sql, { type Sql } from "sql-template-tag";
import { callHttp } from "../../dev/realStage";
import { succeeded } from "../../dev/stage";
import { startServer, type ServerProcess } from "../../dev/testing/serverProcess";
import { openTestStage, type TestStage } from "../../dev/testing/testStage";
import { openDatabaseLink, type DatabaseLink } from "./databaseLink";

/** Two server processes on one database. The stage reaches that database directly, and sends no notices. */
export interface Site {
  stage: TestStage;
  link: DatabaseLink;
  servers: ServerProcess[];
  /** Ends a server with this signal, starts another in its place, and returns the first one's exit code. */
  restart(index: number, signal: NodeJS.Signals): Promise<number | null>;
  /** Runs `work` while the rows that `rows` selects are locked. `blocked` waits until that holds others up. */
  whileLocked<Result>(
    rows: Sql,
    work: (blocked: (count?: number) => Promise<void>) => Promise<Result>
  ): Promise<Result>;
  assertReady(): Promise<void>;
  close(): Promise<void>;
}

/** Only so that a hang ends as a failure. No check depends on how long anything takes. */
export const PATIENCE_MS = 45_000;

export async function until(what: string, isSo: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await isSo())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}`);
    await pause(25);
  }
}

export async function openSite(): Promise<Site> {
  const stage = await openTestStage();
  const { db, settings } = stage.parts;
  const link = await openDatabaseLink(settings.databaseUrl);
  const start = (): Promise<ServerProcess> =>
    startServer({ ...stage.environment, DATABASE_URL: link.url });
  const servers: ServerProcess[] = [];

  async function close(): Promise<void> {
    link.close();
    for (const server of servers) server.process.kill("SIGKILL");
    await Promise.all(servers.map((server) => server.stop()));
    await stage.close();
  }

  try {
    while (servers.length < 2) servers.push(await start());
  } catch (error) {
    await close();
    throw error;
  }

  return {
    stage,
    link,
    servers,
    close,
    async assertReady() {
      for (const { origin } of servers)
        succeeded(await callHttp("GET", `${origin}/api/health/ready`));
    },
    async restart(index, signal) {
      const server = found(servers[index]);
      if (!server.process.kill(signal)) throw new Error("A server had ended by itself");
      await server.stop();
      servers[index] = await start();
      return server.process.exitCode;
    },
    whileLocked: (rows, work) =>
      db.transaction(async (transaction) => {
        await db.query(sql`${rows} FOR NO KEY UPDATE`, transaction);
        const waiters = sql`SELECT FROM pg_locks
          WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
        return work((count = 1) =>
          until("others wait", async () => (await db.query(waiters, transaction)).length >= count)
        );
      }),
  };
}
