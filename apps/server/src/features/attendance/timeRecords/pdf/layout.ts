import { colors, type Column } from '../../../portal/pdf/drawing';
import { BOLD_FONT, REGULAR_FONT } from '../../../portal/pdf/fonts';

/** Letter, in landscape. */
export const PAGE_SIZE: [number, number] = [792, 612];
const MARGIN = 36;
export const PAGE_TOP = 30;
export const PAGE_BOTTOM = PAGE_SIZE[1] - 40;
export const body: Column = { x: MARGIN, width: PAGE_SIZE[0] - 2 * MARGIN };

const FONT_SIZE = 7.5;
const LINE_HEIGHT = 9;

const smallTextStyles = {
  regular: { font: REGULAR_FONT, color: colors.text },
  bold: { font: BOLD_FONT, color: colors.text },
  secondary: { font: REGULAR_FONT, color: colors.secondaryText },
};

export interface Cell extends Column {
  /** An array has lines that are known to fit. */
  value: string | string[];
  align?: 'left' | 'right';
}

/** Cells side by side. They share a style, because setting one for each cell is slow. */
export interface TextRow {
  style: keyof typeof smallTextStyles;
  cells: Cell[];
}

export interface MeasuredText {
  height: number;
  draw(top: number): void;
}

/** In the document's current font. */
function measureCell(document: PDFKit.PDFDocument, cell: Cell): MeasuredText {
  const { x, width, align, value } = cell;
  if (Array.isArray(value)) {
    const lines = value.map((line) => measureCell(document, { ...cell, value: line }));
    return {
      height: lines.length * LINE_HEIGHT,
      draw: (top) => lines.forEach((line, index) => line.draw(top + index * LINE_HEIGHT)),
    };
  }

  const text = value.replace(/\s+/g, ' ');
  const spareWidth = width - document.widthOfString(text);
  // Most cells have one line, and need none of pdfkit's line breaking, which is slow.
  if (spareWidth >= 0) {
    const left = align === 'right' ? x + spareWidth : x;
    return {
      height: LINE_HEIGHT,
      draw: (top) => document.text(text, left, top, { lineBreak: false }),
    };
  }
  const options = { width, align, lineGap: LINE_HEIGHT - document.currentLineHeight(true) };
  return {
    height: document.heightOfString(text, options),
    draw: (top) => document.text(text, x, top, options),
  };
}

/** Drawing it leaves `document.y` below the row. */
export function measureRow(document: PDFKit.PDFDocument, row: TextRow, padding = 0): MeasuredText {
  const { font, color } = smallTextStyles[row.style];
  document.font(font, FONT_SIZE);
  const cells = row.cells.map((cell) => measureCell(document, cell));
  const height = Math.max(...cells.map((cell) => cell.height)) + 2 * padding;

  return {
    height,
    draw(top) {
      document.font(font, FONT_SIZE).fillColor(color);
      for (const cell of cells) cell.draw(top + padding);
      document.y = top + height;
    },
  };
}

/** Across the page's width. Leaves `document.y` below the text. */
export function drawSmallText(
  document: PDFKit.PDFDocument,
  { style, ...text }: Pick<TextRow, 'style'> & Pick<Cell, 'value' | 'align'>,
  top: number,
): void {
  measureRow(document, { style, cells: [{ ...body, ...text }] }).draw(top);
}
