import { spawn, type ChildProcess, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

export interface ServerProcess {
  origin: string;
  process: ChildProcess;
  /** Sends SIGTERM and waits until the process has gone. */
  stop(): Promise<void>;
}

/** Runs an entry of the backend's build, away from the root so that it reads no `.env`. */
export function spawnBuilt(
  entry: "main" | "lotbay",
  args: string[],
  environment: Record<string, string>
): ChildProcessWithoutNullStreams {
  const cwd = new URL("../../backend", import.meta.url);
  return spawn(process.execPath, [`dist/${entry}.js`, ...args], { cwd, env: environment });
}

/** Starts the built server, on a free port unless `environment` names one. Its log level must be info. */
export async function startServer(environment: Record<string, string>): Promise<ServerProcess> {
  const child = spawnBuilt("main", [], { PORT: "0", ...environment });
  const complaints = text(child.stderr);
  const closed = once(child, "close");

  const log = createInterface(child.stdout);
  const port = await new Promise<number>((resolve, reject) => {
    log.on("line", (line) => {
      const entry = JSON.parse(line) as { msg: string; port: number };
      if (entry.msg === "listening") resolve(entry.port);
    });
    closed.then(async () => reject(new Error(await complaints)), reject);
  });
  log.close();
  // A log that nobody reads would pile up in the server's memory.
  child.stdout.resume();

  return {
    origin: `http://127.0.0.1:${port}`,
    process: child,
    async stop() {
      child.kill();
      await closed;
    },
  };
}
