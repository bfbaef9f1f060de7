import type { Cell, GridRow } from "./cells";
import { headerWords, type CellKind, type Column } from "./columns";
import { readDay, readMoment, weighDates, type DateOrder } from "./days";
import { Unreadable, type RowFault } from "./faults";
import { readCartons, readMoney, weighNumbers, type DecimalMark } from "./numbers";
import { cellFault, meansNone, readCode, readWords } from "./words";

/** What the operator states, where the file's own cells do not show it. */
export interface Spellings {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

interface TakenColumn {
  field: string;
  kind: CellKind;
  column: Column;
}

interface RowValues {
  /** By field. An empty cell gives none. */
  values: Record<string, string | number>;
  unreadable: RowFault[];
}

type CellReader = (cell: Cell) => string | number | Unreadable;

/** Quantities and dates repeat a great deal, so each spelling is read once. */
function remembering(read: CellReader): CellReader {
  const known = new Map<Cell, ReturnType<CellReader>>();
  return (cell) => {
    if (typeof cell === "object") return read(cell);
    const value = known.get(cell) ?? read(cell);
    known.set(cell, value);
    return value;
  };
}

function cellReaders(
  rows: GridRow[],
  taken: TakenColumn[],
  unused: Column[],
  { dateOrder, decimalMark }: Spellings
): Record<CellKind, CellReader> {
  const cellsOf = ({ index }: Column): Cell[] => rows.map(({ cells }) => cells[index] ?? "");
  const columnsOf = (...kinds: CellKind[]): Cell[][] =>
    taken.filter(({ kind }) => kinds.includes(kind)).map(({ column }) => cellsOf(column));

  // Only a column headed as a date is evidence: a bin may be called 13-01-22.
  const otherDates = unused.filter(({ header }) => /\b(date|at)\b/.test(headerWords(header)));
  const order = dateOrder ?? weighDates(columnsOf("day", "moment"), otherDates.map(cellsOf));
  const otherNumbers = [...columnsOf("money"), ...unused.map(cellsOf)];
  const evidence = weighNumbers(columnsOf("cartons"), otherNumbers, decimalMark);
  return {
    text: readWords,
    code: readCode,
    cartons: remembering((cell) => readCartons(cell, evidence)),
    money: (cell) => readMoney(cell, evidence),
    day: remembering((cell) => readDay(cell, order)),
    moment: (cell) => readMoment(cell, order),
  };
}

const SHARED_CARTONS = new Unreadable(
  "it is merged with the row above. Give each row its own cartons."
);

/** Weighs how all the rows spell dates and numbers, and returns a reader for one row. */
export function rowReader(
  rows: GridRow[],
  taken: TakenColumn[],
  unused: Column[],
  spellings: Spellings
): (row: GridRow) => RowValues {
  const readers = cellReaders(rows, taken, unused, spellings);

  function readCell(row: GridRow, { kind, column }: TakenColumn): ReturnType<CellReader> {
    const cell = row.cells[column.index] ?? "";
    const isFigure = kind === "cartons" || kind === "money";
    if (cell === "" || (!isFigure && meansNone(cell))) return "";
    if (kind === "cartons" && row.mergedColumns?.includes(column.index)) return SHARED_CARTONS;
    return cellFault(cell) ?? readers[kind](cell);
  }

  return (row) => {
    const read: RowValues = { values: {}, unreadable: [] };
    for (const one of taken) {
      const value = readCell(row, one);
      if (value instanceof Unreadable)
        read.unreadable.push({ line: row.line, column: one.column.header, cause: value.cause });
      else if (value !== "") read.values[one.field] = value;
    }
    return read;
  };
}
