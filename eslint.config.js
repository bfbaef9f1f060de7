import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/*.{test,spec}.{ts,tsx}", "frontend/test/**"];

/** Imports run downhill only: each layer names what it may not reach. */
function layer(files, ...forbidden) {
  const patterns = ["/(dev|e2e|bench)/", ...forbidden].map((regex) => ({
    regex,
    message: "This import runs uphill. See docs/architecture.md.",
  }));
  return {
    files: [files],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/dist-native",
    "**/.expo",
    "frontend/{android,ios}",
    "test-results",
  ]),
  { files: ["**/*.{js,ts}"], ignores: ["frontend/**"], extends: [typescript.configs.recommended] },
  {
    files: ["frontend/**/*.{js,ts,tsx}", "dev/**/*.tsx"],
    extends: [expo],
    settings: { "import/resolver": { typescript: { project: "frontend/tsconfig.json" } } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-properties": [
        "error",
        { property: "findByPk", message: "It ignores `where`, and so the customer. Use findOne." },
      ],
    },
  },
  {
    files: ["frontend/*.js", "dev/*/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  layer("contract/**", "/(backend|frontend)"),
  layer("frontend/**", "/backend", "contract/warehouse"),
  layer("backend/**", "/frontend"),
  layer("backend/src/services/**", "/frontend", "\\./(api|cli|middleware)/"),
  layer(
    "backend/src/{auth,db,mail,models,sheets}/**",
    "/frontend",
    "\\./(api|cli|middleware|services)/"
  )
);
