/** A calendar date, `YYYY-MM-DD`. It belongs to no time zone, and sorts as text. */
export type Day = string;

export interface DayRange {
  from?: Day;
  to?: Day;
}

const DAY_MS = 86_400_000;

// Building a formatter costs far more than using one.
const dayFormats = new Map<string, Intl.DateTimeFormat>();

function dayFormat(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const format =
    dayFormats.get(key) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  dayFormats.set(key, format);
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    dayFormat(name);
    return true;
  } catch {
    return false;
  }
}

/** The date that a calendar in `timeZone` shows at `instant`. */
export function dayIn(timeZone: string, instant: Date): Day {
  const [month, day, year] = dayFormat(timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

/** The first day of the month that lies `months` after the month of `day`. */
export function monthStart(day: Day, months = 0): Day {
  const date = new Date(day);
  date.setUTCMonth(date.getUTCMonth() + months, 1);
  return date.toISOString().slice(0, 10);
}

export function monthEnd(day: Day, months = 0): Day {
  return addDays(monthStart(day, months + 1), -1);
}

export const DATE_IS_PAST = "Choose today or a later date";

const AGE_BANDS = [
  { label: "0–30 days", oldest: 30 },
  { label: "31–90 days", youngest: 31, oldest: 90 },
  { label: "91–180 days", youngest: 91, oldest: 180 },
  { label: "Over 180 days", youngest: 181 },
];

/** The bands of stock age, each with the inward dates that fall in it today. */
export function ageBands(today: Day): (DayRange & { label: string })[] {
  return AGE_BANDS.map(({ label, youngest, oldest }) => ({
    label,
    from: oldest === undefined ? undefined : addDays(today, -oldest),
    to: youngest === undefined ? undefined : addDays(today, -youngest),
  }));
}

const CHART_MONTHS = 6;

/** The first days of the months that the statement's chart shows: none before history starts. */
export function chartMonths(historyStart: Day, lastDay: Day): Day[] {
  return Array.from({ length: CHART_MONTHS }, (_, index) =>
    monthStart(lastDay, index + 1 - CHART_MONTHS)
  ).filter((month) => month >= monthStart(historyStart));
}
