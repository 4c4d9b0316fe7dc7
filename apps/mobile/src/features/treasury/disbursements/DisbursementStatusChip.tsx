import type {
  DisbursementStatus,
  DisbursementSummary,
} from '@workforce/domain/treasury/disbursementSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';
import { reversalStyle } from '../transactions/ReversalChip';

export const disbursementStatusStyles: Record<DisbursementStatus, StatusStyle> = {
  requested: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'info', icon: 'thumb-up-outline' },
  paid: { tone: 'success', icon: 'check-circle-outline' },
  rejected: { tone: 'neutral', icon: 'close-circle-outline' },
};

export function DisbursementStatusChip(props: { disbursement: DisbursementSummary }): ReactNode {
  const { status, isReversed } = props.disbursement;
  const { t } = useTranslation();
  if (isReversed) return <StatusChip {...reversalStyle} label={t('treasury.reversed')} />;
  return (
    <StatusChip
      {...disbursementStatusStyles[status]}
      label={t(`treasury.disbursements.statuses.${status}`)}
    />
  );
}
