import { isUnusualRateChange, newRateSchema, type NewRate } from '@workforce/domain/cfo/rates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import type { Confirmation } from '../../../ui/feedback/feedbackContext';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SwitchField } from '../../../ui/form/SwitchField';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { useCfoCompanies } from '../useCfoCompanies';
import { DeleteRateButton } from './DeleteRateButton';
import { formatRate } from './formatRate';
import { useRates, useSaveRate, useUsdMxnRate } from './queries';

export function RateFormScreen({ route }: ScreenProps<'RateForm'>): ReactNode {
  const { rate } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const canWrite = useHasAccess({ cfo: 'write' });
  const companyCount = useCfoCompanies('write').length;
  const saveRate = useSaveRate();
  const form = useZodForm(newRateSchema, {
    date: today,
    usdMxn: '',
    isForAllCompanies: false,
    ...rate,
  });
  const { data: rateInForce } = useUsdMxnRate(useWatch({ control: form.control, name: 'date' }));
  const latestRate = useRates().data?.[0];

  function getConfirmation({ usdMxn }: NewRate): Confirmation | undefined {
    const previousUsdMxn = rateInForce ?? latestRate?.usdMxn;
    if (!previousUsdMxn || !isUnusualRateChange(previousUsdMxn, usdMxn)) return undefined;
    return {
      title: t('cfo.rates.unusualTitle', { rate: formatRate(usdMxn) }),
      message: t('cfo.rates.unusualMessage', { rate: formatRate(previousUsdMxn) }),
      confirmLabel: t('common.save'),
    };
  }

  return (
    <FormScreen
      title={t(rate ? 'cfo.rates.correct' : 'cfo.rates.add')}
      form={form}
      isReadOnly={!canWrite}
      getConfirmation={getConfirmation}
      onSubmit={saveRate.mutateAsync}
    >
      <Section footnote={t('cfo.rates.purpose')}>
        {rate ? (
          <Row title={t('cfo.rates.date')} value={formatDate(rate.date)} />
        ) : (
          <DateField
            form={form}
            name="date"
            label={t('cfo.rates.date')}
            hint={t('cfo.rates.dateHint')}
          />
        )}
        <TextField form={form} name="usdMxn" kind="decimal" label={t('cfo.rates.usdMxn')} />
      </Section>
      {companyCount > 1 && (
        <Section>
          <SwitchField
            form={form}
            name="isForAllCompanies"
            label={t('cfo.rates.allCompanies', { count: companyCount })}
          />
        </Section>
      )}
      {rate && <DeleteRateButton rate={rate} />}
    </FormScreen>
  );
}
