import {
  PDFArray,
  PDFDict,
  PDFInvalidObject,
  PDFName,
  PDFNull,
  type PDFObject,
  PDFRawStream,
  PDFStream,
} from '@cantoo/pdf-lib';

import type { Checkpoint } from '../pdf/Checkpoint';
import { decodeStream } from './decodeStream';
import { PdfImportError } from './PdfImportError';
import { stripJpeg2000Metadata, stripJpegMetadata } from './stripImageMetadata';

const createNames = (...names: string[]) => names.map((name) => PDFName.of(name));

/** Stream entries that draw nothing: metadata, attachments, geolocation and external files. */
const HIDDEN_STREAM_KEYS = createNames(
  ...['PieceInfo', 'LastModified', 'AF', 'Measure', 'PtData', 'OPI', 'Ref', 'F'],
  ...['Alternates', 'OC', 'StructParent', 'StructParents', 'PTEX.InfoDict', 'PTEX.FileName'],
);
/** No drawing needs an object of these types, whichever key refers to it. */
const HIDDEN_TYPES = new Set<PDFObject | undefined>(
  createNames(
    'Metadata',
    'Filespec',
    'EmbeddedFile',
    'Action',
    'Annot',
    'Page',
    'Pages',
    'Catalog',
  ),
);
const METADATA_KEY = PDFName.of('Metadata');
const PROPERTIES_KEY = PDFName.of('Properties');
const FILTER_KEY = PDFName.of('Filter');
const FILTER_PARAMETERS_KEY = PDFName.of('DecodeParms');

const STRIP_FUNCTIONS = new Map<PDFObject | undefined, (bytes: Uint8Array) => Uint8Array>([
  [PDFName.of('DCTDecode'), stripJpegMetadata],
  [PDFName.of('JPXDecode'), stripJpeg2000Metadata],
]);

/** Returns the elements of an array entry, or a list with the entry's single value. */
function lookUpList(dictionary: PDFDict, key: PDFName): (PDFObject | undefined)[] {
  const value = dictionary.lookup(key);
  return value instanceof PDFArray
    ? value.asArray().map((_, index) => value.lookup(index))
    : [value];
}

async function removeImageMetadata(stream: PDFRawStream, checkpoint: Checkpoint): Promise<void> {
  const { dict } = stream;
  const filters = lookUpList(dict, FILTER_KEY);
  const imageFilter = filters.pop();
  const stripMetadata = STRIP_FUNCTIONS.get(imageFilter);
  if (!stripMetadata || !imageFilter) return;

  // Some writers wrap the image in a second filter, such as ASCII85.
  if (filters.length > 0) {
    const wrapper = dict.context.stream(stream.contents, { Filter: filters });
    const imageParameters = lookUpList(dict, FILTER_PARAMETERS_KEY)[filters.length];
    stream.updateContents(await decodeStream(wrapper, checkpoint));
    dict.set(FILTER_KEY, imageFilter);
    dict.set(FILTER_PARAMETERS_KEY, imageParameters ?? PDFNull);
  }
  stream.updateContents(stripMetadata(stream.contents));
}

function isHiddenObject(object: PDFObject | undefined): boolean {
  const dictionary = object instanceof PDFStream ? object.dict : object;
  return dictionary instanceof PDFDict && HIDDEN_TYPES.has(dictionary.lookup(PDFName.Type));
}

function removeHiddenEntries(dictionary: PDFDict): void {
  for (const key of dictionary.keys()) {
    if (key === METADATA_KEY || isHiddenObject(dictionary.lookup(key))) dictionary.delete(key);
  }
  // Content streams refer to these property lists by name, so the names have to stay.
  const propertyLists = dictionary.lookup(PROPERTIES_KEY);
  if (!(propertyLists instanceof PDFDict)) return;
  for (const key of propertyLists.keys()) propertyLists.set(key, dictionary.context.obj({}));
}

/**
 * Removes, in place, the hidden data of everything that `roots` reference. Resolves to the total
 * size of the remaining streams.
 */
export async function removeHiddenData(
  roots: PDFStream[],
  checkpoint: Checkpoint,
): Promise<number> {
  let streamBytes = 0;
  // Iterating a set also visits the objects that the loop adds to it.
  const objects = new Set<PDFObject | undefined>(roots);
  for (const object of objects) {
    if (object instanceof PDFInvalidObject || isHiddenObject(object)) {
      throw new PdfImportError('damaged', 'A page resource refers to an invalid object');
    } else if (object instanceof PDFStream) {
      for (const key of HIDDEN_STREAM_KEYS) object.dict.delete(key);
      if (object instanceof PDFRawStream) await removeImageMetadata(object, checkpoint);
      streamBytes += object.getContentsSize();
      objects.add(object.dict);
      await checkpoint();
    } else if (object instanceof PDFDict) {
      removeHiddenEntries(object);
      for (const key of object.keys()) objects.add(object.lookup(key));
    } else if (object instanceof PDFArray) {
      for (let index = 0; index < object.size(); index++) objects.add(object.lookup(index));
    }
  }
  return streamBytes;
}
