import { entryStates, type EntryFilter } from '@workforce/domain/payroll/entries/schemas';
import { entryConcepts } from '@workforce/domain/payroll/items/concepts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FilterChipRow } from '../../../ui/FilterChipRow';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { OptionFilter } from '../../../ui/OptionFilter';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { useHasAccess } from '../../companies/companyContext';
import { EntryRow } from './EntryRow';
import { useEntries } from './queries';

export function EntriesScreen({ route, navigation }: ScreenProps<'PayrollEntries'>): ReactNode {
  const { employee } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const [filter, setFilter] = useState<EntryFilter>({ state: employee ? undefined : 'active' });
  const isNarrowed = filter.search || filter.concept || (filter.state ?? 'active') !== 'active';

  const openForm = (): void => navigation.navigate('PayrollEntryForm', { employee });
  const openImport = (): void => navigation.navigate('PayrollEntryImport');
  const noEntries = (
    <EmptyState
      icon="plus-minus-variant"
      title={t('payrollEntries.emptyTitle')}
      message={t('payrollEntries.emptyMessage')}
      action={{ label: t('payrollEntries.add'), isDisabled: !canWrite, onPress: openForm }}
      secondaryAction={{ label: t('payrollEntries.import.open'), onPress: openImport }}
    />
  );

  return (
    <Screen
      title={t('payrollEntries.title')}
      subtitle={employee?.name}
      actions={
        <>
          <IconButton
            icon="file-table-outline"
            label={t('employees.importOrExport')}
            onPress={openImport}
          />
          <IconButton
            icon="plus"
            label={t('payrollEntries.new')}
            isDisabled={!canWrite}
            onPress={openForm}
          />
        </>
      }
    >
      <Toolbar>
        {!employee && (
          <SearchField onSearch={(search) => setFilter((old) => ({ ...old, search }))} />
        )}
        <FilterChipRow>
          <OptionFilter
            label={t('payrollEntries.state')}
            anyLabel={t('payrollEntries.anyState')}
            options={entryStates.map((value) => ({
              value,
              label: t(`payrollEntries.states.${value}`),
            }))}
            value={filter.state}
            onChange={(state) => setFilter({ ...filter, state })}
          />
          <OptionFilter
            label={t('payrollEntries.concept')}
            anyLabel={t('payrollEntries.anyConcept')}
            options={entryConcepts.map((value) => ({
              value,
              label: t(`payroll.concepts.${value}`),
            }))}
            value={filter.concept}
            onChange={(concept) => setFilter({ ...filter, concept })}
          />
        </FilterChipRow>
      </Toolbar>
      <PagedList
        query={useEntries({ ...filter, employeeId: employee?.id })}
        getGroup={({ employeeId, employeeName, employeeNumber }) => ({
          key: employeeId,
          title: employee ? undefined : `${employeeName} · ${employeeNumber}`,
        })}
        renderRow={(entry) => <EntryRow entry={entry} />}
        emptyState={isNarrowed ? <NoResults /> : noEntries}
      />
    </Screen>
  );
}
