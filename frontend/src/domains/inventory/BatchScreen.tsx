import { cartonsWord, daysBetween, hasExpired, type Batch } from "@lotbay/contract";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { WhenLoaded } from "@/components/Awaiting";
import { Row } from "@/components/Box";
import { Callout } from "@/components/Callout";
import { FactsPanel } from "@/components/FactsPanel";
import { FigureStrip, LeadFigure } from "@/components/FigureStrip";
import { Footer } from "@/components/Frame";
import { ItemRow } from "@/components/ItemRow";
import { Page, PageBody } from "@/components/Page";
import { Panel, RowsPanel } from "@/components/Panel";
import { SectionLabel } from "@/components/Words";
import { RelatedRequests } from "@/domains/requests/RelatedRequests";
import { startRequest } from "@/routing/navigation";
import {
  counted,
  dotted,
  localDay,
  showCartons,
  showCount,
  showDay,
  showLot,
} from "@/services/wording";
import { usePalette } from "@/theme/palette";
import { corner } from "@/theme/scales";
import { cartonFigures, StockPill } from "./stockEntries";
import { useBatch } from "./useBatch";

function ShareBar({ batch }: { batch: Batch }): ReactNode {
  const { success, warning, inputEdge } = usePalette();
  const shares = [
    { flexGrow: batch.availableCartons, backgroundColor: success },
    { flexGrow: batch.reservedCartons - batch.shortfallCartons, backgroundColor: warning },
    { flexGrow: batch.dispatchedCartons, backgroundColor: inputEdge },
  ];
  return (
    <View aria-hidden style={styles.bar}>
      {shares.map(
        (share) => share.flexGrow > 0 && <View key={share.backgroundColor} style={share} />
      )}
    </View>
  );
}

function BatchFacts({ batch }: { batch: Batch }): ReactNode {
  const age = daysBetween(batch.inwardDate, localDay());
  return (
    <>
      <Panel>
        <Row spread wrap gap="sm">
          <LeadFigure
            value={showCount(batch.availableCartons)}
            label={`${cartonsWord(batch.availableCartons)} available of ${showCount(batch.totalCartons)}`}
          />
          <StockPill batch={batch} />
        </Row>
        {batch.totalCartons > 0 && <ShareBar batch={batch} />}
        <FigureStrip figures={cartonFigures(batch, true)} />
      </Panel>
      {batch.shortfallCartons > 0 && (
        <Callout
          tone="danger"
          title={`Short by ${showCartons(batch.shortfallCartons)}`}
          text="The warehouse counted fewer cartons than your open requests reserve. It has been told, and nothing has been cancelled."
        />
      )}
      <FactsPanel
        facts={{
          Product: batch.productName,
          Company: batch.company,
          SKU: batch.sku !== batch.productName && batch.sku,
          "Batch / lot": batch.lotNumber,
          "Inward date": dotted(showDay(batch.inwardDate), age > 0 && `${counted(age, "day")} ago`),
          "Expiry date":
            batch.expiryDate &&
            dotted(showDay(batch.expiryDate), hasExpired(batch, localDay()) && "Expired"),
        }}
      />
      <SectionLabel>Requests for this batch</SectionLabel>
      <RelatedRequests batchId={batch.id} />
      <RowsPanel>
        <ItemRow
          icon="swap-vertical"
          title="Stock movements"
          chevron
          onPress={() => router.push(`/batches/${batch.id}/movements`)}
        />
      </RowsPanel>
    </>
  );
}

export function BatchDetail({ id }: { id: string }): ReactNode {
  const live = useBatch(id);
  const batch = live.data;
  return (
    <Page
      kind="detail"
      title={batch?.productName ?? "Batch"}
      subtitle={batch && showLot(batch.lotNumber)}
      live={live}
    >
      <PageBody>
        <WhenLoaded live={live} outline={["figure", "rows"]}>
          {(data) => <BatchFacts batch={data} />}
        </WhenLoaded>
      </PageBody>
      {batch && (
        <Footer>
          <ActionButton
            grow
            label="Request shipment"
            icon="paper-plane-outline"
            disabled={batch.availableCartons === 0}
            onPress={() => startRequest({ batch: id })}
          />
        </Footer>
      )}
    </Page>
  );
}

export function BatchScreen(): ReactNode {
  return <BatchDetail id={useLocalSearchParams<{ id: string }>().id} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 2, height: 10, borderRadius: corner.pill, overflow: "hidden" },
});
