import { LOOKS_LIKE_SUBTOTAL } from "../read/body";
import type { RowFault } from "../read/faults";
import type { Table } from "../read/table";
import { isTotalLabel } from "../read/totals";
import type { StockRow } from "./stock";

type Rows = Table<StockRow>["rows"];

const figureOf = (row: StockRow): number => row.onHandCartons ?? row.totalCartons ?? 0;

/** A SKU left out to mean "as above" would make a second product of the same name. */
function missingSkus({ rows, reading }: Table<StockRow>): RowFault[] {
  const column = reading.columns.sku;
  let above: StockRow | undefined;
  return rows.flatMap(({ line, row }) => {
    if (row.sku) above = row;
    else if (above?.productName === row.productName && above.customerCode === row.customerCode) {
      const cause = `it is empty, but ${row.productName} is ${above.sku} above. Fill in every row.`;
      return { line, column, cause };
    }
    return [];
  });
}

/** The rows with a lot that lie directly above (-1) or below (1) a row. */
function lotsBeside(rows: Rows, index: number, step: 1 | -1): StockRow[] {
  const lots = [];
  for (let at = index + step, next; (next = rows[at]?.row)?.lotNumber; at += step) lots.push(next);
  return lots;
}

/** Whether a row without a lot is the line of a product or group, which adds up the lots beside it. */
function sumsUp(row: StockRow, lots: StockRow[]): boolean {
  const [first, second] = lots;
  if (!first || (row.sku && row.sku !== first.sku)) return false;
  if (row.inwardDate || row.expiryDate) return false;
  const sum = lots.reduce((cartons, lot) => cartons + figureOf(lot), 0);
  const isRelated = second !== undefined || row.productName.includes(first.productName);
  return isRelated && sum > 0 && sum === figureOf(row);
}

/** A grouped list heads each group with its name and its count of rows: "Peas (2)". */
function headsGroup(row: StockRow, next?: StockRow): boolean {
  const name = /^(.+) \(\d+\)$/.exec(row.productName)?.[1];
  return name !== undefined && name === next?.productName && !row.sku;
}

function subtotals({ rows }: Table<StockRow>): RowFault[] {
  return rows.flatMap(({ line, row }, index) => {
    if ([row.sku, row.productName, row.lotNumber].some((cell) => cell && isTotalLabel(cell)))
      return { line, cause: LOOKS_LIKE_SUBTOTAL };
    if (row.lotNumber) return [];
    if (headsGroup(row, rows[index + 1]?.row)) return { line, cause: LOOKS_LIKE_SUBTOTAL };
    if (!sumsUp(row, lotsBeside(rows, index, 1)) && !sumsUp(row, lotsBeside(rows, index, -1)))
      return [];
    const cause = `it has no lot and equals the sum of the lots beside it, so ${LOOKS_LIKE_SUBTOTAL} If it is stock, give it an inward date or split it over two rows.`;
    return { line, cause };
  });
}

function overdrawn({ rows, reading }: Table<StockRow>): RowFault[] {
  return rows
    .filter(({ row }) => (row.dispatchedCartons ?? 0) > (row.totalCartons ?? 0))
    .map(({ line, row }) => ({
      line,
      column: reading.columns.dispatchedCartons,
      cause: `${row.dispatchedCartons} is more than the total of ${row.totalCartons}`,
    }));
}

/** What is wrong with rows whose cells each read well. */
export function stockRowFaults(table: Table<StockRow>): RowFault[] {
  return [subtotals, missingSkus, overdrawn].flatMap((check) => check(table));
}
