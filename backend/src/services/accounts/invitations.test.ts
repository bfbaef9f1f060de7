import { afterAll, afterEach, expect, test, vi } from "vitest";
import { addCustomer, advance } from "../../../../dev/testing/factories";
import { signInSteps, statusesOfBurst } from "../../../../dev/testing/signIn";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);
afterEach(() => void (stage.inbox.state = "working"));
const { login, challenge, enter, signIn, linkToken, setPassword, isSignedIn } = signInSteps(stage);

const password = "a quiet loading bay";
const addUser = ({ code }, email) =>
  stage.operator("POST", `/customers/${code}/users`, { body: { email } });
const usersOf = async ({ code }) =>
  (await stage.operator("GET", `/customers/${code}/users`)).body.items;
const setActive = ({ id }, active) => stage.operator("PATCH", `/users/${id}`, { body: { active } });
const forget = (email) => stage.call("POST", "/auth/password/forgot", { body: { email } });

test("the warehouse API takes a user from invitation to deactivation and back", async () => {
  const customer = await addCustomer(stage);
  const email = "o'neil+$1@harbour.example";
  const { status, body: user } = await addUser(customer, `  ${email.toUpperCase()} `);
  expect([status, user]).toMatchObject([201, { email, active: true, hasPassword: false }]);
  expect(stage.inbox.linkFor(email)).toBe(
    `${stage.parts.settings.publicUrl}/set-password#token=${linkToken(email)}`
  );

  expect(await setPassword(linkToken(email), password)).toMatchObject({
    status: 204,
    body: Buffer.alloc(0),
  });
  const first = await signIn({ email, password });
  await stage.operator("POST", `/users/${user.id}/sign-out`);
  expect([await isSignedIn(first), await isSignedIn(customer.token)]).toEqual([false, true]);

  expect((await setActive(user, false)).body).toMatchObject({ active: false, hasPassword: true });
  expect((await login({ email, password })).status).toBe(401);
  expect((await stage.operator("POST", `/users/${user.id}/invitation`)).status).toBe(409);
  await setActive(user, true);
  expect(await isSignedIn(await signIn({ email, password }))).toBe(true);
});

test("activating revives no sign-in, code or link", async () => {
  const customer = await addCustomer(stage);
  const [user] = await usersOf(customer);
  const [entry, link] = [await challenge(customer), await stage.invite(customer.email)];
  await setActive(user, false);
  await setActive(user, true);

  expect(await isSignedIn(customer.token)).toBe(false);
  expect((await enter(entry)).status).toBe(401);
  expect((await setPassword(link, password)).body.code).toBe("link_expired");
});

test("a user deactivated while a link or code is being mailed gets nothing that works", async () => {
  const customer = await addCustomer(stage);
  const [user] = await usersOf(customer);
  const { mailer } = stage.parts;
  const { send } = mailer;
  const spy = vi.spyOn(mailer, "send").mockImplementation(async (to, letter) => {
    await setActive(user, false);
    await send(to, letter);
  });
  const invited = await stage.operator("POST", `/users/${user.id}/invitation`);
  await setActive(user, true);
  const loggedIn = await login(customer);
  spy.mockRestore();

  expect([invited.status, loggedIn.status]).toEqual([409, 401]);
  expect((await setPassword(linkToken(user.email), password)).body.code).toBe("link_expired");
});

test("adding a user again mails nothing until their link has lapsed", async () => {
  const customer = await addCustomer(stage);
  const email = "again@harbour.example";
  const { body: user } = await addUser(customer, email);
  expect((await addUser(customer, email)).body).toEqual(user);
  await addUser(customer, customer.email);
  expect([email, customer.email].map((to) => stage.inbox.mailsTo(to).length)).toEqual([1, 0]);

  advance(stage, 7 * 86_400);
  await addUser(customer, email);
  expect((await setPassword(linkToken(email), password)).status).toBe(204);
});

test("an email never moves to another customer", async () => {
  const [first, second] = [await addCustomer(stage), await addCustomer(stage)];
  expect((await addUser(second, first.email.toUpperCase())).body).toMatchObject({
    status: 409,
    code: "email_taken",
  });
  expect(stage.inbox.mailsTo(first.email)).toEqual([]);
  expect(
    await statusesOfBurst(2, (index) => addUser([first, second][index], "both@harbour.example"))
  ).toEqual({ 201: 1, 409: 1 });
});

test("a new link replaces the last, works once, and ends a sign-in that awaits its code", async () => {
  const user = await addCustomer(stage);
  const [older, newer] = [await stage.invite(user.email), await stage.invite(user.email)];
  const entry = await challenge(user);

  expect((await setPassword(older, password)).body.code).toBe("link_expired");
  expect(await statusesOfBurst(4, () => setPassword(newer, password))).toEqual({ 204: 1, 400: 3 });
  expect((await enter(entry)).status).toBe(401);
});

test("an invitation that cannot be mailed changes nothing, and says whether to try again", async () => {
  const customer = await addCustomer(stage);
  const [user] = await usersOf(customer);
  const link = await stage.invite(customer.email);
  stage.inbox.closedMailboxes.add("typo@harbour.example");
  expect((await addUser(customer, "typo@harbour.example")).body).toMatchObject({
    status: 400,
    errors: [{ field: "email" }],
  });

  stage.inbox.state = "refusing";
  expect((await addUser(customer, "later@harbour.example")).status).toBe(503);
  expect((await stage.operator("POST", `/users/${user.id}/invitation`)).status).toBe(503);
  expect(await usersOf(customer)).toEqual([user]);
  expect((await setPassword(link, password)).status).toBe(204);
});

test("the company's and the warehouse's names are refused as passwords, and the link stays good", async () => {
  const user = await addCustomer(stage, { companyName: "Kestrel Provisions" });
  const link = await stage.invite(user.email);
  const change = { currentPassword: user.password, newPassword: "Northgate Cold Store 1" };

  expect((await user.post("/auth/password/change", change)).body.errors).toMatchObject([
    { field: "newPassword" },
  ]);
  expect((await setPassword(link, "KestrelProvisions!")).body.errors).toMatchObject([
    { field: "password" },
  ]);
  expect((await setPassword(link, password)).status).toBe(204);
});

test("changing the password ends the old one, its codes and any link", async () => {
  const user = await addCustomer(stage);
  const [entry, link] = [await challenge(user), await stage.invite(user.email)];
  await user.post("/auth/password/change", {
    currentPassword: user.password,
    newPassword: password,
  });

  expect([(await login(user)).status, (await enter(entry)).status]).toEqual([401, 401]);
  expect((await setPassword(link, "some other loading bay")).body.code).toBe("link_expired");
  expect((await login({ ...user, password })).status).toBe(200);
});

test("guesses at the current password lock like those at sign-in", async () => {
  const user = await addCustomer(stage);
  const guess = () =>
    user.post("/auth/password/change", { currentPassword: "wrong", newPassword: password });
  expect(await statusesOfBurst(12, guess)).toEqual({ 400: 10, 423: 2 });
  expect((await login(user)).status).toBe(423);
});

test("a forgotten password tells the warehouse once an hour, and mails the user nothing", async () => {
  const [user, inactive] = [await addCustomer(stage), await addCustomer(stage)];
  await stage.deactivate(inactive.email);
  const emails = [user.email, user.email, inactive.email, "unknown@harbour.example"];
  const toWarehouse = () => stage.inbox.mailsTo(stage.warehouse.email);

  for (const reply of await Promise.all(emails.map(forget))) {
    expect(reply).toMatchObject({ status: 202, body: Buffer.alloc(0) });
  }
  await stage.deliverAfter(60);
  expect(toWarehouse()).toMatchObject([
    { subject: "Forgotten password at Harbour Foods", text: expect.stringContaining(user.email) },
  ]);
  expect((await stage.operator("GET", "/events")).body.items).toMatchObject([
    { type: "user.password_forgotten", customerCode: user.code },
  ]);
  expect(stage.inbox.mailsTo(user.email)).toEqual([]);
  expect(await isSignedIn(user.token)).toBe(true);

  advance(stage, 3_600);
  stage.inbox.state = "refusing";
  expect((await forget(user.email)).status).toBe(202);
  await stage.deliverAfter(60);
  stage.inbox.state = "working";
  await stage.deliverAfter(60);
  expect(toWarehouse()).toHaveLength(2);
});
