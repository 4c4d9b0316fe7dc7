import { BusinessRuleError } from '../../errors';
import { Decimal, serializeMoney } from '../../money';
import type { PeriodDisbursement, PeriodPayment } from './schemas';
import { sumAmounts } from './sumAmounts';

type Payment = Pick<PeriodDisbursement, 'amount' | 'status'>;

/** A rejected or reversed disbursement pays nothing. */
export function isActiveDisbursement({ status }: Payment): boolean {
  return status !== 'rejected' && status !== 'reversed';
}

/** Money may have left, so `cancel_payment_requests` rejects the reopening of its period. */
export function isCommittedDisbursement({ status, fileCount }: PeriodDisbursement): boolean {
  return status === 'approved' || status === 'paid' || (status === 'requested' && fileCount > 0);
}

export function summarizePayment(
  netTotal: string,
  disbursements: Payment[],
): Pick<PeriodPayment, 'status' | 'unrequestedAmount'> {
  function getRemainder(...statuses: Payment['status'][]): string {
    const amount = sumAmounts(disbursements.filter(({ status }) => statuses.includes(status)));
    return serializeMoney(Decimal.max(Decimal.sub(netTotal, amount), 0));
  }

  const unrequestedAmount = getRemainder('requested', 'approved', 'paid');
  if (unrequestedAmount !== '0.00') return { status: 'unrequested', unrequestedAmount };
  if (getRemainder('paid') === '0.00') return { status: 'paid', unrequestedAmount };
  const isApproved = getRemainder('approved', 'paid') === '0.00';
  return { status: isApproved ? 'approved' : 'requested', unrequestedAmount };
}

/** Treasury can link a request to a period that is already requested, and approves only one. */
export function assertIsNotOverRequested(netTotal: string, disbursements: Payment[]): void {
  const amount = sumAmounts(disbursements.filter(isActiveDisbursement));
  if (new Decimal(amount).gt(netTotal)) {
    throw new BusinessRuleError(
      'PAYROLL_OVER_REQUESTED',
      `the period's disbursements total ${amount}, which exceeds netTotal ${netTotal}`,
    );
  }
}

/** `confirmedAmount` is what the user saw, if the client sent it. */
export function assertAmountIsConfirmed(amount: string, confirmedAmount?: string): void {
  if (confirmedAmount !== undefined && confirmedAmount !== amount) {
    throw new BusinessRuleError('CONCURRENT_UPDATE', `amount is ${amount}, not ${confirmedAmount}`);
  }
}
