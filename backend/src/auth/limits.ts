import { Refusal } from "@lotbay/contract";
import ipaddr from "ipaddr.js";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import type { Database } from "../db/connection";
import type { Letter } from "../mail/letter";
import { sendNow } from "../mail/mailer";
import type { Parts } from "../parts";
import { queuesByKey } from "./queues";
import { keyedDigest } from "./secrets";

const WINDOW_SECONDS = 15 * 60;
const FAILURES_PER_ADDRESS = 100;
const STEPS_AT_ONCE_PER_ADDRESS = 8;
const MAILS_PER_ACCOUNT = 20;

/** Counts one use, or refuses with the time to wait. */
async function spend(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const retryAfterSeconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1_000));
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const wait = minutes === 1 ? "a minute" : `${minutes} minutes`;
    throw new Refusal("rate_limited", `Too many tries. Try again in ${wait}.`, {
      retryAfterSeconds,
    });
  }
}

/** Counts each credential's calls. It guards this server's own capacity, so it is not shared. */
export function callLimit(callsPerMinute: number): (credential: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: callsPerMinute, duration: 60 });
  return (credential) => spend(limiter, credential);
}

/** A limit that all servers share. The limiter itself holds no state. */
function sharedLimit(db: Database, keyPrefix: string, points: number): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.sequelize,
    storeType: "sequelize",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points,
    duration: WINDOW_SECONDS,
  });
}

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const bytes = ipaddr.process(address).toByteArray();
  return bytes.slice(0, 8).join(".");
}

/**
 * Runs a step under a limit on some of its outcomes. The use is counted first, so that a burst cannot
 * outrun the count, and given back when it was refused or `counts` says no.
 */
async function spendOn<Result>(
  limiter: RateLimiterAbstract,
  key: string,
  step: () => Promise<Result>,
  counts: (outcome: PromiseSettledResult<Result>) => boolean
): Promise<Result> {
  await spend(limiter, key).catch(async (error: unknown) => {
    if (error instanceof Refusal) await limiter.reward(key);
    throw error;
  });
  const running = step();
  const [outcome] = await Promise.allSettled([running]);
  if (!counts(outcome)) await limiter.reward(key);
  return running;
}

function isWrongGuess(outcome: PromiseSettledResult<unknown>): boolean {
  return (
    outcome.status === "rejected" &&
    outcome.reason instanceof Refusal &&
    [400, 401, 423].includes(outcome.reason.problem.status)
  );
}

// Steps under way count until they prove right, so a whole office at once must take turns.
const inAddressTurn = queuesByKey(STEPS_AT_ONCE_PER_ADDRESS);

/** Runs a step that tests a secret, under the limit on its network address's failures. */
export function limitFailures<Result>(
  { db, settings }: Parts,
  address: string,
  step: () => Promise<Result>
): Promise<Result> {
  const limiter = sharedLimit(db, "address", FAILURES_PER_ADDRESS);
  const key = keyedDigest(settings.appSecret, "address", networkOf(address));
  return inAddressTurn(key, () => spendOn(limiter, key, step, isWrongGuess));
}

export function emailDigest({ settings }: Parts, email: string): string {
  return keyedDigest(settings.appSecret, "email", email);
}

/**
 * Mails a code or an invitation under its account's limit, which counts only mail that left.
 * The two are counted apart, so that a flood of codes cannot block the reset that would end it.
 */
export function sendWithinLimit(
  parts: Parts,
  kind: "code" | "invitation",
  email: string,
  letter: Letter
): Promise<void> {
  return spendOn(
    sharedLimit(parts.db, kind, MAILS_PER_ACCOUNT),
    emailDigest(parts, email),
    () => sendNow(parts, email, letter),
    ({ status }) => status === "fulfilled"
  );
}
