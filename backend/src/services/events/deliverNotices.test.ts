import { afterAll, expect, test } from "vitest";
import { addCustomer, advance } from "../../../../dev/testing/factories";
import { openTestStage } from "../../../../dev/testing/testStage";
import { deliverNotices } from "./deliverNotices";

const stage = await openTestStage();
afterAll(stage.close);

const { inbox } = stage;
const DESK = stage.warehouse.email;
const subjectsTo = (address) =>
  inbox
    .mailsTo(address)
    .map(({ subject }) => subject)
    .sort();

async function setUp(mailPreference) {
  await stage.parts.db.Notice.destroy({ where: {} });
  Object.assign(inbox, { mails: [], state: "working" });
  const user = await addCustomer(stage);
  if (mailPreference)
    await stage.call("PATCH", "/me", { token: user.token, body: { mailPreference } });
  const batch = await user.addBatch({ productName: "Rice" });
  const dispatch = ({ dispatchId }) =>
    stage.act(dispatchId, "dispatch", { quantity: 8, transport: "Truck 4" });

  async function approvedTruck() {
    const lines = Array(3).fill({ batchId: batch.id, quantity: 10 });
    const { items } = (await user.post("/request-groups", user.delivery({ lines }))).body;
    for (const { dispatchId } of items) await stage.act(dispatchId, "approve");
    return items;
  }
  return { user, batch, dispatch, approvedTruck };
}

test.each([
  ["all", ["approved", "rejected", "cancelled by the warehouse", "dispatched"]],
  [undefined, ["rejected", "cancelled by the warehouse", "dispatched"]],
  ["none", []],
])("with the preference %s, the requester alone hears of %j", async (preference, news) => {
  const { user, batch, dispatch } = await setUp(preference);
  const colleague = await addCustomer(stage, { code: user.code });
  await user.approved(batch, 10);
  await stage.act((await user.request(batch, 10)).dispatchId, "reject", { reason: "No slot" });
  await stage.act((await user.request(batch, 10)).dispatchId, "cancel");
  await dispatch(await user.approved(batch, 10));
  await user.post(`/requests/${(await user.request(batch, 10)).id}/cancel`);

  await stage.deliverAfter(30);
  expect(subjectsTo(user.email).map((subject) => /^DSP-\d+ (.*): Rice$/.exec(subject)[1])).toEqual(
    news
  );
  expect(subjectsTo(colleague.email)).toEqual([]);
});

test("a single request's mail leaves well within 30 seconds, once, with its link", async () => {
  const { user, batch, dispatch } = await setUp();
  await user.request(batch, 5);
  const request = await user.approved(batch, 10);
  await dispatch(request);
  await stage.deliverAfter(5);
  const [{ text }] = inbox.mailsTo(user.email);
  for (const part of [
    "8 of 10 cartons",
    "Truck 4",
    `${stage.environment.PUBLIC_URL}/requests/${request.id}`,
  ]) {
    expect(text).toContain(part);
  }

  await dispatch(request);
  await stage.deliverAfter(600);
  expect(inbox.mailsTo(user.email)).toHaveLength(1);
});

test("one truck makes one mail each way, though its lines are booked a minute apart", async () => {
  const { user, dispatch, approvedTruck } = await setUp();
  const lines = await approvedTruck();
  for (const line of lines) {
    await dispatch(line);
    await stage.deliverAfter(60);
  }
  expect(subjectsTo(user.email)).toEqual([`${lines[0].groupId}: 3 requests dispatched`]);
  expect(subjectsTo(DESK)).toEqual(["3 new requests from Harbour Foods"]);
  expect(inbox.mailsTo(DESK)[0].text).toContain(`One of 3 lines in ${lines[0].groupId}`);
});

test("a line that stays behind holds the truck's mail for two minutes at most", async () => {
  const { user, dispatch, approvedTruck } = await setUp();
  const [first, second] = await approvedTruck();
  await dispatch(first);
  await dispatch(second);
  await stage.deliverAfter(121);
  expect(subjectsTo(user.email)).toEqual([`${first.groupId}: 2 requests dispatched`]);
});

test("the warehouse hears of new and cancelled requests and of shortfalls", async () => {
  const { user, batch } = await setUp();
  const request = await user.request(batch, 30, {
    buyerName: "Corner Market",
    referenceNo: "PO-7",
  });
  await stage.deliverAfter(5);
  await user.addBatch({ productName: "Rice", lotNumber: batch.lotNumber, totalCartons: 29 });
  await stage.deliverAfter(5);
  await user.post(`/requests/${request.id}/cancel`, { note: "Plan changed" });
  await stage.deliverAfter(5);

  expect(inbox.mails).toMatchObject(
    [
      [
        `New request ${request.dispatchId} from Harbour Foods`,
        /30 cartons of Rice.*Corner Market.*PO-7/s,
      ],
      ["Stock shortfall for Harbour Foods", /Short by 1 carton$/m],
      [`Cancelled request ${request.dispatchId} from Harbour Foods`, /Note: Plan changed/],
    ].map(([subject, text]) => ({ recipients: [DESK], subject, text: expect.stringMatching(text) }))
  );
});

test("with mail down, actions succeed, and their notices arrive when it is back", async () => {
  const { user, batch, dispatch } = await setUp();
  inbox.state = "refusing";
  const request = await user.approved(batch, 10);
  await dispatch(request);
  for (const seconds of [5, 60, 86_400]) await stage.deliverAfter(seconds);
  expect(inbox.mails).toEqual([]);

  inbox.state = "working";
  await stage.deliverAfter(15);
  expect(subjectsTo(user.email)).toEqual([`${request.dispatchId} dispatched: Rice`]);
  expect(subjectsTo(DESK)).toHaveLength(1);
});

test("a delayed mail does not ask the warehouse for a shipment that has been cancelled", async () => {
  const { user, batch } = await setUp();
  await user.post(`/requests/${(await user.request(batch, 10)).id}/cancel`);
  await stage.deliverAfter(5);
  expect(inbox.mails.find(({ subject }) => subject.startsWith("New")).text).toContain(
    "Already cancelled"
  );
});

test("servers that deliver at the same moment send each of many mails once", async () => {
  const { user, batch } = await setUp();
  const expected = [];
  while (expected.length < 20) {
    const { dispatchId } = await user.request(batch, 1);
    await stage.act(dispatchId, "reject", { reason: "No slot" });
    expected.push(`${dispatchId} rejected: Rice`);
  }
  advance(stage, 5);
  await Promise.all([1, 2, 3].map(() => deliverNotices(stage.parts)));
  expect(subjectsTo(user.email)).toEqual(expected);
});

test("a notice that cannot leave for a week is given up, and the log says so", async () => {
  const { user, batch } = await setUp();
  inbox.state = "refusing";
  await user.request(batch, 1);
  await stage.deliverAfter(8 * 86_400);
  expect(await stage.parts.db.Notice.count()).toBe(0);
  expect(stage.logLines.at(-1)).toContain("notice given up");
});
