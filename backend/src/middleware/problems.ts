import { invalidField, Refusal } from "@lotbay/contract";
import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { isDatabaseUnavailable } from "../db/errors";
import { notesOf } from "./requestLog";

/** Express and its body parser mark the caller's faults with a 4xx status. */
function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { status, type } = (error ?? {}) as { status?: number; type?: string };
  if (status === 413) return new Refusal("too_large");
  if (status === 415) return new Refusal("not_json");
  if (status === 404) return new Refusal("not_found");
  if (type === "entity.parse.failed")
    return invalidField("", "The body is not a valid JSON object");
  if (status && status >= 400 && status < 500) return invalidField("", "The call is malformed");
  return new Refusal(isDatabaseUnavailable(error) ? "unavailable" : "server_fault");
}

export const noSuchRoute: RequestHandler = () => {
  throw new Refusal("not_found", "There is no such route");
};

export function answerWithProblem(log: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return function sendProblem(fault, _request, response, _next) {
    const { problem } = asRefusal(fault);
    const notes = notesOf(response);
    notes.problem = problem.code;
    if (problem.status >= 500 && !(fault instanceof Refusal)) {
      log.error({ requestId: notes.requestId, fault }, "call failed");
    }
    if (response.headersSent) return void response.destroy();

    // A file that was about to be sent has set these for itself.
    response.removeHeader("Content-Encoding");
    response.removeHeader("Content-Disposition");
    response.setHeader("Cache-Control", "no-store");
    const wait = problem.retryAfterSeconds ?? (problem.status === 503 ? 5 : undefined);
    if (wait) response.setHeader("Retry-After", wait);
    if (problem.status === 401) response.setHeader("WWW-Authenticate", "Bearer");
    response.status(problem.status).type("application/problem+json").json(problem);
  };
}
