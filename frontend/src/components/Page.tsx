import { useContext, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import type { Live } from "@/hooks/useLiveQuery";
import { usePullControl, useRefresh } from "@/hooks/useRefresh";
import { inBrowser } from "@/platform/window";
import { goBack } from "@/routing/navigation";
import { space } from "@/theme/scales";
import { ActionButton, GlyphButton } from "./ActionButton";
import { BrandMark } from "./BrandMark";
import { ConnectionStrip } from "./ConnectionStrip";
import { Frame, PaneContext, ScrollBody } from "./Frame";
import type { Glyph } from "./Icon";
import { TopBar } from "./TopBar";

export interface PageAction {
  label: string;
  icon: Glyph;
  size?: number;
  /** Left out where the sidebar already offers it. */
  inSidebar?: boolean;
  onPress(): void;
}

interface PageProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab, a place that only the sidebar lists, something opened from one of those, or a form. */
  kind: "tab" | "section" | "detail" | "form";
  live?: Live<unknown>;
  offlineConsequence?: string;
  actions?: PageAction[];
}

/** A signed-in screen: its header, and the strip that says when it is out of date. */
export function Page({
  title,
  subtitle,
  kind,
  live,
  offlineConsequence,
  actions = [],
  children,
}: PageProps): ReactNode {
  const closePane = useContext(PaneContext);
  const refresh = useRefresh();
  const isWide = useIsWide();
  const isBesideList = isWide && closePane !== null;
  const asPageHeading = isWide && (kind === "tab" || kind === "section");

  const closes = closePane !== null || kind === "form";
  const leading =
    kind === "tab" ? (
      <View style={styles.mark}>
        <BrandMark size={34} />
      </View>
    ) : (
      <GlyphButton
        label={closes ? "Close" : "Back"}
        icon={closes ? "close" : "arrow-back"}
        ink="text"
        size={24}
        onPress={closePane ?? goBack}
      />
    );

  return (
    <Frame title={title}>
      <TopBar title={title} subtitle={subtitle} leading={leading} asPageHeading={asPageHeading}>
        {inBrowser && live && !isBesideList && (
          <GlyphButton
            label="Refresh"
            icon="refresh-outline"
            ink="quiet"
            size={20}
            busy={refresh.isBusy}
            onPress={refresh.run}
          />
        )}
        {actions.map(({ inSidebar, ...action }) =>
          asPageHeading ? (
            !inSidebar && <ActionButton key={action.label} look="outlined" {...action} />
          ) : (
            <GlyphButton key={action.label} {...action} />
          )
        )}
      </TopBar>
      <ConnectionStrip live={live} consequence={offlineConsequence} inset={asPageHeading} />
      {children}
    </Frame>
  );
}

/** A page's scrolling content, with pull to refresh. `underHeading` lines it up with a wide page's title. */
export function PageBody({
  children,
  underHeading,
}: PropsWithChildren<{ underHeading?: { maxWidth: number } }>): ReactNode {
  const lined = useIsWide() && underHeading;
  return (
    <ScrollBody
      refreshControl={usePullControl()}
      contentContainerStyle={lined && [styles.lined, lined]}
    >
      {children}
    </ScrollBody>
  );
}

/** Search and filters, which stay in place above a list. */
export function Toolbar({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.toolbarRoom}
      contentContainerStyle={[styles.toolbar, useIsWide() && styles.wideToolbar]}
    >
      {children}
    </ScrollView>
  );
}

/** The part of a toolbar that takes a whole line on a phone, and the spare room on a wide screen. */
export function ToolbarStretch({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.stretch}>{children}</View>;
}

const styles = StyleSheet.create({
  mark: { paddingLeft: space.sm },
  lined: { alignSelf: "flex-start", paddingHorizontal: space.xl },
  // With very large text the toolbar scrolls, so that the list keeps most of the screen.
  toolbarRoom: { flexGrow: 0, flexShrink: 0, maxHeight: "35%" },
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    rowGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: 6,
  },
  wideToolbar: { paddingHorizontal: space.xl },
  stretch: { flexGrow: 1, flexBasis: 280 },
});
