import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file has a connection pool of its own, and a stock PostgreSQL allows 100 connections.
    maxWorkers: 3,
    // Far west of UTC, where a calendar date that passes through a time zone comes out wrong.
    env: { TZ: "America/Vancouver" },
    include: ["{contract,backend,dev,e2e}/**/*.test.ts"],
  },
});
