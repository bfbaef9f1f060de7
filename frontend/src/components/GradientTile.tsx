import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import palettes from "@/theme/palettes.json";
import { FONT_FAMILIES } from "@/theme/scales";
import type { Glyph } from "./Icon";

interface GradientTileProps {
  gradient: keyof typeof palettes.gradients;
  size: number;
  /** An icon on a rounded square, or initials on a disc. */
  content: { icon: Glyph } | { initials: string };
}

export function GradientTile({ gradient, size, content }: GradientTileProps): ReactNode {
  return (
    <LinearGradient
      aria-hidden
      colors={palettes.gradients[gradient] as [string, string, string]}
      start={[0, 0]}
      end={[1, 1]}
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * ("icon" in content ? 0.3 : 0.5) },
      ]}
    >
      {"icon" in content ? (
        <Ionicons name={content.icon} size={size / 2} color={palettes.onGradient} />
      ) : (
        <Text allowFontScaling={false} style={styles.initials}>
          {content.initials}
        </Text>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  initials: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, color: palettes.onGradient },
});
