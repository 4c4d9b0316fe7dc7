import { colors, type Column } from '../../../portal/pdf/drawing';
import { BOLD_FONT, REGULAR_FONT } from '../../../portal/pdf/fonts';

/** Letter, in landscape. */
export const PAGE_SIZE: [number, number] = [792, 612];
const MARGIN = 36;
export const PAGE_TOP = 30;
export const PAGE_BOTTOM = PAGE_SIZE[1] - 40;
export const body: Column = { x: MARGIN, width: PAGE_SIZE[0] - 2 * MARGIN };

const FONT_SIZE = 7.5;
export const LINE_HEIGHT = 9;

const smallTextStyles = {
  regular: { font: REGULAR_FONT, color: colors.text },
  bold: { font: BOLD_FONT, color: colors.text },
  secondary: { font: REGULAR_FONT, color: colors.secondaryText },
};

export interface SmallText extends Column {
  /** Each starts on a new line. */
  paragraphs: string[];
  style: keyof typeof smallTextStyles;
  align?: 'left' | 'right';
}

function selectFont(document: PDFKit.PDFDocument, { style }: SmallText): void {
  document.font(smallTextStyles[style].font).fontSize(FONT_SIZE);
}

function getTextOptions(
  document: PDFKit.PDFDocument,
  { width, align }: SmallText,
): PDFKit.Mixins.TextOptions {
  return { width, align, lineGap: LINE_HEIGHT - document.currentLineHeight(true) };
}

/** Most cells have one line, and need none of pdfkit's line breaking, which is slow. */
function measureParagraph(document: PDFKit.PDFDocument, text: SmallText, value: string): number {
  return document.widthOfString(value) <= text.width
    ? LINE_HEIGHT
    : document.heightOfString(value, getTextOptions(document, text));
}

function listParagraphs({ paragraphs }: SmallText): string[] {
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' '));
}

export function measureSmallText(document: PDFKit.PDFDocument, text: SmallText): number {
  selectFont(document, text);
  return listParagraphs(text).reduce(
    (height, value) => height + measureParagraph(document, text, value),
    0,
  );
}

/** Leaves `document.y` below the text. */
export function drawSmallText(document: PDFKit.PDFDocument, text: SmallText, top: number): void {
  selectFont(document, text);
  document.fillColor(smallTextStyles[text.style].color);
  let y = top;
  for (const value of listParagraphs(text)) {
    const spareWidth = text.width - document.widthOfString(value);
    if (spareWidth < 0) {
      document.text(value, text.x, y, getTextOptions(document, text));
    } else if (value) {
      const x = text.x + (text.align === 'right' ? spareWidth : 0);
      document.text(value, x, y, { lineBreak: false });
    }
    y += measureParagraph(document, text, value);
  }
  document.y = y;
}
