import type { Batch, Page } from "@lotbay/contract";
import { openSignIn } from "../../backend/src/services/accounts/sessions";
import { addApiKey } from "../../backend/src/services/apiKeys";
import { chooseWarehouse } from "../../backend/src/services/warehouses";
import type { RealStage } from "../realStage";
import { succeeded } from "../stage";

/** Not the stage's own code, so that a stage can be opened on top of a release's data. */
export const RELEASE_WAREHOUSE = "RELEASED";

const CUSTOMER_PATHS = [
  "/me",
  "/dashboard",
  "/products",
  "/requests",
  "/buyers",
  "/invoices",
  "/statement?from=2026-07-01&to=2026-07-31",
];

/** What the API shows of a release's data, to each user and to the warehouse, under new credentials. */
export async function readAnswers({ parts, call }: RealStage): Promise<Record<string, unknown>> {
  const { db } = parts;
  const answers: Record<string, unknown> = {};
  const readerFor =
    (name: string, token: string) =>
    async <Body>(path: string): Promise<Body> => {
      const answer = succeeded(await call<Body>("GET", path, { token }));
      answers[`${name} ${path}`] = answer;
      return answer;
    };

  for (const user of await db.User.findAll({ where: { active: true }, order: ["id"] })) {
    const token = await db.transaction((transaction) => openSignIn(parts, transaction, user));
    const read = readerFor(`user ${user.id}`, token);
    for (const path of CUSTOMER_PATHS) await read(path);
    for (const { id } of (await read<Page<Batch>>("/batches")).items) {
      await read(`/batches/${id}/movements`);
    }
  }

  const { apiKey } = await addApiKey(parts, await chooseWarehouse(parts, RELEASE_WAREHOUSE), "");
  const read = readerFor("warehouse", apiKey);
  for (const list of ["events", "deletion-requests"]) await read(`/warehouse/v1/${list}`);
  for (const { code } of (await read<Page<{ code: string }>>("/warehouse/v1/customers")).items) {
    await read(`/warehouse/v1/customers/${code}/stock-reports`);
  }
  return answers;
}
