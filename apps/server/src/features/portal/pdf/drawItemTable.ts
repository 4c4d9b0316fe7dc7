import { drawLine, drawSeparator, drawText, measureText, type Column } from './drawing';
import type { CellName, ItemRow } from './itemRows';
import { body, type ReserveHeight } from './layout';

const ROW_HEIGHT = 15;
/** Keeps a heading with its first item. */
const HEADING_HEIGHT = 5 * ROW_HEIGHT;

const cellColumns: Record<CellName, Column & { align: 'left' | 'right' }> = {
  satKey: { x: body.x, width: 28, align: 'left' },
  label: { x: body.x + 28, width: 188, align: 'left' },
  quantity: { x: body.x + 216, width: 60, align: 'right' },
  taxable: { x: body.x + 276, width: 80, align: 'right' },
  exempt: { x: body.x + 356, width: 80, align: 'right' },
  amount: { x: body.x + 436, width: 80, align: 'right' },
};
const detailColumn = { x: cellColumns.label.x, width: cellColumns.amount.x - cellColumns.label.x };
const textStyles = { heading: 'heading', item: 'body', total: 'strong' } as const;

function drawCells(document: PDFKit.PDFDocument, { role, cells }: ItemRow): void {
  for (const [name, text] of Object.entries(cells)) {
    const column = cellColumns[name as CellName];
    if (text) drawLine(document, column, textStyles[role], text, column.align);
  }
  document.y += ROW_HEIGHT;
}

export function drawItemTable(
  document: PDFKit.PDFDocument,
  rows: ItemRow[],
  reserveHeight: ReserveHeight,
): void {
  for (const row of rows) {
    const { role, detail } = row;
    const detailHeight = detail ? measureText(document, detailColumn, 'caption', detail) : 0;
    reserveHeight(role === 'heading' ? HEADING_HEIGHT : 2 * ROW_HEIGHT + detailHeight);

    if (role === 'heading') document.y += 10;
    if (role === 'total') drawSeparator(document, body);
    drawCells(document, row);
    if (role === 'heading') drawSeparator(document, body);
    if (detail) {
      document.y -= 2;
      drawText(document, detailColumn, 'caption', detail);
      document.y += 2;
    }
  }
}
