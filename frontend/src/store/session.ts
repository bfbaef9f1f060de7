import { create } from "zustand";
import { lockers, type Locker } from "@/platform/storage";
import { randomId } from "@/services/randomId";
import { useChallenge } from "./challenge";
import { NO_FILTERS, useListFilters } from "./filters";
import { useToastMessage } from "./toast";

export interface SignIn {
  /** Marks what this sign-in stored, so that another's data is never taken for its own. */
  id: string;
  token: string;
  locker: Locker;
}

interface SignInState {
  signIn: SignIn | null;
  /** Shown on Sign-in, to say why the user is there. */
  message?: { tone: "success" | "warning"; text: string };
  /** After leaving on purpose, the next sign-in starts at the Dashboard and not where this one ended. */
  leftOnPurpose: boolean;
}

const TOKEN_KEY = "lotbay.token";
const ID_KEY = "lotbay.signIn";
export const CACHE_KEY = "lotbay.cache";

export const useSignIn = create<SignInState>(() => ({ signIn: null, leftOnPurpose: false }));

async function empty({ secrets, data }: Locker): Promise<void> {
  await Promise.all([
    data.removeItem(ID_KEY),
    data.removeItem(CACHE_KEY),
    secrets.removeItem(TOKEN_KEY),
  ]);
}

export async function isStillStored({ id, locker }: SignIn): Promise<boolean> {
  return (await locker.data.getItem(ID_KEY)) === id;
}

export async function restoreSignIn(): Promise<void> {
  for (const locker of [lockers.passing ?? [], lockers.lasting].flat()) {
    const [id, token] = await Promise.all([
      locker.data.getItem(ID_KEY),
      locker.secrets.getItem(TOKEN_KEY),
    ]);
    if (id && token) return useSignIn.setState({ signIn: { id, token, locker } });
    // iOS keeps the keychain when an app is removed. A token without its id is from before a reinstall.
    if (id || token) await empty(locker);
  }
  useSignIn.setState({ signIn: null });
}

export async function beginSignIn(token: string, keepSignedIn: boolean): Promise<void> {
  const locker = (!keepSignedIn && lockers.passing) || lockers.lasting;
  const id = randomId();
  await locker.secrets.setItem(TOKEN_KEY, token);
  await locker.data.setItem(ID_KEY, id);
  useSignIn.setState({ signIn: { id, token, locker }, message: undefined, leftOnPurpose: false });
  useChallenge.setState({ challenge: null });
}

/** Forgets a sign-in on this device. A late call about one that has already ended changes nothing. */
export async function endSignIn(signIn: SignIn, cause?: string): Promise<void> {
  if (useSignIn.getState().signIn !== signIn) return;
  useSignIn.setState({
    signIn: null,
    message: cause ? { tone: "warning", text: cause } : undefined,
    leftOnPurpose: !cause,
  });
  useListFilters.setState(NO_FILTERS);
  useToastMessage.setState({ message: "", isShown: false });
  // Another tab may have stored a newer sign-in by now.
  if (await isStillStored(signIn)) await empty(signIn.locker);
}
