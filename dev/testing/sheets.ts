import ExcelJS from "exceljs";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import { afterAll } from "vitest";

export interface ScratchSheets {
  /** A path that is not taken yet. */
  path(extension: string): string;
  csv(...lines: string[]): string;
  xlsx(rows: ExcelJS.CellValue[][], adjust?: (sheet: ExcelJS.Worksheet) => void): Promise<string>;
}

/** Writes sheets to a folder that goes when the test file ends. */
export function scratchSheets(): ScratchSheets {
  const folder = mkdtempSync(join(tmpdir(), "lotbay-sheets-"));
  afterAll(() => rmSync(folder, { recursive: true }));
  let serial = 0;
  const path = (extension: string): string => join(folder, `sheet-${++serial}.${extension}`);
  return {
    path,
    csv(...lines) {
      const file = path("csv");
      writeFileSync(file, `${lines.join("\n")}\n`);
      return file;
    },
    async xlsx(rows, adjust) {
      const [file, workbook] = [path("xlsx"), new ExcelJS.Workbook()];
      const sheet = workbook.addWorksheet("First");
      sheet.addRows(rows);
      adjust?.(sheet);
      await workbook.xlsx.writeFile(file);
      return file;
    },
  };
}

export function openWorkbook(bytes: Buffer): Promise<ExcelJS.Workbook> {
  return new ExcelJS.Workbook().xlsx.read(Readable.from([bytes]));
}

/** The rows under a worksheet's first, each as its filled cells by header. */
export function recordsOf(sheet: ExcelJS.Worksheet): Record<string, ExcelJS.CellValue>[] {
  return (sheet.getRows(2, sheet.rowCount - 1) ?? []).map((row) => {
    const record: Record<string, ExcelJS.CellValue> = {};
    row.eachCell(({ value }, column) => (record[sheet.getCell(1, column).text] = value));
    return record;
  });
}
