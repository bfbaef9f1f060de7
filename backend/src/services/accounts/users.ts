import { found, type Page, type Paging } from "@lotbay/contract";
import type { CustomerUser } from "@lotbay/contract/warehouse";
import { Op } from "sequelize";
import type { WarehouseCaller } from "../../auth/callers";
import { forgetPasswordTries } from "../../auth/passwordLock";
import { rowId } from "../../db/sql";
import type { CustomerRow, Stored, UserRow } from "../../models";
import type { Parts } from "../../parts";
import { customersOf, withOwner } from "../customers";
import { pageById } from "../lists/paging";
import { endSignIns, signOutEverywhere } from "./sessions";

export type UserReference = { id: string } | { email: string };

export function presentUser(user: UserRow, customer: CustomerRow): CustomerUser {
  return {
    id: user.id,
    email: user.email ?? "",
    customerId: customer.id,
    customerCode: customer.code,
    active: user.active,
    hasPassword: user.passwordHash !== null,
    locked: user.lockedAt !== null,
  };
}

/** One of this warehouse's users. An erased one no longer counts as a user. */
export async function userOfWarehouse(
  parts: Parts,
  warehouse: WarehouseCaller,
  reference: UserReference,
  missing = "There is no such user"
): Promise<[Stored<UserRow>, CustomerRow]> {
  const where =
    "id" in reference
      ? { id: rowId(reference.id), email: { [Op.ne]: null } }
      : { email: reference.email };
  return withOwner(parts, warehouse, await parts.db.User.findOne({ where }), missing);
}

export async function listUsers(
  parts: Parts,
  warehouse: WarehouseCaller,
  customerCode: string | undefined,
  paging: Paging
): Promise<Page<CustomerUser>> {
  const customers = await customersOf(parts, warehouse, customerCode);
  return pageById(paging, "ASC", async ({ after, ...window }) => {
    const where = { customerId: [...customers.keys()], email: { [Op.ne]: null }, ...after };
    const users = await parts.db.User.findAll({ where, ...window, raw: true });
    return users.map((user) => presentUser(user, found(customers.get(user.customerId))));
  });
}

/** Deactivating also ends the user's sign-ins and invitation, so that activating revives neither. */
export async function setUserActive(
  parts: Parts,
  warehouse: WarehouseCaller,
  reference: UserReference,
  active: boolean
): Promise<CustomerUser> {
  const [user, customer] = await userOfWarehouse(parts, warehouse, reference);
  await parts.db.transaction(async (transaction) => {
    await user.update({ active }, { transaction });
    if (active) return;
    await endSignIns(parts, transaction, user.id);
    await parts.db.Invitation.destroy({ where: { userId: user.id }, transaction });
  });
  return presentUser(user, customer);
}

export async function unlockUser(
  parts: Parts,
  warehouse: WarehouseCaller,
  reference: UserReference
): Promise<CustomerUser> {
  const [user, customer] = await userOfWarehouse(parts, warehouse, reference);
  await user.update({ lockedAt: null, wrongCodes: 0 });
  const unlocked = presentUser(user, customer);
  await forgetPasswordTries(parts, unlocked.email);
  return unlocked;
}

export async function signOutUser(
  parts: Parts,
  warehouse: WarehouseCaller,
  reference: UserReference
): Promise<CustomerUser> {
  const [user, customer] = await userOfWarehouse(parts, warehouse, reference);
  await signOutEverywhere(parts, user.id);
  return presentUser(user, customer);
}
