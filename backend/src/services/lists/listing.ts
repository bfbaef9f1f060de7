import { searchWords } from "@lotbay/contract";
import sql, { raw, type Sql } from "sql-template-tag";
import type { Database } from "../../db/connection";
import { allOf } from "../../db/sql";
import { asJson, type JsonRow } from "./json";
import { pageLimit } from "./paging";

/** A filtered, sorted view of one table that has a folded `search` column. */
export interface Listing {
  table: string;
  where: Sql;
  order: string;
  search?: string;
  /** Turns chosen rows of the table into the list's items, in the same order. */
  present(rows: Sql): Sql;
  /** Set when the best plan depends on the values, as it does for a range. */
  planAfresh?: boolean;
}

/** How many of the list's first rows a search reads through before it turns to the index. */
const NEAR_ROWS = raw("2000");

function hasWords(words: string[]): Sql {
  return allOf(...words.map((word) => sql`search LIKE ${`%${word.replace(/[\\%_]/g, "\\$&")}%`}`));
}

/** The whole list, for an export. */
export function selectAll({ table, where, order, search, present }: Listing): Sql {
  return present(sql`
    SELECT * FROM ${raw(table)} WHERE ${where} AND ${hasWords(searchWords(search))}
    ORDER BY ${raw(order)}`);
}

/** The first rows of a list: more than `limit` of them if there are more. */
export async function readListing(
  db: Database,
  listing: Listing,
  limit: number
): Promise<JsonRow[]> {
  const words = searchWords(listing.search);
  const rows = sql`SELECT * FROM ${raw(listing.table)} WHERE ${listing.where}`;
  const inOrder = raw(`ORDER BY ${listing.order}`);
  const firstOf = (select: Sql): Sql =>
    asJson(listing.present(sql`${select} ${inOrder} ${pageLimit(limit)}`));
  const read = listing.planAfresh ? db.query<JsonRow> : db.prepared<JsonRow>;
  if (words.length === 0) return read(firstOf(rows));

  // A common word fills the page from the first rows, where the index would have to sort every match.
  const matches = hasWords(words);
  const near = await db.query<JsonRow>(
    firstOf(sql`SELECT * FROM (${rows} ${inOrder} LIMIT ${NEAR_ROWS}) near WHERE ${matches}`)
  );
  if (near.length > limit) return near;

  // OFFSET 0 stops the planner from walking the whole list in order in the hope of an early match.
  return db.query(firstOf(sql`SELECT * FROM (${rows} AND ${matches} OFFSET 0) matching`));
}
