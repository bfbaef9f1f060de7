// These ship untranspiled, or as ES modules only.
const TRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "color",
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{src,test}/**/*.test.{ts,tsx}"],
  setupFiles: ["<rootDir>/test/device.ts"],
  // Nothing is drawn under Jest, so any asset will do for a font or a style sheet.
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "\\.(css|ttf)$": "<rootDir>/assets/mark.png",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: { name: "metro", bundler: "metro", platform },
        presets: ["babel-preset-expo"],
        plugins: ["@babel/plugin-transform-dynamic-import"],
      },
    ],
  },
});

module.exports = { testTimeout: 180_000, projects: ["ios", "android"].map(projectFor) };
