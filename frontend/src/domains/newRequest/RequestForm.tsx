import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { findShortLines } from "@lotbay/contract";
import { useCallback, useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FailureCallout } from "@/components/Callout";
import { Footer, ScrollBody } from "@/components/Frame";
import { LeaveGuard } from "@/components/LeaveGuard";
import { WriteButton } from "@/components/WriteButton";
import { showCartons } from "@/services/wording";
import { DeliveryFields } from "./DeliveryFields";
import { blankDraft, cartonsIn, draftSchema, type Draft } from "./draft";
import { LineList } from "./LineList";
import { useSending } from "./useSending";

const resolver = standardSchemaResolver(draftSchema);

const SAFE_TO_RESEND = " Sending again from here cannot make a second request.";
const LEAVING_IN_DOUBT = {
  title: "Leave without an answer?",
  text: "The warehouse may already have this request. Look under Requests before you raise it again.",
  leaveLabel: "Leave",
};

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
  const { isDirty } = form.formState;
  const mayBeMade = isInDoubt || isSent || send.isBusy;
  // The missing cartons may be this very request's. Only sending it again can tell.
  const shortLines = mayBeMade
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
      <Footer
        above={
          <FailureCallout
            failure={send.failure && `${send.failure}${isInDoubt ? SAFE_TO_RESEND : ""}`}
          />
        }
      >
        <WriteButton
          grow
          label={cartons > 0 ? `Request ${showCartons(cartons)}` : "Send request"}
          action={send}
          disabled={shortLines.length > 0}
        />
      </Footer>
      <LeaveGuard
        isOn={(isDirty || mayBeMade) && !isSent}
        {...(mayBeMade ? LEAVING_IN_DOUBT : { title: "Discard this request?" })}
      />
    </>
  );
}
