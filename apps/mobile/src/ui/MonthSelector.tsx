import { parseLocalDate, serializeLocalDate, type LocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../i18n/useFormatter';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface MonthSelectorProps {
  monthStart: LocalDate;
  onChange: (monthStart: LocalDate) => void;
}

export function MonthSelector({ monthStart, onChange }: MonthSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();

  function addMonths(monthCount: number): void {
    onChange(serializeLocalDate(parseLocalDate(monthStart).plus({ months: monthCount })));
  }

  return (
    <View style={styles.selector}>
      <IconButton
        icon="chevron-left"
        label={t('taxCalendar.previousMonth')}
        onPress={() => addMonths(-1)}
      />
      <AppText role="heading" variant="strong" style={styles.month}>
        {formatMonth(monthStart)}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('taxCalendar.nextMonth')}
        onPress={() => addMonths(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
});
