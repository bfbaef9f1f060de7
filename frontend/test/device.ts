// The parts of a phone that Jest lacks. Their contents live on `device`, so that they outlast a restart of the app.
const mockDevice = (globalThis.device ??= {
  keychain: new Map(),
  networkListeners: new Set(),
  isConnected: true,
});

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    mockDevice.networkListeners.add(listener);
    listener({ isConnected: mockDevice.isConnected });
    return () => mockDevice.networkListeners.delete(listener);
  },
}));

jest.mock("expo-crypto", () => ({ getRandomBytes: jest.requireActual("node:crypto").randomBytes }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
