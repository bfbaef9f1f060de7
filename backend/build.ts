import { build } from "esbuild";
import { rm } from "node:fs/promises";
import manifest from "./package.json" with { type: "json" };

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: { main: "src/main.ts", lotbay: "src/lotbay.ts" },
  outdir: "dist",
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // The contract is TypeScript source, so it is inlined. Everything else loads from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== "@lotbay/contract"),
});
