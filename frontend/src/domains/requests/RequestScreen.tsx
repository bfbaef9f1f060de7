import { canMove, isOpen, type ShipmentRequest } from "@lotbay/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ActionButton";
import { WhenLoaded } from "@/components/Awaiting";
import { Callout } from "@/components/Callout";
import { FactsPanel } from "@/components/FactsPanel";
import { FigureStrip, type Figure } from "@/components/FigureStrip";
import { Footer } from "@/components/Frame";
import { Headline } from "@/components/ItemRow";
import { Page, PageBody, type PageAction } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { SectionLabel } from "@/components/Words";
import { useSheet } from "@/hooks/useSheet";
import { sharing } from "@/platform/sharing";
import { inBrowser } from "@/platform/window";
import { startRequest } from "@/routing/navigation";
import { dotted, showCount, showLot, showRecentMoment } from "@/services/wording";
import { useIsReachable } from "@/store/connection";
import { toast } from "@/store/toast";
import { buyerSummary } from "./buyerSummary";
import { CancelSheet } from "./CancelSheet";
import { RelatedRequests } from "./RelatedRequests";
import { requestFigures, RequestPill } from "./requestEntries";
import { RequestSteps } from "./RequestSteps";
import { cartonsLeftOver, STATUS_LOOKS } from "./requestStatus";
import { useRequest } from "./useRequest";

function figuresOf(request: ShipmentRequest): Figure[] {
  if (request.dispatchedQuantity === null) return requestFigures(request);
  const leftOver = cartonsLeftOver(request);
  return [
    { label: "Requested", value: showCount(request.quantity) },
    { label: "Dispatched", value: showCount(request.dispatchedQuantity), ink: "success" },
    ...(leftOver > 0 ? [{ label: "Back in stock", value: showCount(leftOver) }] : []),
  ];
}

function ReasonBox({
  request: { status, cancelledBy, updatedAt, reason },
}: {
  request: ShipmentRequest;
}): ReactNode {
  if (status !== "rejected" && status !== "cancelled") return null;
  const by = cancelledBy === "customer" ? "your company" : "the warehouse";
  const title = `${STATUS_LOOKS[status].label} by ${by}, ${showRecentMoment(updatedAt, "today")}`;
  return <Callout tone="danger" title={title} text={reason ?? "No note was left."} />;
}

function RequestFacts({ request }: { request: ShipmentRequest }): ReactNode {
  return (
    <>
      <Panel onPress={() => router.push(`/batches/${request.batchId}`)}>
        <Headline
          title={request.productName}
          caption={dotted(request.company, showLot(request.lotNumber))}
          aside={<RequestPill request={request} />}
        />
        <FigureStrip figures={figuresOf(request)} />
      </Panel>
      <ReasonBox request={request} />
      <RequestSteps request={request} />
      <FactsPanel
        facts={{
          Buyer: request.buyerName,
          Address: request.deliveryAddress,
          Reference: request.referenceNo,
          Instructions: request.instructions,
          Transport: request.transport,
          "Raised by": request.raisedBy ?? "A former user",
        }}
      />
      {request.groupId && (
        <>
          <SectionLabel>{`Also in ${request.groupId}`}</SectionLabel>
          <RelatedRequests groupId={request.groupId} exceptId={request.id} />
        </>
      )}
    </>
  );
}

function RequestActions({ request }: { request: ShipmentRequest }): ReactNode {
  const [cancelSheet, openCancel] = useSheet();
  const isReachable = useIsReachable();
  const leftOver = cartonsLeftOver(request);
  return (
    <>
      {canMove(request.status, "cancelled", "customer") && (
        <Footer>
          <ActionButton
            grow
            danger
            look="outlined"
            label="Cancel request"
            disabled={!isReachable}
            onPress={openCancel}
          />
        </Footer>
      )}
      {!isOpen(request.status) && (
        <Footer>
          <ActionButton
            grow
            look={leftOver > 0 ? "outlined" : "filled"}
            label="Request again"
            onPress={() => startRequest({ again: request.id })}
          />
          {leftOver > 0 && (
            <ActionButton
              grow
              label={`Request the other ${showCount(leftOver)}`}
              onPress={() => startRequest({ rest: request.id })}
            />
          )}
        </Footer>
      )}
      <CancelSheet {...cancelSheet} request={request} />
    </>
  );
}

function shareAction(request: ShipmentRequest): PageAction {
  return {
    label: inBrowser ? "Copy summary" : "Share summary",
    icon: inBrowser ? "copy-outline" : "share-outline",
    onPress: () =>
      sharing.handOverText(buyerSummary(request)).then(
        (how) => how === "copied" && toast("Summary copied."),
        () => toast("The summary could not be shared.")
      ),
  };
}

export function RequestDetail({ id }: { id: string }): ReactNode {
  const live = useRequest(id);
  const request = live.data;
  return (
    <Page
      kind="detail"
      title={request?.dispatchId ?? "Request"}
      live={live}
      offlineConsequence={
        request?.status === "pending" ? "Cancelling needs a connection." : undefined
      }
      actions={request && [shareAction(request)]}
    >
      <PageBody>
        <WhenLoaded live={live} outline={["card", "rows", "rows"]}>
          {(data) => <RequestFacts request={data} />}
        </WhenLoaded>
      </PageBody>
      {request && <RequestActions request={request} />}
    </Page>
  );
}

export function RequestScreen(): ReactNode {
  return <RequestDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
