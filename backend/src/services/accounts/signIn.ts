import { CODE_RULES, found, Refusal, type CodeEntry, type Credentials } from "@lotbay/contract";
import dayjs from "dayjs";
import { Op, type Transaction } from "sequelize";
import { sendWithinLimit } from "../../auth/limits";
import { tryPassword } from "../../auth/passwordLock";
import { keyedDigest, newCode, newSecret, sha256 } from "../../auth/secrets";
import { codeLetter } from "../../mail/accountLetters";
import type { ChallengeRow, Stored, UserRow } from "../../models";
import type { Parts } from "../../parts";
import { recordUserEvent } from "../events/record";
import { openSignIn } from "./sessions";

/** Long enough for the first code and every resend to run their course. */
const CHALLENGE_MINUTES = 30;
const WRONG_CODES_TO_LOCK = 20;
const LOCKED_BY_CODES =
  "This account is locked after too many wrong codes. Ask your warehouse operator to unlock it.";

function codeDigest({ settings }: Parts, challengeId: string, code: string): string {
  return keyedDigest(settings.appSecret, "code", `${challengeId}:${code}`);
}

/** The user whose email and password these are. Unknown and inactive emails get the same work and answer. */
export async function checkCredentials(parts: Parts, credentials: Credentials): Promise<UserRow> {
  const where = { email: credentials.email };
  const user = await parts.db.User.findOne({ where, raw: true });
  try {
    const isRight = await tryPassword(parts, credentials, user?.active ? user.passwordHash : null);
    if (!user || !isRight) throw new Refusal("wrong_credentials");
    if (user.lockedAt) throw new Refusal("account_locked", LOCKED_BY_CODES);
    return user;
  } catch (error) {
    if (error instanceof Refusal) {
      parts.log.warn({ userId: user?.id, problem: error.problem.code }, "sign-in: refused");
    }
    throw error;
  }
}

/** Mails a code to a user who has given their password. */
export async function openChallenge(parts: Parts, user: UserRow): Promise<{ challengeId: string }> {
  const { db, log } = parts;
  const challengeId = newSecret();
  const code = newCode();
  await sendWithinLimit(parts, "code", found(user.email), codeLetter(code));

  await db.transaction(async (transaction) => {
    // The password may have been changed while the mail was on its way.
    const where = { id: user.id, passwordHash: user.passwordHash, active: true, lockedAt: null };
    if (!(await db.User.findOne({ where, lock: transaction.LOCK.SHARE, transaction }))) {
      throw new Refusal("wrong_credentials");
    }
    const sentAt = parts.clock();
    await db.Challenge.create(
      {
        idHash: sha256(challengeId),
        userId: user.id,
        customerId: user.customerId,
        codeDigest: codeDigest(parts, challengeId, code),
        sentAt,
        expiresAt: dayjs(sentAt).add(CHALLENGE_MINUTES, "minute").toDate(),
      },
      { transaction }
    );
  });
  log.info({ userId: user.id }, "sign-in: code sent");
  return { challengeId };
}

/** Locks the challenge's user, so that guesses sent at once are judged one after another. */
async function lockChallenge(
  { db, clock }: Parts,
  transaction: Transaction,
  challengeId: string
): Promise<{ challenge: Stored<ChallengeRow>; user: Stored<UserRow>; email: string }> {
  const where = { idHash: sha256(challengeId), expiresAt: { [Op.gt]: clock() } };
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  const seen = await db.Challenge.findOne({ where, transaction });
  const user = seen && (await db.User.findOne({ where: { id: seen.userId }, lock, transaction }));
  const challenge = user && (await db.Challenge.findOne({ where, transaction }));
  if (!challenge || !user.email) throw new Refusal("challenge_ended");
  return { challenge, user, email: user.email };
}

async function countWrongCode(
  parts: Parts,
  transaction: Transaction,
  challenge: Stored<ChallengeRow>,
  user: Stored<UserRow>
): Promise<Refusal> {
  parts.log.warn({ userId: user.id }, "sign-in: wrong code");
  await user.update({ wrongCodes: user.wrongCodes + 1 }, { transaction });
  if (user.wrongCodes >= WRONG_CODES_TO_LOCK) {
    await user.update({ lockedAt: parts.clock() }, { transaction });
    await parts.db.Challenge.destroy({ where: { userId: user.id }, transaction });
    await recordUserEvent(parts, transaction, user, "user.locked");
    parts.log.warn({ userId: user.id }, "sign-in: account locked");
    return new Refusal("challenge_ended", LOCKED_BY_CODES);
  }

  const triesLeft = CODE_RULES.tries - challenge.wrongTries - 1;
  if (triesLeft === 0) {
    await challenge.destroy({ transaction });
    return new Refusal("challenge_ended", "Too many wrong codes. Sign in again.");
  }
  await challenge.update({ wrongTries: challenge.wrongTries + 1 }, { transaction });
  const tries = triesLeft === 1 ? "1 try" : `${triesLeft} tries`;
  return new Refusal("wrong_code", `That code is not right. ${tries} left.`);
}

export async function enterCode(
  parts: Parts,
  { challengeId, code }: CodeEntry
): Promise<{ token: string }> {
  // A wrong code is returned and thrown outside, since throwing inside would roll back its count.
  const outcome = await parts.db.transaction(async (transaction) => {
    const { challenge, user } = await lockChallenge(parts, transaction, challengeId);
    if (dayjs(parts.clock()).diff(challenge.sentAt, "second") >= CODE_RULES.lifetimeSeconds) {
      throw new Refusal("code_expired");
    }
    if (challenge.codeDigest !== codeDigest(parts, challengeId, code)) {
      return countWrongCode(parts, transaction, challenge, user);
    }
    await challenge.destroy({ transaction });
    await user.update({ wrongCodes: 0 }, { transaction });
    parts.log.info({ userId: user.id }, "sign-in: succeeded");
    return { token: await openSignIn(parts, transaction, user) };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export async function resendCode(
  parts: Parts,
  { challengeId }: { challengeId: string }
): Promise<{ resendsLeft: number }> {
  const { db } = parts;
  const code = newCode();
  const replacement = { codeDigest: codeDigest(parts, challengeId, code), sentAt: parts.clock() };

  const { before, email } = await db.transaction(async (transaction) => {
    const { challenge, email } = await lockChallenge(parts, transaction, challengeId);
    if (challenge.resends >= CODE_RULES.resends) {
      const retryAfterSeconds = dayjs(challenge.expiresAt).diff(replacement.sentAt, "second") + 1;
      throw new Refusal("resends_used_up", undefined, { retryAfterSeconds });
    }
    const waited = dayjs(replacement.sentAt).diff(challenge.sentAt, "second");
    if (waited < CODE_RULES.resendAfterSeconds) {
      const retryAfterSeconds = CODE_RULES.resendAfterSeconds - waited;
      throw new Refusal("resend_too_soon", undefined, { retryAfterSeconds });
    }
    const { codeDigest, sentAt, resends, expiresAt } = challenge;
    // A late code still gets the time that its mail promises.
    const codeEnd = dayjs(replacement.sentAt).add(CODE_RULES.lifetimeSeconds, "second").toDate();
    await challenge.update(
      {
        ...replacement,
        resends: resends + 1,
        expiresAt: codeEnd > expiresAt ? codeEnd : expiresAt,
      },
      { transaction }
    );
    return { before: { codeDigest, sentAt, resends, expiresAt }, email };
  });

  try {
    await sendWithinLimit(parts, "code", email, codeLetter(code));
  } catch (error) {
    // No new code left, so the one that the user may still receive stays good.
    const where = { idHash: sha256(challengeId), codeDigest: replacement.codeDigest };
    await db.Challenge.update(before, { where });
    throw error;
  }
  return { resendsLeft: CODE_RULES.resends - before.resends - 1 };
}
