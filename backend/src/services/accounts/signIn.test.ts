import * as argon2 from "@node-rs/argon2";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { addCustomer, advance } from "../../../../dev/testing/factories";
import { signInSteps, statusesOfBurst, withWrongCode } from "../../../../dev/testing/signIn";
import { storedRows } from "../../../../dev/testing/storedRows";
import { openTestStage } from "../../../../dev/testing/testStage";

vi.mock("@node-rs/argon2", { spy: true });

const stage = await openTestStage();
afterAll(stage.close);
const { login, challenge, enter, signIn, isSignedIn } = signInSteps(stage);
const resend = (body) => stage.call("POST", "/auth/otp/resend", { body });
const storedUser = ({ email }) => stage.parts.db.User.findOne({ where: { email }, raw: true });

// All of these tests' failures come from one address.
const forgetAddressFailures = () => stage.parts.db.sequelize.query("TRUNCATE rate_limits");

async function enterWrongCodes(user, count) {
  let entry, reply;
  for (let tries = 0; tries < count; tries++) {
    if (tries % 4 === 0) entry = await challenge(user);
    reply = await enter(withWrongCode(entry));
  }
  return reply;
}

test("20 codes sent at once get five evaluations", async () => {
  const user = await addCustomer(stage);
  const entry = await challenge(user);

  expect(await statusesOfBurst(20, () => enter(withWrongCode(entry)))).toEqual({ 400: 4, 401: 16 });
  expect((await storedUser(user)).wrongCodes).toBe(5);
  expect((await enter(entry)).status).toBe(401);
});

test("20 passwords sent at once get ten evaluations", async () => {
  const user = await addCustomer(stage);
  vi.mocked(argon2.verify).mockClear();
  expect(
    await statusesOfBurst(20, (index) => login({ ...user, password: `guess ${index}` }))
  ).toEqual({ 401: 10, 423: 10 });
  expect(argon2.verify).toHaveBeenCalledTimes(10);
});

test("colleagues who share a login can all give its password at once", async () => {
  const user = await addCustomer(stage);
  expect(await statusesOfBurst(15, () => login(user))).toEqual({ 200: 15 });
});

test("the right code sent many times at once gives one token", async () => {
  const entry = await challenge(await addCustomer(stage));
  expect(await statusesOfBurst(6, () => enter(entry))).toEqual({ 200: 1, 401: 5 });
});

test("known, unknown, inactive and passwordless emails get the same answers and hashing work", async () => {
  await forgetAddressFailures();
  const [known, inactive] = [await addCustomer(stage), await addCustomer(stage)];
  await stage.deactivate(inactive.email);
  const invited = { email: "invited@harbour.example" };
  await stage.operator("POST", `/customers/${known.code}/users`, { body: invited });

  async function observe({ email, password = "not the password" }) {
    const seen = [];
    for (let tries = 0; tries < 11; tries++) {
      vi.clearAllMocks();
      const { body, headers } = await login({ email, password });
      seen.push({
        body: { ...body, retryAfterSeconds: typeof body.retryAfterSeconds },
        headers: Object.keys(headers),
        hashed: vi.mocked(argon2.hash).mock.calls.length,
        // The cost, and the lengths of the salt and the digest.
        verified: vi
          .mocked(argon2.verify)
          .mock.calls.map(([hash]) => hash.replace(/[\w+/]{22,}/g, (part) => part.length)),
      });
    }
    return seen;
  }

  const mailsBefore = stage.inbox.mails.length;
  const expected = await observe({ email: known.email });
  expect(expected[9]).toMatchObject({
    body: { status: 401 },
    verified: ["$argon2id$v=19$m=19456,t=2,p=1$22$43"],
  });
  expect(expected[10]).toMatchObject({
    body: { status: 423 },
    headers: expect.arrayContaining(["retry-after"]),
    verified: [],
  });
  for (const other of [{ email: "unknown@harbour.example" }, invited, inactive]) {
    expect(await observe(other), other.email).toEqual(expected);
  }
  expect(stage.inbox.mails).toHaveLength(mailsBefore);
});

test("twenty wrong codes in a row lock the account, with a mail, until the operator unlocks it", async () => {
  await forgetAddressFailures();
  const user = await addCustomer(stage);
  const waiting = await challenge(user);
  expect((await enterWrongCodes(user, 20)).body).toMatchObject({
    status: 401,
    detail: expect.stringContaining("locked"),
  });
  expect((await enter(waiting)).status).toBe(401);

  await stage.deliverAfter(86_400);
  expect(stage.inbox.mailsTo(user.email).at(-1).subject).toBe("Your Lotbay account is locked");
  expect((await login(user)).body).toMatchObject({
    status: 423,
    detail: expect.stringContaining("Ask your warehouse operator"),
  });
  expect((await login({ ...user, password: "wrong" })).status).toBe(401);
  expect(await isSignedIn(user.token)).toBe(true);
  expect((await stage.lotbay("users", "list", "--customer", user.code)).stdout).toMatch(
    / locked$/m
  );

  const unlocked = await stage.operator("POST", `/users/${(await storedUser(user)).id}/unlock`);
  expect(unlocked.body.locked).toBe(false);
  expect((await enterWrongCodes(user, 1)).status).toBe(400);
  expect(await isSignedIn(await signIn(user))).toBe(true);
});

test("a sign-in starts the counts of wrong codes and passwords afresh", async () => {
  await forgetAddressFailures();
  const user = await addCustomer(stage);
  const wrongPassword = () => login({ ...user, password: "wrong" });
  await enterWrongCodes(user, 19);
  await statusesOfBurst(9, wrongPassword);
  await signIn(user);

  expect(await statusesOfBurst(9, wrongPassword)).toEqual({ 401: 9 });
  expect((await enterWrongCodes(user, 1)).body.code).toBe("wrong_code");
});

test("when a code cannot be mailed the answer is 503, and the last code stays good", async () => {
  const user = await addCustomer(stage);
  const entry = await challenge(user);
  advance(stage, 30);
  stage.inbox.state = "refusing";
  onTestFinished(() => void (stage.inbox.state = "working"));

  for (const reply of [await login(user), await resend(entry)]) {
    expect(reply).toMatchObject({
      status: 503,
      body: { code: "mail_unavailable" },
      headers: { "retry-after": "5" },
    });
  }
  expect((await enter(entry)).status).toBe(200);
});

test("secrets have 256 bits, and none is stored readable", async () => {
  const user = await addCustomer(stage);
  const token = await signIn(user);
  const { challengeId, code } = await challenge(user);
  const secrets = [
    token,
    challengeId,
    await stage.invite(user.email),
    stage.apiKey.replace("lotbay_", ""),
  ];
  const stored = JSON.stringify(await storedRows(stage));

  expect(secrets.map((secret) => Buffer.from(secret, "base64url").length)).toEqual([
    32, 32, 32, 32,
  ]);
  for (const secret of [...secrets, user.password, `"${code}"`])
    expect(stored).not.toContain(secret);
});
