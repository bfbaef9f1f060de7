import { once } from "node:events";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { afterAll, expect, test } from "vitest";
import { buildApp } from "../app";
import { openLog } from "../log";

const HASH = "0123456789abcdef".repeat(2);
const [PAGE, SCRIPT] = ["<!doctype html><title>Lotbay</title>", "start();"];
const SCRIPT_PATH = `/_expo/static/js/web/index-${HASH}.js`;

const folder = await mkdtemp(join(tmpdir(), "lotbay-"));
// Where the app is installed must not matter: here it is hidden, and named like a hashed file.
const root = join(folder, `.release-${HASH}.1`);
for (const [path, content] of Object.entries({
  "../outside.txt": "private",
  ".env": "private",
  "index.html": PAGE,
  "index.html.br": brotliCompressSync(PAGE),
  [SCRIPT_PATH]: SCRIPT,
  [`${SCRIPT_PATH}.br`]: brotliCompressSync(SCRIPT),
  [`${SCRIPT_PATH}.gz`]: gzipSync(SCRIPT),
})) {
  await mkdir(dirname(join(root, path)), { recursive: true });
  await writeFile(join(root, path), content);
}

const parts = { settings: { callsPerMinute: 1 }, log: openLog("silent", process.stderr) };
const server = buildApp(parts, root).listen(0, "127.0.0.1");
await once(server, "listening");
afterAll(async () => {
  server.close().closeAllConnections();
  await rm(folder, { recursive: true });
});

async function get(path, headers = {}) {
  const response = await fetch(`http://127.0.0.1:${server.address().port}${path}`, {
    headers,
    redirect: "manual",
  });
  return {
    status: response.status,
    text: await response.text(),
    ...Object.fromEntries(response.headers),
  };
}

test.each(["/", "/set-password", "/requests/12?from=a.b", "/inventory/"])(
  "%s gives the page, to be checked again at each visit",
  async (path) => {
    expect(await get(path)).toMatchObject({
      status: 200,
      text: PAGE,
      "cache-control": "no-cache",
      "content-type": expect.stringContaining("text/html"),
    });
  }
);

test("the page has HSTS, and a policy that allows no inline or foreign script", async () => {
  const page = await get("/");
  expect(page).toMatchObject({
    "strict-transport-security": "max-age=31536000; includeSubDomains",
    "referrer-policy": "no-referrer",
    "x-content-type-options": "nosniff",
  });
  expect(page["content-security-policy"].split(";")).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "connect-src 'self'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ])
  );
});

test.each([
  ["gzip, br", "br"],
  ["gzip", "gzip"],
  ["identity", undefined],
])("a hashed file is kept for good, and for %j is packed as %s", async (accepted, encoding) => {
  const script = await get(SCRIPT_PATH, { "Accept-Encoding": accepted });
  expect(script).toMatchObject({
    text: SCRIPT,
    vary: "Accept-Encoding",
    "cache-control": "public, max-age=31536000, immutable",
    "content-type": expect.stringContaining("javascript"),
  });
  expect(script["content-encoding"]).toBe(encoding);
});

test.each([
  "/_expo/static/js/web/old.js",
  "/assets/font",
  "/favicon.ico",
  "/.env",
  "/..%2foutside.txt",
  "/api/nothing",
])("%s answers 404, not the page", async (path) => {
  expect(await get(path)).toMatchObject({
    status: 404,
    text: expect.stringContaining("not_found"),
  });
});

test("a refused file leaves no trace of its packing or its lifetime on the refusal", async () => {
  const refusal = await get(SCRIPT_PATH, { "If-Match": '"other"', "Accept-Encoding": "br" });
  expect(refusal).toMatchObject({
    status: 400,
    "cache-control": "no-store",
    text: expect.stringContaining("invalid_input"),
  });
});
