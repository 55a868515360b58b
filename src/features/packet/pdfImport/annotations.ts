import {
  AnnotationFlags,
  PDFArray,
  PDFBool,
  PDFDict,
  type PDFDocument,
  PDFDropdown,
  type PDFField,
  PDFName,
  PDFNumber,
  PDFOptionList,
  type PDFPageLeaf,
  PDFStream,
  PDFTextField,
} from '@cantoo/pdf-lib';

import {
  getBoxMapping,
  IDENTITY_MATRIX,
  isEmptyBox,
  type Matrix,
  readBox,
  readMatrix,
  transformBox,
} from './geometry';
import { PdfImportError } from './PdfImportError';

const HIDDEN_FLAGS = AnnotationFlags.Hidden | AnnotationFlags.NoView;

/** A viewer draws these from their properties when they have no appearance stream. */
const VIEWER_DRAWN_SUBTYPES = new Set(
  [
    ...['FreeText', 'Line', 'Square', 'Circle', 'Polygon', 'PolyLine', 'Ink', 'Stamp'],
    ...['Highlight', 'Underline', 'Squiggly', 'StrikeOut'],
  ].map((subtype) => PDFName.of(subtype)),
);

export interface Appearance {
  stream: PDFStream;
  /** Places `stream` on its page. */
  matrix: Matrix;
}

/** Returns null for a field that shows no text of its value. */
function getFieldText(field: PDFField): string | null {
  if (field instanceof PDFTextField) return field.acroField.getValue()?.decodeText() ?? null;
  const isChoice = field instanceof PDFDropdown || field instanceof PDFOptionList;
  return isChoice ? field.getSelected().join('') : null;
}

/** Creates the appearance of each filled field that a viewer would draw from its value. */
export async function createFieldAppearances(pdf: PDFDocument): Promise<void> {
  const formDictionary = pdf.catalog.AcroForm();
  if (!formDictionary) return;
  const isRedrawRequested = formDictionary.lookup(PDFName.of('NeedAppearances')) === PDFBool.True;
  const form = pdf.getForm();

  for (const field of form.getFields()) {
    const text = getFieldText(field);
    if (!text) continue;
    const isAppearanceMissing = field.needsAppearancesUpdate();
    if (!isAppearanceMissing && !isRedrawRequested) continue;

    const font = form.getDefaultFont();
    const codePoints = font.getCharacterSet();
    const isPrintable = Array.from(text.replace(/\s/g, '')).every((character) =>
      codePoints.includes(character.charCodeAt(0)),
    );
    if (isPrintable) {
      field.defaultUpdateAppearances(font);
    } else if (isAppearanceMissing) {
      throw new PdfImportError('unsupported', 'A field has no appearance and non-WinAnsi text');
    }
  }
  await pdf.flush();
}

function findAppearanceStream(annotation: PDFDict): PDFStream | null {
  const normal = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.lookup(PDFName.of('N'));
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName);
  const appearance = normal instanceof PDFDict && state ? normal.lookup(state) : normal;
  return appearance instanceof PDFStream ? appearance : null;
}

/** Follows ISO 32000-1, 12.5.5. */
function findAppearance(annotation: PDFDict): Appearance | null {
  const flags = annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0;
  if (flags & HIDDEN_FLAGS) return null;

  const stream = findAppearanceStream(annotation);
  if (!stream) {
    const subtype = annotation.lookupMaybe(PDFName.of('Subtype'), PDFName);
    if (!subtype || !VIEWER_DRAWN_SUBTYPES.has(subtype)) return null;
    throw new PdfImportError('unsupported', `A ${subtype.toString()} annotation has no appearance`);
  }

  const formBox = stream.dict.lookupMaybe(PDFName.of('BBox'), PDFArray);
  if (!formBox) return null;
  const formMatrix = stream.dict.lookupMaybe(PDFName.of('Matrix'), PDFArray);
  const source = transformBox(
    readBox(formBox),
    formMatrix ? readMatrix(formMatrix) : IDENTITY_MATRIX,
  );
  const target = readBox(annotation.lookup(PDFName.of('Rect'), PDFArray));
  if (isEmptyBox(source) || isEmptyBox(target)) return null;

  // An appearance stream may omit its subtype, which an XObject requires.
  stream.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  return { stream, matrix: getBoxMapping(source, target) };
}

/** Lists what a viewer draws for the annotations and form fields of `page`, bottom first. */
export function listAppearances(page: PDFPageLeaf): Appearance[] {
  return (page.Annots()?.asArray() ?? [])
    .map((annotation) => page.context.lookup(annotation))
    .filter((annotation) => annotation instanceof PDFDict)
    .flatMap((annotation) => findAppearance(annotation) ?? []);
}
