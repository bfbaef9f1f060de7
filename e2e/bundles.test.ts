import { expect, test } from "vitest";
import { builtFiles, tracesOfDev } from "./support/builtFiles";

test("the traces that these tests look for are all in dev/", async () => {
  expect(tracesOfDev(await builtFiles("dev", /\.ts$/))).toHaveLength(9);
});

test("the server is built from backend/ and contract/ alone", async () => {
  const sources = (await builtFiles("backend/dist", /\.map$/)).flatMap(
    (map) => JSON.parse(String(map)).sources
  );
  expect(sources).toContain("../src/main.ts");
  expect(
    sources.filter((path) => !/^\.\.\/(src\/|package\.json|\.\.\/contract\/src\/)/.test(path))
  ).toEqual([]);
  expect(tracesOfDev(await builtFiles("backend/dist", /\.js$/))).toEqual([]);
});

test("the web app holds nothing from dev/", async () => {
  expect(tracesOfDev(await builtFiles("frontend/dist", /\.(js|html|json)$/))).toEqual([]);
});
