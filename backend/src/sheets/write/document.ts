export interface ExportColumn {
  header: string;
  /** The row's property that it shows. */
  key: string;
  /** Text unless given. A "time" is an ISO instant, shown in the document's zone. */
  kind?: "number" | "day" | "time";
  /** In characters. */
  width: number;
}

export type ExportRow = Record<string, string | number | null | undefined>;

export interface ExportTable {
  name: string;
  columns: ExportColumn[];
  /** The rows, a few at a time, so that no export holds them all. */
  pages(): AsyncIterable<ExportRow[]> | Iterable<ExportRow[]>;
  total?: ExportRow;
}

export interface ExportDocument {
  title: string;
  /** What the reader should know of the figures. */
  notes: string[];
  /** The detail first. A CSV holds only that one. */
  tables: [ExportTable, ...ExportTable[]];
  showTime(instant: string): string;
}

export type DocumentWriter = (document: ExportDocument, path: string) => Promise<void>;
