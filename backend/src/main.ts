import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { destination } from "pino";
import { buildApp } from "./app";
import { loadEnvironment, readSettings } from "./config";
import { openDatabase } from "./db/connection";
import { migrate } from "./db/migrate";
import { explainFailure } from "./failure";
import { openLog } from "./log";
import { createSmtpMailer } from "./mail/mailer";
import { serve } from "./serve";

const WEB_ROOT = fileURLToPath(new URL("../../frontend/dist", import.meta.url));

try {
  const settings = readSettings(loadEnvironment());
  const log = openLog(settings.logLevel, destination({ sync: false }));
  const migrations = await migrate(settings.databaseUrl);

  const db = openDatabase(settings.databaseUrl);
  const parts = { db, settings, log, mailer: createSmtpMailer(settings), clock: () => new Date() };
  const hasWebApp = existsSync(WEB_ROOT);
  if (!hasWebApp) log.warn("the web app is not built, so only the API is served");
  const server = await serve(parts, buildApp(parts, hasWebApp ? WEB_ROOT : undefined));

  const askedToStop = new Promise((resolve) =>
    process.on("SIGTERM", resolve).on("SIGINT", resolve)
  );
  log.info({ port: server.port, publicUrl: settings.publicUrl, migrations }, "listening");
  await askedToStop;
  await server.stop();
  log.info("stopped");
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
