import { formatAccountName } from '@workforce/domain/treasury/accountName';
import type { LineQuery } from '@workforce/domain/treasury/statements/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { ConfirmAllButton } from './ConfirmAllButton';
import { LineList } from './LineList';
import { useLines, useReconciliation, useSureMatches } from './queries';

export function ReconciliationScreen({
  route,
  navigation,
}: ScreenProps<'Reconciliation'>): ReactNode {
  const { bankAccountId } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ treasury: 'write' });
  const [status, setStatus] = useState<LineQuery['status']>('pending');
  const reconciliationQuery = useReconciliation(bankAccountId);
  const linesQuery = useLines(bankAccountId, status);
  const sureMatchesQuery = useSureMatches(bankAccountId);
  const bankAccount = getVisibleData(reconciliationQuery)?.bankAccount;
  const sureMatches = status === 'pending' && getVisibleData(sureMatchesQuery);

  const importAction = {
    icon: 'file-upload-outline',
    label: t('statements.imports.open'),
    isDisabled: !canWrite || !bankAccount,
    onPress: () => bankAccount && navigation.navigate('StatementImport', { bankAccount }),
  } as const;

  async function refetchAll(): ReturnType<typeof linesQuery.refetch> {
    const [result] = await Promise.all([
      linesQuery.refetch(),
      reconciliationQuery.refetch(),
      sureMatchesQuery.refetch(),
    ]);
    return result;
  }

  return (
    <Screen
      title={t('statements.title')}
      subtitle={bankAccount && formatAccountName(bankAccount)}
      actions={<IconButton {...importAction} />}
      footer={
        bankAccount &&
        sureMatches &&
        sureMatches.items.length > 0 && (
          <ConfirmAllButton sureMatches={sureMatches} currency={bankAccount.currency} />
        )
      }
    >
      <QueryView query={reconciliationQuery}>
        {(reconciliation) =>
          reconciliation.date ? (
            <LineList
              reconciliation={reconciliation}
              query={{ ...linesQuery, refetch: refetchAll }}
              status={status}
              importAction={importAction}
              onChangeStatus={setStatus}
            />
          ) : (
            <EmptyState
              icon="bank-check"
              title={t('statements.empty.title')}
              message={t('statements.empty.message')}
              action={importAction}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
