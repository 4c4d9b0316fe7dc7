import { Decimal, serializeMoney, ZERO } from '../../money';
import { capNames, type DeductionCaps } from './deductionCaps';
import type { Item } from './item';

export interface Withholding {
  items: Item[];
  remainingPay: Decimal;
  remainingCaps: DeductionCaps;
  shortfall: Decimal;
}

function reduceItem(item: Item, amount: Decimal, cap: Decimal | undefined): Item {
  const limit = serializeMoney(amount);
  const facts = {
    ...item.facts,
    requestedAmount: serializeMoney(item.amount),
    ...(cap?.equals(amount) ? { cap: limit } : { availablePay: limit }),
  };
  return { ...item, amount, taxable: Decimal.min(item.taxable, amount), facts };
}

/** LFT arts. 97 and 110: withholds each of `requests` in turn, up to its cap and the remaining pay. */
export function withholdDeductions(
  requests: Item[],
  pay: Decimal,
  caps: DeductionCaps,
): Withholding {
  const remainingCaps = { ...caps };
  let remainingPay = pay;
  let shortfall = ZERO;

  const items = requests.map((item) => {
    const capName = capNames[item.concept];
    const cap = capName && remainingCaps[capName];
    const limit = cap?.lt(remainingPay) ? cap : remainingPay;
    const withheld = item.amount.lte(limit) ? item : reduceItem(item, limit, cap);

    remainingPay = remainingPay.minus(withheld.amount);
    if (cap) remainingCaps[capName] = cap.minus(withheld.amount);
    if (withheld !== item) shortfall = shortfall.plus(item.amount).minus(limit);
    return withheld;
  });
  return { items, remainingPay, remainingCaps, shortfall };
}
