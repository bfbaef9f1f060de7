import fc from "fast-check";
import { expect, test } from "vitest";
import { cartonsOnHand, NO_CARTONS, replayFacts } from "./ledger";

const at = fc.nat(12);
const cartons = fc.nat(100);
const reportId = fc.constant("1");
const facts = fc.array(
  fc.oneof(
    fc.record({ at, requestId: fc.constant("1"), quantity: fc.integer({ min: 1, max: 40 }) }),
    fc.record({ at, reportId, onHandCartons: cartons }),
    fc.record({
      at,
      reportId,
      totalCartons: cartons,
      dispatchedCartons: fc.option(cartons, { freq: 2 }),
    })
  )
);
const SEEDED = { seed: 3, numRuns: 500 };

test("each entry moves the balance by its cartons, and never below zero", () => {
  fc.assert(
    fc.property(facts, (given) => {
      let balance = 0;
      for (const entry of replayFacts(NO_CARTONS, given)) {
        balance += entry.cartons;
        expect(entry.cartons).not.toBe(0);
        expect(cartonsOnHand(entry)).toBe(balance);
        expect(balance).toBeGreaterThanOrEqual(0);
      }
    }),
    SEEDED
  );
});

test("replaying from any time onward gives the same as replaying everything", () => {
  fc.assert(
    fc.property(facts, at, (given, since) => {
      const before = replayFacts(
        NO_CARTONS,
        given.filter((fact) => fact.at < since)
      );
      const after = replayFacts(
        before.at(-1) ?? NO_CARTONS,
        given.filter((fact) => fact.at >= since)
      );
      expect([...before, ...after]).toEqual(replayFacts(NO_CARTONS, given));
    }),
    SEEDED
  );
});

test("the newest count has the last word", () => {
  fc.assert(
    fc.property(facts, cartons, (given, onHandCartons) => {
      const entries = replayFacts(NO_CARTONS, [...given, { at: 12, reportId: "2", onHandCartons }]);
      expect(cartonsOnHand(entries.at(-1) ?? NO_CARTONS)).toBe(onHandCartons);
    }),
    SEEDED
  );
});
