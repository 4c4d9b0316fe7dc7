import { allWeekdays } from '@workforce/domain/attendance/shiftSchemas';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import type { FieldProps } from '../../../ui/form/field';
import { FieldMessage } from '../../../ui/form/FieldMessage';
import { spacing, useAppTheme } from '../../../ui/theme';

/** The form value is an array of ISO weekday numbers. */
export function WeekdaysField<Input extends FieldValues, Output>({
  form,
  name,
  label,
}: FieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { field, fieldState } = useController({ control: form.control, name });
  const selectedWeekdays: number[] = field.value;
  const weekdayNames = t('attendance.schedule.weekdayNames', { returnObjects: true });

  function renderWeekday(weekday: number): ReactNode {
    const weekdayName = weekdayNames[weekday - 1];
    const isSelected = selectedWeekdays.includes(weekday);
    const otherWeekdays = selectedWeekdays.filter((selected) => selected !== weekday);
    return (
      <Pressable
        key={weekday}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={weekdayName}
        onPress={() => field.onChange(isSelected ? otherWeekdays : [...otherWeekdays, weekday])}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={[styles.circle, isSelected && { backgroundColor: colors.primary }]}>
          <AppText
            variant="label"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isSelected && { color: colors.onPrimary }}
          >
            {weekdayName?.slice(0, 3)}
          </AppText>
        </View>
      </Pressable>
    );
  }

  return (
    <View>
      <View role="group" aria-label={label} style={styles.row}>
        {allWeekdays.map(renderWeekday)}
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  target: { flex: 1, alignItems: 'center', paddingVertical: spacing.md },
  pressed: { opacity: 0.6 },
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
