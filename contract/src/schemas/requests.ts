import { z } from "zod";
import { LIMITS } from "../limits";
import { ACTIVITY_TYPES, REQUEST_STATUSES } from "../statuses";
import {
  characterCount,
  dayField,
  idField,
  instantField,
  listOf,
  pagingFields,
  quantityField,
  rangeFields,
  rangeInOrder,
  searchField,
  text,
  timeZoneField,
} from "./fields";

export const shipmentRequestSchema = z
  .object({
    id: z.string(),
    dispatchId: z.string(),
    customerId: z.string(),
    batchId: z.string(),
    productId: z.string(),
    productName: z.string(),
    sku: z.string(),
    company: z.string(),
    lotNumber: z.string(),
    quantity: z.int(),
    requestedDispatchDate: dayField,
    deliveryAddress: z.string(),
    buyerName: z.string(),
    referenceNo: z.string(),
    instructions: z.string(),
    status: z.enum(REQUEST_STATUSES),
    groupId: z.string().nullable().describe("Shared by requests that were raised in one form"),
    groupSize: z.int(),
    raisedBy: z.string().nullable().describe("The requester's email; null once erased"),
    createdAt: instantField,
    approvedAt: instantField.nullable(),
    dispatchedAt: instantField.nullable(),
    dispatchedQuantity: z.int().nullable(),
    destination: z.string().nullable(),
    transport: z.string().nullable(),
    reason: z.string().nullable(),
    cancelledBy: z.enum(["customer", "warehouse"]).nullable(),
    updatedAt: instantField,
  })
  .meta({ id: "ShipmentRequest" });

export const statusListField = z
  .string()
  .transform((list) => list.split(",").map((status) => status.trim()))
  .pipe(z.array(z.enum(REQUEST_STATUSES)))
  .optional()
  .describe(`Comma-separated: ${REQUEST_STATUSES.join(", ")}`);

const requestFilterFields = {
  search: searchField,
  ...rangeFields,
  status: statusListField,
  batchId: idField.optional(),
  groupId: idField.optional(),
};

export const requestFilterSchema = z.object(requestFilterFields).check(rangeInOrder);
export const requestQuerySchema = z
  .object({ ...requestFilterFields, ...pagingFields })
  .check(rangeInOrder);

/** Where and when the goods go: the part of a request that its lines share. */
export const deliverySchema = z.object({
  requestedDispatchDate: dayField,
  deliveryAddress: text(LIMITS.address, "Enter the delivery address")
    .min(1, { error: "Enter the delivery address", abort: true })
    .refine(
      (address) => characterCount(address) >= LIMITS.addressMin,
      `Use at least ${LIMITS.addressMin} characters`
    ),
  buyerName: text(LIMITS.buyer).default(""),
  referenceNo: text(LIMITS.reference).default(""),
  instructions: text(LIMITS.instructions).default(""),
  timeZone: timeZoneField.optional().describe('Decides "today"; the warehouse\'s unless given'),
});

const lineSchema = z.object({ batchId: idField, quantity: quantityField });

export const newRequestSchema = deliverySchema.extend(lineSchema.shape);
export const newGroupSchema = deliverySchema.extend({
  lines: listOf(lineSchema, 1, LIMITS.groupLines),
});
export const cancellationSchema = z.object({ note: text(LIMITS.note).nullish() });

export const buyerSchema = z
  .object({
    name: z.string(),
    deliveryAddress: z.string(),
    instructions: z.string(),
    lastRequestId: z.string(),
  })
  .meta({ id: "Buyer" });

export const buyerQuerySchema = z.object({ search: searchField, ...pagingFields });

export const activitySchema = z
  .object({
    id: z.string(),
    requestId: z.string(),
    type: z.enum(ACTIVITY_TYPES),
    at: instantField,
    note: z.string().nullable(),
    dispatchId: z.string(),
    productName: z.string(),
    quantity: z.int(),
    dispatchedQuantity: z.int().nullable(),
  })
  .meta({ id: "ActivityEvent" });

export const dashboardSchema = z.object({
  productCount: z.int(),
  availableCartons: z.int(),
  requestCounts: z.record(z.enum(REQUEST_STATUSES), z.int()),
  invoiceCount: z.int(),
  unpaidInvoiceCount: z.int(),
  events: z.array(activitySchema),
  stockAsOf: instantField.nullable().describe("The time of the newest stock report"),
});
