import type { Movement, MovementKind } from "@lotbay/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Glyph } from "@/components/Icon";
import { ItemRow } from "@/components/ItemRow";
import { byId, LongList, type EntryProps } from "@/components/LongList";
import { Page } from "@/components/Page";
import { Words } from "@/components/Words";
import { useLiveList } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";
import { dotted, showChange, showCount, showLot, showMoment } from "@/services/wording";
import type { Tone } from "@/theme/palette";
import { useBatch } from "./useBatch";

const KINDS: Record<MovementKind, { title: string; icon: Glyph; tone: Tone }> = {
  received: { title: "Received", icon: "download-outline", tone: "success" },
  dispatched: { title: "Dispatched", icon: "paper-plane-outline", tone: "info" },
  dispatched_outside: { title: "Dispatched outside Lotbay", icon: "exit-outline", tone: "quiet" },
  corrected: { title: "Corrected by the warehouse", icon: "create-outline", tone: "warning" },
};

const openRequest = ({ requestId }: Movement): void => router.push(`/requests/${requestId}`);

function MovementEntry({ item, onPress }: EntryProps<Movement>): ReactNode {
  return (
    <ItemRow
      {...KINDS[item.kind]}
      caption={showMoment(item.at)}
      onPress={item.requestId ? onPress : undefined}
      aside={
        <View>
          <Words weight="bold" ink={item.cartons > 0 ? "success" : "text"} align="right" tabular>
            {showChange(item.cartons)}
          </Words>
          <Words size={12} ink="quiet" align="right" tabular>
            Balance {showCount(item.balance)}
          </Words>
        </View>
      }
    >
      {item.dispatchId && (
        <Words size={12} weight="semibold" ink="primary">
          {item.dispatchId}
        </Words>
      )}
    </ItemRow>
  );
}

export function MovementsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const batch = useBatch(id).data;
  const list = useLiveList("movements", useUserApi().listMovements, { batchId: id });
  return (
    <Page
      kind="detail"
      title="Stock movements"
      subtitle={batch && dotted(batch.productName, showLot(batch.lotNumber))}
      live={list}
    >
      <LongList
        narrow
        look="rows"
        list={list}
        idOf={byId}
        Entry={MovementEntry}
        onOpen={openRequest}
        header={
          <Words size={12} ink="quiet">
            The balance is cartons on hand, reserved ones included.
          </Words>
        }
        whenEmpty={{ icon: "swap-vertical", title: "No cartons have moved yet." }}
      />
    </Page>
  );
}
