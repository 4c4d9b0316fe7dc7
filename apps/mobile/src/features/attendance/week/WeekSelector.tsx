import { addDays, getWeekStart, type LocalDate } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { DatePicker } from '../../../ui/form/DatePicker';
import { IconButton } from '../../../ui/IconButton';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme';

interface WeekSelectorProps {
  /** A Monday. */
  startDate: LocalDate;
  onChange: (startDate: LocalDate) => void;
}

export function WeekSelector({ startDate, onChange }: WeekSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rangeText = formatDateRange(startDate, addDays(startDate, 6));

  return (
    <View style={styles.selector}>
      <IconButton
        icon="chevron-left"
        label={t('week.previous')}
        onPress={() => onChange(addDays(startDate, -7))}
      />
      <Pressable
        role="button"
        aria-label={`${t('week.title')}: ${rangeText}`}
        onPress={() => setIsPickerOpen(true)}
        style={({ pressed }) => [styles.range, pressed && styles.pressed]}
      >
        <AppText variant="strong" tone="info" numberOfLines={1} adjustsFontSizeToFit>
          {rangeText}
        </AppText>
      </Pressable>
      <IconButton
        icon="chevron-right"
        label={t('week.next')}
        onPress={() => onChange(addDays(startDate, 7))}
      />
      {isPickerOpen && (
        <DatePicker
          label={t('week.title')}
          value={startDate}
          onSelect={(date) => onChange(getWeekStart(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
