import {
  button,
  dialog,
  enterPassword,
  field,
  openSignedIn,
  radio,
  signIn,
  tab,
  words,
} from "./support/app";
import { expect, test } from "./support/fixtures";

const MOMENT = /\d+ \w+ \d{4}, \d\d:\d\d/;
const step = (page, title) =>
  page.getByRole("listitem").filter({ hasText: new RegExp(`^.?${title}`) });
const listed = (page) => button(page, /Lot /);

test("1. a wrong password shows an error, and no code screen", async ({ page, user, stage }) => {
  await page.goto("/");
  await enterPassword(page, { ...user, password: "not the password" });
  await expect(page.getByRole("alert")).toContainText("Wrong email or password");
  await expect(page).toHaveURL("/sign-in");
  expect(stage.inbox.mailsTo(user.email)).toEqual([]);
});

test("2. the right code opens a Dashboard that matches the database", async ({
  page,
  user,
  stage,
}) => {
  const rice = await user.addBatch({ totalCartons: 1_500, dispatchedCartons: 20 });
  await user.approved(await user.addBatch({ productName: "Peas" }), 5);
  await user.request(rice, 30);
  await user.request(rice, 10);
  await stage.putInvoices(
    user.code,
    [true, false, false].map((paid, number) => ({
      number: `${number}`,
      amount: "1",
      issuedAt: "2026-01-01",
      paid,
    }))
  );

  await page.goto("/");
  await signIn(page, stage, user);
  for (const card of [
    "1,535 Available cartons",
    "2 Products",
    "2 Pending",
    "1 Approved",
    "0 Dispatched",
    /3 invoices 2 unpaid/i,
  ]) {
    await expect(button(page, card)).toBeVisible();
  }
});

test("3. a new customer sees zeros and the empty messages", async ({ page, user }) => {
  await openSignedIn(page, user);
  await expect(button(page, "0 Available cartons")).toBeVisible();
  await expect(button(page, "0 Products")).toBeVisible();
  await expect(words(page, "No stock recorded yet by your warehouse.")).toBeVisible();
  await tab(page, "Inventory").click();
  await expect(words(page, "No batches match.")).toBeVisible();
  await expect(words(page, "No stock recorded yet by your warehouse.")).toBeVisible();
});

test("4. 100 less 20 dispatched and 30 pending leaves 50, and 51 is blocked", async ({
  page,
  user,
}) => {
  await user.request(await user.addBatch({ dispatchedCartons: 20 }), 30);
  await openSignedIn(page, user, "/inventory");
  await listed(page).click();
  await button(page, "Request shipment").click();
  await expect(words(page, "Remaining: 50 cartons")).toBeVisible();

  await field(page, "Cartons").fill("51");
  await expect(page.getByRole("alert")).toHaveText("Only 50 cartons remain");
  await expect(button(page, "Request 51 cartons")).toBeDisabled();
  await button(page, "One fewer").click();
  await expect(button(page, "Request 50 cartons")).toBeEnabled();
});

test("5. a request for 10 is pending under Ongoing, timestamped and counted", async ({
  page,
  user,
}) => {
  await user.addBatch();
  await openSignedIn(page, user);
  await expect(button(page, "0 Pending")).toBeVisible();
  await button(page, "New request").click();
  await button(page, /Choose a batch/).click();
  await listed(dialog(page)).click();
  await expect(dialog(page)).toBeHidden();
  await field(page, "Cartons").fill("10");
  await field(page, "Delivery address").fill("18 Mill Road");
  await button(page, "Request 10 cartons").click();

  await expect(words(page, /DSP-\d+ sent to the warehouse/)).toBeVisible();
  await expect(step(page, "Requested")).toContainText(MOMENT);
  await button(page, "Back").click();
  await button(page, "1 Pending").click();
  await expect(radio(page, "Ongoing (1)")).toBeChecked();
  await expect(listed(page)).toContainText(/Pending10Cartons/);
});

test("6. cancelling with a note moves it to Past, and Remaining rises", async ({ page, user }) => {
  await user.request(await user.addBatch(), 30);
  await openSignedIn(page, user, "/requests");
  await listed(page).click();
  await button(page, "Cancel request").click();
  await field(page, "Note for the warehouse").fill("Plan changed");
  await button(dialog(page), "Cancel request").click();
  await expect(words(page, /Cancelled by your company/)).toBeVisible();

  await button(page, "Back").click();
  await expect(words(page, "No ongoing requests.")).toBeVisible();
  await radio(page, "Past (1)").click();
  await listed(page).filter({ hasText: "Cancelled" }).click();
  await expect(words(page, "Plan changed")).toBeVisible();
  await button(page, "Request again").click();
  await expect(words(page, "Remaining: 100 cartons")).toBeVisible();
});

test("7. once approved, Cancel is hidden and a forced cancel is refused", async ({
  page,
  user,
  stage,
}) => {
  const request = await user.request(await user.addBatch(), 10);
  await openSignedIn(page, user, `/requests/${request.id}`);
  await button(page, "Cancel request").click();
  await stage.act(request.dispatchId, "approve");
  await button(dialog(page), "Cancel request").click();

  await expect(words(page, "This request is no longer pending")).toBeVisible();
  await expect(step(page, "Approved")).toContainText(MOMENT);
  await expect(button(page, "Cancel request")).toHaveCount(0);
});

test("8. a rejection shows its reason, and the Dashboard counts it", async ({
  page,
  user,
  stage,
}) => {
  const { dispatchId } = await user.request(await user.addBatch(), 10);
  await openSignedIn(page, user);
  await expect(button(page, "0 Rejected")).toBeVisible();
  await stage.act(dispatchId, "reject", { reason: "No slot <b>on Friday</b>" });

  await button(page, "Refresh").click();
  await expect(button(page, "1 Rejected")).toBeVisible();
  await button(page, /^Rejected DSP/).click();
  await expect(words(page, "No slot <b>on Friday</b>")).toBeVisible();
});

test("9. a dispatch of 8 of 10 shows on the request and the batch", async ({
  page,
  user,
  stage,
}) => {
  const request = await user.approved(await user.addBatch({ dispatchedCartons: 20 }), 10);
  await stage.act(request.dispatchId, "dispatch", { quantity: 8, destination: "Riverside depot" });
  await openSignedIn(page, user, `/requests/${request.id}`);
  await expect(step(page, "Dispatched")).toContainText("8 cartons to Riverside depot");
  await listed(page).click();
  await expect(page.getByRole("main")).toContainText("72Available0Reserved28Dispatched100Total");
});

test("10. Out of stock lists only batches with none available", async ({ page, user }) => {
  await user.addBatch({ lotNumber: "FREE" });
  await user.addBatch({ lotNumber: "GONE", dispatchedCartons: 100 });
  await user.request(await user.addBatch({ lotNumber: "HELD" }), 100);
  await openSignedIn(page, user, "/inventory");
  await expect(listed(page)).toHaveCount(3);
  await radio(page, "Out of stock").click();
  await expect(listed(page)).toHaveCount(2);
  await expect(button(page, /Lot (GONE|HELD) .* 0 Available/)).toHaveCount(2);
});

test("11. a buyer's name finds only their requests, in both tabs", async ({ page, user }) => {
  const batch = await user.addBatch();
  for (const buyerName of ["Station Café", "Corner Market"]) {
    await user.request(batch, 1, { buyerName });
    await user.post(`/requests/${(await user.request(batch, 2, { buyerName })).id}/cancel`);
  }
  await openSignedIn(page, user, "/requests");
  await page.getByRole("searchbox").fill("cafe");
  await expect(listed(page)).toHaveText([/Pending.*Station Café/]);
  await radio(page, "Past (1)").click();
  await expect(listed(page)).toHaveText([/Cancelled.*Station Café/]);
});

test("12. in airplane mode the lists show with a banner, and nothing is sent", async ({
  page,
  context,
  user,
}) => {
  await user.request(await user.addBatch(), 5);
  await openSignedIn(page, user, "/requests");
  await expect(listed(page)).toBeVisible();
  await tab(page, "Inventory").click();
  await expect(button(page, /95 Available/)).toBeVisible();

  await context.setOffline(true);
  for (const name of ["Requests", "Inventory"]) {
    await tab(page, name).click();
    await expect(words(page, /Last updated \d\d:\d\d/)).toBeVisible();
    await expect(listed(page)).toBeVisible();
  }
  await listed(page).click();
  await button(page, "Request shipment").click();
  await field(page, "Cartons").fill("10");
  await field(page, "Delivery address").fill("18 Mill Road");
  await expect(button(page, "Request 10 cartons")).toBeDisabled();
  await expect(words(page, "Sending needs a connection.")).toBeVisible();

  await context.setOffline(false);
  await expect(button(page, "Request 10 cartons")).toBeEnabled();
  expect((await user.get("/requests")).items).toHaveLength(1);
});
