import type { LocalDate } from '@workforce/domain/calendar';
import type { Wage } from '@workforce/domain/employees/wages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { MoneyText } from '../../../ui/MoneyText';
import { StatusChip } from '../../../ui/StatusChip';

interface WageRowProps {
  wage: Wage;
  /** The `validFrom` of the employee's current wage. */
  currentValidFrom: LocalDate | undefined;
  onPress: () => void;
}

export function WageRow({ wage, currentValidFrom, onPress }: WageRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isCurrent = wage.validFrom === currentValidFrom;
  const isScheduled = currentValidFrom !== undefined && wage.validFrom > currentValidFrom;
  return (
    <Row
      title={t('employees.wages.from', { date: formatDate(wage.validFrom) })}
      trailing={<MoneyText variant={isCurrent ? 'strong' : 'body'} amount={wage.dailyWage} />}
      onPress={onPress}
    >
      {isCurrent && (
        <StatusChip
          tone="success"
          icon="check-circle-outline"
          label={t('employees.wages.current')}
        />
      )}
      {isScheduled && (
        <StatusChip tone="info" icon="calendar-clock" label={t('employees.wages.scheduled')} />
      )}
    </Row>
  );
}
