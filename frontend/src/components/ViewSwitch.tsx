import type { ReactNode } from "react";
import { View } from "react-native";
import { feel } from "@/platform/feel";
import { paletteStyles } from "@/theme/palette";
import { measure, space } from "@/theme/scales";
import { Tappable } from "./Tappable";
import { Words } from "./Words";

interface ViewSwitchProps<Value> {
  views: { label: string; value: Value }[];
  chosen: Value;
  /** Lines up with a wide page's title, in place of spanning the screen. */
  underHeading?: boolean;
  onChoose(value: Value): void;
}

/** Tabs under a header, for two views of the same things. */
export function ViewSwitch<Value>({
  views,
  chosen,
  underHeading,
  onChoose,
}: ViewSwitchProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, underHeading ? styles.underHeading : styles.underBar]}>
      {views.map(({ label, value }) => (
        <Tappable
          key={label}
          role="tab"
          aria-selected={value === chosen}
          style={[styles.tab, !underHeading && styles.even, value === chosen && styles.chosen]}
          onPress={() => {
            feel("step");
            onChoose(value);
          }}
        >
          <Words
            weight="semibold"
            ink={value === chosen ? "primary" : "quiet"}
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Words>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: { flexDirection: "row", borderBottomWidth: 1, borderColor: palette.hairline },
  underBar: { backgroundColor: palette.card, marginTop: -1 },
  underHeading: { marginHorizontal: space.xl },
  tab: {
    minHeight: measure.touch,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.lg,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: "transparent",
    outlineOffset: -2,
  },
  even: { flex: 1 },
  chosen: { borderColor: palette.primary },
}));
