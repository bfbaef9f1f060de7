import { dayIn, isTimeZone, type Day, type Period } from "@lotbay/contract";
import { periodSchema } from "@lotbay/contract/schemas";
import { useLocalSearchParams } from "expo-router";
import { RANGE_PRESETS } from "@/components/RangeChooser";
import { useAccount } from "@/domains/profile/useAccount";
import { localDay } from "@/services/wording";

/** The period in the address, or else this month. A statement's days are the warehouse's. */
export function usePeriod(): { period: Period; today: Day; fault?: string } {
  const { from, to } = useLocalSearchParams<Partial<Period>>();
  const timeZone = useAccount().data?.warehouseTimeZone;
  // A phone's own table of zones may be older than the server's.
  const today = timeZone && isTimeZone(timeZone) ? dayIn(timeZone, new Date()) : localDay();
  const asked = (from ?? to) ? periodSchema.safeParse({ from, to }) : undefined;
  return {
    period: asked?.data ?? RANGE_PRESETS["This month"](today),
    today,
    fault: asked?.error?.issues[0]?.message,
  };
}
