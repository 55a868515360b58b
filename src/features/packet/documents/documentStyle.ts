import { getI18n } from '@/i18n/getI18n';

import type { TableStyle } from '../pdf/addTable';
import { fonts } from '../pdf/DocumentFont';
import { type Page, PAGE_HEIGHT } from '../pdf/Page';
import { CONTENT_RIGHT, MARGIN } from '../pdf/PageFlow';
import type { TextStyle } from '../pdf/textLayout';

/** Documents are in English in every app language, so their own sentences are not in a catalog. */
export const english = getI18n('en');

/** Dark enough to survive a photocopy. */
const SECONDARY_GRAY = 0.25;
const FOOTER_TOP = PAGE_HEIGHT - 42;

export const textStyles = {
  coverTitle: { font: fonts.bold, size: 30, lineHeight: 38 },
  title: { font: fonts.bold, size: 19, lineHeight: 26 },
  lead: { font: fonts.regular, size: 14, lineHeight: 21 },
  heading: { font: fonts.bold, size: 12, lineHeight: 16 },
  body: { font: fonts.regular, size: 11.5, lineHeight: 16.5 },
  bodyBold: { font: fonts.bold, size: 11.5, lineHeight: 16.5 },
  small: { font: fonts.regular, size: 9.5, lineHeight: 12.5 },
  smallBold: { font: fonts.bold, size: 9.5, lineHeight: 12.5 },
  caption: { font: fonts.regular, size: 9.5, lineHeight: 13, gray: SECONDARY_GRAY },
} satisfies Record<string, TextStyle>;

export const tableStyles = {
  regular: { cell: textStyles.body, heading: textStyles.smallBold, rowPadding: 5 },
  compact: { cell: textStyles.small, heading: textStyles.smallBold, rowPadding: 2.5 },
} satisfies Record<string, TableStyle>;

/** `label` holds only text that the app wrote. */
export function drawFooter(page: Page, label: string, pageNumber: number, pageCount: number): void {
  page.drawText(label, textStyles.caption, MARGIN, FOOTER_TOP);
  const pageLabel = `Page ${pageNumber} of ${pageCount}`;
  page.drawText(pageLabel, textStyles.smallBold, CONTENT_RIGHT, FOOTER_TOP, 'right');
}

export function formatEventDate(eventDate: string | null): string {
  return eventDate === null ? 'No date' : english.format.date(eventDate);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
