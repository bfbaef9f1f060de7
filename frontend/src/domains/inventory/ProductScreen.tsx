import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Footer } from "@/components/Frame";
import { byId, LongList } from "@/components/LongList";
import { Page } from "@/components/Page";
import { SectionLabel } from "@/components/Words";
import { useLiveList } from "@/hooks/useLiveQuery";
import { startRequest } from "@/routing/navigation";
import { useUserApi } from "@/services/apiContext";
import { BatchEntry } from "./stockEntries";

const openBatch = ({ id }: { id: string }): void => router.push(`/batches/${id}`);

export function ProductScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useLiveList("productBatches", useUserApi().listBatches, { productId: id });
  const [newest] = list.items;
  const hasNone = !list.hasMore && list.items.every((batch) => batch.availableCartons === 0);

  return (
    <Page
      kind="detail"
      title={newest?.productName ?? "Product"}
      subtitle={newest?.sku === newest?.productName ? undefined : newest?.sku}
      live={list}
    >
      <LongList
        narrow
        look="cards"
        list={list}
        idOf={byId}
        Entry={BatchEntry}
        onOpen={openBatch}
        header={<SectionLabel>Batches, newest first</SectionLabel>}
        whenEmpty={{ icon: "file-tray-outline", title: "This product has no batches." }}
      />
      {newest && (
        <Footer>
          <ActionButton
            grow
            label="Request this product"
            icon="paper-plane-outline"
            disabled={hasNone}
            onPress={() => startRequest({ product: id })}
          />
        </Footer>
      )}
    </Page>
  );
}
