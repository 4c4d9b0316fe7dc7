import type { VatBreakdown } from '../../invoices/vatBreakdown';
import { Decimal, roundMoney, ZERO, type DecimalValue } from '../../money';
import { mapAmounts, subtractAmounts, type Amounts } from '../amounts';

/** A foreign supplier's invoice has its value in `outOfScopeBase`, and its tax in `foreignTax`. */
type VatAmountName = keyof VatBreakdown | 'withheldVat' | 'outOfScopeBase' | 'foreignTax';

export type VatAmounts<Value = Decimal> = Amounts<VatAmountName, Value>;

/** An invoice or credit note. */
export interface VatDocument {
  total: DecimalValue;
  amounts: VatAmounts<DecimalValue>;
}

export interface EarlierSettlement {
  amount: string;
  /** Null for a payment. `usedAmount` is what the note had credited before this settlement. */
  creditNote: (VatDocument & { usedAmount: string }) | null;
}

/**
 * The share of `amount` after `offset` of the total is settled. Rounding the running totals, and
 * not the share, makes consecutive shares add up exactly.
 */
function calculateShare(
  { total, amounts }: VatDocument,
  offset: DecimalValue,
  amount: DecimalValue,
): VatAmounts {
  if (new Decimal(amount).equals(total)) return mapAmounts(amounts, (value) => new Decimal(value));

  const end = Decimal.add(offset, amount);
  return mapAmounts(amounts, (value) =>
    roundMoney(Decimal.mul(value, end).dividedBy(total)).minus(
      roundMoney(Decimal.mul(value, offset).dividedBy(total)),
    ),
  );
}

/**
 * The VAT and bases in a payment of `amount`, in the invoice's currency. A payment takes its
 * proportion. A credit note takes its own VAT, and later payments share what it leaves.
 */
export function allocateVat(
  invoice: VatDocument,
  earlierSettlements: EarlierSettlement[],
  amount: string,
): VatAmounts {
  let remainder = invoice;
  let paidAmount = ZERO;
  for (const { amount: settledAmount, creditNote } of earlierSettlements) {
    if (creditNote) {
      const openAmount = Decimal.sub(remainder.total, paidAmount);
      const amounts = subtractAmounts(
        calculateShare(remainder, paidAmount, openAmount),
        calculateShare(creditNote, creditNote.usedAmount, settledAmount),
      );
      remainder = { total: openAmount.minus(settledAmount), amounts };
      paidAmount = ZERO;
    } else {
      paidAmount = paidAmount.plus(settledAmount);
    }
  }
  return calculateShare(remainder, paidAmount, amount);
}
