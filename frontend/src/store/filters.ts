import type { BatchFilter, DayRange, InvoiceFilter, RequestStatus } from "@lotbay/contract";
import { create } from "zustand";

export interface ListFilters {
  inventory: { search: string; stock?: BatchFilter["stock"]; range: DayRange; byProduct: boolean };
  requests: { search: string; tab: "ongoing" | "past"; status?: RequestStatus; range: DayRange };
  invoices: InvoiceFilter;
}

export const NO_FILTERS: ListFilters = {
  inventory: { search: "", stock: undefined, range: {}, byProduct: false },
  requests: { search: "", tab: "ongoing", status: undefined, range: {} },
  invoices: {},
};

export const useListFilters = create(() => NO_FILTERS);

export function changeFilter<List extends keyof ListFilters>(
  list: List,
  change: Partial<ListFilters[List]>
): void {
  useListFilters.setState((filters) => ({ [list]: { ...filters[list], ...change } }));
}
