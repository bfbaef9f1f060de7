import { REQUEST_STATUSES, type ActivityEvent, type Dashboard } from "@lotbay/contract";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/Box";
import { LeadFigure } from "@/components/FigureStrip";
import { GradientTile } from "@/components/GradientTile";
import { IconDisc } from "@/components/Icon";
import { ItemRow } from "@/components/ItemRow";
import { Panel, RowsPanel } from "@/components/Panel";
import { Pill } from "@/components/Pill";
import { Tappable } from "@/components/Tappable";
import { Words } from "@/components/Words";
import { showInventory } from "@/domains/inventory/showInventory";
import { showRequestsWith } from "@/domains/requests/entrances";
import { STATUS_LOOKS } from "@/domains/requests/requestStatus";
import { counted, dotted, showAgo, showCartons, showCount } from "@/services/wording";
import { corner, space } from "@/theme/scales";

interface CardProps {
  dashboard: Dashboard;
}

export function StockFigures({ dashboard }: CardProps): ReactNode {
  const figures = [
    {
      label: "Available cartons",
      count: dashboard.availableCartons,
      icon: "cube",
      gradient: "sea",
      filter: { stock: "in" },
    },
    {
      label: "Products",
      count: dashboard.productCount,
      icon: "pricetags",
      gradient: "dusk",
      filter: { byProduct: true },
    },
  ] as const;
  return (
    <Row wrap>
      {figures.map(({ label, count, icon, gradient, filter }) => (
        <View key={label} style={styles.figure}>
          <Panel
            style={styles.figureCard}
            innerStyle={styles.figureContent}
            onPress={() => showInventory(filter)}
          >
            <GradientTile gradient={gradient} size={40} content={{ icon }} />
            <LeadFigure label={label} value={showCount(count)} />
          </Panel>
        </View>
      ))}
    </Row>
  );
}

export function StatusCounts({ dashboard: { requestCounts } }: CardProps): ReactNode {
  return (
    <Panel innerStyle={styles.counts}>
      {REQUEST_STATUSES.map((status) => {
        const { label, icon, tone } = STATUS_LOOKS[status];
        return (
          <Tappable key={status} style={styles.count} onPress={() => showRequestsWith(status)}>
            <IconDisc name={icon} tone={tone} />
            <Words size={18} weight="bold" style={styles.countValue}>
              {showCount(requestCounts[status])}
            </Words>
            <Words size={12} ink="quiet">
              {label}
            </Words>
          </Tappable>
        );
      })}
    </Panel>
  );
}

export function MonthEndLinks({
  dashboard: { invoiceCount, unpaidInvoiceCount },
}: CardProps): ReactNode {
  return (
    <RowsPanel>
      <ItemRow
        icon="receipt-outline"
        title={counted(invoiceCount, "invoice")}
        aside={
          <Pill
            tone={unpaidInvoiceCount > 0 ? "warning" : "quiet"}
            label={`${showCount(unpaidInvoiceCount)} unpaid`}
          />
        }
        chevron
        onPress={() => router.push("/invoices")}
      />
      <ItemRow
        icon="document-text-outline"
        title="Stock statement"
        chevron
        onPress={() => router.push("/statement")}
      />
    </RowsPanel>
  );
}

function eventTitle({ type, quantity, dispatchedQuantity }: ActivityEvent): string {
  if (type === "created") return `Requested ${showCartons(quantity)}`;
  if (type !== "dispatched") return STATUS_LOOKS[type].label;
  return dispatchedQuantity === quantity
    ? `Dispatched ${showCartons(quantity)}`
    : `Dispatched ${showCount(dispatchedQuantity ?? 0)} of ${showCount(quantity)}`;
}

export function LatestEvents({ dashboard: { events } }: CardProps): ReactNode {
  return (
    <RowsPanel>
      {events.length === 0 && (
        <ItemRow
          icon="pulse-outline"
          tone="quiet"
          title="No activity yet"
          caption="Your requests, and the warehouse's answers, will show here."
        />
      )}
      {events.map((event) => {
        const { icon, tone } = STATUS_LOOKS[event.type === "created" ? "pending" : event.type];
        return (
          <ItemRow
            key={event.id}
            icon={icon}
            tone={tone}
            title={eventTitle(event)}
            caption={dotted(event.dispatchId, event.productName)}
            aside={
              <Words size={12} ink="quiet">
                {showAgo(event.at)}
              </Words>
            }
            onPress={() => router.push(`/requests/${event.requestId}`)}
          />
        );
      })}
    </RowsPanel>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: "47%", maxWidth: "100%" },
  figureCard: { borderRadius: corner.figure },
  figureContent: { gap: space.sm, paddingVertical: space.lg },
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: 0, paddingHorizontal: space.xs },
  count: {
    flexGrow: 1,
    minWidth: "19%",
    alignItems: "center",
    paddingHorizontal: 2,
    borderRadius: corner.control,
  },
  countValue: { marginTop: 2 },
});
