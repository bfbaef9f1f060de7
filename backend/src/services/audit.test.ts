import { readFileSync } from "node:fs";
import { afterAll, expect, test } from "vitest";
import { runSql } from "../../../dev/postgres";
import { addCustomer } from "../../../dev/testing/factories";
import { openTestStage } from "../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);

const user = await addCustomer(stage, { code: "HARBOUR" });
const batch = await user.addBatch({ sku: "R-5", lotNumber: "L1" });
await user.request(batch, 30);
await stage.act((await user.approved(batch, 10)).dispatchId, "dispatch", { quantity: 8 });

const run = (script) => runSql(stage.environment.DATABASE_URL, script);

test.each([
  ["batches", "reserved_cartons", "R-5 lot L1: reservedCartons is 31, but should be 30"],
  ["batches", "dispatched_cartons", "R-5 lot L1: dispatchedCartons is 9, but should be 8"],
  ["batches", "total_cartons", "R-5 lot L1: totalCartons is 101, but should be 100"],
  ["stock_movements", "cartons", "R-5 lot L1: its movements differ from its history"],
  ["customer_totals", "available_cartons", "dashboard: available_cartons is 63, but should be 62"],
  ["customer_totals", "pending", "dashboard: pending is 2, but should be 1"],
  ["customer_totals", "unpaid_amount", "dashboard: unpaid_amount is 1, but should be 0"],
])("lotbay check notices %s.%s being out by one", async (table, column, line) => {
  await run(`UPDATE ${table} SET ${column} = ${column} + 1`);
  const { exitCode, stdout } = await stage.lotbay("check");
  await run(`UPDATE ${table} SET ${column} = ${column} - 1`);
  expect([exitCode, stdout]).toEqual([1, expect.stringContaining(`HARBOUR, ${line}`)]);
});

test("the steps in docs/operations.md put the stored figures right", async () => {
  await run("UPDATE batches SET reserved_cartons = 3, total_cartons = 500");
  await run("UPDATE customer_totals SET pending = 9, product_count = 4, unpaid_amount = 1");

  await user.addBatch({ sku: "R-5", lotNumber: "L1", onHandCartons: 92 });
  await stage.putInvoices("HARBOUR", []);
  const manual = readFileSync(new URL("../../../docs/operations.md", import.meta.url), "utf8");
  await run(/```sql\n(BEGIN;.*?)```/s.exec(manual)[1]);

  expect((await stage.lotbay("check")).stdout).toContain("Every figure agrees.");
  expect(await user.get("/dashboard")).toMatchObject({ availableCartons: 62 });
});
