import { filledCells, type Cell, type GridRow } from "./cells";
import { headerWords } from "./columns";

const TOTAL_LABEL =
  /^((grand|sub|page|report|overall|net) ?)?(totals?|sum)( (\d+ )?(items?|rows?|lines?|records?|stock|qty|quantity|cartons|amount))?$/;
const GROUP_TOTAL = /^(?:(?:sub ?)?total (?:for |of )?(.+)|(.+?) (?:sub ?)?total)$/;

const isWords = (cell: Cell): cell is string =>
  typeof cell === "string" && /^[^\d]*\p{L}/u.test(cell);
const mentionsTotal = (cell: Cell): boolean => typeof cell === "string" && /total|sum/i.test(cell);

export const isTotalLabel = (cell: Cell): boolean =>
  mentionsTotal(cell) && TOTAL_LABEL.test(headerWords(cell));

/** Whether a row's only words are "Total" or the like. */
export function isTotalRow({ cells }: GridRow): boolean {
  return cells.some(isTotalLabel) && cells.filter(isWords).length === 1;
}

/** Of a file's total rows, the one that speaks for all of its rows, if any does. */
export function grandTotalOf(totals: GridRow[], rows: GridRow[]): GridRow | undefined {
  const last = totals.at(-1);
  if (!last || last.line < (rows.at(-1)?.line ?? 0)) return undefined;
  const labelOf = ({ cells }: GridRow): string => headerWords(cells.find(isTotalLabel) ?? "");
  const isOneOfMany = totals.some((row) => row !== last && labelOf(row) === labelOf(last));
  return isOneOfMany || /^(sub|page)/.test(labelOf(last)) ? undefined : last;
}

// Within a column the marks and decimals are alike, so the digits alone add up.
const digitsOf = (cell: Cell = ""): number => Number(String(cell).replace(/\D/g, ""));

/**
 * Judges a row such as "Peas Total" under the rows of Peas: a subtotal if it adds them up, and
 * doubtful if it only looks like one. "Colgate Total" under "Colgate" is a product.
 */
export function judgeSubtotal(row: GridRow, above: GridRow[]): "subtotal" | "doubtful" | undefined {
  const label = row.cells.find(mentionsTotal);
  const [, before, after] = (label && GROUP_TOTAL.exec(headerWords(label))) || [];
  const name = before ?? after;
  if (!name) return undefined;

  const isInGroup = ({ cells }: GridRow): boolean =>
    cells.some((cell) => headerWords(cell) === name);
  const previous = above.at(-1);
  if (!previous || !isInGroup(previous)) return undefined;
  const words = row.cells.filter(isWords).filter((cell) => cell !== label);
  const isSparser = filledCells(row).length < filledCells(previous).length;
  if (words.some((cell) => !isSparser || !previous.cells.includes(cell))) return undefined;

  const group = above.slice(above.findLastIndex((one) => !isInGroup(one)) + 1);
  const addsUp = (cell: Cell, column: number): boolean =>
    digitsOf(cell) === group.reduce((sum, { cells }) => sum + digitsOf(cells[column]), 0);
  const figures = row.cells.flatMap((cell, column) =>
    cell === "" || isWords(cell) ? [] : addsUp(cell, column)
  );
  const isSum = figures.length > 0 && figures.every(Boolean);
  if (isSum && (isSparser || group.length > 1)) return "subtotal";
  return isSum || isSparser ? "doubtful" : undefined;
}
