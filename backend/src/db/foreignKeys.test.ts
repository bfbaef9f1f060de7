import sql, { raw } from "sql-template-tag";
import { afterAll, expect, test } from "vitest";
import { SAMPLE_WAREHOUSE } from "../../../dev/sample/people";
import { addCustomer } from "../../../dev/testing/factories";
import { signInSteps } from "../../../dev/testing/signIn";
import { openTestStage } from "../../../dev/testing/testStage";
import { addWarehouse } from "../services/warehouses";

const stage = await openTestStage();
afterAll(stage.close);
const { db } = stage.parts;

/** Returns the id of a customer with a row in every table. */
async function addBusyCustomer() {
  const customer = await addCustomer(stage);
  const batch = await customer.addBatch();
  const { dispatchId } = await customer.approved(batch, 5, { buyerName: "Mill Stores" });
  await stage.act(dispatchId, "dispatch", { quantity: 5 });
  await stage.invite(customer.email);
  await signInSteps(stage).challenge(customer);
  await customer.post("/deletion-requests");
  // Records that nothing points at yet, so that pointing at them breaks no unique index.
  await stage.addCompany({ ...customer, email: `second.${customer.email}` });
  await stage.call("PATCH", "/me", { token: customer.token, body: { mailPreference: "none" } });
  await customer.approved(batch, 1);
  return batch.customerId;
}

const [ours, theirs] = [await addBusyCustomer(), await addBusyCustomer()];

/** Each column of a customer's table that holds another record's id, and the table that its key names. */
const links = await db.query(sql`
  SELECT col.table_name::text AS child, col.column_name::text AS column, key.confrelid::regclass::text AS parent
  FROM information_schema.columns col
  JOIN information_schema.columns owner
    ON owner.table_name = col.table_name AND owner.column_name = 'customer_id'
  LEFT JOIN pg_constraint key ON key.contype = 'f'
    AND key.conrelid::regclass::text = col.table_name AND col.ordinal_position = ANY (key.conkey)
  WHERE col.data_type = 'bigint' AND right(col.column_name, 3) = '_id'
    AND col.column_name NOT IN ('customer_id', 'warehouse_id')`);

const VIOLATION = { original: { code: "23503" } };

test("every table but the server's own carries its customer", async () => {
  const others = await db.query(sql`
    SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'
    EXCEPT SELECT table_name::text FROM information_schema.columns
    WHERE column_name = 'customer_id' AND is_nullable = 'NO'`);
  expect(
    others
      .map(({ tablename }) => tablename)
      .sort()
      .join(" ")
  ).toBe("api_keys customers erased_emails migrations password_tries rate_limits warehouses");
  expect(links.length).toBeGreaterThan(10);
});

test.each(links)(
  "in $child, $column cannot name another customer's record",
  async ({ child, column, parent }) => {
    expect(parent, "the column has no foreign key").not.toBeNull();
    const crossing = db.query(sql`
    UPDATE ${raw(child)} SET ${raw(column)} = (SELECT max(id) FROM ${raw(parent)} WHERE customer_id = ${theirs})
    WHERE ctid = (SELECT min(ctid) FROM ${raw(child)} WHERE customer_id = ${ours})`);
    await expect(crossing).rejects.toMatchObject(VIOLATION);
  }
);

test("an event cannot enter another warehouse's feed", async () => {
  const { warehouse } = await addWarehouse(stage.parts, { ...SAMPLE_WAREHOUSE, code: "SOUTH" });
  const crossing = db.query(sql`UPDATE activity_events SET warehouse_id = ${warehouse.id}`);
  await expect(crossing).rejects.toMatchObject(VIOLATION);
});
