import { button, dialog, field, heading, openSignedIn, tab, words } from "./support/app";
import { expect, test } from "./support/fixtures";

const pane = (page) => page.getByRole("complementary");
const focused = (page) => page.locator(":focus");

test("every place has an address and a title, and back retraces them", async ({
  page,
  harbour,
}) => {
  const places = [
    ["Dashboard", "/", "Dashboard"],
    ["Inventory", "/inventory", "Inventory"],
    ["Statement", "/statement", "Stock statement"],
    ["Requests", "/requests", "Requests"],
    ["Invoices", "/invoices", "Invoices"],
    ["Profile", "/profile", "Profile"],
  ];
  async function expectPlace([name, path, title]) {
    await expect(page).toHaveURL(path);
    await expect(page).toHaveTitle(`${title} · Lotbay`);
    await expect(heading(page, title)).toBeVisible();
    await expect(tab(page, name)).toHaveAttribute("aria-selected", "true");
  }
  await openSignedIn(page, harbour);
  for (const place of places) {
    await tab(page, place[0]).click();
    await expectPlace(place);
  }
  for (const place of places.slice(0, -1).reverse()) {
    await page.goBack();
    await expectPlace(place);
  }
});

test("a detail opens beside its list, survives a reload, and closes", async ({ page, user }) => {
  const { dispatchId } = await user.request(await user.addBatch(), 5);
  await openSignedIn(page, user, "/requests");
  await button(page, /^Dispatch ID/).click();
  await expect(heading(pane(page), dispatchId)).toBeVisible();
  await page.reload();
  await expect(heading(pane(page), dispatchId)).toBeVisible();
  await expect(button(page, /^Dispatch ID/)).toHaveAttribute("aria-current", "true");
  await button(pane(page), "Close").click();
  await expect(page).toHaveURL("/requests");
  await expect(pane(page)).toBeHidden();
});

test("the keyboard walks a long table in order, with visible focus", async ({ page, harbour }) => {
  const { items } = await harbour.get("/batches");
  await openSignedIn(page, harbour, "/inventory");
  await button(page, new RegExp(items[0].lotNumber)).focus();
  for (const [index, { lotNumber }] of items.slice(1).entries()) {
    await page.keyboard.press(index % 2 ? "Tab" : "ArrowDown");
    await expect(focused(page)).toContainText(lotNumber);
    await expect(focused(page)).toBeInViewport();
  }
  await expect(focused(page)).toHaveCSS("outline-style", "solid");
  await page.keyboard.press("Enter");
  await expect(pane(page)).toContainText(items.at(-1).lotNumber);
  await expect(button(pane(page), "Close")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(focused(page)).toContainText(items.at(-1).lotNumber);
});

test("signing in and requesting need no mouse", async ({ page, stage, user }) => {
  await user.addBatch();
  async function tabTo(target) {
    await expect(target).toBeVisible();
    for (
      let presses = 0;
      presses < 25 && !(await target.evaluate((one) => one.matches(":focus")));
      presses++
    ) {
      await page.keyboard.press("Tab");
    }
    await expect(target).toBeFocused();
  }
  await page.goto("/requests/new");
  await tabTo(field(page, "Email"));
  await page.keyboard.type(`${user.email}\n`);
  await expect(field(page, "Password")).toBeFocused();
  await page.keyboard.type(`${user.password}\n`);
  await expect(field(page, "6-digit code")).toBeFocused();
  await page.keyboard.type(stage.mailedCode(user.email));

  await tabTo(button(page, /Choose a batch/));
  await page.keyboard.press("Enter");
  await expect(dialog(page)).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(dialog(page)).toBeHidden();
  await page.keyboard.press("Space");
  await tabTo(button(dialog(page), /Basmati/));
  await page.keyboard.press("Enter");
  await expect(dialog(page)).toBeHidden();
  await tabTo(field(page, "Cartons"));
  await page.keyboard.type("7");
  await tabTo(field(page, "Delivery address"));
  await page.keyboard.type("18 Mill Road");
  await tabTo(button(page, "Request 7 cartons"));
  await page.keyboard.press("Enter");
  await expect(words(page, "sent to the warehouse")).toBeVisible();
});

test("the sidebar asks before it leaves a half-filled form", async ({ page, user }) => {
  await openSignedIn(page, user);
  await button(page, "New request").click();
  await field(page, "Buyer").fill("Corner Market");
  await tab(page, "Invoices").click();
  await button(page, "Discard").click();
  await expect(heading(page, "Invoices")).toBeVisible();
});
