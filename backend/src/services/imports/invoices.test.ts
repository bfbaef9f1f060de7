import { afterAll, expect, test } from "vitest";
import { addCustomer } from "../../../../dev/testing/factories";
import { scratchSheets } from "../../../../dev/testing/sheets";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);
const sheets = scratchSheets();

const importFor = (user, ...lines) =>
  stage.lotbay(
    "import",
    "invoices",
    sheets.csv("Invoice No,Date,Amount,Paid", ...lines),
    "--customer",
    user.code
  );

test("invoices are added, updated by number and withdrawn", async () => {
  const user = await addCustomer(stage);
  await importFor(
    user,
    "A1,2026-01-05,0.10,",
    "A2,2026-01-06,0.2,",
    "A2,2026-01-06,0.20,",
    "A3,2026-01-07,99,"
  );
  expect((await user.get("/invoices")).unpaidTotal).toBe("99.30");
  const { stdout } = await importFor(user, "A1,2026-01-05,0.10,", "a3,2026-01-07,99,x");
  expect(stdout).toMatch(new RegExp(`${user.code} +0 +1 +1`));
  expect((await user.get("/invoices")).unpaidTotal).toBe("0.30");
  await stage.lotbay("invoices", "withdraw", "A1", "--customer", user.code);
  expect(await user.get("/dashboard")).toMatchObject({ invoiceCount: 2, unpaidInvoiceCount: 1 });
});

test.each([
  [["A1,2026-01-05,10,"], "line 3: A1 was paid, but its paid cell is empty"],
  [["A2,2026-01-05,21,"], 'line 3, "Invoice No": Invoice A2 is given twice'],
])("%j changes nothing", async (lines, cause) => {
  const user = await addCustomer(stage);
  await importFor(user, "A1,2026-01-05,10,yes");
  expect((await importFor(user, "A2,2026-01-05,20,", ...lines)).stderr).toContain(cause);
  expect(await user.get("/dashboard")).toMatchObject({ invoiceCount: 1, unpaidInvoiceCount: 0 });
});
