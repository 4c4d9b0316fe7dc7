// What the receipt form and the disbursement form have in common.
import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';
import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import { allocatePayment } from '@workforce/domain/treasury/allocation';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '../../../ui/form/useZodForm';
import { useToday } from '../../companies/useToday';
import { useBankAccounts } from '../accounts/queries';
import { createFullAllocation, type InvoiceAllocation } from '../allocations/invoiceAllocation';
import { createFormSchema } from './createFormSchema';
import { getSubmittedRate, type CurrencyPair } from '../conversion';

/** Each request's schema drops the fields that it does not have. */
export interface PaymentValues {
  allocations: InvoiceAllocation[];
  payrollPeriodId: string;
  payee: string;
  counterpartyName: string;
  bankAccountId: string;
  exchangeRate: string;
  amount: string;
  date: string;
  fee: string;
  description: string;
}

export type PaymentForm<Output> = UseFormReturn<PaymentValues, unknown, Output>;

export function getPaymentCurrencies(
  allocations: InvoiceAllocation[],
  account: BankAccount | undefined,
): CurrencyPair {
  return { from: allocations[0]?.invoice.currency, to: account?.currency };
}

export function usePaymentForm<Output>(
  requestSchema: z.ZodType<Output>,
  { invoices = [], bankAccountId = '' }: { invoices?: InvoiceSummary[]; bankAccountId?: string },
): PaymentForm<Output> {
  const accounts = useBankAccounts().data;
  const schema = createFormSchema(requestSchema, (values: PaymentValues) => {
    const account = accounts?.find(({ id }) => id === values.bankAccountId);
    const currencies = getPaymentCurrencies(values.allocations, account);
    return { exchangeRate: getSubmittedRate(values.exchangeRate, currencies) };
  });
  return useZodForm(schema, {
    allocations: invoices.map(createFullAllocation),
    payrollPeriodId: '',
    payee: '',
    counterpartyName: '',
    bankAccountId,
    exchangeRate: '',
    amount: '',
    date: useToday(),
    fee: '',
    description: '',
  });
}

/** Spreads `amount` over the invoices, the earliest due first, and drops those that get nothing. */
export function reallocateByDueDate(
  { allocations, amount, exchangeRate }: PaymentValues,
  { currency }: BankAccount,
): InvoiceAllocation[] {
  const invoices = allocations.map(({ invoice }) => invoice);
  const newAllocations = allocatePayment(
    { amount: amount.trim(), exchangeRate: exchangeRate.trim(), currency, allocations: [] },
    invoices,
    { allowsShortfall: true },
  );
  return invoices.flatMap((invoice) => {
    const allocation = newAllocations.find(({ invoiceId }) => invoiceId === invoice.id);
    return allocation ? { ...allocation, invoice } : [];
  });
}
