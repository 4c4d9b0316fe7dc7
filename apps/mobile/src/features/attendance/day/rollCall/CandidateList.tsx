import type { UseQueryResult } from '@tanstack/react-query';
import type { CheckInKind } from '@workforce/domain/attendance/checkInSchemas';
import type { RollCallCandidate } from '@workforce/domain/attendance/day/rollCallSchemas';
import { splitWords } from '@workforce/domain/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { EmptyState, NoResults } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { SearchField } from '../../../../ui/SearchField';
import { SelectableRow } from '../../../../ui/selection/SelectableRow';
import type { ExplicitSelection } from '../../../../ui/selection/useExplicitSelection';

interface CandidateListProps {
  kind: CheckInKind;
  query: UseQueryResult<RollCallCandidate[]>;
  selection: ExplicitSelection;
}

/** A search only narrows the view: whoever it hides stays selected. */
export function CandidateList({ kind, query, selection }: CandidateListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const candidates = query.data ?? [];
  const words = splitWords(search);
  const matches = candidates.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
  const idsWithoutAccount = candidates.filter((item) => !item.hasAccount).map(({ id }) => id);
  const isOnlyWithoutAccount =
    selection.selectedIds.length === idsWithoutAccount.length &&
    idsWithoutAccount.every(selection.isSelected);

  const shortcuts = (
    <Section>
      <Row
        title={t('attendanceDay.selectAll', { count: candidates.length })}
        selection={{ role: 'checkbox', isSelected: selection.isAll }}
        onPress={selection.toggleAll}
      />
      {idsWithoutAccount.length > 0 && idsWithoutAccount.length < candidates.length && (
        <Row
          title={t('attendanceDay.rollCall.onlyWithoutApp', { count: idsWithoutAccount.length })}
          selection={{ role: 'checkbox', isSelected: isOnlyWithoutAccount }}
          onPress={() => selection.selectOnly(isOnlyWithoutAccount ? [] : idsWithoutAccount)}
        />
      )}
    </Section>
  );

  return (
    <PagedList
      query={query.data ? { ...query, data: matches } : query}
      header={
        (candidates.length > 0 || search !== '') && (
          <>
            <SearchField onSearch={setSearch} />
            {!search && shortcuts}
          </>
        )
      }
      emptyState={
        search ? (
          <NoResults />
        ) : (
          <EmptyState
            icon="check-circle-outline"
            message={t(`attendanceDay.rollCall.empty.${kind}`)}
          />
        )
      }
      renderRow={({ id, employeeName, employeeNumber, hasAccount }) => (
        <SelectableRow
          id={id}
          selection={selection}
          title={employeeName}
          subtitle={t(`attendanceDay.rollCall.${hasAccount ? 'number' : 'numberWithoutApp'}`, {
            employeeNumber,
          })}
        />
      )}
    />
  );
}
