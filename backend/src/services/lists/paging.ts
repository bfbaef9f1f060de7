import { invalidField, LIMITS, type Page, type Paging } from "@lotbay/contract";
import { dayField } from "@lotbay/contract/schemas";
import { Op } from "sequelize";
import { raw, type Sql } from "sql-template-tag";
import { z } from "zod";
import { ROW_ID } from "../../db/sql";
import { JsonText, type JsonRow } from "./json";

/** The kinds of value that a list is sorted by. A cursor holds those of a page's last item. */
export const sortKeys = {
  id: z.string().regex(ROW_ID),
  day: dayField,
  instant: z.iso.datetime({ precision: 3 }).refine((instant) => instant >= "1800"),
  text: z.string().refine((text) => !text.includes("\0")),
  flag: z.boolean(),
  count: z.int32(),
};

type Position = readonly (string | number | boolean)[];

export const BAD_CURSOR = "Use a cursor that this list gave you";

export function writeCursor(position: Position): string {
  return Buffer.from(JSON.stringify(position)).toString("base64url");
}

export function readCursor<Keys extends Position>(
  cursor: string | undefined,
  keys: z.ZodType<Keys>
): Keys | undefined {
  if (!cursor) return undefined;
  try {
    return keys.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalidField("cursor", BAD_CURSOR);
  }
}

/**
 * Fetches past the page, to learn whether another follows. It is a literal, since PostgreSQL will not
 * keep a plan whose limit is unknown, and has two sizes, so that there are few plans to keep.
 */
export function pageLimit(limit: number): Sql {
  return raw(`LIMIT ${(limit <= LIMITS.pageDefault ? LIMITS.pageDefault : LIMITS.page) + 1}`);
}

export function toPage<Item>(
  rows: Item[],
  limit: number,
  positionOf: (item: Item) => Position
): Page<Item> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? writeCursor(positionOf(last)) : null };
}

export function toJsonPage<Item>(
  rows: JsonRow[],
  limit: number,
  positionOf: (item: Item) => Position
): JsonText<Page<Item>> {
  const page = toPage(rows, limit, (row) => positionOf(JSON.parse(row.json) as Item));
  const items = page.items.map((row) => row.json).join(",");
  return new JsonText(`{"items":[${items}],"nextCursor":${JSON.stringify(page.nextCursor)}}`);
}

export const idCursor = z.tuple([sortKeys.id]);

interface IdWindow {
  after: { id?: { [Op.gt]?: string; [Op.lt]?: string } };
  order: [["id", string]];
  limit: number;
}

/** Pages a model by id. `find` spreads `after` into its own conditions. */
export async function pageById<Item extends { id: string }>(
  { cursor, limit }: Paging,
  direction: "ASC" | "DESC",
  find: (window: IdWindow) => Promise<Item[]>
): Promise<Page<Item>> {
  const [id] = readCursor(cursor, idCursor) ?? [];
  const after = id ? { id: direction === "ASC" ? { [Op.gt]: id } : { [Op.lt]: id } } : {};
  const rows = await find({ after, order: [["id", direction]], limit: limit + 1 });
  return toPage(rows, limit, (item) => [item.id]);
}

/** Follows a list to its end, or until it has `most` items. */
export async function readAllPages<Item>(
  readPage: (paging: Paging) => Promise<Page<Item>>,
  most = Infinity
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ cursor, limit: Math.min(LIMITS.page, most - items.length) });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < most);
  return items;
}
