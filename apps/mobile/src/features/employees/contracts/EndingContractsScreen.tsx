import {
  getContractStatus,
  RENEWAL_NOTICE_DAY_COUNT,
} from '@workforce/domain/employees/contracts/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { useToday } from '../../companies/useToday';
import { useEndingContracts } from './queries';
import { RenewableRow } from './RenewableRow';

export function EndingContractsScreen({ navigation }: ScreenProps<'EndingContracts'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const dayCount = RENEWAL_NOTICE_DAY_COUNT;

  return (
    <Screen title={t('contracts.ending.title')}>
      <PagedList
        query={useEndingContracts()}
        getGroup={(contract) => {
          const key = getContractStatus(contract, today) === 'expired' ? 'expired' : 'ending';
          return { key, title: t(`contracts.ending.${key}Group`, { dayCount }) };
        }}
        renderRow={(contract) => (
          <RenewableRow
            contract={contract}
            title={contract.employeeName}
            onPress={() => navigation.navigate('Employee', { employeeId: contract.employeeId })}
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            title={t('contracts.ending.emptyTitle')}
            message={t('contracts.ending.emptyMessage', { dayCount })}
          />
        }
      />
    </Screen>
  );
}
