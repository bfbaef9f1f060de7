import { afterAll, afterEach, describe, expect, test, vi } from "vitest";
import { gzipSync } from "node:zlib";
import { callHttp } from "../../../dev/realStage";
import { startAnotherServer } from "../../../dev/testing/anotherServer";
import { addCustomer, advance } from "../../../dev/testing/factories";
import { signInSteps, statusesOfBurst } from "../../../dev/testing/signIn";
import { openTestStage } from "../../../dev/testing/testStage";
import { addApiKey } from "../services/apiKeys";

const stage = await openTestStage();
afterAll(stage.close);
afterEach(async () => {
  vi.useRealTimers();
  await stage.parts.db.sequelize.query("TRUNCATE rate_limits");
});
const { login, challenge, signIn, isSignedIn } = signInSteps(stage);

// rate-limiter-flexible reads the system's date, and takes no clock.
const letPass = (minutes) => vi.setSystemTime(Date.now() + minutes * 60_000);

/** A failed sign-in that costs no hashing. */
const fail = (origin, forwardedFor = "192.0.2.1") =>
  fetch(`${origin}/api/auth/otp`, {
    method: "POST",
    body: JSON.stringify({ challengeId: "made-up", code: "000000" }),
    headers: { "X-Forwarded-For": forwardedFor, "X-Forwarded-Proto": "https" },
  });

function expectLimited({ body, headers }, mostSeconds) {
  expect(body).toMatchObject({ status: 429, code: "rate_limited" });
  expect(Number(headers["retry-after"])).toBeGreaterThan(0);
  expect(Number(headers["retry-after"])).toBeLessThanOrEqual(mostSeconds);
}

describe("failed sign-ins from one address", () => {
  test("stop at 100 across servers, for 15 minutes, while those who are signed in go on", async () => {
    const user = await addCustomer(stage);
    const origins = [stage.origin, await startAnotherServer(stage)];
    expect((await login({ ...user, password: "wrong" })).status).toBe(401);
    expect(await statusesOfBurst(120, (index) => fail(origins[index % 2]))).toEqual({
      401: 99,
      429: 21,
    });

    letPass(14);
    expectLimited(await login(user), 60);
    expect(await isSignedIn(user.token)).toBe(true);
    letPass(1);
    expect((await login(user)).status).toBe(200);
  });

  test("are all that counts, so an office with 90 of them can still sign in at once", async () => {
    const office = await Promise.all(Array.from({ length: 8 }, () => addCustomer(stage)));
    await statusesOfBurst(90, () => fail(stage.origin));

    expect(await statusesOfBurst(32, (index) => login(office[index % 8]))).toEqual({ 200: 32 });
    expect(await isSignedIn(await signIn(office[0]))).toBe(true);
    expect(await statusesOfBurst(11, () => fail(stage.origin))).toEqual({ 401: 10, 429: 1 });
  });

  test("are counted by the address that the named proxy gives, an IPv6 network as one", async () => {
    const origin = await startAnotherServer(stage, { TRUST_PROXY: "127.0.0.1" });
    // A proxy appends the caller's address to whatever the caller claimed.
    const fromOneNetwork = (index) => fail(origin, `192.0.2.${index}, 2001:db8:0:1::${index}`);

    expect(await statusesOfBurst(101, fromOneNetwork)).toEqual({ 401: 100, 429: 1 });
    expect((await fail(origin, "2001:db8:0:2::1")).status).toBe(401);
  });

  test.each([{}, { TRUST_PROXY: "198.51.100.7" }])(
    "ignore a forwarded address from anyone else, with %j",
    async (settings) => {
      const origin = await startAnotherServer(stage, settings);
      expect(await statusesOfBurst(101, (index) => fail(origin, `192.0.2.${index}`))).toEqual({
        401: 100,
        429: 1,
      });
    }
  );
});

describe("mail for one account", () => {
  test("stops at 20 codes across servers, for 15 minutes, and leaves room for a new link", async () => {
    const [user, other] = [await addCustomer(stage), await addCustomer(stage)];
    const origin = await startAnotherServer(stage);
    const entry = await challenge(user);
    const elsewhere = () => callHttp("POST", `${origin}/api/auth/login`, { body: user });
    expect(await statusesOfBurst(21, elsewhere)).toEqual({ 200: 19, 429: 2 });

    advance(stage, 30);
    expectLimited(await stage.call("POST", "/auth/otp/resend", { body: entry }), 900);
    await expect(stage.invite(user.email)).resolves.toHaveLength(43);
    expect((await login(other)).status).toBe(200);
    letPass(15);
    expect((await login(user)).status).toBe(200);
  });

  test("stops at 20 invitations, from the API and the command together", async () => {
    const { code, email } = await addCustomer(stage);
    const [{ id }] = (await stage.operator("GET", `/customers/${code}/users`)).body.items;
    const invite = () => stage.operator("POST", `/users/${id}/invitation`);

    expect(await statusesOfBurst(20, invite)).toEqual({ 200: 20 });
    expectLimited(await invite(), 900);
    expect(await stage.lotbay("users", "invite", email)).toMatchObject({
      exitCode: 1,
      stderr: "Too many tries. Try again in 15 minutes.\n",
    });
    expect(stage.inbox.mailsTo(email)).toHaveLength(20);
  });

  test("is not used up by tries while mail is down", async () => {
    const user = await addCustomer(stage);
    stage.inbox.state = "refusing";
    const duringOutage = await statusesOfBurst(20, () => login(user));
    stage.inbox.state = "working";

    expect(duringOutage).toEqual({ 503: 20 });
    expect((await login(user)).status).toBe(200);
  });
});

test("each sign-in and each key has its own calls a minute", async () => {
  const origin = await startAnotherServer(stage, { CALLS_PER_MINUTE: "5" });
  const user = await addCustomer(stage);
  const { apiKey } = await addApiKey(stage.parts, stage.warehouse, "Second");

  for (const [path, busy, quiet] of [
    ["/me", user.token, await stage.addCompany(user)],
    ["/warehouse/v1/customers", stage.apiKey, apiKey],
  ]) {
    const read = (token) => callHttp("GET", `${origin}/api${path}`, { token });
    expect(await statusesOfBurst(8, () => read(busy))).toEqual({ 200: 5, 429: 3 });
    expectLimited(await read(busy), 60);
    expect((await read(quiet)).status).toBe(200);
    letPass(1);
    expect((await read(busy)).status).toBe(200);
  }
});

test.each([
  ["POST", "/auth/password/forgot", { email: "a@b.example" }, 64 * 1_024],
  ["PUT", "/warehouse/v1/customers/BIG", { companyName: "Big" }, 5 * 1_024 * 1_024],
])(
  "%s %s takes a body up to its limit, which holds after unpacking",
  async (method, path, content, limit) => {
    const padded = (size) => JSON.stringify(content).padEnd(size);
    const send = (body, headers = {}) =>
      fetch(`${stage.origin}/api${path}`, {
        method,
        body,
        headers: { Authorization: `Bearer ${stage.apiKey}`, ...headers },
      });

    expect((await send(padded(limit))).ok).toBe(true);
    expect(await (await send(padded(limit + 1))).json()).toMatchObject({
      status: 413,
      code: "too_large",
    });
    expect((await send(gzipSync(padded(limit + 1)), { "Content-Encoding": "gzip" })).status).toBe(
      413
    );
  }
);
