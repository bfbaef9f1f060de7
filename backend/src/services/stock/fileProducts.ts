import { foldText } from "@lotbay/contract";
import type { Transaction } from "sequelize";
import sql from "sql-template-tag";
import type { Database } from "../../db/connection";
import { inChunks } from "../../db/sql";
import type { BatchRow } from "../../models";
import { identityKey, sortNameOf } from "../identity";
import type { BatchChange, BatchDraft } from "./saveBatches";

type ProductLabel = Pick<BatchDraft, "productId" | "productName" | "sku">;

async function findProducts(
  db: Database,
  transaction: Transaction,
  customerId: string,
  skuKeys: string[]
): Promise<Map<string, ProductLabel>> {
  const rows = await db.query<ProductLabel & { skuKey: string }>(
    sql`SELECT sku_key AS "skuKey", id AS "productId", name AS "productName", sku FROM products
      WHERE customer_id = ${customerId} AND sku_key = ANY (${skuKeys})`,
    transaction
  );
  return new Map(rows.map(({ skuKey, ...label }) => [skuKey, label]));
}

/**
 * Gives each draft its product, adding products as needed. A product takes the name in the newest
 * report of any of its batches, and a new name is carried to `others`, its locked batches with no draft.
 */
export async function fileUnderProducts(
  db: Database,
  transaction: Transaction,
  customerId: string,
  drafts: BatchDraft[],
  others: BatchRow[]
): Promise<{ added: number; renamed: BatchChange[] }> {
  const newest = new Map<string, BatchDraft>();
  for (const batch of [...drafts, ...others]) {
    const skuKey = identityKey(batch.sku);
    const best = newest.get(skuKey);
    if (!best || Number(batch.reportedAt) > Number(best.reportedAt)) newest.set(skuKey, batch);
  }

  const labels = await findProducts(db, transaction, customerId, [...newest.keys()]);
  const added = newest.size - labels.size;
  const changed = [...newest].filter(([skuKey, { productName, sku }]) => {
    const label = labels.get(skuKey);
    return label?.productName !== productName || label.sku !== sku;
  });
  for (const chunk of inChunks(changed)) {
    const products = chunk.map(([skuKey, { productName: name, sku }]) => ({
      skuKey,
      sku,
      name,
      sortName: sortNameOf(name),
      search: foldText(`${name} ${sku}`),
    }));
    const rows = await db.query<ProductLabel & { skuKey: string }>(
      sql`INSERT INTO products (customer_id, sku_key, sku, name, sort_name, search)
        SELECT ${customerId}, * FROM json_to_recordset(${JSON.stringify(products)})
          AS product("skuKey" text, sku text, name text, "sortName" text, search text)
        ON CONFLICT (customer_id, sku_key) DO UPDATE SET (sku, name, sort_name, search) =
          (excluded.sku, excluded.name, excluded.sort_name, excluded.search)
        RETURNING sku_key AS "skuKey", id AS "productId", name AS "productName", sku`,
      transaction
    );
    for (const { skuKey, ...label } of rows) labels.set(skuKey, label);
  }

  for (const draft of drafts) Object.assign(draft, labels.get(identityKey(draft.sku)));
  const renamed = others
    .map((before) => ({ before, after: { ...before, ...labels.get(identityKey(before.sku)) } }))
    .filter(
      ({ before, after }) => before.productName !== after.productName || before.sku !== after.sku
    );
  return { added, renamed };
}

/** Removes those of these products that have no batch left, and returns how many. */
export async function removeEmptyProducts(
  db: Database,
  transaction: Transaction,
  productIds: string[]
): Promise<number> {
  const removed = await db.query(
    sql`DELETE FROM products p WHERE id = ANY (${productIds})
      AND NOT EXISTS (SELECT FROM batches WHERE product_id = p.id) RETURNING id`,
    transaction
  );
  return removed.length;
}
