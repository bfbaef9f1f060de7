import { hasExpired, type Batch, type ProductTotals } from "@lotbay/contract";
import type { ReactNode } from "react";
import { FigureStrip, type Figure } from "@/components/FigureStrip";
import { Headline } from "@/components/ItemRow";
import type { EntryProps } from "@/components/LongList";
import { Panel } from "@/components/Panel";
import { Pill } from "@/components/Pill";
import type { ColumnSpec } from "@/components/TableParts";
import { Words } from "@/components/Words";
import { counted, dotted, localDay, showCount, showDay, showLot } from "@/services/wording";
import type { Ink } from "@/theme/palette";

type Counts = Pick<Batch, `${"available" | "reserved" | "dispatched" | "total"}Cartons`>;

export const STOCK_VIEWS = [
  { label: "By batch", value: false },
  { label: "By product", value: true },
];

const availableInk = (item: Counts): Ink => (item.availableCartons > 0 ? "success" : "quiet");

export function cartonFigures(item: Counts, withReserved = false): Figure[] {
  const reserved: Figure = {
    label: "Reserved",
    value: showCount(item.reservedCartons),
    ink: item.reservedCartons > 0 ? "warning" : "quiet",
  };
  return [
    { label: "Available", value: showCount(item.availableCartons), ink: availableInk(item) },
    ...(withReserved ? [reserved] : []),
    { label: "Dispatched", value: showCount(item.dispatchedCartons) },
    { label: "Total", value: showCount(item.totalCartons) },
  ];
}

export function expiryWords(batch: Batch): string {
  return batch.expiryDate
    ? `${hasExpired(batch, localDay()) ? "Expired" : "Expires"} ${showDay(batch.expiryDate)}`
    : "";
}

export function StockPill({
  batch,
}: {
  batch: Pick<Batch, "availableCartons"> & Partial<Batch>;
}): ReactNode {
  if (batch.shortfallCartons)
    return <Pill tone="danger" label={`${showCount(batch.shortfallCartons)} short`} />;
  return batch.availableCartons > 0 ? (
    <Pill tone="success" label="In stock" />
  ) : (
    <Pill tone="quiet" label="Out of stock" />
  );
}

function StockCard({
  item,
  onPress,
  title,
  caption,
  detail,
}: EntryProps<Counts> & Record<"title" | "caption" | "detail", string>): ReactNode {
  const isInStock = item.availableCartons > 0;
  return (
    <Panel onPress={onPress}>
      <Headline
        icon="cube-outline"
        tone={isInStock ? "info" : "quiet"}
        title={title}
        caption={caption}
        aside={!isInStock && <StockPill batch={item} />}
        chevron={isInStock}
      >
        <Words size={12} ink="quiet">
          {detail}
          {item.reservedCartons > 0 && (
            <Words
              size={12}
              ink="warning"
            >{` · ${showCount(item.reservedCartons)}\u00a0reserved`}</Words>
          )}
        </Words>
      </Headline>
      <FigureStrip figures={cartonFigures(item)} />
    </Panel>
  );
}

export function BatchEntry({ item, onPress }: EntryProps<Batch>): ReactNode {
  return (
    <StockCard
      item={item}
      onPress={onPress}
      title={item.productName}
      caption={dotted(item.company, showLot(item.lotNumber))}
      detail={dotted(
        `Inward ${showDay(item.inwardDate)}`,
        expiryWords(item).replace(/ /g, "\u00a0")
      )}
    />
  );
}

export function ProductEntry({ item, onPress }: EntryProps<ProductTotals>): ReactNode {
  const sku = item.sku === item.name ? "" : item.sku;
  return (
    <StockCard
      item={item}
      onPress={onPress}
      title={item.name}
      caption={sku}
      detail={counted(item.batchCount, "batch", "batches")}
    />
  );
}

const COUNT_COLUMNS: ColumnSpec<Counts>[] = [
  { title: "Reserved", flex: 1, numeric: true, text: (item) => showCount(item.reservedCartons) },
  {
    title: "Dispatched",
    flex: 1,
    numeric: true,
    text: (item) => showCount(item.dispatchedCartons),
  },
  { title: "Total", flex: 1, numeric: true, text: (item) => showCount(item.totalCartons) },
];
const AVAILABLE_COLUMN: ColumnSpec<Counts> = {
  title: "Available",
  flex: 1,
  numeric: true,
  strong: true,
  text: (item) => showCount(item.availableCartons),
  ink: availableInk,
};

export const BATCH_COLUMNS: ColumnSpec<Batch>[] = [
  {
    title: "Product",
    flex: 2.7,
    strong: true,
    text: (batch) => batch.productName,
    caption: (batch) => batch.company,
  },
  {
    title: "Batch / lot",
    flex: 1.9,
    text: (batch) => batch.lotNumber || "–",
    caption: expiryWords,
  },
  { title: "Inward", flex: 1.4, text: (batch) => showDay(batch.inwardDate) },
  {
    ...AVAILABLE_COLUMN,
    caption: (batch) =>
      batch.shortfallCartons ? `${showCount(batch.shortfallCartons)} short` : "",
  },
  ...COUNT_COLUMNS,
];

export const PRODUCT_COLUMNS: ColumnSpec<ProductTotals>[] = [
  { title: "Product", flex: 2.6, strong: true, text: (product) => product.name },
  { title: "SKU", flex: 1.8, text: (product) => product.sku },
  { title: "Batches", flex: 0.8, numeric: true, text: (product) => showCount(product.batchCount) },
  AVAILABLE_COLUMN,
  ...COUNT_COLUMNS,
];
