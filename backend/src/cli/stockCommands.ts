import type { ReportOutcome } from "@lotbay/contract/warehouse";
import type { Command } from "commander";
import { auditFigures } from "../services/audit";
import { withdrawInvoice } from "../services/invoices";
import { listReports } from "../services/stock/listReports";
import { describeRow } from "../services/stock/matchRows";
import { withdrawReport } from "../services/stock/withdrawReport";
import { subcommand, type Actions } from "./context";
import { table } from "./terminal";

const REPORTS_LISTED = 100;

export function shortfallLines({ shortfalls }: Pick<ReportOutcome, "shortfalls">): string[] {
  return shortfalls.map(
    (batch) =>
      `Shortfall: ${describeRow(batch)} has ${batch.shortfallCartons} fewer than are reserved.`
  );
}

export function addStockCommands(program: Command, actions: Actions): void {
  const reports = program.command("reports").description("list and withdraw stock reports");

  actions.forWarehouse<{ customer?: string }>(
    subcommand(
      reports,
      "list",
      `list the last ${REPORTS_LISTED} stock reports`,
      "reports list --customer HARBOUR"
    ).option("--customer <code>", "only this customer's"),
    async ({ parts, warehouse, options, localTime }) => {
      const { items } = await listReports(parts, warehouse, options.customer, {
        limit: REPORTS_LISTED,
      });
      const text = table(
        items,
        {
          Id: (report) => report.id,
          Customer: (report) => report.customerCode,
          "As of": (report) => localTime(report.asOf),
          Batches: (report) => report.batchCount,
          Source: (report) => report.source,
          Received: (report) => localTime(report.createdAt),
          Withdrawn: (report) => localTime(report.withdrawnAt),
        },
        "No stock reports yet. Send one with: lotbay import stock"
      );
      return { data: { items }, text };
    }
  );

  actions.forWarehouse(
    subcommand(reports, "withdraw <id>", "undo a stock report or import", "reports withdraw 12"),
    async ({ parts, warehouse, argument }) => {
      const data = await withdrawReport(parts, warehouse, argument);
      const summary = `Report ${data.id} is withdrawn. Batches worked out again: ${data.replayed}. Removed: ${data.removed}.`;
      return { data, text: [summary, ...shortfallLines(data)].join("\n") };
    }
  );

  const invoices = program.command("invoices").description("withdraw an invoice");
  actions.forWarehouse<{ customer: string }>(
    subcommand(
      invoices,
      "withdraw <number>",
      "remove an invoice",
      "invoices withdraw INV-2041 --customer HARBOUR"
    ).requiredOption("--customer <code>", "whose invoice it is"),
    async ({ parts, warehouse, argument, options }) => {
      const data = await withdrawInvoice(parts, warehouse, options.customer, argument);
      const text = data.withdrawn
        ? `Invoice ${argument} is withdrawn.`
        : `There is no invoice ${argument}.`;
      return { data, text, failed: !data.withdrawn };
    }
  );

  actions.withDatabase(
    subcommand(
      program,
      "check",
      "work every figure out afresh and compare it with what is stored",
      "check"
    ),
    async ({ parts }) => {
      const audit = await auditFigures(parts.db);
      const ok = audit.differences.length === 0;
      const verdict = ok
        ? "Every figure agrees."
        : `Figures that differ: ${audit.differences.length}.`;
      const summary = `Customers checked: ${audit.customers}. Batches: ${audit.batches}. ${verdict}`;
      return {
        data: { ok, ...audit },
        text: [...audit.differences, summary].join("\n"),
        failed: !ok,
      };
    }
  );
}
