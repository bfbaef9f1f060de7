import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import { usePalette, type Ink } from "@/theme/palette";
import { typeStyle, type TypeSize, type TypeWeight } from "@/theme/scales";

interface WordsProps extends TextProps {
  size?: TypeSize;
  weight?: TypeWeight;
  ink?: Ink;
  align?: "center" | "right";
  /** For figures that stand in a column. */
  tabular?: boolean;
}

const registered = new Map<string, TextStyle>();

/** Registered once for each combination, so that the rows of a long list share their styles. */
function lookOf(
  color: string,
  { size = 14, weight = "regular", align, tabular, maxFontSizeMultiplier }: WordsProps
): TextStyle {
  const key = `${size}${weight}${color}${align}${tabular}${maxFontSizeMultiplier}`;
  const look =
    registered.get(key) ??
    StyleSheet.create({
      look: {
        ...typeStyle(size, weight, maxFontSizeMultiplier),
        ...(tabular && { fontVariant: ["tabular-nums"] }),
        color,
        textAlign: align ?? "left",
        flexShrink: 1,
        maxWidth: "100%",
      },
    }).look;
  registered.set(key, look);
  return look;
}

/** All of the app's text. */
export function Words(props: WordsProps): ReactNode {
  const { size, weight, ink = "text", align, tabular, style, ...text } = props;
  return <Text {...text} style={[lookOf(usePalette()[ink], props), style]} />;
}

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Words
      role="heading"
      aria-level={2}
      size={12}
      weight="semibold"
      ink="quiet"
      style={styles.section}
    >
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  section: {
    textTransform: "uppercase",
    letterSpacing: 0.6,
    marginTop: 4,
    marginBottom: -4,
    marginHorizontal: 4,
  },
});
