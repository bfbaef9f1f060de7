import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons/static";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette, type Ink, type Tone } from "@/theme/palette";
import { corner } from "@/theme/scales";

/** The font that browsers get has no logos and no sharp variants. */
export type Glyph = Exclude<IoniconsIconName, `logo-${string}` | `${string}-sharp`>;

/** Icons only decorate: their meaning is always in words beside them, or in their control's name. */
export function Icon({
  name,
  size = 20,
  ink = "quiet",
}: {
  name: Glyph;
  size?: number;
  ink?: Ink;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[ink]} />;
}

export function IconDisc({
  name,
  tone = "info",
  size = 36,
}: {
  name: Glyph;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} ink={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

/** The icons that Paper and its calendar ask for by their Material names. */
const PAPER_GLYPHS: Partial<Record<string, Glyph>> = {
  "chevron-left": "chevron-back",
  "chevron-right": "chevron-forward",
  "menu-down": "chevron-down",
  "menu-up": "chevron-up",
};

export function paperIcon({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color?: string;
}): ReactNode {
  return (
    <Ionicons
      aria-hidden
      name={PAPER_GLYPHS[name] ?? (name as Glyph)}
      size={size * 0.8}
      color={color}
    />
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corner.pill, alignItems: "center", justifyContent: "center" },
});
