import sql, { join, raw, type Sql } from "sql-template-tag";

/** The conditions that apply, joined by AND. */
export function allOf(...conditions: (Sql | false | "" | null | undefined)[]): Sql {
  const applying = conditions.filter((condition) => typeof condition === "object" && condition);
  return applying.length > 0 ? join(applying, " AND ") : sql`TRUE`;
}

/** A timestamp column as the API writes it. */
export function instant(column: string): Sql {
  return raw(`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

export const ROW_ID = /^[1-9]\d{0,17}$/;

/** An id from outside, fit to compare with a bigint. A made-up one matches no row. */
export function rowId(id: string): string {
  return ROW_ID.test(id) ? id : "0";
}

const CHUNK_SIZE = 5_000;

/** Slices of a long list, so that no statement and no pause of the event loop grows with it. */
export function* inChunks<Item>(items: readonly Item[], size = CHUNK_SIZE): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
