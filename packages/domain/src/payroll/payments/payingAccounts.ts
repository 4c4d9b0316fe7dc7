import { z } from 'zod';
import { ValidationError } from '../../errors';
import { fitsDigitField } from '../../files/fixedWidth';
import { formatAccountName } from '../../treasury/accountName';
import type { BankAccount } from '../../treasury/accountSchemas';
import { describeIssue } from '../../validation';
import { findLayoutName, layoutNames, layouts } from './layouts/layouts';

/** `ownBank` pays the employees of its bank, and `default` also everyone else. */
export const accountRoles = ['default', 'ownBank', 'none'] as const;

export const payingAccountSettingsSchema = z.object({
  role: z.enum(accountRoles),
  /** Banorte's issuer number or Banamex's customer number. */
  customerNumber: z
    .string()
    .trim()
    .refine(
      (text) => /^\d+$/.test(text),
      describeIssue('INVALID_CUSTOMER_NUMBER', 'must be digits'),
    )
    .nullable()
    .default(null),
});
export type PayingAccountSettings = z.infer<typeof payingAccountSettingsSchema>;

/** An MXN bank account as payroll sees it, without its CLABE or balance. */
export const payingAccountSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(accountRoles),
  customerNumber: z.string().nullable(),
  /** Null if there is no dispersal file for its bank. */
  layout: z.enum(layoutNames).nullable(),
});
export type PayingAccount = z.infer<typeof payingAccountSchema>;

export type PayingAccountRecord = PayingAccount & { clabe: string };

export type PayingAccountRow = Pick<BankAccount, 'id' | 'bank' | 'name' | 'clabe'> &
  PayingAccountSettings;

/** A company's only MXN account is its default, with no setup. */
export function resolvePayingAccounts(rows: PayingAccountRow[]): PayingAccountRecord[] {
  return rows.map((row) => ({
    ...row,
    name: formatAccountName(row),
    role: rows.length === 1 ? 'default' : row.role,
    layout: findLayoutName(row.clabe),
  }));
}

/** Null if the account's file has no customer number. */
function getCustomerNumberWidth({ layout }: PayingAccount): number | null {
  return layout && layouts[layout].customerNumberWidth;
}

export function isMissingCustomerNumber(account: PayingAccount): boolean {
  return getCustomerNumberWidth(account) !== null && account.customerNumber === null;
}

export function assertCustomerNumberFits(account: PayingAccount, number: string | null): void {
  const maximum = getCustomerNumberWidth(account);
  if (number === null || maximum === null || fitsDigitField(number, maximum)) return;

  const detail = `must have at most ${maximum} digits`;
  throw new ValidationError({
    customerNumber: { code: 'CUSTOMER_NUMBER_TOO_LONG', detail, parameters: { maximum } },
  });
}
