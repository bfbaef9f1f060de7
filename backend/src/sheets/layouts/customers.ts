import { emailField } from "@lotbay/contract/schemas";
import { codeField, customerNameSchema } from "@lotbay/contract/warehouse";
import { z } from "zod";
import type { SheetKind } from "../read/table";
import { CUSTOMER_COLUMN, NUMBER } from "./headers";

const customerRowSchema = z.object({
  customerCode: codeField,
  companyName: customerNameSchema.shape.companyName.optional(),
  // One cell may list several people, each bare or as "Name <address>".
  email: z
    .string()
    .default("")
    .transform((list) =>
      list
        .replace(/[^<>,;@]*<([^>]*)>/g, " $1")
        .split(/[\s,;]+/)
        .filter(Boolean)
    )
    .pipe(z.array(emailField)),
});

export type CustomerSheetRow = z.output<typeof customerRowSchema>;

export const customerSheet: SheetKind<keyof CustomerSheetRow, CustomerSheetRow> = {
  rowSchema: () => customerRowSchema,
  layout: {
    customerCode: {
      kind: "code",
      required: true,
      headers: [...CUSTOMER_COLUMN.headers, `(account|company)${NUMBER}`, "code"],
      vagueHeaders: ["customer|client|account|id"],
    },
    companyName: {
      kind: "text",
      headers: ["company( name)?", "(customer|client|party|account|business) name"],
      vagueHeaders: ["customer|client|party|organi[sz]ation", "name"],
    },
    email: {
      kind: "text",
      headers: ["(user|users|contact|login)?(e mails?|mail)( address| addresses| id)?"],
      vagueHeaders: ["users?|logins?"],
    },
  },
};
