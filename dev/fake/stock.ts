import { cartonsOnHand, dayIn, found, proposeLines, REQUEST_STATUSES } from "@lotbay/contract";
import type { Batch, BatchFilter, Dashboard } from "@lotbay/contract";
import { SAMPLE_WAREHOUSE } from "../sample/people";
import { batchesOf, byProduct, isWithin, ledgerOf, matches, onePage, sumOf } from "./world";
import type { FakeHandlers, World } from "./world";

type StockRoute =
  "getDashboard" | "listBatches" | "getBatch" | "listMovements" | "listProducts" | "proposeLines";

function hasStock(
  stock: BatchFilter["stock"],
  figures: Pick<Batch, "availableCartons" | "totalCartons" | "dispatchedCartons">
): boolean {
  if (stock === "held") return cartonsOnHand(figures) > 0;
  return !stock || (stock === "in") === figures.availableCartons > 0;
}

export function stockHandlers(world: World): FakeHandlers<StockRoute> {
  return {
    getDashboard: ({ me }) => ({
      productCount: byProduct(me.batches).length,
      availableCartons: sumOf(batchesOf(me), (batch) => batch.availableCartons),
      requestCounts: Object.fromEntries(
        REQUEST_STATUSES.map((status) => [
          status,
          me.requests.filter((one) => one.status === status).length,
        ])
      ) as Dashboard["requestCounts"],
      invoiceCount: me.invoices.length,
      unpaidInvoiceCount: me.invoices.filter(({ paid }) => !paid).length,
      stockAsOf: me.stockAsOf,
      events: me.events.slice(0, 10).map((event) => {
        const request = found(me.requests.find(({ id }) => id === event.requestId));
        const { dispatchId, productName, quantity, dispatchedQuantity } = request;
        return { ...event, dispatchId, productName, quantity, dispatchedQuantity };
      }),
    }),
    listBatches({ me, query }) {
      const wanted = batchesOf(me).filter(
        (batch) =>
          hasStock(query.stock, batch) &&
          (!query.productId || batch.productId === query.productId) &&
          isWithin(batch.inwardDate, query) &&
          matches(query.search, batch.productName, batch.sku, batch.lotNumber)
      );
      return onePage(query.order === "oldest" ? wanted.reverse() : wanted, query);
    },
    getBatch: ({ me, params }) => found(batchesOf(me).find(({ id }) => id === params.id)),
    listMovements({ me, params, query }) {
      const movements = ledgerOf(found(me.batches.find(({ id }) => id === params.id))).map(
        (entry, index) => ({
          id: String(index),
          at: new Date(entry.at).toISOString(),
          kind: entry.kind,
          cartons: entry.cartons,
          balance: cartonsOnHand(entry),
          requestId: entry.requestId,
          dispatchId: me.requests.find(({ id }) => id === entry.requestId)?.dispatchId ?? null,
        })
      );
      return onePage(movements.reverse(), query);
    },
    listProducts({ me, query }) {
      const products = byProduct(batchesOf(me)).map((batches) => ({
        id: batches[0].productId,
        name: batches[0].productName,
        sku: batches[0].sku,
        batchCount: batches.length,
        totalCartons: sumOf(batches, (batch) => batch.totalCartons),
        dispatchedCartons: sumOf(batches, (batch) => batch.dispatchedCartons),
        reservedCartons: sumOf(batches, (batch) => batch.reservedCartons),
        availableCartons: sumOf(batches, (batch) => batch.availableCartons),
      }));
      return onePage(
        products.filter(
          (one) => hasStock(query.stock, one) && matches(query.search, one.name, one.sku)
        ),
        query
      );
    },
    proposeLines({ me, params, query }) {
      const batches = batchesOf(me).filter(({ productId }) => productId === params.id);
      found(batches[0]);
      const dispatchDate = query.dispatchDate ?? dayIn(SAMPLE_WAREHOUSE.timeZone, world.now());
      return proposeLines(batches.reverse(), { ...query, dispatchDate });
    },
  };
}
