import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { chromiumOptions } from "../dev/testing/chromium";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    {
      name: "phone",
      testIgnore: "wide.spec.ts",
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    },
    {
      name: "tablet",
      testMatch: "fewSteps.spec.ts",
      use: { viewport: { width: 820, height: 1_180 }, hasTouch: true, isMobile: true },
    },
    {
      name: "desktop",
      testMatch: ["wide.spec.ts", "screens.spec.ts"],
      grepInvert: /@narrow/,
      use: { viewport: { width: 1_440, height: 860 } },
    },
  ],
});
