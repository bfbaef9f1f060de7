import { strToU8, unzipSync, zipSync } from "fflate";
import { readFileSync, writeFileSync } from "node:fs";
import { expect, test } from "vitest";
import { scratchSheets } from "../../../../dev/testing/sheets";
import { readStockSheet } from "../layouts/stock";
import { assertNoFaults } from "./faults";

const sheets = scratchSheets();
const HEADER = ["Product", "Lot", "Total cartons", "Dispatched"];

async function read(file, options = {}) {
  const { rows, faults } = await readStockSheet(await file, options);
  assertNoFaults(faults);
  return rows.map(({ row }) => row);
}

test.each([false, true])("typed cells keep their values (1904 dates: %s)", async (date1904) => {
  const name = { richText: [{ text: "Crème " }, { text: "fraîche", font: { bold: true } }] };
  const file = sheets.xlsx(
    [
      [...HEADER, "Inward date"],
      [name, "00123", { formula: "600*2", result: 1200 }, (0.1 + 0.2) * 10, new Date("2026-03-01")],
      ["Peas", 123456789012, 5, null, new Date("2026-07-31T23:59:00Z")],
    ],
    (sheet) => (sheet.workbook.properties.date1904 = date1904)
  );
  expect(await read(file)).toEqual([
    {
      productName: "Crème fraîche",
      lotNumber: "00123",
      totalCartons: 1200,
      dispatchedCartons: 3,
      inwardDate: "2026-03-01",
    },
    {
      productName: "Peas",
      lotNumber: "123456789012",
      totalCartons: 5,
      dispatchedCartons: 0,
      inwardDate: "2026-07-31",
    },
  ]);
});

test.each([
  [["Peas", { error: "#N/A" }, 10, 2], '"Lot": #N/A is a spreadsheet error'],
  [["Peas", "L1", 10, { error: "#REF!" }], '"Dispatched": #REF! is a spreadsheet error'],
  [["Peas", "L1", 10, { error: "#SPILL!" }], '"Dispatched": #SPILL! is a spreadsheet error'],
  [
    ["Peas", "L1", 10, { formula: "1/0", result: { error: "#DIV/0!" } }],
    "#DIV/0! is a spreadsheet error",
  ],
  [["Peas", "L1", 10, { formula: "1+1" }], '"Dispatched": it is a formula without a stored result'],
  [["Peas", new Date("2026-01-02"), 10, 2], '"Lot": a spreadsheet has turned it into a date'],
  [["Peas", 1.2345678901234e17, 10, 2], "losing digits"],
])("%j is refused, not read as empty", async (row, cause) => {
  await expect(read(sheets.xlsx([HEADER, row]))).rejects.toThrow(cause);
});

test.each([
  ["00000", 123, "00123"],
  ['"L"0000', 7, "L0007"],
  ["0.00", 24.1, "24.10"],
  ["#,##0", 12345, "12345"],
])("a lot formatted as %s keeps what the format adds to it", async (numFmt, lot, lotNumber) => {
  const file = sheets.xlsx([HEADER, ["Peas", lot, 5, 0]], (sheet) => {
    sheet.getCell("B2").numFmt = numFmt;
    sheet.getCell("C2").numFmt = '0.000" Ctn"';
  });
  expect(await read(file)).toMatchObject([{ lotNumber, totalCartons: 5 }]);
});

test("a format hides neither another unit nor part of a carton", async () => {
  const file = sheets.xlsx([HEADER, ["Peas", "L1", 500, 2.5]], (sheet) => {
    sheet.getCell("C2").numFmt = '0" Kgs"';
    sheet.getCell("D2").numFmt = "00";
  });
  await expect(read(file)).rejects.toThrow(
    /"500 Kgs" is not a number of cartons\n.*2\.5 has part of a carton/
  );
});

test("a merged name holds for each of its rows, but merged cartons are refused", async () => {
  const rows = [HEADER, ["Peas", "L1", 10, 4], [null, "L2", 20, 5]];
  const merging = (...ranges) =>
    sheets.xlsx(rows, (sheet) => ranges.forEach((range) => sheet.mergeCells(range)));
  expect(await read(merging("A2:A3"))).toMatchObject([
    { productName: "Peas", lotNumber: "L1" },
    { productName: "Peas", lotNumber: "L2" },
  ]);
  expect(await read(merging("A2:A3", "B2:B3", "C2:C3", "D2:D3"))).toMatchObject([
    { totalCartons: 10 },
  ]);
  await expect(read(merging("A2:A3", "D2:D3"))).rejects.toThrow(
    'line 3, "Dispatched": it is merged'
  );
});

test("merged headings over two rows, and a note beside the table, are understood", async () => {
  const file = sheets.xlsx(
    [
      ["Stock summary"],
      ["Item", "Batch", "Opening", null, "Closing", null],
      [null, null, "Value", "Qty", "Value", "Qty"],
      ["Peas", "L1", 900, 90, 700, 70, null, "recount on Monday"],
    ],
    (sheet) =>
      ["A1:F1", "A2:A3", "B2:B3", "C2:D2", "E2:F2"].forEach((range) => sheet.mergeCells(range))
  );
  expect(await read(file)).toEqual([{ productName: "Peas", lotNumber: "L1", onHandCartons: 70 }]);
});

test("two likely worksheets need --sheet, unless one is hidden", async () => {
  const withSecond = (state) =>
    sheets.xlsx([HEADER, ["Peas", "L1", 10, 0]], ({ workbook }) =>
      workbook.addWorksheet("Second", { state }).addRows([HEADER, ["Corn", "L1", 5, 0]])
    );
  await expect(read(withSecond("visible"))).rejects.toThrow('--sheet: "First", "Second"');
  expect(await read(withSecond("visible"), { sheet: "second" })).toMatchObject([
    { productName: "Corn" },
  ]);
  expect(await read(withSecond("hidden"))).toMatchObject([{ productName: "Peas" }]);
});

test.each([
  ["100 MB once unpacked", () => new Uint8Array(100_000_001)],
  ["more than 500,000 rows", () => strToU8("<row><c><v>1</v></c></row>".repeat(500_100))],
])("a workbook of %s is refused", async (cause, worksheet) => {
  const file = await sheets.xlsx([HEADER]);
  const parts = { ...unzipSync(readFileSync(file)), "xl/worksheets/sheet1.xml": worksheet() };
  writeFileSync(file, zipSync(parts, { level: 1 }));
  await expect(read(file)).rejects.toThrow(cause);
});

test.each([
  ["xls", "save it as .xlsx or CSV"],
  ["xlsx", "not a readable XLSX workbook"],
])("an unreadable .%s gets the way out", async (extension, advice) => {
  const file = sheets.path(extension);
  writeFileSync(file, Buffer.from("d0cf11e0a1b11ae1", "hex"));
  await expect(read(file)).rejects.toThrow(advice);
});
