import { isOpen, type RequestStatus, type ShipmentRequest } from "@lotbay/contract";
import type { Glyph } from "@/components/Icon";
import { localDay } from "@/services/wording";
import type { Tone } from "@/theme/palette";

export const STATUS_LOOKS: Record<RequestStatus, { label: string; tone: Tone; icon: Glyph }> = {
  pending: { label: "Pending", tone: "warning", icon: "time-outline" },
  approved: { label: "Approved", tone: "info", icon: "checkmark-circle-outline" },
  dispatched: { label: "Dispatched", tone: "success", icon: "paper-plane-outline" },
  rejected: { label: "Rejected", tone: "danger", icon: "close-circle-outline" },
  cancelled: { label: "Cancelled", tone: "quiet", icon: "ban-outline" },
};

export function isOverdue({ status, requestedDispatchDate }: ShipmentRequest): boolean {
  return isOpen(status) && requestedDispatchDate < localDay();
}

/** The cartons that a short dispatch left behind. */
export function cartonsLeftOver({ quantity, dispatchedQuantity }: ShipmentRequest): number {
  return quantity - (dispatchedQuantity ?? quantity);
}
