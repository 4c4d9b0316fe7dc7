import {
  filingFieldsSchema,
  type FilingFields,
} from '@workforce/domain/compliance/calendar/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../../device/hooks';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { DateField } from '../../../../ui/form/DateField';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { getChangedFields } from '../../../../ui/form/getChangedFields';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { useHasAccess } from '../../../companies/companyContext';
import { useToday } from '../../../companies/useToday';
import { useCreateFiling, useUpdateFiling } from '../queries';
import { useObligationDescriber } from '../useObligationDescriber';

export function FilingFormScreen({ route }: ScreenProps<'FilingForm'>): ReactNode {
  const { kind, periodStart, filing } = route.params.obligation;
  const { t } = useTranslation();
  const today = useToday();
  const canWrite = useHasAccess({ invoices: 'write' });
  const { name, period } = useObligationDescriber()(route.params.obligation);
  const newId = useNewRecordId();
  const createFiling = useCreateFiling();
  const updateFiling = useUpdateFiling(filing?.id ?? newId);
  const form = useZodForm(
    filingFieldsSchema,
    filing ?? { filedDate: today, amount: null, reference: null },
  );

  function saveFiling(fields: FilingFields): Promise<unknown> {
    return filing
      ? updateFiling.mutateAsync(getChangedFields(filing, fields))
      : createFiling.mutateAsync({ ...fields, id: newId, kind, periodStart });
  }

  return (
    <FormScreen
      title={name}
      subtitle={period}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={saveFiling}
    >
      <Section>
        <DateField
          form={form}
          name="filedDate"
          label={t('taxCalendar.filing.date')}
          maximumDate={today}
        />
      </Section>
      <Section
        title={t('taxCalendar.filing.optional')}
        footnote={filing ? undefined : t('taxCalendar.filing.formHint')}
      >
        <TextField
          form={form}
          name="amount"
          kind="decimal"
          unit="MXN"
          isNullable
          label={t('taxCalendar.filing.amount')}
        />
        <TextField
          form={form}
          name="reference"
          kind="code"
          isNullable
          label={t('taxCalendar.filing.reference')}
          hint={t('taxCalendar.filing.referenceHint')}
        />
      </Section>
    </FormScreen>
  );
}
