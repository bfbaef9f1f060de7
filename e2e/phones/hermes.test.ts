import { readFile, stat } from "node:fs/promises";
import { expect, test } from "vitest";
import budget from "../../frontend/budget.json";
import { builtFiles, tracesOfDev } from "../support/builtFiles";

const FOLDER = "frontend/dist-native";

test.each(["ios", "android"])(
  "the %s bundle is within its budget, and holds nothing from dev/",
  async (platform) => {
    const [bundle] = await builtFiles(`${FOLDER}/_expo/static/js/${platform}`, /\.hbc$/);
    const { assets } = JSON.parse(await readFile(`${FOLDER}/metadata.json`, "utf8")).fileMetadata[
      platform
    ];
    let fontBytes = 0;
    for (const { path } of assets.filter(({ ext }) => /tf|woff/.test(ext)))
      fontBytes += (await stat(`${FOLDER}/${path}`)).size;

    console.log(`${platform}: ${bundle.length} bytes of Hermes bytecode, ${fontBytes} of fonts`);
    expect(bundle.length).toBeLessThanOrEqual(budget.hermesBundle);
    expect(fontBytes).toBeLessThanOrEqual(budget.phoneFonts);
    expect(tracesOfDev([bundle])).toEqual([]);
  }
);
