import type { BatchFilter, Day, Period, RequestFilter } from "@lotbay/contract";
import dayjs from "dayjs";
import { batchListing } from "../inventory/batches";
import { selectAll } from "../lists/listing";
import { requestListing } from "../requests/reads";
import { openStatement } from "../statement/balances";
import * as columns from "./columns";
import type { DocumentPlan } from "./download";

const showDay = (day: Day): string => dayjs(day).format("D MMM YYYY");

export function inventoryDocument(filter: BatchFilter): DocumentPlan {
  return async ({ caller, pagesOf }) => ({
    title: "Inventory",
    notes: ["Figures are cartons."],
    tables: [
      {
        name: "Inventory",
        columns: columns.BATCH_COLUMNS,
        pages: pagesOf(selectAll(batchListing(caller, filter))),
      },
    ],
  });
}

export function requestsDocument(filter: RequestFilter): DocumentPlan {
  return async ({ caller, pagesOf }) => ({
    title: "Shipment requests",
    notes: [],
    tables: [
      {
        name: "Requests",
        columns: columns.REQUEST_COLUMNS,
        pages: pagesOf(selectAll(requestListing(caller, filter))),
      },
    ],
  });
}

export function statementDocument(period: Period): DocumentPlan {
  return async ({ db, transaction, caller, pagesOf }) => {
    const { summary, batches, products } = await openStatement(
      db,
      transaction,
      caller.customerId,
      period
    );
    const total = { productName: "Total", ...summary.totals };
    const notes = ["Figures are cartons on hand, reserved ones included."];
    if (summary.historyStart && period.from < summary.historyStart) {
      notes.push(
        `History starts with the first stock report, on ${showDay(summary.historyStart)}.`
      );
    }
    return {
      title: `Stock statement, ${showDay(summary.from)} to ${showDay(summary.to)}`,
      notes,
      tables: [
        {
          name: "By batch",
          columns: columns.BATCH_BALANCE_COLUMNS,
          pages: pagesOf(batches()),
          total,
        },
        {
          name: "By product",
          columns: columns.PRODUCT_BALANCE_COLUMNS,
          pages: pagesOf(products()),
          total,
        },
      ],
    };
  };
}
