import type { z } from "zod";
import { findBody } from "./body";
import { chooseColumns, scoreHeaders } from "./columns";
import type { CellKind, ChosenColumn, Column, ColumnChoice, HeaderMap, Layout } from "./columns";
import { readDay, readMoment, weighDates, type DateOrder } from "./days";
import { fileRefusal, Unreadable, type RowFault } from "./faults";
import { HEADER_SEARCH_ROWS, MOST_ROWS, readGrid, TOO_MANY_ROWS } from "./grid";
import type { Cell, FileOptions, GridRow } from "./grid";
import { readCartons, readMoney, weighNumbers, type DecimalMark } from "./numbers";
import { readCode, readWords } from "./words";

export interface ReadOptions extends FileOptions {
  map?: HeaderMap;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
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

type CellReader = (cell: Cell) => string | number | Unreadable;

/** Quantities and dates repeat a great deal, so each spelling is read once. */
function remembering(read: CellReader): CellReader {
  const known = new Map<Cell, ReturnType<CellReader>>();
  return (cell) => {
    const value = known.get(cell) ?? read(cell);
    known.set(cell, value);
    return value;
  };
}

function cellReaders(
  rows: GridRow[],
  taken: { kind: CellKind; column: Column }[],
  unused: Column[],
  options: ReadOptions
): Record<CellKind, CellReader> {
  const cellsOf = ({ index }: Column): Cell[] => rows.map(({ cells }) => cells[index] ?? "");
  const columnsOf = (...kinds: CellKind[]): Cell[][] =>
    taken.filter(({ kind }) => kinds.includes(kind)).map(({ column }) => cellsOf(column));

  const order = options.dateOrder ?? weighDates(columnsOf("day", "moment"));
  const otherNumbers = [...columnsOf("money"), ...unused.map(cellsOf)];
  const evidence = weighNumbers(columnsOf("cartons"), otherNumbers, options.decimalMark);
  return {
    text: readWords,
    code: readCode,
    cartons: remembering((cell) => readCartons(cell, evidence)),
    money: (cell) => readMoney(cell, evidence),
    day: remembering((cell) => readDay(cell, order)),
    moment: (cell) => readMoment(cell, order),
  };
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
  const opening = grid
    .filter(({ cells }) => cells.some((cell) => cell !== ""))
    .slice(0, HEADER_SEARCH_ROWS);
  const scores = opening.map(({ cells }) => score(cells));
  const header = opening[scores.indexOf(Math.max(...scores))];
  if (!header) throw fileRefusal("The file is empty.");

  const body = findBody(header, grid.slice(grid.indexOf(header) + 1));
  const { faults } = body;
  if (body.rows.length > MOST_ROWS) throw fileRefusal(TOO_MANY_ROWS);
  if (body.rows.length + faults.length === 0)
    throw fileRefusal("The file has no rows under its header.");

  const choice = chooseColumns(
    sheet.layout,
    header.cells.map((cell, index) => ({ index, header: String(cell).replace(/\s+/g, " ") })),
    ({ index }) =>
      body.rows.length === 0 || body.rows.some(({ cells }) => (cells[index] ?? "") !== ""),
    map
  );
  sheet.checkColumns?.(choice);
  const taken = (Object.entries(choice.chosen) as [Field, ChosenColumn][])
    .map(([field, column]) => ({ field, column, kind: sheet.layout[field].kind }))
    .sort((one, other) => one.column.index - other.column.index);
  const columns = Object.fromEntries(taken.map(({ field, column }) => [field, column.header]));
  const readers = cellReaders(body.rows, taken, choice.unused, options);
  const rowSchema = sheet.rowSchema(choice.chosen);

  const rows = body.rows.flatMap(({ line, cells }) => {
    const values: Record<string, string | number> = {};
    const faultsBefore = faults.length;
    for (const { field, column, kind } of taken) {
      const cell = cells[column.index] ?? "";
      const value = cell === "" ? "" : readers[kind](cell);
      if (value instanceof Unreadable)
        faults.push({ line, column: column.header, cause: value.cause });
      else if (value !== "") values[field] = value;
    }
    if (faults.length > faultsBefore) return [];

    const parsed = rowSchema.safeParse(values);
    for (const {
      path: [field],
      message,
    } of parsed.error?.issues ?? []) {
      const isEmpty = typeof field === "string" && !(field in values) && field in columns;
      faults.push({
        line,
        column: columns[String(field)],
        cause: isEmpty ? "it is empty" : message,
      });
    }
    return parsed.success ? [{ line, row: parsed.data }] : [];
  });

  const skippedLines = body.skipped.map(({ line, cells }) => ({
    line,
    text: cells.filter((cell) => cell !== "").join(" "),
  }));
  const ignoredColumns = choice.unused.map((column) => column.header).filter(Boolean);
  return {
    reading: { columns, emptyFields: choice.emptyFields, ignoredColumns, skippedLines },
    rows,
    faults,
  };
}
