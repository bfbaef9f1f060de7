import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { LotbayApp } from "@/LotbayApp";
import { inBrowser } from "@/platform/window";
import { createLotbayApi } from "@/services/lotbayApi";

// The server runs on the computer that serves this bundle, under whatever name the device knows it by.
const host = inBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
const api = createLotbayApi({ baseURL: `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}/api` });

registerRootComponent(() => <LotbayApp api={api} />);
