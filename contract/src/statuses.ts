export const OPEN_STATUSES = ["pending", "approved"] as const;
export const FINAL_STATUSES = ["dispatched", "rejected", "cancelled"] as const;
export const REQUEST_STATUSES = [...OPEN_STATUSES, ...FINAL_STATUSES] as const;

export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export type Party = "customer" | "warehouse";

const MOVES: readonly { from: RequestStatus; to: RequestStatus; by: readonly Party[] }[] = [
  { from: "pending", to: "approved", by: ["warehouse"] },
  { from: "pending", to: "rejected", by: ["warehouse"] },
  { from: "pending", to: "cancelled", by: ["warehouse", "customer"] },
  { from: "approved", to: "dispatched", by: ["warehouse"] },
  { from: "approved", to: "cancelled", by: ["warehouse"] },
];

export function canMove(from: RequestStatus, to: RequestStatus, by: Party): boolean {
  return MOVES.some((move) => move.from === from && move.to === to && move.by.includes(by));
}

/** An open request holds its cartons in reserve. */
export function isOpen(status: RequestStatus): boolean {
  return OPEN_STATUSES.some((open) => open === status);
}

export const ACTIVITY_TYPES = ["created", "approved", ...FINAL_STATUSES] as const;
export type ActivityKind = (typeof ACTIVITY_TYPES)[number];

export const MAIL_PREFERENCES = ["all", "important", "none"] as const;
export type MailPreference = (typeof MAIL_PREFERENCES)[number];

/** Whether the requester is mailed when the warehouse moves a request to this status. */
export function wantsMail(preference: MailPreference, status: RequestStatus): boolean {
  return preference === "all" || (preference === "important" && !isOpen(status));
}
