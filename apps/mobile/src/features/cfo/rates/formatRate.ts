// In both languages, like amounts.
const rateFormat = new Intl.NumberFormat('es-MX', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 6,
});

export function formatRate(rate: string | number): string {
  return rateFormat.format(Number(rate));
}
