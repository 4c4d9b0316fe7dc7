import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { FilterChipRow } from '../../../../ui/FilterChipRow';
import { Row } from '../../../../ui/layout/Row';
import { Screen } from '../../../../ui/layout/Screen';
import { Section } from '../../../../ui/layout/Section';
import { Toolbar } from '../../../../ui/layout/Toolbar';
import { OptionFilter } from '../../../../ui/OptionFilter';
import { EmptyState, NoResults } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { SearchField } from '../../../../ui/SearchField';
import { usePendingPress } from '../../../../ui/usePendingPress';
import { useHasAccess } from '../../../companies/companyContext';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { AddMembersButton } from './AddMembersButton';
import { MemberActions } from './MemberActions';
import { useFetchMemberIds, useScheduleMembers } from './queries';

/** The selection is kept when the search or the crew changes. */
export function ScheduleMembersScreen({ route }: ScreenProps<'ScheduleMembers'>): ReactNode {
  const { assignment } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const { formatCrew, listCrewOptions } = useScheduleFormatter();
  const [search, setSearch] = useState('');
  const [crewIndex, setCrewIndex] = useState<number | undefined>(route.params.crewIndex);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const query = useScheduleMembers(assignment.id, { search, crewIndex });
  const fetchMemberIds = useFetchMemberIds(assignment.id);
  const hasCrews = assignment.crewCount > 1;
  const isSelectable = canWrite && (hasCrews || !assignment.projectId);
  const members = query.data ?? [];
  const isAllSelected = members.every(({ id }) => selectedIds.includes(id));

  const { handlePress: toggleAll } = usePendingPress(async () => {
    if (isAllSelected) return setSelectedIds([]);
    const matchingIds = await fetchMemberIds({ search, crewIndex });
    setSelectedIds([...new Set([...selectedIds, ...matchingIds])]);
  });

  function toggleMember(memberId: string): void {
    const otherIds = selectedIds.filter((id) => id !== memberId);
    setSelectedIds(selectedIds.includes(memberId) ? otherIds : [...otherIds, memberId]);
  }

  return (
    <Screen
      title={assignment.projectName ?? t('common.sections.Employees')}
      actions={!assignment.projectId && <AddMembersButton assignmentId={assignment.id} />}
      footer={
        selectedIds.length > 0 && (
          <MemberActions
            assignment={assignment}
            employeeIds={selectedIds}
            onDone={() => setSelectedIds([])}
          />
        )
      }
    >
      <Toolbar>
        <SearchField placeholder={t('employees.searchHint')} onSearch={setSearch} />
        {hasCrews && (
          <FilterChipRow>
            <OptionFilter
              label={t('schedules.crews.title')}
              anyLabel={t('schedules.crews.all')}
              options={listCrewOptions(assignment.crewCount)}
              value={crewIndex?.toString()}
              onChange={(value) => setCrewIndex(value === undefined ? undefined : Number(value))}
            />
          </FilterChipRow>
        )}
      </Toolbar>
      <PagedList
        query={query}
        header={
          isSelectable &&
          members.length > 0 && (
            <Section>
              <Row
                title={t('employees.selection.selectAll')}
                selection={{ role: 'checkbox', isSelected: isAllSelected }}
                onPress={toggleAll}
              />
            </Section>
          )
        }
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <EmptyState icon="account-group-outline" title={t('schedules.members.empty')} />
          )
        }
        renderRow={(member) => (
          <Row
            title={member.name}
            subtitle={`${member.employeeNumber} · ${formatCrew(member.crewIndex)}`}
            {...(isSelectable && {
              selection: { role: 'checkbox', isSelected: selectedIds.includes(member.id) },
              onPress: () => toggleMember(member.id),
            })}
          />
        )}
      />
    </Screen>
  );
}
