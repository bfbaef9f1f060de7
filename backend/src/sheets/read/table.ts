import type { z } from "zod";
import { findBody } from "./body";
import { filledCells } from "./cells";
import { chooseColumns, scoreHeaders } from "./columns";
import type { ChosenColumn, ColumnChoice, HeaderMap, Layout } from "./columns";
import { EMPTY_CELL, fileRefusal, type RowFault } from "./faults";
import { readGrid, type FileOptions } from "./grid";
import { findHeader } from "./header";
import { assertRowCount } from "./limits";
import { rowReader, type Spellings } from "./row";

export interface ReadOptions extends FileOptions, Spellings {
  map?: HeaderMap;
}

/** One kind of sheet: its columns, and the rules for a row. */
export interface SheetKind<Field extends string, Row> {
  layout: Layout<Field>;
  /** Gets the filled cells, read by their kind, and the columns that the file has. */
  rowSchema(chosen: ColumnChoice<Field>["chosen"]): z.ZodType<Row>;
  /** Refuses a choice of columns that could be misread. */
  checkColumns?(choice: ColumnChoice<Field>): void;
}

/** How a file was understood, for the operator to check. */
export interface Reading {
  /** The header taken for each field. */
  columns: Partial<Record<string, string>>;
  emptyFields: string[];
  ignoredColumns: string[];
  skippedLines: { line: number; text: string }[];
}

export interface Table<Row> {
  reading: Reading;
  rows: { line: number; row: Row }[];
  /** An importer adds its own and then reports them all at once. */
  faults: RowFault[];
}

/** Reads a CSV, TSV or XLSX file as rows of one kind. It never guesses: what reads two ways is refused. */
export async function readTable<Field extends string, Row>(
  path: string,
  sheet: SheetKind<Field, Row>,
  options: ReadOptions
): Promise<Table<Row>> {
  const { map = [] } = options;
  const score = scoreHeaders(sheet.layout, map);
  const grid = await readGrid(path, options, score);
  const header = findHeader(grid, score);
  if (!header) throw fileRefusal("The file is empty.");

  const body = findBody(header, grid);
  const { faults } = body;
  assertRowCount(body.rows.length);
  if (body.rows.length + faults.length === 0)
    throw fileRefusal("The file has no rows under its header.");

  const choice = chooseColumns(
    sheet.layout,
    header.names.map((name, index) => ({ index, header: name })),
    ({ index }) =>
      body.rows.length === 0 || body.rows.some(({ cells }) => (cells[index] ?? "") !== ""),
    map
  );
  sheet.checkColumns?.(choice);
  const taken = (Object.entries(choice.chosen) as [Field, ChosenColumn][])
    .map(([field, column]) => ({ field, column, kind: sheet.layout[field].kind }))
    .sort((one, other) => one.column.index - other.column.index);
  const columns = Object.fromEntries(taken.map(({ field, column }) => [field, column.header]));
  const readRow = rowReader(body.rows, taken, choice.unused, options);
  const rowSchema = sheet.rowSchema(choice.chosen);

  const counted = taken.filter(({ kind }) => kind === "cartons");
  const sums = new Map<string, number>();

  const rows = body.rows.flatMap((row) => {
    const { line } = row;
    const { values, unreadable } = readRow(row);
    faults.push(...unreadable);
    if (unreadable.length > 0) return [];
    for (const { field } of counted)
      sums.set(field, (sums.get(field) ?? 0) + Number(values[field] ?? 0));

    const parsed = rowSchema.safeParse(values);
    for (const {
      path: [field],
      message,
      code,
    } of parsed.error?.issues ?? []) {
      const isEmpty = typeof field === "string" && !(field in values) && field in columns;
      faults.push({
        line,
        column: columns[String(field)],
        cause: isEmpty && code !== "custom" ? EMPTY_CELL : message,
      });
    }
    return parsed.success ? [{ line, row: parsed.data }] : [];
  });

  // The file's own total shows up subtotals that nothing else gives away.
  if (body.grandTotal && faults.length === 0) {
    const { values } = readRow(body.grandTotal);
    for (const [field, sum] of sums) {
      if ((values[field] ?? sum) === sum) continue;
      const cause = `the total is ${values[field]}, but the rows add up to ${sum}. Look for subtotals or missing rows; if the rows are right, remove this line.`;
      faults.push({ line: body.grandTotal.line, column: columns[field], cause });
    }
  }

  const skippedLines = body.skipped.map((row) => ({
    line: row.line,
    text: filledCells(row).join(" "),
  }));
  const ignoredColumns = choice.unused.map((column) => column.header).filter(Boolean);
  return {
    reading: { columns, emptyFields: choice.emptyFields, ignoredColumns, skippedLines },
    rows,
    faults,
  };
}
