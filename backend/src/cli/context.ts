import { Refusal } from "@lotbay/contract";
import type { Command } from "commander";
import { destination } from "pino";
import type { WarehouseCaller } from "../auth/callers";
import { readSettings } from "../config";
import { openDatabase } from "../db/connection";
import { assertSchemaIsCurrent } from "../db/migrate";
import { openLog } from "../log";
import { createSmtpMailer } from "../mail/mailer";
import type { Parts } from "../parts";
import { wallClock } from "../services/moments";
import { chooseWarehouse } from "../services/warehouses";
import { asJson, harmless, type Output, type Terminal } from "./terminal";
import { inCommandWords } from "./wording";

export interface Invocation<Options> {
  /** The command's one positional argument, or "". */
  argument: string;
  options: Options & { json?: boolean };
}

export interface WarehouseInvocation<Options> extends Invocation<Options> {
  parts: Parts;
  warehouse: WarehouseCaller;
  /** An instant in the warehouse's zone, to the minute. */
  localTime(at: Date | string | null): string;
}

/** Gives commands their actions, each with as much set up for it as it needs. */
export class Actions {
  exitCode = 0;

  constructor(readonly terminal: Terminal) {}

  plain<Options>(
    command: Command,
    action: (invocation: Invocation<Options>) => Promise<Output>
  ): void {
    command.action(async () => {
      const options = command.optsWithGlobals() as Invocation<Options>["options"];
      const { data, text, failed } = await action({
        argument: command.args[0] ?? "",
        options,
      }).catch((error: unknown) => {
        throw error instanceof Refusal ? inCommandWords(error, command) : error;
      });
      const printed = options.json ? asJson(data) : harmless(text);
      if (printed) this.terminal.stdout.write(`${printed}\n`);
      if (failed) this.exitCode = 1;
    });
  }

  withDatabase<Options>(
    command: Command,
    action: (invocation: Invocation<Options> & { parts: Parts }) => Promise<Output>
  ): void {
    this.plain<Options>(command, async (invocation) => {
      const settings = readSettings(this.terminal.environment);
      const { commandLogFile } = settings;
      const log = commandLogFile
        ? openLog(settings.logLevel, destination({ dest: commandLogFile, sync: true }))
        : openLog("silent", this.terminal.stderr);
      const db = openDatabase(settings.databaseUrl, "command");
      const parts = {
        db,
        log,
        settings,
        mailer: createSmtpMailer(settings),
        clock: () => new Date(),
      };
      let isDone = false;
      try {
        await assertSchemaIsCurrent(db);
        const output = await action({ ...invocation, parts });
        isDone = true;
        return output;
      } finally {
        // Until a command has succeeded, its argument could be anything, even a pasted key.
        const subject =
          isDone && !invocation.argument.includes("@") ? invocation.argument : undefined;
        log.info(
          { command: `${command.parent?.name()} ${command.name()}`, subject, isDone },
          "command"
        );
        await db.sequelize.close();
      }
    });
  }

  forWarehouse<Options>(
    command: Command,
    action: (invocation: WarehouseInvocation<Options>) => Promise<Output>
  ): void {
    this.withDatabase<Options & { warehouse?: string }>(command, async (invocation) => {
      const warehouse = await chooseWarehouse(invocation.parts, invocation.options.warehouse);
      const clockTime = wallClock(warehouse.timeZone);
      const localTime = (at: Date | string | null): string =>
        at ? clockTime(at).slice(0, -":ss".length) : "";
      return action({ ...invocation, warehouse, localTime });
    });
  }
}

/** Adds a command whose help ends with examples. A group's help shows those of its first command. */
export function subcommand(
  parent: Command,
  usage: string,
  description: string,
  ...examples: string[]
): Command {
  const lines = examples.map((example) => `  lotbay ${example}`);
  const help = `\n${examples.length > 1 ? "Examples" : "Example"}:\n${lines.join("\n")}`;
  if (parent.commands.length === 0) parent.addHelpText("after", help);
  return parent.command(usage).description(description).addHelpText("after", help);
}
