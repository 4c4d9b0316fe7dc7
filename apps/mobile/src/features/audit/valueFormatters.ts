import { modules, type AccessLevels } from '@workforce/domain/access';
import type { Break } from '@workforce/domain/attendance/breaks';
import type { ValueFormat } from '@workforce/domain/audit/fields';
import type { AuditUser, AuditValues } from '@workforce/domain/audit/schemas';
import { addMinutes } from '@workforce/domain/calendar';
import type { ObligationKind } from '@workforce/domain/compliance/calendar/schemas';
import { states, type StateCode } from '@workforce/domain/compliance/calendar/states';
import { getMonthStart } from '@workforce/domain/compliance/months';
import type { InfonavitCreditType } from '@workforce/domain/employees/infonavitCredit';
import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import type { Concept } from '@workforce/domain/payroll/items/concepts';
import {
  getParameterUnit,
  type ExpiredParameter,
  type ParameterName,
} from '@workforce/domain/payroll/parameters/schemas';
import type { TaxBracket } from '@workforce/domain/payroll/parameters/taxBracket';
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
  { formatAmount, formatDate, formatDateTime, formatMoney, formatMonth, formatNumber }: Formatter,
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
    const unit = getParameterUnit(row.name as ParameterName);
    if (unit === 'days') return t('payrollParameters.dayCount', { value });
    return unit === 'percent' ? `${value}%` : formatMoney(value);
  }

  function formatObligation(kind: ObligationKind): string {
    return t(`taxCalendar.kinds.${kind}.name`);
  }

  return {
    // A row without a currency names the account or invoice that has it.
    amount: (amount: string, { currency }) =>
      typeof currency === 'string' ? formatMoney(amount, currency) : formatAmount(amount),
    boolean: (value: boolean) => t(value ? 'audit.yes' : 'audit.no'),
    coordinate: (value: string) => Number(value).toFixed(COORDINATE_DECIMAL_COUNT),
    date: formatDate,
    dates: (dates: string[]) => dates.map(formatDate).join('; '),
    fileType: (mime: string) => t(mime === 'application/pdf' ? 'audit.pdf' : 'files.photo'),
    instant: (value: string) => formatDateTime(value, timeZone),
    meters: (value: string) => `${formatNumber(value)}\u00a0m`,
    money: (amount: string) => formatMoney(amount),
    month: (month: string) => formatMonth(getMonthStart(month)),
    number: formatNumber,
    ordinal: (index: number) => formatNumber(index + 1),
    percent: (value: string) => `${value}%`,
    phone: formatPhone,
    rate: String,
    text: String,
    time: String,
    user: ({ name }: AuditUser) => name ?? t('audit.deletedAccount'),
    year: String,

    accessLevels: formatAccessLevels,
    breaks: (breaks: Break[]) =>
      breaks.map(({ start, minutes }) => `${start}–${addMinutes(start, minutes)}`).join(', '),
    concepts: (concepts: Concept[]) =>
      concepts.map((concept) => t(`payroll.concepts.${concept}`)).join(', '),
    cycle: (templateIds: (string | null)[]) => templateIds.map((id) => (id ? '●' : '○')).join(' '),
    counterpartyRole: (direction: InvoiceDirection) =>
      t(`invoices.counterparties.${direction}.singular`),
    expiredParameters: (parameters: ExpiredParameter[]) =>
      parameters.map(({ name }) => t(`payrollParameters.names.${name}`)).join(', '),
    infonavitCreditValue: formatCreditValue,
    obligationKind: formatObligation,
    obligationKinds: (kinds: ObligationKind[]) => kinds.map(formatObligation).join('; '),
    parameterValue: formatParameterValue,
    state: (code: StateCode) => states[code].name,

    adjustmentType: createOptionFormatter(t('attendance.adjustments.types', allOptions)),
    alertStatus: createOptionFormatter(t('attendance.alerts.statuses', allOptions)),
    alertType: createOptionFormatter(t('attendance.alerts.types', allOptions)),
    borderRegion: createOptionFormatter(t('compliance.diot.borderRegions', allOptions)),
    candidateStage: createOptionFormatter(t('recruitment.stages', allOptions)),
    checkInKind: createOptionFormatter(t('attendance.checkIns.kinds', allOptions)),
    checkInSource: createOptionFormatter(t('attendance.checkIns.sources', allOptions)),
    clockLayout: createOptionFormatter(t('timeClocks.layouts', allOptions)),
    concept: createOptionFormatter(t('payroll.concepts', allOptions)),
    contractKind: createOptionFormatter(t('contracts.kinds', allOptions)),
    correctionStatus: createOptionFormatter(t('corrections.statuses', allOptions)),
    disbursementStatus: createOptionFormatter(t('treasury.disbursements.statuses', allOptions)),
    documentType: createOptionFormatter(t('documents.types', allOptions)),
    employeeStatus: createOptionFormatter(t('employees.statuses', allOptions)),
    infonavitCreditType: createOptionFormatter(t('employees.infonavit.types', allOptions)),
    invoiceStatus: createOptionFormatter(t('invoices.statuses', allOptions)),
    invoiceType: createOptionFormatter(t('invoices.types', allOptions)),
    isrMethod: createOptionFormatter(t('yearlyRuns.isrMethods', allOptions)),
    leaveStatus: createOptionFormatter(t('leaves.statuses', allOptions)),
    leaveType: createOptionFormatter(t('attendance.leaveTypes', allOptions)),
    level: createOptionFormatter(t('members.levels', allOptions)),
    listedStatus: createOptionFormatter(t('listedTaxpayers.statuses', allOptions)),
    module: createOptionFormatter(t('members.modules', allOptions)),
    movementType: createOptionFormatter(t('imss.idse.types', allOptions)),
    operationType: createOptionFormatter(t('compliance.diot.operationTypes', allOptions)),
    parameterName: createOptionFormatter(t('payrollParameters.names', allOptions)),
    payFrequency: createOptionFormatter(t('payroll.periods.frequencies', allOptions)),
    periodKind: createOptionFormatter(t('payroll.kinds', allOptions)),
    payingAccountRole: createOptionFormatter(t('payrollPayments.accounts.roles', allOptions)),
    periodStatus: createOptionFormatter(t('payroll.periods.statuses', allOptions)),
    ptuRole: createOptionFormatter(t('ptu.roles', allOptions)),
    settlementKind: createOptionFormatter(t('invoices.detail.settlementKinds', allOptions)),
    settlementReason: createOptionFormatter(t('payrollSettlements.reasons', allOptions)),
    sickLeaveKind: createOptionFormatter(t('leaves.certificate.kinds', allOptions)),
    statementLineStatus: createOptionFormatter(t('statements.statuses', allOptions)),
    terminationCause: createOptionFormatter(t('employment.causes', allOptions)),
    timeZone: (zone: string) => t(`common.timeZones.${zone}`, { defaultValue: zone }),
    transactionKind: createOptionFormatter(t('treasury.transactions.kinds', allOptions)),
    wageZone: createOptionFormatter(t('projects.plants.wageZones', allOptions)),
    workerType: createOptionFormatter(t('imss.profile.workerTypes', allOptions)),
    workSchedule: createOptionFormatter(t('imss.profile.workSchedules', allOptions)),
  };
}
