import { expect, onTestFinished, test } from "vitest";
import { FAULTS } from "./faults";
import { runCartons } from "./run";
import { openSite } from "./site";

async function run(plan) {
  const site = await openSite();
  onTestFinished(site.close);
  const figures = await runCartons(site, plan);
  // A run in which stock never ran out, or no reply was lost, would have shown nothing.
  for (const name of ["requests", "ordersRefused", "movesConfirmed", "repliesLost", "notices"]) {
    expect(figures[name], name).toBeGreaterThan(0);
  }
  return figures;
}

test("through every fault, two servers lose, double and oversell nothing", async () => {
  const figures = await run({
    operations: 1_000,
    seed: 1,
    faults: { longestMs: 1_200, calmMs: 300 },
  });
  expect(Object.keys(figures.faults)).toEqual(Object.keys(FAULTS));
  expect(figures.unavailable).toBeGreaterThan(0);
}, 180_000);

test("without faults, no call is turned away and no notice is mailed twice", async () => {
  const figures = await run({ operations: 500, seed: 2 });
  expect(figures).toMatchObject({ unavailable: 0, unanswered: 0, repeatedNotices: 0 });
}, 180_000);
