import { found, type DeletionRequest, type Page, type Paging } from "@lotbay/contract";
import type { DeletionCase } from "@lotbay/contract/warehouse";
import sql from "sql-template-tag";
import type { UserCaller, WarehouseCaller } from "../../auth/callers";
import { emailDigest } from "../../auth/limits";
import { forgetPasswordTries } from "../../auth/passwordLock";
import { allOf, instant, rowId } from "../../db/sql";
import { erasedLetter } from "../../mail/accountLetters";
import { isUndeliverable, sendNow } from "../../mail/mailer";
import type { DeletionRequestRow } from "../../models";
import type { Parts } from "../../parts";
import { withOwner } from "../customers";
import { recordUserEvent } from "../events/record";
import { idCursor, pageLimit, readCursor, toPage } from "../lists/paging";
import { endSignIns } from "./sessions";

export function presentDeletion({ id, status, createdAt }: DeletionRequestRow): DeletionRequest {
  return { id, status, createdAt: createdAt.toISOString() };
}

export function requestDeletion(
  parts: Parts,
  { userId, customerId }: Pick<UserCaller, "userId" | "customerId">
): Promise<DeletionRequest> {
  return parts.db.transaction(async (transaction) => {
    const [deletion, isNew] = await parts.db.DeletionRequest.findCreateFind({
      where: { userId },
      defaults: { customerId, createdAt: parts.clock() },
      transaction,
    });
    if (isNew) {
      await recordUserEvent(
        parts,
        transaction,
        { id: userId, customerId },
        "user.deletion_requested"
      );
    }
    return presentDeletion(deletion);
  });
}

export async function listDeletions(
  { db }: Parts,
  warehouse: WarehouseCaller,
  { status, cursor, limit }: Paging & { status?: DeletionRequest["status"] }
): Promise<Page<DeletionCase>> {
  const after = readCursor(cursor, idCursor);
  const rows = await db.query<DeletionCase>(sql`
    SELECT d.id, d.status, ${instant("d.created_at")} AS "createdAt", d.user_id AS "userId",
      u.email, c.code AS "customerCode"
    FROM deletion_requests d
    JOIN users u ON u.id = d.user_id
    JOIN customers c ON c.id = d.customer_id AND c.warehouse_id = ${warehouse.id}
    WHERE ${allOf(status && sql`d.status = ${status}`, after && sql`d.id > ${after[0]}`)}
    ORDER BY d.id ${pageLimit(limit)}`);
  return toPage(rows, limit, ({ id }) => [id]);
}

export async function completeDeletion(
  parts: Parts,
  warehouse: WarehouseCaller,
  id: string
): Promise<DeletionCase> {
  const { db } = parts;
  const [deletion, customer] = await withOwner(
    parts,
    warehouse,
    await db.DeletionRequest.findOne({ where: { id: rowId(id) } }),
    "There is no such deletion request"
  );
  const { userId } = deletion;
  const user = found(await db.User.findOne({ where: { id: userId } }));
  const { email } = user;

  if (email) {
    // Sent now, since a queue would have to keep the address. A mailbox that is gone stops nothing.
    await sendNow(parts, email, erasedLetter(warehouse.name)).catch((error: Error) => {
      if (!isUndeliverable(error.cause)) throw error;
    });
    await db.transaction(async (transaction) => {
      await db.User.update(
        { email: null, passwordHash: null, active: false },
        { where: { id: userId }, transaction }
      );
      await endSignIns(parts, transaction, userId);
      await db.Invitation.destroy({ where: { userId }, transaction });
      await db.Notice.destroy({ where: { userId }, transaction });
      await forgetPasswordTries(parts, email, transaction);
      await db.ErasedEmail.upsert({ emailDigest: emailDigest(parts, email) }, { transaction });
      await deletion.update({ status: "done" }, { transaction });
    });
  }
  return {
    ...presentDeletion(deletion),
    status: "done",
    userId,
    email: null,
    customerCode: customer.code,
  };
}
