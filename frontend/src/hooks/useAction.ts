import { useRef, useState } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { feel } from "@/platform/feel";
import { problemOf, sentenceFor } from "@/services/callFailure";
import { useIsReachable } from "@/store/connection";

export interface Action<Args extends unknown[] = []> {
  run(...args: Args): Promise<void>;
  isBusy: boolean;
  /** Why the last run failed, as a sentence. */
  failure?: string;
}

/** Runs a write at once or not at all: nothing is queued or retried, and a second tap meanwhile does nothing. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>
): Action<Args> {
  const [state, setState] = useState<Omit<Action, "run">>({ isBusy: false });
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await perform(...args);
      setState({ isBusy: false });
    } catch (error) {
      feel("error");
      setState({ isBusy: false, failure: sentenceFor(error) });
    }
    isRunning.current = false;
  }
  return { ...state, run };
}

/** Validates a form and sends it. What the server says of a field is shown beside that field. */
export function useFormAction<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<unknown>
): Action {
  async function sendOrMark(values: Parsed): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      const faults = (problemOf(error)?.errors ?? []).filter(
        ({ field }) => typeof form.getValues(field as Path<Values>) === "string"
      );
      if (faults.length === 0) throw error;
      feel("error");
      for (const { field, message } of faults)
        form.setError(field as Path<Values>, { message }, { shouldFocus: true });
    }
  }
  // The keyboard's action key also submits, and must be as disabled offline as the button is.
  const isReachable = useIsReachable();
  return useAction(async () => isReachable && form.handleSubmit(sendOrMark, () => feel("error"))());
}
