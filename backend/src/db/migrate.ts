import type { Transaction } from "sequelize";
import sql from "sql-template-tag";
import { SetupError } from "../config";
import { openDatabase, type Database } from "./connection";
import { MIGRATIONS } from "./migrations";

async function appliedMigrations(db: Database, transaction?: Transaction): Promise<string[]> {
  const rows = await db.query<{ name: string }>(sql`SELECT name FROM migrations`, transaction);
  const unknown = rows.find(({ name }) => !(name in MIGRATIONS));
  if (unknown) {
    throw new SetupError(
      `The database has the migration ${unknown.name}, which this version of Lotbay does not know. Run the newer version.`
    );
  }
  return rows.map(({ name }) => name);
}

/** Brings the schema up to date in one transaction, and returns the migrations that it applied. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const { Umzug } = await import("umzug");
  const db = openDatabase(databaseUrl, "command");
  const migrating = db.transaction(async (transaction) => {
    const run = (script: string): Promise<unknown> => db.sequelize.query(script, { transaction });
    // Whoever starts second waits here, then finds nothing left to do.
    await run("SELECT pg_advisory_xact_lock(hashtext('lotbay.migrations'), 0)");
    await run("CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)");

    const umzug = new Umzug({
      logger: undefined,
      migrations: Object.entries(MIGRATIONS).map(([name, script]) => ({
        name,
        up: () => run(script),
      })),
      storage: {
        executed: () => appliedMigrations(db, transaction),
        async logMigration({ name }) {
          await db.query(sql`INSERT INTO migrations VALUES (${name})`, transaction);
        },
        async unlogMigration({ name }) {
          await db.query(sql`DELETE FROM migrations WHERE name = ${name}`, transaction);
        },
      },
    });
    return (await umzug.up()).map(({ name }) => name);
  });
  return migrating.finally(() => db.sequelize.close());
}

export async function assertSchemaIsCurrent(db: Database): Promise<void> {
  const tables = await db.query(sql`SELECT 1 WHERE to_regclass('migrations') IS NOT NULL`);
  const applied = tables.length > 0 ? await appliedMigrations(db) : [];
  if (applied.length < Object.keys(MIGRATIONS).length) {
    throw new SetupError("The database is not up to date. Run: lotbay migrate");
  }
}
