import { Decimal, serializeMoney } from '@workforce/domain/money';
import { getPeriodLength, type Frequency } from '@workforce/domain/payroll/frequency';
import type { Payslip } from '@workforce/domain/portal/schemas';
import { formatDate, formatDayCount, formatMoney } from './formatting';

export interface FieldGroup {
  heading: string;
  name: string;
  /** Each row maps labels to values. */
  rows: Record<string, string | null>[];
}

export interface ConceptTable {
  heading: string;
  concepts: { label: string; amount: string; details: { label: string; amount?: string }[] }[];
  total: { label: string; amount: string };
}

const frequencyLabels: Record<Frequency, string> = {
  daily: 'Diaria',
  weekly: 'Semanal',
  tenDay: 'Decenal',
  biweekly: 'Catorcenal',
  semimonthly: 'Quincenal',
  monthly: 'Mensual',
  other: 'Otra',
};

const deductionLabels: Record<string, string> = {
  wage: 'Sueldo',
  isr: 'ISR',
  tax: 'Impuesto según tarifa',
  subsidyApplied: 'Subsidio para el empleo',
  subsidyReversed: 'Ajuste mensual del subsidio',
  imss: 'IMSS',
  excessOver3Uma: 'Excedente de 3 UMA',
  cashBenefits: 'Prestaciones en dinero',
  pensionersMedical: 'Gastos médicos de pensionados',
  disabilityAndLife: 'Invalidez y vida',
  oldAge: 'Cesantía y vejez',
  infonavit: 'INFONAVIT',
  creditPayment: 'Amortización del crédito',
  damageInsurance: 'Seguro de daños',
};

export function listFieldGroups(payslip: Payslip): FieldGroup[] {
  const { sbc, absenceDates } = payslip;
  return [
    {
      heading: 'Patrón',
      name: payslip.employerName,
      rows: [{ RFC: payslip.employerRfc, 'Registro patronal': payslip.employerReg }],
    },
    {
      heading: 'Persona trabajadora',
      name: payslip.employeeName,
      rows: [
        {
          'Número de empleado': payslip.employeeNumber,
          RFC: payslip.rfc,
          NSS: payslip.nss,
          'Fecha de ingreso': formatDate(payslip.hireDate),
        },
        { CURP: payslip.curp, 'Salario base de cotización': formatMoney(sbc) },
      ],
    },
    {
      heading: 'Periodo',
      name: `Del ${formatDate(payslip.start)} al ${formatDate(payslip.end)}`,
      rows: [
        {
          Periodicidad: frequencyLabels[getPeriodLength(payslip).frequency],
          'Fecha de pago': formatDate(payslip.paymentDate),
          'Días pagados': formatDayCount(payslip.daysWorked),
          'Faltas registradas': String(absenceDates.length),
        },
      ],
    },
  ];
}

function listConcepts(items: Payslip['items']): ConceptTable['concepts'] {
  return items.map(({ concept, amount, parts = [] }) => ({
    label: deductionLabels[concept] ?? concept,
    amount: formatMoney(amount),
    details: parts.map((part) => ({
      label: deductionLabels[part.name] ?? part.name,
      amount: formatMoney(part.amount ?? '0'),
    })),
  }));
}

export function getEarningsTable({ gross, items }: Payslip): ConceptTable {
  return {
    heading: 'Percepciones',
    concepts: listConcepts(items.filter(({ kind }) => kind !== 'deduction')),
    total: { label: 'Total de percepciones', amount: formatMoney(gross) },
  };
}

export function getDeductionsTable({ gross, net, items }: Payslip): ConceptTable {
  const amount = formatMoney(serializeMoney(Decimal.sub(gross, net)));
  return {
    heading: 'Deducciones',
    concepts: listConcepts(items.filter(({ kind }) => kind === 'deduction')),
    total: { label: 'Total de deducciones', amount },
  };
}

export function listNotes({ id, shortfall }: Payslip): string[] {
  const shortfallNote = `El pago no cubrió ${formatMoney(shortfall)} de deducciones, que no se retuvieron.`;
  return [
    ...(Number(shortfall) > 0 ? [shortfallNote] : []),
    'Importes en pesos mexicanos. Este recibo no es un CFDI timbrado ni sustituye al comprobante fiscal de nómina.',
    `Folio interno: ${id}`,
  ];
}
