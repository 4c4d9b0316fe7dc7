import type { Language } from '../../language';
import type { Choice } from '../../spreadsheets/choiceCells';
import type { EmployeeStatus } from '../directorySchemas';
import type { InfonavitCreditType } from '../infonavitCredit';
import type { RosterField } from './columns';

/** The digits are the codes of INFONAVIT's withholding notice and of SUA. */
export const creditTypeChoices: Choice<InfonavitCreditType>[] = [
  { value: 'percentage', es: 'Porcentaje', en: 'Percentage', aliases: ['1'] },
  {
    value: 'fixedFee',
    es: 'Cuota fija',
    en: 'Fixed fee',
    aliases: ['2', 'Pesos', 'Cuota fija en pesos'],
  },
  {
    value: 'umiFactor',
    es: 'Factor de descuento (VSM)',
    en: 'Discount factor (VSM)',
    aliases: ['3', 'VSM', 'UMI', 'Factor', 'Factor de descuento'],
  },
];

export const statusChoices: Choice<EmployeeStatus>[] = [
  {
    value: 'active',
    es: 'Activo',
    en: 'Active',
    aliases: ['Activa', 'Alta', 'Reingreso', 'Vigente', 'A', 'R'],
  },
  { value: 'onboarding', es: 'En ingreso', en: 'Onboarding' },
  {
    value: 'terminated',
    es: 'Baja',
    en: 'Terminated',
    aliases: ['Inactivo', 'Inactiva', 'Inactive', 'B'],
  },
];

export const booleanChoices: Choice<boolean>[] = [
  { value: true, es: 'Sí', en: 'Yes', aliases: ['Verdadero', '1'] },
  { value: false, es: 'No', en: 'No', aliases: ['Falso', '0'] },
];

const choicesByField: Partial<Record<RosterField, Choice<unknown>[]>> = {
  infonavitCreditType: creditTypeChoices,
  status: statusChoices,
  appliesSubsidy: booleanChoices,
};

/** Undefined for a field that has no fixed choices. */
export function getChoiceLabel(
  field: RosterField,
  value: unknown,
  language: Language,
): string | undefined {
  return choicesByField[field]?.find((choice) => choice.value === value)?.[language];
}
