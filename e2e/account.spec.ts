import {
  button,
  dialog,
  enterPassword,
  field,
  heading,
  openSignedIn,
  radio,
  signIn,
  tab,
  words,
} from "./support/app";
import { expect, test } from "./support/fixtures";

const onDashboard = (page) => expect(heading(page, "Dashboard")).toBeVisible();

test("an invited person sets a password and signs in", async ({ page, stage, user }) => {
  const invited = { email: `new-${user.email}`, password: "a quiet loading bay" };
  await stage.lotbay("users", "invite", invited.email, "--customer", user.code);
  const { pathname, hash } = new URL(stage.inbox.linkFor(invited.email));
  await page.goto(pathname + hash);

  await field(page, "New password").fill("password1234");
  await button(page, "Set password").click();
  await expect(page.getByRole("alert")).toContainText(/common|easy/);
  await field(page, "New password").fill(invited.password);
  await button(page, "Set password").click();
  await expect(words(page, "Your password is set.")).toBeVisible();
  await signIn(page, stage, invited);
  await onDashboard(page);
});

test("a link opened while signed out continues after sign-in, across a reload", async ({
  page,
  stage,
  user,
}) => {
  const request = await user.request(await user.addBatch(), 5);
  await page.goto(`/requests/${request.id}`);
  await enterPassword(page, user);
  await expect(heading(page, "Check your email")).toBeVisible();
  await page.reload();
  await field(page, "6-digit code").fill(stage.mailedCode(user.email).replace(/^.../, "$& "));
  await expect(heading(page, request.dispatchId)).toBeVisible();
  await expect(page).toHaveTitle(`${request.dispatchId} · Lotbay`);
  await button(page, "Back").click();
  await onDashboard(page);
});

test("a link cannot lead away from the app after sign-in", async ({ page, stage, user }) => {
  await page.goto("/sign-in?next=//127.0.0.1:9/");
  await signIn(page, stage, user);
  await onDashboard(page);
});

test("five wrong codes lead back to Sign-in", async ({ page, stage, user }) => {
  await page.goto("/");
  await enterPassword(page, user);
  await expect(heading(page, "Check your email")).toBeVisible();
  const wrong = stage.mailedCode(user.email) === "000000" ? "111111" : "000000";
  for (const left of ["4 tries", "3 tries", "2 tries", "1 try", "Too many wrong codes"]) {
    await field(page, "6-digit code").fill(wrong);
    await expect(words(page, left)).toBeVisible();
  }
  await expect(page).toHaveURL("/sign-in");
  await expect(field(page, "Email")).toHaveValue(user.email);
});

test("the code's timers are right after time away, and a resent code works", async ({
  page,
  stage,
  user,
}) => {
  await page.clock.install();
  await page.goto("/");
  await enterPassword(page, user);
  await expect(words(page, /Resend code in \d+ s/)).toBeVisible();
  await page.clock.fastForward(125_000);
  await expect(words(page, /Code expires in 2:[3-5]\d/)).toBeVisible();

  await stage.parts.db.Challenge.update({ sentAt: new Date(Date.now() - 125_000) }, { where: {} });
  await button(page, "Resend code").click();
  await expect(words(page, "Enter the new code")).toBeVisible();
  await field(page, "6-digit code").fill(stage.mailedCode(user.email));
  await onDashboard(page);
});

test("a locked account says so", async ({ page, stage, user }) => {
  const body = { email: user.email, password: "wrong" };
  for (let tries = 0; tries < 10; tries++) await stage.call("POST", "/auth/login", { body });
  await page.goto("/");
  await enterPassword(page, user);
  await expect(page.getByRole("alert")).toContainText("This account is locked");
});

test("a shared computer keeps nothing, unless asked to", async ({ page, context, stage, user }) => {
  await page.goto("/");
  await signIn(page, stage, user);
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem("lotbay.cache") ?? ""))
    .toContain(user.email);
  await page.reload();
  await onDashboard(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/token|cache/);

  await tab(page, "Profile").click();
  await button(page, "Sign out").click();
  await page.getByRole("checkbox", { name: "Keep me signed in on this computer" }).click();
  await signIn(page, stage, user);
  await onDashboard(page);
  const otherTab = await context.newPage();
  await otherTab.goto("/profile");
  await button(otherTab, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
});

test("a forgotten password is reported to the warehouse", async ({ page, stage, user }) => {
  await page.goto("/forgot-password");
  await field(page, "Email").fill(user.email);
  await button(page, "Tell my warehouse").click();
  await expect(words(page, "your warehouse has been told")).toBeVisible();
  await expect
    .poll(() =>
      stage.inbox.mailsTo(stage.warehouse.email).some(({ text }) => text.includes(user.email))
    )
    .toBe(true);
});

test("Profile changes the password, the mail preference and the appearance", async ({
  page,
  stage,
  user,
}) => {
  await openSignedIn(page, user, "/profile");
  await button(page, "Change password").click();
  await field(page, "Current password").fill("not the password");
  await field(page, "New password").fill("a quiet loading bay");
  await button(page, "Change password").click();
  await expect(page.getByRole("alert")).toHaveText("That is not your current password");
  await field(page, "Current password").fill(user.password);
  await button(page, "Change password").click();
  await expect(words(page, "Your password is changed.")).toBeVisible();
  expect((await stage.call("POST", "/auth/login", { body: user })).status).toBe(401);

  await button(page, "Email updates Important").click();
  await radio(page, /^None/).click();
  await button(page, "Appearance System").click();
  await radio(page, /^Dark/).click();
  await page.reload();
  await expect(button(page, "Email updates None")).toBeVisible();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(13, 17, 23)");
});

test("a deletion request is confirmed and stays on show, and signing out everywhere does", async ({
  page,
  stage,
  user,
}) => {
  const otherDevice = await stage.addCompany(user);
  await openSignedIn(page, user, "/profile");
  await button(page, "Request data deletion").click();
  await expect(dialog(page)).toContainText("stock and shipment records stay");
  await button(page, "Request deletion").click();
  await expect(words(page, "Data deletion requested")).toBeVisible();

  await button(page, "Sign out everywhere").click();
  await button(page, "Sign out all").click();
  await expect(button(page, "Sign in")).toBeVisible();
  expect((await stage.call("GET", "/me", { token: otherDevice })).status).toBe(401);
});
