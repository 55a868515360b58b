import { CONTENT_WIDTH, MARGIN, type PageFlow } from './PageFlow';
import { collapseWhitespace, type TextStyle } from './textLayout';

const COLUMN_GAP = 10;
const ROW_RULE_GRAY = 0.7;

export interface Column {
  heading?: string;
  /** Includes the gap to the next column. Columns without a width share the remainder. */
  width?: number;
  align?: 'right';
  style?: TextStyle;
}

export interface TableStyle {
  cell: TextStyle;
  heading: TextStyle;
  /** Above and below the text of each row. */
  rowPadding: number;
}

function layOutColumns(columns: Column[]) {
  const fixedWidth = columns.reduce((total, { width = 0 }) => total + width, 0);
  const flexibleCount = columns.filter(({ width }) => width === undefined).length;
  let nextLeft = MARGIN;
  return columns.map((column, index) => {
    const left = nextLeft;
    const width = column.width ?? (CONTENT_WIDTH - fixedWidth) / flexibleCount;
    nextLeft += width;
    return { ...column, left, textWidth: width - (index < columns.length - 1 ? COLUMN_GAP : 0) };
  });
}

/** Adds rows that wrap and never split. Column headings repeat on every page. */
export function addTable(flow: PageFlow, columns: Column[], rows: string[][], style: TableStyle) {
  const columnLayouts = layOutColumns(columns);
  const hasHeadings = columns.some(({ heading }) => heading !== undefined);

  function layOutRow(texts: (string | undefined)[], rowStyle?: TextStyle) {
    const cells = columnLayouts.map((column, index) => {
      const textStyle = rowStyle ?? column.style ?? style.cell;
      const lines = flow.splitLines(
        collapseWhitespace(texts[index] ?? ''),
        textStyle,
        column.textWidth,
      );
      return { column, textStyle, lines };
    });
    const textHeights = cells.map(({ lines, textStyle }) => lines.length * textStyle.lineHeight);
    return { cells, height: Math.max(...textHeights) + 2 * style.rowPadding };
  }

  function addRow({ cells, height }: ReturnType<typeof layOutRow>) {
    for (const { column, textStyle, lines } of cells) {
      const x = column.align === 'right' ? column.left + column.textWidth : column.left;
      lines.forEach((line, index) => {
        const top = flow.top + style.rowPadding + index * textStyle.lineHeight;
        flow.page.drawText(line, textStyle, x, top, column.align);
      });
    }
    flow.addSpace(height);
  }

  const headingRow = layOutRow(
    columns.map(({ heading }) => heading),
    style.heading,
  );
  rows.forEach((texts, index) => {
    const row = layOutRow(texts);
    const previousPage = flow.page;
    flow.ensureHeight(row.height + (hasHeadings && index === 0 ? headingRow.height : 0));
    if (hasHeadings && (index === 0 || flow.page !== previousPage)) {
      addRow(headingRow);
      flow.addRule(0.75, 0);
    }
    addRow(row);
    flow.addRule(0.4, ROW_RULE_GRAY);
  });
}
