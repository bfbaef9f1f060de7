import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { Words } from "@/components/Words";
import { useIsWide } from "@/hooks/useIsWide";
import { paletteStyles } from "@/theme/palette";
import { corner, space } from "@/theme/scales";
import { goToTab } from "./navigation";
import { placeOf, TABS } from "./places";

function TabStrip({ activeName }: { activeName?: string }): ReactNode {
  const styles = useStyles();
  const active = placeOf(`/${activeName}`);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tappable
            key={tab.path}
            role="tab"
            aria-selected={tab === active}
            onPress={() => goToTab(tab.path)}
            style={styles.tab}
          >
            <View style={[styles.disc, tab === active && styles.activeDisc]}>
              <Icon
                name={tab === active ? tab.activeIcon : tab.icon}
                size={22}
                ink={tab === active ? "info" : "quiet"}
              />
            </View>
            {/* As in the system's own tab bars, labels barely grow, since four must fit across. */}
            <Words
              size={12}
              weight="semibold"
              ink={tab === active ? "info" : "quiet"}
              maxFontSizeMultiplier={1.2}
            >
              {tab.label}
            </Words>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isWide && <TabStrip activeName={state.routes[state.index]?.name} />}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.hairline },
  tabs: { flexDirection: "row" },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: 6,
    paddingBottom: space.sm,
    outlineOffset: -2,
  },
  disc: {
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: corner.card,
    overflow: "hidden",
  },
  activeDisc: { backgroundColor: palette.infoTint },
}));
