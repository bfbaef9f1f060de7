import { router } from "expo-router";
import type { ReactNode } from "react";
import type { BigNoteProps } from "@/components/BigNote";
import { exportAction, ExportSheet } from "@/components/ExportSheet";
import { ListAndDetail, useSelection } from "@/components/ListAndDetail";
import { byId, LongList } from "@/components/LongList";
import { Page } from "@/components/Page";
import { ViewSwitch } from "@/components/ViewSwitch";
import { NO_STOCK_YET, stockAsOf, useDashboard } from "@/domains/dashboard/useDashboard";
import { useIsWide } from "@/hooks/useIsWide";
import { useLiveList } from "@/hooks/useLiveQuery";
import { useSheet } from "@/hooks/useSheet";
import { useUserApi } from "@/services/apiContext";
import { localDay } from "@/services/wording";
import { changeFilter, NO_FILTERS, useListFilters, type ListFilters } from "@/store/filters";
import { BatchDetail } from "./BatchScreen";
import { InventoryToolbar } from "./InventoryToolbar";
import {
  BATCH_COLUMNS,
  BatchEntry,
  PRODUCT_COLUMNS,
  ProductEntry,
  STOCK_VIEWS,
} from "./stockEntries";

const openProduct = ({ id }: { id: string }): void => router.push(`/products/${id}`);

function emptyNote(
  { search, stock, range, byProduct }: ListFilters["inventory"],
  productCount?: number
): BigNoteProps {
  const note = {
    icon: "file-tray-outline",
    title: byProduct ? "No products match." : "No batches match.",
  } as const;
  const isFiltered = Boolean(search || stock || range.from || range.to);
  if (!isFiltered || productCount === 0) return { ...note, text: NO_STOCK_YET };
  return {
    ...note,
    text: search
      ? `Try another product or ${byProduct ? "SKU" : "lot number"}.`
      : "Try other filters.",
    step: {
      label: "Clear filters",
      onPress: () => changeFilter("inventory", { ...NO_FILTERS.inventory, byProduct }),
    },
  };
}

export function InventoryScreen(): ReactNode {
  const api = useUserApi();
  const filters = useListFilters((all) => all.inventory);
  const { search, stock, range, byProduct } = filters;
  const query = { search, stock, ...range };
  const batches = useLiveList("batches", api.listBatches, query, !byProduct);
  const products = useLiveList("products", api.listProducts, { search, stock }, byProduct);
  const dashboard = useDashboard().data;
  const { openId, open, fitsTable } = useSelection("/batches");
  const [exportSheet, openExport] = useSheet();
  const shared = {
    look: "cards",
    idOf: byId,
    isSearch: search !== "",
    whenEmpty: emptyNote(filters, dashboard?.productCount),
  } as const;

  return (
    <ListAndDetail detail={openId && <BatchDetail key={openId} id={openId} />}>
      <Page
        kind="tab"
        title="Inventory"
        subtitle={stockAsOf(dashboard)}
        live={byProduct ? products : batches}
        actions={[exportAction(openExport)]}
      >
        <ViewSwitch
          underHeading={useIsWide()}
          views={STOCK_VIEWS}
          chosen={byProduct}
          onChoose={(value) => changeFilter("inventory", { byProduct: value, range: {} })}
        />
        <InventoryToolbar />
        {byProduct ? (
          <LongList
            key="products"
            {...shared}
            list={products}
            Entry={ProductEntry}
            columns={fitsTable && PRODUCT_COLUMNS}
            onOpen={openProduct}
          />
        ) : (
          <LongList
            key="batches"
            {...shared}
            list={batches}
            Entry={BatchEntry}
            columns={fitsTable && BATCH_COLUMNS}
            openId={openId}
            onOpen={open}
          />
        )}
        <ExportSheet
          {...exportSheet}
          title="Export these batches"
          route="batches"
          query={query}
          fileName={`lotbay-inventory-${localDay()}`}
        />
      </Page>
    </ListAndDetail>
  );
}
