import { filledCells, type Cell, type GridRow } from "./cells";
import { HEADER_SEARCH_ROWS } from "./limits";

/** How much a row looks like the header that the importer is after; 0 for not at all. */
export type HeaderScore = (cells: Cell[]) => number;

export interface Header {
  /** One row, or up to three where "Closing balance" stands over "Quantity" and "Value". */
  rows: GridRow[];
  names: string[];
  score: number;
}

const oneLine = (cell: Cell = ""): string => String(cell).replace(/\s+/g, " ");
const hasDigit = (cell: Cell): boolean => /\d/.test(String(cell));

/** Joins two rows of headings. One that has a heading under it also covers the gaps to its right. */
function stack(upper: Cell[], lower: string[]): string[] {
  let covering = "";
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [above, below] = [oneLine(upper[index]), lower[index] ?? ""];
    // A caption with digits is a period, as in "1-Apr-26 to 31-Dec-26".
    if (above || !below) covering = below && below !== above && !hasDigit(above) ? above : "";
    return below ? `${covering} ${below}`.trim() : above;
  });
}

function toHeader(rows: GridRow[], score: HeaderScore): Header {
  const names = rows.reduceRight<string[]>((lower, { cells }) => stack(cells, lower), []);
  return { rows, names, score: score(names) };
}

/** Rows above and below the likeliest row that a header may take in. Of equal scores, the first wins. */
const SPANS = [
  [0, 2],
  [0, 1],
  [0, 0],
  [1, 1],
  [1, 0],
  [2, 0],
] as const;

const best = (headers: Header[]): Header | undefined =>
  headers.toSorted((one, other) => other.score - one.score)[0];

/** Finds the header under any titles. Only a file without cells has none. */
export function findHeader(grid: GridRow[], score: HeaderScore): Header | undefined {
  const isFilled = (row: GridRow): boolean => filledCells(row).length > 0;
  const start = grid.findIndex(isFilled);
  const opening = grid.slice(start, start + HEADER_SEARCH_ROWS);
  const single = best(opening.filter(isFilled).map((row) => toHeader([row], score)));
  const likeliest = single?.rows[0];
  if (!likeliest || single.score === 0) return single;

  const at = opening.indexOf(likeliest);
  const couldBeHeadings = (row: GridRow, index: number): boolean =>
    isFilled(row) && (index === 0 || row === likeliest || !row.cells.some(hasDigit));
  return best(
    SPANS.filter(([above]) => above <= at)
      .map(([above, below]) => opening.slice(at - above, at + below + 1))
      .filter((rows) => rows.every(couldBeHeadings))
      .map((rows) => toHeader(rows, score))
  );
}
