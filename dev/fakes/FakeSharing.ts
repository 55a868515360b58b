import type { Sharing } from '@/platform/mediaServices';

import { type FakeFile, type FakeFileSystem, getFileName } from './FakeFileSystem';
import type { FakePlatform } from './FakePlatform';

export interface SharedFile extends FakeFile {
  name: string;
  mimeType: string;
}

/** The share sheet stays open until the returned promise settles. */
export type ShareListener = (file: SharedFile) => void | Promise<void>;

export class FakeSharing implements Sharing {
  readonly needsGracePeriod: boolean;
  readonly sharedFiles: SharedFile[] = [];
  /** Where iOS stages a link to the shared file. */
  readonly stagingDirectory: string;

  private isSheetOpen = false;

  constructor(
    platform: FakePlatform,
    private readonly fileSystem: FakeFileSystem,
    public onShare?: ShareListener,
  ) {
    this.needsGracePeriod = platform === 'android';
    this.stagingDirectory = `${fileSystem.cacheDirectory}expo-sharing-tmp/`;
  }

  async shareFile(uri: string, mimeType: string): Promise<void> {
    if (this.isSheetOpen) throw new Error('Another share request is being processed');
    const bytes = this.fileSystem.readFile(uri).slice();
    const file = { uri, name: getFileName(uri), mimeType, bytes };
    this.sharedFiles.push(file);
    this.isSheetOpen = true;
    try {
      await this.onShare?.(file);
    } finally {
      this.isSheetOpen = false;
    }
  }

  listTemporaryFiles(): string[] {
    return this.fileSystem.listDirectory(this.stagingDirectory).map(({ uri }) => uri);
  }
}
