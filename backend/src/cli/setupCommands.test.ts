import { afterAll, expect, test } from "vitest";
import { advance } from "../../../dev/testing/factories";
import { openTestStage } from "../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);

const run = (line) => stage.lotbay(...line.split(" "));
const json = async (line) => JSON.parse((await run(`${line} --json`)).stdout);
const statusWith = async (token) => (await stage.operator("GET", "/customers", { token })).status;
const DETAILS =
  "--name Southgate --email desk@south.example --time-zone Asia/Kolkata --currency inr";

test("keys are shown once, work side by side, record their last use, and are revoked at once", async () => {
  const keys = (line) => json(`keys ${line} --warehouse NORTH`);
  const { id, apiKey } = await keys("add --label ERP");
  const listed = async () => (await keys("list")).items.find((key) => key.id === id);
  expect(await listed()).toEqual({
    id,
    label: "ERP",
    ending: apiKey.slice(-4),
    createdAt: expect.any(String),
    lastUsedAt: null,
    revokedAt: null,
  });
  expect((await run("keys list --warehouse NORTH")).stdout).toMatch(/ERP .* never$/m);

  stage.setTime(new Date("2031-03-01T09:00:00Z"));
  expect([await statusWith(stage.apiKey), await statusWith(apiKey)]).toEqual([200, 200]);
  advance(stage, 3_600);
  await statusWith(apiKey);
  expect((await listed()).lastUsedAt).toContain("2031-03-01T10:");

  const revoked = await keys(`revoke ${id}`);
  expect([await statusWith(stage.apiKey), await statusWith(apiKey)]).toEqual([200, 401]);
  expect(await keys(`revoke ${id}`)).toEqual(revoked);
});

test("a second warehouse gets a key of its own, and commands must then name one", async () => {
  const added = await json(`warehouses add SOUTH ${DETAILS}`);
  expect(added).toEqual({ code: "SOUTH", apiKey: expect.stringMatching(/^lotbay_[\w-]{43}$/) });
  expect(await statusWith(added.apiKey)).toBe(200);
  expect(await run("keys list")).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("--warehouse: NORTH, SOUTH"),
  });
  expect((await json("keys list --warehouse south")).items).toHaveLength(1);

  expect(await run("keys revoke 1 --warehouse SOUTH")).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("There is no such key"),
  });
  expect(await statusWith(stage.apiKey)).toBe(200);
});

test.each([
  ["north", "", "There is already a warehouse north"],
  ["EAST", " --time-zone Mars/Olympus", "Use an IANA time zone"],
  ["EAST", " --currency pounds", "Use a three-letter currency code"],
  ["EAST", " --email desk", "Enter a valid email"],
])("warehouses add %s%s fails and says why", async (code, change, reason) => {
  expect(await run(`warehouses add ${code} ${DETAILS}${change}`)).toEqual({
    exitCode: 1,
    stdout: "",
    stderr: expect.stringContaining(reason),
  });
});

test("mail test sends a mail, or gives the mail server's reason", async () => {
  expect(await json("mail test me@north.example")).toEqual({ sentTo: "me@north.example" });
  expect(stage.inbox.mails).toMatchObject([
    { recipients: ["me@north.example"], subject: "Lotbay can send mail" },
  ]);

  stage.inbox.closedMailboxes.add("me@north.example");
  expect(await run("mail test me@north.example")).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/no such mailbox.*Check SMTP_URL/),
  });
});
