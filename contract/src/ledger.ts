export interface CartonFigures {
  totalCartons: number;
  dispatchedCartons: number;
}

/** What one stock report says of a batch: a total (with or without dispatched), or cartons on hand. */
export interface ReportedFigures {
  totalCartons?: number | null;
  dispatchedCartons?: number | null;
  onHandCartons?: number | null;
}

/** `at` is in epoch milliseconds. */
export type StockFact =
  | ({ at: number; reportId: string } & ReportedFigures)
  | { at: number; requestId: string; quantity: number };

export const MOVEMENT_KINDS = [
  "received",
  "dispatched",
  "dispatched_outside",
  "corrected",
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

/** One change in a batch's cartons on hand, with the figures that it left. */
export interface LedgerEntry extends CartonFigures {
  at: number;
  kind: MovementKind;
  /** Negative when cartons leave. */
  cartons: number;
  requestId: string | null;
}

export const NO_CARTONS: CartonFigures = { totalCartons: 0, dispatchedCartons: 0 };

export function cartonsOnHand(figures: CartonFigures): number {
  return figures.totalCartons - figures.dispatchedCartons;
}

function figuresAfter(before: CartonFigures, fact: StockFact): CartonFigures {
  let { totalCartons, dispatchedCartons } = before;
  if ("requestId" in fact) {
    dispatchedCartons += fact.quantity;
  } else if (typeof fact.onHandCartons === "number") {
    const surplus = fact.onHandCartons - cartonsOnHand(before);
    if (surplus > 0) totalCartons += surplus;
    else dispatchedCartons -= surplus;
  } else {
    totalCartons = fact.totalCartons ?? totalCartons;
    dispatchedCartons = fact.dispatchedCartons ?? dispatchedCartons;
  }
  return { totalCartons: Math.max(totalCartons, dispatchedCartons), dispatchedCartons };
}

/** Time order, a dispatch first at the same instant. Of reports at one instant, the last given wins. */
function inReplayOrder(facts: readonly StockFact[]): StockFact[] {
  const dispatches = facts.filter((fact) => "requestId" in fact);
  const reports = new Map(
    facts.filter((fact) => "reportId" in fact).map((fact) => [fact.at, fact])
  );
  return [...dispatches, ...reports.values()].sort((one, other) => one.at - other.at);
}

/**
 * Replays a batch's reports and dispatches on top of `start`. Since only their times matter,
 * a report and a dispatch that show the same cartons count them once, whichever arrived first.
 */
export function replayFacts(start: CartonFigures, facts: readonly StockFact[]): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  let figures = start;

  for (const fact of inReplayOrder(facts)) {
    const requestId = "requestId" in fact ? fact.requestId : null;
    const enter = (kind: MovementKind, totalChange: number, dispatchedChange: number): void => {
      figures = {
        totalCartons: figures.totalCartons + totalChange,
        dispatchedCartons: figures.dispatchedCartons + dispatchedChange,
      };
      entries.push({
        ...figures,
        at: fact.at,
        kind,
        cartons: totalChange - dispatchedChange,
        requestId: kind === "dispatched" ? requestId : null,
      });
    };

    const after = figuresAfter(figures, fact);
    const totalChange = after.totalCartons - figures.totalCartons;
    const dispatchedChange = after.dispatchedCartons - figures.dispatchedCartons;
    // Gains come before losses, so that the running balance never dips below zero.
    if (totalChange > 0) enter("received", totalChange, 0);
    if (dispatchedChange < 0) enter("corrected", 0, dispatchedChange);
    if (totalChange < 0) enter("corrected", totalChange, 0);
    if (dispatchedChange > 0) {
      enter(requestId ? "dispatched" : "dispatched_outside", 0, dispatchedChange);
    }
  }
  return entries;
}
