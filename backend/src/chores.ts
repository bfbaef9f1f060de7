import { setTimeout as pause } from "node:timers/promises";
import type { Parts } from "./parts";
import { removeExpired } from "./services/accounts/cleanUp";
import { deliverNotices } from "./services/events/deliverNotices";

const CHORES = [
  { name: "notices", everyMs: 1_000, run: deliverNotices },
  { name: "clean-up", everyMs: 600_000, run: removeExpired },
];

/** Does the server's background work until `signal` aborts. A failure is logged and tried again. */
export async function runChores(parts: Parts, signal: AbortSignal): Promise<void> {
  await Promise.all(
    CHORES.map(async ({ name, everyMs, run }) => {
      while (!signal.aborted) {
        await run(parts, signal).catch((fault: unknown) =>
          parts.log.error({ fault, chore: name }, "chore failed")
        );
        await pause(everyMs, undefined, { signal }).catch(() => undefined);
      }
    })
  );
}
