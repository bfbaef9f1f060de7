import dayjs from "dayjs";
import { Op, type Transaction } from "sequelize";
import sql from "sql-template-tag";
import type { Letter } from "../../mail/letter";
import { isUndeliverable } from "../../mail/mailer";
import type { ActivityEventRow, NoticeRow } from "../../models";
import type { Parts } from "../../parts";
import { composeNotice } from "./composeNotice";

/** A mail server takes its time over each mail, and a sheet of decisions queues hundreds. */
const MAILS_AT_ONCE = 8;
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

type Bundle = Omit<NoticeRow, "eventId" | "dueAt">;

async function postpone(
  { db, clock }: Parts,
  transaction: Transaction,
  { customerId, bundle, attempts }: Bundle,
  seconds: number
): Promise<void> {
  const dueAt = dayjs(clock()).add(seconds, "second").toDate();
  await db.Notice.update({ dueAt, attempts }, { where: { customerId, bundle }, transaction });
}

async function eventsOf(
  { db }: Parts,
  transaction: Transaction,
  { customerId, bundle }: Bundle
): Promise<ActivityEventRow[]> {
  const notices = await db.Notice.findAll({
    where: { customerId, bundle },
    order: ["eventId"],
    limit: EVENTS_PER_MAIL,
    // This fails if the server before us sent them just after our snapshot was taken.
    lock: transaction.LOCK.UPDATE,
    raw: true,
    transaction,
  });
  const where = { id: notices.map(({ eventId }) => eventId) };
  return db.ActivityEvent.findAll({ where, order: ["id"], raw: true, transaction });
}

interface Delivery {
  bundle: Bundle;
  events: ActivityEventRow[];
  mail?: { to: string; letter: Letter };
}

/** Returns whether the mail is done with: sent, or given up. */
async function send({ mailer, log, clock }: Parts, { events, mail }: Delivery): Promise<boolean> {
  try {
    if (mail) await mailer.send(mail.to, mail.letter);
  } catch (fault) {
    const { id: eventId, at } = events.at(-1) ?? {};
    if (dayjs(clock()).diff(at, "day") < GIVE_UP_DAYS && !isUndeliverable(fault)) {
      log.warn({ fault, eventId }, "notice not sent; it will be tried again");
      return false;
    }
    log.error({ fault, eventId }, "notice given up");
  }
  return true;
}

async function deliverSome(parts: Parts, transaction: Transaction, dueBy: Date): Promise<void> {
  const { db } = parts;
  const bundles = await db.query<Bundle>(
    sql`SELECT customer_id AS "customerId", bundle, user_id AS "userId", min(attempts) AS attempts
      FROM notices WHERE due_at <= ${dueBy} GROUP BY 1, 2, 3 ORDER BY min(due_at) LIMIT ${MAILS_AT_ONCE}`,
    transaction
  );

  const deliveries: Delivery[] = [];
  for (const bundle of bundles) {
    const events = await eventsOf(parts, transaction, bundle);
    if (bundle.userId && (await isGroupUnfinished(parts, transaction, events))) {
      await postpone(parts, transaction, bundle, GROUP_RECHECK_SECONDS);
    } else {
      const mail = await composeNotice(parts, transaction, bundle, events);
      deliveries.push({ bundle, events, mail });
    }
  }

  const isDone = await Promise.all(deliveries.map((delivery) => send(parts, delivery)));
  for (const [index, { bundle, events }] of deliveries.entries()) {
    if (isDone[index]) {
      await db.Notice.destroy({ where: { eventId: events.map(({ id }) => id) }, transaction });
    } else {
      const attempts = bundle.attempts + 1;
      await postpone(parts, transaction, { ...bundle, attempts }, retrySeconds(attempts));
    }
  }
}

/**
 * Mails every notice that is due. One server sends at a time, under a lock that dies with its
 * connection, and a notice is removed only after it has left: a crash may repeat a mail but loses none.
 */
export async function deliverNotices(parts: Parts, signal?: AbortSignal): Promise<void> {
  const { db } = parts;
  const dueBy = parts.clock();

  while (!signal?.aborted && (await db.Notice.findOne({ where: { dueAt: { [Op.lte]: dueBy } } }))) {
    // In a snapshot, so that a move made while a mail is being written is left wholly to the next.
    const isOurTurn = await db.snapshot(async (transaction) => {
      const locks = await db.query(
        sql`SELECT 1 WHERE pg_try_advisory_xact_lock(hashtext('lotbay.notices'), 0)`,
        transaction
      );
      if (locks.length > 0) await deliverSome(parts, transaction, dueBy);
      return locks.length > 0;
    });
    if (!isOurTurn) return;
  }
}
