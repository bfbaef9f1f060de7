import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { addCustomer, advance } from "../../../../dev/testing/factories";
import { signInSteps, statusesOfBurst } from "../../../../dev/testing/signIn";
import { storedRows } from "../../../../dev/testing/storedRows";
import { openTestStage } from "../../../../dev/testing/testStage";
import { removeExpired } from "./cleanUp";

const stage = await openTestStage();
afterAll(stage.close);
const { login, challenge, enter, linkToken, setPassword, isSignedIn } = signInSteps(stage);
const resend = (body) => stage.call("POST", "/auth/otp/resend", { body });

const [MINUTE, DAY] = [60, 86_400];
const PASSWORD = "a quiet loading bay";

// With the system's date held still, only the handed-in clock moves, and limits hold to the second.
beforeEach(() => {
  vi.setSystemTime(Date.now());
  return () => vi.useRealTimers();
});

test("a code lasts 5 minutes", async () => {
  const user = await addCustomer(stage);
  const [inTime, late] = [await challenge(user), await challenge(user)];
  advance(stage, 5 * MINUTE - 1);
  expect((await enter(inTime)).status).toBe(200);
  advance(stage, 1);
  expect((await enter(late)).body.code).toBe("code_expired");
});

test("a challenge ends after 30 minutes, but a code resent before then has its 5", async () => {
  const user = await addCustomer(stage);
  const [left, resent] = [await challenge(user), await challenge(user)];
  advance(stage, 30 * MINUTE - 1);
  expect((await resend(resent)).status).toBe(200);
  advance(stage, 1);
  expect((await resend(left)).body.code).toBe("challenge_ended");
  advance(stage, 5 * MINUTE - 2);
  expect((await enter({ ...resent, code: stage.mailedCode(user.email) })).status).toBe(200);
});

test("the password lock lasts 15 minutes, however often it is tried", async () => {
  const user = await addCustomer(stage);
  await statusesOfBurst(10, () => login({ ...user, password: "wrong" }));
  advance(stage, 15 * MINUTE - 1);
  expect(await login(user)).toMatchObject({ status: 423, headers: { "retry-after": "1" } });
  advance(stage, 1);
  expect((await login(user)).status).toBe(200);
});

test("a first link lasts 7 days", async () => {
  const { code } = await addCustomer(stage);
  const [inTime, late] = ["early@harbour.example", "late@harbour.example"];
  for (const email of [inTime, late])
    await stage.operator("POST", `/customers/${code}/users`, { body: { email } });
  advance(stage, 7 * DAY - 1);
  expect((await setPassword(linkToken(inTime), PASSWORD)).status).toBe(204);
  advance(stage, 1);
  expect((await setPassword(linkToken(late), PASSWORD)).body.code).toBe("link_expired");
});

test("a link for someone who has a password lasts 24 hours", async () => {
  const invite = async () => stage.invite((await addCustomer(stage)).email);
  const [inTime, late] = [await invite(), await invite()];
  advance(stage, DAY - 1);
  expect((await setPassword(inTime, PASSWORD)).status).toBe(204);
  advance(stage, 1);
  expect((await setPassword(late, PASSWORD)).body.code).toBe("link_expired");
});

test("a sign-in ends after 14 idle days, or 30 in all", async () => {
  const [used, idle] = [(await addCustomer(stage)).token, (await addCustomer(stage)).token];
  advance(stage, 14 * DAY - 1);
  expect(await isSignedIn(used)).toBe(true);
  advance(stage, 1);
  expect(await isSignedIn(idle)).toBe(false);
  advance(stage, 8 * DAY);
  expect(await isSignedIn(used)).toBe(true);
  advance(stage, 8 * DAY - 1);
  expect(await isSignedIn(used)).toBe(true);
  advance(stage, 1);
  expect(await isSignedIn(used)).toBe(false);
});

test("the clean-up removes each thing once it has expired, and not before", async () => {
  const EXPIRING = ["password_tries", "rate_limits", "challenges", "invitations", "sessions"];
  async function keptAfter(seconds) {
    advance(stage, seconds);
    await removeExpired(stage.parts);
    const rows = await storedRows(stage);
    return EXPIRING.filter((table) => rows[table].length > 0);
  }
  expect(await keptAfter(30 * DAY)).toEqual([]);

  stage.setTime(new Date());
  const user = await addCustomer(stage);
  await challenge(user);
  await login({ ...user, password: "wrong" });
  await stage.invite(user.email);
  expect(await keptAfter(15 * MINUTE - 1)).toEqual(EXPIRING);
  expect(await keptAfter(1)).toEqual(["challenges", "invitations", "sessions"]);
  expect(await keptAfter(15 * MINUTE)).toEqual(["invitations", "sessions"]);
  expect(await keptAfter(DAY)).toEqual(["sessions"]);
  expect(await keptAfter(13 * DAY)).toEqual([]);
});
