import { invoiceRowSchema } from "@lotbay/contract/warehouse";
import { z } from "zod";
import { missingColumn } from "../read/columns";
import type { SheetKind } from "../read/table";
import { CUSTOMER_COLUMN, NUMBER } from "./headers";

const invoiceSheetRowSchema = z.object({
  ...invoiceRowSchema.shape,
  customerCode: z.string().optional(),
  paid: z
    .stringbool({
      truthy: ["yes", "y", "true", "1", "x", "✓", "paid", "fully paid", "settled"],
      falsy:
        "no,n,false,0,unpaid,not paid,open,due,overdue,pending,outstanding,partial,partly paid,partially paid".split(
          ","
        ),
      error: "write yes or no, or paid or unpaid",
    })
    .default(false),
});

export type InvoiceSheetRow = z.output<typeof invoiceSheetRowSchema>;

export const invoiceSheet: SheetKind<keyof InvoiceSheetRow, InvoiceSheetRow> = {
  rowSchema: () => invoiceSheetRowSchema,
  // Without the column, paid invoices would all turn unpaid.
  checkColumns({ chosen, unused, emptyFields }) {
    if (!chosen.paid && !emptyFields.includes("paid")) throw missingColumn("paid", unused);
  },
  layout: {
    customerCode: CUSTOMER_COLUMN,
    number: {
      kind: "code",
      required: true,
      headers: [`(invoice|inv|bill|voucher|vch|document)${NUMBER}`],
      vagueHeaders: ["invoice", "number|num|no"],
    },
    amount: {
      kind: "money",
      required: true,
      headers: ["(invoice|bill|total|gross) (amount|total|value)", "grand total"],
      vagueHeaders: ["amount|total|value"],
    },
    issuedAt: {
      kind: "day",
      required: true,
      headers: [
        "(invoice|bill|issue|issued|posting) (date|on|at)",
        "issued",
        "date (of issue|issued)",
      ],
      vagueHeaders: ["date"],
    },
    paid: {
      kind: "text",
      headers: ["(is )?paid", "(payment|paid) status"],
      vagueHeaders: ["status"],
    },
  },
};
