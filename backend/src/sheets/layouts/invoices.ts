import { moneyField } from "@lotbay/contract/schemas";
import { invoiceRowSchema } from "@lotbay/contract/warehouse";
import { z } from "zod";
import { missingColumn } from "../read/columns";
import type { SheetKind } from "../read/table";
import { CUSTOMER_COLUMN, NUMBER } from "./headers";

const PAID = "yes,y,true,t,1,x,✓,✔,paid,fully paid,paid in full,in payment,settled,deposited";
const UNPAID =
  "no,n,false,f,0,unpaid,not paid,open,due,overdue,pending,outstanding,sent,awaiting payment,partial,partly paid,partially paid";

const issuedStatus = z
  .string()
  .refine(
    (status) => !/^(draft|void(ed)?|cancell?ed|deleted|reversed)$/i.test(status),
    "a draft or cancelled invoice is not one to show. Remove the row; lotbay invoices withdraw removes one that was imported."
  );

const invoiceSheetRowSchema = z.object({
  ...invoiceRowSchema.shape,
  customerCode: z.string().optional(),
  paid: issuedStatus
    .transform((status) => status.replace(/[_-]/g, " "))
    .pipe(
      z.stringbool({
        truthy: PAID.split(","),
        falsy: UNPAID.split(","),
        error: "write yes or no, or paid or unpaid",
      })
    )
    .optional(),
  amountDue: moneyField.optional(),
  status: issuedStatus.optional(),
});

export type InvoiceSheetRow = z.output<typeof invoiceSheetRowSchema>;

const paidOnceNothingIsDue = invoiceSheetRowSchema
  .required({ amountDue: true })
  .transform((row) => ({
    ...row,
    // What is left has the invoice's own sign, also on a credit note. The other sign is overpaid.
    paid: Number(row.amountDue) * Number(row.amount) <= 0,
  }));

export const invoiceSheet: SheetKind<keyof InvoiceSheetRow, InvoiceSheetRow> = {
  rowSchema: ({ paid, amountDue }) =>
    amountDue && !paid ? paidOnceNothingIsDue : invoiceSheetRowSchema,
  checkColumns({ chosen, unused, emptyFields }) {
    if (!chosen.paid && !chosen.amountDue && !emptyFields.includes("paid"))
      throw missingColumn("paid", unused);
  },
  layout: {
    customerCode: {
      ...CUSTOMER_COLUMN,
      vagueHeaders: [
        ...(CUSTOMER_COLUMN.vagueHeaders ?? []),
        "(invoice )?partner( display name)?|contact( name)?|bill(ed)? to",
        "name",
      ],
    },
    number: {
      kind: "code",
      required: true,
      headers: [`(invoice|inv|bill|voucher|vch|document|doc)${NUMBER}`],
      vagueHeaders: ["invoice|voucher", "number|num", "ref no", "no", "id"],
    },
    amount: {
      kind: "money",
      required: true,
      headers: ["(invoice|bill|total|gross) (amount|total|value)", "grand total"],
      vagueHeaders: ["(amount|amt|total|value)( gbp| usd| eur| inr)?", "total signed"],
    },
    issuedAt: {
      kind: "day",
      required: true,
      headers: [
        "(invoice|inv|bill|invoice bill|issue|issued|posting|voucher|document) (date|on|at)",
        "issued",
        "date (of issue|issued)",
      ],
      vagueHeaders: ["date"],
    },
    paid: {
      kind: "text",
      headers: ["(is )?paid", "(payment|paid) (status|state)"],
      vagueHeaders: ["(invoice )?status"],
    },
    amountDue: {
      kind: "money",
      headers: [
        "(invoice )?(amount|balance) due|(outstanding|pending|due) amount|open balance|outstanding",
      ],
      vagueHeaders: ["amount due signed"],
    },
    status: { kind: "text", headers: [], vagueHeaders: ["(invoice )?status"] },
  },
};
