import type { MediaPicker, PickedFile, PickResult } from '@/platform/mediaServices';

import type { FakeFileSystem } from './FakeFileSystem';
import type { FakePlatform } from './FakePlatform';

const ANDROID_FILE_PREFIX = 'rn_image_picker_lib_temp_';

export type PickerKind = 'camera' | 'library' | 'pdf' | 'backup';

export interface SourceFile {
  name: string | null;
  bytes: Uint8Array;
  durationSec?: number | null;
}

/** Resolves to an empty list on cancel. */
export type ChooseFiles = (kind: PickerKind) => Promise<SourceFile[]>;

type QueuedResult = SourceFile[] | Exclude<PickResult['status'], 'picked'> | Error;

export class FakeMediaPicker implements MediaPicker {
  readonly openedPickers: PickerKind[] = [];

  private readonly queuedResults: QueuedResult[] = [];
  private copyCount = 0;

  constructor(
    private readonly platform: FakePlatform,
    private readonly fileSystem: FakeFileSystem,
    private readonly chooseFiles?: ChooseFiles,
  ) {}

  /** Queues the result of the next picker. An `Error` makes that picker reject. */
  enqueue(result: QueuedResult): void {
    this.queuedResults.push(result);
  }

  takePhoto(): Promise<PickResult> {
    return this.pick('camera', (file) => this.writeImagePickerCopy(file));
  }

  choosePhotosOrVideos(): Promise<PickResult> {
    return this.pick('library', (file) => {
      if (this.platform === 'android') {
        this.writeImagePickerCopy(file);
        if (file.durationSec !== undefined) this.writeImagePickerCopy(file);
      }
      return this.writeImagePickerCopy(file);
    });
  }

  choosePdfs(): Promise<PickResult> {
    return this.pick('pdf', (file) => {
      if (this.platform === 'ios') this.writeCopy(this.getInboxDirectory(), file);
      return this.writeCopy(this.getDocumentPickerDirectory(), file);
    });
  }

  /** Android returns the original's content URI. iOS always makes a copy. */
  chooseBackupFile(): Promise<PickResult> {
    return this.pick('backup', (file) => {
      if (this.platform === 'ios') return this.writeCopy(this.getInboxDirectory(), file);
      return this.writeCopy('content://documents/tree/Backups/', file);
    });
  }

  listTemporaryFiles(): string[] {
    const { fileSystem } = this;
    const namePrefix = this.platform === 'android' ? ANDROID_FILE_PREFIX : '';
    return [fileSystem.pickerDirectory + namePrefix, this.getDocumentPickerDirectory()]
      .flatMap((uriPrefix) => fileSystem.listFiles(uriPrefix))
      .map(({ uri }) => uri);
  }

  /**
   * Writes a file as the image picker does and returns its URI. Before a launch, this simulates a
   * capture whose result was lost with the process. On a full disk, Android truncates the copy.
   */
  writeImagePickerCopy(file: SourceFile): string {
    const { pickerDirectory, availableBytes } = this.fileSystem;
    if (this.platform === 'ios') return this.writeCopy(pickerDirectory, file);
    const bytes = file.bytes.subarray(0, availableBytes ?? file.bytes.length);
    return this.writeCopy(pickerDirectory + ANDROID_FILE_PREFIX, { ...file, bytes });
  }

  private async pick(
    kind: PickerKind,
    copyFile: (file: SourceFile) => string,
  ): Promise<PickResult> {
    this.openedPickers.push(kind);
    const result = this.queuedResults.shift() ?? (await this.chooseFiles?.(kind)) ?? 'cancelled';
    if (result instanceof Error) throw result;
    if (typeof result === 'string') return { status: result };
    if (result.length === 0) return { status: 'cancelled' };
    const files = result.map<PickedFile>((file) => ({
      uri: copyFile(file),
      name: kind === 'camera' ? null : file.name,
      durationSec: file.durationSec ?? null,
    }));
    return { status: 'picked', files };
  }

  private writeCopy(uriPrefix: string, file: SourceFile): string {
    this.copyCount += 1;
    const extension = /\.\w+$/.exec(file.name ?? '')?.[0] ?? '.jpg';
    const uri = `${uriPrefix}${this.copyCount}${extension}`;
    this.fileSystem.writeFile(uri, file.bytes);
    return uri;
  }

  private getInboxDirectory(): string {
    return `${this.fileSystem.pickerDirectory}Inbox/`;
  }

  private getDocumentPickerDirectory(): string {
    return `${this.fileSystem.cacheDirectory}DocumentPicker/`;
  }
}
