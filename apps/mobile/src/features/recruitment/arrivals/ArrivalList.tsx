import type { Candidate, CandidateFilter } from '@workforce/domain/recruitment/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { ConversionSheet } from '../conversion/ConversionSheet';
import { useArrivals } from '../queries';
import { ArrivalRow } from './ArrivalRow';

interface ArrivalListProps {
  filter: CandidateFilter;
  onOpenBoard: () => void;
}

export function ArrivalList({ filter, onOpenBoard }: ArrivalListProps): ReactNode {
  const { t } = useTranslation();
  const [candidateToConvert, setCandidateToConvert] = useState<Candidate>();

  const noArrivals = (
    <EmptyState
      icon="map-marker-check-outline"
      title={t('recruitment.arrivals.emptyTitle')}
      message={t('recruitment.arrivals.emptyMessage')}
      action={{ label: t('recruitment.arrivals.openBoard'), onPress: onOpenBoard }}
    />
  );

  return (
    <>
      <PagedList
        query={useArrivals(filter)}
        emptyState={filter.search ? <NoResults /> : noArrivals}
        renderRow={(candidate) => (
          // The key keeps a recycled row from showing another candidate's pending button.
          <ArrivalRow
            key={candidate.id}
            candidate={candidate}
            onConvert={() => setCandidateToConvert(candidate)}
          />
        )}
      />
      {candidateToConvert && (
        <ConversionSheet
          candidate={candidateToConvert}
          onClose={() => setCandidateToConvert(undefined)}
        />
      )}
    </>
  );
}
