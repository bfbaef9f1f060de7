import { afterAll, expect, test } from "vitest";
import { at, openDesk } from "../../../../dev/testing/desk";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);

test("a search finds matches among the first batches and far behind them, in order", async () => {
  const desk = await openDesk(stage);
  const matches = [2_099, 2_098, 1_101, 1_100, 1_099, 1, 0];
  const rows = Array.from({ length: 2_100 }, (_, index) => ({
    productName: matches.includes(index) ? "Sour crème 1%" : `Rice ${index}`,
    lotNumber: String(index),
    onHandCartons: 5,
  }));
  await desk.report(at("07:00"), ...rows);

  for (const limit of [1, 3, 4, 30]) {
    const batches = await desk.all("/batches", { search: "1% CREME", limit });
    expect(batches.map(({ lotNumber }) => Number(lotNumber))).toEqual(matches);
  }
  expect(await desk.all("/products", { search: "creme" })).toMatchObject([{ batchCount: 7 }]);
});

test("a search finds a request behind 2,000 newer ones", async () => {
  const desk = await openDesk(stage);
  const batch = await desk.addBatch({ totalCartons: 5_000 });
  const { id, dispatchId } = await desk.request(batch, 1, { buyerName: "Café Søren" });
  const lines = Array(50).fill({ batchId: batch.id, quantity: 1 });
  for (let group = 0; group < 41; group++)
    await desk.post("/request-groups", desk.delivery({ lines }));

  expect(await desk.get("/dashboard")).toMatchObject({ requestCounts: { pending: 2_051 } });
  for (const search of ["soren cafe", dispatchId.toLowerCase(), `${dispatchId} rice`]) {
    expect(await desk.all("/requests", { search })).toMatchObject([{ id }]);
  }
});
