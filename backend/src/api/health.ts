import { Refusal } from "@lotbay/contract";
import type { IRouter } from "express";
import { SetupError } from "../config";
import { assertSchemaIsCurrent } from "../db/migrate";
import type { Parts } from "../parts";

/** Live: the process answers. Ready: so does the database, with the schema that this version knows. */
export function mountHealth(router: IRouter, { db }: Parts): void {
  router.get("/api/health/live", (_request, response) => {
    response.json({ status: "ok" });
  });
  router.get("/api/health/ready", async (_request, response) => {
    await assertSchemaIsCurrent(db).catch((error: unknown) => {
      throw error instanceof SetupError ? new Refusal("unavailable") : error;
    });
    response.json({ status: "ok" });
  });
}
