import type { AttendeeGroup, PlantShiftKey } from '@workforce/domain/attendance/day/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { AttendeeRow } from './AttendeeRow';
import { includeRefetch } from './includeRefetch';
import { useAttendees } from './queries';

/** A shorter list is read faster than it is searched. */
const MIN_SEARCHABLE_COUNT = 15;

export type AttendeeTab = AttendeeGroup | 'all';

interface AttendeeListProps {
  plantShiftKey: PlantShiftKey;
  tab: AttendeeTab;
  onRefresh: () => Promise<unknown>;
}

export function AttendeeList({ plantShiftKey, tab, onRefresh }: AttendeeListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = useAttendees({
    ...plantShiftKey,
    group: tab === 'all' ? undefined : tab,
    search: search || undefined,
  });
  const isSearchable = search !== undefined || (query.data?.length ?? 0) >= MIN_SEARCHABLE_COUNT;

  return (
    <PagedList
      query={includeRefetch(query, onRefresh)}
      header={isSearchable && <SearchField onSearch={setSearch} />}
      emptyState={
        search ? (
          <NoResults />
        ) : (
          <EmptyState icon="check-circle-outline" message={t(`attendanceDay.emptyTabs.${tab}`)} />
        )
      }
      renderRow={(attendee) => (
        <AttendeeRow attendee={attendee} hasStatus={tab !== 'missing' && tab !== 'late'} />
      )}
    />
  );
}
