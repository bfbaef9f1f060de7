import { readdirSync, readFileSync } from "node:fs";
import { expect, onTestFinished, test } from "vitest";
import { deliverNotices } from "../../backend/src/services/events/deliverNotices";
import { auditFigures } from "../../backend/src/services/audit";
import manifest from "../../package.json" with { type: "json" };
import { runSql } from "../postgres";
import { openRealStage } from "../realStage";
import { emptyDatabase } from "../testing/emptyDatabase";
import { addCustomer } from "../testing/factories";
import { readAnswers } from "./answers";

const read = (name) => readFileSync(new URL(name, import.meta.url), "utf8");
const versions = readdirSync(new URL(".", import.meta.url)).flatMap(
  (name) => /^(.*)\.sql$/.exec(name)?.[1] ?? []
);

test("this version's data is saved (npm run release:data)", () => {
  expect(versions).toContain(manifest.version);
});

test.each(versions)("data stored by %s holds no credential, and opens whole", async (version) => {
  const url = await emptyDatabase();
  const credentials = await runSql(
    url,
    read(`${version}.sql`),
    "RESET search_path",
    `SELECT password_hash FROM users WHERE password_hash IS NOT NULL
      UNION SELECT key_hash FROM api_keys UNION SELECT token_hash FROM sessions
      UNION SELECT token_hash FROM invitations UNION SELECT id_hash FROM challenges`
  );
  expect(credentials).toEqual([]);

  const stage = await openRealStage(url);
  onTestFinished(stage.close);
  // A later version may add fields, but must still show all of these.
  expect(await readAnswers(stage)).toMatchObject(JSON.parse(read(`${version}.json`)));

  await deliverNotices(stage.parts);
  expect(stage.inbox.mails.map(({ subject }) => subject).sort()).toEqual([
    "DSP-000006 dispatched: Rice",
    "Data deletion request from Harbour Foods",
    "Stock shortfall for Harbour Foods",
  ]);

  const user = await addCustomer(stage, { email: "new@harbour.example" });
  expect(await user.request(await user.addBatch(), 1)).toMatchObject({ dispatchId: "DSP-000008" });
  expect(await auditFigures(stage.parts.db)).toEqual({ customers: 3, batches: 4, differences: [] });
});
