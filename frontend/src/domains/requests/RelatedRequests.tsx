import { cartonsWord } from "@lotbay/contract";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Awaiting } from "@/components/Awaiting";
import { ItemRow } from "@/components/ItemRow";
import { RowsPanel } from "@/components/Panel";
import { useLiveList } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";
import { dotted, showLot } from "@/services/wording";
import { useIsReachable } from "@/store/connection";
import { cartonsOf, RequestPill } from "./requestEntries";

/** The requests on one batch, or the other lines of one group. */
export function RelatedRequests({
  exceptId,
  ...relation
}: {
  batchId?: string;
  groupId?: string;
  exceptId?: string;
}): ReactNode {
  const list = useLiveList("relatedRequests", useUserApi().listRequests, {
    ...relation,
    limit: 10,
  });
  const isReachable = useIsReachable();
  if (!list.data && isReachable) return <Awaiting live={list} outline={["rows"]} />;

  return (
    <RowsPanel>
      {!list.data && (
        <ItemRow icon="cloud-offline-outline" tone="quiet" title="Not available offline" />
      )}
      {list.data?.items.length === 0 && (
        <ItemRow icon="paper-plane-outline" tone="quiet" title="No requests yet" />
      )}
      {list.items
        .filter(({ id }) => id !== exceptId)
        .map((request) => (
          <ItemRow
            key={request.id}
            title={`${cartonsOf(request)} ${cartonsWord(request.quantity)}`}
            caption={
              relation.groupId
                ? dotted(request.dispatchId, request.productName, showLot(request.lotNumber))
                : dotted(request.dispatchId, request.buyerName)
            }
            aside={<RequestPill request={request} />}
            onPress={() => router.push(`/requests/${request.id}`)}
          />
        ))}
      {list.hasMore && (
        <ActionButton
          look="link"
          label="Show more"
          busy={list.isLoadingMore}
          disabled={!isReachable}
          onPress={list.loadMore}
        />
      )}
    </RowsPanel>
  );
}
