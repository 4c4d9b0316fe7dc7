import { convertAmount } from '../../currencies';
import { ValidationError } from '../../errors';
import { Decimal } from '../../money';
import type { BankAccount } from '../accountSchemas';
import type { NewTransfer } from '../transactionSchemas';
import { getUnsignedAmount, isCharge } from './lineAmounts';
import type { StatementLine } from './schemas';

type Account = Pick<BankAccount, 'id' | 'currency'>;

/** The shortest exchange rate that converts each of two positive amounts to exactly the other. */
function calculateImpliedRate(mxnAmount: string, usdAmount: string): string {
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

/** The transfer whose side in `account` is `line`. `otherAmount` is its side in `otherAccount`. */
export function buildTransfer(
  line: Pick<StatementLine, 'date' | 'amount' | 'description'>,
  account: Account,
  otherAccount: Account,
  otherAmount: string | undefined,
): NewTransfer {
  if (account.id === otherAccount.id) {
    const detail = "must differ from the line's account";
    throw new ValidationError({ otherAccountId: { code: 'SAME_ACCOUNT', detail } });
  }
  const lineAmount = getUnsignedAmount(line);
  const [source, target] = isCharge(line) ? [account, otherAccount] : [otherAccount, account];
  const transfer = {
    sourceAccountId: source.id,
    targetAccountId: target.id,
    date: line.date,
    description: line.description || undefined,
  };
  if (account.currency === otherAccount.currency) return { ...transfer, amount: lineAmount };

  if (!otherAmount) {
    const detail = `is required for an account in ${otherAccount.currency}`;
    throw new ValidationError({ otherAmount: { code: 'REQUIRED', detail } });
  }
  const [mxnAmount, usdAmount] =
    account.currency === 'MXN' ? [lineAmount, otherAmount] : [otherAmount, lineAmount];
  return {
    ...transfer,
    amount: isCharge(line) ? lineAmount : otherAmount,
    exchangeRate: calculateImpliedRate(mxnAmount, usdAmount),
  };
}
