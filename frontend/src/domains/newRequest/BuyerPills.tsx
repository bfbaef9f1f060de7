import type { Buyer } from "@lotbay/contract";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useDebounce } from "use-debounce";
import { ChipRow, ChoiceChip } from "@/components/ChoiceChip";
import { TYPING_PAUSE_MS } from "@/components/SearchBox";
import { useLiveList } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";
import type { DraftForm } from "./draft";

const PILLS_SHOWN = 4;
const LONGEST_SEARCH = 50;

/** The company's recent buyers, or those that match what is being typed. */
export function BuyerPills({ form }: { form: DraftForm }): ReactNode {
  // What the form last filled in by itself. Anything else in those fields was typed, and stays.
  const [filled, setFilled] = useState(() => {
    const { buyerName: name, deliveryAddress, instructions } = form.getValues();
    return { name, deliveryAddress, instructions };
  });
  const typed = useWatch({ control: form.control, name: "buyerName" })?.trim() ?? "";
  const [search] = useDebounce(
    typed === filled.name ? "" : [...typed].slice(0, LONGEST_SEARCH).join(""),
    TYPING_PAUSE_MS
  );
  const { items } = useLiveList("buyers", useUserApi().listBuyers, { search, limit: PILLS_SHOWN });

  function choose(buyer: Buyer): void {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue("buyerName", buyer.name, options);
    for (const field of ["deliveryAddress", "instructions"] as const) {
      const text = form.getValues(field);
      if (!text?.trim() || text === filled[field]) form.setValue(field, buyer[field], options);
    }
    setFilled(buyer);
  }

  return (
    items.length > 0 && (
      <ChipRow label="Past buyers">
        {items.map((buyer) => (
          <ChoiceChip
            key={buyer.name}
            icon="time-outline"
            label={buyer.name}
            selected={buyer.name === typed && typed === filled.name}
            onPress={() => choose(buyer)}
          />
        ))}
      </ChipRow>
    )
  );
}
