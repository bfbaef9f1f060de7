import pg from "pg";
import { QueryTypes, Sequelize, Transaction, type Config, type Options } from "sequelize";
import type { Sql } from "sql-template-tag";
import { defineModels, type Models } from "../models";
import { databaseAddress } from "./address";

export interface Database extends Models {
  sequelize: Sequelize;
  /** Runs a statement, planned afresh for its values. */
  query<Row extends object>(statement: Sql, transaction?: Transaction): Promise<Row[]>;
  /** Runs a hot statement outside any transaction, on a plan that each connection keeps. */
  prepared<Row extends object>(statement: Sql): Promise<Row[]>;
  transaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** A transaction in which every read sees the data as it stood at the first. */
  snapshot<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

/** In milliseconds. A server must fail fast; a command may run a long import and wait its turn. */
const TIME_OUTS = {
  server: { statement: 10_000, lock: 5_000, idleInTransaction: 60_000, pool: 3_000 },
  command: { statement: 600_000, lock: 120_000, idleInTransaction: 600_000, pool: 30_000 },
};
const POOL_SIZE = 10;
/** Filters combine in thousands of ways, and a plan takes memory in every connection. The usual ones come early. */
const MOST_PLANS_KEPT = 300;

const SESSION_SETTINGS = [
  // Compiling a plan takes longer than our statements take to run.
  "jit=off",
  // This keeps a plan made for small customers on the index that the large ones need.
  "random_page_cost=1.1",
  "DateStyle=ISO",
  // Sequelize would set these after connecting, and leave the connection open for ever if that timed out.
  "TimeZone=UTC",
  "client_min_messages=warning",
  "standard_conforming_strings=on",
];

export function openDatabase(url: string, use: keyof typeof TIME_OUTS = "server"): Database {
  const { ssl, ...address } = databaseAddress(url);
  const timeOuts = TIME_OUTS[use];
  const options: Options & Pick<Config, "keepDefaultTimezone"> = {
    ...address,
    dialect: "postgres",
    dialectModule: pg,
    logging: false,
    keepDefaultTimezone: true,
    define: { underscored: true, timestamps: false },
    pool: { max: POOL_SIZE, acquire: timeOuts.pool, idle: 60_000 },
    dialectOptions: {
      ssl,
      application_name: "lotbay",
      keepAlive: true,
      connectionTimeoutMillis: timeOuts.pool,
      statement_timeout: timeOuts.statement,
      query_timeout: timeOuts.statement + 1_000,
      lock_timeout: timeOuts.lock,
      idle_in_transaction_session_timeout: timeOuts.idleInTransaction,
      options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
      clientMinMessages: "ignore",
    },
  };
  const sequelize = new Sequelize(options);

  // Sequelize marks a connection whose statement went unanswered, yet would still send it the
  // transaction's ROLLBACK, and keep the caller waiting as long again.
  sequelize.addHook("afterQuery", async (_options, { connection }) => {
    if ("_invalid" in connection) await sequelize.connectionManager.destroyConnection(connection);
  });

  const statementNames = new Map<string, string>();

  // Sequelize 6 cannot name a statement, so this borrows a connection from its pool.
  async function prepared<Row extends object>({ text, values }: Sql): Promise<Row[]> {
    if (!statementNames.has(text) && statementNames.size < MOST_PLANS_KEPT) {
      statementNames.set(text, `lotbay_${statementNames.size}`);
    }
    const name = statementNames.get(text);
    const { connectionManager } = sequelize;
    const client = (await connectionManager.getConnection({ type: "write" })) as pg.Client;
    try {
      const { rows } = await client.query<Row>({ name, text, values });
      connectionManager.releaseConnection(client);
      return rows;
    } catch (error) {
      const isStillUsable = error instanceof pg.DatabaseError && error.severity === "ERROR";
      if (isStillUsable) connectionManager.releaseConnection(client);
      else await connectionManager.destroyConnection(client);
      throw error;
    }
  }

  return {
    ...defineModels(sequelize),
    sequelize,
    prepared,
    query: ({ text, values }, transaction) =>
      sequelize.query(text, { bind: values, type: QueryTypes.SELECT, transaction }),
    transaction: (work) => sequelize.transaction(work),
    snapshot: (work) =>
      sequelize.transaction({ isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ }, work),
  };
}
