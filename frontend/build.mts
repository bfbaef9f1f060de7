// Builds the web app into dist/ or, given "phones", the iOS and Android bundles into dist-native/.
import { execFileSync } from "node:child_process";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

function expoExport(...args: string[]): void {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const env = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_TYPESCRIPT_SETUP: "1",
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
    EXPO_UNSTABLE_TREE_SHAKING: "1",
    ...process.env,
  };
  execFileSync(process.execPath, [cli, "export", ...args], { env, stdio: "inherit" });
}

/** Compressed once here, so that the server only has to send. */
async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
}

if (process.argv[2] === "phones") {
  // As in a release, debug information goes to source maps and not into the bytecode.
  expoExport(
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    "dist-native"
  );
} else {
  expoExport("--platform", "web");
  const files = await readdir("dist", { recursive: true });
  await Promise.all(
    files.filter((file) => /\.(js|css|ttf|ico)$/.test(file)).map((file) => compress(`dist/${file}`))
  );
}
