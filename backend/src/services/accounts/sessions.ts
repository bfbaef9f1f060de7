import { Refusal } from "@lotbay/contract";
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

export async function identifyUser({ db, clock }: Parts, token: string): Promise<UserCaller> {
  const tokenHash = sha256(token);
  const [signIn] = await db.prepared<UserCaller & { createdAt: Date; lastUsedAt: Date }>(sql`
    SELECT s.user_id AS "userId", s.customer_id AS "customerId",
      s.created_at AS "createdAt", s.last_used_at AS "lastUsedAt"
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.token_hash = ${tokenHash} AND u.active`);

  const now = clock();
  const cutoffs = signInCutoffs(now);
  if (!signIn || signIn.createdAt <= cutoffs.createdAt || signIn.lastUsedAt <= cutoffs.lastUsedAt) {
    throw new Refusal("signed_out");
  }
  if (now.getTime() - signIn.lastUsedAt.getTime() >= TOUCH_MS) {
    await db.SignIn.update({ lastUsedAt: now }, { where: { tokenHash } });
  }
  return { userId: signIn.userId, customerId: signIn.customerId, tokenHash };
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
