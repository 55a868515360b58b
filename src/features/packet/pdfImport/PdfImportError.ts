/** `unsupported` is a valid PDF that a copy would not show as a viewer does. */
export type PdfImportFailure = 'password' | 'damaged' | 'unsupported';

export class PdfImportError extends Error {
  override readonly name = 'PdfImportError';

  constructor(
    readonly failure: PdfImportFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
