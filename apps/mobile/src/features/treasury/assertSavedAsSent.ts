import { BusinessRuleError } from '@workforce/domain/errors';

interface AmountRecord {
  amount: string;
  date?: string;
  bankAccountId?: string;
}

/** After a lost response, a form may be edited and sent again. Its id then returns the first record. */
export function assertSavedAsSent(
  savedRecord: AmountRecord & { currency: string },
  request: AmountRecord,
): void {
  const amount = savedRecord.amount.replace('-', '');
  const { date = savedRecord.date, bankAccountId = savedRecord.bankAccountId } = request;
  if (
    amount !== request.amount ||
    date !== savedRecord.date ||
    bankAccountId !== savedRecord.bankAccountId
  ) {
    const detail = 'an earlier request with this id saved another amount, date or bankAccountId';
    throw new BusinessRuleError('SAVED_BEFORE_EDIT', detail, {
      amount,
      currency: savedRecord.currency,
    });
  }
}
