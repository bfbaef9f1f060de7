import { invalidField, OPEN_STATUSES } from "@lotbay/contract";
import { cancellationSchema, parseInput, statusListField } from "@lotbay/contract/schemas";
import { dispatchSchema, rejectionSchema, type OperatorRequest } from "@lotbay/contract/warehouse";
import { InvalidArgumentError, type Command } from "commander";
import { writeFile } from "node:fs/promises";
import { z } from "zod";
import { openRequestsWorksheet } from "../services/exports/worksheet";
import { readAllPages } from "../services/lists/paging";
import { decideRequest, type Decision } from "../services/requests/decide";
import { listOperatorRequests, readOperatorRequest } from "../services/requests/operatorReads";
import { saveDocument } from "../sheets/write";
import { subcommand, type Actions, type WarehouseInvocation } from "./context";
import { details, table, type Output } from "./terminal";

function wholeNumber(value: string): number {
  if (!/^0*[1-9]\d*$/.test(value))
    throw new InvalidArgumentError("Give a whole number above 0, in digits only.");
  return Number(value);
}

function describeRequest(
  request: OperatorRequest,
  localTime: (at: string | null) => string
): string {
  return details({
    Request: `${request.dispatchId}, ${request.status}${request.cancelledBy ? ` by the ${request.cancelledBy}` : ""}`,
    Group: request.groupId && `${request.groupId}, ${request.groupSize} lines`,
    Customer: `${request.customerName} (${request.customerCode})`,
    Product: `${request.productName} (${request.sku})`,
    Lot: request.lotNumber,
    Cartons: request.quantity,
    Expected: request.requestedDispatchDate,
    Buyer: request.buyerName,
    Address: request.deliveryAddress,
    Reference: request.referenceNo,
    Instructions: request.instructions,
    Requested: localTime(request.createdAt),
    "Raised by": request.raisedBy,
    Approved: localTime(request.approvedAt),
    Dispatched:
      request.dispatchedAt &&
      `${localTime(request.dispatchedAt)}, ${request.dispatchedQuantity} to ${request.destination}`,
    Transport: request.transport,
    Reason: request.reason,
  });
}

async function decide(
  { parts, warehouse, argument, localTime }: WarehouseInvocation<unknown>,
  decision: Decision
): Promise<Output> {
  const data = await decideRequest(parts, warehouse, argument, decision);
  return { data, text: describeRequest(data, localTime) };
}

function addDecisionCommands(requests: Command, actions: Actions): void {
  actions.forWarehouse(
    subcommand(
      requests,
      "approve <dispatch-id>",
      "approve a pending request",
      "requests approve DSP-000123"
    ),
    (invocation) => decide(invocation, { status: "approved" })
  );

  actions.forWarehouse<{ reason: string }>(
    subcommand(
      requests,
      "reject <dispatch-id>",
      "reject a pending request",
      'requests reject DSP-000123 --reason "No slot on Friday"'
    ).requiredOption("--reason <text>", "shown to the customer"),
    (invocation) =>
      decide(invocation, {
        status: "rejected",
        ...parseInput(rejectionSchema, { reason: invocation.options.reason }),
      })
  );

  actions.forWarehouse<{ quantity: number; destination?: string; transport?: string; at?: string }>(
    subcommand(
      requests,
      "dispatch <dispatch-id>",
      "dispatch all or part of an approved request",
      "requests dispatch DSP-000123 --quantity 8",
      'requests dispatch DSP-000124 --quantity 30 --at "2027-01-09 14:20" --transport "Truck 4471"'
    )
      .requiredOption("--quantity <cartons>", "the cartons that left", wholeNumber)
      .option("--destination <text>", "if not the delivery address")
      .option("--transport <text>", "truck, carrier or docket")
      .option("--at <time>", "when your system booked it, in the warehouse's zone, or now"),
    (invocation) => {
      const { quantity, destination, transport, at } = invocation.options;
      const dispatchedAt = at === "now" ? invocation.parts.clock().toISOString() : at;
      const dispatch = parseInput(dispatchSchema, {
        quantity,
        destination,
        transport,
        dispatchedAt,
      });
      return decide(invocation, { status: "dispatched", ...dispatch });
    }
  );

  actions.forWarehouse<{ note?: string }>(
    subcommand(
      requests,
      "cancel <dispatch-id>",
      "cancel a pending or approved request",
      'requests cancel DSP-000123 --note "As agreed by phone"'
    ).option("--note <text>", "shown to the customer"),
    (invocation) =>
      decide(invocation, {
        status: "cancelled",
        ...parseInput(cancellationSchema, { note: invocation.options.note }),
      })
  );
}

export function addRequestCommands(program: Command, actions: Actions): void {
  const requests = program
    .command("requests")
    .description("read, decide and export shipment requests");

  actions.forWarehouse<{ status?: string; customer?: string; limit: number }>(
    subcommand(
      requests,
      "list",
      "list requests, newest first",
      `requests list --status ${OPEN_STATUSES.join(",")}`
    )
      .option(
        "--status <list>",
        "comma-separated: pending, approved, dispatched, rejected, cancelled"
      )
      .option("--customer <code>", "only this customer's")
      .option("--limit <count>", "how many at most", wholeNumber, 100),
    async ({ parts, warehouse, options }) => {
      const filter = {
        ...parseInput(z.object({ status: statusListField }), options),
        customerCode: options.customer,
      };
      const read = await readAllPages(
        async (paging) =>
          (await listOperatorRequests(parts, warehouse, { ...filter, ...paging })).parse(),
        options.limit + 1
      );
      const items = read.slice(0, options.limit);
      const hasMore = read.length > items.length;
      const text = table(
        items,
        {
          "Dispatch ID": (one) => one.dispatchId,
          Status: (one) => one.status,
          Customer: (one) => one.customerCode,
          Product: (one) => one.productName,
          Lot: (one) => one.lotNumber,
          Cartons: (one) => one.quantity,
          Expected: (one) => one.requestedDispatchDate,
          Buyer: (one) => one.buyerName,
          Group: (one) => one.groupId,
        },
        "No requests match."
      );
      return {
        data: { items, hasMore },
        text: hasMore ? `${text}\nThere are more. Raise --limit to see them.` : text,
      };
    }
  );

  actions.forWarehouse(
    subcommand(requests, "show <dispatch-id>", "show one request", "requests show DSP-000123"),
    async ({ parts, warehouse, argument, localTime }) => {
      const data = await readOperatorRequest(parts, warehouse, argument);
      return { data, text: describeRequest(data, localTime) };
    }
  );

  addDecisionCommands(requests, actions);

  actions.forWarehouse<{ customer?: string; overwrite?: boolean }>(
    subcommand(
      requests,
      "export <file>",
      "write the open requests as a sheet to fill in",
      "requests export open.xlsx"
    )
      .option("--customer <code>", "only this customer's")
      .option("--overwrite", "replace the file if it is there"),
    async ({ parts, warehouse, argument: file, options }) => {
      const format = (["xlsx", "csv"] as const).find((ending) =>
        file.toLowerCase().endsWith(`.${ending}`)
      );
      if (!format) throw invalidField("file", "End the file's name in .xlsx or .csv");
      const { document, count } = await openRequestsWorksheet(parts, warehouse, options.customer);
      // The file may hold outcomes that were typed in and not yet imported.
      await writeFile(file, "", { flag: options.overwrite ? "w" : "wx" }).catch(
        ({ code }: NodeJS.ErrnoException) => {
          throw invalidField(
            "file",
            code === "EEXIST"
              ? `${file} is already there. Choose another name, or add --overwrite.`
              : `Cannot write ${file} (${code})`
          );
        }
      );
      await saveDocument(document, format, file);
      return {
        data: { file, count },
        text: [`Open requests written to ${file}: ${count}`, ...document.notes].join("\n"),
      };
    }
  );
}
