import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Awaiting } from "@/components/Awaiting";
import { ScrollBody } from "@/components/Frame";
import { Page } from "@/components/Page";
import { cartonsLeftOver } from "@/domains/requests/requestStatus";
import { useRequest } from "@/domains/requests/useRequest";
import type { RequestOrigin } from "@/routing/navigation";
import { RequestForm } from "./RequestForm";

/** The rest of an order keeps its reference. A repeat is a new order, and needs its own. */
function RepeatForm({ id, onlyTheRest }: { id: string; onlyTheRest: boolean }): ReactNode {
  const live = useRequest(id);
  if (!live.data) {
    return (
      <ScrollBody>
        <Awaiting live={live} outline={["card", "rows"]} />
      </ScrollBody>
    );
  }
  const { batchId, buyerName, deliveryAddress, instructions, referenceNo } = live.data;
  const quantity = String(onlyTheRest ? cartonsLeftOver(live.data) : live.data.quantity);
  return (
    <RequestForm
      start={{
        lines: [{ batchId, quantity }],
        buyerName,
        deliveryAddress,
        instructions,
        ...(onlyTheRest && { referenceNo }),
      }}
    />
  );
}

export function NewRequestScreen(): ReactNode {
  const { batch, product, again, rest } = useLocalSearchParams<RequestOrigin>();
  const earlierId = rest ?? again;
  return (
    <Page
      kind="form"
      title="New request"
      offlineConsequence="Sending needs a connection. Nothing is sent later."
    >
      {earlierId ? (
        <RepeatForm id={earlierId} onlyTheRest={Boolean(rest)} />
      ) : (
        <RequestForm
          start={batch ? { lines: [{ batchId: batch, quantity: "" }] } : undefined}
          startProductId={product}
        />
      )}
    </Page>
  );
}
