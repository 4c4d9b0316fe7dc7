import type { LocalDate } from '@workforce/domain/calendar';
import type { Wage } from '@workforce/domain/employees/wages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { MoneyText } from '../../../ui/MoneyText';
import { ValidityChip } from '../ValidityChip';

interface WageRowProps {
  wage: Wage;
  /** The `validFrom` of the employee's current wage. */
  currentValidFrom: LocalDate | null;
  onPress: () => void;
}

export function WageRow({ wage, currentValidFrom, onPress }: WageRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { validFrom, dailyWage } = wage;
  return (
    <Row
      title={t('employees.history.from', { date: formatDate(validFrom) })}
      trailing={
        <MoneyText
          variant={validFrom === currentValidFrom ? 'strong' : 'body'}
          amount={dailyWage}
        />
      }
      onPress={onPress}
    >
      {currentValidFrom && (
        <ValidityChip validFrom={validFrom} currentValidFrom={currentValidFrom} />
      )}
    </Row>
  );
}
