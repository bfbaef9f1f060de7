import { LIMITS } from "@lotbay/contract";
import { useState, type ReactNode } from "react";
import { useDebouncedCallback } from "use-debounce";
import { GlyphButton } from "./ActionButton";
import { TextBox } from "./TextBox";

export const TYPING_PAUSE_MS = 200;

interface SearchBoxProps {
  label: string;
  search: string;
  onSearch(search: string): void;
}

export function SearchBox({ label, search, onSearch }: SearchBoxProps): ReactNode {
  // Typing stays in here until it pauses, so that a keystroke never redraws the list.
  const [text, setText] = useState(search);
  const searchSoon = useDebouncedCallback(
    (typed: string) => onSearch(typed.trim()),
    TYPING_PAUSE_MS
  );

  const [known, setKnown] = useState(search);
  if (search !== known) {
    setKnown(search);
    // It was changed from outside, as by "Clear filters".
    if (!searchSoon.isPending() && search !== text.trim()) setText(search);
  }

  function change(typed: string): void {
    setText(typed);
    searchSoon(typed);
    if (!typed) searchSoon.flush();
  }

  return (
    <TextBox
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search-outline"
      value={text}
      maxLength={LIMITS.search}
      onChangeText={change}
      onSubmitEditing={searchSoon.flush}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        text !== "" && (
          <GlyphButton
            label="Clear search"
            icon="close-circle"
            ink="quiet"
            size={20}
            onPress={() => change("")}
          />
        )
      }
    />
  );
}
