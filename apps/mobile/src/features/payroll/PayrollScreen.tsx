import { useNavigation } from '@react-navigation/native';
import { isFilterEmpty } from '@workforce/domain/filters';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import { EmptyState, NoResults } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { useHasAccess } from '../companies/companyContext';
import { usePayGroups } from './payGroups/queries';
import { NextPeriodRow } from './periods/NextPeriodRow';
import { PeriodFilterBar } from './periods/PeriodFilterBar';
import { PeriodRow } from './periods/PeriodRow';
import { usePeriods, type PeriodFilter } from './periods/queries';

export function PayrollScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<PeriodFilter>({});
  const periodsQuery = usePeriods(filter);
  const groupsQuery = usePayGroups();
  const isFiltered = !isFilterEmpty(filter);
  const createAction = {
    isDisabled: !useHasAccess({ payroll: 'write' }),
    onPress: () => navigation.navigate('PayrollPeriodForm'),
  };

  const nextPeriodRows = (groupsQuery.data ?? []).flatMap(({ id, memberCount, nextPeriod }) =>
    nextPeriod &&
    memberCount > 0 &&
    id === (filter.payGroupId ?? id) &&
    !filter.kind &&
    !filter.status ? (
      <NextPeriodRow key={id + nextPeriod.start} payGroupId={id} period={nextPeriod} />
    ) : (
      []
    ),
  );

  return (
    <Screen
      title={t('common.sections.Payroll')}
      actions={
        <>
          <IconButton
            icon="dots-vertical"
            label={t('payroll.tools.title')}
            onPress={() => navigation.navigate('PayrollTools')}
          />
          <IconButton icon="plus" label={t('payroll.periods.new')} {...createAction} />
        </>
      }
    >
      {(isFiltered || periodsQuery.data?.length !== 0) && (
        <PeriodFilterBar filter={filter} onChange={setFilter} />
      )}
      <PagedList
        query={{
          ...periodsQuery,
          refetch: () => groupsQuery.refetch().then(() => periodsQuery.refetch()),
        }}
        header={
          nextPeriodRows.length > 0 && (
            <Section title={t('payroll.periods.suggestions.next')}>{nextPeriodRows}</Section>
          )
        }
        renderRow={(period) => <PeriodRow period={period} />}
        emptyState={
          isFiltered ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="cash-multiple"
              title={t('payroll.periods.emptyTitle')}
              message={t('payroll.periods.emptyMessage')}
              action={{ label: t('payroll.periods.createFirst'), ...createAction }}
            />
          )
        }
      />
    </Screen>
  );
}
