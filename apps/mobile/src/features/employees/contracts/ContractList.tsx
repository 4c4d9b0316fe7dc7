import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { ContractRow } from './ContractRow';
import { useContracts } from './queries';

interface ContractListProps {
  employeeId: string;
  emptyMessage: string;
}

export function ContractList({ employeeId, emptyMessage }: ContractListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useContracts(employeeId)}
      emptyState={
        <EmptyState icon="file-sign" title={t('contracts.emptyTitle')} message={emptyMessage} />
      }
      renderRow={(contract) => (
        <ContractRow
          contract={contract}
          onPress={() => navigation.navigate('Contract', { contract })}
        />
      )}
    />
  );
}
