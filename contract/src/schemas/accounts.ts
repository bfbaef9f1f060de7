import { z } from "zod";
import { CODE_RULES, LIMITS } from "../limits";
import { MAIL_PREFERENCES } from "../statuses";
import { characterCount, emailField, instantField } from "./fields";

const typedPassword = z
  .string("Enter your password")
  .min(1, "Enter your password")
  .max(1_024, "That is too long to be your password");

export const newPasswordField = z
  .string("Enter a password")
  .refine(
    (password) => characterCount(password) >= LIMITS.passwordMin,
    `Use at least ${LIMITS.passwordMin} characters`
  )
  .refine(
    (password) => characterCount(password) <= LIMITS.password,
    `Use at most ${LIMITS.password} characters`
  )
  .meta({ minLength: LIMITS.passwordMin, maxLength: LIMITS.password });

const secret = z.string().min(1).max(200);
const ENTER_CODE = `Enter the ${CODE_RULES.digits}-digit code`;

export const credentialsSchema = z.object({ email: emailField, password: typedPassword });
export const challengeSchema = z.object({ challengeId: secret });
export const codeEntrySchema = challengeSchema.extend({
  code: z
    .string(ENTER_CODE)
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(new RegExp(`^\\d{${CODE_RULES.digits}}$`), ENTER_CODE),
});
export const firstPasswordSchema = z.object({ token: secret, password: newPasswordField });
export const passwordChangeSchema = z.object({
  currentPassword: typedPassword,
  newPassword: newPasswordField,
});
export const emailOnlySchema = z.object({ email: emailField });
export const preferencesSchema = z.object({ mailPreference: z.enum(MAIL_PREFERENCES) });

export const deletionRequestSchema = z.object({
  id: z.string(),
  status: z.enum(["open", "done"]),
  createdAt: instantField,
});

export const accountSchema = preferencesSchema
  .extend({
    email: z.string(),
    companyName: z.string(),
    warehouseName: z.string(),
    warehouseEmail: z.string(),
    warehousePhone: z.string().nullable(),
    warehouseTimeZone: z.string(),
    deletionRequest: deletionRequestSchema.nullable().describe("The open one, if any"),
  })
  .meta({ id: "Account" });
