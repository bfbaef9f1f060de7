// What only a browser's window has: a title, other tabs, a close button and a Tab key.
import type { KeyboardEvent } from "react";
import { Appearance, Platform } from "react-native";
import "./page.css";

export const inBrowser = Platform.OS === "web";

function listen<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void
): (() => void) | undefined {
  if (!inBrowser) return undefined;
  window.addEventListener(name, listener);
  return () => window.removeEventListener(name, listener);
}

export function setWindowTitle(title: string): void {
  if (inBrowser) document.title = `${title} · Lotbay`;
}

export function askBeforeClosing(): (() => void) | undefined {
  return listen("beforeunload", (event) => event.preventDefault());
}

export function onChangeInAnotherTab(listener: () => void): (() => void) | undefined {
  return listen("storage", listener);
}

/** Makes what the system draws (keyboards, scroll bars, focus rings) match the app. */
export function applyScheme(choice: "system" | "light" | "dark", focusColour: string): void {
  if (!inBrowser) return Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  const { style } = document.documentElement;
  style.colorScheme = choice === "system" ? "light dark" : choice;
  style.setProperty("--focus-colour", focusColour);
}

function moveFocusByRow(event: KeyboardEvent<HTMLElement>): void {
  const step = { ArrowDown: 1, ArrowUp: -1, Tab: event.shiftKey ? -1 : 1 }[event.key];
  const row = (event.target as HTMLElement).closest<HTMLElement>("[data-row]");
  if (!step || !row) return;
  const selector = `[data-row="${Number(row.dataset.row) + step}"] [tabindex="0"]`;
  const next = event.currentTarget.querySelector<HTMLElement>(selector);
  if (!next) return;
  event.preventDefault();
  next.focus();
}

/** A list recycles its rows, so their order in the page is not the order seen. These restore it for the keyboard. */
export const keyboardOrder = {
  list: inBrowser ? { onKeyDown: moveFocusByRow } : {},
  row: (index: number): object => (inBrowser ? { dataSet: { row: index } } : {}),
};

/** A browser presses only buttons with the space bar, though people expect it of checkboxes and radios too. */
export function pressOnSpace(onPress: () => void): object {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== " ") return;
    event.preventDefault();
    onPress();
  };
  return inBrowser ? { onKeyDown } : {};
}

/** Lets the keyboard reach, and so scroll, an area that may hold nothing else to focus. */
export const keyboardScrolling: object = inBrowser ? { tabIndex: 0 } : {};
