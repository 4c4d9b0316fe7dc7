import { BusinessRuleError } from '../errors';
import { Decimal, serializeMoney } from '../money';
import type { BankAccount } from './accountSchemas';
import type { PayrollPayable } from './disbursementSchemas';

export function assertAmountIsAvailable(account: BankAccount, amount: string): void {
  const { availableBalance, currency } = account;
  if (new Decimal(amount).greaterThan(availableBalance)) {
    throw new BusinessRuleError(
      'INSUFFICIENT_BALANCE',
      `amount ${amount} exceeds availableBalance ${availableBalance}`,
      { amount, availableBalance, currency },
    );
  }
}

/** A bank's charge may overdraw an account, but not while approvals rely on its balance. */
export function assertApprovalsAreCovered(account: BankAccount): void {
  const { balance, currency } = account;
  const reservedAmount = serializeMoney(Decimal.sub(balance, account.availableBalance));
  if (Decimal.max(0, balance).lessThan(reservedAmount)) {
    throw new BusinessRuleError(
      'BALANCE_IS_RESERVED',
      `balance would be ${balance}, below the ${reservedAmount} of its approved disbursements`,
      { balance, reservedAmount, currency },
    );
  }
}

/** `period` is null unless it is approved or closed. */
export function assertPeriodIsPayable(
  period: PayrollPayable | null,
  { amount, currency }: { amount: string; currency: string },
): void {
  if (!period) {
    const detail = 'payrollPeriodId is not an approved or closed period of this company';
    throw new BusinessRuleError('PERIOD_NOT_APPROVED', detail);
  }
  if (currency !== 'MXN') {
    throw new BusinessRuleError('PAYROLL_NEEDS_MXN', `payroll is paid in MXN, not ${currency}`);
  }

  const { id, payableAmount } = period;
  if (new Decimal(amount).greaterThan(payableAmount)) {
    throw new BusinessRuleError(
      'EXCEEDS_PAYROLL_AMOUNT',
      `amount ${amount} exceeds payableAmount ${payableAmount} of payroll period ${id}`,
      { amount, payableAmount, currency },
    );
  }
}
