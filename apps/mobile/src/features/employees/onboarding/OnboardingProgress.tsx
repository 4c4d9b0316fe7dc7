import type { ChecklistItem } from '@workforce/domain/employees/onboarding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../../ui/AppText';
import { spacing, useAppTheme } from '../../../ui/theme';

interface OnboardingProgressProps extends Pick<AppTextProps, 'variant'> {
  checklist: ChecklistItem[];
}

/** The count of documents on file, over a bar with one segment for each required document. */
export function OnboardingProgress({ checklist, variant }: OnboardingProgressProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const completeCount = checklist.filter((item) => item.isComplete).length;

  return (
    <View style={styles.column}>
      <AppText aria-live="polite" variant={variant}>
        {t('onboarding.progress', { completeCount, totalCount: checklist.length })}
      </AppText>
      <View style={styles.bar}>
        {checklist.map(({ type }, index) => {
          const backgroundColor =
            index < completeCount ? tones.success.foreground : colors.outlineVariant;
          return <View key={type} style={[styles.segment, { backgroundColor }]} />;
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm, paddingBottom: spacing.xs },
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
