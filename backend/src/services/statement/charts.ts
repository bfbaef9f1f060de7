import { ageBands, chartMonths, dayIn, monthEnd, type Charts, type Day } from "@lotbay/contract";
import sql from "sql-template-tag";
import type { UserCaller } from "../../auth/callers";
import type { Parts } from "../../parts";
import { STOCK_CONDITIONS } from "../inventory/batches";
import { readCalendar, spanOf } from "./span";

export function readCharts(
  { db, clock }: Parts,
  { customerId }: UserCaller,
  lastDay: Day
): Promise<Charts> {
  return db.snapshot(async (transaction) => {
    const calendar = await readCalendar(db, transaction, customerId);
    const spans = (calendar.historyStart ? chartMonths(calendar.historyStart, lastDay) : []).map(
      (month) => ({ month, ...spanOf(calendar, { from: month, to: monthEnd(month) }) })
    );
    const months = await db.query<Charts["months"][number]>(
      sql`SELECT span.month, flow.*
        FROM json_to_recordset(${JSON.stringify(spans)}) AS span(month date, start timestamptz, "end" timestamptz),
        LATERAL (
          SELECT coalesce(sum(cartons) FILTER (WHERE kind = 'received'), 0)::float8 AS received,
            coalesce(-sum(cartons) FILTER (WHERE kind IN ('dispatched', 'dispatched_outside')), 0)::float8 AS dispatched
          FROM stock_movements WHERE customer_id = ${customerId} AND at >= span.start AND at < span."end"
        ) flow
        ORDER BY span.month`,
      transaction
    );

    const days = await db.query<{ day: Day; cartons: number; batches: number }>(
      sql`SELECT inward_date AS day, sum(total_cartons - dispatched_cartons)::float8 AS cartons,
          count(*)::int AS batches
        FROM batches WHERE customer_id = ${customerId} AND ${STOCK_CONDITIONS.held} GROUP BY inward_date`,
      transaction
    );
    const ages = ageBands(dayIn(calendar.timeZone, clock())).map((band) => {
      const inBand = days.filter(({ day }) => day >= (band.from ?? day) && day <= (band.to ?? day));
      return {
        ...band,
        cartons: inBand.reduce((sum, { cartons }) => sum + cartons, 0),
        batchCount: inBand.reduce((sum, { batches }) => sum + batches, 0),
      };
    });
    return { months, ages };
  });
}
