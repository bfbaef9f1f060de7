import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";
import manifest from "./package.json";
import palettes from "./src/theme/palettes.json";

const apiUrl = process.env.LOTBAY_API_URL || undefined;
if (apiUrl && !apiUrl.startsWith("https://")) {
  throw new Error("LOTBAY_API_URL must be an https address, such as https://stock.example.com");
}

const config: ExpoConfig = {
  name: "Lotbay",
  slug: "lotbay",
  scheme: "lotbay",
  version: manifest.version,
  description: "Your stock at the warehouse, in your hand",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.lotbay.customer",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A release build names its server, and has no use for a bundler on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !apiUrl },
    },
  },
  android: {
    package: "app.lotbay.customer",
    // The cached lists are a company's stock and buyers, and do not belong in a personal backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: palettes.light.primary,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  web: { output: "single", favicon: "./assets/mark.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 96,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
  ],
  extra: { apiUrl },
};

// Android before 9 allows cleartext unless told not to. Debug builds override this for the bundler.
export default withAndroidManifest(config, (project) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
  application.$["android:usesCleartextTraffic"] = "false";
  return project;
});
