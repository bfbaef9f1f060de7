import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { inBrowser } from "@/platform/window";
import { usePalette } from "@/theme/palette";
import { useAction, type Action } from "./useAction";

/** Reloads all that is in view. */
export function useRefresh(): Action {
  const client = useQueryClient();
  return useAction(() => client.invalidateQueries());
}

/** A browser has no pull gesture, so there the header has a button. */
export function usePullControl(): ReactElement<RefreshControlProps> | undefined {
  const { run, isBusy } = useRefresh();
  const { primary, card } = usePalette();
  return inBrowser ? undefined : (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={run}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={card}
    />
  );
}
