import { afterAll, expect, test } from "vitest";
import { addCustomer } from "../../../../dev/testing/factories";
import { scratchSheets } from "../../../../dev/testing/sheets";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);
const sheets = scratchSheets();

const HEADER = "Customer code,Company,Email";

async function importCustomers(file, ...options) {
  const { exitCode, stdout } = await stage.lotbay(
    "import",
    "customers",
    file,
    "--json",
    ...options
  );
  return { exitCode, ...JSON.parse(stdout) };
}

test("200 invitations go in one command, and none in a dry run or a rerun", async () => {
  const lines = Array.from(
    { length: 100 },
    (_, n) => `00${n},Firm ${n},"a@firm${n}.example; Bo <B@firm${n}.example>"`
  );
  const file = sheets.csv(HEADER, ...lines);
  const mailed = () =>
    stage.inbox.mails.flatMap((mail) => mail.recipients).filter((to) => to.includes("@firm"));

  expect((await importCustomers(file, "--dry-run")).invited).toHaveLength(200);
  expect(mailed()).toEqual([]);
  expect(await importCustomers(file)).toMatchObject({ exitCode: 0, created: 100 });
  expect(await importCustomers(file)).toMatchObject({ exitCode: 0, created: 0, invited: [] });
  expect([mailed().length, new Set(mailed()).size]).toEqual([200, 200]);
  expect(stage.inbox.linkFor("b@firm99.example")).toContain("/set-password#token=");
});

test("invitations that could not be mailed fail the command, and go on the next run", async () => {
  const file = sheets.csv(HEADER, "LATE,Late Ltd,a@late.example");
  stage.inbox.state = "refusing";
  const first = await importCustomers(file);
  stage.inbox.state = "working";
  expect(first).toMatchObject({ exitCode: 1, failed: ["a@late.example"] });
  expect(await importCustomers(file)).toMatchObject({ exitCode: 0, invited: ["a@late.example"] });
});

test("an erased person is not brought back", async () => {
  const user = await addCustomer(stage);
  await stage.lotbay("deletions", "complete", (await user.post("/deletion-requests")).body.id);
  expect(
    await importCustomers(sheets.csv(HEADER, `${user.code},,${user.email.toUpperCase()}`))
  ).toMatchObject({
    invited: [],
    passedOver: [{ email: user.email, standing: "erased" }],
  });
  expect((await stage.lotbay("users", "list")).stdout).not.toContain(user.email);
});

test("every bad row is listed, and nobody is added or mailed", async () => {
  const { email } = await addCustomer(stage);
  const { errors } = await importCustomers(
    sheets.csv(
      HEADER,
      "GOOD,Good Ltd,a@good.example",
      "GOOD,Other Ltd,",
      "NAMELESS,,",
      "B,B Ltd,nobody",
      `D,D Ltd,${email}`
    )
  );
  expect(errors.map(({ field }) => field)).toEqual([
    'line 3, "Company"',
    "line 4",
    'line 5, "Email"',
    'line 6, "Email"',
  ]);
  expect((await stage.lotbay("customers", "list")).stdout).not.toContain("GOOD");
  expect(stage.inbox.mailsTo("a@good.example")).toEqual([]);
});
