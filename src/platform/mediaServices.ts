export interface PickedFile {
  /** A temporary plaintext copy that the caller deletes. */
  uri: string;
  name: string | null;
  /** Null for a file that is not a video, and when the picker does not know the duration. */
  durationSec: number | null;
}

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' | 'permission_denied' | 'camera_unavailable' };

/** Each picker rejects on a device error that `PickResult` does not name. */
export interface MediaPicker {
  takePhoto(): Promise<PickResult>;
  choosePhotosOrVideos(): Promise<PickResult>;
  choosePdfs(): Promise<PickResult>;
  /**
   * Picks one file of any type. On Android the URI is the tenant's original, so never delete it:
   * `listTemporaryFiles` lists the copy that iOS makes.
   */
  chooseBackupFile(): Promise<PickResult>;
  /** Lists the URIs of the files that the pickers left on disk. */
  listTemporaryFiles(): string[];
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  /** Maps the upright source size to the output size, both in pixels. */
  getOutputSize: (sourceSize: ImageSize) => ImageSize;
  /** From 0 to 1. */
  quality: number;
}

/** An upright JPEG without metadata. */
export interface JpegImage extends ImageSize {
  bytes: Uint8Array;
}

/** Both methods delete the file that the device writes, and reject on an undecodable source. */
export interface ImageProcessor {
  renderJpeg(imageUri: string, options: JpegOptions): Promise<JpegImage>;
  /** Resolves to null when the device produces no frame. */
  renderVideoStill(videoUri: string, options: JpegOptions): Promise<JpegImage | null>;
  /** Lists the URIs of output that an interrupted call left on disk. */
  listTemporaryFiles(): string[];
}

export interface Sharing {
  /** True on Android, where the recipient may read the file after `shareFile` resolves. */
  readonly needsGracePeriod: boolean;
  /** Resolves when the share sheet closes, also on cancel. Rejects while another is open. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Lists the URIs of the copies that the share sheet staged. */
  listTemporaryFiles(): string[];
}
