import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { CODE_RULES, type Credentials } from "@lotbay/contract";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useForm, type Resolver } from "react-hook-form";
import { View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Column } from "@/components/Box";
import { BrandMark } from "@/components/BrandMark";
import { Callout, FailureCallout } from "@/components/Callout";
import { EmailField, SecretField, thenFocus } from "@/components/Field";
import { TickRow } from "@/components/TickRow";
import { Words } from "@/components/Words";
import { WriteButton } from "@/components/WriteButton";
import { useFormAction } from "@/hooks/useAction";
import { lockers } from "@/platform/storage";
import { loadLaterScreens } from "@/routing/later";
import { useOpenApi } from "@/services/apiContext";
import { CallFailure } from "@/services/callFailure";
import { useChallenge } from "@/store/challenge";
import { useSignIn } from "@/store/session";
import { AuthPage, useStepAddress } from "./AuthPage";

// The form's rules come with the later screens, which load while the user types.
const startLoading = (): void => void loadLaterScreens();
const resolver: Resolver<Credentials> = async (...check) => {
  const { credentialsSchema } = await loadLaterScreens().catch(() =>
    Promise.reject(new CallFailure())
  );
  return standardSchemaResolver(credentialsSchema)(...check);
};

const EMBLEM = (
  <>
    <BrandMark size={72} />
    <View>
      <Words role="heading" size={30} weight="bold" align="center">
        Lotbay
      </Words>
      <Words size={16} ink="quiet" align="center">
        Your stock at the warehouse, in your hand
      </Words>
    </View>
  </>
);

export function SignInScreen(): ReactNode {
  const api = useOpenApi();
  const message = useSignIn((state) => state.message);
  const codeStep = useStepAddress("/verify");
  const forgottenStep = useStepAddress("/forgot-password");
  const [keepSignedIn, setKeepSignedIn] = useState(false);
  const form = useForm({ resolver, defaultValues: { email: "", password: "" } });

  const signIn = useFormAction(form, async (credentials) => {
    useSignIn.setState({ message: undefined, leftOnPurpose: false });
    const { challengeId } = await api.startSignIn(credentials);
    useChallenge.setState({
      challenge: {
        challengeId,
        email: credentials.email,
        keepSignedIn,
        sentAt: Date.now(),
        resendsLeft: CODE_RULES.resends,
      },
    });
    form.resetField("password");
    router.push(codeStep);
  });

  return (
    <AuthPage
      title="Sign in"
      emblem={EMBLEM}
      below={
        <Callout
          tone="info"
          icon="information-circle-outline"
          text="No account? Ask your warehouse operator"
        />
      }
    >
      {message && <Callout announce {...message} />}
      <EmailField
        control={form.control}
        name="email"
        onFocus={startLoading}
        {...thenFocus(() => form.setFocus("password"))}
      />
      <SecretField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="done"
        onFocus={startLoading}
        onSubmitEditing={signIn.run}
      />
      <FailureCallout failure={signIn.failure} />
      <Column gap="sm">
        {lockers.passing && (
          <TickRow
            role="checkbox"
            label="Keep me signed in on this computer"
            checked={keepSignedIn}
            onPress={() => setKeepSignedIn(!keepSignedIn)}
          />
        )}
        <WriteButton label="Sign in" action={signIn} />
        <ActionButton
          look="link"
          label="Forgot your password?"
          onPress={() => router.push(forgottenStep)}
        />
      </Column>
    </AuthPage>
  );
}
