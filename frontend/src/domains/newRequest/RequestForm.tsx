import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { findShortLines } from "@lotbay/contract";
import { useCallback, useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FailureCallout } from "@/components/Callout";
import { Footer, ScrollBody } from "@/components/Frame";
import { WriteButton } from "@/components/WriteButton";
import { showCartons } from "@/services/wording";
import { DeliveryFields } from "./DeliveryFields";
import { blankDraft, cartonsIn, draftSchema, type Draft } from "./draft";
import { LeaveGuard } from "./LeaveGuard";
import { LineList } from "./LineList";
import { useSending } from "./useSending";

const resolver = standardSchemaResolver(draftSchema);

export function RequestForm({
  start,
  startProductId,
}: {
  start?: Partial<Draft>;
  startProductId?: string;
}): ReactNode {
  const [defaultValues] = useState(() => ({ ...blankDraft(), ...start }));
  const form = useForm({ resolver, defaultValues });
  const { send, isSent, isInDoubt } = useSending(form);

  const [available, setAvailable] = useState<Partial<Record<string, number>>>({});
  const noteAvailable = useCallback(
    (batchId: string, cartons: number) =>
      setAvailable((known) => ({ ...known, [batchId]: cartons })),
    []
  );
  const lines = useWatch({ control: form.control, name: "lines" }).map((line) => ({
    ...line,
    quantity: cartonsIn(line.quantity),
  }));
  const cartons = lines.reduce((sum, line) => sum + line.quantity, 0);
  // The missing cartons may be this very request's. Only sending it again can tell.
  const mayBeOurOwn = isInDoubt || isSent || send.isBusy;
  const shortLines = mayBeOurOwn
    ? []
    : findShortLines(lines, (batchId) => available[batchId] ?? Infinity);

  return (
    <>
      <ScrollBody>
        <LineList
          form={form}
          startProductId={startProductId}
          shortLines={shortLines}
          onAvailable={noteAvailable}
        />
        <DeliveryFields form={form} />
      </ScrollBody>
      <Footer above={<FailureCallout failure={send.failure} />}>
        <WriteButton
          grow
          label={cartons > 0 ? `Request ${showCartons(cartons)}` : "Send request"}
          action={send}
          disabled={shortLines.length > 0}
        />
      </Footer>
      <LeaveGuard isOn={form.formState.isDirty && !isSent} />
    </>
  );
}
