import { truncateSync, writeFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { scratchSheets } from "../../../../dev/testing/sheets";
import { assertNoFaults } from "../read/faults";
import { readStockSheet } from "./stock";

const sheets = scratchSheets();

async function readFile(file, options = {}) {
  const { rows, faults } = await readStockSheet(file, options);
  assertNoFaults(faults);
  return rows.map(({ row }) => row);
}
const read = (lines, options?) => readFile(sheets.csv(...lines), options);
const PEAS = { productName: "Peas", lotNumber: "L1", onHandCartons: 70 };

describe("spellings", () => {
  test.each([
    ["tabs", ["Product\tLot\tOn hand", "Peas\tL1\t70"]],
    ["tabs with an empty cell", ["Product\tBrand\tLot\tOn hand", "Peas\t\tL1\t70"]],
    ["old Mac line ends", ["Product|Lot|On hand\rPeas|L1|70"]],
    ["a separator line", ["sep=;", "PRODUCT_NAME;lotNo; Qty on-hand ", " Peas ;L1;70 ctns"]],
    [
      "titles and notes",
      [
        "Stock, by lot",
        "",
        "Product,Lot,Qty",
        "",
        "Peas,L1,70",
        "Total (1 item),,70",
        "Printed by Asha",
      ],
    ],
    ["placeholders", ["Product,Lot,Brand,Expiry,Qty", "Peas,L1,N/A,-,70"]],
  ])("%s", async (_name, lines) => expect(await read(lines)).toEqual([PEAS]));

  test.each([
    [["1,234", "7"], 1234],
    [["1.234", "7"], 1234],
    [["1\u202f234"], 1234],
    [["1,23,456"], 123456],
    [["5.000", "7"], 5000],
    [["5.000", "1,200.000"], 5],
    [["1.200E+03"], 1200],
    [["5.000", "7.000"], "--decimal-mark"],
    [["1.234", "2.0"], "part of a carton"],
    [["1.2E+03"], "may have been rounded"],
    [["(4)"], "negative"],
    [["12 kg"], "not a number of cartons"],
    [["", "7"], "it is empty"],
  ])("cartons %j give %s", async (figures, result) => {
    const rows = read(["Product;On hand", ...figures.map((figure) => `Peas;${figure}`)]);
    if (typeof result === "string") await expect(rows).rejects.toThrow(result);
    else expect((await rows)[0].onHandCartons).toBe(result);
  });

  test.each([
    "2026/12/3",
    "20261203",
    "3-Dec-26",
    "December 3rd, 2026",
    "Thu, 3 Dec 2026 11:59 pm",
    "2026-12-03T23:30:00-08:00",
  ])("%s is 3 December", async (day) => {
    expect(await read(["Product;Qty;Inward date", `Peas;1;${day}`])).toMatchObject([
      { inwardDate: "2026-12-03" },
    ]);
  });

  test("the order of day and month comes from the file's dates or the option, never from a bin", async () => {
    const beside = (header, options?) =>
      read([`Product,Qty,Inward date,${header}`, "Peas,1,03/04/2026,13/01/22"], options);
    expect(await beside("Mfg date")).toMatchObject([{ inwardDate: "2026-04-03" }]);
    expect(await beside("Bin", { dateOrder: "mdy" })).toMatchObject([{ inwardDate: "2026-03-04" }]);
    await expect(beside("Bin")).rejects.toThrow("--date-order");
    await expect(
      read(["Product,Qty,Expiry", "Peas,1,13/04/2027", "Corn,1,04/13/2027"])
    ).rejects.toThrow("The dates mix");
  });

  test("text that is not UTF-8 needs --encoding", async () => {
    const file = sheets.path("csv");
    writeFileSync(file, "Product,Qty\nCrème,5\n", "latin1");
    await expect(readFile(file)).rejects.toThrow("--encoding windows-1252");
    expect(await readFile(file, { encoding: "windows-1252" })).toMatchObject([
      { productName: "Crème" },
    ]);
  });
});

describe("columns", () => {
  test.each([
    [
      "Tally",
      [
        "Northgate Cold Store",
        "Particulars,Batch,1-Apr-26 to 31-Dec-26",
        ",,Opening Balance,,Inwards,,Outwards,,Closing Balance,",
        ",,Quantity,Value,Quantity,Value,Quantity,Value,Quantity,Value",
        "Peas,L1,50 Nos,500.00,30 Nos,300.00,10 Nos,100.00,70 Nos,700.00",
      ],
      {},
    ],
    [
      "Odoo",
      [
        "Location,Product,Lot/Serial Number,On Hand Quantity,Available Quantity,Unit",
        "WH/Stock,Peas,L1,70.00,60.00,Units",
      ],
      {},
    ],
    [
      "ERPNext",
      [
        "Item,Item Name,Description,Warehouse,Batch,Opening Qty,In Qty,Out Qty,Balance Qty,UOM",
        "P-1,Peas,Green,Stores,L1,50.0,30.0,10.0,70.0,Box",
      ],
      { sku: "P-1" },
    ],
    [
      "QuickBooks",
      ["Product/Service Name,SKU,Sales Price / Rate,Quantity On Hand", "Peas,P-1,2.50,70"],
      { sku: "P-1", lotNumber: undefined },
    ],
    [
      "Xero",
      ["*ItemCode,ItemName,Quantity,PurchasesDescription", "P-1,Peas,70.0000,Green"],
      { sku: "P-1", lotNumber: undefined },
    ],
  ])("headers in the style of %s need no option", async (_name, lines, rest) => {
    expect(await read(lines)).toEqual([{ ...PEAS, ...rest }]);
  });

  test.each([
    [["Product,Supplier lot,Qty", "Peas,L1,70"], '--map "Supplier lot=lotNumber"'],
    [["Product,MFGLOT,Qty", "Peas,L1,70"], '--map "MFGLOT=lotNumber"'],
    [["Item No,Product,Qty", "1,Peas,70", "2,Corn,5"], '--map "Item No=ignore"'],
    [["Product,Total", "Peas,70"], '--map "Total=onHandCartons"'],
    [["Product,Qty,Dispatched", "Peas,70,5"], '--map "Qty=totalCartons"'],
    [["Product,On hand,Cartons", "Peas,840,70"], '--map "Cartons=onHandCartons"'],
    [["Product,Lot,On hand", "Peas,L1,"], "No column with data was recognised as onHandCartons"],
    [["Product,Opening,Inward,Outward", "Peas,50,30,10"], "cover only a period"],
  ])("%j asks: %s", async (lines, question) => {
    await expect(read(lines)).rejects.toThrow(question);
  });

  test("--map names or ignores a column, and a slip in it is refused", async () => {
    const lines = ["Ware,Charge,Batch status,Total", "Peas,L1,free,70"];
    const map = Object.entries({
      ware: "productName",
      Charge: "lotNumber",
      "Batch status": "ignore",
      Total: "onHandCartons",
    });
    expect(await read(lines, { map })).toEqual([PEAS]);
    await expect(read(lines, { map: [["Wares", "productName"]] })).rejects.toThrow(
      "no such column"
    );
    await expect(read(lines, { map: [["Ware", "title"]] })).rejects.toThrow("Use one of:");
  });
});

describe("rows", () => {
  const LOTS = ["P-1,Peas,L1,40", "P-1,Peas,L2,60"];
  const readRows = (rows) => read(["SKU,Product,Lot,Qty", ...rows]);

  test.each([
    ",Peas Total,,100",
    "P-1 Total,,,100",
    "Total for Peas,,,100",
    ",Subtotal,,100",
    "P-1,Peas Total,,100",
    "SKU,Product,Lot,Qty",
  ])("%s is passed over", async (line) => {
    const rows = await readRows([...LOTS, line, "C-1,Corn,L1,5", "Grand Total,,,105"]);
    expect(rows.map((row) => row.onHandCartons)).toEqual([40, 60, 5]);
  });

  test.each([
    [[...LOTS, "P-1,Peas,Total,100"], /line 4: .*subtotal/],
    [[...LOTS, ",Peas Total,,99"], /line 4: .*subtotal/],
    [[...LOTS, "P-1,Peas,,100"], /line 4: .*subtotal/],
    [["P-1,Peas,,100", ...LOTS], /line 2: .*subtotal/],
    [[",Frozen,,100", ...LOTS], /line 2: .*subtotal/],
    [[",Peas (2),,100", ",Peas,,40", ",Peas,,60"], /line 2: .*subtotal/],
    [
      [",Frozen,,100", ",Peas,,40", ",Corn,,60", ",Total,,100"],
      /the total is 100, but the rows add up to 200/,
    ],
    [[...LOTS, ",,,100"], /line 4, "Product": it is empty/],
    [[LOTS[0], ",,L2,60"], /line 3, "Product": it is empty/],
    [[LOTS[0], ",Peas,L2,60"], /line 3, "SKU": it is empty, but Peas is P-1 above/],
    [[LOTS[0], "P-1,-do-,L2,60"], /line 3, "Product": -do- stands for the row above/],
    [[...LOTS, "C-1,Corn,L1,1,200"], /line 4: it has more cells/],
    [['P-1,"Peas,L1,40', 'P-1,Peas 6",L2,60'], /quotation mark on line 2/],
  ])("%j is refused", async (rows, cause) => {
    await expect(readRows(rows)).rejects.toThrow(cause);
  });

  test("names that only resemble totals are stock", async () => {
    expect(await read(["Product,Qty", "Colgate,5", "Colgate Total,7"])).toHaveLength(2);
    expect(
      await read([
        "Product,Brand,Qty",
        "Paste,Colgate,5",
        "Colgate Total,Colgate,5",
        "Oil,Total,10",
      ])
    ).toHaveLength(3);
  });

  test("a file past the limits is refused", async () => {
    const file = sheets.csv("Product,Qty", "Peas,1\n".repeat(500_001));
    await expect(readFile(file)).rejects.toThrow("more than 500,000 rows");
    truncateSync(file, 100_000_001);
    await expect(readFile(file)).rejects.toThrow("larger than 100 MB");
  });
});
