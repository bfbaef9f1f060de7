import { useState } from "react";

export interface SheetState {
  isOpen: boolean;
  onClose(): void;
}

/** A sheet's state, and the function that opens it. */
export function useSheet(startsOpen = false): [SheetState, () => void] {
  const [isOpen, setOpen] = useState(startsOpen);
  return [{ isOpen, onClose: () => setOpen(false) }, () => setOpen(true)];
}
