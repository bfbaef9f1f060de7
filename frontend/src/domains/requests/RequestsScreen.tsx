import {
  FINAL_STATUSES,
  OPEN_STATUSES,
  type RequestStatus,
  type ShipmentRequest,
} from "@lotbay/contract";
import type { ReactNode } from "react";
import type { BigNoteProps } from "@/components/BigNote";
import { exportAction, ExportSheet } from "@/components/ExportSheet";
import { ListAndDetail, useSelection } from "@/components/ListAndDetail";
import { byId, LongList } from "@/components/LongList";
import { Page } from "@/components/Page";
import { useDashboard } from "@/domains/dashboard/useDashboard";
import { useLiveList, type LiveList } from "@/hooks/useLiveQuery";
import { useSheet } from "@/hooks/useSheet";
import { startRequest } from "@/routing/navigation";
import { useUserApi } from "@/services/apiContext";
import type { RequestQuery } from "@/services/lotbayApi";
import { localDay, showCount } from "@/services/wording";
import { changeFilter, NO_FILTERS, useListFilters } from "@/store/filters";
import { NEW_REQUEST_ACTION } from "./entrances";
import { REQUEST_COLUMNS, RequestEntry } from "./requestEntries";
import { RequestDetail } from "./RequestScreen";
import { RequestsToolbar, showTab, TAB_NAMES, type RequestsTab } from "./RequestsToolbar";

const TAB_STATUSES: Record<RequestsTab, readonly RequestStatus[]> = {
  ongoing: OPEN_STATUSES,
  past: FINAL_STATUSES,
};

/** Under a search or dates both tabs load, so that each can say how many matches it has. */
function useTab(tab: RequestsTab): {
  list: LiveList<ShipmentRequest>;
  query: RequestQuery;
  count?: string;
} {
  const { search, range, ...filters } = useListFilters((all) => all.requests);
  const isShown = filters.tab === tab;
  const isNarrowed = Boolean(search || range.from || range.to);
  const statuses = isShown && filters.status ? [filters.status] : TAB_STATUSES[tab];
  const query = { search, ...range, status: statuses.join(",") };
  const list = useLiveList("requests", useUserApi().listRequests, query, isShown || isNarrowed);

  const totals = useDashboard().data?.requestCounts;
  const count = isNarrowed
    ? list.data && `${showCount(list.items.length)}${list.hasMore ? "+" : ""}`
    : totals && showCount(statuses.reduce((sum, status) => sum + totals[status], 0));
  return { list, query, count };
}

export function RequestsScreen(): ReactNode {
  const { tab, search, status, range } = useListFilters((all) => all.requests);
  const tabs = { ongoing: useTab("ongoing"), past: useTab("past") };
  const { list, query } = tabs[tab];
  const { openId, open, fitsTable } = useSelection("/requests");
  const [exportSheet, openExport] = useSheet();

  function emptyNote(): Omit<BigNoteProps, "icon"> {
    const other = tab === "past" ? "ongoing" : "past";
    if (search && tabs[other].list.items.length > 0) {
      const step = {
        label: `Show ${TAB_NAMES[other]} (${tabs[other].count})`,
        onPress: () => showTab(other),
      };
      return {
        title: `No ${tab} requests match.`,
        text: `There are matches under ${TAB_NAMES[other]}.`,
        step,
      };
    }
    if (search || status || range.from || range.to) {
      const step = {
        label: "Clear filters",
        onPress: () => changeFilter("requests", { ...NO_FILTERS.requests, tab }),
      };
      return { title: "No requests match.", text: "Try another search or other filters.", step };
    }
    return tab === "past"
      ? {
          title: "No past requests yet.",
          text: "Dispatched, rejected and cancelled requests are kept here.",
        }
      : {
          title: "No ongoing requests.",
          text: "Ask for a shipment, and follow it here.",
          step: { label: "Request a shipment", onPress: startRequest },
        };
  }

  return (
    <ListAndDetail detail={openId && <RequestDetail key={openId} id={openId} />}>
      <Page
        kind="tab"
        title="Requests"
        live={list}
        actions={[exportAction(openExport), NEW_REQUEST_ACTION]}
      >
        <RequestsToolbar counts={{ ongoing: tabs.ongoing.count, past: tabs.past.count }} />
        <LongList
          look="cards"
          list={list}
          idOf={byId}
          Entry={RequestEntry}
          columns={fitsTable && REQUEST_COLUMNS}
          openId={openId}
          onOpen={open}
          isSearch={search !== ""}
          whenEmpty={{ icon: "paper-plane-outline", ...emptyNote() }}
        />
        <ExportSheet
          {...exportSheet}
          title="Export these requests"
          route="requests"
          query={query}
          fileName={`lotbay-requests-${localDay()}`}
        />
      </Page>
    </ListAndDetail>
  );
}
