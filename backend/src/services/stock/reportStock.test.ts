import { afterAll, afterEach, expect, test } from "vitest";
import { at, openDesk } from "../../../../dev/testing/desk";
import { openTestStage } from "../../../../dev/testing/testStage";
import { auditFigures } from "../audit";

const stage = await openTestStage();
afterAll(stage.close);
afterEach(async () => expect((await auditFigures(stage.parts.db)).differences).toEqual([]));

const figures = (totalCartons, dispatchedCartons) => ({ totalCartons, dispatchedCartons });
const onHand = (onHandCartons) => ({ onHandCartons });

test.each([
  ["a first on-hand figure sets the total", [onHand(80)], figures(80, 0)],
  ["fewer on hand left outside Lotbay", [onHand(80), onHand(50)], figures(80, 30)],
  ["more on hand raise the total", [figures(80, 30), onHand(70)], figures(100, 30)],
  ["a total alone leaves dispatched as it is", [figures(80, 30), figures(90)], figures(90, 30)],
  ["the total rises to match dispatched", [figures(20, 30)], figures(30, 30)],
  ["a total alone cannot fall below dispatched", [figures(80, 30), figures(10)], figures(30, 30)],
])("%s", async (_rule, rows, expected) => {
  const desk = await openDesk(stage);
  for (const [hour, row] of rows.entries()) await desk.report(at(`0${hour}:00`), row);
  expect(await desk.batch()).toMatchObject(expected);
});

test.each([
  ["no figure", {}],
  ["dispatched alone", { dispatchedCartons: 1 }],
  ["both forms", { totalCartons: 5, onHandCartons: 5 }],
  ["a fraction", onHand(1.5)],
  ["a misspelt field", { totalCartons: 5, dispatched: 1 }],
])("a row with %s is refused, and the good row beside it is not stored", async (_kind, row) => {
  const desk = await openDesk(stage);
  const reply = await desk.tryReport(at("07:00"), onHand(5), { lotNumber: "L2", ...row });
  expect(reply.status).toBe(400);
  expect(reply.body.errors[0].field).toMatch(/^batches\.1\./);
  expect(await desk.all("/batches")).toEqual([]);
});

test("a row older than its batch's newest report is stale, and other rows still count", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("07:00"), onHand(80));
  const outcome = await desk.report(
    at("06:00"),
    { ...onHand(5), company: "Old" },
    { lotNumber: "L2", ...onHand(7) }
  );

  expect(outcome).toMatchObject({ created: 1, updated: 0, unchanged: 0, stale: 1 });
  expect(await desk.all("/batches", { search: "L1" })).toMatchObject([
    { ...figures(80, 0), company: "" },
  ]);
  expect(await desk.get("/dashboard")).toMatchObject({
    availableCartons: 87,
    stockAsOf: at("07:00"),
  });
});

test("the same time again replaces a mistyped figure without a trace", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("06:00"), onHand(100));
  await desk.report(at("07:00"), onHand(9));
  await desk.report(at("07:00"), onHand(90));
  expect(await desk.batch()).toMatchObject(figures(100, 10));
  expect(await desk.movements()).toEqual([
    ["received", 100, 100],
    ["dispatched_outside", -10, 90],
  ]);
});

test.each([figures(100, 20), onHand(80)])(
  "a total alone, for the same time as %j, does not bring dispatched cartons back",
  async (counted) => {
    const desk = await openDesk(stage);
    await desk.report(at("06:00"), figures(100));
    await desk.report(at("07:00"), counted);
    expect((await desk.report(at("07:00"), figures(120))).corrections).toEqual([]);
    expect(await desk.batch()).toMatchObject(figures(120, 20));
  }
);

test("a report sent many times at once is one report, and a late repeat undoes nothing", async () => {
  const desk = await openDesk(stage);
  const send = () => desk.report(at("06:00"), onHand(80));
  const outcomes = await Promise.all([send(), send(), send(), send()]);
  expect(new Set(outcomes.map(({ id }) => id)).size).toBe(1);
  expect(outcomes.map(({ created, unchanged }) => [created, unchanged]).sort()).toEqual([
    [0, 1],
    [0, 1],
    [0, 1],
    [1, 0],
  ]);

  await desk.report(at("07:00"), onHand(60));
  expect(await send()).toMatchObject({ id: outcomes[0].id, stale: 1 });
  expect(await desk.all("/batches")).toMatchObject([figures(80, 20)]);
});

test("a batch left out is left alone, and omitted fields keep their values", async () => {
  const desk = await openDesk(stage);
  const details = { company: "Golden Field", inwardDate: "2026-03-01", expiryDate: "2027-03-01" };
  await desk.report(at("06:00"), { ...details, ...onHand(80) }, { lotNumber: "L2", ...onHand(7) });
  expect(await desk.report(at("07:00"), onHand(70))).toMatchObject({ updated: 1, unchanged: 0 });
  expect(await desk.all("/batches")).toMatchObject([
    figures(7, 0),
    { ...details, ...figures(80, 10) },
  ]);
});

test("a report that lowers dispatched is a correction, and its answer names the batch", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("06:00"), figures(100, 30), { lotNumber: "L2", ...figures(100, 30) });
  const { corrections } = await desk.report(at("07:00"), figures(100, 25), {
    lotNumber: "L2",
    ...figures(100, 35),
  });
  expect(corrections).toMatchObject([
    { lotNumber: "L1", dispatchedBefore: 30, dispatchedCartons: 25 },
  ]);
});

test("a shortfall is answered and announced as it grows, cancels nothing, and ends with a receipt", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("01:00"), onHand(100));
  const request = await desk.request(await desk.batch(), 30);
  const shortAfter = async (time, cartons) =>
    (await desk.report(at(time), onHand(cartons))).shortfalls.map(
      (batch) => batch.shortfallCartons
    );

  expect(await shortAfter("02:00", 20)).toEqual([10]);
  expect(await shortAfter("03:00", 20)).toEqual([10]);
  expect(await shortAfter("04:00", 5)).toEqual([25]);
  const more = await desk.post(
    "/requests",
    desk.delivery({ batchId: request.batchId, quantity: 1 })
  );
  expect(more.body.detail).toBe("Only 0 cartons remain");
  expect(await shortAfter("05:00", 40)).toEqual([]);

  expect(await desk.batch()).toMatchObject({ reservedCartons: 30, availableCartons: 10 });
  const { items } = (await stage.operator("GET", "/events")).body;
  expect(items.filter(({ type }) => type === "batch.shortfall")).toMatchObject([
    { customerCode: desk.code, sku: "Rice", lotNumber: "L1", shortfallCartons: 10 },
    { shortfallCartons: 25 },
  ]);
});

test.each([
  ["2026-07-15T07:30:00Z", "2026-07-15T07:30:00.000Z", "2026-07-15"],
  ["2026-07-15T07:30+0530", "2026-07-15T02:00:00.000Z", "2026-07-15"],
  ["2026-07-14T16:30:00.123456-07:00", "2026-07-14T23:30:00.123Z", "2026-07-15"],
  ["2026-07-15 00:30", "2026-07-14T23:30:00.000Z", "2026-07-15"],
  ["2026-01-15 00:30", "2026-01-15T00:30:00.000Z", "2026-01-15"],
  ["2026-07-14", "2026-07-14T22:59:59.999Z", "2026-07-14"],
])("in London, %s is %s, and a new batch came in on %s", async (asOf, stockAsOf, inwardDate) => {
  const desk = await openDesk(stage);
  await desk.report(asOf, onHand(1));
  expect(await desk.get("/dashboard")).toMatchObject({ stockAsOf });
  expect(await desk.batch()).toMatchObject({ inwardDate });
});

test("a time a little ahead is taken as now, so the next report is not stale", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("08:04"), onHand(80));
  await desk.report(stage.now().toISOString(), onHand(70));
  expect(await desk.batch()).toMatchObject(figures(80, 10));
});

test.each([undefined, at("08:06"), "2026-07-15", "2026-02-30 10:00", "2026-07-14 24:00", "now"])(
  "asOf %s is refused",
  async (asOf) => {
    const desk = await openDesk(stage);
    const reply = await desk.tryReport(asOf, onHand(1));
    expect(reply).toMatchObject({ status: 400, body: { errors: [{ field: "asOf" }] } });
  }
);

test("a total that would outgrow its column is refused", async () => {
  const desk = await openDesk(stage);
  const swing = (minute) =>
    desk.tryReport(at(`07:${minute}`), onHand(minute % 2 ? 0 : 100_000_000));
  for (let minute = 10; minute < 52; minute++) expect((await swing(minute)).status).toBe(200);
  expect((await swing(52)).status).toBe(400);
  expect(await desk.batch()).toMatchObject(figures(2_100_000_000, 2_100_000_000));
});
