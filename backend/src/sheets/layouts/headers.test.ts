import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { chooseColumns } from "../read/columns";
import { customerSheet } from "./customers";
import { decisionSheet } from "./decisions";
import { invoiceSheet } from "./invoices";
import { stockSheet } from "./stock";

const SHEETS = {
  stock: [stockSheet],
  customers: [customerSheet],
  invoices: [invoiceSheet],
  decisions: [decisionSheet],
  "all but decisions": [stockSheet, customerSheet, invoiceSheet],
};

test("each header in docs/command.md is taken as the field beside it", () => {
  const page = readFileSync(new URL("../../../../docs/command.md", import.meta.url), "utf8");
  const entries = [...page.matchAll(/^\| ([a-z ]+?) +\| `(\w+)` +\| (.+?) +\|$/gm)];
  expect(entries.length).toBeGreaterThan(20);

  for (const [, kind, field, headers] of entries) {
    for (const sheet of SHEETS[kind]) {
      const layout = structuredClone(sheet.layout);
      for (const one of Object.values(layout)) delete one.required;
      for (const header of headers.split(", ")) {
        const { chosen } = chooseColumns(layout, [{ index: 0, header }], () => true, []);
        expect(Object.keys(chosen), header).toEqual([field]);
      }
    }
  }
});
