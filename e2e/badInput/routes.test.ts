import { customerRoutes, fileRoutes, parseCall } from "@lotbay/contract/schemas";
import { warehouseRoutes } from "@lotbay/contract/warehouse";
import fc from "fast-check";
import sql from "sql-template-tag";
import { afterAll, expect, test } from "vitest";
import { writeCursor } from "../../backend/src/services/lists/paging";
import { at, openDesk } from "../../dev/testing/desk";
import { dataDigests } from "../../dev/testing/storedData";
import { openTestStage } from "../../dev/testing/testStage";
import { awkwardText, STACK_TRACE, unstorableText } from "./values";

const stage = await openTestStage();
afterAll(stage.close);
const digests = await dataDigests(stage.parts.db);

const desk = await openDesk(stage);
const report = await desk.report(at("06:00"), { totalCartons: 1_000 });
const batch = await desk.batch();
const [user] = (await stage.operator("GET", `/customers/${desk.code}/users`)).body.items;
const deletion = (await desk.post("/deletion-requests")).body;

/** A good value for each field of any route. */
const GOOD = {
  ...{ email: desk.email, password: "a wrong guess", challengeId: "c", code: "123456", token: "t" },
  ...{ currentPassword: "a wrong guess", newPassword: "pallets by the door", active: true },
  ...{ mailPreference: "all", companyName: "Harbour Foods", customerCode: desk.code },
  ...{ cursor: "", limit: 5, search: "rice", from: "2026-07-01", to: "2026-07-31", status: "" },
  ...{ stock: "in", order: "oldest", paid: "true", productId: batch.productId, groupId: "GRP-1" },
  ...desk.delivery({ batchId: batch.id, quantity: 1, dispatchDate: "2026-07-16", timeZone: "UTC" }),
  ...{ buyerName: "Corner Market", referenceNo: "PO-7", instructions: "Gate 2", note: "Too late" },
  ...{ reason: "No slot", destination: "Dock 3", transport: "Van", dispatchedAt: at("08:04") },
  except: "1,2",
  lines: [{ batchId: batch.id, quantity: 1 }],
  invoices: [{ number: "INV-1", amount: "1.50", issuedAt: "2026-07-01", paid: false }],
  asOf: at("07:00"),
  batches: [
    {
      productName: "Peas",
      sku: "P",
      lotNumber: "1",
      batchKey: "K",
      company: "C",
      onHandCartons: 1,
    },
    {
      productName: "Corn",
      inwardDate: "2026-07-01",
      expiryDate: "2027-07-01",
      totalCartons: 2,
      dispatchedCartons: 1,
    },
  ],
};

async function goodCall(route, token) {
  const isDispatch = route.path.endsWith("/dispatch");
  const request = await (isDispatch ? desk.approved(batch, 1) : desk.request(batch, 1));
  const inPath = {
    "customers/:code": desk.code,
    "users/:id": user.id,
    "batches/:id": batch.id,
    "products/:id": batch.productId,
    "requests/:id": request.id,
    "requests/:dispatchId": request.dispatchId,
    "stock-reports/:id": report.id,
    "invoices/:number": "INV-1",
    "deletion-requests/:id": deletion.id,
  };
  const pick = (names, from) =>
    Object.fromEntries(names.map((name) => [name, from[name] ?? expect.unreachable(name)]));
  const call = {
    ...(!route.open && { token }),
    ...(route.keyed && { key: "" }),
    params: pick(route.path.match(/[\w-]+\/:\w+/g) ?? [], inPath),
    query: pick(Object.keys(route.query?.shape ?? {}), GOOD),
    ...(route.body && { body: pick(Object.keys(route.body.shape), GOOD) }),
  };
  // Were the rest of the call invalid, the one bad value in it would never be reached.
  parseCall(route, call);
  return call;
}

/** The path to every value of a call, at any depth. */
function slotsOf(value, path = []) {
  const inner = typeof value === "object" ? Object.entries(value) : [];
  const slots = inner.flatMap(([name, part]) => slotsOf(part, [...path, name]));
  return ["", "params", "query"].includes(path.join()) ? slots : [path, ...slots];
}

const sortKey = fc.oneof(
  fc.constantFrom("1", "2026-07-01", at("07:00"), true, 0),
  fc.constantFrom("0000-01-01T00:00:00.000Z", "9999-12-31T23:59:59.999Z", "\ud800", 2 ** 31, -1),
  awkwardText,
  unstorableText
);
const madeUpCursor = fc.array(sortKey, { minLength: 1, maxLength: 3 }).map(writeCursor);
const badJson = fc.oneof(
  unstorableText.map((text) => JSON.stringify(text)),
  fc.constantFrom('"a\\ud800"', "1e999", "-1", "0.5", "9".repeat(30), "[[1]]", '{"$gt":', "'"),
  fc.constantFrom("[".repeat(20_000) + "]".repeat(20_000), `"${"x".repeat(6_000_000)}"`)
);

/** Values as they go on the wire: `bad` ones must be refused, and `awkward` ones may be. */
function valuesFor([part, name]) {
  if (part === "body") {
    return {
      bad: badJson,
      awkward: fc.oneof(awkwardText, fc.jsonValue()).map((value) => JSON.stringify(value)),
    };
  }
  const overlong = fc.constant("x".repeat(5_000));
  const awkward = (name === "cursor" ? madeUpCursor : awkwardText).map((text) =>
    encodeURIComponent(text).slice(0, 5_000)
  );
  if (part === "key" || part === "token") return { bad: overlong, awkward };
  const malformed = part === "params" ? ["%ED%A0%80", "%"] : [`1&${name}=2`];
  return { bad: fc.oneof(overlong, fc.constantFrom("a%00b", ...malformed)), awkward };
}

async function send(prefix, route, good, slot, value) {
  const call = structuredClone(good);
  const owner = slot.slice(0, -1).reduce((outer, name) => outer[name], call);
  owner[slot.at(-1)] = slot[0] === "body" ? "<slot>" : value;

  const path = route.path.replace(
    /([\w-]+)\/:\w+/g,
    (name, list) => `${list}/${call.params[name]}`
  );
  const query = Object.entries(call.query).map((pair) => pair.join("="));
  const response = await fetch(`${stage.origin}${prefix}${path}?${query.join("&")}`, {
    method: route.method.toUpperCase(),
    headers: {
      Authorization: `Bearer ${call.token}`,
      ...(call.key && { "Idempotency-Key": call.key }),
    },
    body: JSON.stringify(call.body)?.replace('"<slot>"', () => value),
  });
  return { status: response.status, text: await response.text() };
}

const ROUTES = [
  ...Object.values({ ...customerRoutes, ...fileRoutes }).map((route) => [
    "/api",
    route,
    desk.token,
  ]),
  ...Object.values(warehouseRoutes).map((route) => ["/api/warehouse/v1", route, stage.apiKey]),
];

for (const [index, [prefix, route, token]] of ROUTES.entries()) {
  test(`${route.method} ${prefix}${route.path} refuses bad input, and then changes nothing`, async () => {
    await stage.parts.db.query(sql`TRUNCATE rate_limits, password_tries`);
    const good = await goodCall(route, token);
    const slots = slotsOf(good);
    const spoilings = fc
      .tuple(fc.constantFrom(...slots), fc.constantFrom("bad", "awkward"))
      .chain(([slot, kind]) => valuesFor(slot)[kind].map((value) => ({ slot, kind, value })));

    let stored = await digests();
    await fc.assert(
      fc.asyncProperty(fc.noBias(spoilings), async ({ slot, kind, value }) => {
        const { status, text } = await send(prefix, route, good, slot, value);
        if (kind === "bad" || status >= 300) {
          expect(String(status), text).toMatch(/^4/);
          expect(JSON.parse(text)).toMatchObject({ status, detail: expect.any(String) });
          expect(text).not.toMatch(STACK_TRACE);
          expect(await digests()).toEqual(stored);
        } else {
          stored = await digests();
        }
      }),
      { seed: index, numRuns: slots.length * 6, endOnFailure: true }
    );
  });
}

test("the figures agree after whatever was accepted", async () => {
  expect((await stage.lotbay("check")).stdout).toContain("Every figure agrees.");
});
