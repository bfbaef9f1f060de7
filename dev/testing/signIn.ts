import type { CodeEntry, Credentials, Problem } from "@lotbay/contract";
import type { RealStage } from "../realStage";
import { succeeded, type Reply } from "../stage";

/** The steps of signing in, as the app takes them. */
export interface SignInSteps {
  login(credentials: Credentials): Promise<Reply<Problem & { challengeId: string }>>;
  /** Gives the password, which must be right, and reads the mailed code. */
  challenge(credentials: Credentials): Promise<CodeEntry>;
  enter(entry: CodeEntry): Promise<Reply<Problem & { token: string }>>;
  /** Both steps. Returns the token. */
  signIn(credentials: Credentials): Promise<string>;
  /** The token in the newest link mailed to this address. */
  linkToken(email: string): string;
  setPassword(token: string, password: string): Promise<Reply<Problem>>;
  isSignedIn(token: string): Promise<boolean>;
}

export function signInSteps(stage: RealStage): SignInSteps {
  const post = <Body>(path: string, body: object): Promise<Reply<Body>> =>
    stage.call<Body>("POST", `/auth${path}`, { body });
  const steps: SignInSteps = {
    login: ({ email, password }) => post("/login", { email, password }),
    async challenge(credentials) {
      const { challengeId } = succeeded(await steps.login(credentials));
      return { challengeId, code: stage.mailedCode(credentials.email) };
    },
    enter: (entry) => post("/otp", entry),
    signIn: async (credentials) =>
      succeeded(await steps.enter(await steps.challenge(credentials))).token,
    linkToken: (email) => stage.inbox.linkFor(email).replace(/.*#token=/, ""),
    setPassword: (token, password) => post("/password/set", { token, password }),
    isSignedIn: async (token) => (await stage.call("GET", "/me", { token })).status === 200,
  };
  return steps;
}

export function withWrongCode({ challengeId, code }: CodeEntry): CodeEntry {
  return { challengeId, code: code === "000000" ? "111111" : "000000" };
}

/** Makes a call many times at once, and counts the answers by status. */
export async function statusesOfBurst(
  calls: number,
  call: (index: number) => Promise<{ status: number }>
): Promise<Record<number, number>> {
  const replies = await Promise.all(Array.from({ length: calls }, (_, index) => call(index)));
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
