import type { AuditEntry } from '@workforce/domain/audit/schemas';
import { addDays, getLocalDate } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { DateRangeFilter } from '../../ui/DateRangeFilter';
import type { DateRange } from '../../ui/DateRangePicker';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import type { NamedRecord } from '../../ui/query/RecordSheet';
import { spacing } from '../../ui/theme';
import { useCompany } from '../companies/companyContext';
import { useToday } from '../companies/useToday';
import { EntryRow } from './EntryRow';
import { EntityFilter, getEntityFilter, type EntityOption } from './filters/EntityFilter';
import { UserFilter } from './filters/UserFilter';
import { useAuditEntries } from './queries';

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { timeZone } = useCompany();
  const today = useToday();
  const [user, setUser] = useState<NamedRecord | null>(null);
  const [entityOption, setEntityOption] = useState<EntityOption>('main');
  const [dateRange, setDateRange] = useState<DateRange>();
  const filter = { userId: user?.id, ...getEntityFilter(entityOption), ...dateRange };
  const query = useAuditEntries(filter);

  function getDayGroup({ at }: AuditEntry): { key: string; title: string } {
    const date = getLocalDate(new Date(at), timeZone);
    const titles = {
      [today]: t('common.dates.today'),
      [addDays(today, -1)]: t('common.dates.yesterday'),
    };
    return { key: date, title: titles[date] ?? formatDate(date) };
  }

  function clearFilters(): void {
    setUser(null);
    setEntityOption('main');
    setDateRange(undefined);
  }

  const showAllAction = { label: t('audit.includeRoutine'), onPress: () => setEntityOption('all') };

  return (
    <Screen title={t('audit.title')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <UserFilter user={user} onChange={setUser} />
        <EntityFilter option={entityOption} onChange={setEntityOption} />
        <DateRangeFilter range={dateRange} today={today} onChange={setDateRange} />
      </ScrollView>
      <PagedList
        // Another filter starts at the top, also when its pages are cached.
        key={JSON.stringify(filter)}
        query={query}
        getGroup={getDayGroup}
        renderRow={(entry) => <EntryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="clipboard-text-search-outline"
            title={t('common.noResults')}
            message={t('audit.emptyMessage')}
            action={{ label: t('audit.clearFilters'), variant: 'tonal', onPress: clearFilters }}
            secondaryAction={entityOption === 'main' ? showAllAction : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipScroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
