import type { StatementLine } from '@workforce/domain/treasury/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';

const statusStyles: Record<StatementLine['status'], StatusStyle> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  matched: { tone: 'success', icon: 'check' },
  ignored: { tone: 'neutral', icon: 'eye-off-outline' },
};

export function LineStatusChip({ status }: Pick<StatementLine, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <StatusChip {...statusStyles[status]} label={t(`statements.statuses.${status}`)} />;
}
