import { goToTab } from "@/routing/navigation";
import { changeFilter, NO_FILTERS, type ListFilters } from "@/store/filters";

/** Opens Inventory with these filters and no others. */
export function showInventory(filter: Partial<ListFilters["inventory"]>): void {
  changeFilter("inventory", { ...NO_FILTERS.inventory, ...filter });
  goToTab("/inventory");
}
