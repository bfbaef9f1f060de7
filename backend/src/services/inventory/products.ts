import type { Page, Paging, ProductFilter, ProductTotals } from "@lotbay/contract";
import sql, { type Sql } from "sql-template-tag";
import { z } from "zod";
import type { UserCaller } from "../../auth/callers";
import { allOf } from "../../db/sql";
import type { Parts } from "../../parts";
import { sortNameOf } from "../identity";
import type { JsonText } from "../lists/json";
import { readListing, type Listing } from "../lists/listing";
import { readCursor, sortKeys, toJsonPage } from "../lists/paging";
import { STOCK_CONDITIONS } from "./batches";

export const productCursor = z.tuple([sortKeys.text, sortKeys.id]);

// OFFSET 0 keeps this a look-up for each product shown, not a pass over all batches.
const hasBatch = (condition: Sql): Sql =>
  sql`EXISTS (SELECT FROM batches WHERE product_id = products.id AND ${condition} OFFSET 0)`;

export async function listProducts(
  { db }: Parts,
  caller: UserCaller,
  { search, stock, cursor, limit }: ProductFilter & Paging
): Promise<JsonText<Page<ProductTotals>>> {
  const after = readCursor(cursor, productCursor);
  const listing: Listing = {
    table: "products",
    where: allOf(
      sql`customer_id = ${caller.customerId}`,
      stock &&
        (stock === "out"
          ? sql`NOT ${hasBatch(STOCK_CONDITIONS.in)}`
          : hasBatch(STOCK_CONDITIONS[stock])),
      after && sql`(sort_name, id) > (${after[0]}, ${after[1]})`
    ),
    order: "sort_name, id",
    search,
    present: (rows) => sql`
      SELECT p.id::text, p.name, p.sku, totals.*
      FROM (${rows}) p, LATERAL (
        SELECT count(*) AS "batchCount", sum(total_cartons) AS "totalCartons",
          sum(dispatched_cartons) AS "dispatchedCartons", sum(reserved_cartons) AS "reservedCartons",
          sum(available_cartons) AS "availableCartons"
        FROM batches WHERE product_id = p.id
      ) totals
      ORDER BY p.sort_name, p.id`,
  };
  const rows = await readListing(db, listing, limit);
  return toJsonPage<ProductTotals>(rows, limit, (product) => [
    sortNameOf(product.name),
    product.id,
  ]);
}
