import { runLotbay } from "../backend/src/cli/program";
import { prepareDevDatabase } from "./database";
import { localEnvironment, openTerminalInbox } from "./settings";

const databaseUrl = await prepareDevDatabase();
const inbox = await openTerminalInbox();
const { stdout, stderr } = process;
const environment = localEnvironment(databaseUrl, inbox);
process.exitCode = await runLotbay(process.argv.slice(2), { environment, stdout, stderr });
await inbox.close();
