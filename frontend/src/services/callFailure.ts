import { PROBLEMS, type Problem } from "@lotbay/contract";

const NO_ANSWER = "Lotbay did not answer. Check your connection and try again.";
const [, , SERVER_FAULT] = PROBLEMS.server_fault;

/** A call that did not succeed. Without a status, no answer came, so the server may or may not have acted. */
export class CallFailure extends Error {
  constructor(
    readonly status?: number,
    readonly problem?: Problem
  ) {
    super(problem?.detail ?? (status ? SERVER_FAULT : NO_ANSWER));
  }
}

export function problemOf(error: unknown): Problem | undefined {
  return error instanceof CallFailure ? error.problem : undefined;
}

/** The sentence to show for any error. */
export function sentenceFor(error: unknown): string {
  return error instanceof CallFailure ? error.message : "Something went wrong. Please try again.";
}
