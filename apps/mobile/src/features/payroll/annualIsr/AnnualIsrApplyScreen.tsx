import {
  annualIsrApplicationSchema,
  MAX_INSTALLMENT_COUNT,
} from '@workforce/domain/payroll/annualIsr/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { OptionSheet } from '../../../ui/form/OptionSheet';
import { PickerField } from '../../../ui/form/PickerField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { AnnualIsrTotals } from './AnnualIsrTotals';
import { useApplyAnnualIsr } from './queries';

const installmentCounts = Array.from({ length: MAX_INSTALLMENT_COUNT }, (_, index) => index + 1);

export function AnnualIsrApplyScreen({ route }: ScreenProps<'AnnualIsrApply'>): ReactNode {
  const { year, summary } = route.params;
  const { dueTotal, creditTotal, counts } = summary;
  const { t } = useTranslation();
  const applyAdjustment = useApplyAnnualIsr(year);
  const form = useZodForm(annualIsrApplicationSchema, {
    installmentCount: 1,
    dueTotal,
    creditTotal,
  });
  const installmentCount = useWatch({ control: form.control, name: 'installmentCount' });

  return (
    <FormScreen
      title={t('annualIsr.title')}
      subtitle={String(year)}
      form={form}
      submitLabel={t('annualIsr.confirm')}
      onSubmit={applyAdjustment.mutateAsync}
    >
      <AnnualIsrTotals summary={summary} />
      {counts.due > 0 && (
        <Section>
          <PickerField
            label={t('annualIsr.installments')}
            hint={t('annualIsr.installmentHint', { year: year + 1 })}
            valueLabel={t('annualIsr.installmentCount', { count: installmentCount })}
            renderPicker={(closePicker) => (
              <OptionSheet
                title={t('annualIsr.installments')}
                options={installmentCounts.map((count) => ({
                  value: String(count),
                  label: t('annualIsr.installmentCount', { count }),
                }))}
                value={String(installmentCount)}
                onSelect={(value) => form.setValue('installmentCount', Number(value))}
                onClose={closePicker}
              />
            )}
          />
        </Section>
      )}
      {counts.credit > 0 && (
        <Notice tone="neutral" message={t('annualIsr.creditHint', { year: year + 1 })} />
      )}
    </FormScreen>
  );
}
