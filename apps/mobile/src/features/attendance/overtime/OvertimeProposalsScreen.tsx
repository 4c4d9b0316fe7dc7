import type { DecisionStatus } from '@workforce/domain/attendance/approvals/schemas';
import { MIN_PROPOSAL_MINUTES } from '@workforce/domain/attendance/results/dayHours';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateRangeFilter } from '../../../ui/DateRangeFilter';
import type { DateRange } from '../../../ui/DateRangePicker';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { useToday } from '../../companies/useToday';
import { PlantFilter } from '../../projects/plants/PlantFilter';
import { DecisionListScreen } from '../approvals/DecisionListScreen';
import { ProposalRow } from './ProposalRow';
import { useOvertimeProposals } from './queries';

export function OvertimeProposalsScreen({
  navigation,
}: ScreenProps<'OvertimeProposals'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekdayDate } = useFormatter();
  const today = useToday();
  const [status, setStatus] = useState<DecisionStatus>('pending');
  const [plant, setPlant] = useState<Plant | null>(null);
  const [range, setRange] = useState<DateRange>();
  const emptyState = (
    <EmptyState
      icon="clock-plus-outline"
      title={t(`overtime.empty.${status}`)}
      message={t('overtime.emptyHint', { minutes: MIN_PROPOSAL_MINUTES })}
    />
  );

  /** The list has no date limit, so a date of another year names it. */
  function formatGroupDate(date: string): string {
    return date.startsWith(today.slice(0, 4)) ? formatWeekdayDate(date) : formatDate(date);
  }

  return (
    <DecisionListScreen
      title={t('approvals.lists.OvertimeProposals.title')}
      level="approve"
      status={status}
      onStatusChange={setStatus}
      filters={
        <>
          <PlantFilter plant={plant} onChange={setPlant} />
          <DateRangeFilter range={range} today={today} onChange={setRange} />
        </>
      }
      query={useOvertimeProposals({ status, plantId: plant?.id, ...range })}
      emptyState={plant || range ? <NoResults /> : emptyState}
      getGroup={({ date, plantId, plantName }) => ({
        key: date + plantId,
        title: `${formatGroupDate(date)} · ${plantName}`,
      })}
      renderRow={(proposal, action) => <ProposalRow proposal={proposal} {...action} />}
      onOpenForm={(proposals) => navigation.navigate('OvertimeDecisionForm', { proposals })}
    />
  );
}
