// Unicode gives these letters no decomposition, yet people type them without the stroke or ligature.
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
  "’": "'",
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** The form in which text is searched: lower case, without accents, with single spaces. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .toLowerCase()
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

/** A record matches a search when each of these words occurs in its folded text. */
export function searchWords(search: string | undefined): string[] {
  return search ? [...new Set(foldText(search).split(" "))].filter(Boolean) : [];
}
