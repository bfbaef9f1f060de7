import { registerRootComponent } from "expo";
import { apiAddress } from "@/config/apiAddress";
import { LotbayApp } from "@/LotbayApp";
import { createLotbayApi } from "@/services/lotbayApi";

const api = createLotbayApi({ baseURL: apiAddress() });

registerRootComponent(() => <LotbayApp api={api} />);
