import type { Proposal, ProposalQuery } from "@lotbay/contract";
import { useQueryClient } from "@tanstack/react-query";
import { rememberBatch } from "@/domains/inventory/useBatch";
import { useLiveQuery, type Live } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";
import type { DraftLine } from "./draft";

/** Batches that the form already draws on are left out, or they would be asked for twice. */
export function useProposal(
  productId: string,
  wanted: ProposalQuery,
  otherLines: DraftLine[]
): Live<Proposal> {
  const query = { ...wanted, except: otherLines.map(({ batchId }) => batchId).join() };
  const api = useUserApi();
  const client = useQueryClient();
  return useLiveQuery({
    queryKey: ["proposal", { productId, ...query }],
    enabled: query.quantity > 0,
    async queryFn() {
      const proposal = await api.proposeLines(productId, query);
      for (const { batch } of proposal.lines) rememberBatch(client, batch);
      return proposal;
    },
  });
}
