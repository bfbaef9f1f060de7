export { SignedInGate as default } from "@/routing/gates";

// A screen that is opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };
