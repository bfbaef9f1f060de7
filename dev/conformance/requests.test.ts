import { addDays } from "@lotbay/contract";
import { expect, test } from "vitest";
import { addCustomer, advance } from "../testing/factories";
import { onBothStages } from "./onBothStages";

await onBothStages((stage) => {
  async function setUp(totalCartons = 100) {
    const user = await addCustomer(stage);
    const batch = await user.addBatch({ totalCartons });
    return {
      user,
      batch,
      figures: () => user.get(`/batches/${batch.id}`),
      send: (details, key) =>
        user.post("/requests", user.delivery({ batchId: batch.id, quantity: 1, ...details }), key),
      sendGroup: (lines, key) =>
        user.post(
          "/request-groups",
          user.delivery({ lines: lines.map(([{ id }, quantity]) => ({ batchId: id, quantity })) }),
          key
        ),
    };
  }

  test("a new request is pending, reserves its cartons and shows on the dashboard", async () => {
    const { user, batch } = await setUp();
    const request = await user.request(batch, 10, {
      buyerName: "  Corner Market ",
      instructions: "<b>$1</b>",
    });

    expect(request).toMatchObject({
      status: "pending",
      buyerName: "Corner Market",
      instructions: "<b>$1</b>",
      groupId: null,
    });
    expect(request.dispatchId).toMatch(/^DSP-\d{6}$/);
    expect(await user.get(`/requests/${request.id}`)).toEqual({ ...request, raisedBy: user.email });
    expect(await user.get("/dashboard")).toMatchObject({
      availableCartons: 90,
      requestCounts: { pending: 1 },
      events: [{ type: "created", requestId: request.id, quantity: 10 }],
    });
  });

  test("of two requests for 7 of 10 at once, one is told that 3 remain", async () => {
    const { send } = await setUp(10);
    const replies = await Promise.all([send({ quantity: 7 }), send({ quantity: 7 })]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(replies.find(({ status }) => status === 409).body.detail).toBe("Only 3 cartons remain");
    await send({ quantity: 2 });
    expect((await send({ quantity: 2 })).body.detail).toBe("Only 1 carton remains");
  });

  test.each([
    ["quantity", 0],
    ["quantity", 1.5],
    ["quantity", "3"],
    ["deliveryAddress", "  abcd  "],
    ["deliveryAddress", "x".repeat(301)],
    ["referenceNo", "x".repeat(51)],
    ["instructions", "x".repeat(501)],
    ["buyerName", "a\0b"],
    ["requestedDispatchDate", "2027-02-30"],
    ["requestedDispatchDate", "2020-01-01"],
    ["timeZone", "Mars/Olympus"],
  ])("a bad %s is named, and nothing is reserved (%#)", async (field, value) => {
    const { send, figures } = await setUp();
    expect((await send({ [field]: value })).body).toMatchObject({
      status: 400,
      errors: [{ field }],
    });
    expect((await figures()).reservedCartons).toBe(0);
  });

  test("lengths count characters, not UTF-16 units", async () => {
    const { send } = await setUp();
    expect((await send({ referenceNo: "📦".repeat(50) })).status).toBe(201);
    expect((await send({ deliveryAddress: "📦".repeat(4) })).status).toBe(400);
  });

  test("today is the device's, or else the warehouse's", async () => {
    stage.setTime(new Date("2027-03-01T02:00:00Z"));
    const { send } = await setUp();
    const statusFor = async (timeZone) =>
      (await send({ requestedDispatchDate: "2027-02-28", timeZone })).status;
    expect([
      await statusFor("America/Vancouver"),
      await statusFor("Pacific/Auckland"),
      await statusFor(),
    ]).toEqual([201, 400, 400]);
  });

  test("one key makes one request, even at once, for the last cartons, or days later", async () => {
    const { user, send } = await setUp(10);
    const details = user.delivery({ quantity: 10 });
    const replies = await Promise.all([1, 2, 3].map(() => send(details, "key-1")));
    advance(stage, 3 * 86_400);
    replies.push(await send(details, "key-1"));

    expect(new Set(replies.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1);
    expect((await user.get("/requests")).items).toHaveLength(1);
    expect((await send({ quantity: 9 }, "key-1")).body).toMatchObject({
      status: 422,
      requestIds: [replies[0].body.id],
    });
  });

  test("a key belongs to its user, and only a success uses it up", async () => {
    const [one, other] = [await setUp(10), await setUp(10)];
    expect((await one.send({ quantity: 11 }, "key")).status).toBe(409);
    const replies = await Promise.all([
      one.send({}, "key"),
      one.send({}, "key"),
      other.send({}, "key"),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect([
      (await one.figures()).reservedCartons,
      (await other.figures()).reservedCartons,
    ]).toEqual([1, 1]);
  });

  test("cancelling frees the cartons once, and keeps the note as the reason", async () => {
    const { user, batch, figures } = await setUp();
    const { id } = await user.request(batch, 30);
    const cancel = () => user.post(`/requests/${id}/cancel`, { note: "Plan changed" });

    expect((await cancel()).body).toMatchObject({
      status: "cancelled",
      cancelledBy: "customer",
      reason: "Plan changed",
    });
    expect((await cancel()).body).toMatchObject({
      status: 409,
      detail: "This request is no longer pending",
    });
    expect((await figures()).availableCartons).toBe(100);
  });

  test("an approved request cannot be cancelled, and dispatching 8 of 10 frees the other 2", async () => {
    const { user, batch, figures } = await setUp();
    const { id, dispatchId } = await user.approved(batch, 10);
    expect((await user.post(`/requests/${id}/cancel`)).status).toBe(409);
    await stage.act(dispatchId, "dispatch", { quantity: 8 });

    expect(await figures()).toMatchObject({
      availableCartons: 92,
      reservedCartons: 0,
      dispatchedCartons: 8,
    });
    expect(await user.get(`/requests/${id}`)).toMatchObject({
      dispatchedQuantity: 8,
      destination: "18 Mill Road, Riverside",
    });
    expect((await user.get(`/batches/${batch.id}/movements`)).items).toMatchObject([
      { kind: "dispatched", cartons: -8, balance: 92, requestId: id, dispatchId },
      { kind: "received", cartons: 100, balance: 100 },
    ]);
  });

  test("requests are listed newest first, and filter by status, date, batch and search", async () => {
    const { user, batch } = await setUp();
    const day = (days) => addDays(stage.now().toISOString().slice(0, 10), days);
    const peas = await user.addBatch({ productName: "Frozen Peas", lotNumber: "FP-7731" });
    const rejected = await user.request(batch, 1, {
      buyerName: "Station Café",
      requestedDispatchDate: day(5),
    });
    await stage.act(rejected.dispatchId, "reject", { reason: "No slot" });
    await user.approved(peas, 2, { buyerName: "Corner Market", requestedDispatchDate: day(6) });
    await user.request(batch, 3, { buyerName: "Station Café", requestedDispatchDate: day(7) });
    const quantities = async (query) =>
      (await user.get("/requests", query)).items.map(({ quantity }) => quantity);

    expect(await quantities({ status: "pending,approved" })).toEqual([3, 2]);
    expect(await quantities({ from: day(5), to: day(6) })).toEqual([2, 1]);
    expect(await quantities({ batchId: peas.id })).toEqual([2]);
    expect(await quantities({ search: "cafe rice" })).toEqual([3, 1]);
    expect(await quantities({ search: "cafe", status: "dispatched,rejected,cancelled" })).toEqual([
      1,
    ]);
    expect(await quantities({ search: "fp-77" })).toEqual([2]);
    expect(await quantities({ search: rejected.dispatchId.toLowerCase() })).toEqual([1]);
    expect(await quantities({ search: rejected.dispatchId.slice(4) })).toEqual([1]);
    expect(
      await quantities({ cursor: (await user.get("/requests", { limit: 1 })).nextCursor })
    ).toEqual([2, 1]);
  });

  test("the dashboard keeps the last 10 events", async () => {
    const { user, batch } = await setUp();
    for (let quantity = 1; quantity <= 11; quantity++) await user.request(batch, quantity);
    expect((await user.get("/dashboard")).events.map(({ quantity }) => quantity)).toEqual([
      11, 10, 9, 8, 7, 6, 5, 4, 3, 2,
    ]);
  });

  test("a group makes an ordinary request of each line, in order", async () => {
    const { user, batch, sendGroup } = await setUp();
    const lines = [
      [await user.addBatch(), 7],
      [batch, 5],
      [batch, 6],
    ];
    const { items } = (await sendGroup(lines, "truck")).body;

    expect(items).toMatchObject(
      [7, 5, 6].map((quantity) => ({ quantity, groupSize: 3, groupId: items[0].groupId }))
    );
    expect(new Set(items.map(({ dispatchId }) => dispatchId)).size).toBe(3);
    expect((await sendGroup(lines, "truck")).body.items).toEqual(items);
    expect((await user.get("/requests", { groupId: items[0].groupId })).items).toHaveLength(3);
    expect(await user.get("/dashboard")).toMatchObject({
      availableCartons: 182,
      requestCounts: { pending: 3 },
    });
  });

  test("lines of 6 and 6 on a batch of 10 create nothing, and are named", async () => {
    const { user, batch, sendGroup } = await setUp(10);
    const { body } = await sendGroup([
      [batch, 6],
      [await user.addBatch(), 1],
      [batch, 6],
    ]);

    expect(body).toMatchObject({
      status: 409,
      shortLines: [0, 2].map((index) => ({ index, availableCartons: 10 })),
    });
    expect(
      (
        await sendGroup([
          [batch, 1],
          [{ id: "999999" }, 1],
        ])
      ).status
    ).toBe(404);
    expect((await sendGroup(Array(51).fill([batch, 1]))).status).toBe(400);
    expect(await user.get("/dashboard")).toMatchObject({ availableCartons: 110, events: [] });
  });

  test("buyers are remembered with their last address, most recent first", async () => {
    const { user, batch } = await setUp();
    await user.request(batch, 1, { buyerName: "station café", deliveryAddress: "Old address" });
    await user.request(batch, 1, { buyerName: "Corner Market" });
    await user.request(batch, 1, {
      buyerName: "Station Café",
      deliveryAddress: "New address",
      instructions: "Ring",
    });
    await user.request(batch, 1);

    const first = await user.get("/buyers", { limit: 1 });
    expect(first.items).toMatchObject([
      { name: "Station Café", deliveryAddress: "New address", instructions: "Ring" },
    ]);
    expect((await user.get("/buyers", { cursor: first.nextCursor })).items).toMatchObject([
      { name: "Corner Market" },
    ]);
    expect((await user.get("/buyers", { search: "CAFE" })).items).toEqual(first.items);
  });
});
