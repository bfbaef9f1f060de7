import { z } from "zod";
import { LIMITS } from "../limits";
import { deletionRequestSchema } from "../schemas/accounts";
import { emailField, instantField, requiredText, text, timeZoneField } from "../schemas/fields";

/** Codes are matched whatever their case. */
export const codeField = requiredText(LIMITS.code, "Give a code");

export const newWarehouseSchema = z.object({
  code: codeField,
  name: requiredText(LIMITS.name, "Give the warehouse's name"),
  email: emailField,
  timeZone: timeZoneField,
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "Use a three-letter currency code, such as USD"),
  phone: text(40).optional(),
});

export const customerNameSchema = z.strictObject({
  companyName: requiredText(LIMITS.name, "Give the company's name"),
});

export const customerSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    companyName: z.string(),
    warehouseId: z.string(),
    createdAt: instantField,
  })
  .meta({ id: "Customer" });

export const customerUserSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    customerId: z.string(),
    customerCode: z.string(),
    active: z.boolean(),
    hasPassword: z.boolean(),
    locked: z.boolean().describe("By wrong codes, until the operator unlocks it"),
  })
  .meta({ id: "User" });

export const deletionCaseSchema = deletionRequestSchema
  .extend({
    userId: z.string(),
    email: z.string().nullable().describe("Null once erased"),
    customerCode: z.string(),
  })
  .meta({ id: "DeletionRequest" });

export type NewWarehouse = z.output<typeof newWarehouseSchema>;
export type Customer = z.output<typeof customerSchema>;
export type CustomerUser = z.output<typeof customerUserSchema>;
export type DeletionCase = z.output<typeof deletionCaseSchema>;
