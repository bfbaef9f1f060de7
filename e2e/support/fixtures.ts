import { test as base, expect, type Page } from "@playwright/test";
import { HARBOUR } from "../../dev/sample/people";
import { playSampleStory } from "../../dev/sample/story";
import { addCustomer, type TestCustomer } from "../../dev/testing/factories";
import { startServer } from "../../dev/testing/serverProcess";
import { openTestStage, type TestStage } from "../../dev/testing/testStage";

interface WorkerFixtures {
  /** The operator's side of the database and the mailbox that the built server uses. */
  stage: TestStage;
  origin: string;
  /** The sample customer, with months of history. Tests only read it. */
  harbour: TestCustomer;
}

/** Chromium itself reports each call that fails, as tests make some do on purpose. */
const FAILED_CALL = /^Failed to load resource/;

function watchForFaults(page: Page, origin: string): string[] {
  const faults: string[] = [];
  page.on("pageerror", (error) => faults.push(error.message));
  page.on("console", (message) => {
    const isFailedApiCall =
      FAILED_CALL.test(message.text()) && message.location().url.includes("/api/");
    const isWhileOffline = message.text().includes("ERR_INTERNET_DISCONNECTED");
    if (message.type() === "error" && !isFailedApiCall && !isWhileOffline)
      faults.push(message.text());
  });
  page.on("request", (request) => {
    if (/^http/.test(request.url()) && !request.url().startsWith(origin))
      faults.push(`Called ${request.url()}`);
  });
  return faults;
}

/** Every test runs on the production build, and fails on a console error or a call to another host. */
export const test = base.extend<{ user: TestCustomer; faults: string[] }, WorkerFixtures>({
  stage: [
    async ({}, use) => {
      const stage = await openTestStage();
      await use(stage);
      await stage.close();
    },
    { scope: "worker" },
  ],
  origin: [
    async ({ stage }, use) => {
      const server = await startServer(stage.environment);
      await use(server.origin);
      await server.stop();
    },
    { scope: "worker" },
  ],
  harbour: [
    async ({ stage }, use) => {
      await playSampleStory(stage);
      await stage.parts.db.Notice.destroy({ where: {} });
      await use(await addCustomer(stage, HARBOUR));
    },
    { scope: "worker", timeout: 120_000 },
  ],
  baseURL: ({ origin }, use) => use(origin),
  user: async ({ stage }, use) => use(await addCustomer(stage)),
  faults: [
    async ({ page, origin }, use) => {
      const faults = watchForFaults(page, origin);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
