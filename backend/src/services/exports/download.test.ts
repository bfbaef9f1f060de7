import { parse } from "csv-parse/sync";
import { strFromU8, unzipSync } from "fflate";
import { writeFileSync } from "node:fs";
import { extractText } from "unpdf";
import { afterAll, expect, test } from "vitest";
import { addCustomer } from "../../../../dev/testing/factories";
import { openWorkbook, recordsOf, scratchSheets } from "../../../../dev/testing/sheets";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);
const sheets = scratchSheets();

const JULY = { from: "2025-07-01", to: "2025-07-31" };
const FORMULA = '=HYPERLINK("x","चावल 大米")';
const CREAM = {
  productName: "Crème fraîche",
  sku: "007",
  lotNumber: "00123",
  inwardDate: "2025-03-01",
};

stage.setTime(new Date("2025-06-30T08:00:00Z"));
const user = await addCustomer(stage);
const cream = await user.addBatch({ ...CREAM, totalCartons: 1_200_000 });
await user.addBatch({ productName: FORMULA, lotNumber: "-18C", totalCartons: 0 });
const shipped = await user.approved(cream, 30, { buyerName: "@Café Nord", referenceNo: "+0044" });
await user.request(cream, 7);
stage.setTime(new Date("2025-07-01T23:30:00Z"));
await stage.act(shipped.dispatchId, "dispatch", {
  quantity: 30,
  dispatchedAt: "2025-07-01T23:15:00Z",
});
await user.addBatch({ ...CREAM, totalCartons: 1_199_995 });

const readCsv = (bytes) => parse(bytes, { bom: true, columns: true });
const readXlsx = async (bytes, index = 0) =>
  recordsOf((await openWorkbook(bytes)).worksheets[index]);

test("inventory as XLSX has typed numbers and dates, and text that stays text", async () => {
  const bytes = await user.get("/batches.xlsx");
  expect(await readXlsx(bytes)).toMatchObject([
    { Product: FORMULA, Lot: "-18C", Available: 0 },
    {
      Product: "Crème fraîche",
      SKU: "007",
      Lot: "00123",
      "Inward date": new Date("2025-03-01"),
      Available: 1_199_958,
      Reserved: 7,
      Dispatched: 30,
      Total: 1_199_995,
    },
  ]);
  expect(strFromU8(unzipSync(bytes)["xl/worksheets/sheet1.xml"])).not.toMatch(/<f[ >]/);
});

test("a CSV announces its encoding, and nothing in it starts a formula", async () => {
  const bytes = await user.get("/batches.csv");
  expect(bytes.toString()).toMatch(/^\ufeffProduct,/);
  expect(readCsv(bytes)).toMatchObject([
    { Product: `'${FORMULA}`, Lot: "'-18C" },
    { Product: "Crème fraîche", Lot: "00123", "Inward date": "2025-03-01", Total: "1199995" },
  ]);
});

test("requests show their times in the warehouse's zone", async () => {
  const query = { status: "dispatched" };
  expect(await readXlsx(await user.get("/requests.xlsx", query))).toMatchObject([
    {
      Buyer: "@Café Nord",
      Reference: "+0044",
      Expected: new Date("2025-07-01"),
      "Dispatched cartons": 30,
      "Dispatched at": new Date("2025-07-02T00:15Z"),
    },
  ]);
  expect(readCsv(await user.get("/requests.csv", query))).toMatchObject([
    {
      "Dispatch ID": shipped.dispatchId,
      Buyer: "'@Café Nord",
      Reference: "'+0044",
      "Dispatched at": "2025-07-02 00:15:00",
    },
  ]);
});

test.each([
  ["/batches", { stock: "out" }, 1],
  ["/batches", { search: "creme" }, 1],
  ["/batches", { from: "2025-03-01", to: "2025-03-01" }, 1],
  ["/batches", { search: "nothing" }, 0],
  ["/requests", {}, 2],
  ["/requests", { search: "cafe" }, 1],
  ["/requests", { from: "2025-07-02" }, 0],
])("%s under %j has %i rows", async (path, query, count) => {
  expect(readCsv(await user.get(`${path}.csv`, query))).toHaveLength(count);
  expect(await readXlsx(await user.get(`${path}.xlsx`, query))).toHaveLength(count);
});

test("another customer's exports hold none of these rows", async () => {
  const stranger = await addCustomer(stage);
  expect(readCsv(await stranger.get("/batches.csv"))).toEqual([]);
  expect(readCsv(await stranger.get("/requests.csv", { batchId: cream.id }))).toEqual([]);
  expect(readCsv(await stranger.get("/statement.csv", JULY))).toMatchObject([
    { Product: "Total", Closing: "0" },
  ]);
});

test("the statement has the same figures in every format, negative ones too", async () => {
  const figures = {
    Opening: 1_200_000,
    Received: 0,
    Dispatched: 30,
    Adjusted: -5,
    Closing: 1_199_965,
  };
  const rows = (values) => [
    { Product: "Crème fraîche", ...values },
    { Product: "Total", ...values },
  ];
  const workbook = await user.get("/statement.xlsx", JULY);
  expect(await readXlsx(workbook, 0)).toMatchObject(rows(figures));
  expect(await readXlsx(workbook, 1)).toMatchObject(rows(figures));
  expect(readCsv(await user.get("/statement.csv", JULY))).toMatchObject(
    rows({ Adjusted: "-5", Closing: "1199965" })
  );

  const { text } = await extractText(new Uint8Array(await user.get("/statement.pdf", JULY)));
  expect(text[0]).toContain("1 Jul 2025 to 31 Jul 2025");
  expect(text[0]).toContain("Harbour Foods, at Northgate Cold Store");
  expect(text[0]).toContain("Crème fraîche 007 00123 1,200,000 0 30 -5 1,199,965");
});

test("a long PDF has each batch once, and headings and a number on each page", async () => {
  const owner = await addCustomer(stage);
  const lots = Array.from({ length: 300 }, (_, n) => `LOT-${1000 + n}`);
  await stage.reportStock(
    owner.code,
    lots.map((lotNumber) => ({ productName: "Гречка Ελιές Phở", lotNumber, totalCartons: 2 }))
  );
  const { text: pages } = await extractText(
    new Uint8Array(await owner.get("/statement.pdf", JULY))
  );

  expect(pages.length).toBeGreaterThan(3);
  expect(pages.join("\n").match(/LOT-\d+/g)).toEqual(lots);
  pages.forEach((page, index) => {
    expect(page).toContain("Product SKU Lot Opening");
    expect(page).toContain(`Page ${index + 1}`);
  });
  expect(pages[0]).toContain("Гречка Ελιές Phở");
  expect(pages[0]).toContain("History starts with the first stock report");
  expect(pages.at(-1)).toContain("Total 600 0 0 0 600");
});

test("a script that the PDF's font lacks is refused, with XLSX as the way out", async () => {
  const owner = await addCustomer(stage);
  await owner.addBatch({ productName: "大米" });
  expect(
    await stage.call("GET", "/statement.pdf", { token: owner.token, query: JULY })
  ).toMatchObject({
    status: 422,
    body: { code: "pdf_lacks_script", detail: expect.stringMatching(/大米.*XLSX/) },
  });
  expect((await readXlsx(await owner.get("/statement.xlsx", JULY)))[0].Product).toBe("大米");
});

test("text that resembles a workbook's own escapes survives", async () => {
  const owner = await addCustomer(stage);
  await owner.addBatch({ productName: "Box_x0041_<b> & co" });
  const worksheet = unzipSync(await owner.get("/batches.xlsx"))["xl/worksheets/sheet1.xml"];
  expect(strFromU8(worksheet)).toContain("Box_x005F_x0041_&lt;b&gt; &amp; co");
});

test.each(["csv", "xlsx"])(
  "an inventory exported as %s imports as the same stock",
  async (format) => {
    const [twin, file] = [await addCustomer(stage), sheets.path(format)];
    writeFileSync(file, await user.get(`/batches.${format}`));
    await stage.lotbay("import", "stock", file, "--customer", twin.code, "--as-of", "now");
    expect((await twin.get("/batches")).items).toMatchObject([
      { productName: FORMULA, lotNumber: "-18C", totalCartons: 0 },
      { ...CREAM, totalCartons: 1_199_995, dispatchedCartons: 30 },
    ]);
  }
);
