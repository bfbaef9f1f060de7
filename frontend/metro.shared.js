const { getDefaultConfig } = require("expo/metro-config");

/** Expo's defaults, plus the font format that browsers get. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("woff2");
  return config;
};
