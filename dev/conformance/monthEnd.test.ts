import { expect, test } from "vitest";
import { addCustomer } from "../testing/factories";
import { onBothStages } from "./onBothStages";

await onBothStages((stage) => {
  /** 100 on 10 June; 30 dispatched at 00:30 on 1 July, London time; 50 received and 5 corrected in July. */
  async function setUp() {
    stage.setTime(new Date("2026-06-10T08:00:00Z"));
    const user = await addCustomer(stage);
    const goTo = async (time) => {
      stage.setTime(new Date(time));
      user.token = await stage.addCompany(user);
    };
    const rice = await user.addBatch({ productName: "Rice", lotNumber: "R1" });
    const { dispatchId } = await user.approved(rice, 30);
    await goTo("2026-06-30T23:30:00Z");
    await stage.act(dispatchId, "dispatch", { quantity: 30 });
    await goTo("2026-07-20T08:00:00Z");
    await user.addBatch({ productName: "Rice", lotNumber: "R1", totalCartons: 95 });
    await user.addBatch({ productName: "Rice", lotNumber: "R2", totalCartons: 10 });
    await user.request(
      await user.addBatch({ productName: "Peas", lotNumber: "P1", totalCartons: 40 }),
      40
    );
    return user;
  }
  const JULY = { from: "2026-07-01", to: "2026-07-31" };

  test("a statement counts days in the warehouse's zone, by batch and by product", async () => {
    const user = await setUp();
    const first = await user.get("/statement", { ...JULY, limit: 2 });
    const rest = await user.get("/statement", { ...JULY, cursor: first.nextCursor });

    expect(first.totals).toEqual({
      opening: 100,
      received: 50,
      dispatched: 30,
      adjusted: -5,
      closing: 115,
    });
    expect([...first.items, ...rest.items]).toMatchObject([
      { lotNumber: "P1", opening: 0, received: 40, closing: 40 },
      { lotNumber: "R1", opening: 100, dispatched: 30, adjusted: -5, closing: 65 },
      { lotNumber: "R2", received: 10, closing: 10 },
    ]);
    const { items } = await user.get("/statement/products", JULY);
    expect(items).toMatchObject([
      { productName: "Peas", closing: 40 },
      { productName: "Rice", closing: 75 },
    ]);
    expect(
      (await user.get("/statement", { ...JULY, productId: items[1].productId })).totals.closing
    ).toBe(75);
  });

  test("history starts at the first report, which is the opening balance", async () => {
    const user = await setUp();
    expect(await user.get("/statement", { from: "2026-01-01", to: "2026-06-30" })).toMatchObject({
      from: "2026-06-10",
      historyStart: "2026-06-10",
      totals: { opening: 100, received: 0, dispatched: 0, closing: 100 },
    });
    expect(await user.get("/statement", { from: "2026-05-01", to: "2026-05-31" })).toMatchObject({
      items: [],
      totals: { opening: 0, closing: 0 },
    });
  });

  test("the charts show each month since history began, and reserved cartons among the aged", async () => {
    const { months, ages } = await (await setUp()).get("/statement/charts", { to: "2026-07-31" });
    expect(months).toEqual([
      { month: "2026-06-01", received: 0, dispatched: 0 },
      { month: "2026-07-01", received: 50, dispatched: 30 },
    ]);
    expect(ages.map(({ cartons }) => cartons)).toEqual([50, 65, 0, 0]);
    expect(ages[1]).toMatchObject({ from: "2026-04-21", to: "2026-06-19", batchCount: 1 });
  });

  test.each([
    [{ from: "2026-07-31", to: "2026-07-01" }, "to: The end date is before the start date"],
    [{ from: "2026-02-30", to: "2026-03-01" }, "from: Enter a real date, as YYYY-MM-DD"],
  ])("the period %j is refused", async (query, detail) => {
    const user = await addCustomer(stage);
    expect((await stage.call("GET", "/statement", { ...user, query })).body).toMatchObject({
      status: 400,
      detail,
    });
  });

  test("invoices list unpaid first, with an exact unpaid total", async () => {
    const user = await addCustomer(stage);
    await stage.putInvoices(user.code, [
      { number: "A", amount: "0.10", issuedAt: "2026-01-01", paid: false },
      { number: "B", amount: "0.20", issuedAt: "2026-02-01", paid: false },
      { number: "C", amount: "900.00", issuedAt: "2026-03-01", paid: true },
    ]);
    const numbers = async (query) =>
      (await user.get("/invoices", query)).items.map(({ number }) => number).join("");

    const first = await user.get("/invoices", { limit: 1 });
    expect(first).toMatchObject({
      items: [{ number: "B", amount: "0.20" }],
      unpaidTotal: "0.30",
      currency: "GBP",
    });
    expect([await numbers({ cursor: first.nextCursor }), await numbers({ paid: "true" })]).toEqual([
      "AC",
      "C",
    ]);
    expect(await user.get("/dashboard")).toMatchObject({ invoiceCount: 3, unpaidInvoiceCount: 2 });
  });
});
