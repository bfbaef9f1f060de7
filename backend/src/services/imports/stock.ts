import { cartonsOnHand, Refusal } from "@lotbay/contract";
import type { NamedBatch, ReportOutcome } from "@lotbay/contract/warehouse";
import { basename } from "node:path";
import type { WarehouseCaller } from "../../auth/callers";
import type { Parts } from "../../parts";
import { readStockSheet } from "../../sheets/layouts/stock";
import type { Reading } from "../../sheets/read/table";
import { applyReport, type IncomingReport } from "../stock/reportStock";
import { nameBatch } from "../stock/saveBatches";
import { totalsUpdate } from "../totals";
import { groupByCustomer } from "./byCustomer";
import { wholeOrNothing, type ImportOptions } from "./wholeOrNothing";

export interface StockImportOptions
  extends ImportOptions, Pick<IncomingReport, "asOf" | "leftOut"> {
  customer?: string;
}

export interface StockImport {
  reading: Reading;
  reports: (ReportOutcome & { customerCode: string })[];
  /** In a dry run, each batch whose cartons on hand would change. */
  changes: (NamedBatch & { customerCode: string; onHandBefore: number; onHandCartons: number })[];
}

const SAY_WHAT_LEFT_OUT_MEANS =
  "Add --complete if those batches are now empty, or --partial to leave them as they are.";

export async function importStock(
  parts: Parts,
  warehouse: WarehouseCaller,
  path: string,
  options: StockImportOptions
): Promise<StockImport> {
  const table = await readStockSheet(path, options);
  const groups = await groupByCustomer(parts, warehouse, table, options.customer);
  const { asOf, leftOut } = options;

  return wholeOrNothing(parts.db, options, async (transaction) => {
    const applied = [];
    const leftOutLists = [];
    for (const [index, { customer, rows }] of groups.entries()) {
      const onProgress = (done: number, inAll: number): void =>
        options.onProgress?.((index + done / inAll) / groups.length);
      const report = { asOf, leftOut, rows, source: basename(path), onProgress };
      try {
        applied.push({
          customer,
          ...(await applyReport(parts, transaction, warehouse, customer.id, report)),
        });
      } catch (error) {
        if (!(error instanceof Refusal) || error.problem.code !== "batches_left_out") throw error;
        leftOutLists.push(`${customer.code}: ${error.message}`);
      }
    }
    if (leftOutLists.length > 0) {
      const detail = ["Nothing was imported.", ...leftOutLists, SAY_WHAT_LEFT_OUT_MEANS].join("\n");
      throw new Refusal("batches_left_out", detail);
    }

    for (const { customer, change } of applied) {
      await parts.db.query(totalsUpdate(customer.id, change), transaction);
    }
    const reports = applied.map(({ customer, outcome }) => ({
      customerCode: customer.code,
      ...outcome,
    }));
    const changes = (options.dryRun ? applied : [])
      .flatMap(({ customer, written }) =>
        written.map(({ batch, draft }) => ({
          ...nameBatch(draft),
          customerCode: customer.code,
          onHandBefore: batch ? cartonsOnHand(batch) : 0,
          onHandCartons: cartonsOnHand(draft),
        }))
      )
      .filter(({ onHandBefore, onHandCartons }) => onHandBefore !== onHandCartons);
    return { reading: table.reading, reports, changes };
  });
}
