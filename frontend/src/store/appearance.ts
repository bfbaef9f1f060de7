import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type AppearanceChoice = "system" | "light" | "dark";

/** A setting of the device, not of the user, so it outlasts sign-out. */
export const useAppearanceChoice = create(
  persist((): { choice: AppearanceChoice } => ({ choice: "system" }), {
    name: "lotbay.appearance",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
);
