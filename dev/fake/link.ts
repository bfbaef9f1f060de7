import { AxiosError, type AxiosAdapter } from "axios";
import type { Stage } from "../stage";

export interface LinkSwitches {
  latencyMs: number;
  isOffline: boolean;
}

/** Carries the app's HTTP calls to a stage, over a link that can be slowed or cut. */
export function linkTo(stage: Stage | Promise<Stage>, switches: () => LinkSwitches): AxiosAdapter {
  return async (config) => {
    const { latencyMs } = switches();
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (switches().isOffline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const { method = "get", url = "", headers } = config;
    const reply =
      url === "/health/ready"
        ? { status: 200, body: { status: "ok" }, headers: {} }
        : await (
            await stage
          ).call(method, url, {
            token: headers.get("Authorization")?.toString().replace("Bearer ", ""),
            idempotencyKey: headers.get("Idempotency-Key")?.toString(),
            query: config.params,
            body: config.data && JSON.parse(config.data),
          });
    const response = {
      config,
      status: reply.status,
      statusText: "",
      data: reply.body,
      headers: { ...reply.headers, "content-type": "application/json" },
    };
    if (config.validateStatus?.(reply.status)) return response;
    throw new AxiosError(
      `Status ${reply.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response
    );
  };
}
