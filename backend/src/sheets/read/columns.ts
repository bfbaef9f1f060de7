import { foldText } from "@lotbay/contract";
import type { Cell } from "./cells";
import { fileRefusal } from "./faults";
import type { HeaderScore } from "./header";

export type CellKind = "text" | "code" | "cartons" | "money" | "day" | "moment";

export interface FieldLayout {
  kind: CellKind;
  /** Headers that mean this field, as patterns over lower-case words. */
  headers: string[];
  /** Vaguer headers, best first, each taken only when nothing better is there. */
  vagueHeaders?: string[];
  required?: true;
}

export type Layout<Field extends string> = Record<Field, FieldLayout>;

/** Pairs of a header and a field, or "ignore", as given with `--map`. */
export type HeaderMap = [header: string, field: string][];

export interface Column {
  index: number;
  header: string;
}

export interface ChosenColumn extends Column {
  chosenBy: "map" | "header" | "vagueHeader";
}

export interface ColumnChoice<Field extends string> {
  chosen: Partial<Record<Field, ChosenColumn>>;
  /** Columns with data that were neither taken nor mapped to "ignore". */
  unused: Column[];
  /** Fields whose column is there, but wholly empty. */
  emptyFields: Field[];
}

/** A header as plain words: "Lot/Serial No." and "lotSerialNo" are both "lot serial no". */
export function headerWords(header: Cell): string {
  return foldText(String(header).replace(/([a-z])([A-Z])/g, "$1 $2"))
    .replace(/#/g, " no")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

// Spaces are left out on both sides, so that "LOTNO" and "Lot No" match alike.
const squeezed = (header: Cell): string => headerWords(header).replaceAll(" ", "");
const anyOf = (patterns: string[]): RegExp =>
  new RegExp(`^(?=.)(${patterns.join("|").replaceAll(" ", "")})$`);

export const mapHint = (header: string, field: string): string => `--map "${header}=${field}"`;

export function scoreHeaders(layout: Layout<string>, map: HeaderMap): HeaderScore {
  const known = anyOf(
    Object.values(layout).flatMap((field) => [...field.headers, ...(field.vagueHeaders ?? [])])
  );
  const mapped = new Set(map.map(([header]) => squeezed(header)));
  return (cells) =>
    new Set(cells.map(squeezed).filter((words) => known.test(words) || mapped.has(words))).size;
}

function applyMap<Field extends string>(
  fields: Field[],
  columns: Column[],
  map: HeaderMap
): { chosen: ColumnChoice<Field>["chosen"]; mapped: Set<number> } {
  const chosen: ColumnChoice<Field>["chosen"] = {};
  const mapped = new Set<number>();
  for (const [header, name] of map) {
    const column = columns.find(
      (one) => !mapped.has(one.index) && squeezed(one.header) === squeezed(header)
    );
    if (!column) throw fileRefusal(`--map names "${header}", but the file has no such column.`);
    mapped.add(column.index);
    if (name === "ignore") continue;
    const field = fields.find((one) => squeezed(one) === squeezed(name));
    if (!field)
      throw fileRefusal(
        `--map names the field "${name}". Use one of: ${fields.join(", ")}, ignore.`
      );
    if (chosen[field]) throw fileRefusal(`--map gives two columns for ${field}.`);
    chosen[field] = { ...column, chosenBy: "map" };
  }
  return { chosen, mapped };
}

/** Decides which column holds which field. Where two could, it asks. A wholly empty one is no candidate. */
export function chooseColumns<Field extends string>(
  layout: Layout<Field>,
  columns: Column[],
  hasData: (column: Column) => boolean,
  map: HeaderMap
): ColumnChoice<Field> {
  const fields = Object.keys(layout) as Field[];
  const { chosen, mapped } = applyMap(fields, columns, map);
  let unused = columns.filter((column) => !mapped.has(column.index) && hasData(column));

  function take(field: Field, patterns: string[], chosenBy: ChosenColumn["chosenBy"]): void {
    const [first, second] = unused.filter(({ header }) => anyOf(patterns).test(squeezed(header)));
    if (!first || chosen[field]) return;
    if (second) {
      throw fileRefusal(
        `Both "${first.header}" and "${second.header}" could be ${field}. Say which, as in ${mapHint(first.header, field)}.`
      );
    }
    chosen[field] = { ...first, chosenBy };
    unused = unused.filter((column) => column !== first);
  }

  for (const field of fields) take(field, layout[field].headers, "header");
  for (const field of fields) {
    for (const pattern of layout[field].vagueHeaders ?? []) take(field, [pattern], "vagueHeader");
  }

  const missing = fields.find((field) => layout[field].required && !chosen[field]);
  if (missing) throw missingColumn(missing, unused);
  const empty = columns.filter((column) => !hasData(column)).map(({ header }) => squeezed(header));
  const emptyFields = fields.filter(
    (field) => !chosen[field] && empty.some((header) => anyOf(layout[field].headers).test(header))
  );
  return { chosen, unused, emptyFields };
}

/** The header of the first of these columns whose words match. */
export function headerMatching(words: RegExp, columns: Column[]): string | undefined {
  return columns.find(({ header }) => words.test(headerWords(header)))?.header;
}

export function missingColumn(field: string, unused: Column[]): Error {
  const headers = unused.map(({ header }) => `"${header}"`).join(", ");
  return fileRefusal(
    `No column with data was recognised as ${field}. Name it with ${mapHint("HEADER", field)}.${headers && ` Columns not used: ${headers}.`}`
  );
}
