import type { VacationRecords } from '../../attendance/leaves/vacationBalance';
import type { LocalDate } from '../../calendar';
import type { Decimal } from '../../money';
import type { AguinaldoHistory } from '../aguinaldo/aguinaldo';
import type { LineInput } from '../engine/lineInput';
import type { LineTotals } from '../engine/totals';
import type { SettlementOptions } from './schemas';

const FACT_DECIMAL_COUNT = 6;

export type VariablePayRecord = Pick<LineTotals, 'variablePay' | 'wageDays'>;

/** What is stored about the employment that is settled. */
export interface EmploymentHistory {
  hireDate: LocalDate;
  terminationDate: LocalDate;
  /** A fixed-term contract is in force on the termination date. */
  isFixedTerm: boolean;
  aguinaldo: AguinaldoHistory;
  vacation: Pick<VacationRecords, 'openingDate' | 'adjustedDays' | 'approvedDates'>;
  /** Of its ordinary lines, latest first, and then of the opening figures. */
  variablePayRecords: VariablePayRecord[];
}

export interface SettlementTerms extends SettlementOptions {
  /** What the unpaid days count for, if none is an absence: 15 for 16 to 31 January. */
  wageDayCount: number;
}

/** An approved line keeps all of it. */
export interface SettlementInput extends LineInput {
  settlement: SettlementTerms & EmploymentHistory;
}

/** A number of days or years as a fact. Amounts are calculated from the exact number. */
export function serializeQuantity(quantity: Decimal): string {
  return quantity.toDecimalPlaces(FACT_DECIMAL_COUNT).toFixed();
}
