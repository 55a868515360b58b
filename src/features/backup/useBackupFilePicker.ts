import { useCallback, useEffect, useRef } from 'react';

import type { PickedFile } from '@/platform/mediaServices';
import { useServices } from '@/platform/useServices';
import { runCleanups } from '@/storage/runCleanup';

/**
 * Returns a function that opens the file picker and resolves to null on cancel. The copy that iOS
 * makes is deleted at the next pick and on unmount. On Android the URI is the tenant's original.
 */
export function useBackupFilePicker(): () => Promise<PickedFile | null> {
  const { fileSystem, mediaPicker } = useServices();
  const copyUrisRef = useRef<string[]>([]);

  const deleteCopies = useCallback(
    () => runCleanups(copyUrisRef.current.splice(0).map((uri) => () => fileSystem.delete(uri))),
    [fileSystem],
  );
  useEffect(() => () => void deleteCopies(), [deleteCopies]);

  return async () => {
    await deleteCopies();
    // These may include a camera photo that is not saved yet.
    const earlierUris = mediaPicker.listTemporaryFiles();
    const result = await mediaPicker.chooseBackupFile();
    copyUrisRef.current = mediaPicker
      .listTemporaryFiles()
      .filter((uri) => !earlierUris.includes(uri));
    return result.status === 'picked' ? (result.files[0] ?? null) : null;
  };
}
