import { FILE_TYPES, LIMITS, Refusal, type FileFormat } from "@lotbay/contract";
import { parseCall, parseInput, requiredText } from "@lotbay/contract/schemas";
import type { RouteAnswer, RouteInput, RouteSpec, RouteTable } from "@lotbay/contract/schemas";
import { json, type IRouter, type Request, type Response } from "express";
import type { FileHandle } from "node:fs/promises";
import { pipeline } from "node:stream";
import { promisify } from "node:util";
import { z } from "zod";
import { notesOf, type CallNotes } from "../middleware/requestLog";
import { JsonText } from "../services/lists/json";

export interface Download {
  name: string;
  file: FileHandle;
}

export interface Call<Caller> {
  caller: Caller;
  /** The network address of a caller who has no credential. */
  address: Caller extends undefined ? string : unknown;
  notes: CallNotes;
}

type Answer<Route extends RouteSpec> = Route extends { file: FileFormat }
  ? Download
  : RouteAnswer<Route> | JsonText<RouteAnswer<Route>>;

/** A handler for every route of a table. Only a route marked open can do without a caller. */
export type Handlers<Routes extends RouteTable, Caller> = {
  [Name in keyof Routes]: (
    call: RouteInput<Routes[Name]> & Call<Routes[Name] extends { open: true } ? undefined : Caller>
  ) => Promise<Answer<Routes[Name]>>;
};

/** One side of the API: where it lives, and how it knows who is calling. */
export interface Door<Caller> {
  prefix: string;
  bodyLimit: string;
  identify(bearerToken: string, notes: CallNotes): Promise<Caller>;
  /** Told of each change once it is made, even if the caller has hung up. */
  onChange?(change: CallNotes & { action: string; params: object; resultId?: string }): void;
}

const pathValue = requiredText(LIMITS.code, "Give a value");
export const keyHeader = z.object({
  "Idempotency-Key": requiredText(255, "Give a value").optional(),
});

function checkParams(route: RouteSpec, params: Request["params"]): void {
  if (Object.values(params).every((value) => pathValue.safeParse(value).success)) return;
  // A PUT names what it is to create. Anywhere else, such a value cannot name anything.
  if (route.method === "put") parseInput(z.record(z.string(), pathValue), params);
  throw new Refusal("not_found");
}

async function sendFile(
  response: Response,
  format: FileFormat,
  { name, file }: Download
): Promise<void> {
  response.attachment(`${name}.${format}`).type(FILE_TYPES[format]);
  response.setHeader("Content-Length", (await file.stat()).size);
  // A reader that leaves halfway is no fault of ours, and the file is closed either way.
  pipeline(file.createReadStream(), response, () => undefined);
}

/** Serves a table of routes: identifies the caller, parses the input, calls the handler, answers. */
export function mountRoutes<Routes extends RouteTable, Caller>(
  router: IRouter,
  door: Door<Caller>,
  routes: Routes,
  handlers: Handlers<Routes, Caller>
): void {
  // Any content type is read as JSON: ignoring a mislabelled body would silently drop a note or a time.
  const readBody = promisify(json({ limit: door.bodyLimit, type: () => true }));

  for (const [name, route] of Object.entries(routes)) {
    const path = door.prefix + route.path;
    const handle = handlers[name] as (call: object) => Promise<unknown>;

    router[route.method](path, async (request, response) => {
      const notes = notesOf(response);
      notes.route = path;
      const [, token = ""] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "") ?? [];
      // Read before anything is awaited, since a socket that has closed no longer knows its peer.
      const address = route.open && (request.ip ?? "");
      const caller = route.open ? undefined : await door.identify(token, notes);

      const { params } = request;
      checkParams(route, params);
      if (route.body) await readBody(request, response);
      const { query, body } = parseCall(route, request);
      const idempotencyKey =
        route.keyed &&
        parseInput(keyHeader, { "Idempotency-Key": request.get("Idempotency-Key") })[
          "Idempotency-Key"
        ];

      const answer = await handle({ caller, address, notes, params, query, body, idempotencyKey });
      if (route.method !== "get") {
        door.onChange?.({
          ...notes,
          action: name,
          params,
          resultId: (answer as { id?: string })?.id,
        });
      }
      response.statusCode = route.status ?? 200;
      if (route.file) return sendFile(response, route.file, answer as Download);
      if (!route.answer) return void response.end();
      response.setHeader("Content-Type", "application/json; charset=utf-8");
      response.end(Buffer.from(answer instanceof JsonText ? answer.text : JSON.stringify(answer)));
    });
  }
}
