export type BackupProblem =
  'not_a_backup' | 'newer_version' | 'wrong_code' | 'damaged' | 'invalid_size';

/** The file cannot be restored, for the reason in `problem`. */
export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly problem: BackupProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
