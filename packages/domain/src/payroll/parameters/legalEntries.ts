import type { LocalDate } from '../../calendar';
import { legalOldAgeEntries } from './legalOldAgeRates';
import { legalTableEntries } from './legalTables';
import type { EmployerOldAgeName, ParameterEntry, ScalarParameterName } from './schemas';

/** The employment subsidy had another formula before this date. */
export const FIRST_SUPPORTED_DATE = '2024-05-01';

/** The least that an employer may grant: LFT arts. 87, 80 and 71. */
export const statutoryBenefits = {
  aguinaldoDays: 15,
  vacationPremiumPercent: 25,
  sundayPremiumPercent: 25,
};

type LegalValue = [validFrom: LocalDate, validTo: LocalDate | null, value: string, source: string];

type ListedName = Exclude<ScalarParameterName, EmployerOldAgeName>;

// Users see the sources, which are therefore cited by their official Spanish names.
const legalValues: Record<ListedName, LegalValue[]> = {
  uma: [
    ['2024-02-01', '2025-01-31', '108.57', 'INEGI, DOF 2024-01-10'],
    ['2025-02-01', '2026-01-31', '113.14', 'INEGI, DOF 2025-01-10'],
    ['2026-02-01', '2027-01-31', '117.31', 'INEGI, DOF 2026-01-09'],
  ],
  umi: [['2024-01-01', '2026-12-31', '100.81', 'Ley del INFONAVIT art. 44']],
  minimumWageGeneral: [
    ['2024-01-01', '2024-12-31', '248.93', 'CONASAMI, DOF nota 5711066'],
    ['2025-01-01', '2025-12-31', '278.80', 'CONASAMI, DOF 2024-12-19'],
    ['2026-01-01', '2026-12-31', '315.04', 'CONASAMI, DOF 2025-12-09'],
    ['2027-01-01', '2027-12-31', '348.12', 'CONASAMI, DOF 2026-12-21'],
  ],
  minimumWageNorthernBorder: [
    ['2024-01-01', '2024-12-31', '374.89', 'CONASAMI, DOF nota 5711066'],
    ['2025-01-01', '2025-12-31', '419.88', 'CONASAMI, DOF 2024-12-19'],
    ['2026-01-01', '2026-12-31', '440.87', 'CONASAMI, DOF 2025-12-09'],
    ['2027-01-01', '2027-12-31', '462.91', 'CONASAMI, DOF 2026-12-21'],
  ],
  subsidyUmaPercent: [
    ['2024-05-01', '2024-12-31', '11.82', 'Decreto, DOF 2024-05-01'],
    ['2025-01-01', '2025-01-31', '14.39', 'Decreto, DOF 2024-12-31, transitorio segundo'],
    ['2025-02-01', '2025-12-31', '13.80', 'Decreto, DOF 2024-12-31'],
    ['2026-01-01', '2026-01-31', '15.59', 'Decreto, DOF 2025-12-31, transitorio segundo'],
    ['2026-02-01', '2026-12-31', '15.02', 'Decreto, DOF 2025-12-31'],
    ['2027-01-01', '2027-01-31', '17.82', 'Decreto, DOF 2026-12-28, transitorio segundo'],
    ['2027-02-01', null, '17.13', 'Decreto, DOF 2026-12-28'],
  ],
  subsidyIncomeCap: [
    ['2024-05-01', '2024-12-31', '9081.00', 'Decreto, DOF 2024-05-01'],
    ['2025-01-01', '2025-12-31', '10171.00', 'Decreto, DOF 2024-12-31'],
    ['2026-01-01', '2026-12-31', '11492.66', 'Decreto, DOF 2025-12-31'],
    ['2027-01-01', null, '12699.39', 'Decreto, DOF 2026-12-28'],
  ],
  damageInsurance: [['2024-01-01', null, '15.00', 'Ley del INFONAVIT art. 51']],
  excessOver3UmaPercent: [['2024-01-01', null, '0.40', 'LSS art. 106-II']],
  cashBenefitsPercent: [['2024-01-01', null, '0.25', 'LSS art. 107']],
  pensionersMedicalPercent: [['2024-01-01', null, '0.375', 'LSS art. 25']],
  disabilityAndLifePercent: [['2024-01-01', null, '0.625', 'LSS art. 147']],
  oldAgePercent: [['2024-01-01', null, '1.125', 'LSS art. 168-II']],
  employerFixedQuotaPercent: [['2024-01-01', null, '20.40', 'LSS art. 106-I']],
  employerExcessOver3UmaPercent: [['2024-01-01', null, '1.10', 'LSS art. 106-II']],
  employerCashBenefitsPercent: [['2024-01-01', null, '0.70', 'LSS art. 107']],
  employerPensionersMedicalPercent: [['2024-01-01', null, '1.05', 'LSS art. 25']],
  employerDisabilityAndLifePercent: [['2024-01-01', null, '1.75', 'LSS art. 147']],
  employerNurseryPercent: [['2024-01-01', null, '1.00', 'LSS art. 211']],
  employerRetirementPercent: [['2024-01-01', null, '2.00', 'LSS art. 168-I']],
  employerHousingPercent: [['2024-01-01', null, '5.00', 'Ley del INFONAVIT art. 29-II']],
  aguinaldoDays: [['2024-01-01', null, `${statutoryBenefits.aguinaldoDays}`, 'LFT art. 87']],
  vacationPremiumPercent: [
    ['2024-01-01', null, `${statutoryBenefits.vacationPremiumPercent}`, 'LFT art. 80'],
  ],
  sundayPremiumPercent: [
    ['2024-01-01', null, `${statutoryBenefits.sundayPremiumPercent}`, 'LFT art. 71'],
  ],
};

/** The built-in entries, which apply to every company. */
export const legalEntries: ParameterEntry[] = [
  ...(Object.keys(legalValues) as ListedName[]).flatMap((name) =>
    legalValues[name].map(([validFrom, validTo, value, legalSource]) => ({
      id: null,
      name,
      validFrom,
      validTo,
      value,
      legalSource,
    })),
  ),
  ...legalOldAgeEntries,
  ...legalTableEntries,
];
