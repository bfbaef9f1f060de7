import { accounts } from "./001-accounts";
import { stock } from "./002-stock";
import { requests } from "./003-requests";
import { events } from "./004-events";

/** In order. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, string> = {
  "001-accounts": accounts,
  "002-stock": stock,
  "003-requests": requests,
  "004-events": events,
};
