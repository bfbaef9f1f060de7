import { afterAll, expect, test } from "vitest";
import { addCustomer, advance } from "../../../../dev/testing/factories";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);

const secondsAhead = (seconds) => new Date(stage.now().getTime() + seconds * 1_000).toISOString();
const dispatch = ({ dispatchId }, dispatchedAt) =>
  stage.operator("POST", `/requests/${dispatchId}/dispatch`, {
    body: { quantity: 10, dispatchedAt },
  });

test.each([
  ["before the report, counts once", 170, 90],
  ["after the report, counts on top of it", 190, 80],
])(
  "with the warehouse's clock 3 minutes ahead, a late dispatch call booked %s",
  async (_name, booked, available) => {
    const user = await addCustomer(stage);
    const { id, productName, lotNumber } = await user.addBatch();
    const request = await user.approved({ id }, 10);
    const [asOf, dispatchedAt] = [secondsAhead(180), secondsAhead(booked)];
    await stage.operator("POST", `/customers/${user.code}/stock-reports`, {
      body: { asOf, batches: [{ productName, lotNumber, onHandCartons: 90 }] },
    });

    for (const delay of [240, 60]) {
      advance(stage, delay);
      expect((await dispatch(request, dispatchedAt)).status).toBe(200);
    }
    expect((await user.get(`/batches/${id}`)).availableCartons).toBe(available);
  }
);

test("a dispatch stated to the minute in which its request was made must give seconds", async () => {
  stage.setTime(new Date("2027-06-01T10:30:20.500Z"));
  const user = await addCustomer(stage);
  const request = await user.approved(await user.addBatch(), 10);
  expect((await dispatch(request, "2027-06-01T10:30Z")).body.detail).toMatch(
    /before the request was made, at .* 11:30:2\d/
  );
  expect((await dispatch(request, request.createdAt.replace(/\.\d+/, ""))).status).toBe(200);
});
