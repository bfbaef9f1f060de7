import { CODE_RULES, invalidField, PASSWORD_LOCK, Refusal, type Account } from "@lotbay/contract";
import { SAMPLE_WAREHOUSE } from "../sample/people";
import type { FakeCustomer, FakeHandlers, World } from "./world";

interface Challenge {
  customer: FakeCustomer;
  code: string;
  sentAt: number;
  wrongTries: number;
  resends: number;
}

type AccountRoute =
  | "startSignIn"
  | "enterCode"
  | "resendCode"
  | "signOut"
  | "signOutEverywhere"
  | "setPassword"
  | "changePassword"
  | "forgotPassword"
  | "getAccount"
  | "setPreferences"
  | "requestDeletion";

function accountOf({ email, companyName, mailPreference, deletionRequest }: FakeCustomer): Account {
  return {
    email,
    companyName,
    mailPreference,
    deletionRequest,
    warehouseName: SAMPLE_WAREHOUSE.name,
    warehouseEmail: SAMPLE_WAREHOUSE.email,
    warehousePhone: SAMPLE_WAREHOUSE.phone,
    warehouseTimeZone: SAMPLE_WAREHOUSE.timeZone,
  };
}

export function accountHandlers(world: World): FakeHandlers<AccountRoute> {
  const challenges = new Map<string, Challenge>();
  const wrongPasswords = new Map<string, { count: number; at: number }>();
  const secondsSince = (time: number): number => (world.now().getTime() - time) / 1_000;

  function mailCode({ email }: FakeCustomer): Pick<Challenge, "code" | "sentAt"> {
    const code = String(Math.floor(Math.random() * 10 ** CODE_RULES.digits)).padStart(
      CODE_RULES.digits,
      "0"
    );
    world.mailCode(email, code);
    return { code, sentAt: world.now().getTime() };
  }

  function openChallenge(challengeId: string): Challenge {
    const challenge = challenges.get(challengeId);
    if (!challenge) throw new Refusal("challenge_ended");
    return challenge;
  }

  return {
    startSignIn({ body: { email, password } }) {
      const earlier = wrongPasswords.get(email);
      const count =
        earlier && secondsSince(earlier.at) < PASSWORD_LOCK.minutes * 60 ? earlier.count : 0;
      if (count >= PASSWORD_LOCK.tries) throw new Refusal("account_locked");
      const customer = world.customers.find(
        (one) => one.active && one.email === email && one.password === password
      );
      wrongPasswords.set(email, { count: customer ? 0 : count + 1, at: world.now().getTime() });
      if (!customer) throw new Refusal("wrong_credentials");

      const challengeId = world.nextId();
      challenges.set(challengeId, { customer, ...mailCode(customer), wrongTries: 0, resends: 0 });
      return { challengeId };
    },
    enterCode({ body: { challengeId, code } }) {
      const challenge = openChallenge(challengeId);
      if (secondsSince(challenge.sentAt) >= CODE_RULES.lifetimeSeconds)
        throw new Refusal("code_expired");
      if (code !== challenge.code && ++challenge.wrongTries < CODE_RULES.tries)
        throw new Refusal("wrong_code");
      challenges.delete(challengeId);
      if (code !== challenge.code)
        throw new Refusal("challenge_ended", "Too many wrong codes. Sign in again.");
      const token = world.nextId();
      challenge.customer.tokens.add(token);
      return { token };
    },
    resendCode({ body }) {
      const challenge = openChallenge(body.challengeId);
      const retryAfterSeconds = Math.ceil(
        CODE_RULES.resendAfterSeconds - secondsSince(challenge.sentAt)
      );
      if (challenge.resends >= CODE_RULES.resends) throw new Refusal("resends_used_up");
      if (retryAfterSeconds > 0)
        throw new Refusal("resend_too_soon", undefined, { retryAfterSeconds });
      Object.assign(challenge, mailCode(challenge.customer));
      return { resendsLeft: CODE_RULES.resends - ++challenge.resends };
    },
    signOut: ({ me, token }) => void me.tokens.delete(token),
    signOutEverywhere: ({ me }) => me.tokens.clear(),
    setPassword({ body: { token, password } }) {
      const customer = world.customers.find(({ invitation }) => invitation === token);
      if (!customer) throw new Refusal("link_expired");
      Object.assign(customer, { password, invitation: undefined, tokens: new Set() });
    },
    changePassword({ me, token, body }) {
      if (body.currentPassword !== me.password)
        throw invalidField("currentPassword", "That is not your current password");
      Object.assign(me, { password: body.newPassword, tokens: new Set([token]) });
    },
    forgotPassword: () => undefined,
    getAccount: ({ me }) => accountOf(me),
    setPreferences: ({ me, body }) => accountOf(Object.assign(me, body)),
    requestDeletion: ({ me }) =>
      (me.deletionRequest ??= {
        id: world.nextId(),
        status: "open",
        createdAt: world.now().toISOString(),
      }),
  };
}
