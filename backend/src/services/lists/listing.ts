import { searchWords } from "@lotbay/contract";
import sql, { raw, type Sql } from "sql-template-tag";
import type { Database } from "../../db/connection";
import { allOf } from "../../db/sql";
import { asJson, type JsonRow } from "./json";
import { pageLimit } from "./paging";

/** A filtered, sorted view of one table that has a folded `search` column. */
export interface Listing {
  table: string;
  /** Conditions under which an index yields the rows in order. */
  where: Sql;
  order: string;
  search?: string;
  /** A condition that, like a search, may be met anywhere in that order, or nowhere. */
  sieve?: Sql;
  /** Turns chosen rows of the table into the list's items, in the same order. */
  present(rows: Sql): Sql;
}

/** How many of a list's first rows a search reads through: at first, and if those look promising. */
const NEAR_ROWS = 1_000;
const FAR_ROWS = 10_000;

function sifted({ search, sieve }: Listing): Sql {
  return allOf(sieve, ...searchWords(search).map((word) => sql`strpos(search, ${word}) > 0`));
}

/**
 * A pattern that every match of the word fits, for the trigram index. A word's overlapping
 * trigrams list nearly the same rows, so it is cut into pieces that do not overlap.
 */
function indexPattern(word: string): string {
  const pieces = word.match(/[a-z\d]{3}(?:[a-z\d]{1,2}(?![a-z\d]))?/g);
  const isPlain = pieces && /^[ -~]+$/.test(word);
  return `%${isPlain ? pieces.join("%") : word.replace(/[\\%_]/g, "\\$&")}%`;
}

/** The whole list, for an export. */
export function selectAll(listing: Listing): Sql {
  const { table, where, order, present } = listing;
  return present(
    sql`SELECT * FROM ${raw(table)} WHERE ${where} AND ${sifted(listing)} ORDER BY ${raw(order)}`
  );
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
  if (words.length === 0 && !listing.sieve) return db.prepared(firstOf(rows));

  // A common word fills the page from the first rows, where the index would have to sort every match.
  const matches = sifted(listing);
  const amongFirst = (count: number): Promise<JsonRow[]> =>
    db.prepared(
      firstOf(
        sql`SELECT * FROM (${rows} ${inOrder} LIMIT ${raw(`${count}`)}) near WHERE ${matches}`
      )
    );
  const near = await amongFirst(NEAR_ROWS);
  const isPromising = near.length <= limit && near.length * (FAR_ROWS / NEAR_ROWS) > limit;
  const found = isPromising ? await amongFirst(FAR_ROWS) : near;
  if (found.length > limit) return found;

  // OFFSET 0 stops the planner from walking the whole list in order in the hope of an early match.
  const indexed = allOf(...words.map((word) => sql`search LIKE ${indexPattern(word)}`), matches);
  return db.query(firstOf(sql`SELECT * FROM (${rows} AND ${indexed} OFFSET 0) matching`));
}
