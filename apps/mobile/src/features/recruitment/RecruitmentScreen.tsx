import { useNavigation } from '@react-navigation/native';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { CandidateFilter } from '@workforce/domain/recruitment/schemas';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { Toolbar } from '../../ui/layout/Toolbar';
import { EmptyState, NoResults } from '../../ui/query/EmptyState';
import { QueryView } from '../../ui/query/QueryView';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { useHasAccess } from '../companies/companyContext';
import { PlantFilter } from '../projects/plants/PlantFilter';
import { ArrivalList } from './arrivals/ArrivalList';
import { Board } from './board/Board';
import { useBoard } from './queries';

export function RecruitmentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ recruit: 'write' });
  const [view, setView] = useState<'board' | 'arrivals'>('board');
  const [search, setSearch] = useState('');
  const [plant, setPlant] = useState<Plant | null>(null);
  const filter = useMemo<CandidateFilter>(
    () => ({ search: search || undefined, plantId: plant?.id }),
    [search, plant],
  );
  const boardQuery = useBoard(filter);
  const dueArrivalCount = boardQuery.data?.dueArrivalCount ?? 0;

  const addAction = {
    label: t('recruitment.add'),
    isDisabled: !canWrite,
    onPress: () => navigation.navigate('CandidateForm', { plant }),
  };
  const noCandidates = (
    <EmptyState
      icon="account-search-outline"
      title={t('recruitment.emptyTitle')}
      message={t('recruitment.emptyMessage')}
      action={addAction}
    />
  );
  const emptyBoard = search ? <NoResults /> : noCandidates;

  return (
    <Screen
      title={t('common.sections.Recruitment')}
      actions={<IconButton {...addAction} icon="plus" label={t('recruitment.new')} />}
    >
      <Toolbar>
        <SegmentedControl
          options={[
            { value: 'board', label: t('recruitment.board.title') },
            {
              value: 'arrivals',
              label: t('recruitment.arrivals.title', { count: dueArrivalCount }),
            },
          ]}
          value={view}
          onChange={setView}
        />
        <View style={styles.filters}>
          <View style={styles.search}>
            <SearchField onSearch={setSearch} />
          </View>
          <PlantFilter plant={plant} onChange={setPlant} />
        </View>
      </Toolbar>
      {view === 'arrivals' ? (
        <ArrivalList filter={filter} onOpenBoard={() => setView('board')} />
      ) : (
        <QueryView query={boardQuery}>
          {({ columns }) =>
            columns.some((column) => column.candidateCount > 0) ? (
              <Board columns={columns} filter={filter} onRefresh={boardQuery.refetch} />
            ) : (
              emptyBoard
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1, minWidth: '55%' },
});
