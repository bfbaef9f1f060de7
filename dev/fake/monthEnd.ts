import { ageBands, cartonsOnHand, chartMonths, dayIn, monthEnd } from "@lotbay/contract";
import type { Balance, Period, StatementFilter, StatementSummary } from "@lotbay/contract";
import { SAMPLE_WAREHOUSE } from "../sample/people";
import { batchesOf, byProduct, isWithin, ledgerOf, onePage, sumOf } from "./world";
import type { FakeBatch, FakeCustomer, FakeHandlers, World } from "./world";

type MonthEndRoute = "listInvoices" | "listBatchBalances" | "listProductBalances" | "getCharts";

const dayOf = (time: number | Date): string => dayIn(SAMPLE_WAREHOUSE.timeZone, new Date(time));
const firstReportAt = (me: FakeCustomer): number | undefined => me.batches.at(-1)?.facts[0]?.at;
const hasFigures = (row: Balance): boolean =>
  Boolean(row.opening || row.received || row.dispatched || row.adjusted);

function balanceOf(me: FakeCustomer, batches: FakeBatch[], { from, to }: Period): Balance {
  const balance = { opening: 0, received: 0, dispatched: 0, adjusted: 0, closing: 0 };
  for (const { at, kind, cartons } of batches
    .flatMap(ledgerOf)
    .filter((entry) => dayOf(entry.at) <= to)) {
    balance.closing += cartons;
    if (dayOf(at) < from || at === firstReportAt(me)) balance.opening += cartons;
    else if (kind === "received") balance.received += cartons;
    else if (kind === "corrected") balance.adjusted += cartons;
    else balance.dispatched -= cartons;
  }
  return balance;
}

function openStatement(me: FakeCustomer, query: StatementFilter): [FakeBatch[], StatementSummary] {
  const batches = me.batches.filter(
    ({ productId }) => productId === (query.productId ?? productId)
  );
  const firstAt = firstReportAt(me);
  const historyStart = firstAt ? dayOf(firstAt) : null;
  const from = historyStart && isWithin(historyStart, query) ? historyStart : query.from;
  return [batches, { totals: balanceOf(me, batches, query), from, to: query.to, historyStart }];
}

export function monthEndHandlers(world: World): FakeHandlers<MonthEndRoute> {
  return {
    listInvoices({ me, query }) {
      const invoices = me.invoices
        .filter(({ paid }) => !query.paid || String(paid) === query.paid)
        .sort(
          (one, other) =>
            Number(one.paid) - Number(other.paid) || other.issuedAt.localeCompare(one.issuedAt)
        );
      const unpaidTotal = sumOf(me.invoices, ({ paid, amount }) =>
        paid ? 0 : Number(amount)
      ).toFixed(2);
      return { ...onePage(invoices, query), unpaidTotal, currency: SAMPLE_WAREHOUSE.currency };
    },
    listBatchBalances({ me, query }) {
      const [batches, summary] = openStatement(me, query);
      const rows = byProduct(batches)
        .flat()
        .map((batch) => {
          const { id: batchId, productId, sku, productName, lotNumber } = batch;
          return {
            batchId,
            productId,
            sku,
            productName,
            lotNumber,
            ...balanceOf(me, [batch], query),
          };
        });
      return { ...onePage(rows.filter(hasFigures), query), ...summary };
    },
    listProductBalances({ me, query }) {
      const [batches, summary] = openStatement(me, query);
      const rows = byProduct(batches).map((group) => {
        const [{ productId, sku, productName }] = group;
        return { productId, sku, productName, ...balanceOf(me, group, query) };
      });
      return { ...onePage(rows.filter(hasFigures), query), ...summary };
    },
    getCharts({ me, query }) {
      const firstAt = firstReportAt(me);
      return {
        months: (firstAt ? chartMonths(dayOf(firstAt), query.to) : []).map((month) => {
          const { received, dispatched } = balanceOf(me, me.batches, {
            from: month,
            to: monthEnd(month),
          });
          return { month, received, dispatched };
        }),
        ages: ageBands(dayOf(world.now())).map((band) => {
          const held = batchesOf(me).filter(
            (batch) => cartonsOnHand(batch) > 0 && isWithin(batch.inwardDate, band)
          );
          return { ...band, cartons: sumOf(held, cartonsOnHand), batchCount: held.length };
        }),
      };
    },
  };
}
