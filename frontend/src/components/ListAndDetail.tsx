import { router, useLocalSearchParams } from "expo-router";
import {
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { useWindowDimensions, View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { borrowFocus } from "@/platform/keyboard";
import { paletteStyles } from "@/theme/palette";
import { measure } from "@/theme/scales";
import { PaneContext } from "./Frame";

const NARROWEST_TABLE = 740;

export interface Selection {
  openId?: string;
  /** Whether the list has room to be a table. */
  fitsTable: boolean;
  open(item: { id: string }): void;
}

/** On a wide screen an item opens beside its list, and the address says which. On a phone it opens as a screen. */
export function useSelection(detailPath: "/batches" | "/requests"): Selection {
  const { open: openId } = useLocalSearchParams<{ open?: string }>();
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  const listWidth = width - measure.sidebar - (openId ? measure.pane : 0);
  return {
    openId: openId || undefined,
    fitsTable: isWide && listWidth >= NARROWEST_TABLE * fontScale,
    open: useCallback(
      ({ id }) => (isWide ? router.setParams({ open: id }) : router.push(`${detailPath}/${id}`)),
      [isWide, detailPath]
    ),
  };
}

const closePane = (): void => router.setParams({ open: undefined });

function Pane({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const view = useRef<View>(null);
  useEffect(() => borrowFocus(view.current), []);
  return (
    <View ref={view} style={useIsWide() ? styles.pane : styles.whole}>
      <PaneContext value={closePane}>{children}</PaneContext>
    </View>
  );
}

export function ListAndDetail({
  detail,
  children,
}: PropsWithChildren<{ detail?: ReactElement | "" }>): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.both}>
      <View style={detail && !isWide ? styles.hidden : styles.whole}>{children}</View>
      {detail && <Pane key={detail.key}>{detail}</Pane>}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  both: { flex: 1, flexDirection: "row" },
  whole: { flex: 1 },
  hidden: { display: "none" },
  pane: { width: measure.pane, borderLeftWidth: 1, borderColor: palette.hairline },
}));
