import { Refusal } from "@lotbay/contract";
import DataLoader from "dataloader";
import { Op, type Transaction } from "sequelize";
import sql from "sql-template-tag";
import type { UserCaller } from "../../auth/callers";
import { newSecret, sha256 } from "../../auth/secrets";
import type { UserRow } from "../../models";
import type { Parts } from "../../parts";

const DAY_MS = 86_400_000;
const IDLE_DAYS = 14;
const LIFETIME_DAYS = 30;
/** Last use is written at most this often, so that reads stay reads. */
const TOUCH_MS = 60_000;

/** A sign-in that was last used, or made, at or before these times has ended. */
export function signInCutoffs(now: Date): { lastUsedAt: Date; createdAt: Date } {
  return {
    lastUsedAt: new Date(now.getTime() - IDLE_DAYS * DAY_MS),
    createdAt: new Date(now.getTime() - LIFETIME_DAYS * DAY_MS),
  };
}

export async function openSignIn(
  { db, clock }: Parts,
  transaction: Transaction,
  user: Pick<UserRow, "id" | "customerId">
): Promise<string> {
  const token = newSecret();
  const now = clock();
  await db.SignIn.create(
    {
      tokenHash: sha256(token),
      userId: user.id,
      customerId: user.customerId,
      createdAt: now,
      lastUsedAt: now,
    },
    { transaction }
  );
  return token;
}

type StoredSignIn = UserCaller & { isDueATouch: boolean };

async function findSignIns(
  { db, clock }: Parts,
  tokenHashes: readonly string[]
): Promise<(StoredSignIn | undefined)[]> {
  const now = clock();
  const cutoffs = signInCutoffs(now);
  const rows = await db.prepared<StoredSignIn>(sql`
    SELECT s.token_hash AS "tokenHash", s.user_id AS "userId", s.customer_id AS "customerId",
      s.last_used_at <= ${new Date(now.getTime() - TOUCH_MS)} AS "isDueATouch"
    FROM json_array_elements_text(${JSON.stringify([...new Set(tokenHashes)])}) wanted,
      LATERAL (SELECT * FROM sessions WHERE token_hash = wanted LIMIT 1) s
    WHERE s.created_at > ${cutoffs.createdAt} AND s.last_used_at > ${cutoffs.lastUsedAt}
      AND (SELECT active FROM users WHERE id = s.user_id)`);
  const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
}

/**
 * Returns the function that tells whose token a call bears. Calls that arrive together share one
 * query. Nothing is cached, so a sign-in that has ended is refused at its very next call.
 */
export function userIdentifier(parts: Parts): (token: string) => Promise<UserCaller> {
  const signIns = new DataLoader((hashes: readonly string[]) => findSignIns(parts, hashes), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return async (token) => {
    const signIn = await signIns.load(sha256(token));
    if (!signIn) throw new Refusal("signed_out");
    const { isDueATouch, ...caller } = signIn;
    if (isDueATouch) {
      await parts.db.SignIn.update(
        { lastUsedAt: parts.clock() },
        { where: { tokenHash: caller.tokenHash } }
      );
    }
    return caller;
  };
}

export async function endSignIn({ db }: Parts, { tokenHash }: UserCaller): Promise<void> {
  await db.SignIn.destroy({ where: { tokenHash } });
}

/** Ends a user's sign-ins, those that await their code included. */
export async function endSignIns(
  { db }: Parts,
  transaction: Transaction,
  userId: string,
  exceptTokenHash = ""
): Promise<void> {
  // Entering a code holds the same lock, so no sign-in can slip in between these two steps.
  await db.User.findOne({
    where: { id: userId },
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
  await db.Challenge.destroy({ where: { userId }, transaction });
  await db.SignIn.destroy({
    where: { userId, tokenHash: { [Op.ne]: exceptTokenHash } },
    transaction,
  });
}

export function signOutEverywhere(parts: Parts, userId: string): Promise<void> {
  return parts.db.transaction((transaction) => endSignIns(parts, transaction, userId));
}
