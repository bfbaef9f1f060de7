import type { ShipmentRequest } from "@lotbay/contract";
import { showCartons, showDay, showMoment } from "@/services/wording";
import { STATUS_LOOKS } from "./requestStatus";

/** A request in plain words, for the buyer. Instructions, reasons and names meant for the warehouse stay out. */
export function buyerSummary(request: ShipmentRequest): string {
  const { dispatchedAt, lotNumber, referenceNo, transport } = request;
  return [
    `${request.dispatchId}: ${STATUS_LOOKS[request.status].label}`,
    `${showCartons(request.dispatchedQuantity ?? request.quantity)} of ${request.productName}${lotNumber && `, lot ${lotNumber}`}`,
    dispatchedAt
      ? `Dispatched: ${showMoment(dispatchedAt)}`
      : `Expected: ${showDay(request.requestedDispatchDate)}`,
    `To: ${[request.buyerName, request.destination ?? request.deliveryAddress].filter(Boolean).join(", ")}`,
    referenceNo && `Reference: ${referenceNo}`,
    transport && `Transport: ${transport}`,
  ]
    .filter(Boolean)
    .join("\n");
}
