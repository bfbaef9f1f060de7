import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createServer } from "node:net";
import { APP_PORT } from "./settings";

const { resolve } = createRequire(import.meta.url);

export async function exitIfPortIsTaken(port: number, setting: string): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, "listening").catch(() => {
    console.error(`Port ${port} is in use. Stop what uses it, or set ${setting} to another.`);
    process.exit(1);
  });
  await once(probe.close(), "close");
}

export function startApi(): ChildProcess {
  const args = [resolve("tsx/cli"), "watch", "--clear-screen=false", "dev/server.ts"];
  return spawn(process.execPath, args, { stdio: ["ignore", "inherit", "inherit"] });
}

export function startExpo(
  project: "live" | "fake",
  extraEnvironment: Record<string, string> = {}
): ChildProcess {
  const args = [resolve("expo/bin/cli"), "start", `dev/${project}`, "--port", String(APP_PORT)];
  // Lotbay uses none of Expo's hosted services, so it starts the same with and without internet.
  const env = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_TYPESCRIPT_SETUP: "1",
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
    ...process.env,
    ...extraEnvironment,
  };
  return spawn(process.execPath, args, { stdio: "inherit", env });
}

/** When one of them ends, or we are told to stop, they all end. */
export function liveAndDieTogether(...children: ChildProcess[]): void {
  const stopAll = (): void => children.forEach((child) => child.kill());
  process.on("SIGINT", stopAll).on("SIGTERM", stopAll);
  for (const child of children) {
    child.on("exit", (code) => {
      process.exitCode ??= code ?? 0;
      stopAll();
    });
  }
}
