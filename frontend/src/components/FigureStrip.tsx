import type { ReactNode } from "react";
import { View } from "react-native";
import { paletteStyles, type Ink } from "@/theme/palette";
import { corner, space } from "@/theme/scales";
import { Words } from "./Words";

export interface Figure {
  label: string;
  value: string;
  ink?: Ink;
}

/** Figures side by side in a well. When they are too wide for that, they wrap; none is ever cut short. */
export function FigureStrip({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  const share = { minWidth: `${Math.floor(88 / figures.length)}%` } as const;
  return (
    <View style={styles.well}>
      <View style={styles.strip}>
        {figures.map(({ label, value, ink }, index) => (
          <View key={index} style={[styles.figure, share]}>
            <Words size={16} weight="bold" ink={ink} align="center">
              {value}
            </Words>
            <Words size={12} ink="quiet" align="center">
              {label}
            </Words>
          </View>
        ))}
      </View>
    </View>
  );
}

/** A screen's main figure, and what it counts. */
export function LeadFigure({ value, label }: Figure): ReactNode {
  return (
    <View style={useStyles().lead}>
      <Words size={value.length > 10 ? 24 : 30} weight="bold" maxFontSizeMultiplier={1.4}>
        {value}
      </Words>
      <Words size={12} ink="quiet">
        {label}
      </Words>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  well: {
    backgroundColor: palette.well,
    borderRadius: corner.well,
    paddingVertical: space.sm,
    overflow: "hidden",
  },
  // Shifted so that the well hides the rule of whichever figure starts a line.
  strip: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm, marginLeft: -1 },
  figure: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: 2,
    borderLeftWidth: 1,
    borderColor: palette.hairline,
  },
  lead: { maxWidth: "100%" },
}));
