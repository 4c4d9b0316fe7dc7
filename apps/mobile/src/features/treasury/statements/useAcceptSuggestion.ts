import { getUnsignedAmount } from '@workforce/domain/treasury/statements/lineAmounts';
import type { Suggestion } from '@workforce/domain/treasury/statements/matchSchemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import type { LineProps } from './line/lineProps';
import { useConfirmLine } from './line/queries';

/** Resolves to whether the line was confirmed. Only paying a disbursement asks first, because Undo keeps it paid. */
export function useAcceptSuggestion({
  line,
  currency,
}: LineProps): (suggestion: Pick<Suggestion, 'match' | 'name'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const confirmLine = useConfirmLine(line.id);

  return async ({ match, name }) => {
    if (match.kind === 'disbursement') {
      const amount = formatMoney(getUnsignedAmount(line), currency);
      const isConfirmed = await requestConfirmation({
        title: t('statements.payDisbursement.title'),
        message: t('statements.payDisbursement.message', {
          amount,
          name,
          date: formatDate(line.date),
        }),
        confirmLabel: t('statements.confirm'),
      });
      if (!isConfirmed) return false;
    }
    await confirmLine.mutateAsync(match);
    return true;
  };
}
