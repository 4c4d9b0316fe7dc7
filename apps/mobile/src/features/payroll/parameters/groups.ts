import { imssBranches } from '@workforce/domain/payroll/items/facts';
import {
  employerOldAgeNames,
  employerPercentNames,
} from '@workforce/domain/payroll/parameters/schemas';

/** Every parameter, in the order in which the screens list them. */
export const parameterGroups = [
  { key: 'benefits', names: ['aguinaldoDays', 'vacationPremiumPercent', 'sundayPremiumPercent'] },
  { key: 'units', names: ['minimumWageGeneral', 'minimumWageNorthernBorder', 'uma'] },
  { key: 'infonavit', names: ['umi', 'damageInsurance'] },
  {
    key: 'isr',
    names: [
      'isrTableDaily',
      'isrTableMonthly',
      'isrTableAnnual',
      'subsidyUmaPercent',
      'subsidyIncomeCap',
    ],
  },
  { key: 'imss', names: imssBranches.map((branch) => `${branch}Percent` as const) },
  { key: 'employer', names: Object.values(employerPercentNames) },
  { key: 'employerOldAge', names: employerOldAgeNames },
] as const;
