import { existsSync, readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";
import { z } from "zod";
import { databaseAddress } from "./db/address";
import { isLoopback } from "./loopback";
import { smtpOptions } from "./mail/smtpOptions";

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** An origin, without a closing slash. */
  publicUrl: string;
  appSecret: string;
  host: string;
  port: number;
  tls?: { cert: Buffer; key: Buffer };
  trustProxy?: string[];
  callsPerMinute: number;
  logLevel: string;
  commandLogFile?: string;
}

/** Something that the person who runs Lotbay must put right. Its message says what. */
export class SetupError extends Error {}

const required = z.string("is required");

function succeeds(attempt: () => unknown): boolean {
  try {
    attempt();
    return true;
  } catch {
    return false;
  }
}

function url(protocol: RegExp, example: string): z.ZodType<string> {
  const fits = (address: URL): boolean =>
    protocol.test(address.protocol) && address.hostname !== "";
  return required.refine((value) => URL.canParse(value) && fits(new URL(value)), {
    error: `must be an address such as ${example}`,
    abort: true,
  });
}

function wholeNumber(least: number, most: number, error: string): z.ZodType<number> {
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .refine((value) => value >= least && value <= most, error);
}

const pemFile = z
  .string()
  .refine((path) => succeeds(() => readFileSync(path)), "names a file that cannot be read")
  .transform((path) => readFileSync(path))
  .optional();

const proxyName = z.union([z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const namesProxy = (entry: string): boolean =>
  proxyName.safeParse(entry).success && !entry.endsWith("/0");

const databaseSchema = z.object({
  DATABASE_URL: required.refine(
    (value) => /^postgres(ql)?:\/\//.test(value) && succeeds(() => databaseAddress(value)),
    "must be an address such as postgres://user:password@host/database, and any file it names must exist"
  ),
});

const settingsSchema = databaseSchema.extend({
  SMTP_URL: url(/^smtps?:$/, "smtps://user:password@mail.example.com").refine(
    (value) => succeeds(() => smtpOptions(value)),
    "must write a % in its user or password as %25"
  ),
  MAIL_FROM: required.regex(
    /^([^<>\r\n]*<[^\s@<>]+@[^\s@<>]+>|[^\s@<>]+@[^\s@<>]+)$/,
    "must be a sender such as Lotbay <stock@example.com>"
  ),
  PUBLIC_URL: url(/^https?:$/, "https://stock.example.com")
    .transform((value) => new URL(value))
    .refine((value) => value.protocol === "https:" || isLoopback(value.hostname), "must use https")
    .refine((value) => value.href === `${value.origin}/`, "must have no path"),
  APP_SECRET: required.min(32, "must have 32 characters or more"),
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65_535, "must be a port number").default(4000),
  TLS_CERT_FILE: pemFile,
  TLS_KEY_FILE: pemFile,
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .refine((list) => list.every(namesProxy), "must list the proxy's addresses, or be loopback")
    .optional(),
  CALLS_PER_MINUTE: wholeNumber(
    1,
    Number.MAX_SAFE_INTEGER,
    "must be a whole number above 0"
  ).default(1_200),
  LOG_LEVEL: z.enum(["info", "warn", "error"], "must be info, warn or error").default("info"),
  COMMAND_LOG_FILE: z.string().optional(),
});

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv
): z.output<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join("\n")
  );
}

function certificatePair(cert?: Buffer, key?: Buffer): Settings["tls"] {
  if (!cert && !key) return undefined;
  if (cert && key && succeeds(() => createSecureContext({ cert, key }))) return { cert, key };
  throw new SetupError("TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key");
}

/** The process's environment, with `.env` filling what it lacks. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(".env")) process.loadEnvFile();
  return process.env;
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const values = parseEnvironment(settingsSchema, environment);
  const tls = certificatePair(values.TLS_CERT_FILE, values.TLS_KEY_FILE);
  if (!isLoopback(values.HOST) && !tls && !values.TRUST_PROXY) {
    throw new SetupError(
      "HOST is not loopback, so set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY"
    );
  }
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: values.PUBLIC_URL.origin,
    appSecret: values.APP_SECRET,
    host: values.HOST,
    port: values.PORT,
    tls,
    trustProxy: values.TRUST_PROXY,
    callsPerMinute: values.CALLS_PER_MINUTE,
    logLevel: values.LOG_LEVEL,
    commandLogFile: values.COMMAND_LOG_FILE,
  };
}
