import type { EntryState } from '@workforce/domain/payroll/entries/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';

const stateStyles: Record<EntryState, StatusStyle> = {
  active: { tone: 'info', icon: 'clock-outline' },
  paidOff: { tone: 'success', icon: 'check-circle-outline' },
  ended: { tone: 'neutral', icon: 'stop-circle-outline' },
};

export function EntryStateChip({ state }: { state: EntryState }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip {...stateStyles[state]} label={t(`payrollEntries.states.${state}`)} />;
}
