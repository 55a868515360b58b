import type * as Generators from './documents';

/** Evaluates pdf-lib and the fonts on the first call. */
export function loadGenerators(): typeof Generators {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import runs at launch, and Jest does not support import().
  return require('./documents') as typeof Generators;
}
