import { randomBytes } from "node:crypto";
import { PassThrough } from "node:stream";
import { text } from "node:stream/consumers";
import { runLotbay } from "../../backend/src/cli/program";
import { deliverNotices } from "../../backend/src/services/events/deliverNotices";
import { createDatabase, dropDatabase } from "../postgres";
import { openRealStage, type RealStage } from "../realStage";
import { advance } from "./factories";

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

export interface TestStage extends RealStage {
  lotbay(...args: string[]): Promise<CommandResult>;
  /** Moves the clock on, and sends the notices that are then due. */
  deliverAfter(seconds: number): Promise<void>;
}

/** The real server on a database of its own, which is dropped when the stage is closed. */
export async function openTestStage(overrides?: Record<string, string>): Promise<TestStage> {
  const name = `lotbay_test_${randomBytes(6).toString("hex")}` as const;
  const stage = await openRealStage(await createDatabase(name), overrides);
  return {
    ...stage,
    async lotbay(...args) {
      const [stdout, stderr] = [new PassThrough(), new PassThrough()];
      const exitCode = await runLotbay(args, { environment: stage.environment, stdout, stderr });
      return { exitCode, stdout: await text(stdout.end()), stderr: await text(stderr.end()) };
    },
    deliverAfter(seconds) {
      advance(stage, seconds);
      return deliverNotices(stage.parts);
    },
    async close() {
      await stage.close();
      await dropDatabase(name);
    },
  };
}
