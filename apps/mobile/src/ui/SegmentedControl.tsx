import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { CORNER_RADIUS, spacing, TOUCH_TARGET_SIZE, useAppTheme } from './theme';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** Names the choice for screen readers, where the options alone do not. */
  label?: string;
  options: Option<Value>[];
  value: Value;
  isDisabled?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isDisabled = false,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, dark } = useAppTheme();
  const selectedStyle = { backgroundColor: dark ? colors.background : colors.surface };
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={label ? `${label}: ${option.label}` : option.label}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, (pressed || isDisabled) && styles.dimmed]}
          >
            <View style={[styles.thumb, isSelected && selectedStyle]}>
              <AppText
                variant="secondary"
                tone={isSelected ? 'info' : 'neutral'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={isSelected && styles.selectedLabel}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: CORNER_RADIUS },
  segment: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: spacing.xs },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS - spacing.xs,
  },
  selectedLabel: { fontWeight: '700' },
  dimmed: { opacity: 0.6 },
});
