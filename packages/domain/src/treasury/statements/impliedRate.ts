import { convertAmount } from '../../currencies';
import { Decimal } from '../../money';

/** The shortest exchange rate that converts each of two positive amounts to exactly the other. */
export function calculateImpliedRate(mxnAmount: string, usdAmount: string): string {
  const exactRate = Decimal.div(mxnAmount, usdAmount);
  for (let digitCount = 4; digitCount < exactRate.precision(); digitCount++) {
    const rate = exactRate.toSignificantDigits(digitCount);
    const convertsBoth =
      convertAmount(usdAmount, 'MXN', rate).equals(mxnAmount) &&
      convertAmount(mxnAmount, 'USD', rate).equals(usdAmount);
    if (convertsBoth) return rate.toFixed();
  }
  return exactRate.toFixed();
}
