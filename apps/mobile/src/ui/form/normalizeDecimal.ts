/** Commas that can only be thousands separators, as in a pasted amount. */
const GROUPED_AMOUNT_PATTERN = /^\d{1,3}((,\d{3})+\.\d*|(,\d{3}){2,})$/;

export function normalizeDecimal(text: string): string {
  const number = text.replace(/[$\s]/g, '');
  if (GROUPED_AMOUNT_PATTERN.test(number)) return number.replaceAll(',', '');
  // The decimal keypad of some regions has a comma and no point.
  return number.replace(',', '.');
}
