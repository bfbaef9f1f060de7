import { customerRoutes, fileRoutes } from "@lotbay/contract/schemas";
import { warehouseRoutes } from "@lotbay/contract/warehouse";
import { Validator } from "@seriousme/openapi-schema-validator";
import { Ajv2020 } from "ajv/dist/2020.js";
import { afterAll, expect, test } from "vitest";
import { openTestStage } from "../../../dev/testing/testStage";
import { buildApp } from "../app";

const stage = await openTestStage();
afterAll(stage.close);
const { body: document } = await stage.call("GET", "/openapi.json");
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method }))
);
const operationOf = (id) => operations.find(({ operationId }) => operationId === id);
const routeOf = (id) => {
  const [side, name] = id.split("_");
  return (side === "app" ? { ...customerRoutes, ...fileRoutes } : warehouseRoutes)[name];
};

const [email, password] = ["clerk@harbour.example", "a quiet loading bay"];
const delivery = {
  requestedDispatchDate: "2027-03-01",
  deliveryAddress: "18 Mill Road",
  buyerName: "Mill",
};
const line = { batchId: "7", quantity: 3 };
const BODIES = {
  app_startSignIn: { email, password },
  app_enterCode: { challengeId: "abc", code: "012345" },
  app_resendCode: { challengeId: "abc" },
  app_setPassword: { token: "abc", password },
  app_changePassword: { currentPassword: "old", newPassword: password },
  app_forgotPassword: { email },
  app_setPreferences: { mailPreference: "all" },
  app_createRequest: { ...delivery, ...line },
  app_createGroup: { ...delivery, lines: [line] },
  app_cancelRequest: { note: "Plan changed" },
  warehouse_putCustomer: { companyName: "Harbour Foods" },
  warehouse_addUser: { email },
  warehouse_setUserActive: { active: false },
  warehouse_reportStock: {
    asOf: "2027-01-09T14:30:00Z",
    batches: [{ productName: "Tea", totalCartons: 4 }],
  },
  warehouse_putInvoices: {
    invoices: [{ number: "1", amount: "12.50", issuedAt: "2027-01-09", paid: true }],
  },
  warehouse_rejectRequest: { reason: "No truck" },
  warehouse_dispatchRequest: { quantity: 8, destination: "Dock 4" },
  warehouse_cancelRequest: { note: "Plan changed" },
};

test("the document is valid OpenAPI 3.1", async () => {
  const validator = new Validator();
  expect(await validator.validate(document)).toEqual({ valid: true });
  expect(validator.version).toBe("3.1");
});

test("it has every route that Express serves, and no other", () => {
  const served = buildApp(stage.parts).router.stack.flatMap(({ route }) =>
    Object.keys(route?.methods ?? {}).map(
      (method) => `${method} ${route.path.replace(/:(\w+)/g, "{$1}")}`
    )
  );
  expect(operations.map(({ method, path }) => `${method} ${path}`).sort()).toEqual(served.sort());
});

test("it gives each route's parameters, credential and refusals", () => {
  const parameters = (id) => operationOf(id).parameters.map((one) => `${one.in} ${one.name}`);
  expect(parameters("app_listMovements")).toEqual(["path id", "query cursor", "query limit"]);
  expect(parameters("app_createRequest")).toEqual(["header Idempotency-Key"]);
  expect(parameters("warehouse_withdrawReport")).toEqual(["path code", "path id"]);
  expect(
    ["app_startSignIn", "app_statementPdf", "warehouse_readEvents"].map(
      (id) => operationOf(id).security
    )
  ).toEqual([[], [{ app: [] }], [{ warehouse: [] }]]);
  expect(Object.keys(operationOf("app_createRequest").responses).join(" ")).toBe(
    "201 400 401 404 409 413 422 429 503"
  );
});

test("it describes a body for exactly the routes that take one", () => {
  const withBody = operations.filter(({ requestBody }) => requestBody);
  expect(withBody.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(BODIES).sort());
  expect(operations.filter(({ operationId }) => routeOf(operationId)?.body)).toEqual(withBody);
});

const ajv = new Ajv2020({ validateFormats: false });

test.each(Object.entries(BODIES))(
  "it accepts and refuses the same %s bodies as the server",
  (id, sample) => {
    const { required, content } = operationOf(id).requestBody;
    const isDescribed = ajv.compile(content["application/json"].schema);
    const variants = Object.keys(sample).flatMap((field) =>
      [undefined, null, "", 1.5, -1, [], [{}]].map((value) =>
        JSON.stringify({ ...sample, [field]: value })
      )
    );

    expect(isDescribed(sample)).toBe(true);
    expect(required).toBe(!isDescribed({}));
    for (const json of [...variants, JSON.stringify({ ...sample, unknown: 1 })]) {
      expect(isDescribed(JSON.parse(json)), json).toBe(
        routeOf(id).body.safeParse(JSON.parse(json)).success
      );
    }
  }
);
