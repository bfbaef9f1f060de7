import { OPEN_STATUSES } from "@lotbay/contract";
import type { WarehouseCaller } from "../../auth/callers";
import type { Parts } from "../../parts";
import type { ExportDocument } from "../../sheets/write/document";
import { readAllPages } from "../lists/paging";
import { wallClock } from "../moments";
import { listOperatorRequests } from "../requests/operatorReads";
import { WORKSHEET_COLUMNS } from "./columns";

/** The open requests, oldest first, as a sheet for the operator to fill in. */
export async function openRequestsWorksheet(
  parts: Parts,
  warehouse: WarehouseCaller,
  customerCode?: string
): Promise<{ document: ExportDocument; count: number }> {
  const requests = await readAllPages(async (paging) =>
    (
      await listOperatorRequests(parts, warehouse, {
        ...paging,
        status: OPEN_STATUSES,
        customerCode,
      })
    ).parse()
  );
  const document: ExportDocument = {
    title: `Open requests at ${warehouse.name}`,
    notes: [
      "Under Outcome, write approved, rejected, dispatched or cancelled. Rows left empty stay as they are.",
      `For a dispatch, give the date and time (${warehouse.timeZone}), and the cartons if fewer than requested.`,
      "For a rejection, give the reason. Then run: lotbay import decisions FILE",
    ],
    tables: [
      { name: "Open requests", columns: WORKSHEET_COLUMNS, pages: () => [requests.toReversed()] },
    ],
    showTime: wallClock(warehouse.timeZone),
  };
  return { document, count: requests.length };
}
