/** PDF expresses font metrics in thousandths of the font size. */
export const UNITS_PER_EM = 1000;

const WINDOWS_UNICODE_ENCODING = 0x0003_0001;
const LAST_CHARACTER_CODE = 0xfffe;

export interface Glyph {
  id: number;
  /** `id` as a PDF string holds it. */
  hexId: string;
  width: number;
}

export interface FontMetrics {
  glyphsByCharacter: Map<string, Glyph>;
  boundingBox: number[];
  ascent: number;
  descent: number;
}

export function formatHexCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

function getTableOffset(view: DataView, tag: string): number {
  for (let index = 0; index < view.getUint16(4); index++) {
    const recordOffset = 12 + 16 * index;
    const tagCodes = [0, 1, 2, 3].map((offset) => view.getUint8(recordOffset + offset));
    if (String.fromCharCode(...tagCodes) === tag) return view.getUint32(recordOffset + 8);
  }
  throw new Error(`The font has no ${tag} table`);
}

function getCharacterMapOffset(view: DataView): number {
  const tableOffset = getTableOffset(view, 'cmap');
  for (let index = 0; index < view.getUint16(tableOffset + 2); index++) {
    const recordOffset = tableOffset + 4 + 8 * index;
    if (view.getUint32(recordOffset) === WINDOWS_UNICODE_ENCODING) {
      return tableOffset + view.getUint32(recordOffset + 4);
    }
  }
  throw new Error('The font has no Windows Unicode cmap subtable');
}

/** Reads a cmap subtable of format 4: four parallel arrays with one element for each segment. */
function* readGlyphIds(view: DataView): Generator<[character: string, glyphId: number]> {
  const subtableOffset = getCharacterMapOffset(view);
  const arrayBytes = view.getUint16(subtableOffset + 6);
  for (let segmentOffset = 0; segmentOffset < arrayBytes; segmentOffset += 2) {
    const endCode = view.getUint16(subtableOffset + 14 + segmentOffset);
    const startCodeOffset = subtableOffset + 16 + arrayBytes + segmentOffset;
    const startCode = view.getUint16(startCodeOffset);
    const idDelta = view.getUint16(startCodeOffset + arrayBytes);
    const idRangePosition = startCodeOffset + 2 * arrayBytes;
    const idRangeOffset = view.getUint16(idRangePosition);

    for (let code = startCode; code <= Math.min(endCode, LAST_CHARACTER_CODE); code++) {
      const baseId =
        idRangeOffset === 0
          ? code
          : view.getUint16(idRangePosition + idRangeOffset + 2 * (code - startCode));
      if (baseId !== 0) yield [String.fromCharCode(code), (baseId + idDelta) & 0xffff];
    }
  }
}

/** Reads a bundled TrueType font. Only the Basic Multilingual Plane is mapped. */
export function readFontMetrics(fontFile: Uint8Array): FontMetrics {
  const view = new DataView(fontFile.buffer, fontFile.byteOffset, fontFile.length);
  const headOffset = getTableOffset(view, 'head');
  const hheaOffset = getTableOffset(view, 'hhea');
  const hmtxOffset = getTableOffset(view, 'hmtx');
  const unitScale = UNITS_PER_EM / view.getUint16(headOffset + 18);
  const readLength = (offset: number) => view.getInt16(offset) * unitScale;
  const lastWidthIndex = view.getUint16(hheaOffset + 34) - 1;

  const glyphsByCharacter = new Map<string, Glyph>();
  for (const [character, id] of readGlyphIds(view)) {
    const width = readLength(hmtxOffset + 4 * Math.min(id, lastWidthIndex));
    glyphsByCharacter.set(character, { id, hexId: formatHexCode(id), width });
  }
  return {
    glyphsByCharacter,
    boundingBox: [36, 38, 40, 42].map((offset) => readLength(headOffset + offset)),
    ascent: readLength(hheaOffset + 4),
    descent: readLength(hheaOffset + 6),
  };
}
