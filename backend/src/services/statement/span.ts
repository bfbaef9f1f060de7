import { addDays, dayIn, found, type Day, type Period } from "@lotbay/contract";
import type { Transaction } from "sequelize";
import sql from "sql-template-tag";
import type { Database } from "../../db/connection";
import { startOfDay } from "../moments";

/** Where a customer's history begins, and the zone in which its days are counted. */
export interface Calendar {
  timeZone: string;
  firstReportAt: Date | null;
  historyStart: Day | null;
}

/** Movements before `start` make the opening balance; those from `end` on are not counted. */
export interface Span {
  start: Date;
  end: Date;
}

export async function readCalendar(
  db: Database,
  transaction: Transaction,
  customerId: string
): Promise<Calendar> {
  const [row] = await db.query<Omit<Calendar, "historyStart">>(
    sql`SELECT w.time_zone AS "timeZone", (
        SELECT min(as_of) FROM stock_reports
        WHERE customer_id = c.id AND withdrawn_at IS NULL AND batch_count > 0
      ) AS "firstReportAt"
      FROM customers c JOIN warehouses w ON w.id = c.warehouse_id WHERE c.id = ${customerId}`,
    transaction
  );
  const { timeZone, firstReportAt } = found(row);
  return { timeZone, firstReportAt, historyStart: firstReportAt && dayIn(timeZone, firstReportAt) };
}

/** The first stock report is the opening balance, not a receipt: Lotbay knows nothing of before it. */
export function spanOf({ timeZone, firstReportAt }: Calendar, { from, to }: Period): Span {
  const start = startOfDay(from, timeZone);
  return {
    start: firstReportAt && start <= firstReportAt ? new Date(firstReportAt.getTime() + 1) : start,
    end: startOfDay(addDays(to, 1), timeZone),
  };
}
