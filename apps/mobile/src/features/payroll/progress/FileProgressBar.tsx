import type { ProgressResponse } from '@workforce/domain/payroll/progress/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledProgressBar } from '../../../ui/LabeledProgressBar';

/** Counts the employees written to a file. Saving and downloading it have no count. */
export function FileProgressBar({ progress }: Partial<ProgressResponse>): ReactNode {
  const { t } = useTranslation();
  if (!progress || progress.doneCount >= progress.totalCount) {
    return <LabeledProgressBar label={t('payroll.exports.preparing')} />;
  }
  return (
    <LabeledProgressBar
      label={t('payroll.exports.progress', { replace: progress })}
      progress={progress.doneCount / progress.totalCount}
    />
  );
}
