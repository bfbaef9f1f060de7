import { afterAll, afterEach, expect, test } from "vitest";
import { at, openDesk } from "../../../../dev/testing/desk";
import { openTestStage } from "../../../../dev/testing/testStage";
import { auditFigures } from "../audit";

const stage = await openTestStage();
afterAll(stage.close);
afterEach(async () => expect((await auditFigures(stage.parts.db)).differences).toEqual([]));

const row = (onHandCartons, details) => ({ onHandCartons, ...details });

test("bins of one batch add up, whatever their case and spacing, and take the earliest dates", async () => {
  const desk = await openDesk(stage);
  const outcome = await desk.report(
    at("07:00"),
    { sku: "R 5", totalCartons: 40, inwardDate: "2026-03-02" },
    {
      sku: "r  5",
      lotNumber: " l1",
      totalCartons: 50,
      dispatchedCartons: 5,
      inwardDate: "2026-03-01",
    },
    { sku: "R 5", totalCartons: 10, dispatchedCartons: 1, expiryDate: "2027-01-01" }
  );
  expect(outcome.created).toBe(1);
  expect(await desk.all("/batches")).toMatchObject([
    { totalCartons: 100, dispatchedCartons: 6, inwardDate: "2026-03-01", expiryDate: "2027-01-01" },
  ]);
});

test.each([
  ["mix cartons on hand with totals", row(1), { totalCartons: 1 }],
  [
    "have the same batch key",
    row(1, { batchKey: "K" }),
    row(1, { batchKey: "K", lotNumber: "L2" }),
  ],
  ["add up to more than", row(100_000_000), row(1)],
])("rows that %s are refused", async (cause, ...rows) => {
  const desk = await openDesk(stage);
  const { status, body } = await desk.tryReport(at("07:00"), ...rows);
  expect([status, body.detail]).toEqual([400, expect.stringContaining(cause)]);
});

test("a blank lot is a batch of its own, and without a SKU the name serves as one", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("06:00"), row(5), row(10, { lotNumber: undefined }));
  await desk.report(at("07:00"), row(8, { lotNumber: "" }));
  expect(await desk.all("/batches")).toMatchObject([
    { sku: "Rice", lotNumber: "", availableCartons: 8 },
    { sku: "Rice", lotNumber: "L1", availableCartons: 5 },
  ]);
});

test("batch keys tell two receipts of one lot apart, and a row without one must then choose", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("06:00"), row(5, { batchKey: "A" }), row(7, { batchKey: "B" }));
  const reply = await desk.tryReport(at("07:00"), row(12));
  expect(reply.body.detail).toBe("Rice lot L1 is several batches. Give the batch key: A, B");
  expect(await desk.all("/batches")).toMatchObject([{ totalCartons: 7 }, { totalCartons: 5 }]);
});

test("a warehouse may start and stop sending batch keys without doubling its stock", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("05:00"), row(50));
  await desk.report(at("06:00"), row(40, { batchKey: "A" }));
  await desk.report(at("07:00"), row(30));
  expect(await desk.all("/batches")).toMatchObject([{ totalCartons: 50, availableCartons: 30 }]);
});

test("a batch key carries a batch, with its requests, to another lot and product", async () => {
  const desk = await openDesk(stage);
  await desk.report(at("06:00"), row(50, { batchKey: "A", sku: "R-5" }));
  const { id, batchId } = await desk.request(await desk.batch(), 10);
  const label = { productName: "Barley", sku: "B-1", lotNumber: "M7" };
  await desk.report(at("07:00"), row(50, { batchKey: "A", ...label }));

  expect(await desk.all("/batches")).toMatchObject([
    { id: batchId, ...label, availableCartons: 40 },
  ]);
  expect(await desk.all("/products")).toMatchObject([{ name: "Barley" }]);
  expect(await desk.all("/requests", { search: "barley m7" })).toMatchObject([{ id, ...label }]);
  expect(await desk.all("/requests", { search: "rice" })).toEqual([]);
});

test("a new name reaches every batch of the SKU, and an older report does not bring the old one back", async () => {
  const desk = await openDesk(stage);
  const lot = (lotNumber, productName) => row(5, { sku: "P-5", lotNumber, productName });
  await desk.report(at("05:00"), lot("L1", "Rice"), lot("L2", "Rice"));
  await desk.report(at("07:00"), lot("L1", "Basmati"));
  await desk.report(at("06:00"), lot("L3", "Rice"));

  expect(await desk.all("/batches", { search: "basmati" })).toHaveLength(3);
  expect(await desk.all("/products")).toMatchObject([{ name: "Basmati", batchCount: 3 }]);
});

test("names that grow many times longer when folded are stored, searched and paged", async () => {
  const desk = await openDesk(stage);
  // Each of these signs stands for a whole word.
  const signs = Array.from({ length: 190 }, (_, index) =>
    index % 3 ? String.fromCodePoint(0x3300 + ((index * index) % 83)) : "\ufdfa"
  ).join("");
  await desk.report(
    at("07:00"),
    row(1, { productName: `${signs} one` }),
    row(2, { productName: `${signs} two` })
  );

  const query = { limit: 1, from: "2026-07-01", to: "2026-07-31" };
  for (const path of ["/products", "/statement", "/statement/products"]) {
    expect(await desk.all(path, query)).toHaveLength(2);
  }
  expect(await desk.all("/products", { search: "two" })).toMatchObject([{ totalCartons: 2 }]);
});
