import { serializeMoney } from '../../../money';
import { listFieldIssues, type FieldIssue } from '../../../spreadsheets/table';
import { describeDuplicateRow } from '../../imports/parseCells';
import type { RowAction } from '../../imports/schemas';
import { calculateAddedDebt, findChangeErrors } from '../changeRules';
import { calculateDebt, findNewEntryErrors, type EmployeeStanding } from '../employeeRules';
import type { EntryField } from './columns';
import { getRowKey, type RowMatch } from './matchRows';

export interface RowPlan extends RowMatch {
  action: RowAction;
  errors: FieldIssue<EntryField>[];
}

/** The planner takes the rows in order, because an employee's debts in one file share a limit. */
export function createRowPlanner(
  savedStandings: Map<string, EmployeeStanding>,
): (match: RowMatch) => RowPlan {
  const standings = new Map(savedStandings);
  const rowNumbersByKey = new Map<string, number>();

  return (match) => {
    const { rowNumber, employee, fields, terms, entry } = match;
    const otherRow = rowNumbersByKey.get(getRowKey(match));
    rowNumbersByKey.set(getRowKey(match), rowNumber);
    if (match.isUnchanged) return { ...match, action: 'unchanged', errors: [] };

    const action = entry ? 'changed' : 'new';
    if (otherRow)
      return { ...match, action, errors: [{ ...describeDuplicateRow(otherRow), rowNumber }] };

    const standing = standings.get(employee.id);
    if (!standing) throw new RangeError(`standings lacks employee ${employee.id}`);
    const errors = entry
      ? findChangeErrors(entry, terms, standing)
      : findNewEntryErrors(fields.concept, terms, standing);
    const addedDebt = entry
      ? calculateAddedDebt(entry, terms)
      : calculateDebt(fields.concept, terms);
    const debtBalance = serializeMoney(addedDebt.plus(standing.debtBalance));
    standings.set(employee.id, { ...standing, debtBalance });
    return { ...match, action, errors: listFieldIssues(rowNumber, errors) };
  };
}
