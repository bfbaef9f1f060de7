import { REQUEST_STATUSES } from "@lotbay/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "@/components/Box";
import { ChipRow, ChoiceChip } from "@/components/ChoiceChip";
import { Toolbar, ToolbarStretch } from "@/components/Page";
import { RangeChooser } from "@/components/RangeChooser";
import { SearchBox } from "@/components/SearchBox";
import { Sheet } from "@/components/Sheet";
import { SectionLabel } from "@/components/Words";
import { useIsWide } from "@/hooks/useIsWide";
import { useSheet, type SheetState } from "@/hooks/useSheet";
import { localDay, showRange } from "@/services/wording";
import { changeFilter, useListFilters, type ListFilters } from "@/store/filters";
import { filterByStatus } from "./entrances";
import { STATUS_LOOKS } from "./requestStatus";

export type RequestsTab = ListFilters["requests"]["tab"];

export const TAB_NAMES: Record<RequestsTab, string> = { ongoing: "Ongoing", past: "Past" };

export function showTab(tab: RequestsTab): void {
  changeFilter("requests", { tab, status: undefined });
}

const clearStatus = (): void => changeFilter("requests", { status: undefined });

function RequestFilterSheet(sheet: SheetState): ReactNode {
  const { status, range } = useListFilters((filters) => filters.requests);
  function apply(change: () => void): void {
    change();
    sheet.onClose();
  }
  return (
    <Sheet {...sheet} title="Filter requests">
      <RangeChooser
        range={range}
        today={localDay()}
        presets={["Any date", "Today", "Next 7 days", "Last 7 days", "This month", "Last month"]}
        onChoose={(chosen) => apply(() => changeFilter("requests", { range: chosen }))}
      >
        <SectionLabel>Status</SectionLabel>
        <ChipRow label="Status">
          <ChoiceChip label="Any status" selected={!status} onPress={() => apply(clearStatus)} />
          {REQUEST_STATUSES.map((one) => (
            <ChoiceChip
              key={one}
              label={STATUS_LOOKS[one].label}
              selected={one === status}
              onPress={() => apply(() => filterByStatus(one))}
            />
          ))}
        </ChipRow>
        <SectionLabel>Requested dispatch date</SectionLabel>
      </RangeChooser>
    </Sheet>
  );
}

function ActiveFilter({ label, onClear }: { label?: string; onClear(): void }): ReactNode {
  return (
    label && (
      <ChoiceChip
        role="button"
        icon="close"
        label={label}
        fullName={`Remove filter: ${label}`}
        onPress={onClear}
      />
    )
  );
}

export function RequestsToolbar({
  counts,
}: {
  counts: Record<RequestsTab, string | undefined>;
}): ReactNode {
  const { search, tab, status, range } = useListFilters((filters) => filters.requests);
  const [filterSheet, openFilters] = useSheet();
  const dates = showRange(range);
  const isFiltered = Boolean(status ?? dates);

  return (
    <Toolbar>
      <Row spread wrap gap="xs" style={[styles.tabs, !useIsWide() && styles.wholeLine]}>
        <ChipRow label="Which requests">
          {(["ongoing", "past"] as const).map((one) => (
            <ChoiceChip
              key={one}
              label={counts[one] ? `${TAB_NAMES[one]} (${counts[one]})` : TAB_NAMES[one]}
              selected={one === tab}
              onPress={() => showTab(one)}
            />
          ))}
        </ChipRow>
        <ChoiceChip
          role="button"
          icon="options-outline"
          label="Filter"
          selected={isFiltered}
          onPress={openFilters}
        />
      </Row>
      <ToolbarStretch>
        <SearchBox
          label="Dispatch ID, product, batch or buyer"
          search={search}
          onSearch={(typed) => changeFilter("requests", { search: typed })}
        />
      </ToolbarStretch>
      {isFiltered && (
        <ChipRow label="Filters in use">
          <ActiveFilter label={status && STATUS_LOOKS[status].label} onClear={clearStatus} />
          <ActiveFilter label={dates} onClear={() => changeFilter("requests", { range: {} })} />
        </ChipRow>
      )}
      <RequestFilterSheet {...filterSheet} />
    </Toolbar>
  );
}

const styles = StyleSheet.create({ tabs: { maxWidth: "100%" }, wholeLine: { width: "100%" } });
