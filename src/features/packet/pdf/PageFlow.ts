import { Page, PAGE_HEIGHT, PAGE_WIDTH } from './Page';
import { normalizeText, type TextStyle, wrapText } from './textLayout';

export const MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_RIGHT = MARGIN + CONTENT_WIDTH;
const CONTENT_TOP = 32;
/** The footer lies below this line. */
export const CONTENT_BOTTOM = PAGE_HEIGHT - 50;

/** Lays content out from top to bottom and starts a page whenever the current one is full. */
export class PageFlow {
  page = new Page();
  readonly pages = [this.page];
  /** The distance of the next content from the top edge of `page`. */
  top = CONTENT_TOP;
  /** The characters that were printed as `MISSING_CHARACTER_MARK`. */
  readonly missingCharacters = new Set<string>();

  /** `addHeader` runs at the start of every page. */
  constructor(private readonly addHeader?: (flow: PageFlow) => void) {
    addHeader?.(this);
  }

  get remainingHeight(): number {
    return CONTENT_BOTTOM - this.top;
  }

  startPage(): void {
    this.page = new Page();
    this.pages.push(this.page);
    this.top = CONTENT_TOP;
    this.addHeader?.(this);
  }

  /** Starts a page unless `height` fits on the current one. */
  ensureHeight(height: number): void {
    if (height > this.remainingHeight) this.startPage();
  }

  addSpace(height: number): void {
    this.top += height;
  }

  addRule(thickness: number, gray: number): void {
    const { top } = this;
    this.page.fillRectangle({ left: MARGIN, top, width: CONTENT_WIDTH, height: thickness }, gray);
    this.top += thickness;
  }

  splitLines(text: string, style: TextStyle, width = CONTENT_WIDTH): string[] {
    return wrapText(normalizeText(text, this.missingCharacters), style, width);
  }

  addText(text: string, style: TextStyle, width = CONTENT_WIDTH): void {
    for (const line of this.splitLines(text, style, width)) {
      this.ensureHeight(style.lineHeight);
      this.page.drawText(line, style, MARGIN, this.top);
      this.top += style.lineHeight;
    }
  }
}
