import { convertAmount } from '../../currencies';
import { Decimal } from '../../money';
import { mapAmounts } from '../amounts';
import { FOREIGN_RFC } from '../genericRfcs';
import type { ListedStatus } from '../listedStatus';
import {
  allocateVat,
  type EarlierSettlement,
  type VatAmounts,
  type VatDocument,
} from './allocateVat';
import type { CreditExclusion, PaymentSummary } from './schemas';

/** Keys of SAT's catalogs c_UsoCFDI and c_FormaPago. */
const NO_TAX_EFFECT_USE = 'S01';
const CASH_PAYMENT_FORM = '01';
/** LISR 27 III, in MXN. */
const MAX_DEDUCTIBLE_CASH_AMOUNT = 2000;

/** A payment of an invoice, or the refund of a credit note, with that document's amounts. */
export interface CashSettlement extends PaymentSummary, VatDocument {
  earlierSettlements: EarlierSettlement[];
  /** The payment's, or else the invoice's. */
  exchangeRate: string | null;
  listedStatus: ListedStatus | null;
  /** The paid invoice. For a refund, the invoice that its credit note names. */
  expense: { total: string; cfdiUse: string | null; paymentForm: string | null };
}

/** In MXN, and negative for a refund. Empty without an exchange rate. */
export function calculatePaidAmounts(settlement: CashSettlement): VatAmounts {
  const { earlierSettlements, amount, exchangeRate, isRefund } = settlement;
  if (!exchangeRate) return {};

  const signedRate = new Decimal(exchangeRate).times(isRefund ? -1 : 1);
  return mapAmounts(allocateVat(settlement, earlierSettlements, amount), (share) =>
    convertAmount(share, 'MXN', signedRate),
  );
}

/** Why the VAT of a payment to a supplier is not creditable (LIVA 5 I), if it is not. */
export function findCreditExclusion(settlement: CashSettlement): CreditExclusion | undefined {
  const { counterpartyRfc, listedStatus, exchangeRate, expense } = settlement;
  if (counterpartyRfc === FOREIGN_RFC) return 'foreignSupplier';
  if (listedStatus === 'definitive') return 'listedSupplier';
  if (expense.cfdiUse === NO_TAX_EFFECT_USE) return 'noTaxEffect';
  if (expense.paymentForm !== CASH_PAYMENT_FORM || !exchangeRate) return undefined;

  const cashAmount = convertAmount(expense.total, 'MXN', exchangeRate);
  return cashAmount.greaterThan(MAX_DEDUCTIBLE_CASH_AMOUNT) ? 'cashPayment' : undefined;
}
