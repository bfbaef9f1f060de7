import { afterAll, afterEach, expect, test } from "vitest";
import { at, openDesk } from "../../../../dev/testing/desk";
import { openTestStage } from "../../../../dev/testing/testStage";
import { auditFigures } from "../audit";

const stage = await openTestStage();
afterAll(stage.close);
afterEach(async () => expect((await auditFigures(stage.parts.db)).differences).toEqual([]));

test("a report sent to the wrong customer leaves no trace, and can be sent again", async () => {
  const desk = await openDesk(stage);
  const before = await desk.get("/dashboard");
  const send = () => desk.report(at("07:00"), { onHandCartons: 80 });
  const report = await send();

  expect(await desk.withdraw(report)).toMatchObject({ removed: 1, replayed: 0 });
  expect(await desk.get("/dashboard")).toEqual(before);
  expect(await desk.all("/products")).toEqual([]);

  expect(await send()).toMatchObject({ created: 1 });
  expect(await desk.withdraw(report)).toMatchObject({ removed: 0, replayed: 0 });
  expect(await desk.batch()).toMatchObject({ availableCartons: 80 });
});

test("withdrawing restores figures, names and dates, and an older report then counts", async () => {
  const desk = await openDesk(stage);
  const rice = { sku: "R-5", onHandCartons: 80 };
  await desk.report(at("05:00"), rice, { ...rice, lotNumber: "L2" });
  const before = await desk.all("/batches");
  const wrong = await desk.report(at("07:00"), {
    sku: "R-5",
    productName: "Rye",
    company: "Other Mills",
    batchKey: "K",
    inwardDate: "2020-01-01",
    expiryDate: "2021-01-01",
    onHandCartons: 3,
  });

  expect(await desk.withdraw(wrong)).toMatchObject({ removed: 0, replayed: 1 });
  expect(await desk.all("/batches")).toEqual(before);
  expect(await desk.report(at("06:00"), rice)).toMatchObject({ stale: 0, unchanged: 1 });
});

test("later reports and dispatches are replayed without the withdrawn one", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("05:00"), { onHandCartons: 100 });
  const wrong = await desk.report(at("06:00"), { onHandCartons: 900 });
  await desk.report(at("07:00"), { onHandCartons: 90 });
  await desk.decide(await desk.approved(await desk.batch(), 8), "dispatch", { quantity: 8 });

  await desk.withdraw(wrong);
  expect(await desk.movements()).toEqual([
    ["received", 100, 100],
    ["dispatched_outside", -10, 90],
    ["dispatched", -8, 82],
  ]);
});

test("withdrawing a replacement brings back what it replaced", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("07:00"), { onHandCartons: 80 });
  await desk.withdraw(await desk.report(at("07:00"), { onHandCartons: 8 }));
  expect(await desk.batch()).toMatchObject({ totalCartons: 80, availableCartons: 80 });
});

test("a batch that has been requested stays, empty and short", async () => {
  const desk = await openDesk(stage);
  const report = await desk.report(at("07:00"), { onHandCartons: 80 });
  await desk.request(await desk.batch(), 30);

  expect(await desk.withdraw(report)).toMatchObject({
    removed: 0,
    shortfalls: [{ shortfallCartons: 30 }],
  });
  expect(await desk.batch()).toMatchObject({
    productName: "Rice",
    totalCartons: 0,
    reservedCartons: 30,
  });
});

test("a report cannot be withdrawn under another customer's code", async () => {
  const [desk, other] = [await openDesk(stage), await openDesk(stage)];
  const report = await desk.report(at("07:00"), { onHandCartons: 80 });
  await expect(other.withdraw(report)).rejects.toThrow("404");
  expect(await desk.batch()).toMatchObject({ availableCartons: 80 });
});
