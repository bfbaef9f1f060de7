// What a browser needs so that the app can be used with the keyboard alone.
import type { KeyboardEvent } from "react";
import { inBrowser } from "./window";

function rowControl(
  list: Element | null | undefined,
  index: number
): HTMLElement | null | undefined {
  return list?.querySelector<HTMLElement>(`[data-row="${index}"] [tabindex="0"]`);
}

/** Moves the focus into a detail while it is there, and back to its row when it goes. */
export function borrowFocus(detail: unknown): (() => void) | undefined {
  if (!inBrowser || !(detail instanceof HTMLElement)) return undefined;
  const row = document.activeElement?.closest<HTMLElement>("[data-row]");
  if (!row) return undefined;
  // By number, since the list may have put the row's element to another use by then.
  const [list, index] = [row.closest("main"), Number(row.dataset.row)];
  detail.querySelector("button")?.focus();
  return () =>
    void setTimeout(
      () =>
        document.activeElement === document.body &&
        rowControl(list, index)?.focus({ preventScroll: true }),
      100
    );
}

function moveFocusByRow(event: KeyboardEvent<HTMLElement>): void {
  const step = { ArrowDown: 1, ArrowUp: -1, Tab: event.shiftKey ? -1 : 1 }[event.key];
  const row = (event.target as HTMLElement).closest<HTMLElement>("[data-row]");
  if (!step || !row) return;
  const next = rowControl(event.currentTarget, Number(row.dataset.row) + step);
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
