import { countAvailableDays } from '../../attendance/leaves/vacationBalance';
import { addDays } from '../../calendar';
import type { FieldErrors } from '../../errors';
import { Decimal, serializeMoney } from '../../money';
import { findChangeErrors, type ManualEntry } from '../entries/changeRules';
import { findNewEntryErrors } from '../entries/employeeRules';
import type { EntryTerms } from '../entries/terms';
import type { FigureName } from './figures';
import type { GivenOpening, OpeningSource } from './types';

export const creditConcepts = ['loan', 'fonacot'] as const;
type CreditConcept = (typeof creditConcepts)[number];

/** With `entry` and no `terms`, the entry is deleted. With neither, nothing changes. */
export interface CreditPlan {
  concept: CreditConcept;
  entry?: ManualEntry;
  terms?: EntryTerms;
  errors: FieldErrors;
}

/** If so, a later edit of the entry or the vacation balance stands. */
function repeatsSavedFigures(
  { asOf, givenFigures }: GivenOpening,
  { saved }: OpeningSource,
  names: FigureName[],
): boolean {
  return (
    saved?.asOf === asOf && names.every((name) => givenFigures[name] === saved.givenFigures[name])
  );
}

/** The days to add so that the balance on `asOf` equals the given one. */
export function calculateVacationAdjustment(opening: GivenOpening, source: OpeningSource): number {
  const { asOf, givenFigures } = opening;
  if (!givenFigures.vacationDays || repeatsSavedFigures(opening, source, ['vacationDays']))
    return 0;

  const approvedDates = source.vacation.approvedDates.filter((date) => date <= asOf);
  const availableDays = countAvailableDays({ ...source.vacation, approvedDates }, asOf);
  return Number(givenFigures.vacationDays) - availableDays;
}

function findRemovalError(entry: ManualEntry | undefined): FieldErrors[string] | undefined {
  if (!entry || new Decimal(entry.paidAmount).isZero()) return undefined;
  const detail = `is required, because approved lines have deducted ${entry.paidAmount}`;
  const parameters = { paidAmount: entry.paidAmount, currency: 'MXN' };
  return { code: 'ENTRY_ALREADY_PAID', detail, parameters };
}

/** Creates, corrects or deletes the entry that deducts the balance from the day after `asOf`. */
export function planCredit(
  concept: CreditConcept,
  opening: GivenOpening,
  source: OpeningSource,
): CreditPlan {
  const [balanceName, installmentName] = [`${concept}Balance`, `${concept}Installment`] as const;
  if (repeatsSavedFigures(opening, source, [balanceName, installmentName]))
    return { concept, errors: {} };

  const { [balanceName]: totalAmount, [installmentName]: installment } = opening.givenFigures;
  const entry = source.entries.find((candidate) => candidate.concept === concept);
  if (!totalAmount) {
    const error = findRemovalError(entry);
    return { concept, entry, errors: error ? { [balanceName]: error } : {} };
  }
  if (!installment) {
    return { concept, errors: { [installmentName]: { code: 'REQUIRED', detail: 'is required' } } };
  }

  const isStarted = entry && Number(entry.paidAmount) > 0;
  const terms = {
    description: entry?.description ?? null,
    startDate: isStarted ? entry.startDate : addDays(opening.asOf, 1),
    endDate: isStarted ? entry.endDate : null,
    amount: serializeMoney(Decimal.min(installment, totalAmount)),
    percent: null,
    totalAmount,
  };
  const [error] = Object.values(
    entry
      ? findChangeErrors(entry, terms, source.standing)
      : findNewEntryErrors(concept, terms, source.standing),
  );
  return { concept, entry, terms, errors: error ? { [balanceName]: error } : {} };
}
