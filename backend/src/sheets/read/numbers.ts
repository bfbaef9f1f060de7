import { FormattedNumber, type Cell } from "./cells";
import { Unreadable } from "./faults";

export type DecimalMark = "." | ",";

/** What a file's own numbers show of how it writes them. */
export interface NumberEvidence {
  /** Marks that some number uses, or must leave free, for decimals. */
  decimalMarks: Set<DecimalMark>;
  /** Whether some count of cartons rules out a format that always shows three decimals. */
  hasWholeCount: boolean;
}

const OTHER_MARK = { ".": ",", ",": "." } as const;
const MARKS = [".", ","] as const;

// Groups of three, or India's groups of two, set off by the other mark, a space or an apostrophe.
const shapeWith = (mark: DecimalMark): RegExp =>
  new RegExp(
    `^(\\d*|[1-9]\\d{0,2}(?:([${OTHER_MARK[mark]} '’])(?:\\d{2,3}\\2)*\\d{3}))(?:[${mark}](\\d+))?$`
  );
const SHAPES = { ".": shapeWith("."), ",": shapeWith(",") };

/** The number's digits, as "1234.50", if it can be read with this decimal mark. */
function readWith(digits: string, mark: DecimalMark): string | undefined {
  const [, whole, , fraction] = SHAPES[mark].exec(digits) ?? [];
  if (whole === undefined || digits === "") return undefined;
  return (whole.replace(/\D/g, "") || "0") + (fraction ? `.${fraction}` : "");
}

const CARTON_UNIT = /\s*(cartons?|ctns?|cases?|cs|box(es)?|nos)\.?$/i;
const CURRENCY = /^(?:[A-Z]{3}|[A-Z]{0,2}\p{Sc}|Rs\.?)\s*|\s*(?:[A-Z]{3}|\p{Sc})$/u;

/** Parts a cell's sign, in any of its spellings, and its unit from its digits. */
function splitNumber(text: string, unit: RegExp): { isNegative: boolean; digits: string } {
  const bare = text.replace(/\s+/g, " ").replace(/^'/, "").replace(unit, "");
  const negative = /^[-−–] ?(.+)$|^(.+)-$|^\((.+)\)$/.exec(bare);
  const unsigned = negative
    ? (negative[1] ?? negative[2] ?? negative[3] ?? "")
    : bare.replace(/^\+/, "");
  return { isNegative: negative !== null, digits: unsigned.replace(unit, "") };
}

/** `others` are the columns that are not counts of cartons. Those that hold only numbers are evidence too. */
export function weighNumbers(
  counts: Cell[][],
  others: Cell[][],
  stated?: DecimalMark
): NumberEvidence {
  if (stated) return { decimalMarks: new Set([stated]), hasWholeCount: false };
  const evidence: NumberEvidence = { decimalMarks: new Set(), hasWholeCount: false };

  function weigh(column: Cell[], unit: RegExp): void {
    const shown = new Set<DecimalMark>();
    for (const cell of new Set(column)) {
      if (typeof cell !== "string" || cell === "") continue;
      const { digits } = splitNumber(cell, unit);
      const [mark, secondMark] = MARKS.filter((one) => readWith(digits, one));
      if (!mark && unit !== CARTON_UNIT) return;
      if (mark && !secondMark) shown.add(mark);
      if (secondMark && unit === CARTON_UNIT && !/^0$|[.,]000$/.test(digits))
        evidence.hasWholeCount = true;
    }
    for (const mark of shown) evidence.decimalMarks.add(mark);
  }

  for (const column of counts) weigh(column, CARTON_UNIT);
  for (const column of others) weigh(column, CURRENCY);
  return evidence;
}

/** 1.200E+03 shows all its digits. 1.2E+03 may be 1,234 rounded. */
function readScientific(text: string, decimalsNeeded: number): string | Unreadable | undefined {
  const [, fraction = "", exponent] = /^-?\d(?:[.,](\d+))?E\+(\d+)$/i.exec(text) ?? [];
  if (!exponent) return undefined;
  return fraction.length >= Number(exponent) + decimalsNeeded
    ? String(Number(text.replace(",", ".")))
    : new Unreadable(`${text} may have been rounded. Format the column as plain numbers.`);
}

function readNumber(
  cell: Cell,
  unit: RegExp,
  settle: (digits: string, markInCell: DecimalMark) => DecimalMark | undefined
): string | Unreadable {
  if (cell instanceof Date) return new Unreadable("it is a date, not a number");
  if (cell instanceof FormattedNumber) return readNumber(cell.value, unit, settle);
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)));
  // An accounting format shows zero as a dash.
  if (/^[-–—]$/.test(cell)) return "0";
  const scientific = readScientific(cell, unit === CURRENCY ? 2 : 0);
  if (scientific) return scientific;

  const { isNegative, digits } = splitNumber(cell, unit);
  const readings = { ".": readWith(digits, "."), ",": readWith(digits, ",") };
  let value = readings["."] ?? readings[","];
  if (value === undefined) return new Unreadable(`"${cell}" is not a number`);
  if (readings[","] !== undefined && readings[","] !== value) {
    const mark = settle(digits, digits.includes(".") ? "." : ",");
    value = mark && readings[mark];
  }
  if (value === undefined) {
    return new Unreadable(
      `"${cell}" reads both ways, with a decimal mark or a thousands mark. Say which with --decimal-mark . or --decimal-mark ,`
    );
  }
  return isNegative ? `-${value}` : value;
}

const onlyMark = ({ decimalMarks }: NumberEvidence): DecimalMark | undefined =>
  decimalMarks.size === 1 ? [...decimalMarks][0] : undefined;

export function readMoney(cell: Cell, evidence: NumberEvidence): string | Unreadable {
  return readNumber(cell, CURRENCY, () => onlyMark(evidence));
}

export function readCartons(cell: Cell, evidence: NumberEvidence): number | Unreadable {
  const { decimalMarks, hasWholeCount } = evidence;
  // A workbook may hold the unit in the cell's format, where the number alone would hide it.
  if (/^[\d\s.,]+\p{L}+\.?$/u.test(String(cell).replace(CARTON_UNIT, "")))
    return new Unreadable(`"${cell}" is not a number of cartons`);
  const value = readNumber(cell, CARTON_UNIT, (digits, mark) => {
    // Cartons are whole, so 1.234 is a thousand and more. Only 5.000 is whole either way.
    const isWholeEitherWay = digits.endsWith("000");
    if (decimalMarks.size === 0) return hasWholeCount ? OTHER_MARK[mark] : undefined;
    const isDisputed = isWholeEitherWay && hasWholeCount && decimalMarks.has(mark);
    return isDisputed ? undefined : onlyMark(evidence);
  });
  if (value instanceof Unreadable) return value;
  const cartons = Number(value);
  if (cartons < 0) return new Unreadable(`${String(cell)} is a negative quantity`);
  if (!Number.isInteger(cartons))
    return new Unreadable(
      `${typeof cell === "string" ? cell : cartons} has part of a carton; cartons are whole`
    );
  return Math.abs(cartons);
}
