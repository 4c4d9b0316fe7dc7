import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { moneySchema, positiveMoneySchema } from '../../money';
import { idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { getYear } from '../aguinaldo/workedDays';
import { FIRST_SUPPORTED_DATE } from '../parameters/legalEntries';

/** The first year that the parameters cover from 1 January. */
export const FIRST_SUPPORTED_YEAR = getYear(FIRST_SUPPORTED_DATE) + 1;
const LAST_SUPPORTED_YEAR = 2099;

export const yearSchema = z.number().int().min(FIRST_SUPPORTED_YEAR).max(LAST_SUPPORTED_YEAR);

export const yearlyKinds = ['aguinaldo', 'ptu'] as const;
export type YearlyKind = (typeof yearlyKinds)[number];

/** RLISR art. 174, or LISR art. 96. */
export const isrMethods = ['article174', 'article96'] as const;
export type IsrMethod = (typeof isrMethods)[number];

const newRunSchema = z.object({
  id: idSchema.optional(),
  year: yearSchema,
  paymentDate: dateSchema,
  isrMethod: z.enum(isrMethods).default('article174'),
});

export const newAguinaldoRunSchema = newRunSchema
  .extend({ subtractsUnworkedDays: z.boolean().default(true) })
  .refine(
    ({ year, paymentDate }) => [year, year + 1].includes(getYear(paymentDate)),
    describeIssue('OUTSIDE_AGUINALDO_YEAR', 'must be in year or the following one', {
      path: ['paymentDate'],
    }),
  );
export type NewAguinaldoRun = z.infer<typeof newAguinaldoRunSchema>;

export const ptuAmountKinds = ['fund', 'taxableProfit'] as const;

/** `year` is the fiscal year whose profit is shared. */
export const newPtuRunSchema = newRunSchema
  .extend({
    amountKind: z.enum(ptuAmountKinds).default('fund'),
    amount: positiveMoneySchema,
    /** Of the year before. */
    unclaimedAmount: moneySchema.nullable().default(null),
  })
  .refine(
    ({ year, paymentDate }) => getYear(paymentDate) > year,
    describeIssue('BEFORE_FISCAL_YEAR_END', 'must be after the fiscal year', {
      path: ['paymentDate'],
    }),
  );
export type NewPtuRun = z.infer<typeof newPtuRunSchema>;

/** The options of a period of kind `aguinaldo` or `ptu`. */
export const yearlyRunSchema = z.object({
  isrMethod: z.enum(isrMethods),
  subtractsUnworkedDays: z.boolean(),
  /** Null in an aguinaldo. It includes `unclaimedAmount`. */
  fund: z.string().nullable(),
  unclaimedAmount: z.string().nullable(),
});
export type YearlyRun = z.infer<typeof yearlyRunSchema>;
