import {
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFNull,
  type PDFObject,
  PDFRawStream,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

/**
 * Returns a function that registers an object, and all that it references, in `destination`. Each
 * object is copied once. Unlike `PDFObjectCopier`, it shares the bytes of a stream with the source.
 */
export function createObjectCopier(destination: PDFContext): (object: PDFObject) => PDFRef {
  const refsBySource = new Map<PDFObject, PDFRef>();

  function copyDictionary(source: PDFDict): PDFDict {
    const copy = PDFDict.withContext(destination);
    for (const [key, value] of source.entries()) {
      copy.set(
        key,
        copyValue(value, () => source.lookup(key)),
      );
    }
    return copy;
  }

  function copyValue(value: PDFObject, lookUp: () => PDFObject | undefined): PDFObject {
    if (!(value instanceof PDFRef || value instanceof PDFStream)) return copyDirectObject(value);
    return registerCopy(lookUp() ?? PDFNull);
  }

  function copyDirectObject(source: PDFObject): PDFObject {
    if (source instanceof PDFDict) return copyDictionary(source);
    if (source instanceof PDFArray) {
      const elements = source.asArray();
      return destination.obj(
        elements.map((element, index) => copyValue(element, () => source.lookup(index))),
      );
    }
    if (source instanceof PDFStream) {
      source.updateDict();
      return PDFRawStream.of(copyDictionary(source.dict), source.getContents());
    }
    return source;
  }

  function registerCopy(source: PDFObject): PDFRef {
    const existingRef = refsBySource.get(source);
    if (existingRef) return existingRef;
    // The reference exists before the copy does, because an object can refer to itself.
    const ref = destination.nextRef();
    refsBySource.set(source, ref);
    destination.assign(ref, copyDirectObject(source));
    return ref;
  }

  return registerCopy;
}
