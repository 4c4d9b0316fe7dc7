import type { Decimal } from '../../money';
import type { Amounts } from '../amounts';
import { prorateVat } from '../vat/figures';
import { calculatePaidAmounts, findCreditExclusion, type CashSettlement } from '../vat/payments';

export type VatRateName = 'standard' | 'border';

/** Of each rate: the value paid and returned, and its VAT, divided as the return divides it. */
type RateAmountName = 'Paid' | 'Returned' | 'Creditable' | 'ExemptShare' | 'Excluded';

export type DiotAmounts = Amounts<
  | `${VatRateName}${RateAmountName}`
  | 'withheldVat'
  | 'exemptBase'
  | 'zeroRatedBase'
  | 'outOfScopeBase'
>;

/** What one payment adds to its supplier's line. */
export function calculateDiotAmounts(
  settlement: CashSettlement,
  creditableRatio: Decimal,
): DiotAmounts {
  const paidAmounts = calculatePaidAmounts(settlement);
  const { withheldVat, exemptBase, zeroRatedBase, outOfScopeBase } = paidAmounts;
  const amounts: DiotAmounts = { withheldVat, exemptBase, zeroRatedBase, outOfScopeBase };

  for (const rate of ['standard', 'border'] as const) {
    const base = paidAmounts[`${rate}VatBase`];
    const vat = paidAmounts[`${rate}Vat`];
    if (base) amounts[`${rate}${base.isNegative() ? 'Returned' : 'Paid'}`] = base.abs();
    if (!vat) continue;

    if (findCreditExclusion(settlement)) {
      amounts[`${rate}Excluded`] = vat;
    } else {
      const creditableVat = prorateVat(vat, creditableRatio);
      amounts[`${rate}Creditable`] = creditableVat;
      amounts[`${rate}ExemptShare`] = vat.minus(creditableVat);
    }
  }
  return amounts;
}
