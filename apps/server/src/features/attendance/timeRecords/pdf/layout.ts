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

export interface SmallText extends Column {
  value: string;
  style: keyof typeof smallTextStyles;
  align?: 'left' | 'right';
}

export interface MeasuredText {
  height: number;
  /** Leaves `document.y` below the text. */
  draw(top: number): void;
}

export function measureSmallText(document: PDFKit.PDFDocument, text: SmallText): MeasuredText {
  const { font, color } = smallTextStyles[text.style];
  const { x, width, align } = text;
  const value = text.value.replace(/\s+/g, ' ');
  const spareWidth = width - document.font(font, FONT_SIZE).widthOfString(value);
  const wrapOptions = { width, align, lineGap: LINE_HEIGHT - document.currentLineHeight(true) };
  // Most cells have one line, and need none of pdfkit's line breaking, which is slow.
  const isOneLine = spareWidth >= 0;
  const height = isOneLine ? LINE_HEIGHT : document.heightOfString(value, wrapOptions);

  return {
    height,
    draw(top) {
      document.font(font, FONT_SIZE).fillColor(color);
      const left = isOneLine && align === 'right' ? x + spareWidth : x;
      document.text(value, left, top, isOneLine ? { lineBreak: false } : wrapOptions);
      document.y = top + height;
    },
  };
}
