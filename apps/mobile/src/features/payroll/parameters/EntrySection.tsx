import type { ParameterEntry } from '@workforce/domain/payroll/parameters/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { DeleteButton } from '../../../ui/DeleteButton';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { StatusChip } from '../../../ui/StatusChip';
import { useHasAccess } from '../../companies/companyContext';
import { useDeleteParameterEntry } from './queries';
import { TaxTable } from './TaxTable';
import { useParameterFormatter } from './useParameterFormatter';

export function EntrySection({
  entry,
  isInForce,
  isOverridden,
}: {
  entry: ParameterEntry;
  isInForce: boolean;
  isOverridden: boolean;
}): ReactNode {
  const { id, value, legalSource } = entry;
  const { t } = useTranslation();
  const { formatValue, formatValidity } = useParameterFormatter();
  const canApprove = useHasAccess({ payroll: 'approve' });
  const deleteEntry = useDeleteParameterEntry();

  const deleteButton = id !== null && (
    <DeleteButton
      label={t('payrollParameters.delete')}
      title={t('payrollParameters.deleteTitle')}
      message={t('payrollParameters.deleteMessage', { value: formatValue(entry) })}
      isDisabled={!canApprove}
      onDelete={() => deleteEntry.mutateAsync(id)}
    />
  );

  return (
    <Section>
      <Row
        title={formatValue(entry)}
        subtitle={isOverridden ? t('payrollParameters.overridden') : formatValidity(entry)}
        trailing={deleteButton}
      >
        <AppText variant="secondary">{legalSource ?? t('payrollParameters.companyEntry')}</AppText>
        {isInForce && (
          <StatusChip
            tone="success"
            icon="check-circle-outline"
            label={t('payrollParameters.inForce')}
          />
        )}
      </Row>
      {Array.isArray(value) && <TaxTable brackets={value} />}
    </Section>
  );
}
