import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { CODE_RULES } from "@lotbay/contract";
import { codeEntrySchema } from "@lotbay/contract/schemas";
import { useFocusEffect } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FailureCallout } from "@/components/Callout";
import { GradientTile } from "@/components/GradientTile";
import { Words } from "@/components/Words";
import { WriteButton } from "@/components/WriteButton";
import { useAction, useFormAction } from "@/hooks/useAction";
import { feel } from "@/platform/feel";
import { useOpenApi } from "@/services/apiContext";
import { problemOf } from "@/services/callFailure";
import { useChallenge, type Challenge } from "@/store/challenge";
import { beginSignIn, useSignIn } from "@/store/session";
import { AuthPage, useBackToSignIn } from "./AuthPage";
import { CodeBoxes } from "./CodeBoxes";

const resolver = standardSchemaResolver(codeEntrySchema.pick({ code: true }));
const abandon = (): void => void useChallenge.setState({ challenge: null });

/** Read from the clock at every tick, so that it is right after a time in the background. */
function useSecondsSince(time: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.floor((now - time) / 1_000));
}

function CodeForm({ challenge }: { challenge: Challenge }): ReactNode {
  const { challengeId, email, resendsLeft } = challenge;
  const api = useOpenApi();
  const form = useForm({ resolver, defaultValues: { code: "" }, reValidateMode: "onSubmit" });
  const age = useSecondsSince(challenge.sentAt);
  const expiresIn = CODE_RULES.lifetimeSeconds - age;
  const resendIn = CODE_RULES.resendAfterSeconds - age;

  function explain(error: unknown): void {
    const problem = problemOf(error);
    if (problem?.code === "challenge_ended") {
      useSignIn.setState({ message: { tone: "warning", text: problem.detail } });
      abandon();
    } else if (problem?.code === "wrong_code" || problem?.code === "code_expired") {
      form.setValue("code", "");
      form.setError("code", { message: problem.detail }, { shouldFocus: true });
    } else throw error;
    feel("error");
  }

  const verify = useFormAction(form, ({ code }) =>
    api.enterCode({ challengeId, code }).then(({ token }) => {
      feel("success");
      return beginSignIn(token, challenge.keepSignedIn);
    }, explain)
  );
  const resend = useAction(() =>
    api.resendCode(challengeId).then((answer) => {
      useChallenge.setState({ challenge: { ...challenge, ...answer, sentAt: Date.now() } });
      form.setValue("code", "");
      form.clearErrors();
      form.setFocus("code");
    }, explain)
  );

  return (
    <AuthPage
      title="Check your email"
      onBack={abandon}
      emblem={<GradientTile gradient="dusk" size={56} content={{ icon: "mail-open" }} />}
      introduction={
        <Words role="status" size={16} ink="quiet" align="center">
          Enter the {resendsLeft < CODE_RULES.resends ? "new" : `${CODE_RULES.digits}-digit`} code
          we sent to{"\n"}
          <Words size={16} weight="semibold" align="center">
            {email}
          </Words>
        </Words>
      }
    >
      <CodeBoxes control={form.control} onComplete={verify.run} />
      <Words size={12} ink="quiet" align="center" tabular>
        {expiresIn > 0
          ? `Code expires in ${Math.floor(expiresIn / 60)}:${String(expiresIn % 60).padStart(2, "0")}`
          : "This code has expired."}
      </Words>
      <FailureCallout failure={resend.failure ?? verify.failure} />
      <WriteButton label="Verify" action={verify} />
      {resendsLeft > 0 && resendIn <= 0 ? (
        <WriteButton look="link" label="Resend code" action={resend} />
      ) : (
        <Words ink="quiet" align="center" tabular>
          {resendsLeft > 0
            ? `Resend code in ${resendIn} s`
            : "For another code, go back and sign in again."}
        </Words>
      )}
    </AuthPage>
  );
}

function GoBack(): ReactNode {
  useFocusEffect(useBackToSignIn());
  return null;
}

export function CodeScreen(): ReactNode {
  const challenge = useChallenge((state) => state.challenge);
  return challenge ? <CodeForm challenge={challenge} /> : <GoBack />;
}
