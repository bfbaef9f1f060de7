import { z } from "zod";
import { isTimeZone, type DayRange } from "../dates";
import { LIMITS } from "../limits";

// Control characters other than tabs and line ends, and halves of surrogate pairs:
// PostgreSQL and spreadsheets cannot store them, and terminals would obey them.
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f-\u009f\ud800-\udfff]/u;

export function characterCount(value: string): number {
  return [...value].length;
}

/** Trimmed text of at most `most` characters. */
export function text(most: number, missing = "Enter text"): z.ZodString {
  return z
    .string(missing)
    .trim()
    .refine((value) => !UNSTORABLE.test(value), "Remove the invisible control characters")
    .refine(
      (value) => value.length <= most || characterCount(value) <= most,
      `Use at most ${most} characters`
    )
    .meta({ maxLength: most });
}

export function requiredText(most: number, missing: string): z.ZodString {
  return text(most, missing).min(1, missing);
}

export const emailField = z
  .string("Enter your email")
  .trim()
  .toLowerCase()
  .min(1, { error: "Enter your email", abort: true })
  .max(254, { error: "Enter a valid email", abort: true })
  .regex(z.regexes.html5Email, "Enter a valid email");

export const dayField = z.iso
  .date({ error: "Enter a real date, as YYYY-MM-DD", abort: true })
  .refine((day) => day >= "1900" && day < "3000", "Enter a date from 1900 to 2999");

export const instantField = z.iso.datetime();

export const timeZoneField = z
  .string()
  .refine(isTimeZone, "Use an IANA time zone, such as Europe/London");

export const idField = requiredText(64, "Give an id");

const TOO_MANY_CARTONS = `Enter at most ${LIMITS.cartons} cartons`;
const wholeCartons = z.int("Enter a whole number of cartons").max(LIMITS.cartons, TOO_MANY_CARTONS);

export const cartonsField = wholeCartons.min(0, "Cartons cannot be negative");
export const quantityField = wholeCartons.min(1, "Enter at least 1 carton");

export const moneyField = z
  .string('Give the amount as a decimal string, such as "1250.50"')
  .regex(/^-?\d{1,14}(\.\d{1,4})?$/, 'Give a decimal amount, such as "1250.50"');

export const searchField = text(LIMITS.search).optional();

export const pagingFields = {
  cursor: z.string().max(4_000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.page).default(LIMITS.pageDefault),
};

export const rangeFields = { from: dayField.optional(), to: dayField.optional() };

export const rangeInOrder = z.refine<DayRange>(({ from, to }) => !from || !to || from <= to, {
  path: ["to"],
  error: "The end date is before the start date",
});

export function pageOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A list whose length is checked before its items, so that an overlong one is refused quickly. */
export function listOf<Item extends z.ZodType>(
  item: Item,
  least: number,
  most: number
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  const error = `Give ${least} to ${most} items`;
  return z.preprocess(
    (items: z.input<Item>[], context) => {
      if (Array.isArray(items) && items.length > most) context.addIssue(error);
      return items;
    },
    z.array(item, error).min(least, error).max(most, error)
  );
}
