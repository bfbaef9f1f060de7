import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { rememberRequest } from "@/domains/requests/useRequest";
import { useFormAction, type Action } from "@/hooks/useAction";
import { feel } from "@/platform/feel";
import { useUserApi } from "@/services/apiContext";
import { problemOf } from "@/services/callFailure";
import { randomId } from "@/services/randomId";
import { toast } from "@/store/toast";
import type { DraftForm } from "./draft";

interface Sending {
  send: Action;
  isSent: boolean;
  /** The last try got no clear answer, so the warehouse may have the request already. */
  isInDoubt: boolean;
}

export function useSending(form: DraftForm): Sending {
  const api = useUserApi();
  const client = useQueryClient();
  // One key for the life of the form: however often it is sent, it makes one request.
  const [idempotencyKey] = useState(randomId);
  const [madeId, setMadeId] = useState<string>();
  const [isInDoubt, setInDoubt] = useState(false);

  const send = useFormAction(form, async (values) => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    try {
      const requests = await api.createRequests({ ...values, timeZone }, idempotencyKey);
      for (const request of requests) rememberRequest(client, request);
      const [first] = requests;
      feel("success");
      toast(
        `${first?.groupId ? `${requests.length} requests` : first?.dispatchId} sent to the warehouse.`
      );
      setMadeId(first?.id);
    } catch (error) {
      const problem = problemOf(error);
      setInDoubt(!problem || problem.status >= 500);
      if (problem?.code !== "idempotency_key_reused") throw error;
      toast("This request had already gone through, without your last changes.");
      setMadeId(problem.requestIds?.[0]);
    } finally {
      void client.invalidateQueries();
    }
  });

  // After the render in which the form stops guarding against being left.
  useEffect(() => {
    if (madeId) router.replace(`/requests/${madeId}`);
  }, [madeId]);

  return { send, isSent: madeId !== undefined, isInDoubt };
}
