import { Refusal } from "@lotbay/contract";
import { create as openFont, type Font, type Glyph } from "fontkit";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

const { resolve } = createRequire(import.meta.url);

function openInter(weight: string): Font {
  const file = resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
  return openFont(readFileSync(file)) as Font;
}

/**
 * The font, set a character at a time, with digits of one width so that figures line up.
 * Shaping whole words, as PDFKit would, takes half a minute and 600 MB for 50,000 different lots.
 */
function setByCharacter(font: Font): Font {
  const known = new Map<string, Glyph[]>();
  function glyphsOf(character: string): Glyph[] {
    let glyphs = known.get(character);
    if (!glyphs) {
      ({ glyphs } = font.layout(character, /\d/.test(character) ? ["tnum"] : []));
      known.set(character, glyphs);
    }
    return glyphs;
  }

  function layout(text: string): object {
    // Only shaping can place a combining accent.
    if (/\p{M}/u.test(text)) return font.layout(text);
    const glyphs = Array.of<Glyph>();
    for (const character of text) glyphs.push(...glyphsOf(character));
    return new PlainRun(glyphs);
  }
  return Object.create(font, { layout: { value: layout } });
}

/**
 * Millions of these and of glyph lists are made, so neither is written as a literal. V8 sometimes
 * decides that a literal's objects are long-lived, and then lets 100 MB of them pile up.
 */
class Position {
  yAdvance = 0;
  xOffset = 0;
  yOffset = 0;

  constructor(public xAdvance: number) {}
}

/** What PDFKit needs of a run of glyphs. It rescales the positions, and the width must follow. */
class PlainRun {
  #positions?: Position[];

  constructor(readonly glyphs: Glyph[]) {}

  /** Made only for a run that is drawn: most are only measured. */
  get positions(): Position[] {
    return (this.#positions ??= this.glyphs.map(({ advanceWidth }) => new Position(advanceWidth)));
  }

  get advanceWidth(): number {
    return this.glyphs.reduce(
      (width, glyph, index) => width + (this.#positions?.[index]?.xAdvance ?? glyph.advanceWidth),
      0
    );
  }
}

const FONTS = {
  regular: setByCharacter(openInter("400Regular")),
  bold: setByCharacter(openInter("600SemiBold")),
};

/** Makes "regular" and "bold" available. */
export function registerFonts(pdf: PDFKit.PDFDocument): void {
  // PDFKit takes an opened font, which its published types do not yet say.
  for (const [name, font] of Object.entries(FONTS))
    pdf.registerFont(name, font as unknown as PDFKit.Mixins.PDFFontSource);
}

/**
 * Breaks text at spaces and hyphens, or anywhere in a word that is too long. PDFKit's own wrapping
 * lays every word out several times, which doubles a long statement's time and memory.
 */
export function breakIntoLines(
  text: string,
  weight: keyof typeof FONTS,
  size: number,
  room: number
): { text: string; width: number }[] {
  const font = FONTS[weight];
  const widthOf = (piece: string): number =>
    (font.layout(piece).advanceWidth * size) / font.unitsPerEm;
  let line = { text: "", width: 0 };
  const lines = [line];

  function add(piece: string): void {
    const width = widthOf(piece);
    const characters = width > room ? [...piece] : [];
    if (characters.length > 1) return characters.forEach(add);
    if (line.text && line.width + width > room) lines.push((line = { text: "", width: 0 }));
    line.text += piece;
    line.width += width;
  }
  text.split(/(?<=[ -])/).forEach(add);
  return lines;
}

/** A statement with blanks in place of names would mislead, so text that the font lacks stops it. */
export function printable(text: string): string {
  const oneLine = text.replace(/\s+/g, " ").normalize("NFC");
  for (const character of oneLine.replace(/[ -~]/g, "")) {
    if (!FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) {
      throw new Refusal(
        "pdf_lacks_script",
        `The PDF's font cannot show "${oneLine}". Export as Excel (XLSX) instead.`
      );
    }
  }
  return oneLine;
}
