import { useOpenApi } from "@/services/apiContext";
import { endSignIn, useSignIn } from "@/store/session";

/** Clears this device at once, offline too, and tells the server if it can be reached. */
export function useSignOut(): () => Promise<void> {
  const api = useOpenApi();
  return async () => {
    const { signIn } = useSignIn.getState();
    if (!signIn) return;
    api.signOut(signIn.token).catch(() => undefined);
    await endSignIn(signIn);
  };
}
