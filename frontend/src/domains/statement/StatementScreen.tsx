import type { Day, DayRange, Period, ProductBalance } from "@lotbay/contract";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { WhenLoaded } from "@/components/Awaiting";
import { FailureCallout } from "@/components/Callout";
import { ChipRow, ChoiceChip } from "@/components/ChoiceChip";
import { exportAction, ExportSheet } from "@/components/ExportSheet";
import { LongList, type EntryProps } from "@/components/LongList";
import { Page } from "@/components/Page";
import { isSameRange, RANGE_PRESETS, RangeChooser } from "@/components/RangeChooser";
import { Sheet } from "@/components/Sheet";
import type { ColumnSpec } from "@/components/TableParts";
import { SectionLabel } from "@/components/Words";
import { useIsWide } from "@/hooks/useIsWide";
import { useLiveList, useLiveQuery } from "@/hooks/useLiveQuery";
import { useSheet } from "@/hooks/useSheet";
import { useUserApi } from "@/services/apiContext";
import { showChange, showCount, showDay, showRange } from "@/services/wording";
import { space } from "@/theme/scales";
import { AgeBars } from "./AgeBars";
import { BalanceRow, BalanceSummary } from "./BalanceParts";
import { MonthBars } from "./MonthBars";
import { usePeriod } from "./usePeriod";

const choose = ({ from, to }: DayRange): void => router.setParams({ from, to });

function PeriodChoice({ period, today }: { period: Period; today: Day }): ReactNode {
  const [sheet, open] = useSheet();
  const months = (["This month", "Last month"] as const).map((label) => ({
    label,
    range: RANGE_PRESETS[label](today),
  }));
  const chosen = months.find(({ range }) => isSameRange(range, period));
  return (
    <ChipRow label="Period">
      {months.map((month) => (
        <ChoiceChip
          key={month.label}
          label={month.label}
          selected={month === chosen}
          onPress={() => choose(month.range)}
        />
      ))}
      <ChoiceChip
        role="button"
        icon="calendar-outline"
        label="Dates"
        selected={!chosen}
        onPress={open}
      />
      <Sheet {...sheet} title="Period">
        <RangeChooser
          range={period}
          today={today}
          presets={["This month", "Last month", "Last 3 months", "This year"]}
          onChoose={(range) => {
            choose(range);
            sheet.onClose();
          }}
        />
      </Sheet>
    </ChipRow>
  );
}

function Pictures({ lastDay }: { lastDay: Day }): ReactNode {
  const api = useUserApi();
  const live = useLiveQuery({
    queryKey: ["charts", lastDay],
    queryFn: () => api.getCharts(lastDay),
  });
  return (
    <WhenLoaded live={live} outline={["figure", "rows"]}>
      {({ months, ages }) => (
        <View style={styles.pictures}>
          {months.length > 0 && (
            <View style={styles.picture}>
              <MonthBars months={months} />
            </View>
          )}
          <View style={styles.picture}>
            <AgeBars ages={ages} />
          </View>
        </View>
      )}
    </WhenLoaded>
  );
}

function ProductBalanceEntry({ item, onPress }: EntryProps<ProductBalance>): ReactNode {
  return <BalanceRow title={item.productName} balance={item} onPress={onPress} />;
}

const COLUMNS: ColumnSpec<ProductBalance>[] = [
  { title: "Product", flex: 3, strong: true, text: (row) => row.productName },
  { title: "Opening", flex: 1, numeric: true, text: (row) => showCount(row.opening) },
  { title: "Received", flex: 1, numeric: true, text: (row) => showChange(row.received) },
  { title: "Dispatched", flex: 1, numeric: true, text: (row) => showChange(-row.dispatched) },
  { title: "Adjusted", flex: 1, numeric: true, text: (row) => showChange(row.adjusted) },
  { title: "Closing", flex: 1, numeric: true, strong: true, text: (row) => showCount(row.closing) },
];

const byProductId = ({ productId }: ProductBalance): string => productId;

export function StatementScreen(): ReactNode {
  const { period, today, fault } = usePeriod();
  const list = useLiveList("statement", useUserApi().listProductBalances, period);
  const summary = list.data;
  const [exportSheet, openExport] = useSheet();

  return (
    <Page
      kind="section"
      title="Stock statement"
      subtitle={showRange(summary ?? period, showDay)}
      live={list}
      actions={[exportAction(openExport)]}
    >
      <LongList
        look="rows"
        list={list}
        idOf={byProductId}
        Entry={ProductBalanceEntry}
        columns={useIsWide() && COLUMNS}
        onOpen={({ productId }) =>
          router.push({ pathname: "/statement/[productId]", params: { productId, ...period } })
        }
        header={
          <>
            <PeriodChoice period={period} today={today} />
            <FailureCallout
              failure={
                fault &&
                `The period in this link cannot be shown: ${fault}. This is the current month.`
              }
            />
            {summary?.historyStart && (
              <>
                <BalanceSummary summary={summary} asked={period} today={today} />
                <Pictures lastDay={period.to < today ? period.to : today} />
                <SectionLabel>By product</SectionLabel>
              </>
            )}
          </>
        }
        whenEmpty={{
          icon: "document-text-outline",
          title: "No stock in this period.",
          text: summary?.historyStart
            ? "Try other dates."
            : "The statement starts with your warehouse's first stock report.",
        }}
      />
      <ExportSheet
        {...exportSheet}
        title="Export this statement"
        route="statement"
        query={period}
        fileName={`lotbay-statement-${period.from}-to-${period.to}`}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  picture: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
});
