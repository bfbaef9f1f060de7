import { canMove, invalidField, Refusal, REQUEST_STATUSES } from "@lotbay/contract";
import type { OperatorRequest } from "@lotbay/contract/warehouse";
import type { WarehouseCaller } from "../../auth/callers";
import type { ShipmentRequestRow } from "../../models";
import type { Parts } from "../../parts";
import { decisionSheet, type DecisionRow } from "../../sheets/layouts/decisions";
import { assertNoFaults } from "../../sheets/read/faults";
import { readTable, type Reading } from "../../sheets/read/table";
import { applyDecision, type Decision } from "../requests/decide";
import { holdRequest } from "../requests/move";
import { findOperatorRequests } from "../requests/operatorReads";
import { lockBatches } from "../stock/locks";
import { totalsUpdate } from "../totals";
import { wholeOrNothing, type ImportOptions } from "./wholeOrNothing";

export type DecisionImport = Record<Decision["status"] | "unchanged" | "undecided", number> & {
  reading: Reading;
};

/** The steps that take a request to a row's outcome. */
function stepsFor(request: ShipmentRequestRow, row: DecisionRow): Decision[] {
  const { requestedQuantity = request.quantity, quantity = requestedQuantity } = row;
  switch (row.outcome) {
    case "approved":
      if (quantity !== request.quantity) {
        throw invalidField(
          "quantity",
          `an approval is for all ${request.quantity} requested. Give fewer when they are dispatched.`
        );
      }
      return request.approvedAt ? [] : [{ status: "approved" }];
    case "rejected":
      return [{ status: "rejected", reason: row.reason ?? "" }];
    case "cancelled":
      return request.cancelledBy === "customer" ? [] : [{ status: "cancelled", note: row.reason }];
    case "dispatched": {
      if (!row.quantity && requestedQuantity !== request.quantity) {
        throw invalidField(
          "requestedQuantity",
          `${request.quantity} were requested. Put the cartons that left under "Dispatched cartons".`
        );
      }
      const dispatch: Decision = { ...row, status: "dispatched", quantity };
      return request.status === "pending" ? [{ status: "approved" }, dispatch] : [dispatch];
    }
    case undefined:
      return [];
  }
}

/** Whether a sheet shows a status that the request has yet to reach, so that someone typed it. */
function isAhead(status: string | undefined, request: OperatorRequest): boolean {
  const typed = REQUEST_STATUSES.find((one) => one === status);
  if (!typed || typed === request.status) return false;
  return request.status === "pending" || canMove(request.status, typed, "warehouse");
}

export async function importDecisions(
  parts: Parts,
  warehouse: WarehouseCaller,
  path: string,
  options: ImportOptions
): Promise<DecisionImport> {
  const { db } = parts;
  const { reading, rows, faults } = await readTable(path, decisionSheet, options);
  const decided = rows.filter(({ row }) => row.outcome);
  const requests = await findOperatorRequests(
    parts,
    warehouse,
    rows.map(({ row }) => row.dispatchId)
  );
  const byDispatchId = new Map<string, OperatorRequest>(
    requests.map((request) => [request.dispatchId, request])
  );
  for (const { line, row } of rows) {
    const request = byDispatchId.get(row.dispatchId);
    if (!row.outcome && request && isAhead(row.status, request)) {
      const cause = `${row.dispatchId} is ${request.status}. To change that, write ${row.status} under "Outcome".`;
      faults.push({ line, column: reading.columns.status, cause });
    }
  }
  const counts = { approved: 0, rejected: 0, dispatched: 0, cancelled: 0, unchanged: 0 };

  await wholeOrNothing(db, options, async (transaction) => {
    // All at once and in order, since taking them row by row could deadlock with a customer's request.
    await lockBatches(db, transaction, {
      id: decided.flatMap(({ row }) => byDispatchId.get(row.dispatchId)?.batchId ?? []),
    });
    const totals = [];
    for (const [index, { line, row }] of decided.entries()) {
      options.onProgress?.(index / decided.length);
      const seen = byDispatchId.get(row.dispatchId);
      if (!seen) {
        faults.push({
          line,
          column: reading.columns.dispatchId,
          cause: `there is no request ${row.dispatchId}`,
        });
        continue;
      }
      try {
        const held = await holdRequest(parts, transaction, seen);
        let result: keyof typeof counts = "unchanged";
        for (const step of stepsFor(held.request, row)) {
          const change = await applyDecision(parts, transaction, warehouse, held, step);
          if (!change) continue;
          totals.push(totalsUpdate(seen.customerId, change));
          result = step.status;
        }
        counts[result] += 1;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const column = reading.columns[error.problem.errors?.[0]?.field ?? "outcome"];
        faults.push({ line, column, cause: error.message });
      }
    }
    assertNoFaults(faults);
    for (const update of totals) await db.query(update, transaction);
  });
  return { reading, ...counts, undecided: rows.length - decided.length };
}
