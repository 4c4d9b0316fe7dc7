import { selectLabels } from '@workforce/domain/language';
import { openingFigures } from '@workforce/domain/payroll/openings/figures';

export const en = {
  title: 'Opening figures',
  purpose: 'Coming from another payroll system?',
  purposeHint:
    'Import what it paid this year, so that ISR, the subsidy, the aguinaldo, vacation and loans continue from there.',
  asOf: 'As-of date',
  asOfHint: 'The day of the last payment made with the other system.',
  asOfNotice: 'Imported from the earlier system, as of {{date}}.',
  templateHint:
    'One row for each employee, with the figures imported so far. Leave empty what does not apply.',
  correctionHint: 'To correct a figure, import the file again. It replaces the earlier figures.',
  compareTotals: 'These are the file’s totals. Compare them with the other system’s report.',
  fileName: 'opening-figures',
  derived: 'Calculated',
  days_one: '1 day',
  days_other: '{{days}} days',
  figures: selectLabels(openingFigures, 'en'),
  groups: {
    year: 'Year to date',
    exempt: 'Exemptions used',
    month: 'Month to date',
    imss: 'IMSS',
    balances: 'Balances',
  },
  errors: {
    OPENING_BEFORE_HIRE:
      'This employee was hired later, on {{date}}. Leave the row’s figures empty.',
    OPENING_OVERLAPS_PERIOD:
      'A period approved here already covers this date. Give the figures as of {{date}} or earlier.',
    PERIOD_OVERLAPS_OPENING:
      'The opening figures of {{employeeName}} run through {{date}}, so this period would count twice. Import them as of an earlier date.',
    EXCEEDS_OTHER_FIGURE: 'Cannot be more than “{{en}}”, which is {{amount}}.',
    GROSS_BELOW_PARTS: 'The taxable and exempt amounts already add up to {{amount}}.',
    VACATION_NEEDS_APPROVER:
      'Only someone who approves attendance can change vacation balances. Ask them to import the file, or empty this column.',
    REGISTERED_SBC_DIFFERS: 'By the wage and the legal cap, payroll will use {{sbc}}.',
  },
};

export const es: typeof en = {
  title: 'Acumulados iniciales',
  purpose: '¿Vienes de otro sistema de nómina?',
  purposeHint:
    'Importa lo que pagó este año para que el ISR, el subsidio, el aguinaldo, las vacaciones y los préstamos continúen desde ahí.',
  asOf: 'Fecha de corte',
  asOfHint: 'El día del último pago hecho con el otro sistema.',
  asOfNotice: 'Importados del sistema anterior, con corte al {{date}}.',
  templateHint:
    'Una fila por persona, con lo que ya se haya importado. Deja vacío lo que no aplique.',
  correctionHint: 'Para corregir una cifra, importa el archivo otra vez. Reemplaza las anteriores.',
  compareTotals: 'Estos son los totales del archivo. Compáralos con el reporte del otro sistema.',
  fileName: 'acumulados-iniciales',
  derived: 'Calculado',
  days_one: '1 día',
  days_other: '{{days}} días',
  figures: selectLabels(openingFigures, 'es'),
  groups: {
    year: 'Acumulado del año',
    exempt: 'Exenciones utilizadas',
    month: 'Acumulado del mes',
    imss: 'IMSS',
    balances: 'Saldos',
  },
  errors: {
    OPENING_BEFORE_HIRE:
      'Esta persona ingresó después, el {{date}}. Deja vacías las cifras de la fila.',
    OPENING_OVERLAPS_PERIOD:
      'Un periodo aprobado aquí ya cubre esta fecha. Da las cifras con corte al {{date}} o antes.',
    PERIOD_OVERLAPS_OPENING:
      'Los acumulados iniciales de {{employeeName}} llegan al {{date}} y este periodo contaría dos veces. Impórtalos con un corte anterior.',
    EXCEEDS_OTHER_FIGURE: 'No puede ser mayor que “{{es}}”, que es {{amount}}.',
    GROSS_BELOW_PARTS: 'Lo gravado y lo exento ya suman {{amount}}.',
    VACATION_NEEDS_APPROVER:
      'Solo quien aprueba la asistencia puede cambiar saldos de vacaciones. Pídele que importe el archivo, o vacía esta columna.',
    REGISTERED_SBC_DIFFERS: 'Por el salario y el tope legal, la nómina usará {{sbc}}.',
  },
};
