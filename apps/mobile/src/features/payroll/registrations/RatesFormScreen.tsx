import { states, type StateCode } from '@workforce/domain/compliance/calendar/states';
import {
  findSurchargedTaxPercent,
  riskClassPercents,
} from '@workforce/domain/payroll/registrations/rates';
import { datedRatesSchema } from '@workforce/domain/payroll/registrations/schemas';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DestructiveButton } from '../../../ui/DestructiveButton';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { getRegistrationName } from './getRegistrationName';
import { PercentField, type PercentPreset } from './PercentField';
import { useDeleteRates, useSetRates } from './queries';

function listStatePresets(t: TFunction, state: StateCode | null): PercentPreset[] {
  if (state === null) return [];

  const preset = { label: states[state].name, percent: states[state].isnPercent };
  const percent = findSurchargedTaxPercent(state);
  return percent ? [preset, { label: t('registrations.rates.withSurcharge'), percent }] : [preset];
}

/** Adds rates from a date or, with `rates`, corrects or removes those. */
export function RatesFormScreen({
  route,
  navigation,
}: ScreenProps<'RegistrationRatesForm'>): ReactNode {
  const { registration, rates } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const canWrite = useHasAccess({ payroll: 'write' });
  const setRates = useSetRates(registration.id);
  const deleteRates = useDeleteRates(registration.id);
  const statePresets = listStatePresets(t, registration.state);
  const initialPercents = registration.rates[0] ?? {
    workRiskPercent: '',
    stateTaxPercent: statePresets[0]?.percent ?? '',
  };
  const form = useZodForm(datedRatesSchema, rates ?? { ...initialPercents, validFrom: today });

  return (
    <FormScreen
      title={t('registrations.rates.title')}
      subtitle={getRegistrationName(registration)}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={setRates.mutateAsync}
    >
      <Section>
        {rates ? (
          <Row title={t('employees.history.validFrom')} value={formatDate(rates.validFrom)} />
        ) : (
          <DateField form={form} name="validFrom" label={t('employees.history.validFrom')} />
        )}
      </Section>
      <PercentField
        form={form}
        name="stateTaxPercent"
        label={t('registrations.rates.stateTax')}
        footnote={t(`registrations.rates.${registration.state ? 'stateTaxHint' : 'noStateHint'}`)}
        presets={statePresets}
      />
      <PercentField
        form={form}
        name="workRiskPercent"
        label={t('registrations.rates.workRisk')}
        footnote={t('registrations.rates.workRiskHint')}
        presets={Object.entries(riskClassPercents).map(([name, percent]) => ({
          label: t('registrations.rates.riskClass', { name }),
          percent,
        }))}
      />
      {rates && (
        <DestructiveButton
          label={t('employees.history.remove')}
          title={t('registrations.rates.removeTitle')}
          message={t('registrations.rates.removeMessage', { date: formatDate(rates.validFrom) })}
          isDisabled={!canWrite}
          onConfirm={() => deleteRates.mutateAsync(rates.validFrom).then(navigation.goBack)}
        />
      )}
    </FormScreen>
  );
}
