import { PASSWORD_LOCK, Refusal, type Credentials } from "@lotbay/contract";
import dayjs from "dayjs";
import type { Transaction } from "sequelize";
import sql from "sql-template-tag";
import type { Parts } from "../parts";
import { emailDigest } from "./limits";
import { passwordMatches } from "./passwords";
import { queuesByKey } from "./queues";

/** Counts a try before its password is looked at, so that guesses sent at once cannot pass the limit. */
async function countPasswordTry(parts: Parts, email: string): Promise<void> {
  const now = parts.clock();
  const expiresAt = dayjs(now).add(PASSWORD_LOCK.minutes, "minute").toDate();
  const [counted] = await parts.db.query<{ tries: number; expiresAt: Date }>(sql`
    INSERT INTO password_tries AS so_far (email_digest, tries, expires_at)
    VALUES (${emailDigest(parts, email)}, 1, ${expiresAt})
    ON CONFLICT (email_digest) DO UPDATE SET
      tries = CASE WHEN so_far.expires_at <= ${now} THEN 1 ELSE so_far.tries + 1 END,
      expires_at = CASE WHEN so_far.expires_at > ${now} AND so_far.tries >= ${PASSWORD_LOCK.tries}
        THEN so_far.expires_at ELSE excluded.expires_at END
    RETURNING tries, expires_at AS "expiresAt"`);

  if (counted && counted.tries > PASSWORD_LOCK.tries) {
    const retryAfterSeconds = Math.ceil(dayjs(counted.expiresAt).diff(now, "second", true));
    throw new Refusal("account_locked", undefined, { retryAfterSeconds });
  }
}

export async function forgetPasswordTries(
  parts: Parts,
  email: string,
  transaction?: Transaction
): Promise<void> {
  const where = { emailDigest: emailDigest(parts, email) };
  await parts.db.PasswordTries.destroy({ where, transaction });
}

// Tries under way count until they prove right, so colleagues who share a login take turns.
const inEmailTurn = queuesByKey(1);

/** Whether this is the password behind `storedHash`. Refuses while the email is locked. */
export function tryPassword(
  parts: Parts,
  { email, password }: Credentials,
  storedHash: string | null
): Promise<boolean> {
  return inEmailTurn(email, async () => {
    await countPasswordTry(parts, email);
    const isRight = await passwordMatches(storedHash, password);
    if (isRight) await forgetPasswordTries(parts, email);
    return isRight;
  });
}
