import { countDays } from '@workforce/domain/calendar';
import type { Contract } from '@workforce/domain/employees/contracts/schemas';
import {
  getContractStatus,
  getEffectiveEnd,
  type ContractStatus,
} from '@workforce/domain/employees/contracts/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';
import { useToday } from '../../companies/useToday';

const stylesByStatus: Record<ContractStatus, StatusStyle> = {
  upcoming: { tone: 'info', icon: 'calendar-arrow-right' },
  current: { tone: 'success', icon: 'check-circle-outline' },
  ending: { tone: 'warning', icon: 'clock-alert-outline' },
  expired: { tone: 'critical', icon: 'calendar-remove-outline' },
  ended: { tone: 'neutral', icon: 'history' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

export function ContractStatusChip({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const status = getContractStatus(contract, today);
  const end = getEffectiveEnd(contract);

  function getLabel(): string {
    if (status === 'ending')
      return t('contracts.endsIn', { count: countDays(today, end ?? today) - 1 });
    if (status === 'ended' && end === contract.terminationDate)
      return t('contracts.endedByTermination');
    return t(`contracts.statuses.${status}`);
  }

  return <StatusChip {...stylesByStatus[status]} label={getLabel()} />;
}
