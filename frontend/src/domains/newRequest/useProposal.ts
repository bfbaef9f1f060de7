import type { Proposal, ProposalQuery } from "@lotbay/contract";
import { useQueryClient } from "@tanstack/react-query";
import { rememberBatch } from "@/domains/inventory/useBatch";
import { useLiveQuery, type Live } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";

export function useProposal(productId: string, query: ProposalQuery): Live<Proposal> {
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
