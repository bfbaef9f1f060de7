import { afterAll, afterEach, expect, test } from "vitest";
import { at, openDesk } from "../../../../dev/testing/desk";
import { openTestStage } from "../../../../dev/testing/testStage";
import { auditFigures } from "../audit";

const stage = await openTestStage();
afterAll(stage.close);
afterEach(async () => expect((await auditFigures(stage.parts.db)).differences).toEqual([]));

const desk = await openDesk(stage);
await desk.report(at("07:00"), { totalCartons: 10_000 });
const batch = await desk.batch();

const BODIES = {
  reject: { reason: "No slot" },
  dispatch: { quantity: 8 },
  cancel: { note: "No truck" },
};
const act = (request, action) =>
  action === "withdraw"
    ? desk.post(`/requests/${request.id}/cancel`, BODIES.cancel)
    : desk.decide(request, action, BODIES[action]);

test.each([
  [[], { approve: "moves", reject: "moves", dispatch: "refused", cancel: "moves" }],
  [["approve"], { approve: "repeats", reject: "refused", dispatch: "moves", cancel: "moves" }],
  [["reject"], { approve: "refused", reject: "repeats", dispatch: "refused", cancel: "refused" }],
  [["cancel"], { approve: "refused", reject: "refused", dispatch: "refused", cancel: "repeats" }],
  [["withdraw"], { approve: "refused", reject: "refused", dispatch: "refused", cancel: "refused" }],
  [
    ["approve", "dispatch"],
    { approve: "refused", reject: "refused", dispatch: "repeats", cancel: "refused" },
  ],
])("after %j, the warehouse's actions give %j", async (earlier, results) => {
  for (const [action, result] of Object.entries(results)) {
    const request = await desk.request(batch, 10);
    for (const step of earlier) await act(request, step);
    const state = () => Promise.all([desk.get(`/requests/${request.id}`), desk.get("/dashboard")]);
    const before = await state();

    expect((await act(request, action)).status, action).toBe(result === "refused" ? 409 : 200);
    if (result === "moves") expect((await state())[0].status).not.toBe(before[0].status);
    else expect(await state()).toEqual(before);
  }
});

test("a rejection needs a reason, which then cannot be changed", async () => {
  const request = await desk.request(batch, 10);
  const reject = async (reason) => (await desk.decide(request, "reject", { reason })).status;
  expect([await reject("  "), await reject("No slot"), await reject("No staff")]).toEqual([
    400, 200, 409,
  ]);
  expect(await desk.get(`/requests/${request.id}`)).toMatchObject({ reason: "No slot" });
});

test("of rival actions at once, exactly one wins", async () => {
  for (let round = 0; round < 10; round++) {
    const request = await desk.request(batch, 10);
    const replies = await Promise.all(
      ["approve", "withdraw", "reject"].map((action) => act(request, action))
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  }
});

test("groups that name the same batches in opposite orders neither deadlock nor oversell", async () => {
  const batches = [await desk.addBatch(), await desk.addBatch(), await desk.addBatch()];
  const lines = batches.map(({ id }) => ({ batchId: id, quantity: 3 }));
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      desk.post(
        "/request-groups",
        desk.delivery({ buyerName: "Corner Market", lines: index % 2 ? lines : lines.toReversed() })
      )
    )
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(33).fill(201),
    ...Array(17).fill(409),
  ]);
  for (const { id } of batches) {
    expect(await desk.get(`/batches/${id}`)).toMatchObject({
      reservedCartons: 99,
      availableCartons: 1,
    });
  }
});
