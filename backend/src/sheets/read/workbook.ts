import { read, type CellObject, type WorkSheet } from "@e965/xlsx";
import { Refusal } from "@lotbay/contract";
import { unzipSync, zipSync } from "fflate";
import { FormattedNumber, UNCALCULATED, type Cell, type GridRow } from "./cells";
import { fileRefusal } from "./faults";
import { assertFewRowEnds, assertSize } from "./limits";

export interface Worksheet {
  name: string;
  isHidden: boolean;
  rows: GridRow[];
}

/** The workbook without compression. SheetJS's own inflater can loop for ever on a damaged part. */
function unpackWithinLimits(bytes: Buffer): Buffer {
  const asBuffer = (part: Uint8Array): Buffer =>
    Buffer.from(part.buffer, part.byteOffset, part.length);
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ originalSize }) {
      assertSize((unpackedBytes += originalSize), " once unpacked");
      return true;
    },
  });
  for (const [name, part] of Object.entries(parts)) {
    if (name.includes("worksheets/")) assertFewRowEnds("</row>", asBuffer(part));
  }
  return asBuffer(zipSync(parts, { level: 0 }));
}

/** General, text, grouped and scientific formats: none of them is part of a code. */
const PLAIN_FORMAT = /^(General|@|0|[^"]*(#,#|E\+)[^"]*)$/i;

function toCell(cell?: CellObject): Cell {
  if (!cell) return "";
  const { t: type, v: value, f: formula, z: format = "General" } = cell;
  if (type === "z") return formula || cell.F ? UNCALCULATED : "";
  if (type === "e") return cell.w ?? "#ERROR!";
  if (value instanceof Date) return value;
  if (typeof value !== "number") return String(value ?? "").trim();
  return PLAIN_FORMAT.test(String(format))
    ? value
    : new FormattedNumber(value, (cell.w ?? String(value)).trim());
}

function toRows(sheet: WorkSheet): GridRow[] {
  const rows: GridRow[] = Array.from(sheet["!data"] ?? [], (stored = [], index) => {
    const cells = Array.from(stored, toCell);
    cells.length = cells.findLastIndex((cell) => cell !== "") + 1;
    return { line: index + 1, cells };
  });
  // Only in a text file does a longer row mean that its cells have slipped.
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  for (const { cells } of rows) while (cells.length > 0 && cells.length < width) cells.push("");

  // A row with nothing of its own is only the lower half of a tall one.
  for (const { s: first, e: last } of sheet["!merges"] ?? []) {
    for (const row of rows.slice(first.r + 1, last.r + 1)) {
      if (row.cells.length === 0) continue;
      row.cells[first.c] = rows[first.r]?.cells[first.c] ?? "";
      (row.mergedColumns ??= []).push(first.c);
    }
  }
  return rows;
}

export function readWorksheets(bytes: Buffer): Worksheet[] {
  try {
    // Without stubs, a formula that has no stored result would pass for an empty cell.
    const { SheetNames, Sheets, Workbook } = read(unpackWithinLimits(bytes), {
      dense: true,
      sheetStubs: true,
      cellDates: true,
      cellNF: true,
      cellHTML: false,
    });
    return SheetNames.map((name, index) => ({
      name,
      isHidden: Boolean(Workbook?.Sheets?.[index]?.Hidden),
      rows: toRows(Sheets[name] ?? {}),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw fileRefusal(
      "The file is not a readable XLSX workbook. Save it again as .xlsx without a password, or as CSV."
    );
  }
}
