import sql, { raw } from "sql-template-tag";
import type { RealStage } from "../realStage";

/** Every row of every table, by table name. */
export async function storedRows({ parts: { db } }: RealStage): Promise<Record<string, object[]>> {
  const tables = await db.query<{ name: string }>(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`
  );
  const rows: Record<string, object[]> = {};
  for (const { name } of tables) {
    rows[name] = await db.query(sql`SELECT * FROM ${raw(name)} stored ORDER BY stored::text`);
  }
  return rows;
}
