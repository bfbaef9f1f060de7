import { ConnectionError } from "sequelize";

function driverError(error: unknown): { code?: unknown; message?: unknown } {
  if (!(error instanceof Error)) return {};
  return "original" in error && error.original instanceof Error ? error.original : error;
}

/** The SQLSTATE or system code beneath an error, whether or not Sequelize wrapped it. */
export function driverCode(error: unknown): string | undefined {
  const { code } = driverError(error);
  return typeof code === "string" ? code : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return driverCode(error) === "23505";
}

// SQLSTATE: connection (08), rollback (40), resources (53), shutdown or time-out (57), lock time-out,
// idle time-out and read-only standby; then socket failures.
const PASSING_CODES = /^(08|40|53|57|55P03|25P03|25006|ECONN|EHOST|ENET|EPIPE|ETIMEDOUT)/;
// node-postgres gives these no code.
const PASSING_MESSAGES =
  /^(Connection terminated|Query read timeout|Client (has|was) .*not queryable)/;

/** Whether the database is away or overloaded, so that the same call may work later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    PASSING_CODES.test(driverCode(error) ?? "") ||
    PASSING_MESSAGES.test(String(driverError(error).message))
  );
}
