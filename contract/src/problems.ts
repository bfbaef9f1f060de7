/** Every refusal the API gives: its HTTP status, its title, and its usual sentence for the user. */
export const PROBLEMS = {
  invalid_input: [400, "Invalid input", "Check what you entered"],
  wrong_code: [400, "Wrong code", "That code is not right"],
  code_expired: [400, "Code expired", "That code has expired. Ask for a new one."],
  link_expired: [
    400,
    "Link expired",
    "This link has expired or was already used. Ask your warehouse operator for a new one.",
  ],
  https_required: [400, "HTTPS required", "Use an https address"],
  wrong_credentials: [401, "Wrong credentials", "Wrong email or password"],
  challenge_ended: [401, "Sign-in attempt ended", "This sign-in attempt has ended. Sign in again."],
  signed_out: [401, "Not signed in", "You have been signed out. Sign in again."],
  invalid_api_key: [401, "Invalid API key", "Send a valid API key as the bearer token"],
  not_found: [404, "Not found", "We could not find that"],
  not_enough_stock: [409, "Not enough stock", "There are not enough cartons"],
  not_pending: [409, "No longer pending", "This request is no longer pending"],
  wrong_status: [409, "Wrong status", "The request's status does not allow this"],
  dispatch_time_needed: [409, "Dispatch time needed", "Give the time of this dispatch"],
  email_taken: [409, "Email in use", "This email belongs to another customer"],
  already_exists: [409, "Already exists", "That already exists"],
  batches_left_out: [409, "Batches left out", "The report leaves out batches that are in stock"],
  too_large: [413, "Too large", "The body is too large"],
  not_json: [415, "Not JSON", "Send the body as JSON, with Content-Type: application/json"],
  idempotency_key_reused: [
    422,
    "Idempotency key reused",
    "This Idempotency-Key was already used for a different request",
  ],
  pdf_lacks_script: [
    422,
    "Script not supported",
    "The PDF's font cannot show some of your text. Export as Excel instead.",
  ],
  account_locked: [
    423,
    "Account locked",
    "This account is locked after too many wrong passwords. Try again in 15 minutes.",
  ],
  resend_too_soon: [429, "Too soon", "Wait a moment before asking for another code"],
  resends_used_up: [429, "No more codes", "No more codes can be sent. Go back and sign in again."],
  rate_limited: [429, "Too many calls", "Too many tries. Wait a little and try again."],
  server_fault: [500, "Server fault", "Something went wrong on our side. Please try again."],
  mail_unavailable: [503, "Mail unavailable", "We could not send the email. Please try again."],
  unavailable: [503, "Service unavailable", "Lotbay is busy or unavailable. Please try again."],
} as const satisfies Record<string, readonly [number, string, string]>;

export type ProblemCode = keyof typeof PROBLEMS;

export interface FieldFault {
  field: string;
  message: string;
}

export interface ShortLine {
  /** The line's position in the call, from 0. */
  index: number;
  batchId: string;
  availableCartons: number;
  message: string;
}

interface ProblemExtras {
  errors?: FieldFault[];
  shortLines?: ShortLine[];
  /** What an idempotency key's first use created. */
  requestIds?: string[];
  retryAfterSeconds?: number;
}

/** An RFC 9457 problem. */
export interface Problem extends ProblemExtras {
  status: number;
  title: string;
  code: ProblemCode;
  detail: string;
}

/** A call that was understood and declined. Its message is fit to show to the user. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, detail?: string, extras: ProblemExtras = {}) {
    const [status, title, usualDetail] = PROBLEMS[code];
    super(detail ?? usualDetail);
    this.problem = { status, title, code, detail: this.message, ...extras };
  }
}

const FAULTS_LISTED = 100;

export function invalidFields(errors: FieldFault[]): Refusal {
  const [first] = errors;
  const detail = first?.field ? `${first.field}: ${first.message}` : first?.message;
  return new Refusal("invalid_input", detail, { errors: errors.slice(0, FAULTS_LISTED) });
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal("invalid_input", message, { errors: [{ field, message }] });
}

/** Passes a looked-up record on, or refuses with 404. */
export function found<Row>(row: Row | null | undefined, detail?: string): Row {
  if (row === null || row === undefined) throw new Refusal("not_found", detail);
  return row;
}
