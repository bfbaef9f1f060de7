import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { notificationAsync } from "expo-haptics";
import { shareAsync } from "expo-sharing";
import { AccessibilityInfo, Modal, Platform, RefreshControl, Share } from "react-native";
import { newPhone, press, type, wait } from "./phone";

async function signedInPhone() {
  const phone = await newPhone();
  const batch = await phone.user.addBatch({ dispatchedCartons: 20 });
  const request = await phone.user.request(batch, 30, { buyerName: "Corner Market" });
  await phone.start();
  await phone.signIn();
  return { ...phone, batch, request };
}

const shown = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

describe("signing in", () => {
  test("a wrong password is announced, and a pasted code then signs in for good", async () => {
    const { start, stage, user, device } = await newPhone();
    await start();
    expect(screen.queryByText(/Keep me signed in/)).toBeNull();
    await type("Email", user.email);
    await type("Password", "not the password");
    await press("Sign in");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Wrong email or password"
    );

    await type("Password", user.password);
    await press("Sign in");
    await type("6-digit code", stage.mailedCode(user.email).replace(/^.../, "$& "));
    await shown("No stock recorded yet by your warehouse.");

    await wait(2);
    const token = device.keychain.get("lotbay.token");
    expect(
      JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
    ).not.toContain(`"${token}"]`);
    await start();
    await shown("Available cartons");
  });

  test("after a reinstall, where the keychain survives, the app starts signed out", async () => {
    const { start, device } = await signedInPhone();
    await wait(2);
    await AsyncStorage.clear();
    await start();
    await shown("No account? Ask your warehouse operator");
    expect(device.keychain.size).toBe(0);
  });

  test("a lotbay:// link opened while signed out continues after sign-in", async () => {
    const { start, signIn, user } = await newPhone();
    const request = await user.request(await user.addBatch(), 5);
    await start(`lotbay://requests/${request.id}`);
    await signIn();
    expect(await screen.findByRole("heading", { name: request.dispatchId })).toBeOnTheScreen();
  });

  test("a lotbay:// link opened while signed in leads straight there", async () => {
    const { start, user } = await signedInPhone();
    const request = await user.request(await user.addBatch(), 5);
    await start(`lotbay://requests/${request.id}`);
    expect(await screen.findByRole("heading", { name: request.dispatchId })).toBeOnTheScreen();
  });

  test("an inactive user is signed out on the next call", async () => {
    const { stage, user, device } = await signedInPhone();
    await stage.deactivate(user.email);
    await wait(31);
    await shown(/You have been signed out/);
    expect(device.keychain.size).toBe(0);
  });
});

describe("requests", () => {
  test("more than remains is blocked, and a valid request opens its detail", async () => {
    const { user } = await signedInPhone();
    await press("Inventory", "tab");
    await press(/Basmati/);
    await press("Request shipment");
    await shown("Remaining: 50 cartons");
    await type("Cartons", "51");
    expect(screen.getByRole("button", { name: "Request 51 cartons" })).toBeDisabled();

    await type("Cartons", "10");
    await press("Corner Market", "radio");
    await press("Request 10 cartons");
    await shown("Waiting for the warehouse");
    expect(notificationAsync).toHaveBeenLastCalledWith("success");
    expect((await user.get("/requests")).items[0]).toMatchObject({
      quantity: 10,
      buyerName: "Corner Market",
    });
  });

  test("leaving a half-filled form asks first", async () => {
    await signedInPhone();
    await press("New request");
    await type("Buyer", "Station Café");
    await press("Close");
    await shown("Discard this request?");
    const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
    await press("Discard");
    if (Platform.OS === "ios") fireEvent(sheet, "dismiss");
    await shown("Available cartons");
  });

  test("asking for a product opens its quantity once the screen has slid in", async () => {
    await signedInPhone();
    await press(/Products/);
    await press(/Basmati/);
    await press("Request this product");
    expect(screen.queryByLabelText("Cartons of this product")).toBeNull();
    fireEvent(screen.getByRole("heading", { name: "New request" }), "appear");
    await type("Cartons of this product", "20");
    await wait(0.5);
    await press("Use 1 batch");
    expect(screen.getByRole("button", { name: "Request 20 cartons" })).toBeEnabled();
  });

  test("the back button closes the cancel sheet, and cancelling shows the note", async () => {
    await signedInPhone();
    await press(/Requested 30 cartons/);
    await press("Cancel request");
    fireEvent(
      screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible),
      "requestClose"
    );
    await wait(1);
    expect(screen.queryByText("Cancel this request?")).toBeNull();

    await press("Cancel request");
    await type("Note for the warehouse", "Plan changed");
    await press("Cancel request");
    await shown(/Cancelled by your company/);
    await shown("Plan changed");
  });

  test("pulling down refreshes a detail, and its summary goes to the share sheet", async () => {
    const { stage, request } = await signedInPhone();
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await press(/Requested 30 cartons/);
    await stage.act(request.dispatchId, "approve");
    await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
    await wait(0.5);
    expect(screen.queryByRole("button", { name: "Cancel request" })).toBeNull();

    await press("Share summary");
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(`${request.dispatchId}: Approved`),
    });
  });

  test("an export is written to a file for the share sheet, and removed at sign-out", async () => {
    const { stage } = await signedInPhone();
    await press("Inventory", "tab");
    await press("Export");
    jest.spyOn(stage, "call").mockResolvedValueOnce({
      status: 200,
      headers: {},
      body: new Uint8Array([76, 111, 116]).buffer,
    });
    await press(/^CSV/);
    const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
    expect([await new File(uri).text(), options.mimeType]).toEqual(["Lot", "text/csv"]);

    await press("Profile", "tab");
    await press(/^Sign out$/);
    expect(new File(uri).exists).toBe(false);
  });
});

describe("offline", () => {
  test("a cold start shows the last lists and details, and no write is possible or queued", async () => {
    const { start, setAirplaneMode, user } = await signedInPhone();
    await press("Inventory", "tab");
    await wait(2);
    await setAirplaneMode(true);
    await start();

    await shown(/Offline\. Last updated \d\d:\d\d/);
    await press("Inventory", "tab");
    await type("Search product or batch", "rice");
    await shown("Searching needs a connection.");
    await press("Clear search");
    await press(/Basmati/);
    await press("Request shipment");
    await type("Cartons", "10");
    await type("Delivery address", "18 Mill Road");
    await press("Request 10 cartons");
    expect(screen.getByRole("button", { name: "Request 10 cartons" })).toBeDisabled();

    await setAirplaneMode(false);
    expect(screen.getByRole("button", { name: "Request 10 cartons" })).toBeEnabled();
    expect((await user.get("/requests")).items).toHaveLength(1);
  });

  test("an answer from our server counts as online, whatever the device says", async () => {
    const { setAirplaneMode, link } = await signedInPhone();
    await setAirplaneMode(true);
    await shown(/Offline/);
    link.isOffline = false;
    await wait(6);
    expect(screen.queryByText(/Offline/)).toBeNull();
  });

  test("signing out works offline, and clears the token and the lists", async () => {
    const { setAirplaneMode, device } = await signedInPhone();
    await setAirplaneMode(true);
    await press("Profile", "tab");
    await press(/^Sign out$/);
    await wait(2);
    expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled();
    expect([device.keychain.size, await AsyncStorage.getItem("lotbay.cache")]).toEqual([0, null]);
  });
});
