import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { emailOnlySchema } from "@lotbay/contract/schemas";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FailureCallout } from "@/components/Callout";
import { EmailField } from "@/components/Field";
import { GradientTile } from "@/components/GradientTile";
import { Words } from "@/components/Words";
import { WriteButton } from "@/components/WriteButton";
import { useFormAction } from "@/hooks/useAction";
import { useOpenApi } from "@/services/apiContext";
import { useSignIn } from "@/store/session";
import { AuthPage, useBackToSignIn } from "./AuthPage";

export function ForgottenPasswordScreen(): ReactNode {
  const api = useOpenApi();
  const backToSignIn = useBackToSignIn();
  const form = useForm({
    resolver: standardSchemaResolver(emailOnlySchema),
    defaultValues: { email: "" },
  });
  const tell = useFormAction(form, async ({ email }) => {
    await api.forgotPassword(email);
    const text = `If ${email} has an account, your warehouse has been told. They will mail you a link to set a new password.`;
    useSignIn.setState({ message: { tone: "success", text } });
    backToSignIn();
  });

  return (
    <AuthPage
      title="Forgot your password?"
      onBack={backToSignIn}
      emblem={<GradientTile gradient="dusk" size={56} content={{ icon: "key" }} />}
      introduction={
        <Words size={16} ink="quiet" align="center">
          Your warehouse checks that it is you, then mails you a link to set a new one.
        </Words>
      }
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={tell.run}
      />
      <FailureCallout failure={tell.failure} />
      <WriteButton label="Tell my warehouse" action={tell} />
    </AuthPage>
  );
}
