import { foldText, LIMITS } from "@lotbay/contract";

/** The form in which codes, SKUs, lots and invoice numbers are compared: case and spacing aside. */
export function identityKey(text: string): string {
  return text.normalize("NFC").toLowerCase().replace(/\s+/g, " ").trim();
}

/** The form in which products are sorted. Folding can lengthen a name past what an index or a cursor holds. */
export function sortNameOf(productName: string): string {
  return [...foldText(productName)].slice(0, LIMITS.name).join("");
}
