import { addDays } from "@lotbay/contract";
import { expect, test } from "vitest";
import { addCustomer } from "../testing/factories";
import { onBothStages } from "./onBothStages";

await onBothStages((stage) => {
  const listed = async (user, query, field = "lotNumber") =>
    (await user.get("/batches", query)).items.map((batch) => batch[field]);

  test("a new customer has zeros and empty lists", async () => {
    const user = await addCustomer(stage);
    expect(await user.get("/dashboard")).toEqual({
      productCount: 0,
      availableCartons: 0,
      requestCounts: { pending: 0, approved: 0, dispatched: 0, rejected: 0, cancelled: 0 },
      invoiceCount: 0,
      unpaidInvoiceCount: 0,
      events: [],
      stockAsOf: null,
    });
    expect(await user.get("/batches")).toEqual({ items: [], nextCursor: null });
  });

  test("available is total less dispatched and reserved", async () => {
    const user = await addCustomer(stage);
    const batch = await user.addBatch({ totalCartons: 100, dispatchedCartons: 20 });
    await user.addBatch({ totalCartons: 5 });
    await user.request(batch, 30);

    expect(await user.get(`/batches/${batch.id}`)).toMatchObject({
      reservedCartons: 30,
      availableCartons: 50,
    });
    expect(await user.get("/dashboard")).toMatchObject({ productCount: 1, availableCartons: 55 });
  });

  test("30 reserved and a recount to 20 leave none available and a shortfall of 10", async () => {
    const user = await addCustomer(stage);
    const batch = await user.addBatch();
    await user.request(batch, 30);
    expect(await user.addBatch({ lotNumber: batch.lotNumber, onHandCartons: 20 })).toMatchObject({
      availableCartons: 0,
      shortfallCartons: 10,
    });
    expect((await user.get("/dashboard")).availableCartons).toBe(0);
  });

  test("the stock filter goes by what is available, or by what is on hand", async () => {
    const user = await addCustomer(stage);
    await user.addBatch({ lotNumber: "FREE" });
    await user.addBatch({ lotNumber: "GONE", dispatchedCartons: 100 });
    await user.request(await user.addBatch({ lotNumber: "HELD" }), 100);

    expect(await listed(user, { stock: "in" })).toEqual(["FREE"]);
    expect(await listed(user, { stock: "out" })).toEqual(["HELD", "GONE"]);
    expect(await listed(user, { stock: "held", order: "oldest" })).toEqual(["FREE", "HELD"]);
  });

  test.each([
    ["1%", ["Milk 1%"]],
    ["creme", ["Crème fraîche"]],
    ["FRAÎCHE  crème", ["Crème fraîche"]],
    ["k_1", []],
    ["a\\b", ["Mix a\\b"]],
    ["milk lot-1l", ["Milk 1L"]],
    ["smor", ["Smør"]],
    ["緑茶", ["静岡の緑茶"]],
    ["$1 ' --", []],
  ])("searching %s finds %j", async (search, names) => {
    const user = await addCustomer(stage);
    const all = ["Milk 1%", "Milk 1L", "Crème fraîche", "Mix a\\b", "Smør", "静岡の緑茶"];
    await stage.reportStock(
      user.code,
      all.map((productName) => ({
        productName,
        lotNumber: `LOT-${productName.slice(-2)}`,
        totalCartons: 1,
      }))
    );
    expect(await listed(user, { search }, "productName")).toEqual(names);
  });

  test("a date range includes both ends, and a reversed one is refused", async () => {
    const user = await addCustomer(stage);
    for (const inwardDate of ["2026-07-31", "2026-08-01", "2026-08-31", "2026-09-01"])
      await user.addBatch({ inwardDate });

    expect(await listed(user, { from: "2026-08-01", to: "2026-08-31" }, "inwardDate")).toEqual([
      "2026-08-31",
      "2026-08-01",
    ]);
    const reversed = await stage.call("GET", "/batches", {
      ...user,
      query: { from: "2026-09-01", to: "2026-08-01" },
    });
    expect(reversed.body.errors).toEqual([
      { field: "to", message: "The end date is before the start date" },
    ]);
  });

  test.each([undefined, "rice"])(
    "seven lots of one date, five to a page, each appear once (search: %s)",
    async (search) => {
      const user = await addCustomer(stage);
      for (const lotNumber of "1234567")
        await user.addBatch({ lotNumber, inwardDate: "2026-03-01" });

      const first = await user.get("/batches", { search, limit: 5 });
      const second = await user.get("/batches", { search, limit: 5, cursor: first.nextCursor });
      expect([...first.items, ...second.items].map((batch) => batch.lotNumber).join("")).toBe(
        "7654321"
      );
      expect(second.nextCursor).toBeNull();
    }
  );

  test("one lot number on two products is two batches, and products add up their batches", async () => {
    const user = await addCustomer(stage);
    await user.request(await user.addBatch({ productName: "Peas", lotNumber: "L1" }), 10);
    await user.addBatch({ productName: "Peas", lotNumber: "L2", dispatchedCartons: 100 });
    await user.addBatch({ productName: "Corn", lotNumber: "L1", onHandCartons: 0 });
    const names = async (query) =>
      (await user.get("/products", query)).items.map(({ name }) => name);

    const first = await user.get("/products", { limit: 1 });
    expect(first.items).toMatchObject([{ name: "Corn", batchCount: 1 }]);
    expect((await user.get("/products", { cursor: first.nextCursor })).items).toMatchObject([
      {
        name: "Peas",
        batchCount: 2,
        totalCartons: 200,
        dispatchedCartons: 100,
        reservedCartons: 10,
        availableCartons: 90,
      },
    ]);
    expect([
      await names({ stock: "in" }),
      await names({ stock: "out" }),
      await names({ search: "PEA" }),
    ]).toEqual([["Peas"], ["Corn"], ["Peas"]]);
  });

  test("a proposal takes the earliest expiry, then the oldest, and never an expired lot", async () => {
    const user = await addCustomer(stage);
    const day = (days) => addDays(stage.now().toISOString().slice(0, 10), days);
    const { productId } = await user.addBatch({ lotNumber: "NEW", inwardDate: day(-1) });
    const old = await user.addBatch({ lotNumber: "OLD", inwardDate: day(-90) });
    await user.addBatch({ lotNumber: "SOON", inwardDate: day(-2), expiryDate: day(10) });
    await user.addBatch({ lotNumber: "EXPIRED", inwardDate: day(-200), expiryDate: day(-2) });
    const propose = async (query) => {
      const { lines, missingCartons } = await user.get(`/products/${productId}/proposal`, query);
      return [
        ...lines.map(({ batch, quantity }) => `${quantity} ${batch.lotNumber}`),
        missingCartons,
      ];
    };

    expect(await propose({ quantity: 150, except: `${old.id},none` })).toEqual([
      "100 SOON",
      "50 NEW",
      0,
    ]);
    expect(await propose({ quantity: 250 })).toEqual(["100 SOON", "100 OLD", "50 NEW", 0]);
    expect(await propose({ quantity: 250, dispatchDate: day(11) })).toEqual([
      "100 OLD",
      "100 NEW",
      50,
    ]);
  });

  test("another customer's ids answer exactly like ids that do not exist", async () => {
    const [owner, stranger] = [await addCustomer(stage), await addCustomer(stage)];
    const batch = await owner.addBatch();
    const request = await owner.request(batch, 1);
    const read = async (path) => (await stage.call("GET", path, stranger)).body;

    expect(await read(`/batches/${batch.id}`)).toEqual({
      ...(await read("/batches/none")),
      status: 404,
    });
    expect(await read(`/requests/${request.id}`)).toEqual({
      ...(await read("/requests/999999")),
      status: 404,
    });
  });
});
