import { userInfo } from "node:os";
import pg from "pg";
import { loadEnvironment, readDatabaseUrl, SetupError } from "../backend/src/config";
import { databaseAddress } from "../backend/src/db/address";

/** Lends a connection of its own to `work`. */
export async function withClient<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const { username: user, ...address } = databaseAddress(url);
  const client = new pg.Client({ ...address, user, connectionTimeoutMillis: 3_000 });
  try {
    await client.connect();
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Returns the last statement's rows. */
export function runSql(url: string, ...statements: string[]): Promise<Record<string, unknown>[]> {
  return withClient(url, async (client) => {
    let rows = [];
    for (const statement of statements) ({ rows } = await client.query(statement));
    return rows;
  });
}

async function search(): Promise<string> {
  const environment = loadEnvironment();
  const { username } = userInfo();
  const me = encodeURIComponent(username);
  const candidates = environment.DATABASE_URL
    ? [readDatabaseUrl(environment)]
    : [
        `postgres://${me}@localhost/postgres?host=/var/run/postgresql`,
        `postgres://${me}@localhost/postgres?host=/tmp`,
        `postgres://${me}@127.0.0.1/postgres`,
        "postgres://postgres:postgres@127.0.0.1/postgres",
      ];

  let isRunning = false;
  for (const url of candidates) {
    try {
      const able = await runSql(
        url,
        "SELECT FROM pg_roles WHERE rolname = user AND (rolcreatedb OR rolsuper)"
      );
      if (able.length > 0) return url;
      isRunning = true;
    } catch (error) {
      isRunning ||= error instanceof pg.DatabaseError;
    }
  }
  const setUrl = "set DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/postgres";
  throw new SetupError(
    isRunning
      ? `PostgreSQL will not let you create databases. Run "sudo -u postgres createuser --createdb ${username}", or ${setUrl}`
      : `PostgreSQL did not answer. Start it, or ${setUrl}`
  );
}

let serverUrl: Promise<string> | undefined;

/** A PostgreSQL on which we may create databases. Its own database is never written to. */
export function findPostgres(): Promise<string> {
  return (serverUrl ??= search());
}

type OwnName = `lotbay_${string}`;

export async function urlOfDatabase(name: OwnName): Promise<string> {
  return (await findPostgres()).replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function dropDatabase(name: OwnName): Promise<void> {
  await runSql(await findPostgres(), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

/** Makes an empty database, in place of any of that name, and returns its address. */
export async function createDatabase(name: OwnName): Promise<string> {
  await dropDatabase(name);
  await runSql(await findPostgres(), `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return urlOfDatabase(name);
}

export async function hasDatabase(name: OwnName): Promise<boolean> {
  const rows = await runSql(
    await findPostgres(),
    `SELECT FROM pg_database WHERE datname = '${name}'`
  );
  return rows.length > 0;
}
