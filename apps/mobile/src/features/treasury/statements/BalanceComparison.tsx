import type { Reconciliation } from '@workforce/domain/treasury/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { StatusChip } from '../../../ui/StatusChip';

/** The statement's last balance against the books' on that date. */
export function BalanceComparison({
  reconciliation,
}: {
  reconciliation: Reconciliation;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { date, balances, pendingCount } = reconciliation;
  const { currency } = reconciliation.bankAccount;
  if (!date || !balances) return null;

  const isBalanced = balances.difference === '0.00';
  return (
    <Section title={t('statements.balances.title', { date: formatDate(date) })}>
      <AmountGroup>
        <AmountLine
          variant="secondary"
          label={t('statements.balances.statement')}
          amount={balances.statement}
          currency={currency}
        />
        <AmountLine
          variant="secondary"
          label={t('statements.balances.books')}
          amount={balances.books}
          currency={currency}
        />
        <AmountLine
          variant="strong"
          label={t('statements.balances.difference')}
          amount={balances.difference}
          currency={currency}
        />
        {isBalanced && (
          <StatusChip tone="success" icon="check" label={t('statements.balances.balanced')} />
        )}
        {!isBalanced && pendingCount === 0 && (
          <AppText variant="caption" tone="warning">
            {t('statements.balances.unexplained')}
          </AppText>
        )}
      </AmountGroup>
    </Section>
  );
}
