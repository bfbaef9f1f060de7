import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { setImmediate as nextTurn } from "node:timers/promises";
import PDFDocument from "pdfkit";
import type { ExportDocument, ExportRow, ExportTable } from "./document";
import { breakIntoLines, printable, registerFonts } from "./pdfFonts";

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

interface Box {
  isNumber: boolean;
  left: number;
  width: number;
}

/** Figures never wrap, so their columns fit the largest total with a sign. Text shares the rest. */
function columnBoxes(pdf: PDFKit.PDFDocument, { columns, total = {} }: ExportTable): Box[] {
  pdf.font("bold").fontSize(CELL.fontSize);
  const figures = columns.filter(({ kind }) => kind === "number");
  const largest = Math.max(0, ...figures.map(({ key }) => Math.abs(Number(total[key] ?? 0))));
  const figureWidth = (header: string): number =>
    Math.max(pdf.widthOfString(header), pdf.widthOfString(wholeNumber.format(-largest)));

  let textWidth = pdf.page.width - 2 * MARGIN - 2 * CELL.padding * columns.length;
  let textShares = 0;
  for (const { kind, header, width } of columns) {
    if (kind === "number") textWidth -= figureWidth(header);
    else textShares += width;
  }

  let edge = MARGIN;
  return columns.map(({ kind, header, width: shares }) => {
    const isNumber = kind === "number";
    const width = isNumber ? figureWidth(header) : (textWidth * shares) / textShares;
    const left = edge + CELL.padding;
    edge = left + width + CELL.padding;
    return { isNumber, left, width };
  });
}

async function drawTable(pdf: PDFKit.PDFDocument, table: ExportTable): Promise<void> {
  const { name, columns, pages, total } = table;
  const tableWidth = pdf.page.width - 2 * MARGIN;
  const boxes = columnBoxes(pdf, table);
  const headers = columns.map(({ header }) => header);
  const texts = (row: ExportRow): string[] =>
    columns.map(({ key }) => {
      const value = row[key] ?? "";
      return typeof value === "number" ? wholeNumber.format(value) : printable(value);
    });

  /** Returns false, having drawn nothing, when the page has no room for the row. */
  function drawRow(values: string[], isEmphasised: boolean): boolean {
    const weight = isEmphasised ? "bold" : "regular";
    const lineHeight = pdf.font(weight).fontSize(CELL.fontSize).currentLineHeight();
    const cells = boxes.map(({ width, isNumber }, index) =>
      breakIntoLines(values[index] ?? "", weight, CELL.fontSize, isNumber ? Infinity : width)
    );
    const height = Math.max(...cells.map((lines) => lines.length)) * lineHeight + 2 * CELL.padding;
    const top = pdf.y;
    if (top + height > pdf.page.maxY()) return false;

    if (isEmphasised) pdf.rect(MARGIN, top, tableWidth, height).fill(INK.well);
    else pdf.rect(MARGIN, top + height - 0.5, tableWidth, 0.5).fill(INK.rule);
    pdf.fillColor(INK.text);
    boxes.forEach(({ left, width, isNumber }, column) =>
      cells[column]?.forEach((line, index) => {
        const x = isNumber ? left + width - line.width : left;
        pdf.text(line.text, x, top + CELL.padding + index * lineHeight, { lineBreak: false });
      })
    );
    pdf.y = top + height;
    return true;
  }

  function drawHeading(heading: string): void {
    pdf.font("bold").fontSize(11).fillColor(INK.text).text(heading, MARGIN, pdf.y).moveDown(0.5);
    drawRow(headers, true);
  }

  async function placeRow(row: ExportRow, isEmphasised: boolean): Promise<void> {
    if (drawRow(texts(row), isEmphasised)) return;
    // Between pages, other calls get their turn and the file catches up.
    await nextTurn();
    pdf.addPage();
    drawHeading(`${name}, continued`);
    drawRow(texts(row), isEmphasised);
  }

  if (pdf.y > pdf.page.maxY() - 120) pdf.addPage();
  else pdf.y += 20;
  drawHeading(name);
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
    fontLayoutCache: false,
    info: { Title: title, Creator: "Lotbay" },
  });
  registerFonts(pdf);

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
