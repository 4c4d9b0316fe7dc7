import { addDays, parseLocalDate, serializeLocalDate, type LocalDate } from '../../calendar';
import { extendFiling, extendPayment, extendSatPayment, type ExtensionRule } from './extensions';
import type { ObligationKind } from './schemas';
import { getIsnDueDay, type Taxpayer } from './settings';

const INDIVIDUAL_RFC_LENGTH = 13;

interface ObligationRule {
  /** Periods of this length divide the calendar year. */
  periodMonthCount: 1 | 2 | 4 | 12;
  getNominalDate: (periodEnd: LocalDate, taxpayer: Taxpayer) => LocalDate;
  findExtension?: ExtensionRule;
  isForRepseProviders?: true;
  /** Users see it, so the laws have their official Spanish names. */
  legalBasis: string;
}

/** A `day` that the month lacks gives its last day. */
function getDayOfLaterMonth(periodEnd: LocalDate, monthCount: number, day = 31): LocalDate {
  const monthEnd = parseLocalDate(periodEnd).plus({ months: monthCount }).endOf('month');
  return serializeLocalDate(monthEnd.set({ day: Math.min(day, monthEnd.day) }));
}

function getNextSeventeenth(periodEnd: LocalDate): LocalDate {
  return addDays(periodEnd, 17);
}

/** LISR art. 9: three months after the year for a company. Art. 150: April for an individual. */
function getAnnualReturnDate(yearEnd: LocalDate, { rfc }: Taxpayer): LocalDate {
  return getDayOfLaterMonth(yearEnd, rfc.length === INDIVIDUAL_RFC_LENGTH ? 4 : 3);
}

/** LFT art. 122: 60 days after the annual tax is due. */
function getPtuDate(yearEnd: LocalDate, taxpayer: Taxpayer): LocalDate {
  return addDays(getAnnualReturnDate(yearEnd, taxpayer), 60);
}

/** LFT art. 87: before 20 December. */
function getAguinaldoDate(yearEnd: LocalDate): LocalDate {
  return getDayOfLaterMonth(yearEnd, 0, 19);
}

const repseReportRule = {
  periodMonthCount: 4,
  getNominalDate: getNextSeventeenth,
  findExtension: extendFiling,
  isForRepseProviders: true,
} as const;

export const obligationRules: Record<ObligationKind, ObligationRule> = {
  federalTaxes: {
    periodMonthCount: 1,
    getNominalDate: getNextSeventeenth,
    findExtension: extendSatPayment,
    legalBasis: 'LISR arts. 14, 96 y 106; LIVA arts. 1-A y 5-D; CFF art. 12',
  },
  diot: {
    periodMonthCount: 1,
    getNominalDate: (periodEnd) => getDayOfLaterMonth(periodEnd, 1),
    findExtension: extendFiling,
    legalBasis: 'LIVA art. 32-VIII; RMF regla 4.5.1; CFF art. 12',
  },
  imss: {
    periodMonthCount: 1,
    getNominalDate: getNextSeventeenth,
    findExtension: extendPayment,
    legalBasis: 'LSS art. 39; RACERF art. 3',
  },
  rcvAndInfonavit: {
    periodMonthCount: 2,
    getNominalDate: getNextSeventeenth,
    findExtension: extendPayment,
    legalBasis: 'Transitorios de la LSS y de la Ley del INFONAVIT; RACERF art. 3; CFF art. 12',
  },
  // The states' extension rules are unverified, so the nominal date stands.
  isn: {
    periodMonthCount: 1,
    getNominalDate: (periodEnd, taxpayer) =>
      getDayOfLaterMonth(periodEnd, 1, getIsnDueDay(taxpayer)),
    legalBasis: 'Ley de Hacienda o código fiscal del estado',
  },
  icsoe: { ...repseReportRule, legalBasis: 'LSS art. 15-A' },
  sisub: { ...repseReportRule, legalBasis: 'Ley del INFONAVIT art. 29 Bis' },
  workRiskPremium: {
    periodMonthCount: 12,
    getNominalDate: (yearEnd) => getDayOfLaterMonth(yearEnd, 2),
    findExtension: extendPayment,
    legalBasis: 'LSS art. 74; RACERF arts. 3 y 32-V',
  },
  // A return may have nothing to pay, so a Friday stands.
  annualReturn: {
    periodMonthCount: 12,
    getNominalDate: getAnnualReturnDate,
    findExtension: extendFiling,
    legalBasis: 'LISR arts. 9 y 150; CFF art. 12',
  },
  ptu: { periodMonthCount: 12, getNominalDate: getPtuDate, legalBasis: 'LFT art. 122' },
  aguinaldo: { periodMonthCount: 12, getNominalDate: getAguinaldoDate, legalBasis: 'LFT art. 87' },
};
