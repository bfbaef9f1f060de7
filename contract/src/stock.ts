import type { Day } from "./dates";
import { LIMITS } from "./limits";
import { Refusal, type ShortLine } from "./problems";

export interface RequestLine {
  batchId: string;
  quantity: number;
}

export function cartonsWord(count: number): string {
  return count === 1 ? "carton" : "cartons";
}

export function onlyRemain(count: number): string {
  return count === 1 ? "Only 1 carton remains" : `Only ${count} cartons remain`;
}

/** The lines that ask for more than there is. Lines on one batch draw on the same cartons. */
export function findShortLines(
  lines: readonly RequestLine[],
  availableIn: (batchId: string) => number
): ShortLine[] {
  return lines.flatMap(({ batchId }, index) => {
    const availableCartons = availableIn(batchId);
    const wanted = lines
      .filter((line) => line.batchId === batchId)
      .reduce((sum, line) => sum + line.quantity, 0);
    return wanted > availableCartons
      ? [{ index, batchId, availableCartons, message: onlyRemain(availableCartons) }]
      : [];
  });
}

export function shortStockRefusal(shortLines: ShortLine[]): Refusal {
  const batches = new Set(shortLines.map((line) => line.batchId));
  const detail =
    batches.size === 1
      ? shortLines[0]?.message
      : shortLines.map((line) => `Line ${line.index + 1}: ${line.message}`).join(". ");
  return new Refusal("not_enough_stock", detail, { shortLines });
}

interface Pickable {
  id: string;
  inwardDate: Day;
  expiryDate: Day | null;
  availableCartons: number;
}

export function hasExpired(batch: Pick<Pickable, "expiryDate">, day: Day): boolean {
  return batch.expiryDate !== null && batch.expiryDate < day;
}

/**
 * Spreads a quantity over a product's batches: earliest expiry first, then oldest first.
 * A lot that will have expired by `dispatchDate` is never proposed.
 */
export function proposeLines<Lot extends Pickable>(
  batches: readonly Lot[],
  { quantity, dispatchDate, except = "" }: { quantity: number; dispatchDate: Day; except?: string }
): { lines: { batch: Lot; quantity: number }[]; missingCartons: number } {
  const rank = (batch: Lot): string => `${batch.expiryDate ?? "9999-99-99"}${batch.inwardDate}`;
  const passedOver = except.split(",");
  const usable = batches
    .filter((batch) => batch.availableCartons > 0 && !hasExpired(batch, dispatchDate))
    .filter((batch) => !passedOver.includes(batch.id))
    .sort((one, other) => rank(one).localeCompare(rank(other)));

  const lines = [];
  let missingCartons = quantity;
  for (const batch of usable.slice(0, LIMITS.groupLines)) {
    if (missingCartons === 0) break;
    const taken = Math.min(missingCartons, batch.availableCartons);
    lines.push({ batch, quantity: taken });
    missingCartons -= taken;
  }
  return { lines, missingCartons };
}
