import { found, type Page, type Paging } from "@lotbay/contract";
import type { ReportEntry } from "@lotbay/contract/warehouse";
import type { WarehouseCaller } from "../../auth/callers";
import type { Parts } from "../../parts";
import { customersOf } from "../customers";
import { pageById } from "../lists/paging";

/** One customer's reports or, without a code, the whole warehouse's. */
export async function listReports(
  parts: Parts,
  warehouse: WarehouseCaller,
  customerCode: string | undefined,
  paging: Paging
): Promise<Page<ReportEntry>> {
  const { db } = parts;
  const customers = await customersOf(parts, warehouse, customerCode);

  return pageById(paging, "DESC", async ({ after, ...window }) => {
    const where = { customerId: [...customers.keys()], ...after };
    return (await db.StockReport.findAll({ where, ...window, raw: true })).map((report) => ({
      id: report.id,
      customerCode: found(customers.get(report.customerId)).code,
      asOf: report.asOf.toISOString(),
      source: report.source,
      batchCount: report.batchCount,
      createdAt: report.createdAt.toISOString(),
      withdrawnAt: report.withdrawnAt?.toISOString() ?? null,
    }));
  });
}
