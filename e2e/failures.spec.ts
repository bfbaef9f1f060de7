import { addCustomer } from "../dev/testing/factories";
import {
  button,
  dialog,
  field,
  heading,
  openSignedIn,
  radio,
  signIn,
  tab,
  untilSaved,
  words,
} from "./support/app";
import { expect, test } from "./support/fixtures";

async function fillForm(page, user) {
  const batch = await user.addBatch();
  await openSignedIn(page, user, `/batches/${batch.id}`);
  await button(page, "Request shipment").click();
  await field(page, "Cartons").fill("60");
  await field(page, "Delivery address").fill("18 Mill Road");
  return batch;
}

const loseNextReply = (page) =>
  page.route("**/api/requests", (route) => route.fetch().then(() => route.abort()), { times: 1 });
const quantities = async (user) =>
  (await user.get("/requests")).items.map(({ quantity }) => quantity);

test("a 409 says what remains, refreshes it, and keeps the form", async ({ page, user }) => {
  const batch = await fillForm(page, user);
  await user.request(batch, 97);
  await button(page, "Request 60 cartons").click();
  await expect(words(page, "Only 3 cartons remain").first()).toBeVisible();
  await expect(words(page, "Remaining: 3 cartons")).toBeVisible();
  await expect(field(page, "Delivery address")).toHaveValue("18 Mill Road");
});

test("a 5xx asks for another try, with the form as it was", async ({ page, user }) => {
  await fillForm(page, user);
  await page.route("**/api/requests", (route) => route.fulfill({ status: 502 }), { times: 1 });
  await button(page, "Request 60 cartons").click();
  await expect(page.getByRole("alert")).toContainText("Please try again");
  await button(page, "Request 60 cartons").click();
  await expect(heading(page, /^DSP-/)).toBeVisible();
});

test("part of a carton is refused beside the field, not read as another number", async ({
  page,
  user,
}) => {
  await fillForm(page, user);
  await field(page, "Cartons").fill("1.5");
  await button(page, "Send request").click();
  await expect(page.getByRole("alert")).toHaveText("Enter a whole number of cartons");
  expect(await quantities(user)).toEqual([]);
});

test("submit tapped twice on a slow link makes one request", async ({ page, user }) => {
  await fillForm(page, user);
  const held = new Promise((resolve) => page.route("**/api/requests", resolve, { times: 1 }));
  await button(page, "Request 60 cartons").dblclick();
  await (await held).continue();
  await expect(heading(page, /^DSP-/)).toBeVisible();
  expect(await quantities(user)).toEqual([60]);
});

for (const [resent, toast] of [
  ["60", /sent to the warehouse/],
  ["20", /had already gone through/],
]) {
  test(`after a lost reply, sending ${resent} shows the request that was made`, async ({
    page,
    user,
  }) => {
    await fillForm(page, user);
    await loseNextReply(page);
    await button(page, "Request 60 cartons").click();
    await expect(words(page, "Lotbay did not answer.")).toBeVisible();
    await expect(words(page, "Remaining: 40 cartons")).toBeVisible();

    await field(page, "Cartons").fill(resent);
    await button(page, `Request ${resent} cartons`).click();
    await expect(words(page, toast)).toBeVisible();
    await expect(button(page, /60 Cartons/)).toBeVisible();
    expect(await quantities(user)).toEqual([60]);
  });
}

test("leaving a half-filled form asks first, by its own button or the browser's", async ({
  page,
  user,
}) => {
  await fillForm(page, user);
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await expect(dialog(page)).toBeHidden();
  await page.goBack();
  await button(page, "Keep editing").click();
  await expect(field(page, "Cartons")).toHaveValue("60");
  await expect(page).toHaveURL(/requests\/new/);

  await page.goBack();
  await button(page, "Discard").click();
  await expect(button(page, "Request shipment")).toBeVisible();
  await expect(page).toHaveURL(/batches\/\d+$/);
});

test("an inactive user is returned to Sign-in, with nothing left on the device", async ({
  page,
  user,
  stage,
}) => {
  await openSignedIn(page, user);
  await untilSaved(page, user.email);
  await stage.deactivate(user.email);
  await tab(page, "Inventory").click();
  await expect(words(page, "You have been signed out.")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .not.toContain("lotbay.cache");
  expect(await page.evaluate(() => localStorage.getItem("lotbay.token"))).toBeNull();
});

test("a start with the API down shows the last lists and details, twice over", async ({
  page,
  user,
}) => {
  await user.request(await user.addBatch(), 5);
  await openSignedIn(page, user, "/requests");
  await untilSaved(page, "18 Mill Road");
  await page.route("**/api/**", (route) => route.fulfill({ status: 502 }));

  for (let starts = 0; starts < 2; starts++) {
    const savedBefore = await page.evaluate(() => localStorage.getItem("lotbay.cache"));
    await page.goto("/requests");
    await expect(words(page, /Offline\. Last updated \d\d:\d\d/)).toBeVisible();
    await button(page, /DSP-/).click();
    await expect(button(page, "Cancel request")).toBeDisabled();
    await expect(words(page, "Cancelling needs a connection.")).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem("lotbay.cache")))
      .not.toBe(savedBefore);
  }
});

test("saved content shows before any reply, and a time-out then says how old it is", async ({
  page,
  user,
}) => {
  await user.addBatch();
  await openSignedIn(page, user);
  await untilSaved(page, "availableCartons");
  await page.route("**/api/**", () => undefined);
  await page.reload();
  await expect(button(page, "100 Available cartons")).toBeVisible();
  await expect(words(page, /Last updated/)).toBeVisible({ timeout: 30_000 });
});

test("one user signs out mid-load, and nothing of theirs shows to the next", async ({
  page,
  context,
  user,
  stage,
}) => {
  await user.addBatch({ productName: "Secret Saffron" });
  const next = await addCustomer(stage, { companyName: "Meadow Dairy" });
  await openSignedIn(page, user, "/inventory");
  await untilSaved(page, "Secret Saffron");
  const held = new Promise((resolve) => page.route("**/api/batches?*", resolve, { times: 1 }));
  await page.getByRole("searchbox").fill("secret");
  const lateCall = await held;
  await tab(page, "Profile").click();
  await button(page, "Sign out").click();

  await signIn(page, stage, next);
  await expect(words(page, "Meadow Dairy")).toBeVisible();
  await lateCall.fulfill({ status: 401 });
  await context.setOffline(true);
  await tab(page, "Inventory").click();
  await expect(words(page, "Not available offline.")).toBeVisible();
  await expect(page.getByRole("searchbox")).toHaveValue("");
  expect(
    await page.evaluate(
      () => JSON.stringify([localStorage, sessionStorage]) + document.body.textContent
    )
  ).not.toContain("Saffron");
});

test("an approval appears by itself within 30 seconds", async ({ page, user, stage }) => {
  const { dispatchId } = await user.request(await user.addBatch(), 5);
  await page.clock.install();
  await openSignedIn(page, user, "/requests");
  await expect(button(page, /Pending/i)).toBeVisible();
  await stage.act(dispatchId, "approve");
  await page.clock.fastForward(30_000);
  await expect(button(page, /Approved/i)).toBeVisible();
});

test("filters and the scroll position survive going back", async ({ page, harbour }) => {
  await openSignedIn(page, harbour, "/inventory");
  await radio(page, "In stock").click();
  const { lotNumber } = (await harbour.get("/batches", { stock: "in" })).items[20];
  const row = button(page, new RegExp(lotNumber));
  await button(page, /Available/)
    .first()
    .hover();
  await page.mouse.wheel(0, 3_100);
  await row.click();
  await button(page, "Back").click();
  await expect(radio(page, "In stock")).toBeChecked();
  await expect(row).toBeInViewport();
  await tab(page, "Profile").click();
  await tab(page, "Inventory").click();
  await expect(row).toBeInViewport();
});

test("a search says when the other tab has the matches", async ({ page, harbour }) => {
  const [{ dispatchId }] = (await harbour.get("/requests", { status: "rejected" })).items;
  await openSignedIn(page, harbour, "/requests");
  await page.getByRole("searchbox").fill(dispatchId);
  await button(page, "Show Past (1)").click();
  await expect(button(page, new RegExp(dispatchId))).toBeVisible();
});

for (const [timezoneId, locale, day, count] of [
  ["America/Vancouver", "en-US", "Mar 1, 2026", "123,456"],
  ["Pacific/Auckland", "de-DE", "1. März 2026", "123.456"],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, locale });
    test("a date stays its day, in the device's own spelling", async ({ page, user }) => {
      await user.addBatch({ inwardDate: "2026-03-01", totalCartons: 123_456 });
      await openSignedIn(page, user, "/inventory");
      await button(page, new RegExp(`Inward ${day} ${count} Available`)).click();
      await expect(page.getByRole("main")).toContainText(`Inward date${day}`);
    });
  });
}

test("after a lost reply, even an untouched form warns before it is left", async ({
  page,
  user,
}) => {
  const { id } = await user.request(await user.addBatch(), 10);
  await openSignedIn(page, user, `/requests/new?again=${id}`);
  await loseNextReply(page);
  await button(page, "Request 10 cartons").click();
  await expect(words(page, "cannot make a second request")).toBeVisible();
  await button(page, "Close").click();
  await expect(dialog(page)).toContainText("The warehouse may already have this request");
});

test("scrolling during a refresh does not leave old counts on show", async ({
  page,
  stage,
  user,
}) => {
  const report = (totalCartons) =>
    stage.reportStock(
      user.code,
      Array.from({ length: 40 }, (_, lot) => ({ productName: `Rice ${lot}`, totalCartons }))
    );
  await report(111);
  await openSignedIn(page, user, "/inventory");
  await untilSaved(page, "Rice 39");
  await report(777);
  const held = new Promise((resolve) => page.route("**/api/batches?*", resolve, { times: 1 }));
  await page.reload();
  await button(page, /111 Available/)
    .first()
    .hover();
  await page.mouse.wheel(0, 9_000);
  await expect(button(page, "Load more")).toBeInViewport();
  await (await held).continue();
  await expect(button(page, /111 Available/)).toHaveCount(0);
  await expect(button(page, /^Rice 9 .* 777 Available/)).toBeVisible();
});

test("the form says how old Remaining is when it could not be refreshed", async ({
  page,
  user,
}) => {
  await user.addBatch();
  await page.route("**/api/batches/*", (route) => route.fulfill({ status: 500 }));
  await openSignedIn(page, user, "/inventory");
  await button(page, /Lot /).click();
  await button(page, "Request shipment").click();
  await expect(words(page, /Remaining: 100 cartons\sLast updated \d\d:\d\d/)).toBeVisible();
});
