import { statedCreditSchema } from '@workforce/domain/compliance/vat/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { AmountRow } from '../AmountRow';
import { useMonthName } from '../useMonthName';
import { useSaveStatedCredit } from './queries';

export function VatCreditFormScreen({ route }: ScreenProps<'VatCreditForm'>): ReactNode {
  const { month, carriedCredit, statedCredit } = route.params;
  const { t } = useTranslation();
  const monthName = useMonthName(month);
  const canWrite = useHasAccess({ invoices: 'write' });
  const saveCredit = useSaveStatedCredit(month);
  const form = useZodForm(statedCreditSchema, { amount: statedCredit });

  return (
    <FormScreen
      title={t('compliance.vat.priorCredit')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={({ amount }) => saveCredit.mutateAsync(amount)}
    >
      <Section title={monthName} footnote={t('compliance.vat.creditForm.hint')}>
        <AmountRow title={t('compliance.vat.creditForm.carried')} amount={carriedCredit} />
        <TextField
          form={form}
          name="amount"
          kind="decimal"
          unit="MXN"
          isNullable
          label={t('compliance.vat.creditForm.amount')}
          hint={t('compliance.vat.creditForm.amountHint')}
        />
      </Section>
    </FormScreen>
  );
}
