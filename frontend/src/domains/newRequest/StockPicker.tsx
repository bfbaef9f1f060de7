import type { Batch, Day, ProductTotals } from "@lotbay/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { BigNoteProps } from "@/components/BigNote";
import { ConnectionStrip } from "@/components/ConnectionStrip";
import { ItemRow } from "@/components/ItemRow";
import { byId, LongList, type EntryProps } from "@/components/LongList";
import { SearchBox } from "@/components/SearchBox";
import { Sheet } from "@/components/Sheet";
import { ViewSwitch } from "@/components/ViewSwitch";
import { Words } from "@/components/Words";
import { STOCK_VIEWS } from "@/domains/inventory/stockEntries";
import { useLiveList } from "@/hooks/useLiveQuery";
import type { SheetState } from "@/hooks/useSheet";
import { useUserApi } from "@/services/apiContext";
import { showCount } from "@/services/wording";
import { space } from "@/theme/scales";
import type { DraftLine } from "./draft";
import { lotCaption } from "./LineCard";
import { ProposalStep, type ChosenProduct } from "./ProposalStep";

/** Where the picker stands: on its list of batches or of products, or on one product's quantity. */
export interface PickerStep {
  byProduct: boolean;
  product?: ChosenProduct;
}

interface StockPickerProps extends SheetState {
  step: PickerStep;
  dispatchDate: Day;
  otherLines: DraftLine[];
  onStep(step: PickerStep): void;
  /** A line has no quantity when only its batch was chosen. */
  onPick(lines: DraftLine[]): void;
}

function Available({ cartons }: { cartons: number }): ReactNode {
  return (
    <View>
      <Words weight="bold" ink="success" align="right" tabular>
        {showCount(cartons)}
      </Words>
      <Words size={12} ink="quiet" align="right">
        available
      </Words>
    </View>
  );
}

function BatchChoice({ item, onPress }: EntryProps<Batch>): ReactNode {
  return (
    <ItemRow
      title={item.productName}
      caption={lotCaption(item)}
      aside={<Available cartons={item.availableCartons} />}
      onPress={onPress}
    />
  );
}

function ProductChoice({ item, onPress }: EntryProps<ProductTotals>): ReactNode {
  return (
    <ItemRow
      title={item.name}
      caption={item.sku === item.name ? "" : item.sku}
      aside={<Available cartons={item.availableCartons} />}
      onPress={onPress}
    />
  );
}

function StockChoices({ step: { byProduct }, onStep, onPick }: StockPickerProps): ReactNode {
  const api = useUserApi();
  const [search, setSearch] = useState("");
  const batches = useLiveList(
    "batches",
    api.listBatches,
    { search, stock: "in", order: "oldest" },
    !byProduct
  );
  const products = useLiveList("products", api.listProducts, { search, stock: "in" }, byProduct);
  const whenEmpty: BigNoteProps = {
    icon: "file-tray-outline",
    title: search ? "Nothing in stock matches." : "Nothing is in stock.",
  };
  const shared = { look: "bare", idOf: byId, isSearch: search !== "", whenEmpty } as const;

  return (
    <>
      <ViewSwitch
        views={STOCK_VIEWS}
        chosen={byProduct}
        onChoose={(value) => onStep({ byProduct: value })}
      />
      <ConnectionStrip live={byProduct ? products : batches} />
      <View style={styles.search}>
        <SearchBox
          label={byProduct ? "Search product" : "Search product or batch"}
          search={search}
          onSearch={setSearch}
        />
      </View>
      {byProduct ? (
        <LongList
          key="products"
          {...shared}
          list={products}
          Entry={ProductChoice}
          onOpen={(product) => onStep({ byProduct, product })}
        />
      ) : (
        <LongList
          key="batches"
          {...shared}
          list={batches}
          Entry={BatchChoice}
          onOpen={({ id }) => onPick([{ batchId: id, quantity: "" }])}
        />
      )}
    </>
  );
}

export function StockPicker(props: StockPickerProps): ReactNode {
  const {
    isOpen,
    onClose,
    step: { product },
  } = props;
  return (
    <Sheet
      tall
      isOpen={isOpen}
      onClose={onClose}
      title={product ? (product.name ?? "How many cartons?") : "What to ship"}
    >
      {product ? <ProposalStep {...props} product={product} /> : <StockChoices {...props} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
