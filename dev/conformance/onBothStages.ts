import { customerRoutes, type RouteSpec } from "@lotbay/contract/schemas";
import { afterAll, beforeEach, describe, expect } from "vitest";
import { openFakeStage } from "../fake/fakeStage";
import type { CallOptions, Stage } from "../stage";
import { openTestStage } from "../testing/testStage";

/** Also holds every successful answer to its route's status and schema, with no field to spare. */
function checked(stage: Stage): Stage {
  return {
    ...stage,
    async call<Body>(method: string, path: string, options?: CallOptions) {
      const reply = await stage.call<Body>(method, path, options);
      const route = Object.values<RouteSpec>(customerRoutes).find(
        (one) => one.method === method.toLowerCase() && one.path === path.replace(/\/\d+/, "/:id")
      );
      if (reply.status < 300) expect(reply.status).toBe(route?.status ?? 200);
      if (reply.status < 300 && route?.answer)
        expect(reply.body).toEqual(route.answer.parse(reply.body));
      return reply;
    },
  };
}

/** Runs the same tests on the real server and on the fake. */
export async function onBothStages(defineTests: (stage: Stage) => void): Promise<void> {
  const server = await openTestStage();
  afterAll(server.close);
  for (const [name, stage] of Object.entries({ server, fake: openFakeStage() })) {
    describe(`on the ${name}`, () => {
      beforeEach(() => stage.setTime(new Date()));
      defineTests(checked(stage));
    });
  }
}
