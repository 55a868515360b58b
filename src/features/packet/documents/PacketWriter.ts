import { runCleanup } from '@/storage/runCleanup';
import { createTemporaryFile, deleteTemporaryFile } from '@/storage/temporaryFiles';

import type { DocumentContext, Volume } from '../documentTypes';
import type { Checkpoint } from '../pdf/Checkpoint';
import { DocumentWriter, type FinalPage, type WrittenPage } from '../pdf/DocumentWriter';
import { drawFooter } from './documentStyle';
import type { Exhibit } from './Exhibit';
import { type CoverDetails, createCover, createIndex, type IndexEntry } from './frontMatter';

/** Bounds what the phone's PDF viewer and print service have to open. */
export const MAX_VOLUME_BYTES = 20 * 1024 * 1024;
/** Upper estimates: the cover and fonts of a volume, and a page of text with its index row. */
const VOLUME_OVERHEAD_BYTES = 256 * 1024;
const PAGE_OVERHEAD_BYTES = 32 * 1024;

interface OpenVolume {
  writer: DocumentWriter;
  estimatedBytes: number;
  exhibits: (IndexEntry & { pages: WrittenPage[] })[];
}

/** Distributes exhibits over volumes. Only the current exhibit's media is in memory. */
export class PacketWriter {
  /** The characters that the covers could not print. */
  readonly missingCharacters = new Set<string>();
  private readonly volumes: OpenVolume[] = [];
  private readonly uris: string[] = [];

  constructor(
    private readonly services: DocumentContext['services'],
    private readonly checkpoint: Checkpoint,
  ) {}

  /** An exhibit is never split, so one above the limit gets a volume of its own. */
  async addExhibit({ heading, flow, mediaBytes }: Exhibit): Promise<void> {
    const exhibitBytes = mediaBytes + flow.pages.length * PAGE_OVERHEAD_BYTES;
    const lastVolume = this.volumes.at(-1);
    const hasRoom = lastVolume && lastVolume.estimatedBytes + exhibitBytes <= MAX_VOLUME_BYTES;
    const volume = hasRoom ? lastVolume : this.openVolume();
    volume.estimatedBytes += exhibitBytes;
    const pages = await volume.writer.writePages(flow.pages);
    volume.exhibits.push({ heading, pages, pageCount: pages.length });
  }

  /** Gives each volume its own cover, index and page numbers. */
  async finish(details: CoverDetails): Promise<Volume[]> {
    const finishedVolumes: Volume[] = [];
    for (const [index, volume] of this.volumes.entries()) {
      const label =
        this.volumes.length > 1 ? `Volume ${index + 1} of ${this.volumes.length}` : null;
      finishedVolumes.push(await this.finishVolume(volume, details, label));
    }
    return finishedVolumes;
  }

  async deleteFiles(): Promise<void> {
    for (const { writer } of this.volumes) await runCleanup(() => writer.close());
    for (const uri of this.uris) await runCleanup(() => deleteTemporaryFile(this.services, uri));
  }

  private openVolume(): OpenVolume {
    const uri = createTemporaryFile(this.services, 'packet', 'pdf');
    this.uris.push(uri);
    const writer = new DocumentWriter(this.services.fileSystem, uri, this.checkpoint);
    const volume = { writer, estimatedBytes: VOLUME_OVERHEAD_BYTES, exhibits: [] };
    this.volumes.push(volume);
    return volume;
  }

  private async finishVolume(
    { writer, exhibits }: OpenVolume,
    details: CoverDetails,
    volumeLabel: string | null,
  ): Promise<Volume> {
    const cover = createCover(details, exhibits, volumeLabel);
    for (const character of cover.missingCharacters) this.missingCharacters.add(character);
    const index = createIndex(exhibits, cover.pages.length);
    const frontPages = await writer.writePages([...cover.pages, ...index.pages]);

    function addFooter(page: WrittenPage, exhibitLabel?: string): FinalPage {
      const label = ['Prepared by the tenant', volumeLabel, exhibitLabel]
        .filter(Boolean)
        .join('  ·  ');
      return { ...page, drawFooter: (footer, ...numbers) => drawFooter(footer, label, ...numbers) };
    }
    const exhibitPages = exhibits.flatMap(({ heading, pages }) =>
      pages.map((page, pageIndex) => {
        const part = pages.length > 1 ? `, part ${pageIndex + 1} of ${pages.length}` : '';
        return addFooter(page, `Exhibit ${heading.number}${part}`);
      }),
    );
    const pages = [...frontPages.map((page) => addFooter(page)), ...exhibitPages];
    await writer.finish(pages);
    return { uri: writer.uri, pageCount: pages.length };
  }
}
