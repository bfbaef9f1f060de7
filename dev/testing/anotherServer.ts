import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { onTestFinished } from "vitest";
import { buildApp } from "../../backend/src/app";
import { readSettings } from "../../backend/src/config";
import { openDatabase } from "../../backend/src/db/connection";
import type { RealStage } from "../realStage";

/** Runs one more server on the stage's database until the test ends, and returns its origin. */
export async function startAnotherServer(
  stage: RealStage,
  overrides: Record<string, string> = {},
  webRoot?: string
): Promise<string> {
  const settings = readSettings({ ...stage.environment, ...overrides });
  const db = openDatabase(settings.databaseUrl);
  const server = buildApp({ ...stage.parts, settings, db }, webRoot).listen(0, "127.0.0.1");
  onTestFinished(async () => {
    server.close().closeAllConnections();
    await db.sequelize.close();
  });
  await once(server, "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
