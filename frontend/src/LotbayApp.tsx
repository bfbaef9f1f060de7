import { ExpoRoot } from "expo-router";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { useConnectionWatch } from "./hooks/useConnectionWatch";
import { prepareFonts } from "./platform/fonts";
import { loadLaterScreens } from "./routing/later";
import { routeFiles } from "./routing/routeFiles";
import { OpenApiContext } from "./services/apiContext";
import type { LotbayApi } from "./services/lotbayApi";
import { useAppearanceChoice } from "./store/appearance";
import { useChallenge } from "./store/challenge";
import { restoreSignIn, useSignIn } from "./store/session";
import { Look } from "./theme/Look";

void preventAutoHideAsync();

// One element for good: rendering the router again would remount every screen, and lose what was typed.
const ROUTER = <ExpoRoot context={routeFiles} />;

/** All from the device, with no call to the API. Whatever cannot be read starts at its default. */
function wake(): Promise<unknown> {
  return Promise.allSettled([
    prepareFonts(),
    useAppearanceChoice.persist.rehydrate(),
    useChallenge.persist.rehydrate(),
    restoreSignIn().then(() => useSignIn.getState().signIn && loadLaterScreens()),
  ]);
}

/** The whole app. An entry point hands in the API that it talks to. */
export function LotbayApp({ api }: { api: LotbayApi }): ReactNode {
  const [isAwake, setAwake] = useState(false);
  useEffect(() => void wake().then(() => setAwake(true)), []);
  useEffect(() => void (isAwake && hideAsync()), [isAwake]);
  useConnectionWatch(api);

  return (
    isAwake && (
      <OpenApiContext value={api}>
        <Look>{ROUTER}</Look>
      </OpenApiContext>
    )
  );
}
