import ExcelJS from "exceljs";
import { once } from "node:events";
import { createWriteStream } from "node:fs";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { ExportColumn, ExportDocument, ExportRow } from "./document";

const CELL_FORMATS = { text: "@", number: "#,##0", day: "yyyy-mm-dd", time: "yyyy-mm-dd hh:mm" };

export async function writeDocument(document: ExportDocument, path: string): Promise<void> {
  const stream = createWriteStream(path);
  await once(stream, "open");
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    zip: { zlib: { level: 3 } },
  });
  workbook.creator = "Lotbay";

  // A string is always stored as text, so nothing that a user typed can become a formula.
  function cell(row: ExportRow, { key, kind }: ExportColumn): ExcelJS.CellValue {
    const value = row[key];
    if (value === "" || value === null || value === undefined) return null;
    if (kind === "day") return new Date(value);
    if (kind === "time") return new Date(`${document.showTime(String(value))}Z`);
    // In a workbook _x0041_ means "A", and the library does not escape it.
    return typeof value === "string" ? value.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_") : value;
  }

  try {
    for (const { name, columns, pages, total } of document.tables) {
      const sheet = workbook.addWorksheet(name, { views: [{ state: "frozen", ySplit: 1 }] });
      const styles = columns.map(({ kind }) => ({ numFmt: CELL_FORMATS[kind ?? "text"] }));
      const boldStyles = columns.map(({ kind }, index): Partial<ExcelJS.Style> => ({
        ...styles[index],
        font: { bold: true },
        alignment: { horizontal: kind ? "right" : "left" },
      }));
      sheet.columns = columns.map(({ width }, index) => ({
        width: width + 2,
        style: styles[index],
      }));

      const addRow = (values: ExcelJS.CellValue[], cellStyles: Partial<ExcelJS.Style>[]): void => {
        const row = sheet.addRow(values);
        // The library recognises a style that it has seen by identity, and rebuilds any other.
        cellStyles.forEach((style, index) => (row.getCell(index + 1).style = style));
        row.commit();
      };
      const cells = (row: ExportRow): ExcelJS.CellValue[] =>
        columns.map((column) => cell(row, column));

      addRow(
        columns.map(({ header }) => header),
        boldStyles
      );
      for await (const rows of pages()) {
        for (const row of rows) {
          addRow(cells(row), styles);
          // The library never waits for its compressor, so rows pile up unless that gets its turns.
          await nextTurn();
        }
      }
      if (total) addRow(cells(total), boldStyles);
      sheet.commit();
    }

    const about = workbook.addWorksheet("About");
    for (const line of [document.title, ...document.notes]) about.addRow([line]).commit();
    await workbook.commit();
  } finally {
    stream.destroy();
  }
}
