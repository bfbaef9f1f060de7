import type { Dice } from "../../dev/sample/dice";
import type { Reply } from "../../dev/stage";
import { retryingCaller, type Caller, type CallTally } from "./caller";
import type { History } from "./history";
import type { Site } from "./site";

/** One of those who call at the same time. Each plays every customer, and the warehouse too. */
export interface Client {
  dice: Dice;
  history: History;
  call: Caller;
  /** Calls a route under `/api/warehouse/v1`. */
  operator: Caller;
}

export function openClient(site: Site, history: History, dice: Dice, tally: CallTally): Client {
  const call = retryingCaller(site, dice, tally);
  const operator: Caller = (method, path, options) =>
    call(method, `/warehouse/v1${path}`, { ...options, token: site.stage.apiKey });
  return { dice, history, call, operator };
}

/** The code of a 409. Any other refusal is a fault, since the clients send nothing invalid. */
export function conflictOf({ status, body }: Reply): string | undefined {
  if (status < 300) return undefined;
  if (status !== 409) throw new Error(`A valid call got ${status}: ${JSON.stringify(body)}`);
  return (body as { code: string }).code;
}
