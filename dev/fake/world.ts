import {
  cartonsOnHand,
  foldText,
  invalidField,
  isOpen,
  NO_CARTONS,
  replayFacts,
  searchWords,
} from "@lotbay/contract";
import type * as Lotbay from "@lotbay/contract";
import type { customerRoutes, RouteAnswer, RouteInput } from "@lotbay/contract/schemas";
import type { Company } from "../stage";

type Figures = `${"total" | "dispatched" | "reserved" | "available" | "shortfall"}Cartons`;

export interface FakeBatch extends Omit<Lotbay.Batch, Figures> {
  facts: Lotbay.StockFact[];
}

/** A customer, its one user, and all that they own. Lists are newest first. */
export interface FakeCustomer
  extends Company, Pick<Lotbay.Account, "mailPreference" | "deletionRequest"> {
  id: string;
  active: boolean;
  tokens: Set<string>;
  invitation?: string;
  stockAsOf: string | null;
  batches: FakeBatch[];
  requests: Lotbay.ShipmentRequest[];
  events: Pick<Lotbay.ActivityEvent, "id" | "requestId" | "type" | "at" | "note">[];
  invoices: Lotbay.Invoice[];
  usedKeys: Map<string, { body: string; requests: Lotbay.ShipmentRequest[] }>;
}

export interface World {
  now(): Date;
  nextId(): string;
  mailCode(email: string, code: string): void;
  customers: FakeCustomer[];
}

type Routes = typeof customerRoutes;

export type FakeHandlers<Names extends keyof Routes = keyof Routes> = {
  [Name in Names]: (
    call: RouteInput<Routes[Name]> & { me: FakeCustomer; token: string }
  ) => RouteAnswer<Routes[Name]>;
};

export function sumOf<Item>(items: Item[], amount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}

export function ledgerOf(batch: FakeBatch): Lotbay.LedgerEntry[] {
  return replayFacts(NO_CARTONS, batch.facts);
}

/** The customer's batches with their figures, newest inward first. */
export function batchesOf(me: FakeCustomer): Lotbay.Batch[] {
  const open = me.requests.filter(({ status }) => isOpen(status));
  return me.batches
    .map(({ facts, ...batch }) => {
      const { totalCartons, dispatchedCartons } =
        replayFacts(NO_CARTONS, facts).at(-1) ?? NO_CARTONS;
      const reservedCartons = sumOf(open, ({ batchId, quantity }) =>
        batchId === batch.id ? quantity : 0
      );
      const free = cartonsOnHand({ totalCartons, dispatchedCartons }) - reservedCartons;
      const [availableCartons, shortfallCartons] = [Math.max(free, 0), Math.max(-free, 0)];
      return {
        ...batch,
        totalCartons,
        dispatchedCartons,
        reservedCartons,
        availableCartons,
        shortfallCartons,
      };
    })
    .sort((one, other) => other.inwardDate.localeCompare(one.inwardDate));
}

export function matches(search: string | undefined, ...fields: (string | null)[]): boolean {
  return searchWords(search).every((word) => foldText(fields.join(" ")).includes(word));
}

export function isWithin(day: string, { from = day, to = day }: Lotbay.DayRange): boolean {
  return from <= day && day <= to;
}

export function onePage<Item>(
  items: Item[],
  { cursor = "0", limit }: Lotbay.Paging
): Lotbay.Page<Item> {
  if (!/^\d+$/.test(cursor)) throw invalidField("cursor", "Use a cursor that this list gave you");
  const end = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

/** Rows grouped by product, in the order of the products' names. */
export function byProduct<Row extends { productId: string; productName: string }>(
  rows: Row[]
): [Row, ...Row[]][] {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) groups.set(row.productId, [row, ...(groups.get(row.productId) ?? [])]);
  return [...groups.values()].sort(([one], [other]) =>
    one.productName.localeCompare(other.productName)
  );
}
