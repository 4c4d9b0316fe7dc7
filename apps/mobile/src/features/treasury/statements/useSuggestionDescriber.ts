import { isCharge } from '@workforce/domain/treasury/statements/lineAmounts';
import type { Suggestion } from '@workforce/domain/treasury/statements/matchSchemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { LineProps } from './line/lineProps';

/** `title` says who, and `subtitle` what confirming does. */
export function useSuggestionDescriber({
  line,
  currency,
}: LineProps): (suggestion: Suggestion) => { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();

  function describeEffect({
    match,
    date = line.date,
    folios = [],
    remainingAmount,
  }: Suggestion): string {
    switch (match.kind) {
      case 'transaction':
        return t('statements.effects.transaction', { date: formatDate(date) });
      case 'transfer':
        return t(`statements.effects.${isCharge(line) ? 'transferTo' : 'transferFrom'}`);
      case 'payment':
        return remainingAmount
          ? t('statements.effects.partialPayment', {
              folio: folios[0],
              amount: formatMoney(remainingAmount, currency),
            })
          : t('statements.effects.payment', {
              count: match.allocations.length,
              folios: folios.join(', '),
            }).trim();
      default:
        return t(`statements.effects.${match.kind}`);
    }
  }

  return (suggestion) => ({
    title:
      suggestion.name ??
      t(
        suggestion.match.kind === 'fee'
          ? 'treasury.transactions.kinds.fee'
          : 'treasury.transactions.transaction',
      ),
    subtitle: describeEffect(suggestion),
  });
}
