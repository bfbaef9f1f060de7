import { setTimeout as pause } from "node:timers/promises";
import { callHttp } from "../../dev/realStage";
import type { Dice } from "../../dev/sample/dice";
import type { CallOptions, Reply } from "../../dev/stage";
import { PATIENCE_MS, type Site } from "./site";

export interface CallTally {
  calls: number;
  /** Answered 503. */
  unavailable: number;
  /** The connection was refused or broke. */
  unanswered: number;
  repliesLost: number;
  slowestMs: number;
}

/** After a retry, a refusal does not show that the earlier try did nothing. */
export type Outcome<Body> = Reply<Body> & { wasRetried: boolean };

export type Caller = <Body>(
  method: string,
  path: string,
  options: CallOptions
) => Promise<Outcome<Body>>;

/** Calls either server until one gives a definite answer, as a careful client would. */
export function retryingCaller(site: Site, dice: Dice, tally: CallTally): Caller {
  return async <Body>(method: string, path: string, options: CallOptions) => {
    async function attempt(): Promise<Reply<Body> | undefined> {
      const startedAt = performance.now();
      const url = `${dice.pick(site.servers).origin}/api${path}`;
      const reply = await callHttp<Body>(method, url, options).catch(() => undefined);
      tally.calls += 1;
      tally.slowestMs = Math.max(tally.slowestMs, Math.round(performance.now() - startedAt));
      if (!reply) tally.unanswered += 1;
      else if (reply.status === 503) tally.unavailable += 1;
      else if (reply.status >= 500) throw new Error(`${method} ${path} answered ${reply.status}`);
      else return reply;
      return undefined;
    }

    async function insist(wasRetried: boolean): Promise<Outcome<Body>> {
      const deadline = Date.now() + PATIENCE_MS;
      for (let tries = 0; Date.now() < deadline; tries++) {
        const reply = await attempt();
        if (reply) return { ...reply, wasRetried: wasRetried || tries > 0 };
        await pause(dice.between(20, 200));
      }
      throw new Error(`${method} ${path} never got an answer`);
    }

    if (method === "GET" || dice.between(1, 25) > 1) return insist(false);
    // The reply is lost, and the second try may well overtake the first.
    tally.repliesLost += 1;
    const resent = pause(dice.between(0, 30)).then(() => insist(true));
    const [outcome] = await Promise.all([resent, attempt()]);
    return outcome;
  };
}
