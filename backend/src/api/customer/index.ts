import { customerRoutes, fileRoutes } from "@lotbay/contract/schemas";
import type { IRouter } from "express";
import type { UserCaller } from "../../auth/callers";
import { callLimit } from "../../auth/limits";
import type { Parts } from "../../parts";
import { userIdentifier } from "../../services/accounts/sessions";
import { mountRoutes, type Door } from "../mount";
import { fileHandlers } from "./fileHandlers";
import { customerHandlers } from "./handlers";

export const CUSTOMER_PREFIX = "/api";

export function mountCustomerApi(router: IRouter, parts: Parts): void {
  const spendCall = callLimit(parts.settings.callsPerMinute);
  const identifyUser = userIdentifier(parts);
  const door: Door<UserCaller> = {
    prefix: CUSTOMER_PREFIX,
    bodyLimit: "64kb",
    async identify(token, notes) {
      const caller = await identifyUser(token);
      notes.userId = caller.userId;
      await spendCall(caller.tokenHash);
      return caller;
    },
  };
  mountRoutes(router, door, customerRoutes, customerHandlers(parts));
  mountRoutes(router, door, fileRoutes, fileHandlers(parts));
}
