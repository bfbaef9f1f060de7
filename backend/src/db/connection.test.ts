import sql from "sql-template-tag";
import { expect, onTestFinished, test } from "vitest";
import { runSql } from "../../../dev/postgres";
import { emptyDatabase } from "../../../dev/testing/emptyDatabase";
import { databaseAddress } from "./address";
import { openDatabase } from "./connection";

test("a new connection has our settings, without a statement whose time-out would leak it", async () => {
  const url = await emptyDatabase();
  await runSql(url, `ALTER DATABASE ${databaseAddress(url).database} SET TimeZone = 'Asia/Tokyo'`);
  const db = openDatabase(url);
  onTestFinished(() => db.sequelize.close());

  const { connectionManager } = db.sequelize;
  const fresh = await connectionManager.getConnection({ type: "write" });
  const rows = await db
    .query(
      sql`SELECT query, current_setting('TimeZone') AS zone FROM pg_stat_activity WHERE pid = ${fresh.processID}`
    )
    .finally(() => connectionManager.releaseConnection(fresh));
  expect(rows).toEqual([{ query: "", zone: "UTC" }]);
});
