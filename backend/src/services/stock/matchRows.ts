import { invalidField, LIMITS, type Day } from "@lotbay/contract";
import type { ReportRow } from "@lotbay/contract/warehouse";
import type { BatchRow } from "../../models";
import { identityKey } from "../identity";

export interface MatchedRow {
  row: ReportRow;
  /** Undefined for a new batch. */
  batch?: BatchRow;
}

/** Without a SKU, the product's name serves as one. */
export const skuOf = (row: ReportRow): string => row.sku || row.productName;

const skuAndLot = (row: ReportRow): string =>
  `${identityKey(skuOf(row))}\n${identityKey(row.lotNumber ?? "")}`;

export const describeRow = (row: ReportRow): string =>
  row.lotNumber ? `${skuOf(row)} lot ${row.lotNumber}` : skuOf(row);

type Maybe<Value> = Value | null | undefined;

const sum = (one: Maybe<number>, other: Maybe<number>): Maybe<number> =>
  typeof one === "number" ? one + (other ?? 0) : other;
const earlier = (one: Maybe<Day>, other: Maybe<Day>): Maybe<Day> =>
  one && (!other || one < other) ? one : other;

function addBin(batch: ReportRow, bin: ReportRow, index: number): ReportRow {
  const refuse = (cause: string): Error =>
    invalidField(`batches.${index}`, `The rows for ${describeRow(bin)} ${cause}`);
  if ((typeof batch.onHandCartons === "number") !== (typeof bin.onHandCartons === "number")) {
    throw refuse("mix cartons on hand with totals");
  }
  if (skuAndLot(batch) !== skuAndLot(bin)) {
    throw refuse(`and ${describeRow(batch)} have the same batch key`);
  }
  const merged = {
    ...batch,
    company: batch.company || bin.company,
    inwardDate: earlier(batch.inwardDate, bin.inwardDate),
    expiryDate: earlier(batch.expiryDate, bin.expiryDate),
    totalCartons: sum(batch.totalCartons, bin.totalCartons),
    dispatchedCartons: sum(batch.dispatchedCartons, bin.dispatchedCartons),
    onHandCartons: sum(batch.onHandCartons, bin.onHandCartons),
  };
  const figures = [merged.totalCartons, merged.dispatchedCartons, merged.onHandCartons];
  if (figures.some((figure) => (figure ?? 0) > LIMITS.cartons)) {
    throw refuse(`add up to more than ${LIMITS.cartons} cartons`);
  }
  return merged;
}

/** One row for each batch: rows for the same batch, as from several bins, add up. */
export function mergeBins(rows: readonly ReportRow[]): ReportRow[] {
  const merged = new Map<string, ReportRow>();
  rows.forEach((row, index) => {
    const identity = row.batchKey ? `\n\n${row.batchKey}` : skuAndLot(row);
    const sameBatch = merged.get(identity);
    merged.set(identity, sameBatch ? addBin(sameBatch, row, index) : row);
  });
  return [...merged.values()];
}

/**
 * Finds each row's batch: by batch key, or else by SKU and lot. A warehouse may start or stop
 * sending keys, so rows and batches that are left over then pair up by SKU and lot alone.
 * Otherwise the same cartons would stand in two batches.
 */
export function matchRows(rows: readonly ReportRow[], batches: readonly BatchRow[]): MatchedRow[] {
  const byKey = new Map(batches.map((batch) => [batch.batchKey, batch]));
  const bySkuAndLot = new Map<string, BatchRow[]>();
  for (const batch of batches) {
    const identity = skuAndLot(batch);
    const alike = bySkuAndLot.get(identity) ?? [];
    alike.push(batch);
    bySkuAndLot.set(identity, alike);
  }

  const matches: MatchedRow[] = rows.map((row) => ({
    row,
    batch: row.batchKey
      ? byKey.get(row.batchKey)
      : bySkuAndLot.get(skuAndLot(row))?.find((batch) => !batch.batchKey),
  }));
  const claimed = new Set(matches.map(({ batch }) => batch));

  for (const match of matches.filter(({ batch }) => !batch)) {
    const { row } = match;
    const candidates = (bySkuAndLot.get(skuAndLot(row)) ?? []).filter(
      (batch) => !claimed.has(batch) && !(row.batchKey && batch.batchKey)
    );
    if (candidates.length > 1) {
      const keys = candidates.map(({ batchKey }) => batchKey).join(", ");
      throw invalidField(
        "batches",
        `${describeRow(row)} is several batches. Give the batch key: ${keys}`
      );
    }
    match.batch = candidates[0];
    claimed.add(match.batch);
  }
  return matches;
}
