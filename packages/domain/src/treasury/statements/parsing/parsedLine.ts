import type { LocalDate } from '../../../calendar';
import { Decimal, serializeMoney } from '../../../money';

/** What identifies a line in any layout. */
export interface LineIdentity {
  date: LocalDate;
  /** Negative for a charge. */
  amount: string;
  /** After the line. */
  balance: string | null;
  movementNumber: string | null;
  description: string;
}

export interface ParsedLine extends LineIdentity {
  rowNumber: number;
  details: string | null;
}

export function getPreviousBalance({ balance, amount }: LineIdentity): string | null {
  return balance && serializeMoney(Decimal.sub(balance, amount));
}
