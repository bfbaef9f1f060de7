import type { Batch } from "@lotbay/contract";
import type { QueryClient } from "@tanstack/react-query";
import { useLiveRecord, type Live } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";

const BATCH = { subject: "batch", lists: ["batches", "productBatches"] } as const;

export function useBatch(id: string): Live<Batch> {
  return useLiveRecord(BATCH, id, useUserApi().getBatch);
}

export function rememberBatch(client: QueryClient, batch: Batch): void {
  client.setQueryData([BATCH.subject, batch.id], batch);
}
