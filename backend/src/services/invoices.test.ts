import { afterAll, afterEach, expect, test } from "vitest";
import { openDesk } from "../../../dev/testing/desk";
import { openTestStage } from "../../../dev/testing/testStage";
import { auditFigures } from "./audit";

const stage = await openTestStage();
afterAll(stage.close);
afterEach(async () => expect((await auditFigures(stage.parts.db)).differences).toEqual([]));

const invoice = (number, amount, paid = false) => ({
  number,
  amount,
  issuedAt: "2026-07-01",
  paid,
});

async function setUp() {
  const desk = await openDesk(stage);
  const path = `/customers/${desk.code}/invoices`;
  return {
    desk,
    put: (...invoices) => stage.operator("POST", path, { body: { invoices } }),
    withdraw: async (number) =>
      (await stage.operator("DELETE", `${path}/${encodeURIComponent(number)}`)).body,
  };
}

test("invoices are added or updated by number, whatever its case or the amount's spelling", async () => {
  const { desk, put } = await setUp();
  await put(invoice("INV-1", "10.5"), invoice("INV-2", "20"));
  const { body } = await put(
    invoice("inv-1", "010.50"),
    invoice("INV-2", "20", true),
    invoice("CN-1", "-0.25")
  );

  expect(body).toEqual({ created: 1, updated: 1, unchanged: 1 });
  expect(await desk.get("/invoices")).toMatchObject({ unpaidTotal: "10.25" });
  expect(await desk.get("/dashboard")).toMatchObject({ invoiceCount: 3, unpaidInvoiceCount: 2 });
});

test("the same invoices sent at once are stored once", async () => {
  const { desk, put } = await setUp();
  const replies = await Promise.all([1, 2, 3].map(() => put(invoice("INV-1", "10"))));
  expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 0, 1]);
  expect(await desk.all("/invoices")).toHaveLength(1);
});

test("one number with two amounts refuses the whole call", async () => {
  const { desk, put } = await setUp();
  const reply = await put(invoice("INV-1", "10"), invoice("INV-2", "10"), invoice("INV-2", "11"));
  expect(reply).toMatchObject({ status: 400, body: { errors: [{ field: "invoices.2.number" }] } });
  expect(await desk.all("/invoices")).toEqual([]);
});

test("an invoice is withdrawn once, and only from its own customer", async () => {
  const [ours, theirs] = [await setUp(), await setUp()];
  for (const { put } of [ours, theirs]) await put(invoice("26/27 $1", "10"));

  expect(await ours.withdraw("26/27 $1")).toEqual({ withdrawn: true });
  expect(await ours.withdraw("26/27 $1")).toEqual({ withdrawn: false });
  expect(await ours.desk.get("/dashboard")).toMatchObject({
    invoiceCount: 0,
    unpaidInvoiceCount: 0,
  });
  expect(await theirs.desk.all("/invoices")).toHaveLength(1);
});
