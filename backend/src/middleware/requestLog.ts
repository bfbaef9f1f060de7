import type { RequestHandler, Response } from "express";
import { randomUUID } from "node:crypto";
import type { Logger } from "pino";

/** What the log may say of a call. Addresses, headers, queries and bodies are never among it. */
export interface CallNotes {
  requestId: string;
  route?: string;
  userId?: string;
  warehouseId?: string;
  keyId?: string;
  problem?: string;
}

export function notesOf(response: Response): CallNotes {
  return response.locals as CallNotes;
}

/** Gives each call an id, and writes one line when it has been answered or its caller has left. */
export function logCalls(log: Logger): RequestHandler {
  return function logCall(request, response, next) {
    const startedAt = performance.now();
    const notes = notesOf(response);
    notes.requestId = randomUUID();
    response.setHeader("X-Request-Id", notes.requestId);
    response.on("close", () => {
      const ms = Math.round(performance.now() - startedAt);
      const status = response.headersSent ? response.statusCode : undefined;
      log.info(
        { method: request.method, ...notes, status, ms },
        status ? "call" : "call abandoned"
      );
    });
    next();
  };
}
