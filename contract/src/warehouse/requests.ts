import { z } from "zod";
import { LIMITS } from "../limits";
import { instantField, quantityField, requiredText, text } from "../schemas/fields";
import { shipmentRequestSchema } from "../schemas/requests";
import { ACTIVITY_TYPES } from "../statuses";
import { momentField } from "./moment";

export const operatorRequestSchema = shipmentRequestSchema
  .extend({
    customerCode: z.string(),
    customerName: z.string(),
    batchKey: z.string().nullable(),
  })
  .meta({ id: "WarehouseRequest" });

export const rejectionSchema = z.strictObject({
  reason: requiredText(LIMITS.note, "Give the reason"),
});

export const dispatchSchema = z.strictObject({
  quantity: quantityField,
  destination: text(LIMITS.address).nullish().describe("The delivery address unless given"),
  transport: text(LIMITS.name).nullish().describe("Truck, carrier or docket"),
  dispatchedAt: momentField.nullish().describe("When your system booked it; now unless given"),
});

export const EVENT_TYPES = [
  ...ACTIVITY_TYPES.map((type) => `request.${type}` as const),
  "batch.shortfall",
  "user.password_forgotten",
  "user.deletion_requested",
  "user.locked",
] as const;

export const feedEventSchema = z
  .object({
    id: z.string(),
    type: z.enum(EVENT_TYPES),
    at: instantField,
    customerCode: z.string(),
    dispatchId: z.string().optional(),
    groupId: z.string().optional(),
    sku: z.string().optional(),
    lotNumber: z.string().optional(),
    shortfallCartons: z.int().optional(),
    userId: z.string().optional(),
  })
  .meta({ id: "Event" });

export type OperatorRequest = z.output<typeof operatorRequestSchema>;
export type DispatchDetails = z.output<typeof dispatchSchema>;
export type EventKind = (typeof EVENT_TYPES)[number];
export type FeedEvent = z.output<typeof feedEventSchema>;
