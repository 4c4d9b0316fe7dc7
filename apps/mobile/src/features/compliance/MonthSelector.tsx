import { addMonths, getMonth, type Month } from '@workforce/domain/compliance/months';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Section } from '../../ui/layout/Section';
import { Toolbar } from '../../ui/layout/Toolbar';
import { useToday } from '../companies/useToday';
import { useMonthName } from './useMonthName';

interface MonthSelectorProps {
  month: Month;
  onChange: (month: Month) => void;
}

/** Steps through the months up to the current one. */
export function MonthSelector({ month, onChange }: MonthSelectorProps): ReactNode {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const monthName = useMonthName(month);
  return (
    <Toolbar>
      <Section>
        <View style={styles.row}>
          <IconButton
            icon="chevron-left"
            label={t('compliance.previousMonth')}
            onPress={() => onChange(addMonths(month, -1))}
          />
          <AppText variant="strong" aria-live="polite" style={styles.month}>
            {monthName}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('compliance.nextMonth')}
            isDisabled={month >= currentMonth}
            onPress={() => onChange(addMonths(month, 1))}
          />
        </View>
      </Section>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
});
