import { FILE_TYPES, PROBLEMS, type ProblemCode } from "@lotbay/contract";
import {
  customerRoutes,
  fileRoutes,
  type RouteSpec,
  type RouteTable,
} from "@lotbay/contract/schemas";
import { warehouseRoutes } from "@lotbay/contract/warehouse";
import { z } from "zod";
import { createDocument } from "zod-openapi";
import type {
  ZodOpenApiOperationObject,
  ZodOpenApiPathsObject,
  ZodOpenApiResponsesObject,
} from "zod-openapi";
import manifest from "../../package.json" with { type: "json" };
import { CUSTOMER_PREFIX } from "./customer";
import { keyHeader } from "./mount";
import { WAREHOUSE_PREFIX } from "./warehouse";

const problemSchema = z
  .looseObject({
    status: z.int(),
    title: z.string(),
    code: z.string().describe("Branch on this"),
    detail: z.string().describe("A sentence for the user"),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: "Problem" });

const healthAnswer = z.object({ status: z.literal("ok") });
const serviceRoutes: RouteTable = {
  live: {
    method: "get",
    path: "/health/live",
    summary: "The process answers",
    open: true,
    answer: healthAnswer,
  },
  ready: {
    method: "get",
    path: "/health/ready",
    summary: "The database answers, and its schema is current",
    open: true,
    answer: healthAnswer,
  },
  describeApi: {
    method: "get",
    path: "/openapi.json",
    summary: "This document",
    open: true,
    answer: z.looseObject({ openapi: z.string() }),
  },
};

const SIDES = [
  {
    tag: "warehouse",
    prefix: WAREHOUSE_PREFIX,
    routes: warehouseRoutes,
    unidentified: "invalid_api_key",
  },
  {
    tag: "app",
    prefix: CUSTOMER_PREFIX,
    routes: { ...customerRoutes, ...fileRoutes, ...serviceRoutes },
    unidentified: "signed_out",
  },
] as const;

function refusalResponses(codes: ProblemCode[]): ZodOpenApiResponsesObject {
  const statuses = new Set(codes.map((code) => PROBLEMS[code][0]));
  return Object.fromEntries(
    [...statuses].map((status) => [
      status,
      {
        description: [...new Set(codes)].filter((code) => PROBLEMS[code][0] === status).join(", "),
        content: { "application/problem+json": { schema: problemSchema } },
      },
    ])
  );
}

function operation(
  side: (typeof SIDES)[number],
  name: string,
  route: RouteSpec
): ZodOpenApiOperationObject {
  const params = [...route.path.matchAll(/:(\w+)/g)].map(([, param]) => [param, z.string()]);
  const refusals: ProblemCode[] = [...(route.refusals ?? []), "rate_limited", "unavailable"];
  if (route.query ?? route.body) refusals.push("invalid_input");
  if (route.body) refusals.push("too_large");
  if (params.length > 0) refusals.push("not_found");
  if (!route.open) refusals.push(side.unidentified);

  const content = route.file
    ? { [FILE_TYPES[route.file]]: {} }
    : route.answer && { "application/json": { schema: route.answer } };
  return {
    operationId: `${side.tag}_${name}`,
    summary: route.summary,
    tags: [side.tag],
    security: route.open ? [] : [{ [side.tag]: [] }],
    // The library fails on an entry that is present but undefined.
    requestParams: {
      path: z.object(Object.fromEntries(params)),
      ...(route.query && { query: route.query }),
      ...(route.keyed && { header: keyHeader }),
    },
    requestBody: route.body && {
      required: !route.body.safeParse({}).success,
      content: { "application/json": { schema: route.body } },
    },
    responses: {
      [route.status ?? 200]: { description: "Done", content },
      ...refusalResponses(refusals),
    },
  };
}

/** The OpenAPI 3.1 document, made from the same route tables that the server runs on. */
export function describeApi(publicUrl: string): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const side of SIDES) {
    for (const [name, route] of Object.entries<RouteSpec>(side.routes)) {
      const path = side.prefix + route.path.replace(/:(\w+)/g, "{$1}");
      paths[path] = { ...paths[path], [route.method]: operation(side, name, route) };
    }
  }
  return createDocument(
    {
      openapi: "3.1.0",
      info: { title: "Lotbay", version: manifest.version },
      servers: [{ url: publicUrl }],
      paths,
      components: {
        securitySchemes: {
          warehouse: { type: "http", scheme: "bearer", description: "A warehouse's API key" },
          app: { type: "http", scheme: "bearer", description: "The token from /api/auth/otp" },
        },
      },
    },
    {
      // Answers may gain fields, so a generated client must not refuse ones that it does not know.
      override({ jsonSchema, io }) {
        if (io === "output" && jsonSchema.additionalProperties === false)
          delete jsonSchema.additionalProperties;
      },
    }
  );
}
