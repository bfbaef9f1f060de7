import { stringify } from "csv-stringify/sync";
import { writeFile } from "node:fs/promises";
import type { ExportDocument, ExportRow } from "./document";

/** The document's first table as CSV text, in pieces. */
async function* csvText({ tables: [table], showTime }: ExportDocument): AsyncGenerator<string> {
  const lines = (rows: unknown[][]): string =>
    stringify(rows, {
      record_delimiter: "windows",
      quoted_match: /[\r\n;\t]/,
      escape_formulas: true,
    });
  const cells = (row: ExportRow): unknown[] =>
    table.columns.map(({ key, kind }) =>
      kind === "time" && row[key] ? showTime(String(row[key])) : row[key]
    );

  // Without the byte order mark, Excel reads accents in a local code page.
  yield `\ufeff${lines([table.columns.map(({ header }) => header)])}`;
  for await (const rows of table.pages()) yield lines(rows.map(cells));
  if (table.total) yield lines([cells(table.total)]);
}

export function writeDocument(document: ExportDocument, path: string): Promise<void> {
  return writeFile(path, csvText(document));
}
