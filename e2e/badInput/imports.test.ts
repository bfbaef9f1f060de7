import ExcelJS from "exceljs";
import fc from "fast-check";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { at } from "../../dev/testing/desk";
import { addCustomer } from "../../dev/testing/factories";
import { dataDigests } from "../../dev/testing/storedData";
import { openTestStage } from "../../dev/testing/testStage";
import { awkwardText, STACK_TRACE, unstorableText } from "./values";

const stage = await openTestStage();
const folder = await mkdtemp(join(tmpdir(), "lotbay-test-"));
afterAll(() => Promise.all([stage.close(), rm(folder, { recursive: true })]));
const digests = await dataDigests(stage.parts.db);

stage.setTime(new Date(at("08:00")));
const user = await addCustomer(stage, { code: "HARBOUR" });
const { dispatchId } = await user.request(await user.addBatch(), 10);
const now = at("08:04");

const SHEETS = {
  stock: {
    "Customer code": "HARBOUR",
    Product: "Peas",
    SKU: "P-1",
    Lot: "L1",
    "Inward date": "2026-03-01",
    "On hand": "40",
  },
  customers: {
    "Customer code": "MEADOW",
    "Company name": "Meadow Dairy",
    Email: "stock@meadow.example",
  },
  invoices: {
    "Customer code": "HARBOUR",
    "Invoice no": "INV-1",
    Amount: "10.50",
    Date: "2026-03-01",
    Paid: "no",
  },
  decisions: {
    "Dispatch ID": dispatchId,
    Outcome: "dispatched",
    "Dispatched cartons": "8",
    "Dispatched at": now,
    Transport: "Van",
  },
};

const asCsv = (rows) =>
  rows.map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join()).join("\n");

async function asXlsx(rows) {
  const workbook = new ExcelJS.Workbook();
  // So that the file has the same length on every run, and the seed the same meaning.
  workbook.created = workbook.modified = new Date(0);
  workbook.addWorksheet().addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

const typedCell = fc.constantFrom(
  1e300,
  -1,
  0.1,
  true,
  new Date(0),
  new Date("9999-12-31"),
  { error: "#N/A" },
  { formula: "1/0" }
);
const OPTIONS = [
  "--map",
  "--date-order",
  "--decimal-mark",
  "--encoding",
  "--sheet",
  "--customer",
  "--as-of",
  "--warehouse",
];

test.each(Object.entries(SHEETS))(
  "import %s explains bad input, and then changes nothing",
  async (kind, sheet) => {
    const [headers, cells] = [Object.keys(sheet), Object.values(sheet)];
    const [csv, xlsx] = [asCsv([headers, cells]), await asXlsx([headers, cells])];
    const withOne = (row, value) =>
      fc.tuple(fc.nat(row.length - 1), value).map((change) => row.with(...change));

    async function run({ name = "sheet.csv", content = csv, options = [] }) {
      await writeFile(join(folder, name), await content);
      const needed = kind === "stock" ? ["--as-of", now, "--partial"] : [];
      return stage.lotbay("import", kind, join(folder, name), ...needed, ...options);
    }

    const bad = fc.oneof(
      withOne(cells, unstorableText).map((row) => ({ content: asCsv([headers, cells, row]) })),
      fc.record({
        name: fc.constantFrom("sheet.csv", "sheet.xlsx"),
        content: fc.uint8Array({ size: "medium" }),
      }),
      fc
        .nat(xlsx.length - 30)
        .map((end) => ({ name: "sheet.xlsx", content: xlsx.subarray(0, end) }))
    );
    const awkward = fc.oneof(
      withOne(cells, awkwardText).map((row) => ({ content: asCsv([headers, row]) })),
      withOne(headers, awkwardText).map((row) => ({ content: asCsv([row, cells]) })),
      withOne(cells, typedCell).map((row) => ({
        name: "sheet.xlsx",
        content: asXlsx([headers, row]),
      })),
      withOne(xlsx, fc.nat(255)).map((content) => ({ name: "sheet.xlsx", content })),
      fc.record({ options: fc.tuple(fc.constantFrom(...OPTIONS), awkwardText) })
    );

    // Were the sheet invalid to begin with, the one bad value in it would never be reached.
    expect(await run({ options: ["--dry-run"] })).toMatchObject({ exitCode: 0 });
    for (const [inputs, numRuns] of [
      [bad, 10],
      [awkward, 20],
    ]) {
      await fc.assert(
        fc.asyncProperty(fc.noBias(inputs), async (input) => {
          const stored = await digests();
          const { exitCode, stderr } = await run(input);
          if (inputs === awkward && exitCode === 0) return;
          expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/\w+ \w+/)]);
          expect(stderr).not.toMatch(STACK_TRACE);
          expect(await digests()).toEqual(stored);
        }),
        { seed: headers.join().length, numRuns, endOnFailure: true }
      );
    }
    expect((await stage.lotbay("check")).stdout).toContain("Every figure agrees.");
  }
);
