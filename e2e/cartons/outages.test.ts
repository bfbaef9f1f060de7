import sql from "sql-template-tag";
import { afterAll, expect, test } from "vitest";
import { callHttp } from "../../dev/realStage";
import { addCustomer } from "../../dev/testing/factories";
import { openSite, until } from "./site";

const site = await openSite();
afterAll(site.close);

const call = (method, path, options) =>
  callHttp(method, `${site.servers[0].origin}/api${path}`, options);

async function setUp() {
  const user = await addCustomer(site.stage);
  const batch = await user.addBatch();
  const { token } = user;
  const body = user.delivery({ batchId: batch.id, quantity: 10 });
  return {
    user,
    batch,
    batchRows: sql`SELECT FROM batches WHERE customer_id = ${batch.customerId}`,
    order: () => call("POST", "/requests", { token, body, idempotencyKey: "the same form" }),
  };
}

const UNAVAILABLE = { status: 503, body: { code: "unavailable" }, headers: { "retry-after": "5" } };

test("with the database away a server is live but not ready, and recovers by itself", async () => {
  const { order } = await setUp();
  site.link.set("away");
  expect(await order()).toMatchObject(UNAVAILABLE);
  expect(await call("GET", "/health/ready")).toMatchObject(UNAVAILABLE);
  expect((await call("GET", "/health/live")).status).toBe(200);

  site.link.set("working");
  expect((await order()).status).toBe(201);
  await site.assertReady();
});

test("calls under way when the database falls silent answer 503, and their retries count once", async () => {
  const { user, batch, batchRows, order } = await setUp();
  const earlier = await user.request(await user.addBatch(), 5);
  const cancel = () => call("POST", `/requests/${earlier.id}/cancel`, { token: user.token });

  const replies = await site.whileLocked(batchRows, async (blocked) => {
    const underWay = [order(), cancel()];
    await blocked(underWay.length);
    site.link.set("silent");
    return [...underWay, call("GET", "/dashboard", { token: user.token })];
  });
  expect(await Promise.all(replies)).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);

  site.link.set("working");
  expect([(await order()).status, (await cancel()).status]).toEqual([201, 200]);
  expect(await user.get(`/batches/${batch.id}`)).toMatchObject({ reservedCartons: 10 });
});

test("a call gives up on a lock that is not released, and changes nothing", async () => {
  const { user, batch, batchRows, order } = await setUp();
  expect(await site.whileLocked(batchRows, order)).toMatchObject(UNAVAILABLE);
  expect(await user.get(`/batches/${batch.id}`)).toMatchObject({ reservedCartons: 0 });
});

test("after SIGTERM a server takes no new call, finishes the one under way, and exits", async () => {
  const { batchRows, order } = await setUp();
  const [server] = site.servers;
  const isClosed = () =>
    call("GET", "/health/live").then(
      () => false,
      () => true
    );

  const [reply, stopped] = await site.whileLocked(batchRows, async (blocked) => {
    const underWay = order();
    await blocked();
    const stopping = server.stop();
    await until("the port is closed", isClosed);
    return [underWay, stopping];
  });
  expect((await reply).status).toBe(201);
  await stopped;
  expect(server.process.exitCode).toBe(0);
});
