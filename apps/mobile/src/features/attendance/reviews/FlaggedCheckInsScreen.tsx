import type { DecisionStatus } from '@workforce/domain/attendance/approvals/schemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PlantFilter } from '../../projects/plants/PlantFilter';
import { DecisionListScreen } from '../approvals/DecisionListScreen';
import { FlaggedCheckInRow } from './FlaggedCheckInRow';
import { useFlaggedCheckIns } from './queries';

export function FlaggedCheckInsScreen({ navigation }: ScreenProps<'FlaggedCheckIns'>): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<DecisionStatus>('pending');
  const [plant, setPlant] = useState<Plant | null>(null);
  const emptyState = (
    <EmptyState
      icon="flag-outline"
      title={t(`checkInReviews.empty.${status}`)}
      message={t('checkInReviews.emptyHint')}
    />
  );

  return (
    <DecisionListScreen
      title={t('approvals.lists.FlaggedCheckIns.title')}
      level="write"
      status={status}
      onStatusChange={setStatus}
      filters={<PlantFilter plant={plant} onChange={setPlant} />}
      query={useFlaggedCheckIns({ status, plantId: plant?.id })}
      emptyState={plant ? <NoResults /> : emptyState}
      renderRow={(checkIn, action) => <FlaggedCheckInRow checkIn={checkIn} {...action} />}
      onOpenForm={(checkIns) => navigation.navigate('CheckInReviewForm', { checkIns })}
    />
  );
}
