import { expect, test } from "vitest";
import { foldText, searchWords } from "./search";

test.each([
  ["Crème  FRAÎCHE", "creme fraiche"],
  ["Weißbier Łódź Smørrebrød", "weissbier lodz smorrebrod"],
  ["İSTANBUL ışık", "istanbul isik"],
  ["ＡＢＣ\u00a0１２", "abc 12"],
  ["ΟΊΝΟΣ", "οινοσ"],
  ["Baker’s 1%_\\", "baker's 1%_\\"],
  ["बासमती 김치", "बासमती 김치"],
])("%s is searched as %s", (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test("a search is its distinct words, and may have none", () => {
  expect(searchWords(" Rice  rice 5kg ")).toEqual(["rice", "5kg"]);
  expect(searchWords("\u0301")).toEqual([]);
});
