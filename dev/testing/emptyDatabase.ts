import { randomBytes } from "node:crypto";
import { onTestFinished } from "vitest";
import { createDatabase, dropDatabase } from "../postgres";

/** The address of a database with no schema, which lasts as long as the test. */
export function emptyDatabase(): Promise<string> {
  const name = `lotbay_test_${randomBytes(6).toString("hex")}` as const;
  onTestFinished(() => dropDatabase(name));
  return createDatabase(name);
}
