import type { DeletionRequest } from "@lotbay/contract";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ItemRow } from "@/components/ItemRow";
import { useSignOut } from "@/domains/auth/useSignOut";
import { useAction } from "@/hooks/useAction";
import { useSheet } from "@/hooks/useSheet";
import { useUserApi } from "@/services/apiContext";
import { localDay, showDay } from "@/services/wording";
import { endSignIn, useSignIn } from "@/store/session";
import { toast } from "@/store/toast";
import { ACCOUNT_KEY } from "./useAccount";

export function SignOutRow(): ReactNode {
  return <ItemRow icon="log-out-outline" title="Sign out" onPress={useSignOut()} />;
}

export function SignOutEverywhereRow(): ReactNode {
  const api = useUserApi();
  const signIn = useSignIn((state) => state.signIn);
  const [sheet, open] = useSheet();
  const action = useAction(async () => {
    await api.signOutEverywhere();
    if (signIn) await endSignIn(signIn);
  });
  return (
    <>
      <ItemRow icon="phone-portrait-outline" title="Sign out everywhere" onPress={open} />
      <ConfirmSheet
        {...sheet}
        title="Sign out everywhere?"
        text="Every phone and browser is signed out, this one too. Do this if a device is lost."
        keepLabel="Not now"
        confirmLabel="Sign out all"
        action={action}
      />
    </>
  );
}

export function DeletionRow({ openRequest }: { openRequest?: DeletionRequest | null }): ReactNode {
  const api = useUserApi();
  const client = useQueryClient();
  const [sheet, open] = useSheet();
  const action = useAction(async () => {
    await api.requestDeletion();
    await client.invalidateQueries({ queryKey: ACCOUNT_KEY });
    sheet.onClose();
    toast("Your warehouse has been asked to delete your data.");
  });
  return (
    <>
      {openRequest ? (
        <ItemRow
          icon="hourglass-outline"
          tone="warning"
          title="Data deletion requested"
          caption={`On ${showDay(localDay(openRequest.createdAt))}. You will get a mail when your warehouse has done it.`}
        />
      ) : (
        <ItemRow
          icon="trash-outline"
          tone="danger"
          titleInk="danger"
          title="Request data deletion"
          onPress={open}
        />
      )}
      <ConfirmSheet
        {...sheet}
        title="Request data deletion?"
        text="Your warehouse will erase your email address, password and sign-ins, and you will lose access. Your company's stock and shipment records stay."
        keepLabel="Not now"
        confirmLabel="Request deletion"
        action={action}
      />
    </>
  );
}
