import { pino, stdTimeFunctions, type DestinationStream, type Logger } from "pino";
import { driverCode } from "./db/errors";

/**
 * Database and SMTP errors quote row values and addresses in their messages and properties,
 * so the log keeps only an error's kind and where it was thrown.
 */
export function describeFault(error: unknown): object {
  if (!(error instanceof Error)) return { name: typeof error };
  const frames = error.stack?.replace(error.message, "").match(/^ {4}at .*$/gm) ?? [];
  return {
    name: error.name,
    code: driverCode(error),
    smtpStatus: "responseCode" in error ? error.responseCode : undefined,
    at: frames.map((frame) => frame.slice("    at ".length)),
  };
}

export function openLog(level: string, destination: DestinationStream): Logger {
  return pino(
    { level, timestamp: stdTimeFunctions.isoTime, serializers: { fault: describeFault } },
    destination
  );
}
