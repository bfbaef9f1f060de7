import { z } from "zod";
import { LIMITS } from "../limits";
import {
  cartonsField,
  dayField,
  instantField,
  listOf,
  moneyField,
  requiredText,
  text,
} from "../schemas/fields";
import { momentField } from "./moment";

const isGiven = (figure: number | null | undefined): boolean => typeof figure === "number";

// Strict, because a misspelt "lotNumber" or "dispatchedCartons" would silently give wrong stock.
export const reportRowSchema = z
  .strictObject({
    productName: requiredText(LIMITS.name, "Give the product's name"),
    sku: text(LIMITS.code).nullish(),
    lotNumber: text(LIMITS.code).nullish(),
    batchKey: text(LIMITS.code).nullish().describe("Your own id for the batch"),
    company: text(LIMITS.name).nullish(),
    inwardDate: dayField.nullish(),
    expiryDate: z.iso
      .date()
      .regex(/^[1-9]/, "Enter a real date, as YYYY-MM-DD")
      .nullish(),
    totalCartons: cartonsField.nullish(),
    dispatchedCartons: cartonsField.nullish(),
    onHandCartons: cartonsField.nullish(),
  })
  .refine(
    (row) =>
      isGiven(row.onHandCartons)
        ? !isGiven(row.totalCartons) && !isGiven(row.dispatchedCartons)
        : isGiven(row.totalCartons),
    {
      path: ["totalCartons"],
      error: "Give either totalCartons (with or without dispatchedCartons) or onHandCartons",
    }
  );

export const stockReportSchema = z.strictObject({
  asOf: momentField,
  batches: listOf(reportRowSchema, 0, LIMITS.reportRows),
});

const namedBatch = z.object({
  batchId: z.string(),
  sku: z.string(),
  productName: z.string(),
  lotNumber: z.string(),
});

const shortfalls = z
  .array(namedBatch.extend({ shortfallCartons: z.int() }))
  .describe("Batches with fewer cartons on hand than are reserved");

export const reportOutcomeSchema = z.object({
  id: z.string(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  stale: z.int().describe("Batches skipped because they have a newer report"),
  shortfalls,
  corrections: z
    .array(namedBatch.extend({ dispatchedBefore: z.int(), dispatchedCartons: z.int() }))
    .describe("Batches whose dispatched figure this report lowered"),
});

export const withdrawalSchema = z.object({
  id: z.string(),
  replayed: z.int(),
  removed: z.int().describe("Batches that had no other report or request"),
  shortfalls,
});

export const reportEntrySchema = z.object({
  id: z.string(),
  customerCode: z.string(),
  asOf: instantField,
  source: z.string(),
  batchCount: z.int(),
  createdAt: instantField,
  withdrawnAt: instantField.nullable(),
});

export const invoiceRowSchema = z.strictObject({
  number: requiredText(LIMITS.code, "Give the invoice's number"),
  amount: moneyField,
  issuedAt: dayField,
  paid: z.boolean("Give true or false"),
});

export const invoiceListSchema = z.strictObject({
  invoices: listOf(invoiceRowSchema, 0, LIMITS.reportRows),
});

export const invoiceOutcomeSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
});

export type ReportRow = z.output<typeof reportRowSchema>;
export type NamedBatch = z.output<typeof namedBatch>;
export type ReportOutcome = z.output<typeof reportOutcomeSchema>;
export type Withdrawal = z.output<typeof withdrawalSchema>;
export type ReportEntry = z.output<typeof reportEntrySchema>;
export type InvoiceRow = z.output<typeof invoiceRowSchema>;
export type InvoiceOutcome = z.output<typeof invoiceOutcomeSchema>;
