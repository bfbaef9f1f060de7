import { router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "@/components/ActionButton";
import { Column, Row } from "@/components/Box";
import { BrandMark } from "@/components/BrandMark";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { Words } from "@/components/Words";
import { useAccount } from "@/domains/profile/useAccount";
import { paletteStyles } from "@/theme/palette";
import { corner, measure, space } from "@/theme/scales";
import { goToTab, startRequest } from "./navigation";
import { placeOf, PLACES, TABS, type Place } from "./places";

const FORM_PATH = "/requests/new";

/** From one place to another the history grows, so that back retraces it. A detail or a form is closed on the way. */
function goTo(place: Place, from: string): void {
  const tab = TABS.find((one) => one === place);
  if (from === placeOf(from)?.path) router.navigate(place.path);
  else if (tab) goToTab(tab.path);
  else router.replace(place.path);
}

export function SideMenu(): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const pathname = usePathname();
  const active = placeOf(pathname);
  const account = useAccount().data;
  return (
    <View role="navigation" style={[styles.menu, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row>
          <BrandMark size={36} />
          <Words size={20} weight="bold">
            Lotbay
          </Words>
        </Row>
        <ActionButton
          label="New request"
          icon="add"
          disabled={pathname === FORM_PATH}
          onPress={startRequest}
        />
        <Column role="tablist" aria-orientation="vertical" gap="xs" style={styles.places}>
          {Object.values(PLACES).map((place) => (
            <Tappable
              key={place.path}
              role="tab"
              aria-selected={place === active}
              onPress={() => goTo(place, pathname)}
              style={[styles.place, place === active && styles.active]}
            >
              <Icon
                name={place === active ? place.activeIcon : place.icon}
                ink={place === active ? "info" : "quiet"}
              />
              <Words weight="semibold" ink={place === active ? "info" : "quiet"}>
                {place.label}
              </Words>
            </Tappable>
          ))}
        </Column>
        <View>
          <Words weight="semibold">{account?.companyName}</Words>
          <Words size={12} ink="quiet">
            {account?.warehouseName}
          </Words>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  menu: {
    width: measure.sidebar,
    backgroundColor: palette.card,
    borderRightWidth: 1,
    borderColor: palette.hairline,
  },
  content: { flexGrow: 1, padding: space.lg, gap: space.lg },
  places: { flexGrow: 1 },
  place: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: measure.touch,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
  },
  active: { backgroundColor: palette.infoTint },
}));
