import { afterAll, describe, expect, test } from "vitest";
import { startAnotherServer } from "../../../dev/testing/anotherServer";
import { addCustomer } from "../../../dev/testing/factories";
import { openTestStage } from "../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);

test("no answer of the API may be stored, sniffed or framed", async () => {
  const { token } = await addCustomer(stage);
  for (const [path, options] of [
    ["/me", { token }],
    ["/batches.csv", { token }],
    ["/me"],
    ["/nothing"],
    ["/health/ready"],
  ]) {
    const { headers } = await stage.call("GET", path, options);
    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "strict-transport-security": "max-age=31536000; includeSubDomains",
      "x-content-type-options": "nosniff",
      "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
    });
    expect(
      Object.keys(headers).filter((name) => /powered|etag|access-control|cookie/.test(name))
    ).toEqual([]);
  }
});

test.each([
  ["POST", "/auth/login", "{", {}, 400],
  ["POST", "/auth/login", "[]", {}, 400],
  ["POST", "/auth/login", '{"email":{"$ne":""},"password":1}', {}, 400],
  ["POST", "/auth/login", '{"email":"a@b.example","password":"\\u0000\\ud800"}', {}, 401],
  ["POST", "/auth/login", "{}", { "Content-Encoding": "gzip" }, 400],
  ["POST", "/auth/login", "{}", { "Content-Type": "application/json; charset=latin1" }, 415],
  ["GET", "/batches/%E0", undefined, {}, 400],
  ["DELETE", "/me", undefined, {}, 404],
])("%s %s with %s and %j gets a %i problem", async (method, path, body, headers, status) => {
  const response = await fetch(`${stage.origin}/api${path}`, { method, body, headers });
  expect([response.status, response.headers.get("Content-Type")]).toEqual([
    status,
    "application/problem+json; charset=utf-8",
  ]);
  expect(await response.json()).toMatchObject({
    status,
    code: expect.any(String),
    detail: expect.any(String),
  });
});

describe("behind a proxy", () => {
  test("a call that reached the proxy unencrypted is refused, health checks aside", async () => {
    const origin = await startAnotherServer(stage, { TRUST_PROXY: "loopback" });
    async function answerTo(path, protocol, forwardedFor = "192.0.2.9") {
      const headers = { "X-Forwarded-Proto": protocol, "X-Forwarded-For": forwardedFor };
      return (await fetch(`${origin}/api${path}`, { headers })).json();
    }

    expect((await answerTo("/me", "https")).code).toBe("signed_out");
    expect((await answerTo("/me", "http")).code).toBe("https_required");
    expect((await answerTo("/me", "http", "127.0.0.1, 192.0.2.9")).code).toBe("https_required");
    expect(await answerTo("/health/live", "http")).toEqual({ status: "ok" });
  });

  test("links in mail ignore the host that a call names", async () => {
    const origin = await startAnotherServer(stage, {
      TRUST_PROXY: "loopback",
      PUBLIC_URL: "https://stock.example",
    });
    const [{ code }, email] = [await addCustomer(stage), "new@harbour.example"];
    await fetch(`${origin}/api/warehouse/v1/customers/${code}/users`, {
      method: "POST",
      body: JSON.stringify({ email }),
      headers: { Authorization: `Bearer ${stage.apiKey}`, "X-Forwarded-Host": "other.example" },
    });
    expect(new URL(stage.inbox.linkFor(email)).origin).toBe("https://stock.example");
  });
});
