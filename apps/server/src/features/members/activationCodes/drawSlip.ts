import { formatCode } from '@workforce/domain/auth/schemas';
import { getLocalDate, getLocalTime } from '@workforce/domain/calendar';
import type { Company } from '@workforce/domain/companies/schemas';
import type { IssuedActivationCode } from '@workforce/domain/members/activationCodeSchemas';
import { colors, drawText } from '../../portal/pdf/drawing';
import { BOLD_FONT, REGULAR_FONT } from '../../portal/pdf/fonts';
import { formatDate } from '../../portal/pdf/formatting';
import { drawQrCode } from './drawQrCode';
import type { CodeRecipient } from './repository';

export type Slip = CodeRecipient & IssuedActivationCode;

// In points, from the slip's top left corner.
export const SLIP_WIDTH = 282;
export const SLIP_HEIGHT = 186;
const PADDING = 14;
const TEXT_WIDTH = SLIP_WIDTH - 2 * PADDING;
const qrArea = { x: PADDING, y: 82, size: 88 };
const codeColumn = { x: 114, width: 162 };

const steps = [
  '1. Instala la app Workforce.',
  '2. Escanea el QR con tu cámara, o toca «Tengo un código» y escríbelo.',
  '3. Elige tu usuario y tu contraseña.',
];

/** Each text is truncated at its `height`, so that a long name cannot reach the code. */
function drawRecipient(document: PDFKit.PDFDocument, companyName: string, slip: Slip): void {
  const details = [`Núm. ${slip.employeeNumber}`, slip.projectName].filter(Boolean).join(' · ');
  const lines = [
    { text: companyName, font: BOLD_FONT, size: 9, color: colors.accent, height: 12 },
    { text: slip.name, font: BOLD_FONT, size: 12, color: colors.text, height: 30 },
    { text: details, font: REGULAR_FONT, size: 9, color: colors.secondaryText, height: 12 },
  ];

  document.y = PADDING;
  for (const { text, font, size, color, height } of lines) {
    const options = { width: TEXT_WIDTH, height, ellipsis: true };
    document.font(font).fontSize(size).fillColor(color);
    document.text(text.replace(/\s+/g, ' '), PADDING, document.y, options);
    document.y += 3;
  }
}

function drawInstructions(document: PDFKit.PDFDocument, timeZone: string, slip: Slip): void {
  const expiresAt = new Date(slip.expiresAt);
  const expiryDate = formatDate(getLocalDate(expiresAt, timeZone));
  const expiryTime = getLocalTime(expiresAt, timeZone);

  document.font(BOLD_FONT).fontSize(14).fillColor(colors.text);
  document.text(formatCode(slip.code), codeColumn.x, qrArea.y - 3, { lineBreak: false });
  document.y = qrArea.y + 17;
  for (const step of steps) drawText(document, codeColumn, 'caption', step);
  drawText(document, codeColumn, 'heading', `Vence el ${expiryDate} a las ${expiryTime}`);
  drawText(document, codeColumn, 'caption', 'Es solo tuyo y sirve una vez.');
}

/** Draws at the origin. Always in Spanish, the employees' language. */
export function drawSlip(document: PDFKit.PDFDocument, company: Company, slip: Slip): void {
  document.rect(0, 0, SLIP_WIDTH, SLIP_HEIGHT);
  document.lineWidth(0.25).stroke(colors.secondaryText);
  drawRecipient(document, company.name, slip);
  drawQrCode(document, slip.url, qrArea);
  drawInstructions(document, company.timeZone, slip);
}
