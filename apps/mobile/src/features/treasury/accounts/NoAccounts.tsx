import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/query/EmptyState';
import { useHasAccess } from '../../companies/companyContext';

export function NoAccounts({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ treasury: 'write' });
  return (
    <EmptyState
      icon="bank-outline"
      title={t('treasury.accounts.emptyTitle')}
      message={t('treasury.accounts.emptyMessage')}
      action={{ label: t('treasury.accounts.add'), isDisabled: !canWrite, onPress: onAdd }}
    />
  );
}
