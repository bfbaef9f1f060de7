import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { LIMITS } from "@lotbay/contract";
import { firstPasswordSchema } from "@lotbay/contract/schemas";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { ActionButton } from "@/components/ActionButton";
import { Column } from "@/components/Box";
import { BrandMark } from "@/components/BrandMark";
import { FailureCallout } from "@/components/Callout";
import { SecretField } from "@/components/Field";
import { Words } from "@/components/Words";
import { WriteButton } from "@/components/WriteButton";
import { useFormAction } from "@/hooks/useAction";
import { useOpenApi } from "@/services/apiContext";
import { useSignIn } from "@/store/session";
import { AuthPage } from "./AuthPage";
import { useSignOut } from "./useSignOut";

const resolver = standardSchemaResolver(firstPasswordSchema.pick({ password: true }));
const NO_TOKEN = "This link is not complete. Open it again from your invitation.";
const toSignIn = (): void => router.replace("/sign-in");

export function SetPasswordScreen(): ReactNode {
  const api = useOpenApi();
  const signOut = useSignOut();
  // After the #, so that it never reaches a server's or a proxy's log.
  const [, token] =
    /token=([\w-]+)/.exec(useLocalSearchParams<{ "#"?: string }>()["#"] ?? "") ?? [];
  const form = useForm({ resolver, defaultValues: { password: "" } });

  const save = useFormAction(form, async ({ password }) => {
    if (!token) return;
    await api.setPassword({ token, password });
    await signOut();
    useSignIn.setState({
      message: { tone: "success", text: "Your password is set. Sign in with it." },
    });
    toSignIn();
  });

  return (
    <AuthPage
      title="Set your password"
      emblem={<BrandMark size={72} />}
      introduction={
        <Column gap="xs">
          <Words role="heading" size={24} weight="bold" align="center">
            Set your password
          </Words>
          <Words size={16} ink="quiet" align="center">
            A few unrelated words make a good one.
          </Words>
        </Column>
      }
      below={<ActionButton look="link" label="Go to sign-in" onPress={toSignIn} />}
    >
      <SecretField
        control={form.control}
        name="password"
        label="New password"
        hint={`${LIMITS.passwordMin} characters or more`}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={save.run}
      />
      <FailureCallout failure={token ? save.failure : NO_TOKEN} />
      <WriteButton label="Set password" action={save} disabled={!token} />
    </AuthPage>
  );
}
