import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { openDesk } from "../../../../dev/testing/desk";
import { lotStories, playStory } from "../../../../dev/testing/simulatedWarehouse";
import { openTestStage } from "../../../../dev/testing/testStage";
import { auditFigures } from "../audit";

const stage = await openTestStage();
afterAll(stage.close);

test("timed dispatches give the same figures whenever and however often they arrive", async () => {
  const lags = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 1, maxLength: 3 });

  async function play(story, lagsOfNext) {
    const desk = await openDesk(stage);
    await playStory(stage, desk, story, lagsOfNext);
    const { totalCartons, dispatchedCartons, availableCartons } = await desk.batch();
    return { totalCartons, dispatchedCartons, availableCartons, movements: await desk.movements() };
  }

  await fc.assert(
    fc.asyncProperty(lotStories, fc.infiniteStream(lags), async (story, allLags) => {
      const prompt = await play(story);
      expect(prompt.availableCartons).toBe(story.onHandAtEnd);
      expect(await play(story, () => allLags.next().value)).toEqual(prompt);
    }),
    { seed: 5, numRuns: 20, endOnFailure: true }
  );
  expect((await auditFigures(stage.parts.db)).differences).toEqual([]);
});
