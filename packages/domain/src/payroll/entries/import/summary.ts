import { groupItems } from '../../../groupItems';
import { serializeMoney, sumValues } from '../../../money';
import type { ImportReport } from '../../../spreadsheets/schemas';
import { countActions, type RowAction } from '../../imports/schemas';
import { getRecurrence } from '../terms';
import type { RowPlan } from './planRow';
import type { EntryImport, EntryPreviewRow } from './schemas';

const MAX_PREVIEW_ROW_COUNT = 100;

function listPreviewRows(plans: RowPlan[], action: RowAction): EntryPreviewRow[] {
  return plans
    .filter((plan) => plan.action === action)
    .slice(0, MAX_PREVIEW_ROW_COUNT)
    .map(({ rowNumber, employee, fields, terms, entry }) => ({
      ...terms,
      row: rowNumber,
      employeeName: employee.name,
      concept: fields.concept,
      recurrence: getRecurrence(terms),
      previous: entry,
    }));
}

export function summarizePlans(plans: RowPlan[]): Omit<EntryImport, keyof ImportReport> {
  const validPlans = plans.filter(({ errors }) => errors.length === 0);
  const plansByConcept = groupItems(
    validPlans.filter(({ action }) => action !== 'unchanged'),
    ({ fields }) => fields.concept,
  );
  return {
    ...countActions(validPlans),
    totals: [...plansByConcept].map(([concept, conceptPlans]) => ({
      concept,
      rowCount: conceptPlans.length,
      amount: serializeMoney(
        sumValues(conceptPlans.map(({ terms }) => terms.totalAmount ?? terms.amount ?? 0)),
      ),
    })),
    newRows: listPreviewRows(validPlans, 'new'),
    changedRows: listPreviewRows(validPlans, 'changed'),
  };
}
