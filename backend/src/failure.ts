import { Refusal } from "@lotbay/contract";
import { ConnectionError } from "sequelize";
import { SetupError } from "./config";
import { driverCode, isDatabaseUnavailable } from "./db/errors";

/** What to tell the person at the terminal when the server or a command cannot go on. */
export function explainFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof SetupError || error instanceof Refusal) return error.message;
  if (error instanceof ConnectionError) {
    return `DATABASE_URL: cannot connect to PostgreSQL (${error.message || driverCode(error)})`;
  }
  if (isDatabaseUnavailable(error))
    return `The database is busy or away (${error.message}). Try again.`;
  return `${error.message}\n${error.stack}`;
}
