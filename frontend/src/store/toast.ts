import { create } from "zustand";

export const useToastMessage = create(() => ({ message: "", isShown: false }));

export function toast(message: string): void {
  useToastMessage.setState({ message, isShown: true });
}
