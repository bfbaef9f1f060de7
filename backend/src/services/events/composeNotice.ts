import type { OperatorRequest } from "@lotbay/contract/warehouse";
import { Op, type Transaction } from "sequelize";
import { lockedLetter } from "../../mail/accountLetters";
import type { Letter } from "../../mail/letter";
import * as letters from "../../mail/noticeLetters";
import type { ActivityEventRow, NoticeRow } from "../../models";
import type { Parts } from "../../parts";
import { customerAndWarehouse } from "../customers";
import { operatorRequestsById } from "../requests/operatorReads";

/**
 * The mail for one bundle of events, written from the data as it stands now.
 * Undefined when there is no longer anyone to tell, or anything to say.
 */
export async function composeNotice(
  parts: Parts,
  transaction: Transaction,
  notice: Pick<NoticeRow, "customerId" | "userId">,
  events: ActivityEventRow[]
): Promise<{ to: string; letter: Letter } | undefined> {
  const { db, settings } = parts;
  const { customer, warehouse } = await customerAndWarehouse(parts, notice.customerId, transaction);

  async function emailOf(where: { id: string; active?: true }): Promise<string | undefined> {
    return (await db.User.findOne({ where, transaction }))?.email ?? undefined;
  }

  function requestsLetter([first, ...others]: OperatorRequest[]): Letter | undefined {
    if (!first) return undefined;
    return notice.userId
      ? letters.updateLetter([first, ...others], warehouse.name, settings.publicUrl)
      : letters.ordersLetter(
          [first, ...others],
          events[0]?.type === "request.created" ? "new" : "cancelled"
        );
  }

  async function letterFor({ type, userId }: ActivityEventRow): Promise<Letter | undefined> {
    if (type === "user.locked") return lockedLetter(warehouse.name);
    if (userId) {
      const email = await emailOf({ id: userId });
      const write =
        type === "user.password_forgotten"
          ? letters.forgottenPasswordLetter
          : letters.deletionAskedLetter;
      return email ? write(email, customer.companyName) : undefined;
    }
    if (type === "batch.shortfall") {
      const id = events.flatMap(({ batchId }) => batchId ?? []);
      const where = { id, shortfallCartons: { [Op.gt]: 0 } };
      const batches = await db.Batch.findAll({ where, order: ["id"], transaction });
      return batches.length > 0
        ? letters.shortfallLetter(customer.companyName, batches)
        : undefined;
    }
    const ids = events.flatMap(({ requestId }) => requestId ?? []);
    return requestsLetter(await operatorRequestsById(parts, ids, transaction));
  }

  const to = notice.userId ? await emailOf({ id: notice.userId, active: true }) : warehouse.email;
  const letter = events[0] && (await letterFor(events[0]));
  return to && letter ? { to, letter } : undefined;
}
