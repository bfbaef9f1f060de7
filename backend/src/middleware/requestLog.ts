import type { RequestHandler, Response } from "express";
import { randomUUID } from "node:crypto";
import type { Logger } from "pino";

/** What the log may say of a call. Addresses, headers, queries and bodies are never among it. */
export interface CallNotes {
  requestId: string;
  route?: string;
  /** The ids in the path, noted only once they have proved to be ids. */
  params?: object;
  userId?: string;
  warehouseId?: string;
  keyId?: string;
  problem?: string;
}

export function notesOf(response: Response): CallNotes {
  return response.locals as CallNotes;
}

/** Gives each call an id, and writes one line when it has been answered. */
export function logCalls(log: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    const notes = notesOf(response);
    notes.requestId = randomUUID();
    response.setHeader("X-Request-Id", notes.requestId);
    response.on("finish", () => {
      const ms = Math.round(performance.now() - startedAt);
      log.info({ method: request.method, ...notes, status: response.statusCode, ms }, "call");
    });
    next();
  };
}
