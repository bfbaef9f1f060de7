import type { Buyer, Page, Paging } from "@lotbay/contract";
import sql from "sql-template-tag";
import type { UserCaller } from "../../auth/callers";
import { allOf } from "../../db/sql";
import type { Parts } from "../../parts";
import type { JsonText } from "../lists/json";
import { readListing, type Listing } from "../lists/listing";
import { idCursor, readCursor, toJsonPage } from "../lists/paging";

export async function listBuyers(
  { db }: Parts,
  caller: UserCaller,
  { search, cursor, limit }: Paging & { search?: string }
): Promise<JsonText<Page<Buyer>>> {
  const after = readCursor(cursor, idCursor);
  const listing: Listing = {
    table: "buyers",
    where: allOf(
      sql`customer_id = ${caller.customerId}`,
      after && sql`last_request_id < ${after[0]}`
    ),
    order: "last_request_id DESC",
    search,
    present: (rows) => sql`
      SELECT name, delivery_address AS "deliveryAddress", instructions,
        last_request_id::text AS "lastRequestId"
      FROM (${rows}) buyer ORDER BY last_request_id DESC`,
  };
  return toJsonPage<Buyer>(await readListing(db, listing, limit), limit, (last) => [
    last.lastRequestId,
  ]);
}
