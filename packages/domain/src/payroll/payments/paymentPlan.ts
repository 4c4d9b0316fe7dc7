import { parseLocalDate } from '../../calendar';
import { BusinessRuleError } from '../../errors';
import { groupItems } from '../../groupItems';
import { getBankCode } from '../../treasury/banks';
import type { PayrollPeriod, PeriodKind } from '../periodSchemas';
import type { PayingAccountRecord } from './payingAccounts';
import { sumAmounts } from './sumAmounts';

/** A payslip's net that no active disbursement has a line for. */
export interface UnrequestedLine {
  employeeId: string;
  clabe: string | null;
  amount: string;
}

export interface PlannedDisbursement {
  bankAccountId: string;
  amount: string;
  lines: UnrequestedLine[];
}

/**
 * One disbursement for each paying account, which together equal `unrequestedAmount`.
 *
 * A disbursement that treasury linked by hand does not say whom it pays. The rest is then requested
 * without lines, because a file of them could pay someone twice.
 */
export function planDisbursements(
  unrequestedAmount: string,
  lines: UnrequestedLine[],
  accounts: PayingAccountRecord[],
): PlannedDisbursement[] {
  const defaultAccount = accounts.find(({ role }) => role === 'default');
  if (!defaultAccount) {
    throw new BusinessRuleError('PAYING_ACCOUNT_MISSING', 'no MXN account has the role default');
  }
  if (sumAmounts(lines) !== unrequestedAmount) {
    return [{ bankAccountId: defaultAccount.id, amount: unrequestedAmount, lines: [] }];
  }

  const payingAccounts = [defaultAccount, ...accounts.filter(({ role }) => role === 'ownBank')];
  const findOwnBankAccount = ({ clabe }: UnrequestedLine): PayingAccountRecord | undefined =>
    payingAccounts.find((account) => clabe && getBankCode(account.clabe) === getBankCode(clabe));
  const linesByAccount = groupItems(
    lines.filter(({ amount }) => amount !== '0.00'),
    (line) => findOwnBankAccount(line) ?? defaultAccount,
  );

  // A disbursement cannot be for zero, so the lines without pay are listed under the first one.
  const zeroLines = lines.filter(({ amount }) => amount === '0.00');
  return payingAccounts
    .filter((account) => linesByAccount.has(account))
    .map((account, index) => {
      const accountLines = (linesByAccount.get(account) ?? []).concat(index === 0 ? zeroLines : []);
      return { bankAccountId: account.id, amount: sumAmounts(accountLines), lines: accountLines };
    });
}

const payeesByKind: Record<PeriodKind, string> = {
  ordinary: 'Nómina',
  aguinaldo: 'Aguinaldo',
  ptu: 'PTU',
  settlement: 'Finiquito',
  supplement: 'Complemento de finiquito',
};

/** In Spanish, like the bank statement that it is reconciled with. It never names an employee. */
export function describeDisbursement({ kind, start, end }: PayrollPeriod): {
  payee: string;
  description: string;
} {
  const dates = [start, end].map((date) => parseLocalDate(date).toFormat('dd/MM/yyyy'));
  return { payee: payeesByKind[kind], description: [...new Set(dates)].join(' – ') };
}
