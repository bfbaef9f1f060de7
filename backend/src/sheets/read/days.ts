import type { Day } from "@lotbay/contract";
import type { Cell } from "./cells";
import { fileRefusal, Unreadable } from "./faults";

export type DateOrder = "dmy" | "mdy";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " "
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const TIME =
  /(?:T|,?\s+(?:at\s+)?)(\d{1,2}):(\d\d)(?::(\d\d)(\.\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|[+-]\d\d:?\d\d)?$/i;
const YEAR_LAST = /^(\d{1,2}) (\d{1,2}) (\d\d|\d{4})$/;

/** A date's parts, set off by single spaces: "Mon, 3rd Dec. 2026 08:30" becomes "3 dec 2026". */
function dateParts(text: string): string {
  return text
    .replace(TIME, "")
    .replace(WEEKDAY, "")
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th)\b/, "")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3")
    .replace(/[\s,./'-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/g, " ")
    .trim();
}

function realDay(year = "", month = "", dayOfMonth = ""): Day | undefined {
  const monthNumber = /\d/.test(month)
    ? month
    : String(MONTHS.findIndex((name) => name.startsWith(month)) + 1);
  const day = `${year.padStart(4, "20")}-${monthNumber.padStart(2, "0")}-${dayOfMonth.padStart(2, "0")}`;
  return new Date(day).toJSON()?.startsWith(day) ? day : undefined;
}

/** For each order, a date that can be read in no other. */
function proofsOfOrder(columns: Cell[][]): Map<DateOrder, string> {
  const proofs = new Map<DateOrder, string>();
  for (const cell of new Set(columns.flat())) {
    if (typeof cell !== "string") continue;
    const [, first, second, year] = YEAR_LAST.exec(dateParts(cell)) ?? [];
    const [asDmy, asMdy] = [realDay(year, second, first), realDay(year, first, second)];
    if (!asDmy !== !asMdy) proofs.set(asDmy ? "dmy" : "mdy", cell);
  }
  return proofs;
}

/** The order that the dates to be read prove or, failing that, the file's other dates. */
export function weighDates(columns: Cell[][], others: Cell[][]): DateOrder | undefined {
  const proofs = proofsOfOrder(columns);
  if (proofs.size > 1) {
    throw fileRefusal(
      `The dates mix day first (${proofs.get("dmy")}) with month first (${proofs.get("mdy")}). Correct them; --date-order dmy or --date-order mdy lists those that do not fit.`
    );
  }
  const [order, otherOrder] = (proofs.size > 0 ? proofs : proofsOfOrder(others)).keys();
  return otherOrder ? undefined : order;
}

/** A workbook keeps a time alone as one on its first day, in 1899 or 1904. */
const isTimeAlone = (cell: Cell): boolean =>
  cell instanceof Date ? cell.getUTCFullYear() <= 1904 : ` ${cell}`.replace(TIME, "") === "";

export function readDay(cell: Cell, order: DateOrder | undefined): Day | Unreadable {
  if (isTimeAlone(cell)) return new Unreadable("give the date too, as in 2026-12-31 14:30");
  if (cell instanceof Date) return workbookTime(cell).slice(0, 10);
  const parts = dateParts(String(cell));
  const [first, second, third] = parts.split(" ");
  let day: Day | undefined;

  if (/^\d{4} (\d{1,2}|[a-z]{3,}) \d{1,2}$/.test(parts)) day = realDay(first, second, third);
  else if (/^\d{1,2} [a-z]{3,} (\d\d|\d{4})$/.test(parts)) day = realDay(third, second, first);
  else if (/^[a-z]{3,} \d{1,2} (\d\d|\d{4})$/.test(parts)) day = realDay(third, first, second);
  else if (YEAR_LAST.test(parts)) {
    const readings = { dmy: realDay(third, second, first), mdy: realDay(third, first, second) };
    if (!order && readings.dmy && readings.mdy && readings.dmy !== readings.mdy) {
      throw fileRefusal(
        `The dates read both ways: ${cell} could be ${readings.dmy} or ${readings.mdy}. Say which with --date-order dmy or --date-order mdy.`
      );
    }
    day = order ? readings[order] : (readings.dmy ?? readings.mdy);
  } else return new Unreadable(`"${cell}" is not a date. Write it like 2026-12-31.`);

  return day ?? new Unreadable(`there is no such date as ${cell}`);
}

/** Workbooks keep a wall-clock time as a fraction of a day, which is rarely an exact second. */
function workbookTime(cell: Date): string {
  return new Date(Math.round(cell.getTime() / 1_000) * 1_000).toJSON()?.slice(0, 19) ?? "";
}

/** A date with its time, if it has one, as a `momentField` value. */
export function readMoment(cell: Cell, order: DateOrder | undefined): string | Unreadable {
  const day = readDay(cell, order);
  if (day instanceof Unreadable) return day;
  if (cell instanceof Date) return workbookTime(cell).replace(/(T00:00)?:00$/, "");
  const [, hours, minutes, seconds, fraction = "", half, zone = ""] = TIME.exec(String(cell)) ?? [];
  if (!hours) return day;

  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : hours;
  const time = `${String(hour).padStart(2, "0")}:${minutes}${seconds ? `:${seconds}${fraction}` : ""}`;
  return `${day}T${time}${zone.toUpperCase().replace("UTC", "Z")}`;
}
