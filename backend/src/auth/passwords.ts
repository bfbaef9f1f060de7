import { invalidField } from "@lotbay/contract";
import { hash, verify } from "@node-rs/argon2";
import { isEasilyGuessed } from "./guessability";

// The library's algorithm is Argon2id unless told otherwise.
const COST = { memoryCost: 19 * 1_024, timeCost: 2, parallelism: 1 };

// A well-formed hash that no password matches, so that an email without one costs the same work.
const NOBODYS_HASH = `$argon2id$v=19$m=${COST.memoryCost},t=${COST.timeCost},p=${COST.parallelism}$${"A".repeat(22)}$${"A".repeat(43)}`;

// Keyboards differ in whether they send an accented letter as one code point or two.
const asTyped = (password: string): string => password.normalize("NFC");

export function passwordMatches(storedHash: string | null, password: string): Promise<boolean> {
  return verify(storedHash ?? NOBODYS_HASH, asTyped(password));
}

/**
 * Hashes a password that a user chose, or refuses it in the name of `field`.
 * `workplaceNames` are those of the user's company and warehouse.
 */
export async function hashChosenPassword(
  password: string,
  email: string,
  field: string,
  workplaceNames: string[] = []
): Promise<string> {
  if (await isEasilyGuessed(asTyped(password), [email, ...workplaceNames].map(asTyped))) {
    throw invalidField(field, "That password is too common. Try a few unrelated words.");
  }
  return hash(asTyped(password), COST);
}
