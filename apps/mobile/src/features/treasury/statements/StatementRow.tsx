import { useNavigation } from '@react-navigation/native';
import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { getVisibleData } from '../../../ui/query/QueryView';
import { StatusChip } from '../../../ui/StatusChip';
import { useReconciliation } from './queries';

/** A row for a `Section`. It makes one request. */
export function StatementRow({ bankAccount }: { bankAccount: Pick<BankAccount, 'id'> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const { date, pendingCount } = getVisibleData(useReconciliation(bankAccount.id)) ?? {};
  const hint = date
    ? t('statements.importedThrough', { date: formatDate(date) })
    : t('statements.importHint');

  return (
    <Row
      icon="bank-check"
      title={t('statements.title')}
      subtitle={pendingCount === 0 ? hint : undefined}
      onPress={() => navigation.navigate('Reconciliation', { bankAccountId: bankAccount.id })}
    >
      {Boolean(pendingCount) && (
        <StatusChip
          tone="warning"
          icon="clock-outline"
          label={t('statements.pendingCount', { count: pendingCount })}
        />
      )}
    </Row>
  );
}
