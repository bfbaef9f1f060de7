import type { ShipmentRequest } from "@lotbay/contract";
import type { QueryClient } from "@tanstack/react-query";
import { useLiveRecord, type Live } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";

const REQUEST = { subject: "request", lists: ["requests", "relatedRequests"] } as const;

export function useRequest(id: string): Live<ShipmentRequest> {
  return useLiveRecord(REQUEST, id, useUserApi().getRequest);
}

/** Shows what a write answered at once, without waiting for the refresh that follows it. */
export function rememberRequest(client: QueryClient, request: ShipmentRequest): void {
  client.setQueryData([REQUEST.subject, request.id], request);
}
