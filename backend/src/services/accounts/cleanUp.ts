import { Op } from "sequelize";
import sql from "sql-template-tag";
import type { Parts } from "../../parts";
import { signInCutoffs } from "./sessions";

/** Removes what has expired. Nothing depends on it for safety: every use checks expiry itself. */
export async function removeExpired({ db, clock }: Parts): Promise<void> {
  const now = clock();
  const where = { expiresAt: { [Op.lte]: now } };
  await db.Challenge.destroy({ where });
  await db.Invitation.destroy({ where });
  await db.PasswordTries.destroy({ where });

  const { lastUsedAt, createdAt } = signInCutoffs(now);
  await db.SignIn.destroy({
    where: {
      [Op.or]: { lastUsedAt: { [Op.lte]: lastUsedAt }, createdAt: { [Op.lte]: createdAt } },
    },
  });
  await db.query(sql`DELETE FROM rate_limits WHERE expire <= ${now.getTime()}`);
}
