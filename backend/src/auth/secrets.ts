import { CODE_RULES } from "@lotbay/contract";
import { createHmac, hash, randomBytes, randomInt } from "node:crypto";

/** 256 random bits, safe in a URL. */
export function newSecret(): string {
  return randomBytes(32).toString("base64url");
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_RULES.digits)).padStart(CODE_RULES.digits, "0");
}

/** For values too random to guess, such as tokens. */
export function sha256(value: string): string {
  return hash("sha256", value, "base64url");
}

/** For values that could be guessed from a plain hash: codes, emails and network addresses. */
export function keyedDigest(
  appSecret: string,
  purpose: "code" | "email" | "address",
  value: string
): string {
  return createHmac("sha256", appSecret).update(`${purpose}:${value}`).digest("base64url");
}
