import Constants from "expo-constants";
import { Platform } from "react-native";

/** The web build calls its own origin. A phone build calls the https address that it was built with. */
export function apiAddress(): string {
  if (Platform.OS === "web") return "/api";
  const address: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof address !== "string" || !address.startsWith("https://")) {
    throw new Error("Build the app with LOTBAY_API_URL set to the server's https address");
  }
  return address.replace(/(\/api)?\/?$/, "/api");
}
