import type { ReactNode } from "react";
import type { Action } from "@/hooks/useAction";
import { useIsReachable } from "@/store/connection";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { Callout, FailureCallout } from "./Callout";

/** A button that sends something. Offline it is disabled, since nothing is ever kept to send later. */
export function WriteButton({
  action,
  disabled,
  ...button
}: Omit<ActionButtonProps, "onPress"> & { action: Action }): ReactNode {
  return (
    <ActionButton
      {...button}
      busy={action.isBusy}
      disabled={!useIsReachable() || disabled}
      onPress={action.run}
    />
  );
}

/** For a sheet, which covers the screen's own offline strip: why its action is disabled, or why it failed. */
export function WriteTrouble({ failure }: Pick<Action, "failure">): ReactNode {
  return useIsReachable() ? (
    <FailureCallout failure={failure} />
  ) : (
    <Callout
      announce
      tone="warning"
      icon="cloud-offline-outline"
      text="You are offline. This needs a connection."
    />
  );
}
