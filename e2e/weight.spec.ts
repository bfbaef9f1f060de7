import { gzipSync } from "node:zlib";
import budget from "../frontend/budget.json" with { type: "json" };
import { button } from "./support/app";
import { expect, test } from "./support/fixtures";

test("all that Sign-in loads stays within its budget", async ({ page }) => {
  const responses = [];
  page.on("response", (response) => responses.push(response));
  await page.goto("/", { waitUntil: "networkidle" });
  await expect(button(page, "Sign in")).toBeEnabled();

  const bytes = { script: 0, all: 0 };
  for (const response of responses) {
    const { length } = gzipSync(await response.body(), { level: 9 });
    bytes.all += length;
    if (response.request().resourceType() === "script") bytes.script += length;
  }
  console.log(`Gzipped bytes for Sign-in: ${JSON.stringify(bytes)}`);
  expect(bytes.script).toBeLessThanOrEqual(budget.signInScriptGzipped);
  expect(bytes.all).toBeLessThanOrEqual(budget.signInAllGzipped);
});
