import { addDays, dayIn, invalidField, type Day } from "@lotbay/contract";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(timezone);

/** How far ahead of ours a warehouse system's clock may run. */
export const CLOCK_DRIFT_MS = 5 * 60_000;

/** A stated time, and the span that its precision covers: "14:30" lasts a minute. */
export interface StatedMoment {
  at: Date;
  latest: Date;
  /** Set when only a date was stated. */
  day?: Day;
}

export function startOfDay(day: Day, timeZone: string): Date {
  return dayjs.tz(day, timeZone).toDate();
}

/** Places a `momentField` value in time. */
export function placeMoment(moment: string, timeZone: string): StatedMoment {
  const day = moment.slice(0, 10);
  const [, time, zone] = /^[T ]([\d:.]+)(.*)$/.exec(moment.slice(10)) ?? [];
  if (!time) {
    const endOfDay = new Date(startOfDay(addDays(day, 1), timeZone).getTime() - 1);
    return { at: endOfDay, latest: endOfDay, day };
  }
  const [clockTime = "", fraction = ""] = time.split(".");
  const local = `${day}T${clockTime.padEnd(8, ":00")}.${fraction.padEnd(3, "0").slice(0, 3)}`;
  const at = zone ? new Date(local + zone) : dayjs.tz(local, timeZone).toDate();
  const spanMs = fraction ? 1 : clockTime.length > "hh:mm".length ? 1_000 : 60_000;
  return { at, latest: new Date(at.getTime() + spanMs - 1) };
}

/** Takes a time slightly ahead of our clock as now, and refuses one further ahead. */
export function notAfterNow(at: Date, now: Date, field: string): Date {
  if (at.getTime() > now.getTime() + CLOCK_DRIFT_MS) {
    throw invalidField(
      field,
      `${at.toISOString()} is in the future: the server's time is ${now.toISOString()}. Check the time zone.`
    );
  }
  return at > now ? now : at;
}

/** The time of a stock report, from a `momentField` value. */
export function placeReport(asOf: string, timeZone: string, now: Date): Date {
  const { at, day } = placeMoment(asOf, timeZone);
  if (day === dayIn(timeZone, now)) {
    throw invalidField("asOf", "Today is not over yet, so give the time of day too");
  }
  return notAfterNow(at, now, "asOf");
}

/** Writes instants as a zone's clocks show them: `2027-01-09 14:30:05`. */
export function wallClock(timeZone: string): (at: Date | string) => string {
  // Swedish dates are ISO dates.
  const format = new Intl.DateTimeFormat("sv-SE", {
    timeZone,
    dateStyle: "short",
    timeStyle: "medium",
  });
  return (at) => format.format(new Date(at));
}
