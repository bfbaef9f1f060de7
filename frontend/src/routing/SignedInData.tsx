import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { AppState } from "react-native";
import { sharing } from "@/platform/sharing";
import { onChangeInAnotherTab } from "@/platform/window";
import { useOpenApi, UserApiContext } from "@/services/apiContext";
import { savedCacheOptions } from "@/services/savedCache";
import { useIsReachable } from "@/store/connection";
import { endSignIn, isStillStored, useSignIn, type SignIn } from "@/store/session";

const REFRESH_EVERY_MS = 30_000;

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state === "active")
  );
  return () => subscription.remove();
});
// Our own calls say whether we are online, in place of the browser's events.
onlineManager.setEventListener(() => undefined);

function newQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Calls are always tried, since a device can think itself offline with our server in reach.
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnReconnect: true,
        refetchInterval: REFRESH_EVERY_MS,
      },
    },
  });
}

/** One sign-in's API client and cache. Nothing in them outlives it, or is seen by the next. */
export function SignedInData({
  signIn,
  children,
}: PropsWithChildren<{ signIn: SignIn }>): ReactNode {
  const openApi = useOpenApi();
  const [api] = useState(() =>
    openApi.asUser(signIn.token, ({ message }) => void endSignIn(signIn, message))
  );
  const [client] = useState(newQueryClient);
  const [persistOptions] = useState(() => savedCacheOptions(signIn));
  const [isRestored, setRestored] = useState(false);

  const isReachable = useIsReachable();
  useEffect(() => onlineManager.setOnline(isReachable), [isReachable]);

  useEffect(
    () =>
      useSignIn.subscribe((state) => {
        if (state.signIn === signIn) return;
        api.close();
        client.clear();
        sharing.discardFiles();
      }),
    [api, client, signIn]
  );
  useEffect(
    () => onChangeInAnotherTab(async () => (await isStillStored(signIn)) || endSignIn(signIn)),
    [signIn]
  );

  const show = (): void => setRestored(true);
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistOptions}
      onSuccess={show}
      onError={show}
    >
      <UserApiContext value={api}>{isRestored && children}</UserApiContext>
    </PersistQueryClientProvider>
  );
}
