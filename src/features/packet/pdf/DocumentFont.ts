import { type PDFContext, type PDFRef, PDFString } from '@cantoo/pdf-lib';
import { toByteArray } from 'base64-js';

import { encodeUtf8 } from '@/storage/bytes';

import fontFiles from './fontFiles.json';
import {
  type FontMetrics,
  formatHexCode,
  type Glyph,
  readFontMetrics,
  UNITS_PER_EM,
} from './readFontMetrics';

const NONSYMBOLIC_FLAG = 32;
/** The limit of one `bfchar` block in a CMap. */
const MAX_CMAP_BLOCK_ENTRIES = 100;

/**
 * An embedded TrueType font whose character codes are its glyph ids. The standard PDF fonts lack
 * letters such as ễ and Ł, and pdf-lib's own embedder needs a text shaper.
 */
export class DocumentFont {
  private readonly fontFile: Uint8Array;
  private readonly metrics: FontMetrics;
  private readonly unicodeMap: Uint8Array;

  constructor(
    readonly name: string,
    fontFileBase64: string,
  ) {
    this.fontFile = toByteArray(fontFileBase64);
    this.metrics = readFontMetrics(this.fontFile);
    this.unicodeMap = encodeUtf8(this.createUnicodeMap());
  }

  hasCharacter(character: string): boolean {
    return this.metrics.glyphsByCharacter.has(character);
  }

  /** Returns the width of `text` in points. */
  measureText(text: string, fontSize: number): number {
    let width = 0;
    for (const character of text) width += this.getGlyph(character).width;
    return (width * fontSize) / UNITS_PER_EM;
  }

  /** Returns a hexadecimal string operand, so no character of `text` can act as PDF syntax. */
  encodeText(text: string): string {
    let hexIds = '';
    for (const character of text) hexIds += this.getGlyph(character).hexId;
    return `<${hexIds}>`;
  }

  embed(context: PDFContext): PDFRef {
    const { glyphsByCharacter, boundingBox, ascent, descent } = this.metrics;
    const widthsById: number[] = [];
    for (const { id, width } of glyphsByCharacter.values()) widthsById[id] = width;

    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: this.name,
      Flags: NONSYMBOLIC_FLAG,
      FontBBox: boundingBox,
      ItalicAngle: 0,
      Ascent: ascent,
      Descent: descent,
      CapHeight: ascent,
      StemV: 0,
      FontFile2: context.register(context.stream(this.fontFile, { Length1: this.fontFile.length })),
    });
    const descendantFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: this.name,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      CIDToGIDMap: 'Identity',
      FontDescriptor: context.register(descriptor),
      W: [0, Array.from(widthsById, (width: number | undefined) => width ?? 0)],
    });
    return context.register(
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: this.name,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(descendantFont)],
        ToUnicode: context.register(context.stream(this.unicodeMap)),
      }),
    );
  }

  private getGlyph(character: string): Glyph {
    const glyph = this.metrics.glyphsByCharacter.get(character);
    if (!glyph) {
      throw new Error(`${this.name} lacks a character that normalizeText did not replace`);
    }
    return glyph;
  }

  /** Lets a reader search, copy and speak the text. */
  private createUnicodeMap(): string {
    const codesById = new Map<number, number>();
    for (const [character, { id }] of this.metrics.glyphsByCharacter) {
      if (!codesById.has(id)) codesById.set(id, character.charCodeAt(0));
    }
    const entries = Array.from(
      codesById,
      ([id, code]) => `<${formatHexCode(id)}><${formatHexCode(code)}>`,
    );
    const blocks: string[] = [];
    for (let index = 0; index < entries.length; index += MAX_CMAP_BLOCK_ENTRIES) {
      const blockEntries = entries.slice(index, index + MAX_CMAP_BLOCK_ENTRIES);
      blocks.push(`${blockEntries.length} beginbfchar`, ...blockEntries, 'endbfchar');
    }
    return [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <0000> <ffff> endcodespacerange',
      ...blocks,
      'endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
  }
}

export const fonts = {
  regular: new DocumentFont('PublicSans-Regular', fontFiles.regular),
  bold: new DocumentFont('PublicSans-Bold', fontFiles.bold),
};
