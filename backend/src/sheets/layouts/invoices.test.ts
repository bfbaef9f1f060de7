import { expect, test } from "vitest";
import { scratchSheets } from "../../../../dev/testing/sheets";
import { assertNoFaults } from "../read/faults";
import { readTable } from "../read/table";
import { invoiceSheet } from "./invoices";

const sheets = scratchSheets();

async function read(...lines) {
  const { rows, faults } = await readTable(sheets.csv(...lines), invoiceSheet, {});
  assertNoFaults(faults);
  return rows.map(({ row }) => row);
}

test.each([
  [
    "Xero",
    "ContactName,InvoiceNumber,InvoiceDate,DueDate,Total,TaxTotal,InvoiceAmountDue,Status",
    "Harbour,007,28/11/2026,28/12/2026,1250.50,0.00,1250.50,Awaiting Payment",
    false,
  ],
  [
    "QuickBooks",
    "Date,Transaction Type,Num,Name,Due Date,Amount,Open Balance",
    '11/28/2026,Invoice,007,Harbour,12/28/2026,"$1,250.50",0.00',
    true,
  ],
  [
    "Odoo",
    "Number,Invoice Partner Display Name,Invoice/Bill Date,Total Signed,Payment Status,Status",
    "007,Harbour,2026-11-28,1250.50,not_paid,Posted",
    false,
  ],
  [
    "ERPNext",
    "ID,Customer,Customer Name,Posting Date,Total,Grand Total,Outstanding Amount,Status",
    "007,Harbour,Harbour Foods,28-11-2026,1000.00,1250.50,0,Paid",
    true,
  ],
  [
    "Tally",
    "Date,Vch No.,Party's Name,Amount,Pending Amount",
    '28-Nov-26,007,Harbour,"₹ 1,250.50",250.00',
    false,
  ],
])("headers in the style of %s need no option", async (_name, header, line, paid) => {
  expect(await read(header, line)).toMatchObject([
    { customerCode: "Harbour", number: "007", issuedAt: "2026-11-28", amount: "1250.50", paid },
  ]);
});

test.each([
  ["1.250,50 €", "1250.50"],
  ["(80.25)", "-80.25"],
  ["-£80.25", "-80.25"],
  ["80.25-", "-80.25"],
])("%s is %s", async (amount, exact) => {
  expect(await read("Invoice;Date;Amount;Paid", `A;2026-11-28;${amount};no`)).toMatchObject([
    { amount: exact },
  ]);
});

test.each([
  ["Amount;Paid", "1,250;no", "--decimal-mark"],
  ["Amount;Paid", "10;maybe", "write yes or no"],
  ["Amount;Status", "10;Voided", "draft or cancelled"],
  ["Amount;Payment status;Status", "10;Not paid;Draft", "draft or cancelled"],
  ["Amount", "10", "recognised as paid"],
])("%s of %s is refused", async (headers, cells, cause) => {
  await expect(read(`Invoice;Date;${headers}`, `A;2026-11-28;${cells}`)).rejects.toThrow(cause);
});
