import { Unreadable } from "./faults";
import type { Cell } from "./grid";

export function readWords(cell: Cell): string | Unreadable {
  if (cell instanceof Date) {
    return new Unreadable(
      "a spreadsheet has turned it into a date. Format the column as text and enter it again."
    );
  }
  const text = String(cell)
    .replace(/[\u200b\ufeff\u00ad]/g, "")
    .replace(/\s+/g, " ")
    .normalize("NFC")
    .trim();
  return /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|###+)$/.test(text)
    ? new Unreadable(`${text} is a spreadsheet error`)
    : text;
}

/** A SKU, lot or other code, in which every character counts, leading zeros too. */
export function readCode(cell: Cell): string | Unreadable {
  const text = readWords(cell);
  if (text instanceof Unreadable) return text;
  const hasLostDigits =
    /^\d([.,]\d+)?E\+\d+$/i.test(text) || (typeof cell === "number" && cell >= 1e15);
  if (hasLostDigits) {
    return new Unreadable(
      `a spreadsheet has turned it into the number ${text}, losing digits. Format the column as text and enter it again.`
    );
  }
  // The two ways in which people stop a spreadsheet from dropping zeros: ="00123" and '00123.
  return text.replace(/^="(.*)"$/, "$1").replace(/^'(?=\d+$)/, "");
}
