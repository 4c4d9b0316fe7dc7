import type { AnnualIsr, AnnualIsrResult } from '@workforce/domain/payroll/annualIsr/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';

const resultStyles: Record<AnnualIsrResult, StatusStyle> = {
  due: { tone: 'warning', icon: 'minus-circle-outline' },
  credit: { tone: 'success', icon: 'plus-circle-outline' },
  even: { tone: 'neutral', icon: 'equal' },
  skipped: { tone: 'neutral', icon: 'cancel' },
};

export function ResultChip({ row: { result, skipReason } }: { row: AnnualIsr }): ReactNode {
  const { t } = useTranslation();
  const label = t(
    skipReason ? `annualIsr.skipReasons.${skipReason}` : `annualIsr.results.${result}`,
  );
  return <StatusChip {...resultStyles[result]} label={label} />;
}
