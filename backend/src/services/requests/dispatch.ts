import { cartonsOnHand, cartonsWord, dayIn, invalidField, Refusal } from "@lotbay/contract";
import type { DispatchDetails } from "@lotbay/contract/warehouse";
import dayjs from "dayjs";
import type { Transaction } from "sequelize";
import sql from "sql-template-tag";
import type { ShipmentRequestRow } from "../../models";
import type { Parts } from "../../parts";
import { CLOCK_DRIFT_MS, notAfterNow, placeMoment, wallClock } from "../moments";
import type { HeldRequest, Move } from "./move";

const latestOf = (...times: number[]): Date => new Date(Math.max(...times));

/** A report that already shows these cartons gone would count them twice, unless we know which came first. */
async function assertNoReportMayShowIt(
  { db }: Parts,
  transaction: Transaction,
  request: ShipmentRequestRow,
  timeZone: string,
  statedDay?: string
): Promise<void> {
  const unexplained = await db.query<{ at: Date }>(
    sql`SELECT at FROM stock_movements
      WHERE batch_id = ${request.batchId} AND kind = 'dispatched_outside' AND at >= ${request.createdAt}
      ORDER BY at`,
    transaction
  );
  const report = unexplained.find(({ at }) => !statedDay || statedDay === dayIn(timeZone, at));
  if (report) {
    throw new Refusal(
      "dispatch_time_needed",
      `The stock report of ${wallClock(timeZone)(report.at)} shows cartons gone that may be this dispatch. Give the date and time at which it was booked, so that it is not counted twice.`
    );
  }
}

/**
 * Times from a clock that runs ahead are taken as the moment they arrive. So a report that shows a
 * dispatch can land before it, though by the warehouse's clock it came after. Returns that report's time.
 */
async function reportThatOvertookIt(
  { db }: Parts,
  transaction: Transaction,
  request: ShipmentRequestRow,
  statedAt: Date,
  booked: Date
): Promise<Date | undefined> {
  const [report] = await db.query<{ at: Date }>(
    sql`SELECT m.at FROM stock_movements m
      JOIN stock_reports r ON r.customer_id = m.customer_id AND r.as_of = m.at AND r.withdrawn_at IS NULL
      WHERE m.batch_id = ${request.batchId} AND m.kind = 'dispatched_outside'
        AND m.at >= ${request.createdAt} AND m.at < ${booked} AND r.stated_as_of >= ${statedAt}
      ORDER BY m.at LIMIT 1`,
    transaction
  );
  return report?.at;
}

async function dispatchTime(
  parts: Parts,
  transaction: Transaction,
  { request, batch }: HeldRequest,
  timeZone: string,
  moment?: string | null
): Promise<Date> {
  const now = parts.clock();
  const stated = moment ? placeMoment(moment, timeZone) : undefined;
  // To the second, since that is how finely people are shown, and can state, a time.
  if (stated && dayjs(stated.at).isBefore(request.createdAt, "second")) {
    const made = wallClock(timeZone)(request.createdAt);
    throw invalidField("dispatchedAt", `That is before the request was made, at ${made}`);
  }
  if (!stated || stated.day) {
    await assertNoReportMayShowIt(parts, transaction, request, timeZone, stated?.day);
  }
  if (!stated || stated.day === dayIn(timeZone, now)) {
    // No report so far shows it, so it comes after them all, even one from a server whose clock is ahead.
    return latestOf(now.getTime(), request.createdAt.getTime(), Number(batch.reportedAt) + 1);
  }
  const booked = latestOf(
    notAfterNow(stated.at, now, "dispatchedAt").getTime(),
    request.createdAt.getTime()
  );
  return (await reportThatOvertookIt(parts, transaction, request, stated.at, booked)) ?? booked;
}

/** A later report that counts the batch has the last word, so then the dispatch cannot be short. */
async function assertCartonsAreThere(
  { db }: Parts,
  transaction: Transaction,
  { batch }: HeldRequest,
  quantity: number,
  at: Date
): Promise<void> {
  const onHand = cartonsOnHand(batch);
  if (quantity <= onHand) return;
  const laterCounts = await db.query(
    sql`SELECT FROM stock_report_lines WHERE batch_id = ${batch.id} AND as_of >= ${at}
      AND (dispatched_cartons IS NOT NULL OR on_hand_cartons IS NOT NULL) LIMIT 1`,
    transaction
  );
  if (laterCounts.length === 0) {
    throw new Refusal(
      "not_enough_stock",
      `The batch has only ${onHand} ${cartonsWord(onHand)} on hand. Dispatch fewer, or send a new stock report first.`
    );
  }
}

/** Checks a dispatch against the request and the batch's history, and settles its time. */
export async function planDispatch(
  parts: Parts,
  transaction: Transaction,
  held: HeldRequest,
  timeZone: string,
  details: DispatchDetails
): Promise<Move> {
  const { request } = held;
  if (details.quantity > request.quantity) {
    throw invalidField("quantity", `Dispatch at most the ${request.quantity} requested`);
  }
  const dispatchedAt = await dispatchTime(parts, transaction, held, timeZone, details.dispatchedAt);
  await assertCartonsAreThere(parts, transaction, held, details.quantity, dispatchedAt);
  return {
    status: "dispatched",
    dispatchedAt,
    dispatchedQuantity: details.quantity,
    destination: details.destination || request.deliveryAddress,
    transport: details.transport || null,
    // Both can be entered after the truck has left, and the timeline must still read in order.
    approvedAt: new Date(Math.min(Number(request.approvedAt), dispatchedAt.getTime())),
  };
}

/** Whether these details could be the very call that dispatched this request. */
export function isSameDispatch(
  request: ShipmentRequestRow,
  timeZone: string,
  { quantity, destination, transport, dispatchedAt: moment }: DispatchDetails
): boolean {
  const { dispatchedAt } = request;
  if (!dispatchedAt || quantity !== request.dispatchedQuantity) return false;
  if (destination && destination !== request.destination) return false;
  if (transport && transport !== request.transport) return false;
  if (!moment) return true;

  const stated = placeMoment(moment, timeZone);
  if (stated.day) return stated.day === dayIn(timeZone, dispatchedAt);
  // It was stored up to this much earlier, if the warehouse's clock was ahead.
  const earliest = stated.at.getTime() - CLOCK_DRIFT_MS;
  return dispatchedAt.getTime() >= earliest && dispatchedAt <= stated.latest;
}
