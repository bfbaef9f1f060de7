import { isOpen, type RequestStatus } from "@lotbay/contract";
import type { PageAction } from "@/components/Page";
import { goToTab, startRequest } from "@/routing/navigation";
import { changeFilter, NO_FILTERS } from "@/store/filters";

export const NEW_REQUEST_ACTION: PageAction = {
  label: "New request",
  icon: "add-circle",
  size: 30,
  inSidebar: true,
  onPress: startRequest,
};

/** A status belongs to one tab, so filtering by it shows that tab. */
export function filterByStatus(status: RequestStatus): void {
  changeFilter("requests", { status, tab: isOpen(status) ? "ongoing" : "past" });
}

/** Opens Requests with this status and no other filter. */
export function showRequestsWith(status: RequestStatus): void {
  changeFilter("requests", NO_FILTERS.requests);
  filterByStatus(status);
  goToTab("/requests");
}
