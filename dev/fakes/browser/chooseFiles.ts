import type { PickerKind, SourceFile } from '../FakeMediaPicker';
import { loadVideo } from './loadVideo';

const INPUT_ATTRIBUTES: Record<PickerKind, { accept: string; multiple: boolean }> = {
  camera: { accept: 'image/*', multiple: false },
  library: { accept: 'image/*,video/*', multiple: true },
  pdf: { accept: 'application/pdf', multiple: true },
  backup: { accept: '', multiple: false },
};

async function readSourceFile(file: File): Promise<SourceFile> {
  const sourceFile = { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  if (!file.type.startsWith('video/')) return sourceFile;
  // A phone's picker also returns an undecodable video, without a duration.
  const durationSec = await loadVideo(file, (video) => video.duration).catch(() => null);
  return { ...sourceFile, durationSec };
}

/** Opens the browser's file chooser. */
export async function chooseFiles(kind: PickerKind): Promise<SourceFile[]> {
  const input = Object.assign(document.createElement('input'), INPUT_ATTRIBUTES[kind]);
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], readSourceFile));
}
