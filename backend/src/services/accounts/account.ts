import { found, type Account, type MailPreference } from "@lotbay/contract";
import type { UserCaller } from "../../auth/callers";
import type { Parts } from "../../parts";
import { customerAndWarehouse } from "../customers";
import { presentDeletion } from "./deletion";

export async function readAccount(
  parts: Parts,
  { userId, customerId }: UserCaller
): Promise<Account> {
  const { db } = parts;
  const user = found(await db.User.findOne({ where: { id: userId }, raw: true }));
  const deletion = await db.DeletionRequest.findOne({ where: { userId }, raw: true });
  const { customer, warehouse } = await customerAndWarehouse(parts, customerId);
  return {
    email: found(user.email),
    companyName: customer.companyName,
    warehouseName: warehouse.name,
    warehouseEmail: warehouse.email,
    warehousePhone: warehouse.phone,
    warehouseTimeZone: warehouse.timeZone,
    mailPreference: user.mailPreference,
    deletionRequest: deletion && presentDeletion(deletion),
  };
}

export async function setMailPreference(
  parts: Parts,
  caller: UserCaller,
  mailPreference: MailPreference
): Promise<Account> {
  await parts.db.User.update({ mailPreference }, { where: { id: caller.userId } });
  return readAccount(parts, caller);
}
