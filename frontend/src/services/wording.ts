import { cartonsWord, daysBetween, type Day, type DayRange } from "@lotbay/contract";
import dayjs from "dayjs";

type Instant = string | number;

/** A formatter in the device's locale, built on first use because building one is slow. */
function dateFormat(options: Intl.DateTimeFormatOptions): (date: Instant) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (date) => (format ??= new Intl.DateTimeFormat(undefined, options)).format(new Date(date));
}

const DAY_AND_MONTH = { day: "numeric", month: "short" } as const;
const CLOCK = { hour: "2-digit", minute: "2-digit" } as const;

// A calendar date is parsed as UTC and shown as UTC, so no zone can move it.
export const showDay = dateFormat({ ...DAY_AND_MONTH, year: "numeric", timeZone: "UTC" });
export const showMonth = dateFormat({ month: "short", timeZone: "UTC" });
const showDayOfThisYear = dateFormat({ ...DAY_AND_MONTH, timeZone: "UTC" });

export const showMoment = dateFormat({ ...DAY_AND_MONTH, year: "numeric", ...CLOCK });
const showClock = dateFormat(CLOCK);
const showWeekday = dateFormat({ weekday: "short" });

let countFormat: Intl.NumberFormat | undefined;

export function showCount(count: number): string {
  return `${count < 0 ? "−" : ""}${(countFormat ??= new Intl.NumberFormat()).format(Math.abs(count))}`;
}

export function showChange(count: number): string {
  return `${count > 0 ? "+" : ""}${showCount(count)}`;
}

export function showCartons(count: number): string {
  return `${showCount(count)} ${cartonsWord(count)}`;
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${showCount(count)} ${count === 1 ? one : many}`;
}

/** Every decimal that the warehouse sent is shown, and none is rounded. */
export function showMoney(amount: string, currency: string): string {
  const fitsADouble = amount.replace(/\D/g, "").length <= 15;
  if (!fitsADouble) return `${amount} ${currency}`;
  const decimals = amount.split(".")[1]?.length;
  const options = { currency, minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  return new Intl.NumberFormat(undefined, { style: "currency", ...options }).format(Number(amount));
}

/** The device's calendar date at an instant: today, unless given one. */
export function localDay(at?: Instant): Day {
  return dayjs(at).format("YYYY-MM-DD");
}

export function showShortDay(day: Day): string {
  return day.slice(0, 4) === localDay().slice(0, 4) ? showDayOfThisYear(day) : showDay(day);
}

export function showNearDay(day: Day): string {
  return ["Yesterday", "Today", "Tomorrow"][daysBetween(localDay(), day) + 1] ?? showShortDay(day);
}

/** The time, with the date as well when it is not today. */
export function showRecentMoment(at: Instant, todayAs = ""): string {
  const day = localDay(at) === localDay() ? todayAs : showShortDay(localDay(at));
  return day ? `${day}, ${showClock(at)}` : showClock(at);
}

export function showAgo(at: Instant): string {
  const minutes = dayjs().diff(at, "minute");
  if (minutes < 1) return "Now";
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h`;
  return minutes < 6 * 24 * 60 ? showWeekday(at) : showShortDay(localDay(at));
}

export function showRange({ from, to }: DayRange, show = showShortDay): string | undefined {
  if (from && to) return from === to ? show(from) : `${show(from)} – ${show(to)}`;
  return from ? `From ${show(from)}` : to && `Until ${show(to)}`;
}

export function showLot(lotNumber: string): string {
  return lotNumber ? `Lot ${lotNumber}` : "No lot number";
}

/** Joins the parts of a caption, leaving out those that are empty. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
