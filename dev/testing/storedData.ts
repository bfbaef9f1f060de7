import sql, { join, raw } from "sql-template-tag";
import type { Database } from "../../backend/src/db/connection";

/** Even a refused call is counted, and marks its credential as used. */
const BOOKKEEPING = ["rate_limits", "password_tries", "sessions", "api_keys"];

/** Returns a function that takes a digest of each table's rows, to show that nothing changed. */
export async function dataDigests(db: Database): Promise<() => Promise<object[]>> {
  const tables = await db.query<{ name: string }>(sql`
    SELECT tablename AS name FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> ALL (${BOOKKEEPING})`);
  const digests = tables.map(({ name }) =>
    raw(`(SELECT md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${name} t) AS ${name}`)
  );
  return () => db.prepared(sql`SELECT ${join(digests)}`);
}
