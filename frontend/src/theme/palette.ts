import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import palettes from "./palettes.json";

export type Palette = typeof palettes.light;
export type Scheme = "light" | "dark";

/** A colour with a meaning. Each has a tint to stand on. */
export type Tone = "warning" | "info" | "success" | "danger" | "quiet";
export type Ink = Tone | "text" | "primary" | "onPrimary" | "page";

export const SchemeContext = createContext<Scheme>("light");

export function usePalette(): Palette {
  return palettes[useContext(SchemeContext)];
}

/** Builds a style sheet once for each scheme, and returns a hook that gives the current one. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useCurrentSheet() {
    return sheets[useContext(SchemeContext)];
  };
}
