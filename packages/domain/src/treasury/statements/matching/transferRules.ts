import { negateAmount } from '../../../money';
import { formatAccountName } from '../../accountName';
import type { Suggestion } from '../matchSchemas';
import { getAccountNumber, type OwnAccount } from '../parsing/statementAccount';
import { NEAR_OFFSETS } from './dates';
import { mayBeFee } from './feeRule';
import { createTargetIndex } from './targetIndex';
import type { AnalyzedLine, MatchingRule } from './types';

const TRANSFER_PATTERN = /traspaso|cuentas? propias?|entre cuentas/i;
/** A shorter account number could be any reference. */
const MIN_ACCOUNT_DIGIT_COUNT = 7;

function describeTransfer(otherAccount: OwnAccount, isSure: boolean): Suggestion {
  return {
    match: { kind: 'transfer', otherAccountId: otherAccount.id },
    isSure,
    name: formatAccountName(otherAccount),
  };
}

function isOtherAccount(
  account: OwnAccount | undefined,
  line: AnalyzedLine,
): account is OwnAccount {
  return (
    account !== undefined && account.id !== line.bankAccountId && account.currency === line.currency
  );
}

/** A line that has the CLABE or number of another of the company's accounts, in the same currency. */
export function createAccountNumberRule(accounts: OwnAccount[]): MatchingRule {
  const accountsByNumber = new Map(
    accounts.flatMap((account) =>
      [account.clabe, getAccountNumber(account)]
        .map((digits) => digits.replace(/^0+/, ''))
        .filter((number) => number.length >= MIN_ACCOUNT_DIGIT_COUNT)
        .map((number) => [number, account] as const),
    ),
  );

  return (line) => {
    const otherAccount = line.numbers
      .map((number) => accountsByNumber.get(number))
      .find((account) => isOtherAccount(account, line));
    // The fee of a transfer repeats its details.
    return otherAccount && !mayBeFee(line) ? describeTransfer(otherAccount, true) : undefined;
  };
}

/** A line whose opposite is among `lines`, on the statement of another account in the same currency. */
export function createOppositeLineRule(
  accounts: OwnAccount[],
  lines: AnalyzedLine[],
): MatchingRule {
  const takenLines = new Set<AnalyzedLine>();
  const amounts = new Set(lines.map(({ amount }) => amount));
  const findLines = createTargetIndex(
    lines,
    takenLines,
    ({ bankAccountId, amount, dayNumber }) => `${bankAccountId} ${amount} ${dayNumber}`,
  );

  return (line) => {
    const oppositeAmount = negateAmount(line.amount);
    if (!amounts.has(oppositeAmount)) return undefined;

    for (const dayOffset of NEAR_OFFSETS) {
      for (const account of accounts.filter((candidate) => isOtherAccount(candidate, line))) {
        const [oppositeLine] = findLines(
          `${account.id} ${oppositeAmount} ${line.dayNumber + dayOffset}`,
          1,
        );
        if (!oppositeLine) continue;

        takenLines.add(oppositeLine);
        const texts = [line, oppositeLine].flatMap(({ description, details }) => [
          description,
          details,
        ]);
        return describeTransfer(account, dayOffset === 0 && TRANSFER_PATTERN.test(texts.join(' ')));
      }
    }
    return undefined;
  };
}
