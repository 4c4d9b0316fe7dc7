import { lineFilters } from '@workforce/domain/payroll/lineSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FilterChip } from '../../../ui/FilterChip';
import { OptionSheet } from '../../../ui/form/OptionSheet';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { usePeriod } from '../periods/queries';
import { LineRow } from './LineRow';
import { useLines } from './queries';

const filterOptions = ['all', ...lineFilters] as const;

export function LineSearchScreen({ route }: ScreenProps<'PayrollLineSearch'>): ReactNode {
  const { periodId } = route.params;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(route.params.filter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = usePeriod(periodId).data?.status ?? 'draft';

  return (
    <Screen title={t('payroll.lines.search')}>
      <Toolbar>
        <SearchField placeholder={t('payroll.lines.searchHint')} onSearch={setSearch} />
        {status !== 'draft' && (
          <View style={styles.filters}>
            <FilterChip
              label={t('payroll.lines.filter')}
              valueLabel={filter && t(`payroll.lines.filters.${filter}`)}
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
        )}
      </Toolbar>
      <PagedList
        query={useLines(periodId, { search, filter })}
        renderRow={(line) => <LineRow line={line} status={status} />}
        emptyState={<NoResults />}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('payroll.lines.filter')}
          options={filterOptions.map((value) => ({
            value,
            label: t(`payroll.lines.filters.${value}`),
          }))}
          value={filter ?? 'all'}
          onSelect={(value) => setFilter(value === 'all' ? undefined : value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { flexDirection: 'row' } });
