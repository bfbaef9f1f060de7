import { createContext, useContext, type Context } from "react";
import type { LotbayApi, UserApi } from "./lotbayApi";

export const OpenApiContext = createContext<LotbayApi | null>(null);
export const UserApiContext = createContext<UserApi | null>(null);

function useProvided<Api>(context: Context<Api | null>): Api {
  const api = useContext(context);
  if (!api) throw new Error("This screen is outside the provider of its API");
  return api;
}

/** The routes that need no sign-in. */
export function useOpenApi(): LotbayApi {
  return useProvided(OpenApiContext);
}

export function useUserApi(): UserApi {
  return useProvided(UserApiContext);
}
