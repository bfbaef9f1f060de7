import { migrate } from "../backend/src/db/migrate";
import { explainFailure } from "../backend/src/failure";
import { createDatabase, findPostgres, hasDatabase, runSql, urlOfDatabase } from "./postgres";
import { openRealStage } from "./realStage";
import { playSampleStory } from "./sample/story";

// Loaded under another name, so that an interrupted first start leaves nothing half-made.
async function loadSampleData(): Promise<void> {
  console.error("Loading sample data…");
  const url = await createDatabase("lotbay_dev_loading");
  const stage = await openRealStage(url);
  await playSampleStory(stage).finally(stage.close);
  await runSql(url, "DELETE FROM notices", "DELETE FROM sessions");
  await runSql(await findPostgres(), "ALTER DATABASE lotbay_dev_loading RENAME TO lotbay_dev");
}

/** Returns the dev database's address, having made it if need be, or says what is wrong and exits. */
export async function prepareDevDatabase(): Promise<string> {
  try {
    if (!(await hasDatabase("lotbay_dev"))) await loadSampleData();
    const url = await urlOfDatabase("lotbay_dev");
    await migrate(url);
    return url;
  } catch (error) {
    console.error(explainFailure(error));
    process.exit(1);
  }
}
