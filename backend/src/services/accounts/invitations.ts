import { invalidField, Refusal } from "@lotbay/contract";
import type { CustomerUser } from "@lotbay/contract/warehouse";
import dayjs from "dayjs";
import { Op } from "sequelize";
import type { WarehouseCaller } from "../../auth/callers";
import { emailDigest, sendWithinLimit } from "../../auth/limits";
import { newSecret, sha256 } from "../../auth/secrets";
import { invitationLetter } from "../../mail/accountLetters";
import { isUndeliverable } from "../../mail/mailer";
import type { CustomerRow } from "../../models";
import type { Parts } from "../../parts";
import { customerByCode } from "../customers";
import { presentUser, userOfWarehouse, type UserReference } from "./users";

const FIRST_LINK = { hours: 7 * 24, words: "7 days" };
const RESET_LINK = { hours: 24, words: "24 hours" };
const DEACTIVATED = "This user is deactivated. Activate them first.";

/** Where an email stands with a customer. Only "new" and "lapsed" people need an invitation. */
export type Standing = "new" | "lapsed" | "invited" | "joined" | "inactive" | "erased" | "taken";

export async function standingOf(
  parts: Parts,
  customerId: string | undefined,
  email: string
): Promise<Standing> {
  const { db } = parts;
  const user = await db.User.findOne({ where: { email }, raw: true });
  if (!user) {
    const where = { emailDigest: emailDigest(parts, email) };
    return (await db.ErasedEmail.findOne({ where })) ? "erased" : "new";
  }
  if (user.customerId !== customerId) return "taken";
  if (!user.active) return "inactive";
  if (user.passwordHash) return "joined";
  const where = { userId: user.id, expiresAt: { [Op.gt]: parts.clock() } };
  return (await db.Invitation.findOne({ where })) ? "invited" : "lapsed";
}

/** Mails a link that sets the password, adding the user if need be. It replaces any earlier link. */
export async function inviteUser(
  parts: Parts,
  warehouse: WarehouseCaller,
  customer: CustomerRow,
  email: string
): Promise<CustomerUser> {
  const { db, settings } = parts;
  const standing = await standingOf(parts, customer.id, email);
  if (standing === "taken") throw new Refusal("email_taken");
  if (standing === "inactive") throw new Refusal("wrong_status", DEACTIVATED);

  const token = newSecret();
  const isReset = standing === "joined";
  const lifetime = isReset ? RESET_LINK : FIRST_LINK;
  const letter = invitationLetter({
    warehouseName: warehouse.name,
    companyName: customer.companyName,
    url: `${settings.publicUrl}/set-password#token=${token}`,
    isReset,
    lifetime: lifetime.words,
  });
  // Sent first, so that a mail that cannot leave changes nothing.
  await sendWithinLimit(parts, "invitation", email, letter).catch((error: Error) => {
    if (!isUndeliverable(error.cause)) throw error;
    throw invalidField("email", "The mail server refuses this address. Check its spelling.");
  });

  return db.transaction(async (transaction) => {
    const now = parts.clock();
    const [user] = await db.User.findCreateFind({
      where: { email },
      defaults: { customerId: customer.id, createdAt: now },
      lock: transaction.LOCK.NO_KEY_UPDATE,
      transaction,
    });
    // Either may have come about while the mail was on its way.
    if (user.customerId !== customer.id) throw new Refusal("email_taken");
    if (!user.active) throw new Refusal("wrong_status", DEACTIVATED);
    await db.Invitation.upsert(
      {
        userId: user.id,
        customerId: customer.id,
        tokenHash: sha256(token),
        expiresAt: dayjs(now).add(lifetime.hours, "hour").toDate(),
      },
      { transaction }
    );
    await db.ErasedEmail.destroy({
      where: { emailDigest: emailDigest(parts, email) },
      transaction,
    });
    return presentUser(user, customer);
  });
}

/** Safe to repeat: someone who has a password, a live link or was deactivated gets no mail. */
export async function addUser(
  parts: Parts,
  warehouse: WarehouseCaller,
  customerCode: string,
  email: string
): Promise<CustomerUser> {
  const customer = await customerByCode(parts, warehouse, customerCode);
  const standing = await standingOf(parts, customer.id, email);
  return ["invited", "joined", "inactive"].includes(standing)
    ? presentUser(...(await userOfWarehouse(parts, warehouse, { email })))
    : inviteUser(parts, warehouse, customer, email);
}

export async function inviteAgain(
  parts: Parts,
  warehouse: WarehouseCaller,
  reference: UserReference,
  missing?: string
): Promise<CustomerUser> {
  const [user, customer] = await userOfWarehouse(parts, warehouse, reference, missing);
  return inviteUser(parts, warehouse, customer, presentUser(user, customer).email);
}
