import { Refusal } from "@lotbay/contract";
import { Command, CommanderError } from "commander";
import manifest from "../../package.json" with { type: "json" };
import { explainFailure } from "../failure";
import { Actions } from "./context";
import { addImportCommands } from "./importCommands";
import { addPeopleCommands } from "./peopleCommands";
import { addRequestCommands } from "./requestCommands";
import { addSetupCommands } from "./setupCommands";
import { addStockCommands } from "./stockCommands";
import { asJson, harmless, type Terminal } from "./terminal";

function usageRefusal({ code, message }: CommanderError): Refusal {
  const detail = code === "commander.help" ? "Name a command" : message.replace(/^error: /, "");
  return new Refusal("invalid_input", detail);
}

/** Runs the `lotbay` command and returns its exit code. */
export async function runLotbay(args: string[], terminal: Terminal): Promise<number> {
  const program = new Command("lotbay")
    .description("Runs a warehouse's side of Lotbay: customers, stock, requests and invoices.")
    .version(manifest.version)
    .option("--json", "print the result as JSON")
    .option("--warehouse <code>", "the warehouse to act for, if there are several")
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: (text) => terminal.stdout.write(text),
      writeErr: (text) => terminal.stderr.write(text),
    })
    .showHelpAfterError("Add --help to see how the command is used.")
    .exitOverride();

  const actions = new Actions(terminal);
  addSetupCommands(program, actions);
  addPeopleCommands(program, actions);
  addRequestCommands(program, actions);
  addStockCommands(program, actions);
  addImportCommands(program, actions);

  try {
    await program.parseAsync(args, { from: "user" });
    return actions.exitCode;
  } catch (error) {
    const isUsage = error instanceof CommanderError;
    if (isUsage && error.exitCode === 0) return 0;
    const failure = isUsage ? usageRefusal(error) : error;
    const detail = explainFailure(failure);
    // Commander has already printed its own errors.
    if (!isUsage) terminal.stderr.write(`${harmless(detail)}\n`);
    if (program.opts().json) {
      const problem = failure instanceof Refusal ? failure.problem : { code: "failed", detail };
      terminal.stdout.write(`${asJson(problem)}\n`);
    }
    return 1;
  }
}
