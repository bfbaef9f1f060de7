import { customerRoutes, fileRoutes } from "@lotbay/contract/schemas";
import { warehouseRoutes } from "@lotbay/contract/warehouse";
import { strFromU8, unzipSync } from "fflate";
import { afterAll, describe, expect, test, vi } from "vitest";
import { SAMPLE_WAREHOUSE } from "../../../dev/sample/people";
import { succeeded } from "../../../dev/stage";
import { addCustomer } from "../../../dev/testing/factories";
import { signInSteps } from "../../../dev/testing/signIn";
import { storedRows } from "../../../dev/testing/storedRows";
import { openTestStage } from "../../../dev/testing/testStage";
import { buildApp } from "../app";
import { addWarehouse } from "../services/warehouses";

// Held still, since a PDF shows the time of its making.
vi.setSystemTime(Date.now());
const stage = await openTestStage();
afterAll(stage.close);
const steps = signInSteps(stage);

/** In every text that belongs to the owner, whose records the strangers ask for. */
const MARK = "zanzibar";
const PERIOD = { from: "2020-01-01", to: "2099-12-31" };
const INVOICE = { number: `${MARK}-1`, amount: "10.00", issuedAt: "2026-03-01", paid: false };

let owners = 0;
async function addOwner() {
  const code = `${MARK}${++owners}`;
  const owner = await addCustomer(stage, { code, companyName: MARK, email: `${code}@own.example` });
  const batch = await owner.addBatch({ productName: MARK, sku: MARK, lotNumber: MARK });
  const details = { buyerName: MARK, deliveryAddress: `1 ${MARK} Road` };
  const pending = await owner.request(batch, 5, details);
  const approved = await owner.approved(batch, 5, details);
  await stage.putInvoices(code, [INVOICE]);
  const deletion = succeeded(await owner.post("/deletion-requests"));
  const first = async (list) =>
    (await stage.operator("GET", `/customers/${code}/${list}`)).body.items[0];
  const [user, report] = [await first("users"), await first("stock-reports")];
  return { ...owner, batch, pending, approved, deletion, user, report };
}

const absent = { id: "987654", productId: "987654", dispatchId: "DSP-987654" };
const NOBODY = {
  code: "NOBODY",
  batch: absent,
  pending: absent,
  approved: absent,
  deletion: absent,
  user: absent,
  report: absent,
};

const { apiKey: southKey } = await addWarehouse(stage.parts, {
  ...SAMPLE_WAREHOUSE,
  code: "SOUTH",
});
const neighbour = await addCustomer(stage);
const southerner = { email: "clerk@south.example", password: "a quiet loading bay" };
await stage.operator("PUT", "/customers/S", { token: southKey, body: { companyName: "South" } });
await stage.operator("POST", "/customers/S/users", {
  token: southKey,
  body: { email: southerner.email },
});
await steps.setPassword(steps.linkToken(southerner.email), southerner.password);

// What a route must do for a stranger: refuse the owner's ids, or keep to the stranger's own records.
const refuses = (call) => ({ kind: "refuses", call });
const keepsToOwn = (call = () => ({})) => ({ kind: "keepsToOwn", call });
const OPEN = { kind: "open" };

const byBatch = refuses((of) => ({ params: { id: of.batch.id } }));
const byCode = (body?) => refuses(({ code }) => ({ params: { code }, body }));
const byUser = (body?) => refuses((of) => ({ params: { id: of.user.id }, body }));
const byDispatchId = (which, body?) =>
  refuses((of) => ({ params: { dispatchId: of[which].dispatchId }, body }));
const overPeriod = keepsToOwn(() => ({ query: PERIOD }));
const line = (of) => ({ batchId: of.batch.id, quantity: 1 });

const CUSTOMER_CASES = {
  startSignIn: OPEN,
  enterCode: OPEN,
  resendCode: OPEN,
  setPassword: OPEN,
  forgotPassword: OPEN,
  signOut: keepsToOwn(),
  signOutEverywhere: keepsToOwn(),
  changePassword: keepsToOwn((_of, { password }) => ({
    body: { currentPassword: password, newPassword: password },
  })),
  getAccount: keepsToOwn(),
  setPreferences: keepsToOwn((of) => ({
    body: { mailPreference: "none", id: of.user.id, customerId: of.user.customerId },
  })),
  requestDeletion: keepsToOwn(),
  getDashboard: keepsToOwn(),
  listBatches: keepsToOwn(),
  getBatch: byBatch,
  listMovements: byBatch,
  listProducts: keepsToOwn(),
  proposeLines: refuses((of) => ({ params: { id: of.batch.productId }, query: { quantity: 1 } })),
  listRequests: keepsToOwn(),
  getRequest: refuses((of) => ({ params: { id: of.pending.id } })),
  createRequest: refuses((of) => ({ body: neighbour.delivery(line(of)) })),
  createGroup: refuses((of) => ({ body: neighbour.delivery({ lines: [line(of)] }) })),
  cancelRequest: refuses((of) => ({ params: { id: of.pending.id } })),
  listBuyers: keepsToOwn(),
  listInvoices: keepsToOwn(),
  listBatchBalances: overPeriod,
  listProductBalances: overPeriod,
  getCharts: keepsToOwn(() => ({ query: { to: stage.now().toISOString().slice(0, 10) } })),
  batchesCsv: keepsToOwn(),
  batchesXlsx: keepsToOwn(),
  requestsCsv: keepsToOwn(),
  requestsXlsx: keepsToOwn(),
  statementCsv: overPeriod,
  statementXlsx: overPeriod,
  statementPdf: overPeriod,
};

const WAREHOUSE_CASES = {
  listCustomers: keepsToOwn(),
  listUsers: byCode(),
  addUser: byCode({ email: "new@own.example" }),
  setUserActive: byUser({ active: false }),
  inviteAgain: byUser(),
  unlockUser: byUser(),
  signOutUser: byUser(),
  listReports: byCode(),
  reportStock: byCode({ asOf: "2026-03-01", batches: [{ productName: "Tea", totalCartons: 1 }] }),
  withdrawReport: refuses(({ code, report }) => ({ params: { code, id: report.id } })),
  putInvoices: byCode({ invoices: [{ ...INVOICE, paid: true }] }),
  withdrawInvoice: refuses(({ code }) => ({ params: { code, number: INVOICE.number } })),
  listRequests: keepsToOwn(),
  getRequest: byDispatchId("pending"),
  approveRequest: byDispatchId("pending"),
  rejectRequest: byDispatchId("pending", { reason: "No truck" }),
  dispatchRequest: byDispatchId("approved", { quantity: 5 }),
  cancelRequest: byDispatchId("pending"),
  readEvents: keepsToOwn(),
  listDeletions: keepsToOwn(),
  completeDeletion: refuses((of) => ({ params: { id: of.deletion.id } })),
  putCustomer: keepsToOwn(({ code }) => ({ params: { code }, body: { companyName: "Renamed" } })),
};

const SIDES = [
  {
    prefix: "/api",
    routes: { ...customerRoutes, ...fileRoutes },
    cases: CUSTOMER_CASES,
    unidentified: "signed_out",
    wrongKind: () => stage.apiKey,
    rightful: (owner) => owner,
    strangers: [neighbour, southerner],
  },
  {
    prefix: "/api/warehouse/v1",
    routes: warehouseRoutes,
    cases: WAREHOUSE_CASES,
    unidentified: "invalid_api_key",
    wrongKind: (owner) => owner.token,
    rightful: () => ({ token: stage.apiKey }),
    strangers: [{ token: southKey }],
  },
];

/** What an answer says, without the packaging of a file. */
function contentOf(route, { body }) {
  if (route.file === "pdf")
    return body
      .toString("latin1")
      .match(/stream\n.*?endstream/gs)
      .join();
  if (route.file !== "xlsx") return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  const sheets = unzipSync(body, { filter: ({ name }) => name.startsWith("xl/") });
  return Object.values(sheets)
    .map((sheet) => strFromU8(sheet))
    .join();
}

async function rowsOf({ user: { customerId } }) {
  const { customers, ...tables } = await storedRows(stage);
  const rows = Object.values(tables)
    .flat()
    .filter((row) => row.customer_id === customerId);
  return [customers.find(({ id }) => id === customerId), ...rows];
}

test("Express serves the routes of the tables and no others", () => {
  const { stack } = buildApp(stage.parts).router;
  const served = stack.flatMap(({ route }) =>
    Object.keys(route?.methods ?? {}).map((method) => `${method} ${route.path}`)
  );
  const tabled = SIDES.flatMap(({ prefix, routes }) =>
    Object.values(routes).map(({ method, path }) => `${method} ${prefix}${path}`)
  );
  const publicRoutes = ["get /api/health/live", "get /api/health/ready", "get /api/openapi.json"];

  expect(served.sort()).toEqual([...tabled, ...publicRoutes].sort());
  expect(stack.filter(({ route }) => !route).map(({ name }) => name)).toEqual([
    "apiHeaders",
    "logCall",
    "noSuchRoute",
    "noSuchRoute",
    "sendProblem",
  ]);
});

describe.each(SIDES)("under $prefix", (side) => {
  test("every route has a case, and only the sign-in steps are open", () => {
    const openness = (table, isOpen) =>
      Object.fromEntries(Object.entries(table).map(([name, one]) => [name, isOpen(one)]));
    expect(openness(side.cases, (one) => one === OPEN)).toEqual(
      openness(side.routes, (route) => route.open === true)
    );
  });

  const guarded = Object.keys(side.cases).filter((name) => side.cases[name] !== OPEN);
  test.each(guarded)("%s serves its rightful caller alone", async (name) => {
    const [route, { kind, call }] = [side.routes[name], side.cases[name]];
    const send = (caller, of, filter = {}) => {
      const { params, query, body } = call(of, caller);
      const path =
        side.prefix.slice("/api".length) + route.path.replace(/:(\w+)/g, (_, key) => params[key]);
      return stage.call(route.method, path, {
        token: caller.token,
        query: { ...query, ...filter },
        body,
      });
    };
    const isOwnRead = kind === "keepsToOwn" && route.method === "get";
    const seenBefore = new Map();
    for (const stranger of side.strangers) {
      if (stranger.email && !(await steps.isSignedIn(stranger.token)))
        stranger.token = await steps.signIn(stranger);
      if (isOwnRead) seenBefore.set(stranger, contentOf(route, await send(stranger, NOBODY)));
    }
    const owner = await addOwner();
    const [rowsBefore, mailsBefore] = [await rowsOf(owner), stage.inbox.mails.length];

    for (const token of [undefined, "made-up", side.wrongKind(owner)]) {
      expect((await send({ ...owner, token }, owner)).body).toMatchObject({
        status: 401,
        code: side.unidentified,
      });
    }
    for (const stranger of side.strangers) {
      const reply = await send(stranger, owner);
      expect(reply.status).toBe(kind === "refuses" ? 404 : (route.status ?? 200));
      if (kind === "refuses") expect(reply.body).toEqual((await send(stranger, NOBODY)).body);
      if (!isOwnRead) continue;
      expect(contentOf(route, reply)).toBe(seenBefore.get(stranger));

      const {
        code: customerCode,
        batch: { id: batchId, productId, customerId },
      } = owner;
      for (const [key, value] of Object.entries({
        search: MARK,
        batchId,
        productId,
        customerCode,
        customerId,
      })) {
        if (key !== "customerId" && !route.query?.shape[key]) continue;
        const filtered = await send(stranger, owner, { [key]: value });
        expect(contentOf(route, filtered)).toBe(
          contentOf(route, await send(stranger, owner, { [key]: absent.id }))
        );
      }
    }
    expect(await rowsOf(owner)).toEqual(rowsBefore);
    expect(stage.inbox.mails).toHaveLength(mailsBefore);

    // Shows that the call was well formed, and that there was something to keep from the strangers.
    const rightful = await send(side.rightful(owner), owner);
    expect(rightful.status).toBe(route.status ?? 200);
    expect([...seenBefore.values()]).not.toContain(contentOf(route, rightful));
  });
});

test("a report cannot be withdrawn under the code of another customer", async () => {
  const { report } = await addOwner();
  const withdraw = (code, token) =>
    stage.operator("DELETE", `/customers/${code}/stock-reports/${report.id}`, { token });
  expect((await withdraw("S", southKey)).status).toBe(404);
  expect((await withdraw(neighbour.code, stage.apiKey)).status).toBe(404);
});
