// Worker threads import this module, so it must not import the database's.
import { calculateLine } from '@workforce/domain/payroll/engine/calculateLine';
import { derivePeriodRules, type RuleSource } from '@workforce/domain/payroll/engine/periodRules';
import {
  createRevisionCalculator,
  type RevisedPeriod,
  type RevisionSources,
} from './inputs/revisionSource';
import { parseInputRow, type SharedInput } from './inputs/sourceRow';
import type { CalculatedLine } from './lineBatch';

/** All that an ordinary period's lines need besides their rows. It can be sent to a thread. */
export interface OrdinarySetup extends SharedInput {
  source: RuleSource;
  revisedPeriods: RevisedPeriod[];
}

/** Returns the function that calculates a row of `selectInputRows` with its revision sources. */
export function createRowCalculator(setup: OrdinarySetup): (row: string) => CalculatedLine {
  const rules = derivePeriodRules(setup.period, setup.source);
  const calculateRevisions = createRevisionCalculator(setup.revisedPeriods);
  return (row) => {
    const { header, input, details } = parseInputRow<RevisionSources>(setup, row);
    input.revisions = calculateRevisions(details);
    return Object.assign(calculateLine(rules, input), header);
  };
}
