import { readFile } from "node:fs/promises";
import { button, dialog, openSignedIn, radio, words } from "./support/app";
import { expect, test } from "./support/fixtures";

async function exportAs(page, format) {
  const download = page.waitForEvent("download");
  await button(dialog(page), format).click();
  const file = await download;
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
}

test("an age bar opens exactly its batches", async ({ page, user }) => {
  await user.addBatch({ lotNumber: "FRESH" });
  await user.addBatch({ lotNumber: "GONE", inwardDate: "2020-01-01", dispatchedCartons: 100 });
  await user.request(await user.addBatch({ lotNumber: "STALE", inwardDate: "2020-01-01" }), 100);
  await openSignedIn(page, user);
  await button(page, "Stock statement").click();
  await expect(page.getByRole("main")).toContainText(
    "200cartons on hand now, reserved ones included"
  );
  await button(page, "Over 180 days 100 in 1 batch").click();
  await expect(button(page, /Lot /)).toHaveText([/STALE/]);
});

test("a period before history says so, and a reversed one is explained", async ({ page, user }) => {
  await user.addBatch();
  await openSignedIn(page, user, "/statement?from=2020-01-01&to=2020-01-31");
  await expect(words(page, /History starts on .* This period is before that\./)).toBeVisible();
  await page.goto("/statement?from=2020-02-01&to=2020-01-01");
  await expect(page.getByRole("alert")).toContainText("The end date is before the start date");
});

test("picked dates filter Inventory, both ends included", async ({ page, user }) => {
  const month = new Date().toLocaleDateString("sv", { timeZone: "Europe/London" }).slice(0, 7);
  for (const day of ["04", "05", "14", "15"])
    await user.addBatch({ lotNumber: `D${day}`, inwardDate: `${month}-${day}` });
  await openSignedIn(page, user, "/inventory");
  await button(page, "Dates").click();
  await button(page, "Pick dates").click();
  await button(page, "14").click();
  await button(page, "5").click();
  await button(page, "Apply").click();
  await expect(button(page, /Lot D/)).toHaveCount(2);
  await expect(button(page, /Lot D(05|14)/)).toHaveCount(2);
});

test("invoices open from the Dashboard, unpaid first", async ({ page, stage, user }) => {
  await stage.putInvoices(user.code, [
    { number: "INV-1", amount: "1200.10", issuedAt: "2026-01-01", paid: false },
    { number: "INV-2", amount: "5", issuedAt: "2026-02-01", paid: true },
  ]);
  await openSignedIn(page, user);
  await button(page, /2 invoices/).click();
  await expect(page.getByRole("main")).toContainText(/£1,200.10unpaid in all.*INV-1.*INV-2/);
  await radio(page, "Paid").click();
  await expect(words(page, /INV-/)).toHaveText(["INV-2"]);
});

test("an export downloads under the current filters, with no token in its address", async ({
  page,
  user,
}) => {
  await user.addBatch({ productName: "Crème fraîche" });
  await user.addBatch({ productName: "Peas" });
  await openSignedIn(page, user, "/inventory");
  await page.getByRole("searchbox").fill("creme");
  await expect(button(page, /Lot /)).toHaveCount(1);
  await button(page, "Export").click();

  const call = page.waitForRequest(/batches\.csv/);
  const { name, text } = await exportAs(page, /^CSV/);
  expect(name).toMatch(/^lotbay-inventory-[\d-]+\.csv$/);
  expect([text.includes("Crème fraîche"), text.includes("Peas")]).toEqual([true, false]);
  expect((await call).url()).not.toContain(user.token);
});

test("a statement that the PDF's font cannot set says so, and offers Excel", async ({
  page,
  user,
}) => {
  await user.addBatch({ productName: "静岡の緑茶" });
  await openSignedIn(page, user, "/statement");
  await button(page, "Export").click();
  const held = new Promise((resolve) => page.route("**/statement.pdf?*", resolve));
  await button(dialog(page), /^PDF/).click();
  await expect(words(page, "Preparing the file…")).toBeVisible();
  await (await held).continue();
  await expect(dialog(page).getByRole("alert")).toContainText(/font cannot show.*Excel/);
  expect((await exportAs(page, /^Excel/)).text).toMatch(/^PK/);
});
