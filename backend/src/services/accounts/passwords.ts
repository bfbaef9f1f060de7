import { found, invalidField, Refusal } from "@lotbay/contract";
import type { FirstPassword, PasswordChange } from "@lotbay/contract";
import dayjs from "dayjs";
import { setTimeout as pause } from "node:timers/promises";
import { Op } from "sequelize";
import type { UserCaller } from "../../auth/callers";
import { forgetPasswordTries, tryPassword } from "../../auth/passwordLock";
import { hashChosenPassword } from "../../auth/passwords";
import { sha256 } from "../../auth/secrets";
import type { Parts } from "../../parts";
import { customerAndWarehouse } from "../customers";
import { recordUserEvent } from "../events/record";
import { endSignIns } from "./sessions";

async function workplaceNames(parts: Parts, customerId: string): Promise<string[]> {
  const { customer, warehouse } = await customerAndWarehouse(parts, customerId);
  return [customer.companyName, warehouse.name];
}

export async function setPassword(parts: Parts, { token, password }: FirstPassword): Promise<void> {
  const { db } = parts;
  const where = { tokenHash: sha256(token), expiresAt: { [Op.gt]: parts.clock() } };
  const invitation = await db.Invitation.findOne({ where });
  const user = invitation && (await db.User.findOne({ where: { id: invitation.userId } }));
  if (!user?.email) throw new Refusal("link_expired");

  const { email } = user;
  const names = await workplaceNames(parts, user.customerId);
  const passwordHash = await hashChosenPassword(password, email, "password", names);
  await db.transaction(async (transaction) => {
    await endSignIns(parts, transaction, user.id);
    const isFirstUse = (await db.Invitation.destroy({ where, transaction })) === 1;
    if (!isFirstUse) throw new Refusal("link_expired");
    await user.update({ passwordHash }, { transaction });
    await forgetPasswordTries(parts, email, transaction);
  });
  parts.log.info({ userId: user.id }, "password set");
}

export async function changePassword(
  parts: Parts,
  caller: UserCaller,
  { currentPassword, newPassword }: PasswordChange
): Promise<void> {
  const { db } = parts;
  const user = found(await db.User.findOne({ where: { id: caller.userId }, raw: true }));
  const email = found(user.email);
  const wrongPassword = invalidField("currentPassword", "That is not your current password");

  // Counted like a sign-in, or a borrowed phone would allow unlimited guesses.
  const credentials = { email, password: currentPassword };
  if (!(await tryPassword(parts, credentials, user.passwordHash))) throw wrongPassword;

  const names = await workplaceNames(parts, user.customerId);
  const passwordHash = await hashChosenPassword(newPassword, email, "newPassword", names);
  await db.transaction(async (transaction) => {
    const where = { id: user.id, passwordHash: user.passwordHash };
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    const unchanged = await db.User.findOne({ where, lock, transaction });
    if (!unchanged) throw wrongPassword;
    await unchanged.update({ passwordHash }, { transaction });
    await db.Invitation.destroy({ where: { userId: user.id }, transaction });
    await endSignIns(parts, transaction, user.id, caller.tokenHash);
  });
}

const FORGOTTEN_QUIET_HOURS = 1;
const FORGOTTEN_ANSWER_MS = 200;

/** Tells the warehouse. A mailed reset would make the mailbox the only factor, since codes go there too. */
export async function reportForgottenPassword(parts: Parts, email: string): Promise<void> {
  const { db } = parts;
  // Known and unknown emails take the same time to answer.
  const evenPause = pause(FORGOTTEN_ANSWER_MS);
  await db.transaction(async (transaction) => {
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    const user = await db.User.findOne({ where: { email, active: true }, lock, transaction });
    if (!user) return;
    const type = "user.password_forgotten";
    const since = dayjs(parts.clock()).subtract(FORGOTTEN_QUIET_HOURS, "hour").toDate();
    const where = { userId: user.id, type, at: { [Op.gt]: since } };
    if (await db.ActivityEvent.findOne({ where, transaction })) return;
    await recordUserEvent(parts, transaction, user, type);
  });
  await evenPause;
}
