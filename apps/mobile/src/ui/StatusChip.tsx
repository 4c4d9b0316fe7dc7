import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { AppText } from './AppText';
import { spacing, useAppTheme, type IconName, type Tone } from './theme';

export interface StatusStyle {
  tone: Tone;
  icon: IconName;
}

export function StatusChip({ tone, icon, label }: StatusStyle & { label: string }): ReactNode {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: background }]}>
        <Icon source={icon} size={14} color={foreground} />
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip as wide as its label in a column, without fixing its alignment in a row.
  container: { flexDirection: 'row' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: 6,
  },
});
