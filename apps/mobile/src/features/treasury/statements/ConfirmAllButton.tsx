import type { SureMatches } from '@workforce/domain/treasury/statements/matchSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useHasAccess } from '../../companies/companyContext';
import { useConfirmLines } from './queries';

interface ConfirmAllButtonProps {
  sureMatches: SureMatches;
  currency: string;
}

export function ConfirmAllButton({ sureMatches, currency }: ConfirmAllButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { translateCode } = useErrorTranslator();
  const { requestConfirmation, showMessage } = useFeedback();
  const confirmLines = useConfirmLines();
  const count = sureMatches.items.length;

  async function confirmAll(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('statements.confirmAll.title', { count }),
      message: t('statements.confirmAll.message', {
        depositTotal: formatMoney(sureMatches.depositTotal, currency),
        chargeTotal: formatMoney(sureMatches.chargeTotal, currency),
      }),
      confirmLabel: t('statements.confirm'),
    });
    if (!isConfirmed) return;

    const { confirmedCount, failures } = await confirmLines.mutateAsync(sureMatches.items);
    showMessage(
      failures[0]
        ? t('statements.confirmAll.failed', {
            count: failures.length,
            reason: translateCode(failures[0]),
          })
        : t('statements.confirmAll.done', { count: confirmedCount }),
    );
  }

  return (
    <Button
      label={t('statements.confirmAll.label', { count })}
      icon="check-all"
      isDisabled={!useHasAccess({ treasury: 'write' })}
      requiresConnection
      onPress={confirmAll}
    />
  );
}
