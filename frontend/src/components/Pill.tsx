import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette, type Tone } from "@/theme/palette";
import { corner } from "@/theme/scales";
import { Words } from "./Words";

export function Pill({ tone, label }: { tone: Tone; label: string }): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: palette[`${tone}Tint`], borderColor: `${palette[tone]}66` },
      ]}
    >
      <Words size={12} weight="semibold" ink={tone} style={styles.label}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    borderWidth: 1,
    borderRadius: corner.pill,
    paddingHorizontal: 9,
    paddingVertical: 2,
  },
  label: { textTransform: "uppercase" },
});
