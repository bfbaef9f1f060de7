import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { LotbayApp } from "@/LotbayApp";
import { createLotbayApi } from "@/services/lotbayApi";
import { setReachable } from "@/store/connection";
import { NO_FILTERS, useListFilters } from "@/store/filters";
import { useSignIn } from "@/store/session";
import { openFakeStage } from "../../dev/fake/fakeStage";
import { linkTo } from "../../dev/fake/link";
import { addCustomer } from "../../dev/testing/factories";

// Jest has no require.context, so the router's own test kit reads the same files.
jest.mock("@/routing/routeFiles", () => ({
  routeFiles: jest.requireActual("expo-router/testing-library").getMockContext("app"),
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `lotbay://${path}`,
  getLinkingURL: () => globalThis.device.openedUrl,
}));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

export const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1_000));

export async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await wait(0.5);
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await wait(0.5);
}

/** A phone with Lotbay newly installed, and a customer on the fake server. */
export async function newPhone() {
  await AsyncStorage.clear();
  const { device } = globalThis;
  device.keychain.clear();
  device.isConnected = true;
  const stage = openFakeStage();
  const user = await addCustomer(stage);
  const link = { latencyMs: 0, isOffline: false };
  let running;

  /** Starts the app from cold, with only what it stored on the device. */
  async function start(url = "lotbay:///") {
    running?.unmount();
    useSignIn.setState(useSignIn.getInitialState(), true);
    useListFilters.setState(NO_FILTERS);
    setReachable(true);
    device.openedUrl = url;
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    running = render(<LotbayApp api={createLotbayApi({ adapter: linkTo(stage, () => link) })} />);
    await wait(0.5);
  }

  async function signIn() {
    await type("Email", user.email);
    await type("Password", user.password);
    await press("Sign in");
    await type("6-digit code", stage.mailedCode(user.email));
  }

  async function setAirplaneMode(isOn) {
    link.isOffline = isOn;
    device.isConnected = !isOn;
    act(() => device.networkListeners.forEach((listener) => listener({ isConnected: !isOn })));
    await wait(0.5);
  }

  return { stage, user, link, device, start, signIn, setAirplaneMode };
}
