import { UNCALCULATED, type Cell } from "./cells";
import { Unreadable } from "./faults";

const SPREADSHEET_ERROR =
  /^#(N\/A|NAME\?|DIV\/0!|(REF|VALUE|NUM|NULL|SPILL|CALC|FIELD|BLOCKED|ERROR)!|GETTING_DATA|##+)$/;
const DITTO = /^(["”〃]|''|-do-|ditto|(same )?as above)$/i;

/** Why a cell cannot be read, whatever its column holds. */
export function cellFault(cell: Cell): Unreadable | undefined {
  if (typeof cell !== "string") return undefined;
  if (cell === UNCALCULATED) {
    return new Unreadable(
      "it is a formula without a stored result. Open the file in a spreadsheet and save it again."
    );
  }
  if (SPREADSHEET_ERROR.test(cell)) return new Unreadable(`${cell} is a spreadsheet error`);
  return DITTO.test(cell)
    ? new Unreadable(`${cell} stands for the row above. Write the value out.`)
    : undefined;
}

/** What people and databases write for "none". */
export const meansNone = (cell: Cell): boolean =>
  typeof cell === "string" && /^([-–—]+|n\/a|null|\\N|\((blank|none)\))$/i.test(cell);

export function readWords(cell: Cell): string | Unreadable {
  if (cell instanceof Date) {
    return new Unreadable(
      "a spreadsheet has turned it into a date. Format the column as text and enter it again."
    );
  }
  return (
    String(cell)
      .replace(/[\u200b\ufeff\u00ad]/g, "")
      .replace(/\s+/g, " ")
      .normalize("NFC")
      .trim()
      // Exports, ours too, put an apostrophe before text that could be taken for a formula.
      .replace(/^'(?=[-=+@＝＋－＠])/, "")
  );
}

/** A SKU, lot or other code, in which every character counts, leading zeros too. */
export function readCode(cell: Cell): string | Unreadable {
  const text = readWords(cell);
  if (text instanceof Unreadable) return text;
  const hasLostDigits =
    /^\d([.,]\d+)?E\+\d+$/i.test(text) || (typeof cell !== "string" && Number(text) >= 1e15);
  if (hasLostDigits) {
    return new Unreadable(
      `a spreadsheet has turned it into the number ${text}, losing digits. Format the column as text and enter it again.`
    );
  }
  // The two ways in which people stop a spreadsheet from dropping zeros: ="00123" and '00123.
  return text.replace(/^="(.*)"$/, "$1").replace(/^'(?=\d+$)/, "");
}
