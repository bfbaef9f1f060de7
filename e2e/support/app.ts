import { expect, type Locator, type Page } from "@playwright/test";
import type { Company, Stage } from "../../dev/stage";

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name): Locator =>
  scope.getByRole("button", { name, exact: true });
export const radio = (scope: Scope, name: Name): Locator =>
  scope.getByRole("radio", { name, exact: true });
export const tab = (scope: Scope, name: string): Locator => scope.getByRole("tab", { name });
export const heading = (scope: Scope, name: Name): Locator =>
  scope.getByRole("heading", { name, exact: true });
export const dialog = (page: Page): Locator => page.getByRole("dialog");

// Screens further back in the stack stay in the page, hidden.
export const field = (scope: Scope, label: string): Locator =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const words = (scope: Scope, text: Name): Locator =>
  scope.getByText(text).filter({ visible: true });

/** Opens the app as someone who signed in earlier. */
export async function openSignedIn(
  page: Page,
  { token }: { token: string },
  path = "/"
): Promise<void> {
  await page.addInitScript((value) => {
    if (window.name === value) return;
    window.name = value;
    localStorage.setItem("lotbay.token", value);
    localStorage.setItem("lotbay.signIn", value.slice(0, 8));
  }, token);
  await page.goto(path);
}

export async function enterPassword(
  page: Page,
  { email, password }: Pick<Company, "email" | "password">
): Promise<void> {
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}

/** Signs in from the Sign-in screen, with the code that is mailed. */
export async function signIn(
  page: Page,
  mailbox: Pick<Stage, "mailedCode">,
  user: Pick<Company, "email" | "password">
): Promise<void> {
  await enterPassword(page, user);
  await expect(heading(page, "Check your email")).toBeVisible();
  await field(page, "6-digit code").fill(mailbox.mailedCode(user.email));
}

/** Waits until the app has saved something that mentions `text` on the device. */
export async function untilSaved(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("lotbay.cache") ?? ""))
    .toContain(text);
}
