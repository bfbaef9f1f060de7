import type { ReactNode } from "react";
import { ChipRow, ChoiceChip } from "@/components/ChoiceChip";
import { Toolbar, ToolbarStretch } from "@/components/Page";
import { RangeChooser } from "@/components/RangeChooser";
import { SearchBox } from "@/components/SearchBox";
import { Sheet } from "@/components/Sheet";
import { useSheet } from "@/hooks/useSheet";
import { localDay, showRange } from "@/services/wording";
import { changeFilter, useListFilters } from "@/store/filters";

const STOCK_CHOICES = [
  { label: "All", value: undefined },
  { label: "In stock", value: "in" },
  { label: "Out of stock", value: "out" },
] as const;

export function InventoryToolbar(): ReactNode {
  const { search, stock, range, byProduct } = useListFilters((filters) => filters.inventory);
  const [datesSheet, openDates] = useSheet();
  const dates = showRange(range);

  return (
    <Toolbar>
      <ToolbarStretch>
        <SearchBox
          label={byProduct ? "Search product" : "Search product or batch"}
          search={search}
          onSearch={(typed) => changeFilter("inventory", { search: typed })}
        />
      </ToolbarStretch>
      <ChipRow label="Filters">
        {STOCK_CHOICES.map(({ label, value }) => (
          <ChoiceChip
            key={label}
            label={label}
            selected={stock === value}
            onPress={() => changeFilter("inventory", { stock: value })}
          />
        ))}
        {/* Only the statement's age chart sets this one. */}
        {stock === "held" && (
          <ChoiceChip
            role="checkbox"
            label="On hand"
            selected
            onPress={() => changeFilter("inventory", { stock: undefined })}
          />
        )}
        {!byProduct && (
          <ChoiceChip
            role="button"
            icon="calendar-outline"
            label={dates ?? "Dates"}
            selected={Boolean(dates)}
            onPress={openDates}
          />
        )}
      </ChipRow>
      <Sheet {...datesSheet} title="Inward date">
        <RangeChooser
          range={range}
          today={localDay()}
          presets={["Any date", "Last 7 days", "Last 30 days", "This month", "Last month"]}
          onChoose={(chosen) => {
            changeFilter("inventory", { range: chosen });
            datesSheet.onClose();
          }}
        />
      </Sheet>
    </Toolbar>
  );
}
