import type { z } from "zod";
import type { FileFormat } from "../files";
import { invalidFields, type ProblemCode } from "../problems";

/** One HTTP route. The server, the fake and the OpenAPI document are all built from these. */
export interface RouteSpec {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  summary: string;
  /** Needs no credential. */
  open?: true;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Takes an `Idempotency-Key` header. */
  keyed?: true;
  /** 200 unless given. */
  status?: 201 | 202 | 204;
  answer?: z.ZodType;
  file?: FileFormat;
  /** Beyond those that any route can give. */
  refusals?: readonly ProblemCode[];
}

export type RouteTable = Record<string, RouteSpec>;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export interface RouteInput<Route extends RouteSpec> {
  params: Record<ParamNames<Route["path"]>, string>;
  query: Route extends { query: z.ZodType } ? z.output<Route["query"]> : unknown;
  body: Route extends { body: z.ZodType } ? z.output<Route["body"]> : unknown;
  idempotencyKey?: string;
}

export type RouteAnswer<Route extends RouteSpec> = Route extends { answer: z.ZodType }
  ? z.output<Route["answer"]>
  : void;

/** Parses input, or refuses with a 400 that names each bad field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw invalidFields(
    result.error.issues.flatMap((issue) =>
      issue.code === "unrecognized_keys"
        ? issue.keys.map((key) => ({
            field: [...issue.path, key].join("."),
            message: "There is no such field",
          }))
        : [{ field: issue.path.join("."), message: issue.message }]
    )
  );
}

/** Parses a call's query and body. An empty query value counts as not given. */
export function parseCall(
  route: RouteSpec,
  call: { query: object; body: unknown }
): { query: unknown; body: unknown } {
  const given = Object.entries(call.query).filter(([, value]) => value !== "");
  return {
    query: route.query && parseInput(route.query, Object.fromEntries(given)),
    body: route.body && parseInput(route.body, call.body ?? {}),
  };
}
