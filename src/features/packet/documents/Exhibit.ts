import { CONTENT_RIGHT, CONTENT_WIDTH, MARGIN, PageFlow } from '../pdf/PageFlow';
import { collapseWhitespace } from '../pdf/textLayout';
import { textStyles } from './documentStyle';

const LABEL_STYLE = { ...textStyles.title, size: 15, lineHeight: 29 };
const LABEL_PADDING = 11;
const LABEL_GAP = 16;
const HEADER_GAP = 9;

/** What the index lists. */
export interface ExhibitHeading {
  number: number;
  title: string;
  kindLabel: string;
  dateLabel: string;
}

export interface Exhibit {
  heading: ExhibitHeading;
  flow: PageFlow;
  /** The size of the images and imported pages that `flow` draws. */
  mediaBytes: number;
}

function addHeader(flow: PageFlow, { number, title, kindLabel, dateLabel }: ExhibitHeading): void {
  const { page, top } = flow;
  const label = `Exhibit ${number}`;
  const labelWidth = LABEL_STYLE.font.measureText(label, LABEL_STYLE.size) + 2 * LABEL_PADDING;
  const left = CONTENT_RIGHT - labelWidth;
  page.strokeRectangle({ left, top, width: labelWidth, height: LABEL_STYLE.lineHeight }, 1.25, 0);
  page.drawText(label, LABEL_STYLE, left + LABEL_PADDING, top);

  const titleWidth = CONTENT_WIDTH - labelWidth - LABEL_GAP;
  for (const line of flow.splitLines(collapseWhitespace(title), textStyles.heading, titleWidth)) {
    page.drawText(line, textStyles.heading, MARGIN, flow.top);
    flow.addSpace(textStyles.heading.lineHeight);
  }
  page.drawText(`${kindLabel}  ·  ${dateLabel}`, textStyles.caption, MARGIN, flow.top);
  flow.addSpace(textStyles.caption.lineHeight + HEADER_GAP);
}

/** Returns an empty exhibit whose every page starts with its label and title. */
export function createExhibit(heading: ExhibitHeading): Exhibit {
  return { heading, flow: new PageFlow((flow) => addHeader(flow, heading)), mediaBytes: 0 };
}
