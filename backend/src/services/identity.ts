/** The form in which codes, SKUs, lots and invoice numbers are compared: case and spacing aside. */
export function identityKey(text: string): string {
  return text.normalize("NFC").toLowerCase().replace(/\s+/g, " ").trim();
}
