import { Refusal } from "@lotbay/contract";
import { customerRoutes, parseCall } from "@lotbay/contract/schemas";
import { settableClock, type CallOptions, type Reply, type Stage } from "../stage";
import { accountHandlers } from "./accounts";
import { monthEndHandlers } from "./monthEnd";
import { fakeOperator } from "./operator";
import { requestHandlers } from "./requests";
import { stockHandlers } from "./stock";
import type { FakeHandlers, World } from "./world";

const ROUTES = Object.entries(customerRoutes).map(([name, route]) => ({
  ...route,
  name: name as keyof FakeHandlers,
  pattern: new RegExp(`^${route.path.replace(":id", "([^/]+)")}$`),
}));

/** The customer's JSON routes, in memory, with the real server's status codes. */
export function openFakeStage(onCode?: (code: string) => void): Stage {
  const clock = settableClock();
  const codes = new Map<string, string>();
  let lastId = 0;
  const world: World = {
    now: clock.now,
    nextId: () => String(++lastId),
    customers: [],
    mailCode(email, code) {
      codes.set(email, code);
      onCode?.(code);
    },
  };
  const handlers: FakeHandlers = {
    ...accountHandlers(world),
    ...stockHandlers(world),
    ...requestHandlers(world),
    ...monthEndHandlers(world),
  };

  function answer(
    method: string,
    path: string,
    { token = "", query = {}, body, idempotencyKey }: CallOptions
  ): Reply {
    const route = ROUTES.find(
      (one) => one.method === method.toLowerCase() && one.pattern.test(path)
    );
    if (!route) throw new Refusal("not_found", "This needs the real server: run npm run dev");
    const me = world.customers.find(({ tokens }) => tokens.has(token));
    if (!me && !("open" in route)) throw new Refusal("signed_out");

    const params = { id: route.pattern.exec(path)?.[1] };
    const handle = handlers[route.name] as (call: object) => unknown;
    const result = handle({
      ...parseCall(route, { query, body }),
      params,
      me,
      token,
      idempotencyKey,
    });
    // Copied, so that the caller cannot reach into the fake's own records.
    return {
      status: "status" in route ? route.status : 200,
      body: JSON.parse(JSON.stringify(result ?? null)),
      headers: {},
    };
  }

  return {
    ...clock,
    ...fakeOperator(world),
    mailedCode: (email) => codes.get(email) ?? "",
    async call<Body>(method: string, path: string, options: CallOptions = {}) {
      try {
        return answer(method, path, options) as Reply<Body>;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { status, retryAfterSeconds } = error.problem;
        const headers: Reply["headers"] = retryAfterSeconds
          ? { "retry-after": String(retryAfterSeconds) }
          : {};
        return { status, body: error.problem as Body, headers };
      }
    },
  };
}
