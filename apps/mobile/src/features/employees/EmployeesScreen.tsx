import { useNavigation } from '@react-navigation/native';
import type { EmployeeFilter } from '@workforce/domain/employees/directorySchemas';
import { isFilterEmpty } from '@workforce/domain/filters';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState, NoResults } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { useHasAccess } from '../companies/companyContext';
import { EndingContractsRow } from './contracts/EndingContractsRow';
import { useEndingContractCounts } from './contracts/queries';
import { EmployeeFilterBar } from './EmployeeFilterBar';
import { EmployeeRow } from './EmployeeRow';
import { useEmployees } from './queries';

export function EmployeesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ employees: 'write' });
  const [filter, setFilter] = useState<EmployeeFilter>({});
  const contractCounts = useEndingContractCounts().data;
  const hasEndingContracts =
    contractCounts && contractCounts.endingCount + contractCounts.expiredCount > 0;

  function openForm(): void {
    navigation.navigate('EmployeeForm', {});
  }

  function openRoster(): void {
    navigation.navigate('Roster');
  }

  const noEmployees = (
    <EmptyState
      icon="account-group-outline"
      title={t('employees.emptyTitle')}
      message={t('employees.emptyMessage')}
      action={{ label: t('employees.import'), isDisabled: !canWrite, onPress: openRoster }}
      secondaryAction={{ label: t('employees.add'), isDisabled: !canWrite, onPress: openForm }}
    />
  );

  return (
    <Screen
      title={t('common.sections.Employees')}
      actions={
        <>
          <IconButton
            icon="file-table-outline"
            label={t('employees.importOrExport')}
            onPress={openRoster}
          />
          <IconButton
            icon="plus"
            label={t('employees.new')}
            isDisabled={!canWrite}
            onPress={openForm}
          />
        </>
      }
    >
      <EmployeeFilterBar offersTerminated onChange={setFilter} />
      <PagedList
        // A search finds former employees too.
        query={useEmployees({ status: filter.search ? undefined : 'notTerminated', ...filter })}
        header={
          hasEndingContracts &&
          isFilterEmpty(filter) && <EndingContractsRow counts={contractCounts} />
        }
        emptyState={isFilterEmpty(filter) ? noEmployees : <NoResults />}
        renderRow={(employee) => (
          <EmployeeRow
            employee={employee}
            onPress={() => navigation.navigate('Employee', { employeeId: employee.id })}
          />
        )}
      />
    </Screen>
  );
}
