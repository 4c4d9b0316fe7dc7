import type { ColumnNames } from '../../spreadsheets/table';
import { employeeColumns } from '../imports/employeeMatching';

export const figureGroups = ['year', 'exempt', 'month', 'imss', 'balances'] as const;

interface Figure extends ColumnNames {
  group: (typeof figureGroups)[number];
  /** Money unless it is set. Only tax days can have decimals. */
  unit?: 'days' | 'taxDays';
}

/** Each of these has a column in `payroll_openings`. */
const storedFigures = {
  yearGross: { group: 'year', es: 'Percepciones del año', en: 'Year gross' },
  yearTaxable: { group: 'year', es: 'Gravado del año', en: 'Year taxable' },
  yearIsr: { group: 'year', es: 'ISR retenido del año', en: 'Year ISR withheld' },
  yearSubsidy: { group: 'year', es: 'Subsidio causado del año', en: 'Year subsidy' },
  yearWagePay: { group: 'year', es: 'Sueldos del año', en: 'Year wages' },
  yearAguinaldo: { group: 'year', es: 'Aguinaldo pagado', en: 'Aguinaldo paid' },
  yearAbsenceCount: { group: 'year', unit: 'days', es: 'Faltas del año', en: 'Year absences' },
  exemptVacationPremium: {
    group: 'exempt',
    es: 'Prima vacacional exenta',
    en: 'Exempt vacation premium',
  },
  exemptAguinaldo: { group: 'exempt', es: 'Aguinaldo exento', en: 'Exempt aguinaldo' },
  exemptPtu: { group: 'exempt', es: 'PTU exenta', en: 'Exempt PTU' },
  exemptWelfare: { group: 'exempt', es: 'Previsión social exenta', en: 'Exempt welfare benefits' },
  exemptSavingsFund: { group: 'exempt', es: 'Fondo de ahorro exento', en: 'Exempt savings fund' },
  monthTaxable: { group: 'month', es: 'Gravado del mes', en: 'Month taxable' },
  monthIsr: { group: 'month', es: 'ISR retenido del mes', en: 'Month ISR withheld' },
  monthSubsidy: { group: 'month', es: 'Subsidio causado del mes', en: 'Month subsidy' },
  monthSubsidyApplied: {
    group: 'month',
    es: 'Subsidio aplicado del mes',
    en: 'Month subsidy applied',
  },
  monthTaxDays: {
    group: 'month',
    unit: 'taxDays',
    es: 'Días pagados del mes',
    en: 'Month tax days',
  },
  registeredSbc: { group: 'imss', es: 'SBC registrado', en: 'Registered SBC', fallbacks: ['SBC'] },
  bimesterVariablePay: { group: 'imss', es: 'Variables del bimestre', en: 'Bimester variable pay' },
  bimesterWageDays: {
    group: 'imss',
    unit: 'days',
    es: 'Días devengados del bimestre',
    en: 'Bimester wage days',
  },
} satisfies Record<string, Figure>;

/** These become a vacation adjustment and entries. */
const balanceFigures = {
  vacationDays: {
    group: 'balances',
    unit: 'days',
    es: 'Saldo de vacaciones',
    en: 'Vacation balance',
  },
  loanBalance: { group: 'balances', es: 'Saldo de préstamo', en: 'Loan balance' },
  loanInstallment: { group: 'balances', es: 'Abono de préstamo', en: 'Loan installment' },
  fonacotBalance: { group: 'balances', es: 'Saldo FONACOT', en: 'FONACOT balance' },
  fonacotInstallment: { group: 'balances', es: 'Abono FONACOT', en: 'FONACOT installment' },
} satisfies Record<string, Figure>;

export type FigureName = keyof typeof storedFigures | keyof typeof balanceFigures;
export const openingFigures: Record<FigureName, Figure> = { ...storedFigures, ...balanceFigures };
export const figureNames = Object.keys(openingFigures) as FigureName[];
export const storedFigureNames = Object.keys(storedFigures) as (keyof typeof storedFigures)[];

/** Decimal strings. A figure that is left out is zero or unknown. */
export type Figures = Partial<Record<FigureName, string>>;

export const exemptFigureNames = figureNames.filter(
  (name) => openingFigures[name].group === 'exempt',
);

export const openingColumns = {
  ...employeeColumns,
  asOf: {
    es: 'Fecha de corte',
    en: 'As-of date',
    aliases: ['Corte'],
    fallbacks: ['Fecha', 'Date'],
  },
  ...openingFigures,
} satisfies Record<string, ColumnNames>;
export type OpeningField = keyof typeof openingColumns;
