import { expect, test } from "vitest";
import { findShortLines, proposeLines, shortStockRefusal } from "./stock";

test("each short line is named with what remains, and one carton is singular", () => {
  const available = { a: 1, b: 5, c: 0 };
  const lines = Object.keys(available).map((batchId) => ({ batchId, quantity: 5 }));
  expect(shortStockRefusal(findShortLines(lines, (id) => available[id])).message).toBe(
    "Line 1: Only 1 carton remains. Line 3: Only 0 cartons remain"
  );
});

const lot = (inwardDate, expiryDate = null) => ({ inwardDate, expiryDate, availableCartons: 10 });

test("a lot may leave on its expiry date, but not the day after", () => {
  const lots = [lot("2026-01-01", "2026-07-15")];
  expect(proposeLines(lots, { quantity: 4, dispatchDate: "2026-07-15" }).missingCartons).toBe(0);
  expect(proposeLines(lots, { quantity: 4, dispatchDate: "2026-07-16" })).toEqual({
    lines: [],
    missingCartons: 4,
  });
});

test("a proposal stops at the most lines that a form takes, and says what is missing", () => {
  const lots = [lot("2026-03-01"), ...Array(50).fill(lot("2026-01-01"))];
  expect(proposeLines(lots, { quantity: 505, dispatchDate: "2026-07-15" })).toEqual({
    lines: lots.slice(1).map((batch) => ({ batch, quantity: 10 })),
    missingCartons: 5,
  });
});
