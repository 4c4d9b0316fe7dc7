import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import { Decimal, moneySchema, serializeMoney } from '@workforce/domain/money';
import { getPayableAmount } from '@workforce/domain/treasury/allocation';
import type { ReactNode } from 'react';
import { useController, useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import type { FieldProps } from '../../../ui/form/field';
import { PickerField } from '../../../ui/form/PickerField';
import { TextField } from '../../../ui/form/TextField';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { spacing } from '../../../ui/theme';
import type { InvoiceAllocation } from './invoiceAllocation';
import { OpenInvoiceSheet } from './OpenInvoiceSheet';
import { useInvoiceDescriber } from './useInvoiceDescriber';

interface AllocationsFieldProps<Input extends FieldValues, Output> extends FieldProps<
  Input,
  Output
> {
  direction: InvoiceDirection;
}

/**
 * A section that selects open invoices, with an amount for each. The form value is an array of
 * `InvoiceAllocation`.
 */
export function AllocationsField<Input extends FieldValues, Output>(
  props: AllocationsFieldProps<Input, Output>,
): ReactNode {
  const { form, name, label, hint, direction } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const describeInvoice = useInvoiceDescriber();
  const { field, fieldState } = useController({ control: form.control, name });
  // Unlike `field.value`, this follows the edits of each item.
  const allocations: InvoiceAllocation[] = useWatch({ control: form.control, name });
  const count = allocations.length;

  function getMessages({ invoice, amount }: InvoiceAllocation): { hint: string; warning?: string } {
    const payableAmount = getPayableAmount(invoice);
    const remainder = Decimal.sub(payableAmount, moneySchema.safeParse(amount).data ?? 0);
    const values = {
      payableAmount: formatMoney(payableAmount, invoice.currency),
      remainder: formatMoney(serializeMoney(remainder), invoice.currency),
    };
    return {
      hint: t(`treasury.allocations.${remainder.isZero() ? 'full' : 'partial'}`, values),
      warning: remainder.isNegative() ? t('treasury.allocations.excess', values) : undefined,
    };
  }

  function removeInvoice(removedId: string): void {
    field.onChange(allocations.filter(({ invoiceId }) => invoiceId !== removedId));
  }

  return (
    <Section>
      <PickerField
        label={label}
        icon="plus"
        hint={count === 0 ? hint : undefined}
        error={(fieldState.error?.root ?? fieldState.error)?.message}
        valueLabel={count > 0 ? t('treasury.allocations.invoiceCount', { count }) : undefined}
        renderPicker={(closePicker) => (
          <OpenInvoiceSheet
            direction={direction}
            allocations={allocations}
            onChange={field.onChange}
            onClose={closePicker}
          />
        )}
      />
      {allocations.map((allocation, index) => (
        <View key={allocation.invoiceId}>
          <View style={styles.heading}>
            <Row
              title={allocation.invoice.counterpartyName}
              subtitle={describeInvoice(allocation.invoice)}
              trailing={
                <IconButton
                  icon="close"
                  label={t('treasury.allocations.remove')}
                  onPress={() => removeInvoice(allocation.invoiceId)}
                />
              }
            />
          </View>
          <TextField
            form={form}
            name={`${name}.${index}.amount` as FieldPath<Input>}
            kind="decimal"
            label={t('treasury.allocations.amount')}
            unit={allocation.invoice.currency}
            {...getMessages(allocation)}
          />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  // Aligns the row's icon with the picker's, and keeps the amount next to its invoice.
  heading: { marginRight: -spacing.md, marginBottom: -spacing.sm },
});
