import { invalidField } from "@lotbay/contract";
import { hash, verify } from "@node-rs/argon2";

// The library's algorithm is Argon2id unless told otherwise.
const COST = { memoryCost: 19 * 1_024, timeCost: 2, parallelism: 1 };

// A well-formed hash that no password matches, so that an email without one costs the same work.
const NOBODYS_HASH = `$argon2id$v=19$m=${COST.memoryCost},t=${COST.timeCost},p=${COST.parallelism}$${"A".repeat(22)}$${"A".repeat(43)}`;

// Keyboards differ in whether they send an accented letter as one code point or two.
const asTyped = (password: string): string => password.normalize("NFC");

export function passwordMatches(storedHash: string | null, password: string): Promise<boolean> {
  return verify(storedHash ?? NOBODYS_HASH, asTyped(password));
}

let commonPasswords: Set<string> | undefined;

async function isEasilyGuessed(password: string, email: string): Promise<boolean> {
  const { dictionary } = await import("@zxcvbn-ts/language-common");
  const common = (commonPasswords ??= new Set([...dictionary["passwords-common"], "lotbay"]));
  const whole = password.toLowerCase();
  // Few listed passwords are long enough by themselves: people repeat them or add a number.
  const repeated = /^(.+?)\1+$/su.exec(whole)?.[1] ?? whole;
  const withoutEnding = whole.replace(/[\d!?.@#$*]+$/, "");
  return (
    repeated.length <= 4 ||
    [whole, repeated, withoutEnding].some((form) => common.has(form) || form === email)
  );
}

/** Hashes a password that a user chose, or refuses it in the name of `field`. */
export async function hashChosenPassword(
  password: string,
  email: string,
  field: string
): Promise<string> {
  if (await isEasilyGuessed(password, email)) {
    throw invalidField(field, "That password is too common. Try a few unrelated words.");
  }
  return hash(asTyped(password), COST);
}
