import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { paletteStyles } from "@/theme/palette";
import { measure, space } from "@/theme/scales";
import { Words } from "./Words";

interface TopBarProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A large title at the left, as at the top of a page, in place of a bar. */
  asPageHeading?: boolean;
}

/** The header. Its children are its actions. */
export function TopBar({
  title,
  subtitle,
  leading,
  asPageHeading,
  children,
}: TopBarProps): ReactNode {
  const styles = useStyles();
  const actionsWidth = Math.max(Children.toArray(children).length, 1) * measure.touch;
  const align = asPageHeading ? undefined : "center";
  return (
    <View style={[!asPageHeading && styles.surface, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[styles.bar, asPageHeading && styles.pageHeading]}>
        {!asPageHeading && <View style={styles.side}>{leading}</View>}
        <View style={styles.titles}>
          <Words
            role="heading"
            size={asPageHeading ? 24 : 18}
            weight={asPageHeading ? "bold" : "semibold"}
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Words>
          {Boolean(subtitle) && (
            <Words
              size={12}
              ink="quiet"
              align={align}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Words>
          )}
        </View>
        <View
          style={[
            styles.side,
            styles.actions,
            asPageHeading && styles.spaced,
            { minWidth: actionsWidth },
          ]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  surface: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.hairline },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: measure.header - 1,
    paddingHorizontal: space.sm,
  },
  pageHeading: { minHeight: 76, paddingHorizontal: space.xl, paddingTop: space.xl },
  titles: { flexShrink: 1, paddingVertical: 2 },
  side: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexBasis: 0,
    minWidth: measure.touch,
  },
  actions: { justifyContent: "flex-end" },
  spaced: { gap: space.sm },
}));
