import { calculateTotal } from '@workforce/domain/invoices/totals';
import { STANDARD_VAT_RATE } from '@workforce/domain/invoices/vatBreakdown';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import { useWatch } from 'react-hook-form';
import { useSuggestedValue } from '../../../ui/form/useSuggestedValue';
import { formTermsSchema, type FieldGroupProps, sumWithheldTax } from './formSchema';

const taxBaseSchema = formTermsSchema.pick({ subtotal: true, discount: true });

function formatSuggestion(amount: Decimal | undefined): string {
  return amount ? serializeMoney(Decimal.max(amount, 0)) : '';
}

/** Fills `tax` at the standard rate and `total`, each until the user enters another amount. */
export function useSuggestedAmounts(form: FieldGroupProps['form']): void {
  const values = useWatch({ control: form.control });
  const taxBase = taxBaseSchema.safeParse(values).data;
  const terms = formTermsSchema.safeParse(values).data;
  const tax = taxBase && Decimal.sub(taxBase.subtotal, taxBase.discount).times(STANDARD_VAT_RATE);
  const total = terms && calculateTotal(sumWithheldTax(terms));
  useSuggestedValue(form, 'tax', formatSuggestion(tax));
  useSuggestedValue(form, 'total', formatSuggestion(total));
}
