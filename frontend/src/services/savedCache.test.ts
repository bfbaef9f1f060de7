import { dehydrate, QueryClient } from "@tanstack/react-query";
import { serializeWithinLimit } from "./savedCache";

test("after long scrolls the saved cache stays under 2 MB, and keeps what matters most", () => {
  const client = new QueryClient();
  const page = { items: Array(100).fill({ productName: "茶".repeat(200) }), nextCursor: "more" };
  const longScroll = { pages: Array(50).fill(page), pageParams: Array(50).fill("") };
  client.setQueryData(["dashboard"], { productCount: 1 }, { updatedAt: 1 });
  for (let filter = 1; filter <= 40; filter++)
    client.setQueryData(["batches", filter], longScroll, { updatedAt: filter });

  const saved = serializeWithinLimit({ buster: "", timestamp: 0, clientState: dehydrate(client) });
  const [dashboard, newestList] = JSON.parse(saved).clientState.queries;
  client.clear();

  expect(new TextEncoder().encode(saved).length).toBeLessThan(2_000_000);
  expect([dashboard.queryKey, newestList.queryKey]).toEqual([["dashboard"], ["batches", 40]]);
  expect(newestList.state.data.pages).toEqual([page, page, page]);
});
