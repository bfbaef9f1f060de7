import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from "react-native-paper";
import { paperIcon } from "@/components/Icon";
import { applyScheme } from "@/platform/window";
import { useAppearanceChoice } from "@/store/appearance";
import { SchemeContext, type Scheme } from "./palette";
import palettes from "./palettes.json";
import { FONT_FAMILIES } from "./scales";

function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const palette = palettes[scheme];
  const fonts = configureFonts({
    config: { fontFamily: FONT_FAMILIES.medium, fontWeight: "normal", letterSpacing: 0 },
  });
  return {
    ...base,
    // The calendar sets its days in bodySmall.
    fonts: { ...fonts, bodySmall: fonts.bodyMedium },
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.infoTint,
      onPrimaryContainer: palette.text,
      background: palette.page,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.well,
      // The calendar fades this for its month names.
      onSurfaceVariant: palette.text,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      outline: palette.inputEdge,
      outlineVariant: palette.hairline,
      error: palette.danger,
      elevation: {
        ...base.colors.elevation,
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
      },
    },
  };
}

function navigatorTheme(scheme: Scheme): typeof DefaultTheme {
  const { primary, page, card, text, hairline, danger } = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { primary, card, text, background: page, border: hairline, notification: danger },
  };
}

const PAPER_SETTINGS = { icon: paperIcon };

/** Feeds the one set of colours to our components, to Paper, to the navigator and to the system bars. */
export function Look({ children }: PropsWithChildren): ReactNode {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const choice = useAppearanceChoice((state) => state.choice);
  const scheme = choice === "system" ? system : choice;
  const themes = useMemo(
    () => ({ paper: paperTheme(scheme), navigator: navigatorTheme(scheme) }),
    [scheme]
  );

  useEffect(() => {
    applyScheme(choice, palettes[scheme].primary);
    void setBackgroundColorAsync(palettes[scheme].page);
  }, [choice, scheme]);

  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={themes.paper} settings={PAPER_SETTINGS}>
        <ThemeProvider value={themes.navigator}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          {children}
        </ThemeProvider>
      </PaperProvider>
    </SchemeContext>
  );
}
