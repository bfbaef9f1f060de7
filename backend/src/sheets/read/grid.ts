import { CsvError, parse } from "csv-parse/sync";
import { readFile, stat } from "node:fs/promises";
import { extname } from "node:path";
import { fileRefusal } from "./faults";

/** Text from any file, or a workbook's typed number or date. Empty is "". */
export type Cell = string | number | Date;

export interface GridRow {
  line: number;
  cells: Cell[];
}

export interface FileOptions {
  encoding?: string;
  /** The worksheet's name, where a workbook has several that could be meant. */
  sheet?: string;
}

/** How much a row looks like the header that the importer is after; 0 for not at all. */
export type HeaderScore = (cells: Cell[]) => number;

export const HEADER_SEARCH_ROWS = 50;
export const MOST_ROWS = 500_000;
export const TOO_MANY_ROWS = `The file has more than ${MOST_ROWS} rows. Split it.`;
const MOST_BYTES = 100_000_000;
const SEPARATORS = [",", ";", "\t", "|"];

const bestScore = (rows: Cell[][], score: HeaderScore): number =>
  Math.max(0, ...rows.slice(0, HEADER_SEARCH_ROWS).map(score));

function assertSize(bytes: number, state = ""): void {
  if (bytes > MOST_BYTES) throw fileRefusal(`The file is larger than 100 MB${state}. Split it.`);
}

function decode(bytes: Buffer, encoding = "utf-8"): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw fileRefusal(
      `The file is not ${encoding.toUpperCase()} text. Save it as "CSV UTF-8", or name its encoding, as in --encoding windows-1252 or --encoding utf-16le.`
    );
  }
}

function splitText(text: string, delimiter: string, firstRowsOnly = false): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: "\n",
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    ...(firstRowsOnly && { to: HEADER_SEARCH_ROWS, skip_records_with_error: true }),
  });
}

function countOf(character: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) count += 1;
  return count;
}

function readText(bytes: Buffer, options: FileOptions, score: HeaderScore): GridRow[] {
  const text = decode(bytes, options.encoding).replace(/\r+\n?/g, "\n");
  if (countOf("\n", text) > MOST_ROWS + HEADER_SEARCH_ROWS) throw fileRefusal(TOO_MANY_ROWS);

  // The right separator is the one that reveals the header. Counting separators is misled by titles and decimal commas.
  const opening = text.slice(0, 100_000);
  const scores = SEPARATORS.map((separator) =>
    bestScore(splitText(opening, separator, true), score)
  );
  const separator = SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ",";

  try {
    let nextLine = 1;
    return splitText(text, separator).map((cells) => {
      const line = nextLine;
      const wrapped = cells.filter((cell) => cell.includes("\n"));
      nextLine += 1 + countOf("\n", wrapped.join(""));
      if (wrapped.some((cell) => countOf(separator, cell) >= Math.max(2, cells.length - 1))) {
        throw fileRefusal(`A quotation mark on line ${line} is not closed on that line.`);
      }
      return { line, cells };
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw fileRefusal(
      `A quotation mark at or before line ${String(error.lines)} is not closed properly.`
    );
  }
}

async function openWorkbook(bytes: Buffer): Promise<{ sheet: string; data: unknown[][] }[]> {
  const { unzipSync } = await import("fflate");
  const { default: readWorkbookFile } = await import("read-excel-file/node");
  const unreadable = fileRefusal(
    "The file is not a readable XLSX workbook. Save it again without a password, or as CSV."
  );
  let unpackedBytes = 0;
  try {
    unzipSync(bytes, {
      filter({ originalSize }) {
        unpackedBytes += originalSize;
        return false;
      },
    });
  } catch {
    throw unreadable;
  }
  assertSize(unpackedBytes, " once unpacked");
  return readWorkbookFile(bytes).catch(() => Promise.reject(unreadable));
}

function workbookCell(value: unknown): Cell {
  return typeof value === "number" || value instanceof Date ? value : String(value ?? "").trim();
}

async function readWorkbook(
  bytes: Buffer,
  options: FileOptions,
  score: HeaderScore
): Promise<GridRow[]> {
  const sheets = (await openWorkbook(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(workbookCell)),
  }));
  const wanted = options.sheet?.toLowerCase();
  const candidates = sheets.filter(({ name, rows }) =>
    wanted ? name.toLowerCase() === wanted : bestScore(rows, score) > 1
  );
  if (candidates.length > 1 || (wanted && candidates.length === 0)) {
    const names = sheets.map(({ name }) => `"${name}"`).join(", ");
    throw fileRefusal(`Choose one of the workbook's sheets with --sheet: ${names}.`);
  }
  return ((candidates[0] ?? sheets[0])?.rows ?? []).map((cells, index) => ({
    line: index + 1,
    cells,
  }));
}

/** Reads a CSV, TSV or XLSX file into rows of cells. */
export async function readGrid(
  path: string,
  options: FileOptions,
  score: HeaderScore
): Promise<GridRow[]> {
  const extension = extname(path).toLowerCase();
  if ([".xls", ".xlsb", ".ods", ".numbers"].includes(extension)) {
    throw fileRefusal(
      `Lotbay cannot read ${extension} files. Open it and save it as .xlsx or CSV.`
    );
  }
  const cannotRead = (): Promise<never> =>
    Promise.reject(fileRefusal(`Cannot read the file ${path}.`));
  assertSize((await stat(path).catch(cannotRead)).size);
  const bytes = await readFile(path).catch(cannotRead);
  return /^\.xls[xm]$/.test(extension)
    ? readWorkbook(bytes, options, score)
    : readText(bytes, options, score);
}
