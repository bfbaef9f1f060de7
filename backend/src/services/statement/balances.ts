import { found } from "@lotbay/contract";
import type {
  Balance,
  BatchBalance,
  Page,
  Paging,
  ProductBalance,
  StatementFilter,
  StatementSummary,
} from "@lotbay/contract";
import type { Transaction } from "sequelize";
import sql, { type Sql } from "sql-template-tag";
import { z } from "zod";
import type { UserCaller } from "../../auth/callers";
import type { Database } from "../../db/connection";
import { allOf, rowId } from "../../db/sql";
import type { Parts } from "../../parts";
import { sortNameOf } from "../identity";
import { productCursor } from "../inventory/products";
import { pageLimit, readCursor, sortKeys, toPage } from "../lists/paging";
import { readCalendar, spanOf, type Span } from "./span";

/** The five figures of the movements that `scope` picks. */
function balanceOf({ start, end }: Span, scope: Sql): Sql {
  const total = (condition: Sql): Sql => sql`coalesce(sum(cartons) FILTER (WHERE ${condition}), 0)`;
  return sql`
    SELECT ${total(sql`at < ${start}`)}::float8 AS opening,
      ${total(sql`at >= ${start} AND kind = 'received'`)}::float8 AS received,
      (-${total(sql`at >= ${start} AND kind IN ('dispatched', 'dispatched_outside')`)})::float8 AS dispatched,
      ${total(sql`at >= ${start} AND kind = 'corrected'`)}::float8 AS adjusted,
      coalesce(sum(cartons), 0)::float8 AS closing
    FROM stock_movements WHERE ${scope} AND at < ${end}`;
}

const ofBatchesWhere = (condition: Sql): Sql =>
  sql`batch_id = ANY (ARRAY(SELECT id FROM batches WHERE ${condition}))`;

const PRODUCT_FIELDS = sql`p.id AS "productId", p.sku, p.name AS "productName"`;
/** Whatever was empty and still for the whole period is left out. */
const HAS_FIGURES = sql`(opening, received, dispatched, adjusted) <> (0, 0, 0, 0)`;

export interface OpenStatement {
  summary: StatementSummary;
  products(after?: Sql): Sql;
  batches(after?: Sql): Sql;
}

/** A statement's totals, and the queries for its rows. Use all of it within one snapshot. */
export async function openStatement(
  db: Database,
  transaction: Transaction,
  customerId: string,
  { from, to, productId }: StatementFilter
): Promise<OpenStatement> {
  const calendar = await readCalendar(db, transaction, customerId);
  const { historyStart } = calendar;
  const span = spanOf(calendar, { from, to });
  const ofCustomer = sql`customer_id = ${customerId}`;
  const scope = productId
    ? ofBatchesWhere(sql`product_id = ${rowId(productId)} AND ${ofCustomer}`)
    : ofCustomer;
  const [totals] = await db.query<Balance>(balanceOf(span, scope), transaction);
  const startsLater = historyStart !== null && from < historyStart && historyStart <= to;
  const where = (after?: Sql): Sql =>
    allOf(sql`p.${ofCustomer}`, productId && sql`p.id = ${rowId(productId)}`, HAS_FIGURES, after);

  return {
    summary: { totals: found(totals), from: startsLater ? historyStart : from, to, historyStart },
    products: (after) => sql`
      SELECT ${PRODUCT_FIELDS}, balance.*
      FROM products p, LATERAL (${balanceOf(span, ofBatchesWhere(sql`product_id = p.id`))}) balance
      WHERE ${where(after)} ORDER BY p.sort_name, p.id`,
    batches: (after) => sql`
      SELECT ${PRODUCT_FIELDS}, b.id AS "batchId", b.lot_number AS "lotNumber", balance.*
      FROM products p,
        LATERAL (SELECT id, lot_number FROM batches WHERE product_id = p.id ORDER BY id) b,
        LATERAL (${balanceOf(span, sql`batch_id = b.id`)}) balance
      WHERE ${where(after)} ORDER BY p.sort_name, p.id, b.id`,
  };
}

export function listProductBalances(
  { db }: Parts,
  caller: UserCaller,
  query: StatementFilter & Paging
): Promise<Page<ProductBalance> & StatementSummary> {
  const last = readCursor(query.cursor, productCursor);
  const after = last && sql`(p.sort_name, p.id) > (${last[0]}, ${last[1]})`;
  return db.snapshot(async (transaction) => {
    const { summary, products } = await openStatement(db, transaction, caller.customerId, query);
    const rows = await db.query<ProductBalance>(
      sql`${products(after)} ${pageLimit(query.limit)}`,
      transaction
    );
    return {
      ...toPage(rows, query.limit, (row) => [sortNameOf(row.productName), row.productId]),
      ...summary,
    };
  });
}

const batchCursor = z.tuple([sortKeys.text, sortKeys.id, sortKeys.id]);

export function listBatchBalances(
  { db }: Parts,
  caller: UserCaller,
  query: StatementFilter & Paging
): Promise<Page<BatchBalance> & StatementSummary> {
  const last = readCursor(query.cursor, batchCursor);
  const after =
    last &&
    sql`(p.sort_name, p.id) >= (${last[0]}, ${last[1]}) AND (p.id <> ${last[1]} OR b.id > ${last[2]})`;
  return db.snapshot(async (transaction) => {
    const { summary, batches } = await openStatement(db, transaction, caller.customerId, query);
    const rows = await db.query<BatchBalance>(
      sql`${batches(after)} ${pageLimit(query.limit)}`,
      transaction
    );
    const page = toPage(rows, query.limit, (row) => [
      sortNameOf(row.productName),
      row.productId,
      row.batchId,
    ]);
    return { ...page, ...summary };
  });
}
