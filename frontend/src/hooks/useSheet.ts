import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { inBrowser } from "@/platform/window";

export interface SheetState {
  isOpen: boolean;
  onClose(): void;
}

/** A sheet's state, and the function that opens it. */
export function useSheet(opensWithScreen = false): [SheetState, () => void] {
  const [isOpen, setOpen] = useState(opensWithScreen && inBrowser);
  const { addListener } = useNavigation<{
    addListener(event: "transitionEnd", listener: () => void): () => void;
  }>();

  // iOS cannot present a sheet while its screen is still sliding in.
  useEffect(() => {
    if (!opensWithScreen) return undefined;
    const stopListening = addListener("transitionEnd", () => {
      stopListening();
      setOpen(true);
    });
    return stopListening;
  }, [opensWithScreen, addListener]);

  return [{ isOpen, onClose: () => setOpen(false) }, () => setOpen(true)];
}
