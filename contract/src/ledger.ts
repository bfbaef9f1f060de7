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

type ReportFact = { at: number; reportId: string } & ReportedFigures;
type DispatchFact = { at: number; requestId: string; quantity: number };

/** `at` is in epoch milliseconds. */
export type StockFact = ReportFact | DispatchFact;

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

/** Where dispatched would pass the total, the total rises to match. */
function figuresOf(totalCartons: number, dispatchedCartons: number): CartonFigures {
  return { totalCartons: Math.max(totalCartons, dispatchedCartons), dispatchedCartons };
}

/** Of reports for one instant each replaces the last, but a total alone leaves dispatched as it is. */
function afterReports(before: CartonFigures, reports: ReportedFigures[]): CartonFigures {
  return reports.reduce<CartonFigures>((standing, report) => {
    if (typeof report.onHandCartons !== "number") {
      return figuresOf(
        report.totalCartons ?? standing.totalCartons,
        report.dispatchedCartons ?? standing.dispatchedCartons
      );
    }
    const surplus = report.onHandCartons - cartonsOnHand(before);
    return figuresOf(
      before.totalCartons + Math.max(surplus, 0),
      before.dispatchedCartons + Math.max(-surplus, 0)
    );
  }, before);
}

type Step = DispatchFact | { at: number; reports: ReportFact[] };

function figuresAfter(before: CartonFigures, step: Step): CartonFigures {
  return "reports" in step
    ? afterReports(before, step.reports)
    : figuresOf(before.totalCartons, before.dispatchedCartons + step.quantity);
}

/** Time order, a dispatch first at the same instant. Reports for one instant keep the order given. */
function inReplayOrder(facts: readonly StockFact[]): Step[] {
  const reportsAt = new Map<number, ReportFact[]>();
  for (const report of facts.filter((fact) => "reportId" in fact)) {
    reportsAt.set(report.at, [...(reportsAt.get(report.at) ?? []), report]);
  }
  return [
    ...facts.filter((fact) => "requestId" in fact),
    ...[...reportsAt].map(([at, reports]) => ({ at, reports })),
  ].sort((one, other) => one.at - other.at);
}

/**
 * Replays a batch's reports and dispatches on top of `start`. Since only their times matter,
 * a report and a dispatch that show the same cartons count them once, whichever arrived first.
 */
export function replayFacts(start: CartonFigures, facts: readonly StockFact[]): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  let figures = start;

  for (const step of inReplayOrder(facts)) {
    const requestId = "requestId" in step ? step.requestId : null;
    const enter = (kind: MovementKind, totalChange: number, dispatchedChange: number): void => {
      figures = {
        totalCartons: figures.totalCartons + totalChange,
        dispatchedCartons: figures.dispatchedCartons + dispatchedChange,
      };
      entries.push({
        ...figures,
        at: step.at,
        kind,
        cartons: totalChange - dispatchedChange,
        requestId: kind === "dispatched" ? requestId : null,
      });
    };

    const after = figuresAfter(figures, step);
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
