const RUNS = [
  "0123456789",
  "abcdefghijklmnopqrstuvwxyz",
  "1234567890qwertyuiopasdfghjklzxcvbnm",
  "1qaz2wsx3edc4rfv5tgb6yhn7ujm8ik9ol0p",
  "1q2w3e4r5t6y7u8i9o0p",
].flatMap((run) => [run, [...run].reverse().join("")]);

const SHORTEST_NAME_WORD = 3;
const LONGEST_TRIVIAL_UNIT = 4;

let commonPasswords: Set<string> | undefined;

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? [];
const repeatedUnit = (text: string): string => /^(.+?)\1+$/su.exec(text)?.[1] ?? text;

/** Whether all of the password's letters come from these names, as in "Harbour-Foods 2027!". */
function isMadeOfNames(password: string, names: string[]): boolean {
  const pieces = names
    .map(wordsOf)
    .flatMap((words) => [words.join(""), ...words])
    .filter((piece) => piece.length >= SHORTEST_NAME_WORD)
    .sort((one, other) => other.length - one.length);
  const letters = wordsOf(password).join("");
  return (
    letters !== "" && pieces.reduce((rest, piece) => rest.replaceAll(piece, ""), letters) === ""
  );
}

/** Whether a password is a common one, a run of keys, or made of `names` that a guesser would know. */
export async function isEasilyGuessed(password: string, names: string[]): Promise<boolean> {
  const { dictionary } = await import("@zxcvbn-ts/language-common");
  const common = (commonPasswords ??= new Set(dictionary["passwords-common"]));
  const whole = password.toLowerCase();
  // Few listed passwords are long enough by themselves: people repeat, space out or pad them.
  const joined = whole.replace(/[\s_.-]/g, "");
  const unpadded = joined.replace(/^[\d!?@#$*]+|[\d!?@#$*]+$/g, "");
  const forms = [whole, joined, unpadded].flatMap((form) => [form, repeatedUnit(form)]);
  return (
    repeatedUnit(whole).length <= LONGEST_TRIVIAL_UNIT ||
    forms.some((form) => common.has(form)) ||
    RUNS.some((run) => run.repeat(whole.length).includes(whole)) ||
    isMadeOfNames(password, ["Lotbay", ...names])
  );
}
