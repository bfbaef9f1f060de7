import { z } from "zod";
import {
  dayField,
  idField,
  moneyField,
  pageOf,
  pagingFields,
  rangeFields,
  rangeInOrder,
} from "./fields";

export const invoiceSchema = z
  .object({
    id: z.string(),
    customerId: z.string(),
    number: z.string(),
    amount: moneyField,
    currency: z.string(),
    issuedAt: dayField,
    paid: z.boolean(),
  })
  .meta({ id: "Invoice" });

export const invoiceQuerySchema = z.object({
  paid: z.enum(["true", "false"]).optional(),
  ...pagingFields,
});

export const invoicePageSchema = pageOf(invoiceSchema).extend({
  unpaidTotal: z.string(),
  currency: z.string(),
});

const periodFields = { from: dayField, to: dayField };

export const periodSchema = z.object(periodFields).check(rangeInOrder);
export const statementQuerySchema = z
  .object({ ...periodFields, productId: idField.optional(), ...pagingFields })
  .check(rangeInOrder);

export const balanceSchema = z.object({
  opening: z.int(),
  received: z.int(),
  dispatched: z.int(),
  adjusted: z.int(),
  closing: z.int(),
});

export const productBalanceSchema = balanceSchema.extend({
  productId: z.string(),
  sku: z.string(),
  productName: z.string(),
});

export const batchBalanceSchema = productBalanceSchema.extend({
  batchId: z.string(),
  lotNumber: z.string(),
});

export const statementSummarySchema = z.object({
  totals: balanceSchema.describe("Over all pages"),
  from: dayField.describe("Later than the day asked for when history starts later"),
  to: dayField,
  historyStart: dayField.nullable().describe("The day of the first stock report"),
});

export const chartsQuerySchema = z.object({
  to: dayField.describe("A day of the last month shown"),
});

export const chartsSchema = z.object({
  months: z.array(z.object({ month: dayField, received: z.int(), dispatched: z.int() })),
  ages: z
    .array(z.object({ label: z.string(), ...rangeFields, cartons: z.int(), batchCount: z.int() }))
    .describe("Cartons on hand today, by days since inward"),
});
