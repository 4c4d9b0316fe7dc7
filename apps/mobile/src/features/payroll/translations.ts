import { selectLabels } from '@workforce/domain/language';
import { conceptLabels, periodKindLabels } from '@workforce/domain/payroll/items/conceptLabels';
import * as periodExports from './exports/translations';
import * as explanations from './lines/explanations/translations';
import * as lines from './lines/translations';
import * as periods from './periods/translations';
import * as progress from './progress/translations';

export const en = {
  concepts: selectLabels(conceptLabels, 'en'),
  kinds: selectLabels(periodKindLabels, 'en'),
  explanations: explanations.en,
  exports: periodExports.en,
  lines: lines.en,
  periods: periods.en,
  progress: progress.en,
  tools: {
    title: 'Payroll tools',
    everyPeriod: 'Every period',
    yearly: 'Once a year',
    setup: 'Setup',
  },
  errors: {
    PERIOD_OVERLAP: 'Another period already covers some of these days.',
    PERIOD_TOO_EARLY: 'Payroll can be calculated from May 2024 on.',
    PERIOD_TOO_LONG: 'A period has at most {{maximum}} days.',
    BEFORE_PERIOD_START: 'Cannot be before the first day.',
    CUTOFF_OUTSIDE_PERIOD: 'Choose a day of the period, or the day before it.',
    PERIOD_ALREADY_ADJUSTED:
      'A later approved period has an adjustment for this one. Reopen that one first.',
    PERIOD_IS_EMPTY: 'This period has no employees.',
    RECALCULATION_REQUIRED: 'Some amounts have changed. Calculate again, then approve.',
    PARAMETER_EXPIRED: 'A legal value has expired. Calculate again to see which.',
    BELOW_MINIMUM_WAGE: 'A wage is below the legal minimum. Calculate again to see whose.',
    INVALID_DAYS: 'Enter days such as 14 or 13.5.',
    IMPLAUSIBLE_VALUE: 'Check the published value. It must be from ${{minimum}} to ${{maximum}}.',
    INVALID_RATE: 'Enter a percentage below 100, such as 17.13.',
    INVALID_TAX_TABLE: 'The lower limits must start at 0.01 and increase.',
  },
};

export const es: typeof en = {
  concepts: selectLabels(conceptLabels, 'es'),
  kinds: selectLabels(periodKindLabels, 'es'),
  explanations: explanations.es,
  exports: periodExports.es,
  lines: lines.es,
  periods: periods.es,
  progress: progress.es,
  tools: {
    title: 'Herramientas de nómina',
    everyPeriod: 'Cada periodo',
    yearly: 'Una vez al año',
    setup: 'Configuración',
  },
  errors: {
    PERIOD_OVERLAP: 'Otro periodo ya cubre algunos de estos días.',
    PERIOD_TOO_EARLY: 'La nómina se puede calcular desde mayo de 2024.',
    PERIOD_TOO_LONG: 'Un periodo tiene como máximo {{maximum}} días.',
    BEFORE_PERIOD_START: 'No puede ser antes del primer día.',
    CUTOFF_OUTSIDE_PERIOD: 'Elige un día del periodo o el día anterior.',
    PERIOD_ALREADY_ADJUSTED:
      'Un periodo posterior ya aprobado tiene un ajuste de este. Reabre aquel primero.',
    PERIOD_IS_EMPTY: 'Este periodo no tiene personal.',
    RECALCULATION_REQUIRED: 'Algunos importes cambiaron. Vuelve a calcular y luego aprueba.',
    PARAMETER_EXPIRED: 'Un valor legal venció. Vuelve a calcular para ver cuál.',
    BELOW_MINIMUM_WAGE: 'Un salario es menor al mínimo legal. Vuelve a calcular para ver cuál.',
    INVALID_DAYS: 'Escribe días como 14 o 13.5.',
    IMPLAUSIBLE_VALUE: 'Revisa el valor publicado. Debe estar entre ${{minimum}} y ${{maximum}}.',
    INVALID_RATE: 'Escribe un porcentaje menor que 100, como 17.13.',
    INVALID_TAX_TABLE: 'Los límites inferiores deben empezar en 0.01 e ir en aumento.',
  },
};
