// What only a browser's window has: a title, other tabs, and buttons to go back and to close.
import { Appearance, Platform } from "react-native";
import "./page.css";

export const inBrowser = Platform.OS === "web";

export function setWindowTitle(title: string): void {
  if (inBrowser) document.title = `${title} · Lotbay`;
}

let hold: { state: unknown; address: string; onBackButton(): void } | undefined;

// Added as this module loads, so that they come before the router's own listener.
if (inBrowser) {
  window.addEventListener("beforeunload", (event) => hold && event.preventDefault());
  window.addEventListener("popstate", (event) => {
    if (!hold) return;
    event.stopImmediatePropagation();
    history.pushState(hold.state, "", hold.address);
    hold.onBackButton();
  });
}

/** Holds the page against closing, reloading and the back button, which the router cannot refuse. */
export function holdPage(onBackButton: () => void): () => void {
  if (inBrowser) hold = { state: history.state, address: location.href, onBackButton };
  return () => (hold = undefined);
}

export function onChangeInAnotherTab(listener: () => void): (() => void) | undefined {
  if (!inBrowser) return undefined;
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}

/** Makes what the system draws (keyboards, scroll bars, focus rings) match the app. */
export function applyScheme(choice: "system" | "light" | "dark", focusColour: string): void {
  if (!inBrowser) return Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  const { style } = document.documentElement;
  style.colorScheme = choice === "system" ? "light dark" : choice;
  style.setProperty("--focus-colour", focusColour);
}

/**
 * A screen behind another keeps its layout in a browser, or its list would lose its place.
 * `stackOptions` keeps it laid out, and `style` takes it out of sight and out of the Tab key's way.
 */
export const screenBehind = {
  stackOptions: inBrowser ? ({ presentation: "containedTransparentModal" } as const) : {},
  style: (inBrowser ? { visibility: "hidden" } : {}) as object,
};

/** Keeps a table's head in view while its rows scroll. */
export const stickToTop = (inBrowser ? { position: "sticky", top: 0, zIndex: 1 } : {}) as object;
