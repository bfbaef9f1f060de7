import type { Logger } from "pino";
import type { Settings } from "./config";
import type { Database } from "./db/connection";
import type { Mailer } from "./mail/mailer";

/** What services run on. An entry point builds these and hands them in. */
export interface Parts {
  db: Database;
  mailer: Mailer;
  clock: () => Date;
  log: Logger;
  settings: Settings;
}
