import type { Concept } from '@workforce/domain/payroll/items/concepts';
import type { LineFilter, PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { EmployeeIssue } from '@workforce/domain/payroll/review/schemas';
import { ConceptLinesScreen } from './lines/ConceptLinesScreen';
import { LineFormScreen } from './lines/LineFormScreen';
import { LineScreen } from './lines/LineScreen';
import { LineSearchScreen } from './lines/LineSearchScreen';
import { PayrollToolsScreen } from './PayrollToolsScreen';
import { PayrollPeriodToolsScreen } from './periods/PayrollPeriodToolsScreen';
import { PeriodEditScreen } from './periods/PeriodEditScreen';
import { PeriodFormScreen } from './periods/PeriodFormScreen';
import { PeriodScreen } from './periods/PeriodScreen';
import { PeriodTotalsScreen } from './periods/PeriodTotalsScreen';
import { ReopenPeriodScreen } from './periods/ReopenPeriodScreen';
import { ReviewIssueScreen } from './review/ReviewIssueScreen';

declare module '../../navigation/screenParams' {
  interface ScreenParams {
    PayrollConceptLines: { periodId: string; concept: Concept };
    PayrollLine: { line: PayrollLine };
    PayrollLineForm: { line: PayrollLine };
    PayrollLineSearch: { periodId: string; filter?: LineFilter };
    PayrollPeriod: { periodId: string };
    PayrollPeriodEdit: { period: PayrollPeriod };
    PayrollPeriodForm: undefined;
    PayrollPeriodReopen: { period: PayrollPeriod };
    PayrollPeriodTools: { periodId: string };
    /** With `totalName`, only the concepts of that total. */
    PayrollPeriodTotals: { periodId: string; totalName?: 'gross' | 'otherDeductions' };
    PayrollReviewIssue: { periodId: string; issue: EmployeeIssue };
    PayrollTools: undefined;
  }
}

export const payrollScreens = {
  PayrollConceptLines: ConceptLinesScreen,
  PayrollLine: LineScreen,
  PayrollLineForm: LineFormScreen,
  PayrollLineSearch: LineSearchScreen,
  PayrollPeriod: PeriodScreen,
  PayrollPeriodEdit: PeriodEditScreen,
  PayrollPeriodForm: PeriodFormScreen,
  PayrollPeriodReopen: ReopenPeriodScreen,
  PayrollPeriodTools: PayrollPeriodToolsScreen,
  PayrollPeriodTotals: PeriodTotalsScreen,
  PayrollReviewIssue: ReviewIssueScreen,
  PayrollTools: PayrollToolsScreen,
};
