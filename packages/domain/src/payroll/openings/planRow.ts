import { satisfiesAccessRule, type MemberAccess } from '../../access';
import { getRestrictedEmployeeId } from '../../attendance/ownRecords';
import type { LocalDate } from '../../calendar';
import type { FieldErrors } from '../../errors';
import { listFieldIssues, type FieldIssue } from '../../spreadsheets/table';
import type { RowAction } from '../imports/schemas';
import type { ParameterValues } from '../parameters/validity';
import { findContradictions, findDateErrors } from './checkFigures';
import { deriveFigures } from './deriveFigures';
import { figureNames, type FigureName, type Figures, type OpeningField } from './figures';
import type { OpeningRow } from './parseRow';
import {
  calculateVacationAdjustment,
  creditConcepts,
  planCredit,
  type CreditPlan,
} from './planBalances';
import { deriveVariableWage, type VariableWage } from './registeredSbc';
import type { OpeningSource, ResolvedOpening } from './types';

export interface PlanContext {
  member: MemberAccess;
  /** The figures without a column keep their saved values. */
  fileFigureNames: FigureName[];
  getParameters: (date: LocalDate) => ParameterValues;
}

export interface OpeningPlan {
  source: OpeningSource;
  action: RowAction;
  /** One without figures is deleted. */
  opening: ResolvedOpening;
  variableWage?: VariableWage;
  vacationDayCount: number;
  credits: CreditPlan[];
}

/** A row with neither has no figures: it is an unused row of the template. */
export interface PlannedRow {
  plan?: OpeningPlan;
  errors: FieldIssue<OpeningField>[];
  warnings?: FieldIssue<OpeningField>[];
}

export function hasFigures(figures: Figures): boolean {
  return Object.keys(figures).length > 0;
}

function findVacationErrors(
  { vacationDayCount, source }: OpeningPlan,
  member: MemberAccess,
): FieldErrors {
  if (vacationDayCount === 0) return {};
  if (!satisfiesAccessRule(member, { attendance: 'approve' })) {
    const detail = 'changes the balance, which requires attendance: approve';
    return { vacationDays: { code: 'VACATION_NEEDS_APPROVER', detail } };
  }
  if (getRestrictedEmployeeId(member) !== source.employeeId) return {};
  return { vacationDays: { code: 'OWN_RECORD', detail: "is the caller's own balance" } };
}

function findSbcWarnings({ opening, variableWage }: OpeningPlan): FieldErrors {
  if (!variableWage || variableWage.sbc === opening.figures.registeredSbc) return {};
  const detail = `differs from the SBC that lines use, ${variableWage.sbc}`;
  const parameters = { sbc: variableWage.sbc, currency: 'MXN' };
  return { registeredSbc: { code: 'REGISTERED_SBC_DIFFERS', detail, parameters } };
}

function getAction(
  opening: ResolvedOpening,
  source: OpeningSource,
  variableWage?: VariableWage,
): RowAction {
  const { saved, variableWages } = source;
  if (!saved) return 'new';
  const isSame =
    saved.asOf === opening.asOf &&
    figureNames.every((name) => saved.figures[name] === opening.figures[name]) &&
    (!variableWage || variableWages[variableWage.bimesterStart] === variableWage.dailyAmount);
  return isSame ? 'unchanged' : 'changed';
}

export function planRow(row: OpeningRow, source: OpeningSource, context: PlanContext): PlannedRow {
  const { saved } = source;
  const keptFigures = { ...saved?.givenFigures };
  for (const name of context.fileFigureNames) delete keptFigures[name];
  const givenFigures = { ...keptFigures, ...row.figures };
  if (!saved && !hasFigures(givenFigures)) return { errors: [] };

  const locate = (errors: FieldErrors): FieldIssue<OpeningField>[] =>
    listFieldIssues(row.rowNumber, errors);
  const asOf = row.asOf ?? saved?.asOf;
  if (!asOf) return { errors: locate({ asOf: { code: 'REQUIRED', detail: 'is required' } }) };
  const given = { asOf, givenFigures };
  const dateErrors = locate(hasFigures(givenFigures) ? findDateErrors(given, source) : {});
  if (dateErrors.length > 0) return { errors: dateErrors };

  const opening = { ...given, figures: deriveFigures(given, source) };
  const variableWage = deriveVariableWage(given, source, context.getParameters(asOf));
  const plan = {
    source,
    action: getAction(opening, source, variableWage),
    opening,
    variableWage,
    vacationDayCount: calculateVacationAdjustment(given, source),
    credits: creditConcepts.map((concept) => planCredit(concept, given, source)),
  };
  const errors = [
    findContradictions(opening),
    findVacationErrors(plan, context.member),
    ...plan.credits.map((credit) => credit.errors),
  ].flatMap(locate);
  return errors.length > 0 ? { errors } : { plan, errors, warnings: locate(findSbcWarnings(plan)) };
}
