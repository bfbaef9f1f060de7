import Table from "cli-table3";

export interface Terminal {
  environment: NodeJS.ProcessEnv;
  stdout: NodeJS.WritableStream;
  stderr: NodeJS.WritableStream;
}

/** A command's result, for a program and for a person. */
export interface Output {
  data: unknown;
  text: string;
  /** Part of the work could not be done. */
  failed?: boolean;
}

type Value = string | number | boolean | null | undefined;

/** Control characters, and those that reverse the direction of the text after them. */
const STEERING = /[^\P{Cc}\n\t]|[\u202a-\u202e\u2066-\u2069]/gu;

/** Text from files and customers must not be able to steer the terminal. */
export function harmless(text: string): string {
  return text.replace(STEERING, "");
}

export function asJson(data: unknown): string {
  return JSON.stringify(data, null, 2).replace(
    STEERING,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`
  );
}

const BORDER_PARTS =
  "top top-mid top-left top-right bottom bottom-mid bottom-left bottom-right left left-mid mid mid-mid right right-mid middle";

function layOut(rows: Value[][], isNumeric: boolean[] = []): string {
  const layout = new Table({
    chars: Object.fromEntries(BORDER_PARTS.split(" ").map((part) => [part, ""])),
    style: { head: [], border: [], "padding-left": 0, "padding-right": 2 },
    colAligns: isNumeric.map((numeric) => (numeric ? "right" : "left")),
  });
  const show = (value: Value): string =>
    typeof value === "boolean"
      ? value
        ? "yes"
        : "no"
      : harmless(String(value ?? "").replace(/\s+/g, " "));
  for (const row of rows) layout.push(row.map(show));
  return layout.toString().replace(/ +$/gm, "");
}

/** A table with a column for each entry of `columns`, or `whenEmpty` if there are no rows. */
export function table<Row>(
  rows: Row[],
  columns: Record<string, (row: Row) => Value>,
  whenEmpty = ""
): string {
  const values = rows.map((row) => Object.values(columns).map((read) => read(row)));
  if (!values[0]) return whenEmpty;
  return layOut(
    [Object.keys(columns), ...values],
    values[0].map((value) => typeof value === "number")
  );
}

/** Labels beside their values, leaving out those that have none. */
export function details(values: Record<string, Value>): string {
  return layOut(Object.entries(values).filter(([, value]) => (value ?? "") !== ""));
}
