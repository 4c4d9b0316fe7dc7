import {
  getAuditedEntity,
  isReferenceFormat,
  listAuditedFields,
  referencedEntities,
  type AuditedField,
  type FieldFormat,
} from '@workforce/domain/audit/fields';
import type { AuditEntry, AuditRecord, AuditValues } from '@workforce/domain/audit/schemas';
import type { Entity } from '@workforce/domain/entities';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter, type Formatter } from '../../i18n/useFormatter';
import { useCompany } from '../companies/companyContext';
import { fieldLabels } from './fieldLabels';
import { createValueFormatters } from './valueFormatters';

interface FormattedField {
  field: AuditedField;
  label: string;
  /** Only in an update. */
  oldValue?: string;
  value: string;
}

interface RecordFormatter {
  /** `Sofía Treviño · Jan 15, 2027`. Empty for a record without values. */
  formatName(entity: Entity, values: AuditValues): string;
  /** The fields that an update changed, or else those that have a value and are not in the name. */
  formatFields(entry: AuditEntry, record: AuditRecord): FormattedField[];
  /** The other fields of an updated record, which tell it from similar ones. */
  formatUnchangedFields(entry: AuditEntry): FormattedField[];
}

function createRecordFormatter(
  t: TFunction,
  formatter: Formatter,
  timeZone: string,
): RecordFormatter {
  const valueFormatters = createValueFormatters(t, formatter, timeZone);

  function formatValue(values: AuditValues, field: AuditedField, format: FieldFormat): string {
    const value = values[field];
    if (value === null && format === 'project') return t('employees.noProject');
    if (value === null || value === undefined) return '';
    if (isReferenceFormat(format))
      return formatName(referencedEntities[format], value as AuditValues);
    return valueFormatters[format](value as never, values);
  }

  function formatName(entity: Entity, values: AuditValues): string {
    if (entity === 'payroll_periods') {
      return formatter.formatDateRange(String(values.startDate), String(values.endDate));
    }
    return listAuditedFields(entity)
      .filter(([field]) => getAuditedEntity(entity).nameFields.includes(field))
      .map(([field, format]) => formatValue(values, field, format))
      .filter(Boolean)
      .join(' · ');
  }

  function formatChangedFields(
    entity: Entity,
    { values, oldValues }: AuditRecord,
  ): FormattedField[] {
    return listAuditedFields(entity)
      .filter(([field]) => field in oldValues)
      .map(([field, format]) => ({
        field,
        label: t(fieldLabels[field]),
        oldValue: formatValue({ ...values, ...oldValues }, field, format) || t('audit.noValue'),
        value: formatValue(values, field, format) || t('audit.noValue'),
      }));
  }

  function formatFilledFields(entity: Entity, { values }: AuditRecord): FormattedField[] {
    return listAuditedFields(entity)
      .filter(([field]) => !getAuditedEntity(entity).nameFields.includes(field))
      .map(([field, format]) => ({
        field,
        label: t(fieldLabels[field]),
        value: formatValue(values, field, format),
      }))
      .filter(({ value }) => value);
  }

  return {
    formatName,
    formatFields: ({ entity, action }, record) =>
      action === 'update'
        ? formatChangedFields(entity, record)
        : formatFilledFields(entity, record),
    formatUnchangedFields: ({ entity, action, record }) =>
      action === 'update'
        ? formatFilledFields(entity, record).filter(({ field }) => !(field in record.oldValues))
        : [],
  };
}

export function useRecordFormatter(): RecordFormatter {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  return useMemo(() => createRecordFormatter(t, formatter, timeZone), [t, formatter, timeZone]);
}
