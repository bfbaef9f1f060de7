import { CsvError, parse } from "csv-parse/sync";
import { readFile, stat } from "node:fs/promises";
import { extname, resolve } from "node:path";
import type { GridRow } from "./cells";
import { fileRefusal } from "./faults";
import { findHeader, type HeaderScore } from "./header";
import { assertFewRowEnds, assertSize, countOf, HEADER_SEARCH_ROWS } from "./limits";

export interface FileOptions {
  encoding?: string;
  /** The worksheet's name, where a workbook has several that could be meant. */
  sheet?: string;
}

const SEPARATORS = [",", ";", "\t", "|"];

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

function readText(bytes: Buffer, options: FileOptions, score: HeaderScore): GridRow[] {
  const text = decode(bytes, options.encoding).replace(/\r+\n?/g, "\n");
  assertFewRowEnds("\n", text);

  // The right separator is the one that reveals the header. Counting separators is misled by titles and decimal commas.
  const opening = text.slice(0, 100_000);
  const scores = SEPARATORS.map((separator) =>
    Math.max(0, ...splitText(opening, separator, true).map(score))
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

async function readWorkbook(
  bytes: Buffer,
  options: FileOptions,
  score: HeaderScore
): Promise<GridRow[]> {
  // Loaded on first use: the workbook library would slow every command's start.
  const { readWorksheets } = await import("./workbook");
  const sheets = readWorksheets(bytes);
  const wanted = options.sheet?.toLowerCase();
  const candidates = sheets.filter(({ name, isHidden, rows }) =>
    wanted ? name.toLowerCase() === wanted : !isHidden && (findHeader(rows, score)?.score ?? 0) > 1
  );
  if (candidates.length > 1 || (wanted && candidates.length === 0)) {
    const names = sheets.map(({ name }) => `"${name}"`).join(", ");
    throw fileRefusal(`Choose one of the workbook's sheets with --sheet: ${names}.`);
  }
  return (candidates[0] ?? sheets.find(({ isHidden }) => !isHidden))?.rows ?? [];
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
  const cannotRead = ({ code }: NodeJS.ErrnoException): never => {
    throw fileRefusal(
      code === "ENOENT" ? `There is no file ${resolve(path)}.` : `Cannot read ${path} (${code}).`
    );
  };
  assertSize((await stat(path).catch(cannotRead)).size);
  const bytes = await readFile(path).catch(cannotRead);
  return /^\.xls[xm]$/.test(extension)
    ? readWorkbook(bytes, options, score)
    : readText(bytes, options, score);
}
