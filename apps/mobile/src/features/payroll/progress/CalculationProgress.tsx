import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledProgressBar } from '../../../ui/LabeledProgressBar';
import { useCalculationProgress } from './queries';

interface CalculationProgressProps {
  periodId: string;
  /** This phone is waiting for Calculate or Approve. */
  isRequested: boolean;
}

/** Shows only while a calculation runs for long, whoever started it. */
export function CalculationProgress({
  periodId,
  isRequested,
}: CalculationProgressProps): ReactNode {
  const { data, isError } = useCalculationProgress(periodId, isRequested);
  return data?.progress && !isError ? <LineProgressBar {...data.progress} /> : null;
}

export function LineProgressBar(progress: { doneCount: number; totalCount: number }): ReactNode {
  const { t } = useTranslation();
  const { doneCount, totalCount } = progress;
  if (doneCount >= totalCount) return <LabeledProgressBar label={t('payroll.progress.saving')} />;
  return (
    <LabeledProgressBar
      label={t('payroll.progress.calculating', { doneCount, totalCount })}
      progress={doneCount / totalCount}
    />
  );
}
