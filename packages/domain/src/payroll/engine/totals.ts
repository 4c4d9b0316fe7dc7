/** Summed over the employee's other lines that are paid in the same month. */
export const monthTotalNames = [
  'taxable',
  'ordinaryIsr',
  'taxDays',
  'subsidy',
  'netSubsidyApplied',
] as const;

/** Summed over those that are paid in the same year, because the exemptions have yearly limits. */
export const yearTotalNames = [
  'exemptVacationPremium',
  'exemptAguinaldo',
  'exemptPtu',
  'exemptWelfare',
  'exemptSavingsFund',
] as const;

export type MonthToDate = Record<(typeof monthTotalNames)[number], string>;
export type YearToDate = Record<(typeof yearTotalNames)[number], string>;

/**
 * The figures of a line that later calculations add up. `taxable` leaves out `taxableSeverance`,
 * and `ordinaryIsr` the tax on it. `netSubsidyApplied` is the subsidy that reduced a tax, less what has
 * been reversed.
 */
export interface LineTotals extends MonthToDate, YearToDate {
  taxableSeverance: string;
  /** The pay that enters the next bimester's SBC, and the days with earned wage that divide it. */
  variablePay: string;
  wageDays: string;
}
