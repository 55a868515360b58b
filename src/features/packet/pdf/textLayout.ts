import { type DocumentFont, fonts } from './DocumentFont';

/** Printed in place of each character that the fonts lack. */
export const MISSING_CHARACTER_MARK = '[?]';

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SPACES = /[\t\p{Zs}]/gu;
const HYPHENS = /[\u2010\u2011]/g;
/** Joiners, direction marks and variation selectors, which have no shape of their own. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/gu;
const NON_ASCII_CHARACTERS = /[^\n -~]/gu;

export interface TextStyle {
  font: DocumentFont;
  /** In points. */
  size: number;
  lineHeight: number;
  /** From 0 (black, the default) to 1 (white). */
  gray?: number;
}

/** Returns text that the fonts can print, and adds what they lack to `missingCharacters`. */
export function normalizeText(text: string, missingCharacters: Set<string>): string {
  return text
    .normalize('NFC')
    .replace(LINE_BREAKS, '\n')
    .replace(SPACES, ' ')
    .replace(HYPHENS, '-')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => {
      if (fonts.regular.hasCharacter(character)) return character;
      missingCharacters.add(character);
      return MISSING_CHARACTER_MARK;
    });
}

/** For a title or a cell, whose height must not depend on pasted line breaks. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function wrapParagraph(paragraph: string, { font, size }: TextStyle, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function append(part: string, partWidth: number) {
    if (line !== '' && lineWidth + partWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += part;
    lineWidth += partWidth;
  }

  const spaceWidth = font.measureText(' ', size);
  for (const word of paragraph.split(' ')) {
    const wordWidth = font.measureText(word, size);
    if (wordWidth <= maxWidth) append(word, wordWidth);
    else for (const character of word) append(character, font.measureText(character, size));
    line += ' ';
    lineWidth += spaceWidth;
  }
  return [...lines, line.trimEnd()];
}

/** Breaks normalized `text` at spaces, and within a word that is wider than `maxWidth`. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  return text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, style, maxWidth));
}
