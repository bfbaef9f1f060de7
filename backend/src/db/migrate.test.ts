import { expect, onTestFinished, test } from "vitest";
import { runSql } from "../../../dev/postgres";
import { emptyDatabase } from "../../../dev/testing/emptyDatabase";
import { startServer } from "../../../dev/testing/serverProcess";
import { openTestStage } from "../../../dev/testing/testStage";
import { migrate } from "./migrate";
import { MIGRATIONS } from "./migrations";

test("of migrations that start at once, one does the work and the others find it done", async () => {
  const url = await emptyDatabase();
  const applied = await Promise.all([migrate(url), migrate(url), migrate(url)]);
  expect(applied.sort()).toEqual([[], [], Object.keys(MIGRATIONS)]);
});

test("a migration that fails leaves the database as it was", async () => {
  const url = await emptyDatabase();
  await runSql(url, "CREATE TABLE notices ()");
  await expect(migrate(url)).rejects.toThrow("already exists");
  expect(await runSql(url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")).toEqual([
    { tablename: "notices" },
  ]);
});

test("a newer version's schema is refused by a server, its ready check and the command", async () => {
  const stage = await openTestStage();
  onTestFinished(stage.close);
  await runSql(stage.environment.DATABASE_URL, "INSERT INTO migrations VALUES ('999-pallets')");

  const complaint = /^The database has the migration 999-pallets, .* Run the newer version\.\n$/;
  await expect(startServer(stage.environment).then((server) => server.stop())).rejects.toThrow(
    complaint
  );
  expect((await stage.call("GET", "/health/ready")).status).toBe(503);
  for (const command of ["migrate", "check"]) {
    expect(await stage.lotbay(command)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(complaint),
    });
  }
});

test("on an older schema, the command asks for a migration", async () => {
  const stage = await openTestStage();
  onTestFinished(stage.close);
  const newest = Object.keys(MIGRATIONS).at(-1);
  await runSql(stage.environment.DATABASE_URL, `DELETE FROM migrations WHERE name = '${newest}'`);
  expect((await stage.lotbay("check")).stderr).toContain("Run: lotbay migrate");
});
