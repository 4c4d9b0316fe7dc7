import type { ShiftTemplate } from '@workforce/domain/attendance/schedules/templateSchemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { spacing, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';

interface DayCellProps {
  caption: string;
  /** Null for a rest day. */
  template: ShiftTemplate | null;
}

/** Seven of these share a row, which limits how much their text can grow. */
const textProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.15 };

/** One day of a cycle, with its shift's start time. */
export function DayCell({ caption, template }: DayCellProps): ReactNode {
  const { tones } = useAppTheme();
  const tone = template ? 'info' : 'neutral';
  return (
    <View style={[styles.cell, template && { backgroundColor: tones.info.background }]}>
      <AppText {...textProps} variant="caption" tone={tone}>
        {caption}
      </AppText>
      <AppText {...textProps} variant="label" tone={tone} style={styles.time}>
        {template?.start ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    margin: 1,
    borderRadius: spacing.sm,
  },
  time: { fontWeight: '700' },
});
