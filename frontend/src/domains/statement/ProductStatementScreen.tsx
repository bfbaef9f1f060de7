import type { BatchBalance } from "@lotbay/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LongList, type EntryProps } from "@/components/LongList";
import { Page } from "@/components/Page";
import { SectionLabel } from "@/components/Words";
import { useLiveList } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";
import { showDay, showLot, showRange } from "@/services/wording";
import { BalanceRow, BalanceSummary } from "./BalanceParts";
import { usePeriod } from "./usePeriod";

const byBatchId = ({ batchId }: BatchBalance): string => batchId;
const openMovements = ({ batchId }: BatchBalance): void =>
  router.push(`/batches/${batchId}/movements`);

function BatchBalanceEntry({ item, onPress }: EntryProps<BatchBalance>): ReactNode {
  return <BalanceRow title={showLot(item.lotNumber)} balance={item} onPress={onPress} />;
}

export function ProductStatementScreen(): ReactNode {
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const { period, today } = usePeriod();
  const list = useLiveList("statement", useUserApi().listBatchBalances, { ...period, productId });
  const summary = list.data;

  return (
    <Page
      kind="detail"
      title={list.items[0]?.productName ?? "Stock statement"}
      subtitle={showRange(summary ?? period, showDay)}
      live={list}
    >
      <LongList
        narrow
        look="rows"
        list={list}
        idOf={byBatchId}
        Entry={BatchBalanceEntry}
        onOpen={openMovements}
        header={
          summary && (
            <>
              <BalanceSummary summary={summary} asked={period} today={today} />
              <SectionLabel>By batch</SectionLabel>
            </>
          )
        }
        whenEmpty={{
          icon: "document-text-outline",
          title: "No stock of this product in this period.",
        }}
      />
    </Page>
  );
}
