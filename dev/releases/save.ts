// Saves this version's data, and what the API shows of it, for every later version to open.
import { execFileSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { format, resolveConfig } from "prettier";
import manifest from "../../package.json" with { type: "json" };
import { runSql } from "../postgres";
import { openTestStage } from "../testing/testStage";
import { readAnswers, RELEASE_WAREHOUSE } from "./answers";
import { playReleaseStory } from "./story";

// Comments, commands that only psql knows, and a setting that PostgreSQL 15 lacks.
const NOT_FOR_THE_DRIVER = /^(--.*|\\.*|SET transaction_timeout.*|)\n/gm;

const fileFor = (type: string): URL => new URL(`${manifest.version}.${type}`, import.meta.url);

const stage = await openTestStage();
try {
  const url = stage.parts.settings.databaseUrl;
  await playReleaseStory(stage);
  await runSql(
    url,
    `UPDATE warehouses SET code = '${RELEASE_WAREHOUSE}', code_key = lower('${RELEASE_WAREHOUSE}')`,
    "UPDATE users SET password_hash = NULL",
    "TRUNCATE api_keys, sessions, invitations, challenges, password_tries, rate_limits"
  );
  const dump = execFileSync("pg_dump", [
    "--inserts",
    "--no-owner",
    "--no-acl",
    "--no-comments",
    url,
  ]);
  await writeFile(fileFor("sql"), dump.toString().replace(NOT_FOR_THE_DRIVER, ""));

  const answers = JSON.stringify(await readAnswers(stage));
  const style = await resolveConfig(fileFor("json"));
  await writeFile(fileFor("json"), await format(answers, { ...style, parser: "json" }));
} finally {
  await stage.close();
}
