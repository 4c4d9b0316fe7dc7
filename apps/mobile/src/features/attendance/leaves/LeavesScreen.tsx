import { addDays } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { LeaveFilterBar, type LeaveChoices } from './LeaveFilterBar';
import { LeaveRow } from './LeaveRow';
import { useLeaves, type LeaveFilter } from './queries';

const views = ['today', 'upcoming', 'all'] as const;
type LeaveView = (typeof views)[number];

export function LeavesScreen({ navigation }: ScreenProps<'Leaves'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const canWrite = useHasAccess({ attendance: 'write' });
  const [view, setView] = useState<LeaveView>('today');
  const [choices, setChoices] = useState<LeaveChoices>({});
  const { search, plant, type, status } = choices;
  const filtersByView: Record<LeaveView, LeaveFilter> = {
    today: { status: 'approved', startDate: today, endDate: today },
    upcoming: { status: 'approved', startDate: addDays(today, 1), order: 'asc' },
    all: { status },
  };
  const query = useLeaves({ ...filtersByView[view], search, plantId: plant?.id, type });
  const isFiltered = search || plant || type || (view === 'all' && status);
  const addAction = {
    label: t('leaves.record'),
    isDisabled: !canWrite,
    onPress: () => navigation.navigate('LeaveForm', {}),
  };

  return (
    <Screen
      title={t('leaves.title')}
      actions={
        <>
          <IconButton
            icon="inbox-outline"
            label={t('leaves.requests.title')}
            onPress={() => navigation.navigate('LeaveRequests')}
          />
          <IconButton icon="plus" {...addAction} />
        </>
      }
    >
      <Toolbar>
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`leaves.list.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <LeaveFilterBar
          choices={choices}
          offersStatus={view === 'all'}
          onChange={(changes) => setChoices((current) => ({ ...current, ...changes }))}
        />
      </Toolbar>
      <PagedList
        query={query}
        emptyState={
          isFiltered ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="beach"
              title={t(`leaves.list.emptyTitles.${view}`)}
              message={t('leaves.list.emptyMessage')}
              action={addAction}
            />
          )
        }
        renderRow={(leave) => (
          <LeaveRow
            leave={leave}
            isStatusHidden={view !== 'all'}
            onPress={() => navigation.navigate('Leave', { leaveId: leave.id })}
          />
        )}
      />
    </Screen>
  );
}
