import type { DispatchDetails, InvoiceRow, ReportRow } from "@lotbay/contract/warehouse";

export interface CallOptions {
  token?: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  idempotencyKey?: string;
}

export interface Reply<Body = unknown> {
  status: number;
  body: Body;
  headers: Record<string, string>;
}

export interface Company {
  code: string;
  companyName: string;
  email: string;
  password: string;
}

export type OperatorAction =
  | [action: "approve"]
  | [action: "reject", body: { reason: string }]
  | [action: "dispatch", body: DispatchDetails]
  | [action: "cancel", body?: { note?: string }];

/**
 * A Lotbay on which a story can be played: the customer's routes, plus the operator's part and the clock.
 * The real server and the fake are both one, so they share the sample data and the conformance suite.
 */
export interface Stage {
  now(): Date;
  /** Sets the clock, which then runs on from there. */
  setTime(time: Date): void;
  /** Calls a route under `/api`. */
  call<Body>(method: string, path: string, options?: CallOptions): Promise<Reply<Body>>;
  /** Adds a customer and its user, unless they are there, and signs the user in. Returns the token. */
  addCompany(company: Company): Promise<string>;
  mailedCode(email: string): string;
  deactivate(email: string): Promise<void>;
  /** Invites a user again, and returns the token in the mailed link. */
  invite(email: string): Promise<string>;
  reportStock(customerCode: string, rows: ReportRow[]): Promise<void>;
  putInvoices(customerCode: string, invoices: InvoiceRow[]): Promise<void>;
  act(dispatchId: string, ...action: OperatorAction): Promise<void>;
}

export function settableClock(): Pick<Stage, "now" | "setTime"> {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime: (time) => void (offsetMs = time.getTime() - Date.now()),
  };
}

export function succeeded<Body>({ status, body }: Reply<Body>): Body {
  if (status >= 300)
    throw new Error(`Expected success, but got ${status}: ${JSON.stringify(body)}`);
  return body;
}
