import { addEventListener, configure } from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { LotbayApi } from "@/services/lotbayApi";
import { setReachable, useIsReachable } from "@/store/connection";

const PROBE_EVERY_MS = 5_000;

// Left alone, NetInfo tests the connection by calling a Google address.
configure({ reachabilityShouldRun: () => false });

/** Goes offline as soon as the device does, and online as soon as our server answers. */
export function useConnectionWatch(api: LotbayApi): void {
  const isReachable = useIsReachable();

  useEffect(() => {
    let wasConnected = true;
    return addEventListener((network) => {
      const isConnected = network.isConnected !== false;
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      if (!isConnected) setReachable(false);
      void api.ping();
    });
  }, [api]);

  useEffect(() => {
    if (isReachable) return undefined;
    const timer = setInterval(
      () => AppState.currentState !== "background" && api.ping(),
      PROBE_EVERY_MS
    );
    return () => clearInterval(timer);
  }, [api, isReachable]);
}
