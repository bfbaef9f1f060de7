import { fileRefusal } from "./faults";

/** How far down a file its header may be. */
export const HEADER_SEARCH_ROWS = 50;
const MOST_ROWS = 500_000;
const MOST_BYTES = 100_000_000;

export function assertSize(bytes: number, state = ""): void {
  if (bytes > MOST_BYTES) throw fileRefusal(`The file is larger than 100 MB${state}. Split it.`);
}

export function assertRowCount(rows: number): void {
  if (rows > MOST_ROWS) throw fileRefusal("The file has more than 500,000 rows. Split it.");
}

export function countOf(part: string, whole: string | Buffer): number {
  let count = 0;
  for (let at = whole.indexOf(part); at >= 0; at = whole.indexOf(part, at + 1)) count += 1;
  return count;
}

/** Refuses an overlong file before the time is spent on parsing it. */
export function assertFewRowEnds(rowEnd: string, content: string | Buffer): void {
  assertRowCount(countOf(rowEnd, content) - HEADER_SEARCH_ROWS);
}
