#!/usr/bin/env node
import { isMainThread, Worker, workerData } from "node:worker_threads";

/**
 * The command runs in a thread, because only a thread can be given a memory limit. This one holds
 * the largest file allowed. Under Node's own, an import's garbage grows to four times its data.
 */
const MOST_HEAP_MB = 1_536;

if (isMainThread) {
  const { isTTY, columns } = process.stderr;
  new Worker(new URL(import.meta.url), {
    argv: process.argv.slice(2),
    workerData: { isTTY, columns },
    resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB },
  }).on("exit", (exitCode) => (process.exitCode = exitCode));

  // A reader such as `head` may close the pipe early. By then the work is done.
  process.stdout.on("error", (error: NodeJS.ErrnoException) => {
    if (error.code !== "EPIPE") throw error;
    process.exit();
  });
} else {
  const { runLotbay } = await import("./cli/program");
  const { loadEnvironment } = await import("./config");
  process.exitCode = await runLotbay(process.argv.slice(2), {
    environment: loadEnvironment(),
    stdout: process.stdout,
    stderr: Object.assign(process.stderr, workerData),
  });
}
