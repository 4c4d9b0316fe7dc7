import type { ParameterEntry } from '@workforce/domain/payroll/parameters/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { TaxTable } from './TaxTable';
import { useParameterFormatter } from './useParameterFormatter';

/** A tax table shows its rows when it is pressed. */
export function UsedEntryRow({ entry }: { entry: ParameterEntry }): ReactNode {
  const { id, name, validFrom, value } = entry;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatValue } = useParameterFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const since = t('payrollParameters.since', { date: formatDate(validFrom) });

  return (
    <>
      <Row
        title={t(`payrollParameters.names.${name}`)}
        subtitle={id === null ? since : `${since}\n${t('payrollParameters.companyEntry')}`}
        value={formatValue(entry)}
        onPress={Array.isArray(value) ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {isExpanded && Array.isArray(value) && <TaxTable brackets={value} />}
    </>
  );
}
