import type { Problem } from "@lotbay/contract";
import { create, isAxiosError } from "axios";
import type { AxiosInstance, AxiosResponse, CreateAxiosDefaults } from "axios";
import { setReachable } from "@/store/connection";
import { CallFailure } from "./callFailure";

const TIME_OUT_MS = 12_000;
const GATEWAY_STATUSES = [502, 503, 504];

function problemIn({ data, headers }: AxiosResponse<unknown>): Problem | undefined {
  if (!String(headers["content-type"]).includes("json")) return undefined;
  const body = (
    data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data
  ) as Partial<Problem> | null;
  return body?.code && body.detail ? (body as Problem) : undefined;
}

/** An HTTP client whose failures are `CallFailure`s, and whose every call shows whether the server is in reach. */
export function openHttp(
  defaults: CreateAxiosDefaults,
  onUnauthorized?: (failure: CallFailure) => void
): AxiosInstance {
  const http = create({ timeout: TIME_OUT_MS, ...defaults });
  http.interceptors.response.use(
    (response) => {
      // A Wi-Fi sign-in page answers every call with its own 200.
      const isOurs = !String(response.headers["content-type"]).includes("text/html");
      setReachable(isOurs);
      if (!isOurs) throw new CallFailure();
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error) || error.code === "ERR_CANCELED") throw error;
      const { response, config } = error;
      const isDown =
        !response || (config?.method === "get" && GATEWAY_STATUSES.includes(response.status));
      setReachable(!isDown);

      const failure = new CallFailure(response?.status, response && problemIn(response));
      if (failure.status === 401) onUnauthorized?.(failure);
      throw failure;
    }
  );
  return http;
}
