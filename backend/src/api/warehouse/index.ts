import { warehouseRoutes } from "@lotbay/contract/warehouse";
import type { IRouter } from "express";
import type { WarehouseCaller } from "../../auth/callers";
import { callLimit } from "../../auth/limits";
import type { Parts } from "../../parts";
import { identifyWarehouse } from "../../services/apiKeys";
import { mountRoutes, type Door } from "../mount";
import { warehouseHandlers } from "./handlers";

export const WAREHOUSE_PREFIX = "/api/warehouse/v1";

export function mountWarehouseApi(router: IRouter, parts: Parts): void {
  const spendCall = callLimit(parts.settings.callsPerMinute);
  const door: Door<WarehouseCaller> = {
    prefix: WAREHOUSE_PREFIX,
    bodyLimit: "5mb",
    async identify(apiKey, notes) {
      const warehouse = await identifyWarehouse(parts, apiKey);
      notes.warehouseId = warehouse.id;
      notes.keyId = warehouse.keyId;
      await spendCall(warehouse.keyId);
      return warehouse;
    },
    onChange: (change) => parts.log.info(change, "operator action"),
  };
  mountRoutes(router, door, warehouseRoutes, warehouseHandlers(parts));
}
