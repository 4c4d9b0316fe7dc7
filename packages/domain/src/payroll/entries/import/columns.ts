import type { Labels as LabelsByName } from '../../../language';
import type { Choice } from '../../../spreadsheets/choiceCells';
import type { ColumnNames } from '../../../spreadsheets/table';
import { employeeColumns } from '../../imports/employeeMatching';
import { conceptLabels } from '../../items/conceptLabels';
import { manualConcepts, recurrences, type ManualConcept, type Recurrence } from '../conceptRules';

export const entryColumns = {
  ...employeeColumns,
  concept: { es: 'Concepto', en: 'Concept' },
  startDate: { es: 'Fecha', en: 'Date', aliases: ['Fecha de inicio', 'Desde', 'From'] },
  amount: {
    es: 'Importe',
    en: 'Amount',
    aliases: ['Monto', 'Abono', 'Importe por periodo', 'Installment'],
    fallbacks: ['Cantidad', 'Valor'],
  },
  recurrence: { es: 'Frecuencia', en: 'Frequency' },
  percent: { es: 'Porcentaje', en: 'Percentage' },
  totalAmount: {
    es: 'Total de la deuda',
    en: 'Total debt',
    aliases: ['Monto total', 'Importe total'],
  },
  installmentCount: { es: 'No. de pagos', en: 'Installments', aliases: ['Pagos', 'Parcialidades'] },
  endDate: { es: 'Fecha final', en: 'End date', aliases: ['Fecha de fin', 'Hasta', 'Until'] },
  description: {
    es: 'Descripción',
    en: 'Description',
    aliases: ['Referencia', 'Reference'],
    fallbacks: ['Notas', 'Nota', 'Observaciones', 'Comentarios', 'Notes', 'Note'],
  },
  /** An export has it, and an import does not read it. */
  paidAmount: { es: 'Aplicado', en: 'Applied' },
} satisfies Record<string, ColumnNames>;
export type EntryField = keyof typeof entryColumns;

const conceptAliases: Partial<Record<ManualConcept, string[]>> = {
  bonus: ['Bonos', 'Bono de productividad', 'Gratificación'],
  commission: ['Comisión'],
  punctualityBonus: ['Bono de puntualidad', 'Puntualidad'],
  attendanceBonus: ['Bono de asistencia', 'Asistencia'],
  transport: ['Transporte', 'Ayuda de transporte'],
  groceryVouchers: ['Vales', 'Despensa'],
  alimony: ['Pensión'],
  fonacot: ['Crédito FONACOT', 'INFONACOT'],
  unionDues: ['Cuotas sindicales', 'Sindicato'],
  wageAdvance: ['Anticipo', 'Anticipo de salario', 'Advance'],
  loan: ['Préstamo', 'Préstamo personal'],
  damages: ['Daños', 'Faltante'],
};

export const conceptChoices: Choice<ManualConcept>[] = manualConcepts.map((value) => ({
  value,
  ...conceptLabels[value],
  aliases: conceptAliases[value],
}));

export const recurrenceLabels: LabelsByName<Recurrence> = {
  once: { es: 'Una vez', en: 'Once' },
  recurring: { es: 'Cada periodo', en: 'Every period' },
  installments: { es: 'En pagos', en: 'Installments' },
};

const recurrenceAliases: Record<Recurrence, string[]> = {
  once: ['Única', 'Único', 'One time'],
  recurring: ['Recurrente', 'Fijo', 'Fija', 'Permanente'],
  installments: ['Parcialidades', 'Abonos'],
};

export const recurrenceChoices: Choice<Recurrence>[] = recurrences.map((value) => ({
  value,
  ...recurrenceLabels[value],
  aliases: recurrenceAliases[value],
}));
