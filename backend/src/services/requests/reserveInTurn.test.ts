import { afterAll, expect, test } from "vitest";
import { addCustomer } from "../../../../dev/testing/factories";
import { openTestStage } from "../../../../dev/testing/testStage";
import { auditFigures } from "../audit";

const stage = await openTestStage();
afterAll(stage.close);

test.each([0, 9_999])(
  "orders that arrive together each get their own answer (one asks for %i more)",
  async (excess) => {
    const ann = await addCustomer(stage);
    const ben = await addCustomer(stage, { code: ann.code });
    const batches = [
      await ann.addBatch({ totalCartons: 1_000 }),
      await ann.addBatch({ totalCartons: 1_000 }),
    ];
    const orders = Array.from({ length: 30 }, (_, index) => ({
      user: index % 2 ? ann : ben,
      buyerName: index % 3 ? `Shop ${index % 4}` : `SHOP ${index % 4}`,
      lines: batches
        .slice(index % 5 ? 1 : 0)
        .map(({ id }) => ({ batchId: id, quantity: index + 1 + (index === 17 ? excess : 0) })),
    }));
    const replies = await Promise.all(
      orders.map(({ user, ...order }, index) =>
        user.post("/request-groups", user.delivery(order), `key-${index}`)
      )
    );

    expect(replies.map(({ body }) => body.items ?? body.status)).toMatchObject(
      orders.map(({ user, buyerName, lines }, index) =>
        excess && index === 17
          ? 409
          : lines.map((line) => ({ ...line, buyerName, raisedBy: user.email }))
      )
    );
    expect(new Set(replies.flatMap(({ body }) => body.items?.[1]?.groupId ?? [])).size).toBe(6);
    expect((await ann.get("/buyers")).items).toHaveLength(4);
    expect((await auditFigures(stage.parts.db)).differences).toEqual([]);
  }
);
