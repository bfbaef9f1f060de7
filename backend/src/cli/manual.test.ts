import { readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { parse as splitWords } from "shell-quote";
import { afterAll, expect, test } from "vitest";
import { runSql } from "../../../dev/postgres";
import { TEST_PASSWORD as password } from "../../../dev/sample/people";
import { succeeded } from "../../../dev/stage";
import { scratchSheets } from "../../../dev/testing/sheets";
import { openTestStage } from "../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);
const sheets = scratchSheets();

const variables = { API: `${stage.origin}/api/warehouse/v1`, AS_OF: new Date().toISOString() };
const files = {};
const pathOf = (name) => (files[name] ??= sheets.path("csv"));
const tokens = [];
let lastAnswer;

const PROGRAMS = {
  async lotbay(args) {
    const result = await stage.lotbay(
      ...args.map((arg) => (arg.endsWith(".csv") ? pathOf(arg) : arg))
    );
    expect(result, args.join(" ")).toMatchObject({ exitCode: 0, stderr: "" });
    variables.KEY ??= /only this once:\n(.+)/.exec(result.stdout)?.[1];
  },
  async curl(args) {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: {
        request: { type: "string", short: "X" },
        header: { type: "string", short: "H", multiple: true },
        json: { type: "string" },
      },
    });
    const headers = values.header.map((header) => header.split(": "));
    const response = await fetch(positionals[0], {
      method: values.request ?? (values.json ? "POST" : "GET"),
      headers: values.json ? [...headers, ["Content-Type", "application/json"]] : headers,
      body: values.json,
    });
    lastAnswer = succeeded({ status: response.status, body: await response.json() });
    variables.CURSOR = lastAnswer.nextCursor ?? variables.CURSOR;
  },
};

/** The person invited last follows their link, signs in and requests from their newest batch. */
async function requestInApp(quantity) {
  const [email] = stage.inbox.mails.findLast(({ text }) => text.includes("#token=")).recipients;
  const post = async (path, body, token?) =>
    succeeded(await stage.call("POST", path, { body, token }));
  await post("/auth/password/set", {
    token: stage.inbox.linkFor(email).split("#token=")[1],
    password,
  });
  const { challengeId } = await post("/auth/login", { email, password });
  const { token } = await post("/auth/otp", { challengeId, code: stage.mailedCode(email) });
  const [{ id: batchId }] = (await stage.call("GET", "/batches", { token })).body.items;
  const requestedDispatchDate = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  await post(
    "/requests",
    { batchId, quantity, requestedDispatchDate, deliveryAddress: "18 Mill Road" },
    token
  );
  tokens.push(token);
}

const STEP =
  /^(?:`(?<file>\S+)`:\n\n)?```(?<language>\w+)\n(?<content>[^]*?)```|^> .*requests (?<cartons>\d+) cartons/gm;

test("docs/warehouse.md leads from an empty database to a dispatch, both ways", async () => {
  const url = stage.environment.DATABASE_URL;
  await runSql(url, "DROP SCHEMA public CASCADE", "CREATE SCHEMA public");
  const page = readFileSync(new URL("../../../docs/warehouse.md", import.meta.url), "utf8");

  for (const { groups } of page.matchAll(STEP)) {
    const { file, language, content, cartons } = groups;
    if (cartons) await requestInApp(Number(cartons));
    else if (file) writeFileSync(pathOf(file), content);
    else if (language === "json")
      expect(lastAnswer.items.at(-1)).toMatchObject(JSON.parse(content));
    else {
      for (const line of content
        .replace(/\\?\n +/g, " ")
        .trim()
        .split("\n")) {
        const [program, ...args] = splitWords(line, variables);
        await PROGRAMS[program](args);
      }
    }
  }

  const dashboards = await Promise.all(
    tokens.map(async (token) => (await stage.call("GET", "/dashboard", { token })).body)
  );
  expect(dashboards).toMatchObject([
    { availableCartons: 1_472, requestCounts: { dispatched: 1 }, unpaidInvoiceCount: 1 },
    { availableCartons: 110, requestCounts: { dispatched: 1 } },
  ]);
  expect(lastAnswer.items.map(({ type }) => type)).toEqual([
    "request.approved",
    "request.dispatched",
  ]);
});
