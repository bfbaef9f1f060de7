import express, { type Express } from "express";
import { mountCustomerApi } from "./api/customer";
import { mountHealth } from "./api/health";
import { mountWarehouseApi } from "./api/warehouse";
import { answerWithProblem, noSuchRoute } from "./middleware/problems";
import { logCalls } from "./middleware/requestLog";
import { apiHeaders, pageHeaders, requireHttps } from "./middleware/transport";
import { serveWebApp } from "./middleware/webApp";
import type { Parts } from "./parts";

/** The API under `/api` and, given the folder of its build, the web app at `/`. */
export function buildApp(parts: Parts, webRoot?: string): Express {
  const { settings, log } = parts;
  const app = express();
  app.disable("x-powered-by");
  app.disable("etag");
  app.set("trust proxy", settings.trustProxy ?? false);

  app.use("/api", apiHeaders);
  mountHealth(app, parts);
  app.use(logCalls(log));
  if (settings.trustProxy) app.use(requireHttps);

  mountCustomerApi(app, parts);
  mountWarehouseApi(app, parts);
  let description: object | undefined;
  app.get("/api/openapi.json", async (_request, response) => {
    description ??= (await import("./api/openapi")).describeApi(settings.publicUrl);
    response.json(description);
  });
  app.use("/api", noSuchRoute);

  if (webRoot) app.use(pageHeaders, serveWebApp(webRoot));
  app.use(noSuchRoute, answerWithProblem(log));
  return app;
}
