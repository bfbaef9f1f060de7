import { addDays, dayIn } from "@lotbay/contract";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { openDesk } from "../../../../dev/testing/desk";
import { lotStories, playStory } from "../../../../dev/testing/simulatedWarehouse";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);

const FIGURES = ["opening", "received", "dispatched", "adjusted", "closing"];
const sums = (rows) =>
  Object.fromEntries(FIGURES.map((name) => [name, rows.reduce((sum, row) => sum + row[name], 0)]));
const nonZero = (pairs) => Object.fromEntries(pairs.filter(([, cartons]) => cartons !== 0));

test("over any history, periods add up, join up, and close at what is on hand", async () => {
  const lots = fc.array(lotStories, { minLength: 1, maxLength: 3 });
  const lengths = fc.infiniteStream(fc.integer({ min: 1, max: 4 }));

  await fc.assert(
    fc.asyncProperty(lots, lengths, async (stories, periodLengths) => {
      // London's clocks go back on 25 October.
      const desk = await openDesk(stage, "2026-10-22T23:00Z");
      for (const [index, story] of stories.entries()) {
        stage.setTime(new Date(`2026-10-${22 + index}T23:00Z`));
        const lot = { productName: index === 1 ? "Peas" : "Rice", lotNumber: `L${index}` };
        await playStory(stage, desk, story, undefined, lot);
      }
      const { stockAsOf } = await desk.get("/dashboard");
      const today = dayIn("Europe/London", new Date(stockAsOf));

      let lastClosing = { L0: 100 };
      for (let from = "2026-10-23", to; from <= today; from = addDays(to, 1)) {
        to = addDays(from, periodLengths.next().value - 1);
        const { items, totals } = await desk.get("/statement", { from, to });
        for (const { opening, received, dispatched, adjusted, closing } of items) {
          expect(opening + received - dispatched + adjusted).toBe(closing);
          expect(Math.min(received, dispatched, closing)).toBeGreaterThanOrEqual(0);
        }
        expect(sums(items)).toEqual(totals);
        expect(sums(await desk.all("/statement/products", { from, to }))).toEqual(totals);
        expect(nonZero(items.map((row) => [row.lotNumber, row.opening]))).toEqual(lastClosing);
        lastClosing = nonZero(items.map((row) => [row.lotNumber, row.closing]));
      }
      const onHand = (batch) => [batch.lotNumber, batch.totalCartons - batch.dispatchedCartons];
      expect(lastClosing).toEqual(nonZero((await desk.all("/batches")).map(onHand)));
    }),
    { seed: 7, numRuns: 12, endOnFailure: true }
  );
});

test("the example in docs/stock.md gives its movements and statement", async () => {
  const desk = await openDesk(stage, "2026-07-02T07:00Z");
  await desk.report("2026-07-01 08:00", { onHandCartons: 100 });
  const request = await desk.approved(await desk.batch(), 30);
  stage.setTime(new Date("2026-07-06T12:00Z"));
  await desk.report("2026-07-02 18:00", { onHandCartons: 70 });
  expect(await desk.batch()).toMatchObject({ dispatchedCartons: 30, availableCartons: 40 });
  await desk.decide(request, "dispatch", { quantity: 25, dispatchedAt: "2026-07-02 14:00" });
  await desk.report("2026-07-04 18:00", { onHandCartons: 110 });
  await desk.report("2026-07-05 18:00", { totalCartons: 137, dispatchedCartons: 29 });

  expect(await desk.movements()).toEqual([
    ["received", 100, 100],
    ["dispatched", -25, 75],
    ["dispatched_outside", -5, 70],
    ["received", 40, 110],
    ["corrected", 1, 111],
    ["corrected", -3, 108],
  ]);
  const { totals } = await desk.get("/statement", { from: "2026-07-01", to: "2026-07-31" });
  expect(totals).toEqual({
    opening: 100,
    received: 40,
    dispatched: 30,
    adjusted: -2,
    closing: 108,
  });
});

test("when the first report is withdrawn, history starts at the next", async () => {
  const desk = await openDesk(stage);
  const first = await desk.report("2026-07-01", { onHandCartons: 900 });
  await desk.report("2026-07-10", { onHandCartons: 70 });
  await desk.withdraw(first);
  expect(await desk.get("/statement", { from: "2026-07-01", to: "2026-07-10" })).toMatchObject({
    from: "2026-07-10",
    totals: { opening: 70, received: 0, dispatched: 0, closing: 70 },
  });
});
