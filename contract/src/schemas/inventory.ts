import { z } from "zod";
import { MOVEMENT_KINDS } from "../ledger";
import {
  dayField,
  idField,
  instantField,
  pagingFields,
  quantityField,
  rangeFields,
  rangeInOrder,
  searchField,
} from "./fields";

export const batchSchema = z
  .object({
    id: z.string(),
    customerId: z.string(),
    productId: z.string(),
    productName: z.string(),
    sku: z.string(),
    company: z.string(),
    lotNumber: z.string(),
    inwardDate: dayField,
    expiryDate: dayField.nullable(),
    totalCartons: z.int(),
    dispatchedCartons: z.int(),
    reservedCartons: z.int().describe("Held by pending and approved requests"),
    availableCartons: z.int().describe("Total less dispatched and reserved, never below 0"),
    shortfallCartons: z.int().describe("Reserved cartons that the warehouse no longer has"),
  })
  .meta({ id: "Batch" });

const batchFilterFields = {
  search: searchField,
  ...rangeFields,
  stock: z
    .enum(["in", "out", "held"])
    .optional()
    .describe("in: some available; out: none available; held: some on hand, reserved or not"),
  productId: idField.optional(),
  order: z.enum(["newest", "oldest"]).optional().describe("By inward date; newest unless given"),
};

export const batchFilterSchema = z.object(batchFilterFields).check(rangeInOrder);
export const batchQuerySchema = z
  .object({ ...batchFilterFields, ...pagingFields })
  .check(rangeInOrder);

export const productTotalsSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    sku: z.string(),
    batchCount: z.int(),
    totalCartons: z.int(),
    dispatchedCartons: z.int(),
    reservedCartons: z.int(),
    availableCartons: z.int(),
  })
  .meta({ id: "Product" });

export const productQuerySchema = z.object({
  search: searchField,
  stock: batchFilterFields.stock,
  ...pagingFields,
});

export const proposalQuerySchema = z.object({
  quantity: z.coerce.number<number>().pipe(quantityField),
  dispatchDate: dayField.optional().describe("Lots that expire before this day are passed over"),
  except: z
    .string()
    .regex(/^[\w,-]{0,1000}$/, "Give at most 50 batch ids, with commas between them")
    .optional()
    .describe("Comma-separated ids of batches to pass over"),
});

export const proposalSchema = z.object({
  lines: z.array(z.object({ batch: batchSchema, quantity: z.int() })),
  missingCartons: z.int().describe("What the lines fall short of the quantity"),
});

export const movementSchema = z
  .object({
    id: z.string(),
    at: instantField,
    kind: z.enum(MOVEMENT_KINDS),
    cartons: z.int().describe("Negative when cartons leave"),
    balance: z.int().describe("Cartons on hand afterwards"),
    requestId: z.string().nullable(),
    dispatchId: z.string().nullable(),
  })
  .meta({ id: "Movement" });
