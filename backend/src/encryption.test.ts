import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { request } from "node:https";
import { createRequire } from "node:module";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream";
import { TLSSocket } from "node:tls";
import { pathToFileURL } from "node:url";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { openInbox } from "../../dev/inbox";
import { makeCertificate } from "../../dev/testing/certificate";
import { addCustomer } from "../../dev/testing/factories";
import { openTestStage } from "../../dev/testing/testStage";
import { readSettings } from "./config";
import { databaseAddress } from "./db/address";
import { openDatabase } from "./db/connection";
import { codeLetter } from "./mail/accountLetters";
import { createSmtpMailer } from "./mail/mailer";

const stage = await openTestStage();
const folder = await mkdtemp(join(tmpdir(), "lotbay-"));
afterAll(() => Promise.all([stage.close(), rm(folder, { recursive: true })]));
const [ours, anotherHosts] = [
  await makeCertificate(folder),
  await makeCertificate(folder, "192.0.2.1"),
];

async function inboxWith(options) {
  const inbox = await openInbox(options);
  onTestFinished(inbox.close);
  return inbox;
}

/** The URL of a listener that answers PostgreSQL's request for TLS, then passes on to the stage's database. */
async function databaseBehind(certificate, query = "") {
  const {
    host,
    port,
    username,
    password = "",
    database,
  } = databaseAddress(stage.environment.DATABASE_URL);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const front = createServer((socket) =>
    socket
      .on("error", () => undefined)
      .once("data", () => {
        if (!certificate) return socket.end("N");
        socket.write("S");
        const secured = new TLSSocket(socket, { isServer: true, ...certificate });
        pipeline(secured, connect(target), secured, () => undefined);
      })
  );
  onTestFinished(() => void front.close());
  await once(front.listen(0, "127.0.0.1"), "listening");
  const user = [username, password].map(encodeURIComponent).join(":");
  return `postgres://${user}@127.0.0.1:${front.address().port}/${database}?sslmode=require${query}`;
}

/** Starts the production entry, and returns its port. Node reads its trusted certificates only at start. */
async function startProcess(settings) {
  const loader = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;
  const server = spawn(
    process.execPath,
    ["--import", loader, join(import.meta.dirname, "main.ts")],
    {
      cwd: folder,
      env: { ...stage.environment, PORT: "0", ...settings },
      stdio: ["ignore", "pipe", "inherit"],
    }
  );
  const exited = once(server, "exit");
  onTestFinished(async () => {
    server.kill();
    await exited;
  });
  for await (const line of createInterface(server.stdout)) {
    const { msg, port } = JSON.parse(line);
    if (msg === "listening") return port;
  }
  throw new Error("The server did not start");
}

test("a sign-in travels over HTTPS, PostgreSQL's TLS and STARTTLS, each verified", async () => {
  const { email, password } = await addCustomer(stage);
  const inbox = await inboxWith(ours);
  const port = await startProcess({
    NODE_EXTRA_CA_CERTS: ours.certFile,
    TLS_CERT_FILE: ours.certFile,
    TLS_KEY_FILE: ours.keyFile,
    SMTP_URL: `${inbox.url}?requireTLS=true`,
    DATABASE_URL: await databaseBehind(ours),
  });
  async function login(tlsOptions = {}) {
    const call = request(`https://127.0.0.1:${port}/api/auth/login`, {
      method: "POST",
      ca: ours.cert,
      agent: false,
      ...tlsOptions,
    });
    const [response] = await once(call.end(JSON.stringify({ email, password })), "response");
    return { status: response.resume().statusCode, protocol: response.socket.getProtocol() };
  }

  expect(await login()).toEqual({ status: 200, protocol: "TLSv1.3" });
  expect(inbox.mails).toMatchObject([{ recipients: [email], encrypted: true }]);
  const outdated = { minVersion: "TLSv1", maxVersion: "TLSv1.1", ciphers: "DEFAULT@SECLEVEL=0" };
  await expect(login(outdated)).rejects.toThrow("alert protocol version");
  await expect(fetch(`http://127.0.0.1:${port}/api/health/live`)).rejects.toThrow("fetch failed");
});

test("a key that is not the certificate's stops the server", () => {
  const files = { TLS_CERT_FILE: ours.certFile, TLS_KEY_FILE: anotherHosts.keyFile };
  expect(() => readSettings({ ...stage.environment, ...files })).toThrow(
    "a PEM certificate and its key"
  );
});

describe("mail that needs TLS", () => {
  test.each([
    ["offers none", { disabledCommands: ["STARTTLS"] }, "smtp", "STARTTLS"],
    ["is not trusted after STARTTLS", ours, "smtp", "self-signed certificate"],
    [
      "is not trusted from the start",
      { ...ours, secure: true },
      "smtps",
      "self-signed certificate",
    ],
  ])("is not sent to a server that %s", async (_case, options, scheme, reason) => {
    const inbox = await inboxWith(options);
    const smtpUrl = `${inbox.url.replace("smtp", scheme)}?requireTLS=true`;
    const mailer = createSmtpMailer({ ...stage.parts.settings, smtpUrl });

    await expect(mailer.send("clerk@harbour.example", codeLetter("012345"))).rejects.toThrow(
      reason
    );
    expect(inbox.mails).toEqual([]);
  });
});

describe("a database connection that needs TLS", () => {
  async function outcomeOf(served, trusted?) {
    const query = trusted && `&sslrootcert=${encodeURIComponent(trusted.certFile)}`;
    const { sequelize } = openDatabase(await databaseBehind(served, query));
    return sequelize
      .authenticate()
      .then(
        () => "connected",
        ({ message }) => message
      )
      .finally(() => sequelize.close());
  }

  test("trusts the certificate that its URL names", async () => {
    expect(await outcomeOf(ours, ours)).toBe("connected");
  });

  test("refuses no TLS, an unknown certificate, and a trusted one for another host", async () => {
    expect(await outcomeOf(undefined)).toContain("does not support SSL");
    expect(await outcomeOf(ours)).toContain("self-signed certificate");
    expect(await outcomeOf(anotherHosts, anotherHosts)).toContain("does not match certificate");
  });
});
