import { webcrypto } from 'node:crypto';
import { deflateSync } from 'node:zlib';

import { degrees, PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';
import * as fc from 'fast-check';

import { FakeFileSystem } from '../../../../dev/fakes/FakeFileSystem';
import { readSample } from '../../../../tests/support/evidenceFiles';
import { readPdf } from '../../../../tests/support/readPdf';
import { createCheckpoint } from '../pdf/Checkpoint';
import { DocumentWriter } from '../pdf/DocumentWriter';
import { Page, PAGE_HEIGHT } from '../pdf/Page';
import { importPdf } from './importPdf';
import { PdfImportError } from './PdfImportError';

const checkpoint = createCheckpoint(undefined);

/** Returns a PDF of one 400 by 300 page with "Body" at (100, 50), after `edit` changed it. */
async function createPdf(edit) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([400, 300]);
  page.drawText('Body', { x: 100, y: 50, size: 10 });
  await edit({ pdf, page, context: pdf.context });
  return pdf.save({ updateFieldAppearances: false });
}

/** Draws the imported pages unscaled at the origin of a new document. */
async function copyPdf(sourceBytes) {
  const { graphics } = await importPdf(sourceBytes, checkpoint);
  const fileSystem = new FakeFileSystem('ios', webcrypto);
  const writer = new DocumentWriter(fileSystem, `${fileSystem.cacheDirectory}copy.pdf`, checkpoint);
  const pages = graphics.map((graphic) => {
    const page = new Page();
    const bounds = { ...graphic, left: 0, top: PAGE_HEIGHT - graphic.height };
    page.drawGraphic(graphic, bounds, bounds);
    return page;
  });
  await writer.finish(
    (await writer.writePages(pages)).map((page) => ({ ...page, drawFooter() {} })),
  );
  const bytes = fileSystem.readFile(writer.uri);
  return { ...(await readPdf(bytes)), rawText: Buffer.from(bytes).toString('latin1') };
}

function addAnnotation({ page, context }, entries) {
  page.node.addAnnot(
    context.register(
      context.obj({ Type: 'Annot', Subtype: 'Stamp', Rect: [200, 100, 300, 140], ...entries }),
    ),
  );
}

function createAppearance(context, text) {
  const font = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
  return context.register(
    context.stream(`BT /F 8 Tf 15 15 Td (${text}) Tj ET`, {
      BBox: [10, 10, 60, 30],
      Resources: { Font: { F: font } },
    }),
  );
}

function addFieldWithoutAppearance({ pdf, page }, value) {
  const field = pdf.getForm().createTextField('name');
  field.addToPage(page);
  field.acroField.setValue(PDFHexString.fromText(value));
  field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
}

describe('appearance', () => {
  test.each([
    [0, 80, 40],
    [90, 40, 120],
    [180, 120, 60],
    [-90, 60, 80],
  ])('crops a page and turns it by %s degrees', async (angle, x, y) => {
    const bytes = await createPdf(({ page }) => {
      page.setCropBox(20, 10, 200, 100);
      page.setRotation(degrees(angle));
    });

    const { pages } = await copyPdf(bytes);

    expect(pages[0].textItems).toMatchObject([{ x, y, clockwiseDegrees: (angle + 360) % 360 }]);
  });

  test('draws an annotation in its rectangle', async () => {
    const bytes = await createPdf((source) =>
      addAnnotation(source, { AP: { N: createAppearance(source.context, 'Paid') } }),
    );

    const { pages } = await copyPdf(bytes);

    expect(pages[0].textItems[1]).toMatchObject({ text: 'Paid', x: 210, y: 110 });
  });

  test('draws the current state of a checkbox', async () => {
    const bytes = await createPdf((source) => {
      const states = {
        Off: createAppearance(source.context, 'Empty'),
        Yes: createAppearance(source.context, 'Ticked'),
      };
      addAnnotation(source, { Subtype: 'Widget', AS: 'Yes', AP: { N: states } });
    });

    expect((await copyPdf(bytes)).text).toBe('Body Ticked');
  });

  test('omits a hidden annotation', async () => {
    const bytes = await createPdf((source) =>
      addAnnotation(source, { F: 2, AP: { N: createAppearance(source.context, 'SECRET') } }),
    );

    expect((await copyPdf(bytes)).rawText).not.toContain('SECRET');
  });

  test('draws a filled field that has no appearance', async () => {
    const bytes = await createPdf((source) => addFieldWithoutAppearance(source, 'Núñez'));

    expect((await copyPdf(bytes)).text).toBe('Body Núñez');
  });

  test('redraws an outdated field when the form asks for it', async () => {
    const bytes = await createPdf(({ pdf, page, context }) => {
      const field = pdf.getForm().createTextField('amount');
      field.setText('Old');
      field.addToPage(page);
      field.acroField.setValue(PDFString.of('New'));
      pdf.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), context.obj(true));
    });

    expect((await copyPdf(bytes)).text).toBe('Body New');
  });

  test('keeps a blank page', async () => {
    const bytes = await createPdf(({ pdf }) => pdf.addPage());

    expect((await copyPdf(bytes)).pages.map(({ text }) => text)).toEqual(['Body', '']);
  });

  test.each([
    [
      'a highlight without an appearance',
      (source) => addAnnotation(source, { Subtype: 'Highlight' }),
    ],
    [
      'a field that would print as question marks',
      (source) => addFieldWithoutAppearance(source, '李'),
    ],
    [
      'a hidden layer',
      ({ pdf, context }) =>
        pdf.catalog.set(PDFName.of('OCProperties'), context.obj({ D: { OFF: [{ Type: 'OCG' }] } })),
    ],
    [
      'content that expands beyond the limit',
      ({ page, context }) =>
        page.node.addContentStream(
          context.register(
            context.stream(deflateSync(Buffer.alloc(17 * 1024 * 1024)), { Filter: 'FlateDecode' }),
          ),
        ),
    ],
  ])('refuses to copy a PDF with %s', async (_name, edit) => {
    await expect(importPdf(await createPdf(edit), checkpoint)).rejects.toMatchObject({
      failure: 'unsupported',
    });
  });
});

describe('hidden data', () => {
  test('drops scripts, attachments, links and comments', async () => {
    const bytes = await createPdf(async (source) => {
      source.pdf.setAuthor('SECRET');
      source.pdf.addJavaScript('SECRET', 'SECRET');
      await source.pdf.attach(new Uint8Array(1), 'SECRET');
      addAnnotation(source, { Subtype: 'Link', A: { S: 'URI', URI: PDFString.of('SECRET') } });
      addAnnotation(source, { Subtype: 'Text', Contents: PDFString.of('SECRET') });
    });

    expect((await copyPdf(bytes)).rawText).not.toMatch(/SECRET|JavaScript|EmbeddedFile|Annot/);
  });

  test('drops metadata within the page resources', async () => {
    const bytes = await createPdf(({ page, context }) => {
      const metadataRef = context.register(context.stream('SECRET'));
      const form = context.stream('', {
        Subtype: 'Form',
        BBox: [0, 0, 1, 1],
        Metadata: metadataRef,
        PieceInfo: { App: metadataRef },
        AF: [metadataRef],
      });
      page.node.setXObject(PDFName.of('Form'), context.register(form));
      page.node
        .Resources()
        .set(PDFName.of('Properties'), context.obj({ Tag: { Author: PDFString.of('SECRET') } }));
    });

    expect((await copyPdf(bytes)).rawText).not.toContain('SECRET');
  });

  test.each([
    [['DCTDecode'], (bytes) => bytes],
    [['FlateDecode', 'DCTDecode'], (bytes) => deflateSync(bytes, { level: 0 })],
  ])('drops the EXIF data of an image with filters %j', async (filters, encode) => {
    const bytes = await createPdf(({ page, context }) => {
      const entries = {
        Subtype: 'Image',
        Width: 800,
        Height: 600,
        BitsPerComponent: 8,
        ColorSpace: 'DeviceRGB',
        Filter: filters,
      };
      page.node.setXObject(
        PDFName.of('Photo'),
        context.register(
          context.stream(encode(readSample('photo-exif-rotated.jpg').bytes), entries),
        ),
      );
      page.node.addContentStream(context.register(context.stream('/Photo Do')));
    });

    const { rawText, pages } = await copyPdf(bytes);

    expect(rawText).not.toContain('Exif');
    expect(pages[0].images).toEqual([{ width: 800, height: 600 }]);
  });
});

describe('damage', () => {
  test('reports a page whose content stream is missing', async () => {
    const bytes = await createPdf(({ page, context }) =>
      page.node.addContentStream(context.nextRef()),
    );

    await expect(importPdf(bytes, checkpoint)).rejects.toMatchObject({ failure: 'damaged' });
  });

  test('reports a content stream that does not decompress', async () => {
    const bytes = await createPdf(({ page, context }) =>
      page.node.addContentStream(
        context.register(context.stream('garbage', { Filter: 'FlateDecode' })),
      ),
    );

    await expect(importPdf(bytes, checkpoint)).rejects.toMatchObject({ failure: 'damaged' });
  });

  test('imports a PDF with any altered bytes or rejects with PdfImportError', async () => {
    const original = readSample('notice-filled-form.pdf').bytes;
    const changes = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(changes, async (byteChanges) => {
        const bytes = original.slice();
        for (const [offset, value] of byteChanges) bytes[offset] = value;
        const result = await importPdf(bytes, checkpoint).catch((error) => error);
        expect(result instanceof PdfImportError || result.graphics.length === 1).toBe(true);
      }),
      { seed: 5, numRuns: 60 },
    );
  });
});
