import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { tabShelf } from "@/platform/storage";

/** A sign-in that awaits its mailed code. */
export interface Challenge {
  challengeId: string;
  email: string;
  /** In epoch milliseconds, so that countdowns stay right while the app is in the background. */
  sentAt: number;
  resendsLeft: number;
  keepSignedIn: boolean;
}

/** Kept across a reload, since a phone's browser may reload the page during a trip to the mail app. */
export const useChallenge = create(
  persist((): { challenge: Challenge | null } => ({ challenge: null }), {
    name: "lotbay.challenge",
    storage: createJSONStorage(() => tabShelf),
    skipHydration: true,
  })
);
