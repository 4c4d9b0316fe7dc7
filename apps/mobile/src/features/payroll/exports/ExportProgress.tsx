import type { ExportName, ExportPart } from '@workforce/domain/payroll/exports/parts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '../../../ui/AppText';
import { useExportProgress } from './queries';

interface ExportProgressProps {
  periodId: string;
  name: ExportName;
  part: ExportPart;
}

/** Polls while it is mounted. Saving and downloading the file have no count. */
export function ExportProgress({ periodId, name, part }: ExportProgressProps): ReactNode {
  const { t } = useTranslation();
  const progress = useExportProgress(periodId, name, part).data?.progress;
  if (!progress || progress.doneCount === progress.totalCount) {
    return <AppText variant="secondary">{t('payroll.exports.preparing')}</AppText>;
  }

  return (
    <>
      <AppText variant="secondary">{t('payroll.exports.progress', { replace: progress })}</AppText>
      <View aria-hidden>
        <ProgressBar progress={progress.doneCount / progress.totalCount} />
      </View>
    </>
  );
}
