import { calculateTotal } from '@workforce/domain/invoices/totals';
import { STANDARD_VAT_RATE } from '@workforce/domain/invoices/vatBreakdown';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSuggestedValue } from '../../../ui/form/useSuggestedValue';
import { formTermsSchema, type FieldGroupProps, sumWithheldTax } from './formSchema';

type InvoiceForm = FieldGroupProps['form'];

const taxBaseSchema = formTermsSchema.pick({ subtotal: true, discount: true });

/** An initial value that is not the suggestion was entered earlier, and stays too. */
function useSuggestedAmount(form: InvoiceForm, name: 'tax' | 'total', amount?: Decimal): void {
  const suggestion = amount ? serializeMoney(Decimal.max(amount, 0)) : '';
  const [enteredValue] = useState(() =>
    form.getValues(name) === suggestion ? '' : form.getValues(name),
  );
  useSuggestedValue(form, name, enteredValue || suggestion);
}

/** Fills `tax` at the standard rate and `total`, each until the user enters another amount. */
export function useSuggestedAmounts(form: InvoiceForm): void {
  const values = useWatch({ control: form.control });
  const taxBase = taxBaseSchema.safeParse(values).data;
  const terms = formTermsSchema.safeParse(values).data;
  useSuggestedAmount(
    form,
    'tax',
    taxBase && Decimal.sub(taxBase.subtotal, taxBase.discount).times(STANDARD_VAT_RATE),
  );
  useSuggestedAmount(form, 'total', terms && calculateTotal(sumWithheldTax(terms)));
}
