import { afterAll, afterEach, expect, test } from "vitest";
import { at, openDesk } from "../../../../dev/testing/desk";
import { openTestStage } from "../../../../dev/testing/testStage";
import { auditFigures } from "../audit";

const stage = await openTestStage();
afterAll(stage.close);
afterEach(async () => expect((await auditFigures(stage.parts.db)).differences).toEqual([]));

/** 100 cartons, of which 10 were requested at 08:00 and approved. It is now 11:00, unless told otherwise. */
async function setUp(now = at("11:00")) {
  const desk = await openDesk(stage);
  await desk.report(at("07:00"), { totalCartons: 100 });
  const request = await desk.approved(await desk.batch(), 10);
  stage.setTime(new Date(now));
  const dispatch = (dispatchedAt, details) =>
    desk.decide(request, "dispatch", { quantity: 10, dispatchedAt, ...details });
  return { desk, request, dispatch };
}

const TEN_GONE = {
  totalCartons: 100,
  dispatchedCartons: 10,
  reservedCartons: 0,
  availableCartons: 90,
};
const refusal = (status, code) => ({ status, body: { code } });

const ARRIVALS = [{ onHandCartons: 90 }, { totalCartons: 100, dispatchedCartons: 10 }].flatMap(
  (row) =>
    ["09:00", "10:00"].flatMap((booked) =>
      ["report", "dispatch"].map((first) => [booked, row, first])
    )
);

test.each(ARRIVALS)(
  "10 booked at %s and a 10:00 report of %j count once, the %s arriving first",
  async (booked, row, first) => {
    const { desk, dispatch } = await setUp();
    const calls = [() => desk.report(at("10:00"), row), () => dispatch(at(booked))];
    for (const call of first === "report" ? calls : calls.reverse()) await call();
    expect(await desk.batch()).toMatchObject(TEN_GONE);
  }
);

test("a report from before a dispatch does not bring its cartons back", async () => {
  const { desk, dispatch } = await setUp();
  await dispatch(at("10:00"));
  const outcome = await desk.report(at("09:00"), { totalCartons: 100, dispatchedCartons: 0 });
  expect(outcome).toMatchObject({ unchanged: 1, corrections: [] });
  expect(await desk.batch()).toMatchObject(TEN_GONE);
});

test("a late dispatch call turns its share of the outside line into its own", async () => {
  const { desk, request, dispatch } = await setUp();
  await desk.report(at("10:00"), { onHandCartons: 85 });
  expect((await desk.movements()).at(-1)).toEqual(["dispatched_outside", -15, 85]);

  await dispatch(at("09:00"));
  const { id: requestId, dispatchId, batchId } = request;
  expect(await desk.all(`/batches/${batchId}/movements`, { limit: 1 })).toMatchObject([
    { kind: "dispatched_outside", at: at("10:00"), cartons: -5, balance: 85, requestId: null },
    { kind: "dispatched", at: at("09:00"), cartons: -10, balance: 90, requestId, dispatchId },
    { kind: "received", at: at("07:00"), cartons: 100, balance: 100 },
  ]);
});

test.each([
  [undefined, at("11:00")],
  ["2026-07-15", at("11:00")],
  ["2026-07-15", "2026-07-17T11:00Z"],
])(
  "after a report of unexplained cartons, a dispatch at %s sent on %s needs its time",
  async (stated, now) => {
    const { desk, dispatch } = await setUp(now);
    await desk.report(at("10:00"), { onHandCartons: 90 });
    const reply = await dispatch(stated);
    expect(reply).toMatchObject(refusal(409, "dispatch_time_needed"));
    expect(reply.body.detail).toContain("2026-07-15 11:00:00");

    await dispatch("2026-07-15 10:30");
    expect(await desk.batch()).toMatchObject(TEN_GONE);
  }
);

test.each([
  ["2026-07-15", 90],
  ["2026-07-17", 80],
])("a day other than that report's, %s, is enough and leaves %i", async (day, availableCartons) => {
  const { desk, dispatch } = await setUp("2026-07-18T11:00Z");
  await desk.report("2026-07-16 10:00", { onHandCartons: 90 });
  expect([(await dispatch(day)).status, (await dispatch(day)).status]).toEqual([200, 200]);
  expect(await desk.batch()).toMatchObject({ availableCartons, reservedCartons: 0 });
});

test("no time is needed for cartons that went before the request, or that Lotbay dispatched", async () => {
  const { desk, request, dispatch } = await setUp(at("08:30"));
  await desk.report(at("07:30"), { onHandCartons: 95 });
  await desk.decide(await desk.approved({ id: request.batchId }, 5), "dispatch", { quantity: 5 });
  stage.setTime(new Date(at("11:00")));
  await desk.report(at("10:00"), { onHandCartons: 90 });

  expect((await dispatch()).body).toMatchObject({ destination: request.deliveryAddress });
  expect(await desk.batch()).toMatchObject({ dispatchedCartons: 20 });
});

test("a dispatch without a time follows a report that a faster clock took in", async () => {
  const { desk, dispatch } = await setUp();
  await desk.report(at("11:00"), { onHandCartons: 100 });
  stage.setTime(new Date(at("10:59")));
  await dispatch();
  expect(await desk.batch()).toMatchObject(TEN_GONE);
});

test.each([
  [{ totalCartons: 6 }, "10:30", 409],
  [{ totalCartons: 6 }, "09:00", 409],
  [{ onHandCartons: 6 }, "10:30", 409],
  [{ onHandCartons: 6 }, "09:00", 200],
  [{ totalCartons: 100, dispatchedCartons: 94 }, "10:00", 200],
])("after a 10:00 report of %j, 10 booked at %s answer %i", async (row, booked, status) => {
  const { desk, dispatch } = await setUp();
  await desk.report(at("10:00"), row);
  const isShort = status === 409;
  expect(await dispatch(at(booked))).toMatchObject(
    isShort ? refusal(409, "not_enough_stock") : { status }
  );
  expect(await desk.batch()).toMatchObject(
    isShort ? { shortfallCartons: 4 } : { availableCartons: 6 }
  );
});

test("dispatching what is left of a short batch ends its shortfall", async () => {
  const { desk, dispatch } = await setUp();
  await desk.report(at("10:00"), { totalCartons: 6 });
  await dispatch(undefined, { quantity: 6 });
  expect(await desk.batch()).toMatchObject({
    dispatchedCartons: 6,
    reservedCartons: 0,
    shortfallCartons: 0,
  });
});

test.each([
  ["dispatchedAt", at("07:59")],
  ["dispatchedAt", "2026-07-14"],
  ["dispatchedAt", at("11:06")],
  ["dispatchedAt", "2026-07-16"],
  ["quantity", 0],
  ["quantity", 11],
])("%s %s is refused", async (field, value) => {
  const { desk, dispatch } = await setUp();
  expect(await dispatch(undefined, { [field]: value })).toMatchObject({
    status: 400,
    body: { errors: [{ field }] },
  });
  expect(await desk.batch()).toMatchObject({ dispatchedCartons: 0, reservedCartons: 10 });
});

test.each([undefined, at("09:00"), at("11:04"), "2026-07-15", "2026-07-15 09:00"])(
  "a dispatch of 8 at %s, sent at once and again later, counts once",
  async (stated) => {
    const { desk, dispatch } = await setUp();
    const send = () => dispatch(stated, { quantity: 8, transport: "Truck 4" });
    const replies = await Promise.all([send(), send(), send()]);
    const { createdAt, approvedAt, dispatchedAt } = replies[0].body;
    const timeline = [createdAt, approvedAt, dispatchedAt, stage.now().toISOString()];
    expect(timeline).toEqual(timeline.toSorted());

    stage.setTime(new Date("2026-07-16T11:00Z"));
    for (const reply of [...replies, await send()])
      expect(reply).toMatchObject({ status: 200, body: replies[0].body });
    expect(await desk.batch()).toMatchObject({ dispatchedCartons: 8, availableCartons: 92 });
  }
);

test.each([
  { quantity: 9 },
  { dispatchedAt: at("09:30") },
  { destination: "Elsewhere" },
  { transport: "Van 2" },
])("a second dispatch that differs by %j is refused", async (difference) => {
  const { desk, dispatch } = await setUp();
  await dispatch(at("09:00"));
  expect(await dispatch(at("09:00"), difference)).toMatchObject(refusal(409, "wrong_status"));
  expect(await desk.batch()).toMatchObject(TEN_GONE);
});
