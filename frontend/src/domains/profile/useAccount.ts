import type { Account } from "@lotbay/contract";
import { useLiveQuery, type Live } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";

export const ACCOUNT_KEY = ["account"] as const;

export function useAccount(): Live<Account> {
  return useLiveQuery({ queryKey: ACCOUNT_KEY, queryFn: useUserApi().getAccount });
}
