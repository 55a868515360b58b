import { type PDFDict, PDFName, type PDFRef, PDFString } from '@cantoo/pdf-lib';

import type { FileSystem } from '@/platform/storageServices';
import { encodeUtf8 } from '@/storage/bytes';

import type { Checkpoint } from './Checkpoint';
import { createObjectCopier } from './createObjectCopier';
import { fonts } from './DocumentFont';
import { Page, PAGE_HEIGHT, PAGE_WIDTH } from './Page';
import { PdfFileWriter } from './PdfFileWriter';

/** A page whose body is in the file, and whose position in the document is still open. */
export interface WrittenPage {
  bodyRef: PDFRef;
  xObjects: PDFDict;
}

export interface FinalPage extends WrittenPage {
  drawFooter: (page: Page, pageNumber: number, pageCount: number) => void;
}

/** Writes page bodies as they are laid out, and orders and numbers the pages at the end. */
export class DocumentWriter {
  private readonly file: PdfFileWriter;

  constructor(
    fileSystem: FileSystem,
    readonly uri: string,
    private readonly checkpoint: Checkpoint,
  ) {
    this.file = new PdfFileWriter(fileSystem, uri, checkpoint);
  }

  async writePages(pages: Page[]): Promise<WrittenPage[]> {
    const { context } = this.file;
    const registerCopy = createObjectCopier(context);
    const writtenPages: WrittenPage[] = [];
    for (const page of pages) {
      const xObjects = context.obj({});
      for (const [name, stream] of page.xObjects) {
        xObjects.set(PDFName.of(name), registerCopy(stream));
      }
      writtenPages.push({ bodyRef: this.registerContent(page), xObjects });
      await this.file.flush();
    }
    return writtenPages;
  }

  async finish(pages: FinalPage[]): Promise<void> {
    const { context } = this.file;
    const fontRefs = Object.values(fonts).map((font) => [font.name, font.embed(context)] as const);
    const fontsRef = context.register(context.obj(Object.fromEntries(fontRefs)));
    const pageTreeRef = context.nextRef();

    const pageRefs: PDFRef[] = [];
    for (const { bodyRef, xObjects, drawFooter } of pages) {
      const footer = new Page();
      drawFooter(footer, pageRefs.length + 1, pages.length);
      const pageDictionary = context.obj({
        Type: 'Page',
        Parent: pageTreeRef,
        MediaBox: [0, 0, PAGE_WIDTH, PAGE_HEIGHT],
        Resources: { Font: fontsRef, XObject: xObjects },
        Contents: [bodyRef, this.registerContent(footer)],
      });
      pageRefs.push(context.register(pageDictionary));
      await this.checkpoint();
    }

    context.assign(
      pageTreeRef,
      context.obj({ Type: 'Pages', Kids: pageRefs, Count: pages.length }),
    );
    const catalog = context.obj({
      Type: 'Catalog',
      Pages: pageTreeRef,
      Lang: PDFString.of('en-US'),
    });
    await this.file.finish(context.register(catalog));
  }

  close(): void {
    this.file.close();
  }

  private registerContent({ operators }: Page): PDFRef {
    const { context } = this.file;
    return context.register(context.stream(encodeUtf8(`${operators.join('\n')}\n`)));
  }
}
