import { BOLD_FONT, REGULAR_FONT, selectFont } from './fonts';

export const colors = {
  text: '#16191D',
  secondaryText: '#565D66',
  separator: '#DDE0E5',
  accent: '#2B5C8A',
  accentBackground: '#DEEAF5',
};

const textStyles = {
  title: { font: BOLD_FONT, size: 18, color: colors.accent },
  name: { font: BOLD_FONT, size: 12, color: colors.text },
  heading: { font: BOLD_FONT, size: 9, color: colors.accent },
  strong: { font: BOLD_FONT, size: 10, color: colors.text },
  body: { font: REGULAR_FONT, size: 10, color: colors.text },
  caption: { font: REGULAR_FONT, size: 8.5, color: colors.secondaryText },
} as const;
type TextStyle = keyof typeof textStyles;

/** A horizontal extent in points. Each function draws at `document.y`, and advances it. */
export interface Column {
  x: number;
  width: number;
}

const COLUMN_GAP = 24;
const LINE_GAP = 3;

function applyStyle(document: PDFKit.PDFDocument, style: TextStyle, text: string): void {
  const { font, size, color } = textStyles[style];
  document.font(selectFont(font, text)).fontSize(size).fillColor(color);
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function drawText(
  document: PDFKit.PDFDocument,
  { x, width }: Column,
  style: TextStyle,
  text: string,
  align: 'left' | 'center' | 'right' = 'left',
): void {
  applyStyle(document, style, text);
  document.text(collapseWhitespace(text), x, document.y, { width, align, lineGap: LINE_GAP });
}

/** The height that `drawText` takes. */
export function measureText(
  document: PDFKit.PDFDocument,
  { width }: Column,
  style: TextStyle,
  text: string,
): number {
  applyStyle(document, style, text);
  return document.heightOfString(collapseWhitespace(text), { width, lineGap: LINE_GAP });
}

/** Unlike the other functions, it never wraps and leaves `document.y` as it is. */
export function drawLine(
  document: PDFKit.PDFDocument,
  { x, width }: Column,
  style: TextStyle,
  text: string,
  align: 'left' | 'right' = 'left',
): void {
  applyStyle(document, style, text);
  const left = align === 'left' ? x : x + width - document.widthOfString(text);
  document.text(text, left, document.y, { lineBreak: false });
}

export function drawSeparator(
  document: PDFKit.PDFDocument,
  { x, width }: Column,
  color = colors.separator,
): void {
  document.moveTo(x, document.y).lineTo(x + width, document.y);
  document.lineWidth(0.75).stroke(color);
  document.y += 8;
}

/** Starts each of `drawParts` at the same height, and continues below the tallest. */
export function drawSideBySide(document: PDFKit.PDFDocument, drawParts: (() => void)[]): void {
  const top = document.y;
  const bottoms = drawParts.map((drawPart) => {
    document.y = top;
    drawPart();
    return document.y;
  });
  document.y = Math.max(...bottoms);
}

/** Divides `column` equally among `items`. */
export function drawColumns<Item>(
  document: PDFKit.PDFDocument,
  column: Column,
  items: Item[],
  drawItem: (item: Item, itemColumn: Column) => void,
): void {
  const step = (column.width + COLUMN_GAP) / items.length;
  const width = step - COLUMN_GAP;
  drawSideBySide(
    document,
    items.map((item, index) => () => drawItem(item, { x: column.x + index * step, width })),
  );
}
