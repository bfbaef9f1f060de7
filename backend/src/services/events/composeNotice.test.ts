import { afterAll, expect, test } from "vitest";
import { addCustomer } from "../../../../dev/testing/factories";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);

test("the warehouse hears of a deletion request even if the user is deactivated first", async () => {
  const user = await addCustomer(stage);
  await user.post("/deletion-requests");
  await stage.deactivate(user.email);
  await stage.deliverAfter(10);
  expect(stage.inbox.mailsTo(stage.warehouse.email)).toMatchObject([
    { text: expect.stringContaining(user.email) },
  ]);
});
