import type { ShipmentRequest } from "@lotbay/contract";
import type { ReactNode } from "react";
import { Row } from "@/components/Box";
import { FigureStrip, type Figure } from "@/components/FigureStrip";
import { Icon, type Glyph } from "@/components/Icon";
import { Headline } from "@/components/ItemRow";
import type { EntryProps } from "@/components/LongList";
import { Panel } from "@/components/Panel";
import { Pill } from "@/components/Pill";
import type { ColumnSpec } from "@/components/TableParts";
import { Words } from "@/components/Words";
import { dotted, showCount, showLot, showNearDay } from "@/services/wording";
import { isOverdue, STATUS_LOOKS } from "./requestStatus";

export function RequestPill({ request }: { request: ShipmentRequest }): ReactNode {
  const { tone, label } = STATUS_LOOKS[request.status];
  return <Pill tone={tone} label={label} />;
}

/** "8 of 10" after a short dispatch, and otherwise the cartons requested. */
export function cartonsOf({ quantity, dispatchedQuantity }: ShipmentRequest): string {
  const left = dispatchedQuantity ?? quantity;
  return left < quantity ? `${showCount(left)} of ${showCount(quantity)}` : showCount(quantity);
}

export function requestFigures(request: ShipmentRequest): Figure[] {
  const value = showNearDay(request.requestedDispatchDate);
  return [
    { label: "Cartons", value: cartonsOf(request) },
    isOverdue(request) ? { label: "Overdue", value, ink: "danger" } : { label: "Expected", value },
  ];
}

function Footnote({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} />
      <Words size={12} ink="quiet">
        {text}
      </Words>
    </Row>
  );
}

export function RequestEntry({ item, onPress }: EntryProps<ShipmentRequest>): ReactNode {
  const footnote = dotted(
    item.buyerName,
    item.groupId && `One of ${item.groupSize} in ${item.groupId}`
  );
  return (
    <Panel onPress={onPress}>
      <Headline
        title={item.productName}
        caption={dotted(item.dispatchId, showLot(item.lotNumber))}
        aside={<RequestPill request={item} />}
      />
      <FigureStrip figures={requestFigures(item)} />
      {footnote !== "" && (
        <Footnote icon={item.buyerName ? "storefront-outline" : "layers-outline"} text={footnote} />
      )}
    </Panel>
  );
}

export const REQUEST_COLUMNS: ColumnSpec<ShipmentRequest>[] = [
  {
    title: "Dispatch ID",
    flex: 1.3,
    text: (request) => request.dispatchId,
    caption: (request) => request.groupId ?? "",
  },
  {
    title: "Product",
    flex: 2.3,
    strong: true,
    text: (request) => request.productName,
    caption: (request) => showLot(request.lotNumber),
  },
  { title: "Buyer", flex: 1.8, text: (request) => request.buyerName || "–" },
  {
    title: "Expected",
    flex: 1.3,
    text: (request) => showNearDay(request.requestedDispatchDate),
    caption: (request) => (isOverdue(request) ? "Overdue" : ""),
    ink: (request) => (isOverdue(request) ? "danger" : undefined),
  },
  {
    title: "Status",
    flex: 1.5,
    text: (request) => request.status,
    draw: (request) => <RequestPill request={request} />,
  },
  { title: "Cartons", flex: 1, numeric: true, strong: true, text: cartonsOf },
];
