import { afterAll, afterEach, beforeEach, expect, test, vi } from "vitest";
import { addCustomer } from "../../dev/testing/factories";
import { signInSteps, withWrongCode } from "../../dev/testing/signIn";
import { openTestStage } from "../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);
beforeEach(() => void (stage.logLines.length = 0));
afterEach(() => void vi.restoreAllMocks());
const { login, challenge, enter, setPassword } = signInSteps(stage);

const entries = () => stage.logLines.map((line) => JSON.parse(line));

/** A call's own line is written last, just after its answer has left. */
function entriesOf({ headers }) {
  return vi.waitFor(() => {
    const own = entries().filter(({ requestId }) => requestId === headers["x-request-id"]);
    expect(own.at(-1).msg).toBe("call");
    return own;
  });
}

test("each sign-in outcome is logged with the user's and the call's id", async () => {
  const user = await addCustomer(stage);
  const { id: userId } = await stage.parts.db.User.findOne({ where: { email: user.email } });
  const refused = await login({ ...user, password: "wrong" });
  const started = await login(user);
  const entry = { ...started.body, code: stage.mailedCode(user.email) };
  const replies = [refused, started, await enter(withWrongCode(entry)), await enter(entry)];

  expect(await Promise.all(replies.map(entriesOf))).toMatchObject([
    [{ userId, msg: "sign-in: refused", problem: "wrong_credentials" }, { status: 401 }],
    [
      { userId, msg: "sign-in: code sent" },
      { status: 200, route: "/api/auth/login" },
    ],
    [{ userId, msg: "sign-in: wrong code" }, { status: 400 }],
    [{ userId, msg: "sign-in: succeeded" }, { status: 200 }],
  ]);
});

test("an operator's action is logged with its key and its subject", async () => {
  const { code } = await addCustomer(stage);
  const reply = await stage.operator("POST", `/customers/${code}/users`, {
    body: { email: "new@harbour.example" },
  });
  expect(await entriesOf(reply)).toMatchObject([
    {
      msg: "operator action",
      action: "addUser",
      warehouseId: stage.warehouse.id,
      keyId: "1",
      params: { code },
      resultId: reply.body.id,
    },
    { status: 201 },
  ]);
});

test("it is logged even when the caller hangs up first", async () => {
  const { code } = await addCustomer(stage);
  const caller = new AbortController();
  const isLogged = (message) => () => entries().some(({ msg }) => msg === message);
  vi.spyOn(stage.parts.mailer, "send").mockImplementation(async () => {
    caller.abort();
    await vi.waitUntil(isLogged("call abandoned"), 20_000);
  });
  const call = fetch(`${stage.origin}/api/warehouse/v1/customers/${code}/users`, {
    method: "POST",
    body: JSON.stringify({ email: "unseen@harbour.example" }),
    headers: { Authorization: `Bearer ${stage.apiKey}` },
    signal: caller.signal,
  });

  await expect(call).rejects.toThrow("aborted");
  await expect.poll(isLogged("operator action"), { timeout: 20_000 }).toBe(true);
});

test("no secret or address reaches the log, whatever succeeds or fails", async () => {
  const PLANTED = "planted";
  const user = await addCustomer(stage, {
    email: `${PLANTED}@harbour.example`,
    password: `a ${PLANTED} password`,
  });
  const entry = await challenge(user);
  const { token } = (await enter(entry)).body;
  const link = await stage.invite(user.email);
  const batch = await user.addBatch();
  const order = user.delivery({
    batchId: batch.id,
    quantity: 1,
    deliveryAddress: `1 ${PLANTED} Road\n    at ${PLANTED} Town`,
  });
  await user.post("/requests", order, PLANTED);
  await user.get("/batches", { search: PLANTED });

  await login({ email: `unknown.${user.email}`, password: PLANTED });
  await stage.call("GET", `/${PLANTED}?token=${token}`);
  await stage.call("GET", "/me", { token: stage.apiKey });
  await stage.operator("POST", `/users/${user.email}/unlock`);
  await fetch(`${stage.origin}/api/auth/login`, {
    method: "POST",
    body: `{"password":"${PLANTED}`,
    headers: { "X-Request-Id": PLANTED, "X-Forwarded-For": "192.0.2.7" },
  });

  // The mail server's and the database's errors both quote what they were given.
  stage.inbox.closedMailboxes.add(user.email);
  expect((await login(user)).status).toBe(503);
  await stage.parts.db.sequelize.query(
    "ALTER TABLE shipment_requests ADD CHECK (delivery_address::int > 0) NOT VALID"
  );
  const failed = await user.post("/requests", order);
  expect((await setPassword(link, `another ${PLANTED} password`)).status).toBe(204);

  expect(await entriesOf(failed)).toMatchObject([
    { msg: "call failed", fault: { code: "22P02" } },
    { status: 500 },
  ]);
  expect(entries()).toContainEqual(
    expect.objectContaining({ fault: expect.objectContaining({ smtpStatus: 550 }) })
  );
  const written = stage.logLines.join("") + JSON.stringify(failed.body);
  for (const secret of [
    PLANTED,
    token,
    user.token,
    link,
    entry.challengeId,
    stage.apiKey,
    "argon2id",
    "127.0.0.1",
    "192.0.2.7",
  ]) {
    expect(written).not.toContain(secret);
  }
  expect(written).not.toMatch(new RegExp(`\\b${entry.code}\\b`));
});
