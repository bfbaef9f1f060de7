import { Platform, type TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const corner = { control: 8, well: 10, card: 18, figure: 20, pill: 999 } as const;

export const measure = {
  touch: 44,
  control: 50,
  header: 60,
  form: 440,
  reading: 720,
  sidebar: 240,
  pane: 380,
  /** From this window width there is a sidebar, and a detail opens beside its list. */
  wide: 1_024,
} as const;

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const FONT_WEIGHTS = {
  regular: "400",
  medium: "500",
  semibold: "600",
  bold: "700",
} as const;

const LINE_HEIGHTS = { 12: 17, 14: 20, 16: 22, 18: 24, 20: 26, 24: 30, 30: 36 } as const;

export type TypeSize = keyof typeof LINE_HEIGHTS;
export type TypeWeight = keyof typeof FONT_FAMILIES;

export function typeStyle(
  size: TypeSize,
  weight: TypeWeight,
  mostGrowth?: number | null
): TextStyle {
  const fontFamily = FONT_FAMILIES[weight];
  if (Platform.OS !== "web") return { fontFamily, fontSize: size, lineHeight: LINE_HEIGHTS[size] };
  // In rem, text follows the browser's text size, as it follows the system's on a phone.
  const rem = (pixels: number): number =>
    (mostGrowth
      ? `min(${pixels / 16}rem, ${pixels * mostGrowth}px)`
      : `${pixels / 16}rem`) as unknown as number;
  return {
    fontFamily: `${fontFamily}, system-ui, sans-serif`,
    // For scripts that Inter lacks.
    fontWeight: FONT_WEIGHTS[weight],
    fontSize: rem(size),
    lineHeight: rem(LINE_HEIGHTS[size]),
  };
}
