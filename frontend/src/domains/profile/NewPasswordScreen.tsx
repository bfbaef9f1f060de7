import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { LIMITS } from "@lotbay/contract";
import { passwordChangeSchema } from "@lotbay/contract/schemas";
import { useEffect, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FailureCallout } from "@/components/Callout";
import { SecretField, thenFocus } from "@/components/Field";
import { Footer, ScrollBody } from "@/components/Frame";
import { LeaveGuard } from "@/components/LeaveGuard";
import { Page } from "@/components/Page";
import { Words } from "@/components/Words";
import { WriteButton } from "@/components/WriteButton";
import { useFormAction } from "@/hooks/useAction";
import { feel } from "@/platform/feel";
import { goBack } from "@/routing/navigation";
import { useUserApi } from "@/services/apiContext";
import { toast } from "@/store/toast";

export function NewPasswordScreen(): ReactNode {
  const api = useUserApi();
  const form = useForm({
    resolver: standardSchemaResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const [isChanged, setChanged] = useState(false);
  const save = useFormAction(form, async (change) => {
    await api.changePassword(change);
    feel("success");
    toast("Your password is changed.");
    setChanged(true);
  });
  useEffect(() => void (isChanged && goBack()), [isChanged]);

  return (
    <Page
      kind="form"
      title="Change password"
      offlineConsequence="Changing your password needs a connection."
    >
      <ScrollBody>
        <SecretField
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          {...thenFocus(() => form.setFocus("newPassword"))}
        />
        <SecretField
          control={form.control}
          name="newPassword"
          label="New password"
          hint={`${LIMITS.passwordMin} characters or more`}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={save.run}
        />
        <Words ink="quiet">Your other phones and browsers will be signed out.</Words>
      </ScrollBody>
      <Footer above={<FailureCallout failure={save.failure} />}>
        <WriteButton grow label="Change password" action={save} />
      </Footer>
      <LeaveGuard isOn={form.formState.isDirty && !isChanged} title="Leave without changing it?" />
    </Page>
  );
}
