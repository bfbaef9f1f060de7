import { afterAll, expect, test } from "vitest";
import { succeeded } from "../../../../dev/stage";
import { addCustomer } from "../../../../dev/testing/factories";
import { openTestStage } from "../../../../dev/testing/testStage";
import { writeCursor } from "../lists/paging";
import { recordEvents } from "./record";

const stage = await openTestStage();
afterAll(stage.close);

const poll = async (query) => succeeded(await stage.operator("GET", "/events", { query }));

async function follow(limit, mayBeMore = () => false) {
  const events = [];
  for (let cursor; ;) {
    const isLastLook = !mayBeMore();
    const page = await poll({ cursor, limit });
    events.push(...page.items);
    cursor = page.nextCursor;
    if (isLastLook && page.items.length === 0) return { events, cursor };
  }
}

test("readers polling beside 16 writers see each event once, all in the same order", async () => {
  const dispatchIds = [];
  let writers = 16;
  async function write() {
    const user = await addCustomer(stage);
    const batch = await user.addBatch();
    for (let round = 0; round < 8; round++) {
      const { dispatchId } = await user.approved(batch, 1);
      await stage.act(dispatchId, "dispatch", { quantity: 1 });
      dispatchIds.push(dispatchId);
    }
  }

  const [{ events }, other] = await Promise.all([
    follow(100, () => writers > 0),
    follow(7, () => writers > 0),
    ...Array.from({ length: writers }, () => write().finally(() => writers--)),
  ]);
  expect(events).toHaveLength(16 * 8 * 3);
  expect(other.events).toEqual(events);
  for (const id of dispatchIds) {
    const types = events.filter(({ dispatchId }) => dispatchId === id).map(({ type }) => type);
    expect(types).toEqual(["request.created", "request.approved", "request.dispatched"]);
  }
});

test("an event that commits after a later one has been read is not skipped", async () => {
  const user = await addCustomer(stage);
  const batch = await user.addBatch();

  const { cursor } = await stage.parts.db.transaction(async (transaction) => {
    const slow = { customerId: batch.customerId, type: "batch.shortfall" };
    await recordEvents(stage.parts, transaction, slow, [{ batchId: batch.id }]);
    const { dispatchId } = await user.request(batch, 1);
    const read = await follow(100);
    expect(read.events.at(-1)).toMatchObject({ dispatchId });
    return read;
  });
  expect((await poll({ cursor })).items).toMatchObject([{ type: "batch.shortfall" }]);
});

test("a cursor past the end, as after a restore, is refused", async () => {
  const reply = await stage.operator("GET", "/events", { query: { cursor: writeCursor([9_999]) } });
  expect(reply).toMatchObject({ status: 400, body: { errors: [{ field: "cursor" }] } });
});
