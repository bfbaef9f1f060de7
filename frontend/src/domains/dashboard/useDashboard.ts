import type { Dashboard } from "@lotbay/contract";
import { useLiveQuery, type Live } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";
import { showRecentMoment } from "@/services/wording";

export const NO_STOCK_YET = "No stock recorded yet by your warehouse.";

export function useDashboard(): Live<Dashboard> {
  return useLiveQuery({ queryKey: ["dashboard"], queryFn: useUserApi().getDashboard });
}

export function stockAsOf(dashboard?: Dashboard): string | undefined {
  return dashboard?.stockAsOf
    ? `Stock as of ${showRecentMoment(dashboard.stockAsOf, "today")}`
    : undefined;
}
