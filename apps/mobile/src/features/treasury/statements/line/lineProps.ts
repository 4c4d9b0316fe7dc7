import type { StatementLine } from '@workforce/domain/treasury/statements/schemas';

export interface LineProps {
  line: StatementLine;
  /** The account's. */
  currency: string;
}
