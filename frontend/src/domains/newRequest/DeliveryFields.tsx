import { LIMITS } from "@lotbay/contract";
import { memo } from "react";
import { Column } from "@/components/Box";
import { Field, thenFocus } from "@/components/Field";
import { BuyerPills } from "./BuyerPills";
import { DispatchDateChoice } from "./DispatchDateChoice";
import type { DraftForm } from "./draft";

/** Memoised, so that typing a quantity does not redraw these. */
export const DeliveryFields = memo(function DeliveryFields({ form }: { form: DraftForm }) {
  const { control, setFocus } = form;
  return (
    <>
      <DispatchDateChoice control={control} />
      <Column gap="xs">
        <Field
          control={control}
          name="buyerName"
          label="Buyer"
          hint="Optional"
          autoCapitalize="words"
          autoComplete="off"
          {...thenFocus(() => setFocus("deliveryAddress"))}
        />
        <BuyerPills form={form} />
      </Column>
      <Field
        control={control}
        name="deliveryAddress"
        label="Delivery address"
        multiline
        autoCapitalize="words"
        {...thenFocus(() => setFocus("referenceNo"))}
      />
      <Field
        control={control}
        name="referenceNo"
        label="Invoice or PO reference"
        hint="Optional"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...thenFocus(() => setFocus("instructions"))}
      />
      <Field
        control={control}
        name="instructions"
        label="Special instructions"
        hint="Optional"
        countTo={LIMITS.instructions}
        multiline
      />
    </>
  );
});
