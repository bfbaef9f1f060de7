import { dayIn, found, proposeLines } from "@lotbay/contract";
import type { Batch, BatchFilter, Page, Paging, Proposal, ProposalQuery } from "@lotbay/contract";
import sql, { raw, type Sql } from "sql-template-tag";
import { z } from "zod";
import type { UserCaller } from "../../auth/callers";
import { allOf, rowId } from "../../db/sql";
import type { Parts } from "../../parts";
import { customerAndWarehouse } from "../customers";
import { asJson, JsonText, type JsonRow } from "../lists/json";
import { readListing, type Listing } from "../lists/listing";
import { readCursor, sortKeys, toJsonPage } from "../lists/paging";

export const NO_SUCH_BATCH = "There is no such batch";

const BATCH_FIELDS = raw(`
  b.id::text, b.customer_id::text AS "customerId", b.product_id::text AS "productId",
  b.inward_date AS "inwardDate", b.expiry_date AS "expiryDate", b.total_cartons AS "totalCartons",
  b.dispatched_cartons AS "dispatchedCartons", b.reserved_cartons AS "reservedCartons",
  b.available_cartons AS "availableCartons", b.shortfall_cartons AS "shortfallCartons",
  b.sku, b.lot_number AS "lotNumber", b.company, b.product_name AS "productName"`);

export const STOCK_CONDITIONS: Record<NonNullable<BatchFilter["stock"]>, Sql> = {
  in: sql`in_stock`,
  out: sql`NOT in_stock`,
  held: sql`total_cartons > dispatched_cartons`,
};

const batchCursor = z.tuple([sortKeys.day, sortKeys.id]);

export function batchListing(
  caller: UserCaller,
  filter: BatchFilter & { cursor?: string }
): Listing {
  const after = readCursor(filter.cursor, batchCursor);
  const [direction, beyond] = filter.order === "oldest" ? ["ASC", raw(">")] : ["DESC", raw("<")];
  return {
    table: "batches",
    where: allOf(
      sql`customer_id = ${caller.customerId}`,
      filter.stock && STOCK_CONDITIONS[filter.stock],
      filter.productId && sql`product_id = ${rowId(filter.productId)}`,
      filter.from && sql`inward_date >= ${filter.from}`,
      filter.to && sql`inward_date <= ${filter.to}`,
      after && sql`(inward_date, id) ${beyond} (${after[0]}, ${after[1]})`
    ),
    order: `inward_date ${direction}, id ${direction}`,
    search: filter.search,
    present: (rows) => sql`
      SELECT ${BATCH_FIELDS} FROM (${rows}) b
      ORDER BY ${raw(`b.inward_date ${direction}, b.id ${direction}`)}`,
  };
}

export async function listBatches(
  { db }: Parts,
  caller: UserCaller,
  query: BatchFilter & Paging
): Promise<JsonText<Page<Batch>>> {
  const rows = await readListing(db, batchListing(caller, query), query.limit);
  return toJsonPage<Batch>(rows, query.limit, (batch) => [batch.inwardDate, batch.id]);
}

export async function readBatch(
  { db }: Parts,
  caller: UserCaller,
  id: string
): Promise<JsonText<Batch>> {
  const [row] = await db.prepared<JsonRow>(
    asJson(sql`
      SELECT ${BATCH_FIELDS} FROM batches b
      WHERE b.id = ${rowId(id)} AND b.customer_id = ${caller.customerId}`)
  );
  return new JsonText(found(row, NO_SUCH_BATCH).json);
}

export async function proposeForProduct(
  parts: Parts,
  { customerId }: UserCaller,
  productId: string,
  query: ProposalQuery
): Promise<Proposal> {
  const { db } = parts;
  const where = { id: rowId(productId), customerId };
  const product = found(await db.Product.findOne({ where, raw: true }), "There is no such product");
  const batches = await db.prepared<Batch>(sql`
    SELECT ${BATCH_FIELDS} FROM batches b
    WHERE b.product_id = ${product.id} AND b.in_stock ORDER BY b.id`);
  const dispatchDate =
    query.dispatchDate ??
    dayIn((await customerAndWarehouse(parts, customerId)).warehouse.timeZone, parts.clock());
  return proposeLines(batches, { ...query, dispatchDate });
}
