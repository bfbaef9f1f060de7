import { cartonsField } from "@lotbay/contract/schemas";
import { reportRowSchema, type ReportRow } from "@lotbay/contract/warehouse";
import { z } from "zod";
import {
  headerMatching,
  headerWords,
  mapHint,
  missingColumn,
  type ColumnChoice,
  type Layout,
} from "../read/columns";
import { fileRefusal } from "../read/faults";
import { readTable, type ReadOptions, type SheetKind, type Table } from "../read/table";
import { CUSTOMER_COLUMN, NUMBER } from "./headers";
import { stockRowFaults } from "./stockRows";

export type StockRow = ReportRow & { customerCode?: string };
type Field = keyof StockRow;

const COUNT = "(qty|quantity|cartons?|ctns?|cases|boxes)";
const counted = (noun: string): string => `(${COUNT})?(${noun})(${COUNT}){0,2}`;

const layout: Layout<Field> = {
  customerCode: CUSTOMER_COLUMN,
  batchKey: { kind: "code", headers: ["batch key"] },
  productName: {
    kind: "text",
    required: true,
    headers: [
      "(product|item|article|material|goods|stock item|commodity|product service)( full)? name",
      "name of (product|item)",
    ],
    vagueHeaders: [
      "product( service)?|article|material|goods|commodity|stock item|particulars|(display )?name",
      "item",
      "(product |item |material |sku )?(description|desc)",
    ],
  },
  // After the name, so that "Item" is the SKU only beside a better name.
  sku: {
    kind: "code",
    headers: [
      `(product |item )?sku${NUMBER}?`,
      `(product|item|article|material|part|stock)${NUMBER}`,
      "internal reference",
    ],
    vagueHeaders: ["code", "item"],
  },
  lotNumber: {
    kind: "code",
    headers: [`(lot|batch|lot batch|batch lot|lot serial)(${NUMBER}| name)?`],
  },
  company: {
    kind: "text",
    headers: ["company( name)?"],
    vagueHeaders: ["brand( name)?", "manufacturer|make|mfr"],
  },
  inwardDate: {
    kind: "day",
    headers: [
      "(inward|incoming|inbound|received|receipt|receiving|arrival|grn|in) (date|on|at)",
      "date (of )?(inward|received|receipt|arrival|in)",
    ],
  },
  expiryDate: {
    kind: "day",
    headers: [
      "(lot |batch )?(expiry|expiration|exp|expires|best before|use by)( date| on)?",
      "date of expiry",
      "bbd",
    ],
  },
  totalCartons: {
    kind: "cartons",
    headers: [counted("(total )?(inwards?|received|receipts)"), `${COUNT} in|in ${COUNT}`],
    vagueHeaders: [counted("total")],
  },
  dispatchedCartons: {
    kind: "cartons",
    headers: [
      counted("(total )?(dispatched|despatched|outwards?|shipped|issued)"),
      `${COUNT} out|(out|dispatch) ${COUNT}`,
    ],
  },
  onHandCartons: {
    kind: "cartons",
    headers: [
      counted(
        "(stock |physical |total )?(on hand|in hand|qoh|soh)|in stock|(current|physical) stock"
      ),
      counted("closing( balance| stock)?|(stock )?balance|bal"),
    ],
    vagueHeaders: [
      `(no of )?(${COUNT}){1,2}|${counted("stock")}`,
      `(batch|lot|inventoried) ${COUNT}`,
    ],
  },
};

function checkColumns({ chosen, unused, emptyFields }: ColumnChoice<Field>): void {
  const { totalCartons: total, dispatchedCartons: dispatched, onHandCartons: onHand } = chosen;

  const lot = headerMatching(/(?<!\bs|\bp|\bpi|\bal)lot|batch/, unused);
  if (lot) {
    throw fileRefusal(
      `"${lot}" may tell batches apart, and they would be added together without it. Say what it is with ${mapHint(lot, "lotNumber")} or another field, or ${mapHint(lot, "ignore")}.`
    );
  }

  const hasOtherFigure = dispatched ?? onHand ?? emptyFields.includes("dispatchedCartons");
  const loneTotal = total?.chosenBy !== "map" && !hasOtherFigure && total;
  const vagueCount = onHand?.chosenBy === "vagueHeader" && !total !== !dispatched && onHand;
  const unclear = loneTotal || vagueCount;
  if (unclear) {
    throw fileRefusal(
      `"${unclear.header}" could be the cartons on hand, or all that were ever received. Say which with ${mapHint(unclear.header, "onHandCartons")} or ${mapHint(unclear.header, "totalCartons")}.`
    );
  }
  if (!total && !onHand) throw missingColumn("onHandCartons", unused);

  const cartons = headerMatching(/^(no of )?(cartons|ctns?|cases|boxes)$/, unused);
  if (cartons && onHand?.chosenBy === "header" && !/carton|ctn|case|box/i.test(onHand.header)) {
    throw fileRefusal(
      `Both "${onHand.header}" and "${cartons}" could be the cartons on hand. Say which, as in ${mapHint(cartons, "onHandCartons")}.`
    );
  }

  const opening = headerMatching(/\b(opening|brought forward)\b/, unused);
  if (opening && !onHand) {
    throw fileRefusal(
      `"${opening}" means that the other columns cover only a period. Export the closing balance too, or use ${mapHint(opening, "ignore")}.`
    );
  }
}

export const stockSheet: SheetKind<Field, StockRow> = {
  layout,
  checkColumns,
  rowSchema: ({ onHandCartons }) =>
    z.object({
      ...reportRowSchema.shape,
      customerCode: z.string().optional(),
      ...(onHandCartons ? { onHandCartons: cartonsField } : { totalCartons: cartonsField }),
    }),
};

const totalsAgree = (row: StockRow): boolean =>
  typeof row.totalCartons === "number" &&
  row.totalCartons - (row.dispatchedCartons ?? 0) === row.onHandCartons;

/** "Item No" may only count the rows. As a SKU, it would mean another product in the next file. */
function assertSkuIsNoRowNumber(
  { reading, rows }: Table<StockRow>,
  { map = [] }: ReadOptions
): void {
  const header = reading.columns.sku ?? "";
  const isMapped = map.some(([mapped]) => headerWords(mapped) === headerWords(header));
  if (isMapped || rows.length < 2 || !/^item( no| nr| num| number)?$/.test(headerWords(header)))
    return;
  if (rows.every(({ row }, index) => row.sku === String(index + 1))) {
    throw fileRefusal(
      `"${header}" seems only to number the rows. Use ${mapHint(header, "ignore")}, or ${mapHint(header, "sku")} if those are SKUs.`
    );
  }
}

/** Reads a stock sheet into rows that each give either totals or the cartons on hand. */
export async function readStockSheet(path: string, options: ReadOptions): Promise<Table<StockRow>> {
  const table = await readTable(path, stockSheet, options);
  assertSkuIsNoRowNumber(table, options);
  const { columns, ignoredColumns, emptyFields } = table.reading;
  const statesDispatched =
    "dispatchedCartons" in columns || emptyFields.includes("dispatchedCartons");

  // Beside a balance that they do not add up to, ins and outs are those of one period only.
  const usesTotals =
    !columns.onHandCartons || (statesDispatched && table.rows.every(({ row }) => totalsAgree(row)));
  const dropped: Field[] = usesTotals ? ["onHandCartons"] : ["totalCartons", "dispatchedCartons"];
  for (const field of dropped) {
    if (columns[field]) ignoredColumns.push(columns[field]);
    delete columns[field];
  }

  for (const { row } of table.rows) {
    for (const field of dropped) delete row[field];
    if (usesTotals && statesDispatched) row.dispatchedCartons ??= 0;
  }
  return { ...table, faults: [...table.faults, ...stockRowFaults(table)] };
}
