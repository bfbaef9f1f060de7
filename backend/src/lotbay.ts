#!/usr/bin/env node
import { runLotbay } from "./cli/program";
import { loadEnvironment } from "./config";

process.exitCode = await runLotbay(process.argv.slice(2), {
  environment: loadEnvironment(),
  stdout: process.stdout,
  stderr: process.stderr,
});
