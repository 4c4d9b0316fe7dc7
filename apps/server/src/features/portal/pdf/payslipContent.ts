import { getPeriodLength, type Frequency } from '@workforce/domain/payroll/frequency';
import { paysWages } from '@workforce/domain/payroll/items/totals';
import type { PeriodKind } from '@workforce/domain/payroll/periodSchemas';
import type { Payslip } from '@workforce/domain/portal/schemas';
import { formatDate, formatDayCount, formatMoney } from './formatting';

const titles: Record<PeriodKind, string> = {
  ordinary: 'Recibo de nómina',
  aguinaldo: 'Recibo de aguinaldo',
  ptu: 'Recibo de reparto de utilidades',
  settlement: 'Recibo de finiquito',
  supplement: 'Recibo de pago complementario',
};

const frequencyLabels: Record<Frequency, string> = {
  daily: 'Diaria',
  weekly: 'Semanal',
  tenDay: 'Decenal',
  biweekly: 'Catorcenal',
  semimonthly: 'Quincenal',
  monthly: 'Mensual',
  other: 'Otra',
};

export function getTitle({ kind, items }: Payslip): string {
  const hasIndemnity = items.some(
    ({ concept }) => concept === 'threeMonthsIndemnity' || concept === 'serviceIndemnity',
  );
  return hasIndemnity ? `${titles[kind]} y liquidación` : titles[kind];
}

export function formatPeriod({
  kind,
  start,
  end,
}: Pick<Payslip, 'kind' | 'start' | 'end'>): string {
  if (kind === 'ordinary') return `Del ${formatDate(start)} al ${formatDate(end)}`;
  return kind === 'settlement' || kind === 'supplement'
    ? `Baja el ${formatDate(end)}`
    : `Ejercicio ${start.slice(0, 'YYYY'.length)}`;
}

/** Maps labels to values. */
export function getFields(payslip: Payslip): Record<string, string | null> {
  return {
    'Número de empleado': payslip.employeeNumber,
    RFC: payslip.rfc,
    CURP: payslip.curp,
    NSS: payslip.nss,
    'Fecha de ingreso': formatDate(payslip.hireDate),
    'Fecha de pago': formatDate(payslip.paymentDate),
    'Salario diario': formatMoney(payslip.dailyWage),
    ...(paysWages(payslip) && {
      'Salario base de cotización': formatMoney(payslip.sbc),
      'Días pagados': formatDayCount(payslip.daysWorked),
      'Faltas registradas': String(payslip.absenceDates.length),
    }),
    ...(payslip.kind === 'ordinary' && {
      Periodicidad: frequencyLabels[getPeriodLength(payslip).frequency],
    }),
  };
}

/** What the employee signs. It waives no right, since LFT art. 33 makes such a waiver void. */
export function formatAcknowledgment({ kind, employerName, net, hireDate, end }: Payslip): string {
  const receipt = `Recibí de ${employerName} la cantidad neta de ${formatMoney(net)} por los conceptos que detalla este recibo`;
  if (kind !== 'settlement') return `${receipt}.`;
  return `${receipt}, como finiquito de la relación de trabajo que inició el ${formatDate(hireDate)} y terminó el ${formatDate(end)}.`;
}

export function listNotes({ id, shortfall }: Payslip): string[] {
  const shortfallNote = `No se retuvieron ${formatMoney(shortfall)} de deducciones, por un tope legal o porque el pago no alcanzó.`;
  return [
    ...(Number(shortfall) > 0 ? [shortfallNote] : []),
    'Importes en pesos mexicanos. Este recibo no es un CFDI timbrado ni sustituye al comprobante fiscal de nómina.',
    `Folio interno: ${id}`,
  ];
}
