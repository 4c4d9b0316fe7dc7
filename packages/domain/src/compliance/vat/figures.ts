import { Decimal, roundMoney, serializeMoney, ZERO } from '../../money';
import type { Amounts } from '../amounts';
import type { VatAmounts } from './allocateVat';
import { calculatePaidAmounts, findCreditExclusion, type CashSettlement } from './payments';
import { vatFigures, type CreditExclusion, type VatFigure, type VatFigures } from './schemas';

export type FigureAmounts = Amounts<VatFigure>;

function sumPresent(...amounts: (Decimal | undefined)[]): Decimal {
  return amounts.reduce<Decimal>((sum, amount) => (amount ? sum.plus(amount) : sum), ZERO);
}

/** LIVA 5 V: the month's taxed income, 0% included, over that plus its exempt income. */
export function calculateCreditableRatio(figures: FigureAmounts): Decimal {
  const { standardIncome, borderIncome, zeroRatedIncome, exemptIncome = ZERO } = figures;
  if (exemptIncome.lessThanOrEqualTo(0)) return new Decimal(1);

  const taxedIncome = Decimal.max(0, sumPresent(standardIncome, borderIncome, zeroRatedIncome));
  return taxedIncome.dividedBy(taxedIncome.plus(exemptIncome));
}

export function prorateVat(vat: Decimal | undefined, creditableRatio: Decimal): Decimal {
  return vat ? roundMoney(vat.times(creditableRatio)) : ZERO;
}

export function calculateCustomerFigures(settlement: CashSettlement): FigureAmounts {
  const amounts = calculatePaidAmounts(settlement);
  return {
    standardIncome: amounts.standardVatBase,
    borderIncome: amounts.borderVatBase,
    zeroRatedIncome: amounts.zeroRatedBase,
    exemptIncome: amounts.exemptBase,
    standardCollected: amounts.standardVat,
    borderCollected: amounts.borderVat,
    withheldByCustomers: amounts.withheldVat,
  };
}

function calculateCreditFigures(
  { standardVat, borderVat, withheldVat, foreignTax }: VatAmounts,
  exclusion: CreditExclusion | undefined,
  ratio: Decimal,
): FigureAmounts {
  const vat = sumPresent(standardVat, borderVat);
  if (exclusion) return { [exclusion]: foreignTax ?? vat, nonCreditable: vat };

  const creditable = prorateVat(standardVat, ratio).plus(prorateVat(borderVat, ratio));
  const deferredCredit = prorateVat(withheldVat, ratio);
  const exemptShare = vat.minus(creditable);
  return {
    creditable,
    currentCredit: creditable.minus(deferredCredit),
    deferredCredit,
    exemptShare,
    nonCreditable: exemptShare,
  };
}

export function calculateSupplierFigures(
  settlement: CashSettlement,
  creditableRatio: Decimal,
): FigureAmounts {
  const amounts = calculatePaidAmounts(settlement);
  const { standardVatBase, borderVatBase, zeroRatedBase, exemptBase, outOfScopeBase } = amounts;
  return {
    paidValue: sumPresent(
      standardVatBase,
      borderVatBase,
      zeroRatedBase,
      exemptBase,
      outOfScopeBase,
    ),
    withheldFromSuppliers: amounts.withheldVat,
    ...calculateCreditFigures(amounts, findCreditExclusion(settlement), creditableRatio),
  };
}

export function serializeFigures(figures: FigureAmounts): VatFigures {
  const entries = vatFigures.map((name) => [name, serializeMoney(figures[name] ?? 0)]);
  return Object.fromEntries(entries) as VatFigures;
}
