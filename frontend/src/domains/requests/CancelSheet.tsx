import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { ShipmentRequest } from "@lotbay/contract";
import { cancellationSchema } from "@lotbay/contract/schemas";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Field } from "@/components/Field";
import { useFormAction } from "@/hooks/useAction";
import type { SheetState } from "@/hooks/useSheet";
import { feel } from "@/platform/feel";
import { useUserApi } from "@/services/apiContext";
import { problemOf, sentenceFor } from "@/services/callFailure";
import { showCartons } from "@/services/wording";
import { toast } from "@/store/toast";
import { rememberRequest } from "./useRequest";

export function CancelSheet({
  request,
  ...sheet
}: SheetState & { request: ShipmentRequest }): ReactNode {
  const api = useUserApi();
  const client = useQueryClient();
  const form = useForm({
    resolver: standardSchemaResolver(cancellationSchema),
    defaultValues: { note: "" },
  });

  const cancel = useFormAction(form, async ({ note }) => {
    try {
      rememberRequest(client, await api.cancelRequest(request.id, note));
      feel("success");
      toast(`${request.dispatchId} is cancelled.`);
    } catch (error) {
      if (problemOf(error)?.code !== "not_pending") throw error;
      feel("error");
      toast(sentenceFor(error));
    }
    sheet.onClose();
    void client.invalidateQueries();
  });

  return (
    <ConfirmSheet
      {...sheet}
      title="Cancel this request?"
      text={`${showCartons(request.quantity)} of ${request.productName} will no longer be reserved.`}
      keepLabel="Keep it"
      confirmLabel="Cancel request"
      action={cancel}
    >
      <Field
        control={form.control}
        name="note"
        label="Note for the warehouse"
        hint="Optional"
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
}
