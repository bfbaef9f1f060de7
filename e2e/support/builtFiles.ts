import { readdir, readFile } from "node:fs/promises";
import { BUYERS, GROCERIES } from "../../dev/sample/catalogue";
import { HARBOUR, SAMPLE_WAREHOUSE, TEST_PASSWORD } from "../../dev/sample/people";
import { localEnvironment } from "../../dev/settings";

const ONLY_IN_DEV = [
  TEST_PASSWORD,
  HARBOUR.email,
  SAMPLE_WAREHOUSE.name,
  GROCERIES[0]?.productName,
  BUYERS[0]?.buyerName,
  localEnvironment("", { url: "" }).APP_SECRET,
  // Property names, which survive minifying: of the fake, of its link, and of both stages.
  "usedKeys",
  "latencyMs",
  "mailedCode",
].map(String);

export async function builtFiles(folder: string, names: RegExp): Promise<Buffer[]> {
  const files = (await readdir(folder, { recursive: true })).filter((file) => names.test(file));
  if (files.length === 0) throw new Error(`${folder} has no such files. Build first.`);
  return Promise.all(files.map((file) => readFile(`${folder}/${file}`)));
}

export function tracesOfDev(files: Buffer[]): string[] {
  return ONLY_IN_DEV.filter((text) => files.some((file) => file.includes(text)));
}
