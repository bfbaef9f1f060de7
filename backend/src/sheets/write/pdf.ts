import { Refusal } from "@lotbay/contract";
import { create as openFont, type Font } from "fontkit";
import { createWriteStream, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { pipeline } from "node:stream/promises";
import { setImmediate as nextTurn } from "node:timers/promises";
import PDFDocument from "pdfkit";
import type { ExportDocument, ExportRow, ExportTable } from "./document";

const { resolve } = createRequire(import.meta.url);
const FONT_FILES = {
  regular: resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  bold: resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
};
const inter = openFont(readFileSync(FONT_FILES.regular)) as Font;

const INK = {
  text: "#111827",
  quiet: "#4B5563",
  brand: "#2563EB",
  rule: "#E5E7EB",
  well: "#F3F4F6",
};
const MARGIN = 40;
const CELL = { fontSize: 8, padding: 4 };
const wholeNumber = new Intl.NumberFormat("en");

/** A statement with blanks in place of names would mislead, so text that the font lacks stops it. */
function printable(text: string): string {
  const oneLine = text.replace(/\s+/g, " ");
  for (const character of oneLine.replace(/[ -~]/g, "")) {
    if (!inter.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) {
      throw new Refusal(
        "pdf_lacks_script",
        `The PDF's font cannot show "${oneLine}". Export as Excel (XLSX) instead.`
      );
    }
  }
  return oneLine;
}

async function drawTable(
  pdf: PDFKit.PDFDocument,
  { name, columns, pages, total }: ExportTable
): Promise<void> {
  const tableWidth = pdf.page.width - 2 * MARGIN;
  const unit = tableWidth / columns.reduce((sum, { width }) => sum + width, 0);
  const boxes = columns.map(({ kind, width }, index) => ({
    isNumber: kind === "number",
    left:
      MARGIN +
      CELL.padding +
      unit * columns.slice(0, index).reduce((sum, before) => sum + before.width, 0),
    width: unit * width - 2 * CELL.padding,
  }));
  const headers = columns.map(({ header }) => header);
  const texts = (row: ExportRow): string[] =>
    columns.map(({ key }) => {
      const value = row[key] ?? "";
      return typeof value === "number" ? wholeNumber.format(value) : printable(value);
    });

  /** Returns false, having drawn nothing, when the page has no room for the row. */
  function drawRow(values: string[], isEmphasised: boolean): boolean {
    pdf.font(isEmphasised ? "bold" : "regular").fontSize(CELL.fontSize);
    const cells = boxes.map((box, index) => {
      const text = values[index] ?? "";
      const spare = box.width - pdf.widthOfString(text);
      return { ...box, text, spare, wraps: spare < 0 && !box.isNumber };
    });
    const heights = cells.map(({ text, width, wraps }) =>
      wraps ? pdf.heightOfString(text, { width }) : 0
    );
    const height = Math.max(pdf.currentLineHeight(), ...heights) + 2 * CELL.padding;
    const top = pdf.y;
    if (top + height > pdf.page.maxY()) return false;

    if (isEmphasised) pdf.rect(MARGIN, top, tableWidth, height).fill(INK.well);
    else pdf.rect(MARGIN, top + height - 0.5, tableWidth, 0.5).fill(INK.rule);
    pdf.fillColor(INK.text);
    for (const { text, left, width, spare, wraps, isNumber } of cells) {
      pdf.text(
        text,
        isNumber ? left + spare : left,
        top + CELL.padding,
        wraps ? { width } : { lineBreak: false }
      );
    }
    pdf.y = top + height;
    return true;
  }

  async function placeRow(row: ExportRow, isEmphasised: boolean): Promise<void> {
    if (drawRow(texts(row), isEmphasised)) return;
    // Between pages, other calls get their turn and the file catches up.
    await nextTurn();
    pdf.addPage();
    drawRow(headers, true);
    drawRow(texts(row), isEmphasised);
  }

  if (pdf.y > pdf.page.maxY() - 120) pdf.addPage();
  else pdf.y += 20;
  pdf.font("bold").fontSize(11).fillColor(INK.text).text(name, MARGIN, pdf.y).moveDown(0.5);
  drawRow(headers, true);
  for await (const rows of pages()) for (const row of rows) await placeRow(row, false);
  if (total) await placeRow(total, true);
}

export async function writeDocument(
  { title, notes, tables }: ExportDocument,
  path: string
): Promise<void> {
  const pdf = new PDFDocument({
    size: "A4",
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 12 },
    autoFirstPage: false,
    info: { Title: title, Creator: "Lotbay" },
  });
  pdf.registerFont("regular", FONT_FILES.regular).registerFont("bold", FONT_FILES.bold);

  let pageNumber = 0;
  pdf.on("pageAdded", () => {
    const footer = `${title}  ·  Page ${++pageNumber}`;
    pdf.font("regular").fontSize(CELL.fontSize).fillColor(INK.quiet);
    pdf.text(footer, MARGIN, pdf.page.height - MARGIN, { lineBreak: false });
    pdf.x = pdf.y = MARGIN;
  });

  async function draw(): Promise<void> {
    try {
      pdf.addPage();
      pdf.font("bold").fontSize(11).fillColor(INK.brand).text("Lotbay").moveDown(0.3);
      pdf.fontSize(18).fillColor(INK.text).text(printable(title)).moveDown(0.3);
      pdf.font("regular").fontSize(9).fillColor(INK.quiet);
      for (const note of notes) pdf.text(printable(note), { lineGap: 2 });
      // On paper, the summary comes before the detail.
      for (const table of tables.toReversed()) await drawTable(pdf, table);
    } finally {
      pdf.end();
    }
  }
  await Promise.all([pipeline(pdf, createWriteStream(path)), draw()]);
}
