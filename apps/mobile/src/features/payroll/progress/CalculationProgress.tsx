import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '../../../ui/AppText';
import { spacing } from '../../../ui/theme';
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
  const isSaving = doneCount >= totalCount;
  const label = isSaving
    ? t('payroll.progress.saving')
    : t('payroll.progress.calculating', { doneCount, totalCount });
  return (
    <View style={styles.container}>
      <AppText variant="caption">{label}</AppText>
      <View>
        <ProgressBar
          accessibilityLabel={label}
          indeterminate={isSaving}
          progress={isSaving ? undefined : doneCount / totalCount}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.sm },
  bar: { height: spacing.sm, borderRadius: spacing.xs },
});
