import { parseInput } from "@lotbay/contract/schemas";
import { stockReportSchema } from "@lotbay/contract/warehouse";
import { SingleBar } from "cli-progress";
import { InvalidArgumentError, Option, type Command } from "commander";
import { importCustomers } from "../services/imports/customers";
import { importDecisions } from "../services/imports/decisions";
import { importInvoices } from "../services/imports/invoices";
import { importStock, type StockImport } from "../services/imports/stock";
import type { ImportOptions } from "../services/imports/wholeOrNothing";
import { describeRow } from "../services/stock/matchRows";
import type { HeaderMap } from "../sheets/read/columns";
import type { Reading } from "../sheets/read/table";
import { subcommand, type Actions } from "./context";
import { shortfallLines } from "./stockCommands";
import { details, table, type Output, type Terminal } from "./terminal";

function addMapping(value: string, map: HeaderMap = []): HeaderMap {
  const [, header, field] = /^(.+)=\s*([^=]+?)\s*$/.exec(value) ?? [];
  if (!header || !field) throw new InvalidArgumentError('Write it as "HEADER=field".');
  return [...map, [header, field]];
}

function withReadingOptions(command: Command): Command {
  return command
    .option("--dry-run", "show what would change, and change nothing")
    .option("--map <header=field>", "say what a column is, or =ignore; may be repeated", addMapping)
    .addOption(
      new Option("--date-order <order>", "for dates that read both ways").choices(["dmy", "mdy"])
    )
    .addOption(
      new Option("--decimal-mark <mark>", "for numbers that read both ways").choices([".", ","])
    )
    .option("--encoding <name>", "of a text file that is not UTF-8, such as windows-1252")
    .option("--sheet <name>", "of a workbook that has several");
}

/** The bar shows only in a terminal, so logs and pipes stay clean. */
function withProgressBar<Result>(
  { stderr }: Terminal,
  work: (onProgress: ImportOptions["onProgress"]) => Promise<Result>
): Promise<Result> {
  const bar = new SingleBar({
    stream: stderr,
    format: "Importing {bar} {percentage}%",
    clearOnComplete: true,
    // Otherwise the library turns line wrapping off, and Ctrl-C would leave it so.
    linewrap: true,
  });
  bar.start(100, 0);
  return work((share) => bar.update(Math.floor(share * 100))).finally(() => bar.stop());
}

/** Says how the file was read, and then what came of it. */
function report(
  data: { reading: Reading },
  { dryRun = false }: ImportOptions,
  ...outcome: string[]
): Output {
  const { columns, ignoredColumns, skippedLines } = data.reading;
  const reading = [
    table(Object.entries(columns), {
      Column: ([, header]) => header,
      "Taken as": ([field]) => field,
    }),
    ...(ignoredColumns.length > 0 ? [`Not used: ${ignoredColumns.join(", ")}`] : []),
    ...skippedLines.map(({ line, text }) => `Passed over line ${line}: ${text}`),
  ];
  const ending = dryRun ? ["This was a dry run. Nothing was changed."] : [];
  return { data: { dryRun, ...data }, text: [...reading, "", ...outcome, ...ending].join("\n") };
}

const CHANGES_LISTED = 50;

function stockOutcome({ reports, changes }: StockImport, { dryRun }: ImportOptions): string[] {
  const changed = table(changes.slice(0, CHANGES_LISTED), {
    Customer: (change) => change.customerCode,
    Batch: describeRow,
    "On hand now": (change) => change.onHandBefore,
    Afterwards: (change) => change.onHandCartons,
  });
  const unlisted =
    changes.length > CHANGES_LISTED
      ? [`and ${changes.length - CHANGES_LISTED} more; --json lists them all`]
      : [];
  return [
    ...(changed ? [changed, ...unlisted, ""] : []),
    table(reports, {
      Customer: (one) => one.customerCode,
      ...(!dryRun && { Report: (one: StockImport["reports"][number]) => one.id }),
      "New batches": (one) => one.created,
      Updated: (one) => one.updated,
      Unchanged: (one) => one.unchanged,
      Stale: (one) => one.stale,
    }),
    ...(reports.some(({ stale }) => stale > 0)
      ? ["Stale batches were skipped, because they have a newer report."]
      : []),
    ...reports.flatMap(shortfallLines),
    ...reports
      .flatMap(({ corrections }) => corrections)
      .map(
        (batch) =>
          `Correction: ${describeRow(batch)} had ${batch.dispatchedBefore} dispatched, now ${batch.dispatchedCartons}.`
      ),
  ];
}

function addStockImport(imports: Command, actions: Actions): void {
  const command = subcommand(
    imports,
    "stock <file>",
    "import a stock sheet",
    'import stock stock.xlsx --customer HARBOUR --as-of "2027-01-09 08:00"',
    'import stock all-customers.csv --as-of now --complete --map "Bal=onHandCartons"'
  )
    .option("--customer <code>", "whose stock it is, unless the file has a customer column")
    .requiredOption("--as-of <time>", "when the figures were true, in the warehouse's zone, or now")
    .addOption(
      new Option("--complete", "batches that the file leaves out are now empty").conflicts(
        "partial"
      )
    )
    .option("--partial", "batches that the file leaves out stay as they are");

  actions.forWarehouse<
    ImportOptions & { customer?: string; asOf: string; complete?: true; partial?: true }
  >(withReadingOptions(command), async ({ parts, warehouse, argument, options }) => {
    const { asOf } = parseInput(stockReportSchema.pick({ asOf: true }), {
      asOf: options.asOf === "now" ? parts.clock().toISOString() : options.asOf,
    });
    const leftOut = (options.complete && "empty") ?? (options.partial && "keep") ?? "refuse";
    const data = await withProgressBar(actions.terminal, (onProgress) =>
      importStock(parts, warehouse, argument, { ...options, asOf, leftOut, onProgress })
    );
    return report(data, options, stockOutcome(data, options).join("\n"));
  });
}

export function addImportCommands(program: Command, actions: Actions): void {
  const imports = program
    .command("import")
    .description("import stock, customers, invoices or decisions from CSV, TSV or XLSX");
  addStockImport(imports, actions);

  actions.forWarehouse<ImportOptions>(
    withReadingOptions(
      subcommand(
        imports,
        "customers <file>",
        "add customers and invite their users",
        "import customers customers.csv"
      )
    ),
    async ({ parts, warehouse, argument, options }) => {
      const data = await withProgressBar(actions.terminal, (onProgress) =>
        importCustomers(parts, warehouse, argument, { ...options, onProgress })
      );
      const erased = data.passedOver.filter(({ standing }) => standing === "erased");
      const counts = details({
        "New customers": data.created,
        Renamed: data.renamed,
        Invitations: data.invited.length,
        "Needed none": data.passedOver.length - erased.length,
        "Erased at their wish, so not invited": erased.map(({ email }) => email).join(", "),
        "Could not be mailed; run this again": data.failed.join(", "),
      });
      return { ...report(data, options, counts), failed: data.failed.length > 0 };
    }
  );

  actions.forWarehouse<ImportOptions & { customer?: string }>(
    withReadingOptions(
      subcommand(
        imports,
        "invoices <file>",
        "add or update invoices by number",
        "import invoices invoices.xlsx"
      ).option("--customer <code>", "whose they are, unless the file has a customer column")
    ),
    async ({ parts, warehouse, argument, options }) => {
      const data = await withProgressBar(actions.terminal, (onProgress) =>
        importInvoices(parts, warehouse, argument, { ...options, onProgress })
      );
      const counts = table(data.customers, {
        Customer: (one) => one.customerCode,
        "New invoices": (one) => one.created,
        Updated: (one) => one.updated,
        Unchanged: (one) => one.unchanged,
      });
      return report(data, options, counts);
    }
  );

  actions.forWarehouse<ImportOptions>(
    withReadingOptions(
      subcommand(
        imports,
        "decisions <file>",
        "apply the outcomes in a sheet from requests export",
        "import decisions open.xlsx"
      )
    ),
    async ({ parts, warehouse, argument, options }) => {
      const data = await withProgressBar(actions.terminal, (onProgress) =>
        importDecisions(parts, warehouse, argument, { ...options, onProgress })
      );
      const counts = details({
        Approved: data.approved,
        Dispatched: data.dispatched,
        Rejected: data.rejected,
        Cancelled: data.cancelled,
        "Already so": data.unchanged,
        "No outcome": data.undecided,
      });
      return report(data, options, counts);
    }
  );
}
