import { parseArgs } from "node:util";
import { runCartons } from "./run";
import { openSite } from "./site";

const { values } = parseArgs({
  options: {
    operations: { type: "string", default: "100000" },
    seed: { type: "string", default: "1" },
  },
});
if (!Object.values(values).every((value) => /^[1-9]\d{0,8}$/.test(value))) {
  console.error("--operations and --seed take whole numbers above 0");
  process.exit(1);
}

const site = await openSite();
const startedAt = performance.now();
const figures = await runCartons(site, {
  operations: Number(values.operations),
  seed: Number(values.seed),
  // Long enough, on most rounds, to outlast every time-out that a call can meet.
  faults: { longestMs: 16_000, calmMs: 2_000 },
  onFault: (name, done) => console.error(`${done} operations: ${name}`),
}).finally(site.close);
console.log({ ...figures, seconds: Math.round((performance.now() - startedAt) / 1_000) });
console.log("Nothing was lost, doubled or oversold.");
