import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";
import { Platform } from "react-native";

export interface Shelf {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Where one sign-in keeps its token, and its cached lists. */
export interface Locker {
  secrets: Shelf;
  data: Shelf;
}

const keychain: Shelf = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: (key) => deleteItemAsync(key),
};

/** Outlasts a reload, and goes when the tab is closed. A phone app has no reload, so there it keeps nothing. */
export const tabShelf: Shelf = {
  getItem: async (key) => globalThis.sessionStorage?.getItem(key) ?? null,
  setItem: async (key, value) => globalThis.sessionStorage?.setItem(key, value),
  removeItem: async (key) => globalThis.sessionStorage?.removeItem(key),
};

/** Only a browser has a passing locker: on a phone, a sign-in always lasts. */
export const lockers = Platform.select<{ lasting: Locker; passing?: Locker }>({
  web: {
    lasting: { secrets: AsyncStorage, data: AsyncStorage },
    passing: { secrets: tabShelf, data: tabShelf },
  },
  default: { lasting: { secrets: keychain, data: AsyncStorage } },
});
