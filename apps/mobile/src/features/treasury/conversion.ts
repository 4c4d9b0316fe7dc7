import { exchangeRateSchema } from '@workforce/domain/currencies';
import { moneySchema, serializeMoney } from '@workforce/domain/money';
import { convertPayment } from '@workforce/domain/treasury/conversion';

/** A currency is undefined until its account or invoice is chosen. */
export interface CurrencyPair {
  from: string | undefined;
  to: string | undefined;
}

/** In one foreign currency, a rate converts nothing and serves only the VAT. */
export function getRateUsage({ from, to }: CurrencyPair): 'required' | 'optional' | 'unused' {
  if (!from || !to) return 'unused';
  if (from === to) return from === 'MXN' ? 'unused' : 'optional';
  return from === 'MXN' || to === 'MXN' ? 'required' : 'unused';
}

/** The request's `exchangeRate`. A required one stays blank, which the schema rejects. */
export function getSubmittedRate(text: string, currencies: CurrencyPair): string | undefined {
  return { required: text, optional: text.trim() || undefined, unused: undefined }[
    getRateUsage(currencies)
  ];
}

/** `convertPayment` for a form. Undefined while a value that it needs is missing or invalid. */
export function convertTypedAmount(
  amountText: string,
  rateText: string | null,
  { from, to }: CurrencyPair,
): string | undefined {
  const amount = moneySchema.safeParse(amountText).data;
  const exchangeRate = exchangeRateSchema.safeParse(rateText).data;
  const isConvertible = from === to || (exchangeRate && getRateUsage({ from, to }) === 'required');
  if (!amount || !from || !to || !isConvertible) return undefined;
  return serializeMoney(convertPayment(amount, { from, to, exchangeRate }));
}
