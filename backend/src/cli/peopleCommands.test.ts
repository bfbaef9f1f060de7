import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { SAMPLE_WAREHOUSE } from "../../../dev/sample/people";
import { addCustomer } from "../../../dev/testing/factories";
import { signInSteps, statusesOfBurst } from "../../../dev/testing/signIn";
import { openTestStage } from "../../../dev/testing/testStage";
import { addWarehouse } from "../services/warehouses";

const folder = await mkdtemp(join(tmpdir(), "lotbay-"));
const logFile = join(folder, "commands.log");
const stage = await openTestStage({ COMMAND_LOG_FILE: logFile });
afterAll(() => Promise.all([stage.close(), rm(folder, { recursive: true })]));
await addWarehouse(stage.parts, { ...SAMPLE_WAREHOUSE, code: "SOUTH" });
const { login, signIn, linkToken, setPassword, isSignedIn } = signInSteps(stage);

const run = (line, warehouse = "NORTH") =>
  stage.lotbay(...line.split(" "), "--warehouse", warehouse);

async function printed(line) {
  const { stdout, ...rest } = await run(line);
  expect(rest).toEqual({ exitCode: 0, stderr: "" });
  return stdout.trim();
}

test("the command takes a user from invitation to erasure, and logs each step without their address", async () => {
  const user = { email: "priya@kestrel.example", password: "a quiet loading bay" };
  const { email } = user;
  const state = async () => (await printed("users list --customer kestrel")).split(/\s+/).at(-1);
  expect(await printed("customers add KESTREL --name Kestrel")).toBe(
    "Customer KESTREL is Kestrel."
  );
  expect(await printed("customers list")).toMatch(/^KESTREL +Kestrel +\d{4}-/m);

  expect(await printed(`users invite ${email.toUpperCase()} --customer KESTREL`)).toBe(
    `Mailed an invitation to ${email}.`
  );
  expect(await state()).toBe("invited");
  await setPassword(linkToken(email), user.password);
  expect(await state()).toBe("active");

  await statusesOfBurst(10, () => login({ email, password: "wrong" }));
  expect((await login(user)).status).toBe(423);
  await printed(`users unlock ${email}`);
  const token = await signIn(user);
  await printed(`users sign-out ${email}`);
  expect(await isSignedIn(token)).toBe(false);

  const { id } = JSON.parse(await printed(`users deactivate ${email} --json`));
  expect([await state(), (await login(user)).status]).toEqual(["deactivated", 401]);
  await printed(`users activate ${email}`);
  expect(await printed(`users invite ${email} --json`)).not.toContain(linkToken(email));
  expect(stage.inbox.mailsTo(email).at(-1).subject).toBe("Set a new Lotbay password");

  const { body: deletion } = await stage.call("POST", "/deletion-requests", {
    token: await signIn(user),
  });
  expect(await printed("deletions list")).toMatch(
    new RegExp(`^${deletion.id} +KESTREL +${email}`, "m")
  );
  await printed(`deletions complete ${deletion.id}`);
  expect(await printed("deletions list")).toBe("No deletion request is open.");
  expect(await printed("users list --customer KESTREL")).toContain("No users yet");

  const log = await readFile(logFile, "utf8");
  expect(log).toContain(`"action":"users deactivate","resultId":"${id}"`);
  expect(log).toContain("deletions complete");
  expect(log).not.toMatch(/priya/i);
});

test("someone who can no longer sign in can still be erased", async () => {
  const { email } = await addCustomer(stage);
  await stage.deactivate(email);
  const [, next] = /run: lotbay (.*)/.exec(await printed(`deletions add ${email}`));

  expect(JSON.parse(await printed(`${next} --json`))).toMatchObject({
    status: "done",
    email: null,
  });
  expect(stage.inbox.mailsTo(email)).toMatchObject([
    { subject: "Your Lotbay data has been deleted" },
  ]);
});

test("another warehouse's people are out of reach", async () => {
  const user = await addCustomer(stage);
  const { body: deletion } = await user.post("/deletion-requests");
  const changes = ["invite", "deactivate", "activate", "unlock", "sign-out"].map(
    (verb) => `users ${verb} ${user.email}`
  );

  for (const line of [
    ...changes,
    `deletions add ${user.email}`,
    `deletions complete ${deletion.id}`,
  ]) {
    expect(await run(line, "SOUTH")).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("There is no such"),
    });
  }
  for (const list of ["customers", "users", "deletions"]) {
    expect(JSON.parse((await run(`${list} list --json`, "SOUTH")).stdout)).toEqual({ items: [] });
  }
  expect(await isSignedIn(user.token)).toBe(true);
});

test.each([
  ["users invite new@harbour.example", "For a new one, add --customer CODE."],
  ["users invite new@harbour.example --customer NOBODY", "There is no customer with that code"],
  ["users invite a@harbour.example,b@harbour.example", "Enter a valid email"],
  ["deletions complete first", "There is no such deletion request"],
])("lotbay %s fails and says why", async (line, reason) => {
  expect(await run(line)).toEqual({
    exitCode: 1,
    stdout: "",
    stderr: expect.stringContaining(reason),
  });
});
