const { getDefaultConfig } = require("expo/metro-config");
const cutFonts = require("./cutFonts");

/** Expo's defaults, with the fonts made ready. */
module.exports = async function metroConfigFor(projectRoot) {
  await cutFonts();
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("woff2");
  return config;
};
