import type { BankAccount } from './accountSchemas';

/** `BBVA Nómina ··1234`. A CLABE ends with the account number and then a check digit. */
export function formatAccountName({
  bank,
  name,
  clabe,
}: Pick<BankAccount, 'bank' | 'name' | 'clabe'>): string {
  return [bank, name, `··${clabe.slice(-5, -1)}`].filter(Boolean).join(' ');
}
