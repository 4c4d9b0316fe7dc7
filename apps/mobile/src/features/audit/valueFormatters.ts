import { modules, type AccessLevels } from '@workforce/domain/access';
import type { ValueFormat } from '@workforce/domain/audit/fields';
import type { AuditUser, AuditValues } from '@workforce/domain/audit/schemas';
import type { InfonavitCreditType } from '@workforce/domain/employees/infonavitCredit';
import {
  isPercentParameter,
  type ExpiredParameter,
  type ParameterName,
  type TaxBracket,
} from '@workforce/domain/payroll/parameters/schemas';
import { formatPhone } from '@workforce/domain/phones';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/useFormatter';

/** `row` is the whole record, for a value whose unit is in another field. */
type ValueFormatter = (value: never, row: AuditValues) => string;

const COORDINATE_DECIMAL_COUNT = 5;
const allOptions = { returnObjects: true } as const;

function createOptionFormatter(labels: Record<string, string>): ValueFormatter {
  return (option: string) => labels[option] ?? option;
}

export function createValueFormatters(
  t: TFunction,
  { formatDate, formatDateTime, formatMoney, formatNumber }: Formatter,
  timeZone: string,
): Record<ValueFormat, ValueFormatter> {
  function formatAccessLevels(accessLevels: Partial<AccessLevels>): string {
    const lines = modules.flatMap((module) => {
      const level = accessLevels[module];
      return level ? `${t(`members.modules.${module}`)} (${t(`members.levels.${level}`)})` : [];
    });
    return lines.join(', ');
  }

  function formatCreditValue(value: string, row: AuditValues): string {
    const type = row.infonavitCreditType as InfonavitCreditType;
    if (type === 'fixedFee') return formatMoney(value);
    return `${Number(value)} ${t(`employees.infonavit.units.${type}`)}`;
  }

  function formatBracket({ lowerLimit, fixedFee, ratePercent }: TaxBracket): string {
    return `${formatMoney(lowerLimit)}: ${formatMoney(fixedFee)} + ${ratePercent}%`;
  }

  function formatParameterValue(value: string | TaxBracket[], row: AuditValues): string {
    if (Array.isArray(value)) return value.map(formatBracket).join('\n');
    return isPercentParameter(row.name as ParameterName) ? `${value}%` : formatMoney(value);
  }

  return {
    boolean: (value: boolean) => t(value ? 'audit.yes' : 'audit.no'),
    coordinate: (value: string) => Number(value).toFixed(COORDINATE_DECIMAL_COUNT),
    date: formatDate,
    fileType: (mime: string) => t(mime === 'application/pdf' ? 'audit.pdf' : 'files.photo'),
    instant: (value: string) => formatDateTime(value, timeZone),
    meters: (value: string) => `${formatNumber(value)}\u00a0m`,
    money: (amount: string) => formatMoney(amount),
    number: formatNumber,
    phone: formatPhone,
    text: String,
    time: String,
    user: ({ name }: AuditUser) => name ?? t('audit.deletedAccount'),

    accessLevels: formatAccessLevels,
    expiredParameters: (parameters: ExpiredParameter[]) =>
      parameters.map(({ name }) => t(`payrollParameters.names.${name}`)).join(', '),
    infonavitCreditValue: formatCreditValue,
    parameterValue: formatParameterValue,

    adjustmentType: createOptionFormatter(t('attendance.adjustments.types', allOptions)),
    alertStatus: createOptionFormatter(t('attendance.alerts.statuses', allOptions)),
    alertType: createOptionFormatter(t('attendance.alerts.types', allOptions)),
    candidateStage: createOptionFormatter(t('recruitment.stages', allOptions)),
    checkInKind: createOptionFormatter(t('attendance.checkIns.kinds', allOptions)),
    contractKind: createOptionFormatter(t('contracts.kinds', allOptions)),
    documentType: createOptionFormatter(t('documents.types', allOptions)),
    employeeStatus: createOptionFormatter(t('employees.statuses', allOptions)),
    infonavitCreditType: createOptionFormatter(t('employees.infonavit.types', allOptions)),
    level: createOptionFormatter(t('members.levels', allOptions)),
    module: createOptionFormatter(t('members.modules', allOptions)),
    parameterName: createOptionFormatter(t('payrollParameters.names', allOptions)),
    periodStatus: createOptionFormatter(t('payroll.periods.statuses', allOptions)),
    terminationCause: createOptionFormatter(t('employment.causes', allOptions)),
    timeZone: (zone: string) => t(`common.timeZones.${zone}`, { defaultValue: zone }),
    wageZone: createOptionFormatter(t('projects.plants.wageZones', allOptions)),
  };
}
