import type { ChecklistItem } from '@workforce/domain/employees/onboarding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { spacing, useAppTheme } from '../../../ui/theme';

/** The count of documents on file, over a bar with one segment for each required document. */
export function OnboardingProgress({ checklist }: { checklist: ChecklistItem[] }): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const completeCount = checklist.filter((item) => item.isComplete).length;

  return (
    <View style={styles.column}>
      <AppText aria-live="polite" variant="secondary">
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
