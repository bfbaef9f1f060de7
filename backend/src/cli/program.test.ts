import { afterAll, expect, test } from "vitest";
import { addCustomer } from "../../../dev/testing/factories";
import { scratchSheets } from "../../../dev/testing/sheets";
import { openTestStage } from "../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);
const sheets = scratchSheets();
const user = await addCustomer(stage);
const batch = await user.addBatch({ productName: "Peas", lotNumber: "L1" });
const { dispatchId } = await user.approved(batch, 10, { buyerName: "Nord\u202e\nLtd" });
await user.addBatch({ productName: "Peas", lotNumber: "L1", onHandCartons: 90 });

async function helpPages(...command) {
  const { exitCode, stdout } = await stage.lotbay(...command, "--help");
  const listed =
    /^Commands:\n(.+\n)+/m.exec(stdout)?.[0].match(/(?<=^ {2})(?!help)[a-z-]+/gm) ?? [];
  const below = await Promise.all(listed.map((name) => helpPages(...command, name)));
  return [{ name: ["lotbay", ...command].join(" "), exitCode, stdout }, ...below.flat()];
}

test("every command's help has --json and an example of that command", async () => {
  const pages = await helpPages();
  expect(pages.map(({ name }) => name)).toContain("lotbay import decisions");
  for (const { name, exitCode, stdout } of pages) {
    expect(exitCode, name).toBe(0);
    expect(stdout, name).toContain("--json");
    expect(stdout, name).toMatch(new RegExp(`Examples?:\n  ${name}`));
  }
});

test.each(["customers", "users", "keys", "requests", "reports", "deletions"])(
  "%s list prints JSON",
  async (group) => {
    const { items } = JSON.parse((await stage.lotbay(group, "list", "--json")).stdout);
    expect(items).toHaveLength({ reports: 2, deletions: 0 }[group] ?? 1);
  }
);

test.each([
  [`requests dispatch ${dispatchId} --quantity 10`, /counted twice\.\nAdd --at /],
  [`requests dispatch ${dispatchId} --quantity 10 --at teatime`, /^--at: Give a real time/],
  [`requests dispatch ${dispatchId} --quantity 10 --at 2020-01-01`, /^--at: That is before/],
  [`requests dispatch ${dispatchId} --quantity 11`, /^--quantity: Dispatch at most/],
  [`requests dispatch ${dispatchId} --quantity 1.5`, /--quantity.*whole number/],
  [`requests reject ${dispatchId}`, /--reason/],
  ["requests show DSP-999999", /lotbay requests list/],
  ["requests list --status open", /^--status: /],
  ["requests list --customer NOBODY", /lotbay customers list/],
  ["requests list --warehouse SOUTH", /--warehouse: NORTH/],
  ["requests export open.pdf", /\.xlsx or \.csv/],
  ["reports withdraw 999", /lotbay reports list/],
  ["keys revoke first", /lotbay keys list/],
  ["deletions complete 999", /lotbay deletions list/],
  ["users unlock nobody@harbour.example", /lotbay users list/],
  ["customers add NEW --name=", /^--name: /],
  [
    "warehouses add S --name S --email s@s.example --time-zone Mars --currency pounds",
    /^--time-zone: .*\n--currency: /,
  ],
  ["import stock absent.csv --as-of yesterday", /^--as-of: /],
  ["import stock absent.csv --as-of now", /There is no file .*absent\.csv/],
  ["import stock absent.csv --as-of now --complete --partial", /--complete.*--partial/],
  ["import stok", /Did you mean stock/],
])("lotbay %s fails in the command's own words", async (line, advice) => {
  const args = line.split(" ");
  expect(await stage.lotbay(...args)).toEqual({
    exitCode: 1,
    stdout: "",
    stderr: expect.stringMatching(advice),
  });
  expect(JSON.parse((await stage.lotbay(...args, "--json")).stdout).detail).toMatch(advice);
});

test("a table lines up, and neither a customer's text nor a file's can steer the terminal", async () => {
  const [header, row] = (await stage.lotbay("requests", "list")).stdout.split("\n");
  expect(row.slice(header.indexOf("Buyer"))).toBe("Nord Ltd");

  const file = sheets.csv("Product,Qty", "Peas,\u001b[2J\u009b5");
  const { stdout, stderr } = await stage.lotbay(
    "import",
    "stock",
    file,
    "--customer",
    user.code,
    "--as-of",
    "now",
    "--json"
  );
  expect(stderr).toContain('"[2J5" is not a number');
  expect(stdout).toContain("\\u001b[2J\\u009b5");
});
