import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { AppText } from '../AppText';
import { spacing, useAppTheme, type IconName } from '../theme';
import { FieldMessage } from './FieldMessage';

interface PickerFieldProps {
  label: string;
  /** The chosen value, in the user's words. */
  valueLabel: string | undefined;
  icon?: IconName;
  hint?: string;
  warning?: string;
  error?: string;
  /** Rendered while the picker is open. */
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A field whose value is chosen in a sheet or dialog, and never typed. */
export function PickerField({
  label,
  valueLabel,
  icon = 'chevron-down',
  hint,
  warning,
  error,
  renderPicker,
}: PickerFieldProps): ReactNode {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-valuetext={valueLabel}
        onPress={openPicker}
      >
        <View style={styles.field}>
          <View style={styles.texts}>
            <AppText
              tone={error ? 'critical' : 'neutral'}
              style={valueLabel !== undefined && styles.raisedLabel}
            >
              {label}
            </AppText>
            {valueLabel !== undefined && <AppText>{valueLabel}</AppText>}
          </View>
          <Icon source={icon} size={22} color={colors.onSurfaceVariant} />
        </View>
      </TouchableRipple>
      <FieldMessage error={error} warning={warning} hint={hint} />
      {isOpen && renderPicker(() => setIsOpen(false))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  // The size of a text field's raised label.
  raisedLabel: { fontSize: 12, lineHeight: 18 },
});
