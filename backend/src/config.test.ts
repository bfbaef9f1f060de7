import { expect, test } from "vitest";
import { buildApp } from "./app";
import { readSettings, SetupError } from "./config";
import { databaseAddress } from "./db/address";

const REQUIRED = {
  DATABASE_URL: "postgres://lotbay:hunter2@db.example/lotbay",
  SMTP_URL: "smtps://lotbay:hunter2@mail.example",
  MAIL_FROM: "Lotbay <stock@north.example>",
  PUBLIC_URL: "https://stock.example/",
  APP_SECRET: "hunter2".repeat(5),
};

function complaintAbout(environment) {
  try {
    return readSettings(environment);
  } catch (error) {
    expect(error).toBeInstanceOf(SetupError);
    return error.message;
  }
}

test("the required settings are enough, and an empty one counts as not set", () => {
  expect(readSettings({ ...REQUIRED, PORT: "" })).toMatchObject({
    host: "127.0.0.1",
    port: 4000,
    callsPerMinute: 1_200,
    publicUrl: "https://stock.example",
    trustProxy: undefined,
  });
});

test("each missing setting gets a line that names it", () => {
  expect(complaintAbout({}).split("\n")).toEqual(
    Object.keys(REQUIRED).map((name) => `${name} is required`)
  );
});

test.each([
  ["DATABASE_URL", "mysql://lotbay:hunter2@db.example", "must be an address such as"],
  ["DATABASE_URL", "postgres://db.example/lotbay?sslrootcert=missing.pem", "must exist"],
  ["SMTP_URL", "mail.example:587", "must be an address such as"],
  ["SMTP_URL", "smtp:mail.example", "must be an address such as"],
  ["SMTP_URL", "smtp://lotbay:hunter2%@mail.example", "as %25"],
  ["MAIL_FROM", "Lotbay", "must be a sender"],
  ["PUBLIC_URL", "http://stock.example", "must use https"],
  ["PUBLIC_URL", "https://stock.example/lotbay", "must have no path"],
  ["APP_SECRET", "hunter2", "32 characters or more"],
  ["HOST", "0.0.0.0", "set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY"],
  ["PORT", "http", "must be a port number"],
  ["PORT", "65536", "must be a port number"],
  ["CALLS_PER_MINUTE", "0", "must be a whole number above 0"],
  ["CALLS_PER_MINUTE", "1.5", "must be a whole number above 0"],
  ["TLS_KEY_FILE", "missing.pem", "cannot be read"],
  ["TLS_CERT_FILE", "package.json", "a PEM certificate and its key"],
  ["TRUST_PROXY", "true", "must list the proxy's addresses"],
  ["TRUST_PROXY", "1", "must list the proxy's addresses"],
  ["TRUST_PROXY", "10.0.1", "must list the proxy's addresses"],
  ["TRUST_PROXY", "192.0.2.1, 0.0.0.0/0", "must list the proxy's addresses"],
  ["LOG_LEVEL", "debug", "must be info, warn or error"],
])("%s=%s gets one line that names it and quotes no secret", (name, value, advice) => {
  const complaint = complaintAbout({ ...REQUIRED, [name]: value });
  expect(complaint).toMatch(new RegExp(`^${name} .*${advice}.*$`));
  expect(complaint).not.toContain("hunter2");
});

test("Express trusts the named proxies and no others", () => {
  const settings = readSettings({
    ...REQUIRED,
    HOST: "0.0.0.0",
    TRUST_PROXY: "loopback, 192.0.2.0/28, 2001:db8::1",
  });
  const isTrusted = buildApp({ settings }).get("trust proxy fn");
  expect(
    ["::1", "192.0.2.15", "192.0.2.16", "2001:db8::1", "2001:db8::2"].filter((peer) =>
      isTrusted(peer)
    )
  ).toEqual(["::1", "192.0.2.15", "2001:db8::1"]);
});

test.each([
  "db.example/lotbay",
  "192.0.2.5/lotbay",
  "localhost/lotbay?host=db.example",
  "db.example/lotbay?sslmode=prefer",
  "db.example/lotbay?sslmode=require",
  "db.example/lotbay?sslmode=no-verify",
  "db.example/lotbay?ssl=0",
  "127.0.0.1/lotbay?sslmode=require",
  "127.0.0.1/lotbay?ssl=true",
])("postgres://%s needs TLS and a verified certificate", (rest) => {
  expect(databaseAddress(`postgres://${rest}`).ssl).toEqual({ rejectUnauthorized: true });
});

test.each([
  "localhost/lotbay",
  "[::1]/lotbay",
  "/lotbay?host=/run/postgresql",
  "db.example/lotbay?sslmode=disable",
])("postgres://%s goes unencrypted", (rest) => {
  expect(databaseAddress(`postgres://${rest}`).ssl).toBe(false);
});
