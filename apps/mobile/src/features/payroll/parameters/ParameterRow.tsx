import { useNavigation } from '@react-navigation/native';
import type { ParameterEntry, ParameterName } from '@workforce/domain/payroll/parameters/schemas';
import { getLatestEntry, isExpired } from '@workforce/domain/payroll/parameters/validity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { StatusChip } from '../../../ui/StatusChip';
import { useParameterFormatter } from './useParameterFormatter';
import { useReferenceDate } from './useReferenceDate';

export function ParameterRow({
  entries,
  name,
}: {
  entries: ParameterEntry[];
  name: ParameterName;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue } = useParameterFormatter();
  const date = useReferenceDate();
  const entry = getLatestEntry(entries, name, date);

  return (
    <Row
      title={t(`payrollParameters.names.${name}`)}
      value={formatValue(entry)}
      onPress={() => navigation.navigate('PayrollParameter', { name })}
    >
      {isExpired(entry, date) && (
        <StatusChip
          tone="warning"
          icon="clock-alert-outline"
          label={t('payrollParameters.expired')}
        />
      )}
    </Row>
  );
}
