export type FactUnit = 'money' | 'days' | 'hours' | 'percent' | 'number' | 'date' | 'dates';

/** The figures from which an amount is reached. Stored lines keep these names. */
export const factUnits = {
  from: 'date',
  to: 'date',
  dates: 'dates',
  absenceDates: 'dates',
  sickDates: 'dates',
  vacationDates: 'dates',

  days: 'days',
  periodDays: 'days',
  absenceDays: 'days',
  paidDays: 'days',
  enteredDays: 'days',
  bimesterDays: 'days',
  taxDays: 'days',
  hours: 'hours',
  shiftHours: 'hours',
  percent: 'percent',
  multiplier: 'number',
  umiFactor: 'number',

  aguinaldoDays: 'days',
  sickDays: 'days',
  workedDays: 'days',
  yearDays: 'days',
  totalDays: 'days',
  monthlyWage: 'money',
  monthlyPortion: 'money',
  tax: 'money',
  halfOfFund: 'money',
  yearWages: 'money',
  wageCap: 'money',
  totalWages: 'money',
  threeMonthsWage: 'money',
  averagePtu: 'money',

  dailyWage: 'money',
  dailyAmount: 'money',
  monthlyFee: 'money',
  minimumWage: 'money',
  sbc: 'money',
  uma: 'money',
  umi: 'money',
  base: 'money',
  exemptAmount: 'money',
  exemptionLimit: 'money',

  yearVacationDays: 'days',
  proportionalDays: 'days',
  balanceDays: 'days',
  firstYearDays: 'days',
  daysPerYear: 'days',
  serviceYears: 'number',
  exemptionYears: 'number',
  integrationFactor: 'number',
  dailyAllowance: 'money',
  averageVariablePay: 'money',
  integratedWage: 'money',
  limitedWage: 'money',
  monthlyWageTax: 'money',
  earlierIncome: 'money',

  taxableIncome: 'money',
  lowerLimit: 'money',
  fixedFee: 'money',
  monthlySubsidy: 'money',
  earlierSubsidy: 'money',
  subsidy: 'money',
  monthIncome: 'money',
  incomeCap: 'money',

  owedAmount: 'money',
  paidAmount: 'money',
  totalAmount: 'money',
  balance: 'money',
  calculatedAmount: 'money',
  enteredAmount: 'money',
  requestedAmount: 'money',
  cap: 'money',
  availablePay: 'money',
} as const satisfies Record<string, FactUnit>;

export type FactName = keyof typeof factUnits;

/** In the order in which they are shown. Only the unit `dates` has a list. */
export type Facts = Partial<Record<FactName, string | string[]>>;

/** The IMSS branches to which the employee contributes. */
export const imssBranches = [
  'excessOver3Uma',
  'cashBenefits',
  'pensionersMedical',
  'disabilityAndLife',
  'oldAge',
] as const;
export type ImssBranch = (typeof imssBranches)[number];

/** The steps into which an item's amount can be split. */
export const partNames = [
  'wageInForce',
  'week',
  'revisedPeriod',
  'tax',
  'withheldEarlier',
  'severanceTax',
  'subsidyApplied',
  'subsidyReversed',
  'taxWithPayment',
  'taxOnWage',
  'taxAtRate',
  'shareByDays',
  'shareByWages',
  'excessOverPtuCap',
  ...imssBranches,
  'creditPayment',
  'excessOverCap',
  'damageInsurance',
] as const;
export type PartName = (typeof partNames)[number];
