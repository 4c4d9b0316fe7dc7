import { z } from 'zod';
import { requireReadInAny } from '../access';
import { dateSchema } from '../calendar';
import { clabeSchema } from '../identifiers';
import { moneySchema } from '../money';
import { createTextSchema, idSchema } from '../text';

export const treasuryReadRule = requireReadInAny('treasury', 'cfo');

export const accountCurrencySchema = z.enum(['MXN', 'USD']);
export type AccountCurrency = z.infer<typeof accountCurrencySchema>;

const accountFieldsSchema = z.object({
  bank: createTextSchema(80),
  name: createTextSchema(80).nullable(),
  clabe: clabeSchema,
  openingDate: dateSchema,
});

/** `balance` is the one at the start of `openingDate`, which defaults to today. */
export const newBankAccountSchema = accountFieldsSchema
  .partial({ name: true, openingDate: true })
  .extend({
    id: idSchema.optional(),
    currency: accountCurrencySchema.default('MXN'),
    balance: moneySchema.default('0.00'),
  });
export type NewBankAccount = z.infer<typeof newBankAccountSchema>;

/** A new `openingBalance` or `openingDate` reverses the opening entry and adds another. */
export const bankAccountChangesSchema = accountFieldsSchema
  .extend({ openingBalance: moneySchema })
  .partial()
  .strict();
export type BankAccountChanges = z.infer<typeof bankAccountChangesSchema>;

export const bankAccountSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  bank: z.string(),
  name: z.string().nullable(),
  clabe: z.string(),
  currency: accountCurrencySchema,
  openingDate: z.string(),
  openingBalance: z.string(),
  balance: z.string(),
  /** `balance` less the approved disbursements. */
  availableBalance: z.string(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;
