import type { TFunction } from 'i18next';
import { string } from 'yup';

import { parseAmount } from './amount';

export const MAX_NOTE_LENGTH = 5000;

/** Counts code points, so that an emoji or an accented letter is one character. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

function createTrimmedSchema(requiredMessage: string | undefined) {
  const schema = string().trim().defined();
  return requiredMessage === undefined ? schema : schema.required(requiredMessage);
}

/** A trimmed text field. Without `requiredMessage` it may be empty. */
export function createTextSchema(t: TFunction, maxLength: number, requiredMessage?: string) {
  return createTrimmedSchema(requiredMessage).test((text, context) => {
    const length = countCharacters(text);
    return (
      length <= maxLength ||
      context.createError({ message: t('common.tooLong', { maxLength, length }) })
    );
  });
}

/** An amount field, which keeps its text. Without `requiredMessage` it may be empty. */
export function createAmountSchema(t: TFunction, requiredMessage?: string) {
  return createTrimmedSchema(requiredMessage).test((text, context) => {
    if (text === '') return true;
    const { error } = parseAmount(text);
    return (
      error === undefined || context.createError({ message: t(`common.amountErrors.${error}`) })
    );
  });
}

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}
