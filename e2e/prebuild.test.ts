import { execFile } from "node:child_process";
import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { afterAll, expect, test } from "vitest";

// In a copy, since prebuild rewrites package.json and would replace a developer's own native projects.
const folder = await mkdtemp(join(tmpdir(), "lotbay-prebuild-"));
afterAll(() => rm(folder, { recursive: true }));
for (const path of ["app.config.ts", "package.json", "assets", "src/theme/palettes.json"]) {
  await cp(`frontend/${path}`, join(folder, path), { recursive: true });
}
await symlink(resolve("node_modules"), join(folder, "node_modules"), "junction");

function expo(args, LOTBAY_API_URL = "https://stock.example.com") {
  const env = {
    ...process.env,
    LOTBAY_API_URL,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    CI: "1",
  };
  return promisify(execFile)(process.execPath, ["node_modules/expo/bin/cli", ...args], {
    cwd: folder,
    env,
  });
}
await expo(["prebuild", "--no-install"]);
const manifest = await readFile(join(folder, "android/app/src/main/AndroidManifest.xml"), "utf8");
const plist = (await readFile(join(folder, "ios/Lotbay/Info.plist"), "utf8")).replace(/\s+/g, "");

const permissionsIn = (xml, ending = "") =>
  [
    ...xml.matchAll(new RegExp(`<uses-permission\\s[^>]*permission\\.(\\w+)"[^>]*${ending}`, "g")),
  ].map(([, name]) => name);

/** Android's build merges in what each library's own manifest asks for. */
async function libraryPermissions() {
  const { dependencies } = JSON.parse(await readFile("frontend/package.json", "utf8"));
  const libraries = [...Object.keys(dependencies), ...(await readdir("node_modules"))];
  const manifests = libraries.map((name) =>
    readFile(`node_modules/${name}/android/src/main/AndroidManifest.xml`, "utf8").catch(() => "")
  );
  return permissionsIn((await Promise.all(manifests)).join());
}

test("Android asks only for the network and for haptics", async () => {
  const removed = permissionsIn(manifest, 'tools:node="remove"');
  const asked = new Set([...permissionsIn(manifest), ...(await libraryPermissions())]);
  expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "INTERNET",
    "VIBRATE",
  ]);
});

test("Android allows neither cleartext traffic nor backups, and opens lotbay:// links", () => {
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:scheme="lotbay"');
});

test("iOS asks for no permission, and allows only https", () => {
  expect(plist).not.toContain("UsageDescription");
  expect(plist).toContain(
    "<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><false/></dict>"
  );
  expect(plist).toContain("<string>lotbay</string>");
});

test("a build refuses an address that is not https", async () => {
  await expect(expo(["config"], "http://stock.example.com")).rejects.toThrow(
    "LOTBAY_API_URL must be an https address"
  );
});
