import { fileURLToPath } from "node:url";
import { afterAll, expect, test } from "vitest";
import { addCustomer } from "../../../../dev/testing/factories";
import { scratchSheets } from "../../../../dev/testing/sheets";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);
const sheets = scratchSheets();

const fixture = (name) => fileURLToPath(new URL(`fixtures/${name}.csv`, import.meta.url));
const importNow = (file, ...options) =>
  stage.lotbay("import", "stock", file, "--as-of", "now", ...options);
const importFor = (user, file, ...options) => importNow(file, "--customer", user.code, ...options);
const batchesOf = async (user) => (await user.get("/batches")).items;
const availableOf = async (user) => (await user.get("/dashboard")).availableCartons;

test.each(["clean", "semicolons", "title-and-total"])(
  "%s.csv gives three batches",
  async (name) => {
    const user = await addCustomer(stage);
    expect(await importFor(user, fixture(name))).toMatchObject({ exitCode: 0, stderr: "" });
    const fields = [
      "sku",
      "productName",
      "company",
      "lotNumber",
      "inwardDate",
      "totalCartons",
      "dispatchedCartons",
    ];
    expect((await batchesOf(user)).map((batch) => fields.map((field) => batch[field]))).toEqual([
      ["PEAS-1", "Peas, frozen, 1 kg", "Northfarm", "L1", "2026-12-14", 1000, 0],
      ["CREME-2", "Crème fraîche 200 ml", "Laiterie Vallée", "CF/1120", "2026-12-03", 480, 360],
      ["RICE-5", "Basmati Rice 5 kg", "Golden Field", "00123", "2026-11-28", 1200, 200],
    ]);
    expect(await availableOf(user)).toBe(2120);
  }
);

test("bins add up, and the output says which column was taken for what", async () => {
  const user = await addCustomer(stage);
  const { stdout } = await importFor(user, fixture("bins"));
  expect(stdout).toMatch(/^Quantity +onHandCartons$/m);
  expect(stdout).toContain("Not used: Location, Reserved Quantity");
  expect(
    (await batchesOf(user))
      .map((one) => [one.productName, one.lotNumber, one.inwardDate, one.availableCartons])
      .sort()
  ).toEqual([
    ["Corn", "L1", "2026-12-14", 25],
    ["Peas", "L1", "2026-12-14", 100],
  ]);
});

test.each([
  ["ambiguous-dates", /read both ways.*--date-order/],
  [
    "bad-rows",
    /line 3, "Lot".*number.*\n.*line 4, "On hand".*part of a carton.*\n.*line 5, "Inward date".*no such date.*\n.*line 5, "On hand".*negative/,
  ],
])("%s.csv imports nothing and says why", async (name, causes) => {
  const user = await addCustomer(stage);
  expect(await importFor(user, fixture(name))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(causes),
  });
  expect(await batchesOf(user)).toEqual([]);
});

test("a file that leaves out stock needs --partial or --complete, and can be tried and withdrawn", async () => {
  const user = await addCustomer(stage);
  await importFor(user, fixture("clean"));
  const file = sheets.csv("SKU,Product,Lot,Left", "PEAS-1,Peas,L1,900");
  const run = (...options) => importFor(user, file, "--map", "Left=onHandCartons", ...options);

  expect((await run()).stderr).toMatch(/RICE-5 lot 00123: 1000 on hand[^]*--complete.*--partial/);
  expect((await run("--complete", "--dry-run")).stdout).toMatch(/RICE-5 lot 00123 +1000 +0$/m);
  expect(await availableOf(user)).toBe(2120);
  await run("--partial");
  expect(await availableOf(user)).toBe(2020);
  const [report] = JSON.parse((await run("--complete", "--json")).stdout).reports;
  expect(await availableOf(user)).toBe(900);

  await stage.lotbay("reports", "withdraw", report.id);
  expect(await availableOf(user)).toBe(2020);
  const listed = await stage.lotbay("reports", "list", "--customer", user.code, "--json");
  expect(JSON.parse(listed.stdout).items.map((one) => one.withdrawnAt !== null)).toEqual([
    true,
    false,
    false,
  ]);
  expect((await stage.lotbay("check")).exitCode).toBe(0);
});

test("a customer column sorts rows by code or name, all or none", async () => {
  const [one, other] = [
    await addCustomer(stage),
    await addCustomer(stage, { companyName: "Vallée" }),
  ];
  const lines = ["Client,Product,Qty", `${one.code.toLowerCase()},Peas,5`, "VALLÉE,Peas,7"];

  expect((await importNow(sheets.csv(...lines, "Nobody,Peas,1"))).stderr).toContain(
    'line 4, "Client": there is no customer "Nobody"'
  );
  expect((await importFor(one, sheets.csv(...lines))).stderr).toContain(
    `line 3, "Client": "VALLÉE" is not ${one.code}`
  );
  expect(await availableOf(one)).toBe(0);
  await importNow(sheets.csv(...lines));
  expect([await availableOf(one), await availableOf(other)]).toEqual([5, 7]);
});

test("--as-of is in the warehouse's zone, and an older file is stale", async () => {
  const user = await addCustomer(stage);
  await importFor(user, sheets.csv("Product,Qty", "Peas,5"), "--as-of", "2025-07-01 09:00");
  const older = await importFor(user, sheets.csv("Product,Qty", "Peas,9"), "--as-of", "2025-06-30");
  expect(older.stdout).toContain("Stale batches were skipped");
  expect(await user.get("/dashboard")).toMatchObject({
    availableCartons: 5,
    stockAsOf: "2025-07-01T08:00:00.000Z",
  });
});
