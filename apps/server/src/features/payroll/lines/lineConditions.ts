import type { Concept } from '@workforce/domain/payroll/items/concepts';
import type { LineFilter } from '@workforce/domain/payroll/lineSchemas';
import { sql, type Expression } from 'kysely';

/** Conditions on `payroll_lines`, for the list's filters and for the period's counts. */
export const lineConditions: Record<LineFilter, Expression<boolean>> = {
  belowMinimumWage: sql`unmet_minimum_wage is not null`,
  shortfall: sql`shortfall > 0`,
  entered: sql`jsonb_strip_nulls(entered) <> '{}'`,
};

export function matchConcept(concept: Concept): Expression<boolean> {
  return sql`exists (
    select from json_to_recordset(items) as item (concept text, amount numeric)
    where item.concept = ${concept} and item.amount > 0
  )`;
}
