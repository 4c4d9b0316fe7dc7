import { capNames } from '@workforce/domain/payroll/engine/deductionCaps';
import { severanceConcepts, type Concept } from '@workforce/domain/payroll/items/concepts';
import type { PayItem } from '@workforce/domain/payroll/items/schemas';
import type { en } from './translations';

type NoteName = keyof typeof en.notes;
type ExemptionName = keyof typeof en.exemptions;

const exemptionNames: Partial<Record<Concept, ExemptionName>> = {
  doubleOvertime: 'weekly',
  restDayWork: 'weekly',
  holidayWork: 'weekly',
  sundayPremium: 'sundayPremium',
  vacationPremium: 'fifteenUma',
  ptu: 'fifteenUma',
  aguinaldo: 'aguinaldo',
  retroactivePay: 'retroactivePay',
  groceryVouchers: 'welfare',
  welfare: 'welfare',
  savingsFund: 'savingsFund',
};

/** The rule that splits an earning into its taxable and exempt parts. */
export function getExemptionName(concept: Concept): ExemptionName {
  return severanceConcepts.includes(concept) ? 'severance' : (exemptionNames[concept] ?? 'none');
}

/** Why the amount differs from what its rule alone would suggest. */
export function listNoteNames({ concept, kind, facts, parts, taxable }: PayItem): NoteName[] {
  const capName = capNames[concept];
  const conditions: Partial<Record<NoteName, unknown>> = {
    enteredDays: facts.enteredDays,
    enteredAmount: facts.calculatedAmount,
    averageWage: concept === 'wage' && parts,
    restDayShare: Number(facts.absenceDays) > (facts.absenceDates?.length ?? Infinity),
    sickLeave: concept === 'wage' && facts.sickDates,
    isrAtMinimumWage: concept === 'isr' && facts.minimumWage,
    imssAtMinimumWage: concept === 'imss' && facts.minimumWage,
    article174: facts.monthlyPortion,
    noSubsidy: concept === 'isr' && facts.incomeCap,
    ...(capName && { [`${capName}Cap`]: facts.cap }),
    insufficientPay: facts.availablePay && kind === 'deduction',
    reducesTaxableIncome: kind === 'deduction' && Number(taxable) > 0,
  };
  return (Object.keys(conditions) as NoteName[]).filter((name) => conditions[name]);
}
