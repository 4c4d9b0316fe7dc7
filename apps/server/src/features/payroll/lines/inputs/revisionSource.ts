// Worker threads import this module, so it must not import the database's.
import type { LineInput, Revision } from '@workforce/domain/payroll/engine/lineInput';
import { derivePeriodRules, type RuleSource } from '@workforce/domain/payroll/engine/periodRules';
import { calculateRevision, type PaymentHistory } from '@workforce/domain/payroll/engine/revisions';
import {
  createInput,
  createTimeInput,
  type SharedInput,
  type TermSource,
  type TimeSource,
} from './sourceRow';

/** A final period that is calculated again, without its cutoff date. */
export interface RevisedPeriod extends SharedInput {
  source: RuleSource;
  /** Only of a settlement, whose dates do not give it. */
  wageDayCount?: number;
}

type RevisionSource = { time: TimeSource } & Omit<PaymentHistory, 'approvedInput'> &
  ({ approvedInput: LineInput; terms: null } | { approvedInput: null; terms: TermSource });

/** One element for each revised period. It is null if the employee has no change in that period. */
export type RevisionSources = (RevisionSource | null)[];

export type ChangeInput = (input: LineInput) => LineInput;

function createCurrentInput(shared: SharedInput, source: RevisionSource): LineInput {
  return source.approvedInput
    ? { ...source.approvedInput, ...createTimeInput(shared, source.time) }
    : createInput(shared, source.time, source.terms);
}

/** Derives the rules of `periods` once, and returns the function that revises one employee. */
export function createRevisionCalculator(
  periods: RevisedPeriod[],
  changeInput: ChangeInput = (input) => input,
): (sources: RevisionSources) => Revision[] {
  const revisions = periods.map((shared) => {
    const rules = derivePeriodRules(shared.period, shared.source);
    return { shared, rules: { ...rules, baseDays: shared.wageDayCount ?? rules.baseDays } };
  });
  return (sources) =>
    revisions.flatMap(({ shared, rules }, index) => {
      const source = sources[index];
      if (!source) return [];
      const input = changeInput(createCurrentInput(shared, source));
      return calculateRevision(shared.period, rules, input, source) ?? [];
    });
}
