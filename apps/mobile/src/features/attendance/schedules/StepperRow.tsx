import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { spacing } from '../../../ui/theme';

interface StepperRowProps {
  label: string;
  value: number;
  maximum: number;
  onChange: (value: number) => void;
}

/** A count from 1 to `maximum`. */
export function StepperRow({ label, value, maximum, onChange }: StepperRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      title={label}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={t('schedules.decrease', { label })}
            isDisabled={value <= 1}
            onPress={() => onChange(value - 1)}
          />
          <AppText aria-live="polite" variant="strong" style={styles.value}>
            {value}
          </AppText>
          <IconButton
            icon="plus"
            label={t('schedules.increase', { label })}
            isDisabled={value >= maximum}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm },
  value: { minWidth: spacing.xl, textAlign: 'center' },
});
