import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { space } from "@/theme/scales";

interface BoxProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...view }: BoxProps): ReactNode {
  return <View {...view} style={[gap && gaps[gap], fill && styles.fill, style]} />;
}

export function Row({
  gap = "md",
  fill,
  wrap,
  spread,
  style,
  ...view
}: BoxProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      {...view}
      style={[
        styles.row,
        gaps[gap],
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create<Record<string, ViewStyle>>(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }]))
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  fill: { flex: 1 },
});
