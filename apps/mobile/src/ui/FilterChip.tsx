import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { AppText } from './AppText';
import { spacing, TOUCH_TARGET_SIZE, useAppTheme } from './theme';

interface FilterChipProps {
  label: string;
  /** The chosen value's name, shown instead of `label`. */
  valueLabel?: string;
  onPress: () => void;
}

/** Opens the sheet of one filter. */
export function FilterChip({ label, valueLabel, onPress }: FilterChipProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const tone = valueLabel ? 'info' : 'neutral';
  return (
    <Pressable
      role="button"
      aria-label={valueLabel ? `${label}: ${valueLabel}` : label}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: valueLabel ? tones.info.background : colors.surface },
        ]}
      >
        <AppText variant="secondary" tone={tone} numberOfLines={1} style={styles.label}>
          {valueLabel ?? label}
        </AppText>
        <Icon source="chevron-down" size={18} color={tones[tone].foreground} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: 18,
  },
  label: { flexShrink: 1, fontWeight: '500' },
});
