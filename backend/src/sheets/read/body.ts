import { filledCells, type GridRow } from "./cells";
import type { RowFault } from "./faults";
import type { Header } from "./header";
import { grandTotalOf, isTotalRow, judgeSubtotal } from "./totals";

export interface SheetBody {
  rows: GridRow[];
  /** Totals, repeated headers and closing notes. */
  skipped: GridRow[];
  grandTotal?: GridRow;
  faults: RowFault[];
}

export const LOOKS_LIKE_SUBTOTAL = "this looks like a subtotal. Remove it.";

function commonestWidth(rows: GridRow[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of rows) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  return [...counts].sort((one, other) => other[1] - one[1] || one[0] - other[0])[0]?.[0] ?? 0;
}

/** Parts the rows of data under a header from what people and report writers put around them. */
export function findBody({ names, rows: headerRows }: Header, grid: GridRow[]): SheetBody {
  const below = grid.slice(grid.findLastIndex((row) => headerRows.includes(row)) + 1);
  const body: SheetBody = { rows: [], skipped: [], faults: [] };
  const lastFullRow = below.findLastIndex((row) => filledCells(row).length > 1);
  let isSetOff = false;

  below.forEach((row, index) => {
    const isEmpty = filledCells(row).length === 0;
    const repeatsHeader = headerRows.some(({ cells }) =>
      cells.every((cell, column) => cell === (row.cells[column] ?? ""))
    );
    const isClosingNote = isSetOff && index > lastFullRow;
    const subtotal = judgeSubtotal(row, body.rows);
    isSetOff =
      isEmpty || isTotalRow(row) || subtotal === "subtotal" || repeatsHeader || isClosingNote;

    if (isEmpty) return;
    if (isSetOff) body.skipped.push(row);
    else if (subtotal) body.faults.push({ line: row.line, cause: LOOKS_LIKE_SUBTOTAL });
    else body.rows.push(row);
  });

  // An unquoted "1,200" pushes the row's later cells one column along.
  const width = Math.max(names.length, commonestWidth(body.rows));
  const headed = names.findLastIndex((name) => name !== "") + 1;
  const overflows = ({ cells }: GridRow): boolean =>
    cells.length > width ||
    (cells.length > names.length && cells.slice(headed).some((cell) => cell !== ""));
  for (const { line } of body.rows.filter(overflows)) {
    body.faults.push({
      line,
      cause:
        "it has more cells than the header. Put quotes around any value that contains the separator.",
    });
  }
  return {
    ...body,
    rows: body.rows.filter((row) => !overflows(row)),
    grandTotal: grandTotalOf(body.skipped.filter(isTotalRow), body.rows),
  };
}
