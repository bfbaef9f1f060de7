import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, expect, onTestFinished, test } from "vitest";
import { addCustomer } from "../../../../dev/testing/factories";
import { signInSteps } from "../../../../dev/testing/signIn";
import { storedRows } from "../../../../dev/testing/storedRows";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);
afterEach(() => void (stage.inbox.state = "working"));
const { login, challenge, signIn, linkToken, setPassword, isSignedIn } = signInSteps(stage);

const ask = async (user) => (await user.post("/deletion-requests")).body;
const complete = ({ id }) => stage.operator("POST", `/deletion-requests/${id}/complete`);
const listed = async (status, { code }) =>
  (await stage.operator("GET", "/deletion-requests", { query: { status } })).body.items.filter(
    ({ customerCode }) => customerCode === code
  );
const mailsNaming = ({ email }) =>
  stage.inbox.mails.filter((mail) => JSON.stringify(mail).includes(email));

test("asking many times at once makes one request, one event and one mail to the warehouse", async () => {
  const user = await addCustomer(stage);
  const [request, ...repeats] = await Promise.all([ask(user), ask(user), ask(user)]);
  await stage.deliverAfter(60);

  expect(repeats).toEqual([request, request]);
  expect(await listed("open", user)).toMatchObject([{ id: request.id, email: user.email }]);
  expect((await stage.operator("GET", "/events")).body.items).toMatchObject([
    { type: "user.deletion_requested" },
  ]);
  expect(mailsNaming(user)).toMatchObject([
    { recipients: [stage.warehouse.email], subject: "Data deletion request from Harbour Foods" },
  ]);
});

test("completing tells the person and erases them, and the company's records stay", async () => {
  const user = await addCustomer(stage, { email: "priya.nair@harbour.example" });
  const colleague = await addCustomer(stage, { code: user.code });
  const shipment = await user.request(await user.addBatch(), 10);
  await challenge(user);
  await login({ ...user, password: "wrong" });
  await stage.invite(user.email);
  await stage.call("POST", "/auth/password/forgot", { body: { email: user.email } });
  const { id: userId, passwordHash } = await stage.parts.db.User.findOne({
    where: { email: user.email },
  });
  const request = await ask(user);

  expect((await complete(request)).body).toMatchObject({ status: "done", email: null });
  expect(stage.inbox.mailsTo(user.email).at(-1).subject).toBe("Your Lotbay data has been deleted");
  const rows = await storedRows(stage);
  expect(JSON.stringify(rows)).not.toContain("priya");
  expect(JSON.stringify(rows)).not.toContain(passwordHash);
  expect(rows.password_tries).toEqual([]);
  expect(
    Object.keys(rows)
      .filter((table) => rows[table].some((row) => row.user_id === userId))
      .sort()
  ).toEqual(["activity_events", "deletion_requests", "shipment_requests"]);

  expect([await isSignedIn(user.token), (await login(user)).status]).toEqual([false, 401]);
  expect(await colleague.get(`/requests/${shipment.id}`)).toEqual({ ...shipment, raisedBy: null });
  expect((await stage.operator("GET", `/customers/${user.code}/users`)).body.items).toMatchObject([
    { email: colleague.email },
  ]);
  expect(
    (await stage.operator("PATCH", `/users/${userId}`, { body: { active: true } })).status
  ).toBe(404);
});

test("completing again answers the same and mails nothing", async () => {
  const user = await addCustomer(stage);
  const request = await ask(user);
  const { body: done } = await complete(request);

  expect((await complete(request)).body).toEqual(done);
  expect(stage.inbox.mailsTo(user.email)).toHaveLength(1);
  expect([await listed("open", user), await listed("done", user)]).toEqual([[], [done]]);
});

test("waiting and later notices to or about the person are dropped, but their order reaches the warehouse", async () => {
  const user = await addCustomer(stage);
  const batch = await user.addBatch();
  const [rejected, open] = [await user.request(batch, 1), await user.request(batch, 2)];
  await stage.act(rejected.dispatchId, "reject", { reason: "No truck" });
  await stage.call("POST", "/auth/password/forgot", { body: { email: user.email } });
  await complete(await ask(user));
  await stage.deliverAfter(300);
  await stage.act(open.dispatchId, "reject", { reason: "No truck" });
  await stage.deliverAfter(300);

  expect(mailsNaming(user)).toMatchObject([{ subject: "Your Lotbay data has been deleted" }]);
  expect(
    stage.inbox
      .mailsTo(stage.warehouse.email)
      .map(({ text }) => text)
      .join()
  ).toContain(open.dispatchId);
  expect((await storedRows(stage)).notices).toEqual([]);
});

test("an import passes the person over, and an invitation brings them back as a new user", async () => {
  const user = await addCustomer(stage);
  const { body: erased } = await complete(await ask(user));
  const folder = await mkdtemp(join(tmpdir(), "lotbay-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const sheet = join(folder, "customers.csv");
  await writeFile(
    sheet,
    `Customer code,Company name,Email\n${user.code},${user.companyName},${user.email.toUpperCase()}\n`
  );

  const { stdout } = await stage.lotbay("import", "customers", sheet, "--json");
  expect(JSON.parse(stdout)).toMatchObject({ invited: [], passedOver: [{ standing: "erased" }] });

  const marks = await stage.parts.db.ErasedEmail.count();
  const { body: added } = await stage.operator("POST", `/customers/${user.code}/users`, {
    body: { email: user.email },
  });
  await setPassword(linkToken(user.email), user.password);
  user.token = await signIn(user);
  expect(added.id).not.toBe(erased.userId);
  expect(await stage.parts.db.ErasedEmail.count()).toBe(marks - 1);
  expect(await user.get("/me")).toMatchObject({ email: user.email, deletionRequest: null });
});

test("while mail is down the request stays open, but a closed mailbox stops nothing", async () => {
  const user = await addCustomer(stage);
  const request = await ask(user);
  stage.inbox.state = "refusing";
  expect((await complete(request)).status).toBe(503);
  expect(await listed("open", user)).toHaveLength(1);

  stage.inbox.state = "working";
  stage.inbox.closedMailboxes.add(user.email);
  expect((await complete(request)).body.status).toBe("done");
  expect(JSON.stringify(await storedRows(stage))).not.toContain(user.email);
});
