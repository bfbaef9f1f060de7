import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { WhenLoaded } from "@/components/Awaiting";
import { Column } from "@/components/Box";
import { Callout } from "@/components/Callout";
import { Page, PageBody } from "@/components/Page";
import { SectionLabel } from "@/components/Words";
import { useAccount } from "@/domains/profile/useAccount";
import { NEW_REQUEST_ACTION } from "@/domains/requests/entrances";
import { useIsWide } from "@/hooks/useIsWide";
import { space } from "@/theme/scales";
import { LatestEvents, MonthEndLinks, StatusCounts, StockFigures } from "./DashboardCards";
import { NO_STOCK_YET, stockAsOf, useDashboard } from "./useDashboard";

export function DashboardScreen(): ReactNode {
  const live = useDashboard();
  const isWide = useIsWide();
  return (
    <Page
      kind="tab"
      title="Dashboard"
      subtitle={useAccount().data?.companyName}
      live={live}
      actions={[NEW_REQUEST_ACTION]}
    >
      <PageBody underHeading={{ maxWidth: 1_280 }}>
        <WhenLoaded live={live} outline={["figure", "card", "rows"]}>
          {(dashboard) => (
            <Column gap="md" style={isWide && styles.sideBySide}>
              <Column gap="md" fill={isWide}>
                <SectionLabel>{stockAsOf(dashboard) ?? "Stock"}</SectionLabel>
                {dashboard.productCount === 0 && (
                  <Callout tone="info" icon="file-tray-outline" text={NO_STOCK_YET} />
                )}
                <StockFigures dashboard={dashboard} />
                <SectionLabel>Shipment requests</SectionLabel>
                <StatusCounts dashboard={dashboard} />
                <MonthEndLinks dashboard={dashboard} />
              </Column>
              <Column gap="md" fill={isWide}>
                <SectionLabel>Recent activity</SectionLabel>
                <LatestEvents dashboard={dashboard} />
              </Column>
            </Column>
          )}
        </WhenLoaded>
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: "row", gap: space.xl } });
