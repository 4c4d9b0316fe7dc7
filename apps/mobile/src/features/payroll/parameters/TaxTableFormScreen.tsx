import {
  MAX_TAX_BRACKET_COUNT,
  newTableEntrySchema,
  publishedBracketSchema,
  type NewTableEntry,
} from '@workforce/domain/payroll/parameters/schemas';
import {
  addUpperLimits,
  findUnexpectedFixedFees,
} from '@workforce/domain/payroll/parameters/taxTables';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import type { Confirmation } from '../../../ui/feedback/feedbackContext';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useSaveParameterEntry } from './queries';
import { TaxBracketFields } from './TaxBracketFields';

const EMPTY_BRACKET = { lowerLimit: '', upperLimit: null, fixedFee: '', ratePercent: '' };

export function TaxTableFormScreen({ route }: ScreenProps<'TaxTableForm'>): ReactNode {
  const { name, validFrom, value } = route.params.entry;
  const { t } = useTranslation();
  const saveEntry = useSaveParameterEntry();
  const form = useZodForm(newTableEntrySchema, { name, validFrom, value: addUpperLimits(value) });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'value' });
  const typedBrackets = useWatch({ control: form.control, name: 'value' });
  const expectedFees = findUnexpectedFixedFees(
    publishedBracketSchema.array().safeParse(typedBrackets).data ?? [],
  );

  function getConfirmation(entry: NewTableEntry): Confirmation | undefined {
    const [index] = findUnexpectedFixedFees(entry.value).keys();
    if (index === undefined) return undefined;
    return {
      title: t('payrollParameters.table.confirmTitle', { number: index + 1 }),
      message: t('payrollParameters.table.confirmMessage'),
      confirmLabel: t('payrollParameters.table.saveAnyway'),
    };
  }

  return (
    <FormScreen
      title={t(`payrollParameters.names.${name}`)}
      form={form}
      getConfirmation={getConfirmation}
      onSubmit={saveEntry.mutateAsync}
    >
      <Section footnote={t('payrollParameters.table.hint')}>
        <DateField form={form} name="validFrom" label={t('payrollParameters.validFrom')} />
      </Section>
      {fields.map(({ id }, index) => (
        <TaxBracketFields
          key={id}
          form={form}
          index={index}
          isLast={index === fields.length - 1}
          expectedFee={expectedFees.get(index)}
        />
      ))}
      <Section>
        <Button
          variant="text"
          icon="plus"
          label={t('payrollParameters.table.addRow')}
          isDisabled={fields.length === MAX_TAX_BRACKET_COUNT}
          onPress={() => append(EMPTY_BRACKET)}
        />
        <Button
          variant="text"
          icon="minus"
          label={t('payrollParameters.table.removeRow')}
          isDisabled={fields.length === 1}
          onPress={() => remove(fields.length - 1)}
        />
      </Section>
    </FormScreen>
  );
}
