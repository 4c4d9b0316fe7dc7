import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

export const REGULAR_FONT = '400Regular';
export const BOLD_FONT = '700Bold';

/** They have the same widths as Arimo. */
const builtInFonts = { [REGULAR_FONT]: 'Helvetica', [BOLD_FONT]: 'Helvetica-Bold' };
const BUILT_IN_TEXT_PATTERN = /^[ -~¡-ÿ—]*$/;

const { resolve: resolveModule } = createRequire(import.meta.url);

// Parsed once, because parsing takes longer than drawing a page.
const fonts = [REGULAR_FONT, BOLD_FONT].map((name) => ({
  name,
  font: parseFont(
    readFileSync(resolveModule(`@expo-google-fonts/arimo/${name}/Arimo_${name}.ttf`)),
  ),
}));

/** PDF's built-in fonts have only Western European letters, and a name must print as it is spelled. */
export function registerFonts(document: PDFKit.PDFDocument): void {
  // pdfkit accepts a parsed font. Its type definitions do not say so.
  for (const { name, font } of fonts) document.registerFont(name, font as unknown as Buffer);
}

/**
 * Prefers the built-in font. In an embedded one, pdfkit shapes each distinct word and keeps the
 * result until the document ends, which takes gigabytes for the amounts of 10,000 payslips.
 */
export function selectFont(font: keyof typeof builtInFonts, text: string): string {
  return BUILT_IN_TEXT_PATTERN.test(text) ? builtInFonts[font] : font;
}
