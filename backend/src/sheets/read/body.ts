import { headerWords } from "./columns";
import type { RowFault } from "./faults";
import type { Cell, GridRow } from "./grid";

export interface SheetBody {
  rows: GridRow[];
  /** Totals, repeated headers and closing notes. */
  skipped: GridRow[];
  faults: RowFault[];
}

const TOTAL_LABEL = /^((grand|sub|page|report|overall) ?)?(totals?|sum)$/;
const GROUP_TOTAL = /^(?:(?:sub ?)?total (?:for |of )?(.+)|(.+?) (?:sub ?)?total)$/;

const isWords = (cell: Cell): cell is string =>
  typeof cell === "string" && /^[^\d]*\p{L}/u.test(cell);

/** Whether a row is a total, judged by its one cell of words. "Colgate Total" is a product. */
function totalKind({ cells }: GridRow, previous?: GridRow): "total" | "group" | undefined {
  if (!cells.some((cell) => typeof cell === "string" && /total|sum/i.test(cell))) return undefined;
  const [label, otherWords] = cells.filter(isWords);
  if (!label || otherWords) return undefined;
  if (TOTAL_LABEL.test(headerWords(label))) return "total";
  const [, before, after] = GROUP_TOTAL.exec(headerWords(label)) ?? [];
  return previous?.cells.some((cell) => headerWords(cell) === (before ?? after))
    ? "group"
    : undefined;
}

function commonestWidth(rows: GridRow[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of rows) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  return [...counts].sort((one, other) => other[1] - one[1] || one[0] - other[0])[0]?.[0] ?? 0;
}

/** Parts the rows of data under a header from what people and report writers put around them. */
export function findBody(header: GridRow, below: GridRow[]): SheetBody {
  const body: SheetBody = { rows: [], skipped: [], faults: [] };
  const filledCount = ({ cells }: GridRow): number => cells.filter((cell) => cell !== "").length;
  const lastFullRow = below.findLastIndex((row) => filledCount(row) > 1);
  let isSetOff = false;

  below.forEach((row, index) => {
    const filled = filledCount(row);
    const total = totalKind(row, body.rows.at(-1));
    const repeatsHeader = header.cells.every((cell, column) => cell === (row.cells[column] ?? ""));
    const isClosingNote = isSetOff && index > lastFullRow;
    isSetOff = filled === 0 || total === "total" || repeatsHeader || isClosingNote;

    if (filled === 0) return;
    if (isSetOff) body.skipped.push(row);
    else if (total === "group")
      body.faults.push({ line: row.line, cause: "this looks like a subtotal. Remove it." });
    else body.rows.push(row);
  });

  // An unquoted "1,200" pushes the row's later cells one column along.
  const width = Math.max(header.cells.length, commonestWidth(body.rows));
  const headed = header.cells.findLastIndex((cell) => cell !== "") + 1;
  const overflows = ({ cells }: GridRow): boolean =>
    cells.length > width ||
    (cells.length > header.cells.length && cells.slice(headed).some((cell) => cell !== ""));
  for (const { line } of body.rows.filter(overflows)) {
    body.faults.push({
      line,
      cause:
        "it has more cells than the header. Put quotes around any value that contains the separator.",
    });
  }
  return { ...body, rows: body.rows.filter((row) => !overflows(row)) };
}
