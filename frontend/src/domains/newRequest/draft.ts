import { addDays, DATE_IS_PAST, LIMITS, type NewGroup } from "@lotbay/contract";
import { dayField, deliverySchema, quantityField } from "@lotbay/contract/schemas";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { localDay } from "@/services/wording";

/** Digits only: dropping the mark from "1.5" would silently ask for 15. */
export const typedQuantity = z
  .string()
  .trim()
  .min(1, { error: "Enter the number of cartons", abort: true })
  .regex(/^\d+$/, "Enter a whole number of cartons")
  .transform(Number)
  .pipe(quantityField);

export const draftSchema = deliverySchema.omit({ timeZone: true }).extend({
  requestedDispatchDate: dayField.refine((day) => day >= localDay(), DATE_IS_PAST),
  lines: z
    .array(z.object({ batchId: z.string(), quantity: typedQuantity }))
    .min(1, "Choose what to ship")
    .max(LIMITS.groupLines, `One form takes at most ${LIMITS.groupLines} batches`),
});

export type Draft = z.input<typeof draftSchema>;
export type DraftLine = Draft["lines"][number];
export type DraftForm = UseFormReturn<Draft, unknown, Omit<NewGroup, "timeZone">>;

export function blankDraft(): Draft {
  return {
    lines: [],
    requestedDispatchDate: addDays(localDay(), 1),
    buyerName: "",
    deliveryAddress: "",
    referenceNo: "",
    instructions: "",
  };
}

/** The cartons that a text asks for; none while it is not a valid quantity. */
export function cartonsIn(quantity: string): number {
  return typedQuantity.safeParse(quantity).data ?? 0;
}
