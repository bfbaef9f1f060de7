import { Refusal, type FileFormat } from "@lotbay/contract";
import { mkdtemp, open, rm, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import limitConcurrency from "p-limit";
import type { Transaction } from "sequelize";
import sql, { raw, type Sql } from "sql-template-tag";
import type { UserCaller } from "../../auth/callers";
import type { Database } from "../../db/connection";
import type { Parts } from "../../parts";
import { saveDocument } from "../../sheets/write";
import type { ExportDocument, ExportRow, ExportTable } from "../../sheets/write/document";
import { customerAndWarehouse } from "../customers";
import { wallClock } from "../moments";

/** Says what a download holds. Everything that it reads comes from one snapshot. */
export type DocumentPlan = (source: {
  db: Database;
  transaction: Transaction;
  caller: UserCaller;
  pagesOf(select: Sql): ExportTable["pages"];
}) => Promise<Omit<ExportDocument, "showTime">>;

// So few that they are done with before V8 moves them to the heap that it rarely collects.
const FETCH_PAGE = raw("FETCH 50 FROM export_rows");
const MOST_WAITING = 10;

// Each export holds a database connection, and ordinary calls must never wait for one.
const inTurn = limitConcurrency(2);

async function* fetchPages(
  db: Database,
  transaction: Transaction,
  select: Sql
): AsyncGenerator<ExportRow[]> {
  await db.query(sql`DECLARE export_rows NO SCROLL CURSOR FOR ${select}`, transaction);
  for (;;) {
    const rows = await db.query<ExportRow>(FETCH_PAGE, transaction);
    if (rows.length === 0) break;
    yield rows;
  }
  await db.query(sql`CLOSE export_rows`, transaction);
}

function writePlanned(
  parts: Parts,
  caller: UserCaller,
  plan: DocumentPlan,
  format: FileFormat,
  path: string
): Promise<void> {
  const { db } = parts;
  return db.snapshot(async (transaction) => {
    const { customer, warehouse } = await customerAndWarehouse(
      parts,
      caller.customerId,
      transaction
    );
    const showTime = wallClock(warehouse.timeZone);
    const content = await plan({
      db,
      transaction,
      caller,
      pagesOf: (select) => () => fetchPages(db, transaction, select),
    });
    const notes = [
      `${customer.companyName}, at ${warehouse.name}`,
      ...content.notes,
      `Made ${showTime(parts.clock()).slice(0, -":ss".length)}. Dates and times are those of ${warehouse.timeZone}.`,
    ];
    await saveDocument({ ...content, notes, showTime }, format, path);
  });
}

/**
 * Writes a download to a nameless temporary file, which goes when its handle is closed. So a slow
 * reader holds no database connection, and a failure is an error, never a file that ends early.
 */
export async function prepareDownload(
  parts: Parts,
  caller: UserCaller,
  plan: DocumentPlan,
  format: FileFormat
): Promise<FileHandle> {
  if (inTurn.pendingCount >= MOST_WAITING) {
    throw new Refusal("rate_limited", "Many exports are under way. Try again in a minute.", {
      retryAfterSeconds: 60,
    });
  }
  return inTurn(async () => {
    const folder = await mkdtemp(join(tmpdir(), "lotbay-"));
    try {
      const path = join(folder, `export.${format}`);
      await writePlanned(parts, caller, plan, format, path);
      return await open(path);
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  });
}
