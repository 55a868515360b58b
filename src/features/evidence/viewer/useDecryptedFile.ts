import { useEffect, useEffectEvent, useState } from 'react';

import { createDecryptedCopy } from '@/data/evidence/decryptedCopy';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { readFileWith } from '@/data/evidence/inspectFile';
import { type PdfCondition, readPdfCondition } from '@/data/evidence/pdfCondition';
import { useStorage } from '@/data/startup/storageContext';
import { useServices } from '@/platform/useServices';
import { UnreadableFileError } from '@/storage/EncryptedFileStore';
import { NotEnoughSpaceError } from '@/storage/freeSpace';
import { runCleanup } from '@/storage/runCleanup';
import { deleteTemporaryFile } from '@/storage/temporaryFiles';

export type DecryptionFailure = 'unreadable' | 'not_enough_space' | 'device_error';

export type DecryptedFile =
  | { status: 'loading'; fraction: number }
  | { status: 'ready'; uri: string; pdfCondition: PdfCondition | null }
  | { status: 'failed'; failure: DecryptionFailure };

const LOADING: DecryptedFile = { status: 'loading', fraction: 0 };

function getFailure(error: unknown): DecryptionFailure {
  if (error instanceof UnreadableFileError) return 'unreadable';
  return error instanceof NotEnoughSpaceError ? 'not_enough_space' : 'device_error';
}

/** Keeps a plaintext copy of the item's file for as long as the caller is mounted. */
export function useDecryptedFile(item: EvidenceItem) {
  const services = useServices();
  const { files } = useStorage();
  const [file, setFile] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(0);

  // An edit replaces `item` but not its file, so it must not decrypt again.
  const decryptFile = useEffectEvent(async (signal: AbortSignal): Promise<DecryptedFile> => {
    const onProgress = (fraction: number) => setFile({ status: 'loading', fraction });
    const { uri } = await createDecryptedCopy(services, files, item, { signal, onProgress });
    const deleteCopy = () => void runCleanup(() => deleteTemporaryFile(services, uri));
    if (signal.aborted) deleteCopy();
    else signal.addEventListener('abort', deleteCopy);
    const pdfCondition =
      item.kind === 'pdf' ? await readFileWith(services.fileSystem, uri, readPdfCondition) : null;
    return { status: 'ready', uri, pdfCondition };
  });

  useEffect(() => {
    const controller = new AbortController();
    void decryptFile(controller.signal)
      .catch((error: unknown): DecryptedFile => ({ status: 'failed', failure: getFailure(error) }))
      .then((result) => {
        if (!controller.signal.aborted) setFile(result);
      });
    return () => controller.abort();
  }, [item.encryptedPath, attemptCount]);

  function retry() {
    setFile(LOADING);
    setAttemptCount(attemptCount + 1);
  }

  return { file, retry };
}
