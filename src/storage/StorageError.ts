export type StorageFailure =
  'keystore_unavailable' | 'database_key_missing' | 'encryption_unavailable' | 'open_failed';

/** The storage did not open, and nothing in it was overwritten. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly failure: StorageFailure,
    options?: ErrorOptions,
  ) {
    super(`Opening the storage failed with ${failure}`, options);
  }
}
