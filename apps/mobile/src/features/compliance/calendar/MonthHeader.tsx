import { addMonths, type Month } from '@workforce/domain/compliance/months';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { spacing } from '../../../ui/theme';
import { useMonthName } from '../useMonthName';

interface MonthHeaderProps {
  month: Month;
  onChange: (month: Month) => void;
}

export function MonthHeader({ month, onChange }: MonthHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText role="heading" aria-live="polite" variant="strong" style={styles.name}>
        {useMonthName(month)}
      </AppText>
      <IconButton
        icon="chevron-left"
        label={t('compliance.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t('compliance.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  name: { flex: 1 },
});
