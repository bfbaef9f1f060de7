import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buildApp } from "../backend/src/app";
import type { WarehouseCaller } from "../backend/src/auth/callers";
import { hashChosenPassword } from "../backend/src/auth/passwords";
import { readSettings } from "../backend/src/config";
import { openDatabase } from "../backend/src/db/connection";
import { migrate } from "../backend/src/db/migrate";
import { openLog } from "../backend/src/log";
import { createSmtpMailer } from "../backend/src/mail/mailer";
import type { Parts } from "../backend/src/parts";
import { inviteAgain } from "../backend/src/services/accounts/invitations";
import { openSignIn } from "../backend/src/services/accounts/sessions";
import { setUserActive } from "../backend/src/services/accounts/users";
import { addApiKey } from "../backend/src/services/apiKeys";
import { putCustomer } from "../backend/src/services/customers";
import { addWarehouse } from "../backend/src/services/warehouses";
import { openInbox, type Inbox } from "./inbox";
import { SAMPLE_WAREHOUSE } from "./sample/people";
import { localEnvironment } from "./settings";
import { settableClock, succeeded, type CallOptions, type Reply, type Stage } from "./stage";

export interface RealStage extends Stage {
  parts: Parts;
  warehouse: WarehouseCaller;
  apiKey: string;
  origin: string;
  inbox: Inbox;
  environment: Record<string, string>;
  logLines: string[];
  /** Calls a route under `/api/warehouse/v1`, with the warehouse's key unless given another. */
  operator: Stage["call"];
  close(): Promise<void>;
}

export async function callHttp<Body>(
  method: string,
  url: string,
  { token, query = {}, body, idempotencyKey }: CallOptions = {}
): Promise<Reply<Body>> {
  const address = new URL(url);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) address.searchParams.set(name, String(value));
  }
  const response = await fetch(address, {
    method: method.toUpperCase(),
    body: body === undefined ? undefined : JSON.stringify(body),
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
    },
  });
  const isJson = response.headers.get("Content-Type")?.includes("json");
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: (isJson ? await response.json() : Buffer.from(await response.arrayBuffer())) as Body,
  };
}

/** The real server, in this process. Queued mail leaves only when asked to. */
export async function openRealStage(
  databaseUrl: string,
  overrides: Record<string, string> = {}
): Promise<RealStage> {
  await migrate(databaseUrl);
  const inbox = await openInbox();
  const environment = {
    ...localEnvironment(databaseUrl, inbox),
    CALLS_PER_MINUTE: "100000000",
    ...overrides,
  };
  const settings = readSettings(environment);
  const clock = settableClock();
  const logLines: string[] = [];
  const log = openLog("info", { write: (line) => logLines.push(line) });
  const db = openDatabase(databaseUrl);
  const parts: Parts = { db, settings, log, mailer: createSmtpMailer(settings), clock: clock.now };
  const known = await db.Warehouse.findOne({ where: { code: SAMPLE_WAREHOUSE.code }, raw: true });
  const { warehouse, apiKey } = known
    ? { warehouse: known, ...(await addApiKey(parts, known, "Stage")) }
    : await addWarehouse(parts, SAMPLE_WAREHOUSE);

  const server = buildApp(parts).listen(0, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const call: Stage["call"] = (method, path, options) =>
    callHttp(method, `${origin}/api${path}`, options);
  const operator: Stage["call"] = (method, path, options) =>
    call(method, `/warehouse/v1${path}`, { token: apiKey, ...options });
  const post = async (path: string, body?: object): Promise<void> => {
    succeeded(await operator("POST", path, { body }));
  };

  return {
    ...clock,
    parts,
    warehouse,
    apiKey,
    origin,
    inbox,
    environment,
    logLines,
    call,
    operator,
    async addCompany({ email, password, ...company }) {
      const { id: customerId } = await putCustomer(parts, warehouse, company);
      const user =
        (await db.User.findOne({ where: { email } })) ??
        (await db.User.create({
          customerId,
          email,
          passwordHash: await hashChosenPassword(password, email, "password"),
          createdAt: clock.now(),
        }));
      return db.transaction((transaction) => openSignIn(parts, transaction, user));
    },
    mailedCode: inbox.codeFor,
    deactivate: async (email) => void (await setUserActive(parts, warehouse, { email }, false)),
    async invite(email) {
      await inviteAgain(parts, warehouse, { email });
      return inbox.linkFor(email).replace(/.*#token=/, "");
    },
    reportStock: (code, batches) =>
      post(`/customers/${code}/stock-reports`, { asOf: clock.now(), batches }),
    putInvoices: (code, invoices) => post(`/customers/${code}/invoices`, { invoices }),
    act: (dispatchId, ...[action, body]) => post(`/requests/${dispatchId}/${action}`, body),
    async close() {
      server.close().closeAllConnections();
      await Promise.all([inbox.close(), db.sequelize.close()]);
    },
  };
}
