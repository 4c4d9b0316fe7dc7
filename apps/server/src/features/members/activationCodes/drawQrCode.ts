import { create as createQrCode } from 'qrcode';

/** Draws vectors, which stay sharp on any printer. The caller leaves the blank margin around it. */
export function drawQrCode(
  document: PDFKit.PDFDocument,
  text: string,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  const { modules } = createQrCode(text);
  document.save();
  document.translate(x, y).scale(size / modules.size);
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex++) {
    const row = modules.data.subarray(rowIndex * modules.size, (rowIndex + 1) * modules.size);
    for (const darkRun of row.join('').matchAll(/1+/g)) {
      document.rect(darkRun.index, rowIndex, darkRun[0].length, 1);
    }
  }
  document.fill('black').restore();
}
