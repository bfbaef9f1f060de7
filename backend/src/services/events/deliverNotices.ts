import dayjs from "dayjs";
import { Op, type Transaction } from "sequelize";
import sql from "sql-template-tag";
import { isUndeliverable } from "../../mail/mailer";
import type { ActivityEventRow, NoticeRow } from "../../models";
import type { Parts } from "../../parts";
import { composeNotice } from "./composeNotice";

const EVENTS_PER_MAIL = 200;
const GROUP_WAIT_SECONDS = 120;
const GROUP_RECHECK_SECONDS = 3;
const GIVE_UP_DAYS = 7;

/** Quick at first, so that notices follow soon after a short outage. */
function retrySeconds(attempts: number): number {
  return attempts < 40 ? Math.min(2 ** attempts, 15) : 300;
}

/** Whether the warehouse seems to be partway through the lines of the group that these events are about. */
async function isGroupUnfinished(
  { db, clock }: Parts,
  transaction: Transaction,
  events: ActivityEventRow[]
): Promise<boolean> {
  const latest = events.at(-1);
  if (!latest?.requestId || dayjs(clock()).diff(latest.at, "second") >= GROUP_WAIT_SECONDS) {
    return false;
  }
  const request = await db.ShipmentRequest.findOne({
    where: { id: latest.requestId },
    transaction,
  });
  if (!request?.groupId) return false;
  const isLoading = events.some(({ type }) => /dispatched|cancelled/.test(type));
  const where = {
    groupId: request.groupId,
    status: isLoading ? ["pending", "approved"] : "pending",
  };
  return (await db.ShipmentRequest.count({ where, transaction })) > 0;
}

async function deliverBundle(
  parts: Parts,
  transaction: Transaction,
  due: NoticeRow
): Promise<void> {
  const { db, log } = parts;
  const notices = await db.Notice.findAll({
    where: { customerId: due.customerId, bundle: due.bundle },
    order: ["eventId"],
    limit: EVENTS_PER_MAIL,
    raw: true,
    transaction,
  });
  const eventId = notices.map((notice) => notice.eventId);
  const events = await db.ActivityEvent.findAll({
    where: { id: eventId },
    order: ["id"],
    raw: true,
    transaction,
  });

  async function postpone(seconds: number, attempts: number): Promise<void> {
    const dueAt = dayjs(parts.clock()).add(seconds, "second").toDate();
    const where = { customerId: due.customerId, bundle: due.bundle };
    await db.Notice.update({ dueAt, attempts }, { where, transaction });
  }

  if (due.userId && (await isGroupUnfinished(parts, transaction, events))) {
    return postpone(GROUP_RECHECK_SECONDS, due.attempts);
  }

  const mail = await composeNotice(parts, transaction, due, events);
  try {
    if (mail) await parts.mailer.send(mail.to, mail.letter);
  } catch (fault) {
    const isStale = dayjs(parts.clock()).diff(events.at(-1)?.at, "day") >= GIVE_UP_DAYS;
    if (!isStale && !isUndeliverable(fault)) {
      log.warn({ fault, eventId: due.eventId }, "notice not sent; it will be tried again");
      return postpone(retrySeconds(due.attempts + 1), due.attempts + 1);
    }
    log.error({ fault, eventId: due.eventId }, "notice given up");
  }
  await db.Notice.destroy({ where: { eventId }, transaction });
}

/**
 * Mails every notice that is due. One server sends at a time, under a lock that dies with its
 * connection, and a notice is removed only after it has left: a crash may repeat a mail but loses none.
 */
export async function deliverNotices(parts: Parts, signal?: AbortSignal): Promise<void> {
  const { db } = parts;
  const firstDue = { where: { dueAt: { [Op.lte]: parts.clock() } }, order: ["dueAt"], raw: true };

  while (!signal?.aborted && (await db.Notice.findOne(firstDue))) {
    const isOurTurn = await db.transaction(async (transaction) => {
      const locks = await db.query(
        sql`SELECT 1 WHERE pg_try_advisory_xact_lock(hashtext('lotbay.notices'), 0)`,
        transaction
      );
      if (locks.length === 0) return false;
      const due = await db.Notice.findOne({ ...firstDue, transaction });
      if (due) await deliverBundle(parts, transaction, due);
      return true;
    });
    if (!isOurTurn) return;
  }
}
