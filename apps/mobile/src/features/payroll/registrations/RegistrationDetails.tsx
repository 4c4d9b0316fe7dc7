import { useNavigation } from '@react-navigation/native';
import { states } from '@workforce/domain/compliance/calendar/states';
import { earningConcepts } from '@workforce/domain/payroll/items/concepts';
import type { EmployerRegistration } from '@workforce/domain/payroll/registrations/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';

export function RegistrationDetails({
  registration,
}: {
  registration: EmployerRegistration;
}): ReactNode {
  const { isMain, number, state, guideNumber, rates, untaxedConcepts } = registration;
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const notSet = t('registrations.notSet');

  return (
    <>
      {rates.length === 0 && <Notice tone="warning" message={t('registrations.rates.missing')} />}
      <Section>
        <Row title={t('companies.employerReg')} value={number} />
        <Row title={t('registrations.state')} value={state ? states[state].name : notSet} />
        <Row title={t('registrations.guideNumber')} value={guideNumber ?? notSet} />
      </Section>
      <Section title={t('registrations.rates.title')}>
        {rates.map((datedRates) => (
          <Row
            key={datedRates.validFrom}
            title={t('registrations.rates.summary', { ...datedRates })}
            subtitle={t('registrations.rates.from', { date: formatDate(datedRates.validFrom) })}
            onPress={() =>
              navigation.navigate('RegistrationRatesForm', { registration, rates: datedRates })
            }
          />
        ))}
        <Row
          icon="plus"
          tone="info"
          title={t('registrations.rates.add')}
          onPress={() => navigation.navigate('RegistrationRatesForm', { registration })}
        />
      </Section>
      <Section>
        <Row
          title={t('registrations.taxedEarnings.title')}
          subtitle={t('registrations.taxedEarnings.count', {
            taxedCount: earningConcepts.length - new Set(untaxedConcepts).size,
            totalCount: earningConcepts.length,
          })}
          onPress={() => navigation.navigate('RegistrationTaxedEarnings', { registration })}
        />
      </Section>
      <Section footnote={isMain ? t('registrations.mainHint') : undefined}>
        <Row
          title={t('registrations.employees')}
          value={formatNumber(registration.employeeCount)}
        />
        <Row
          icon="account-arrow-right-outline"
          tone="info"
          title={t('registrations.move.title')}
          onPress={() => navigation.navigate('RegistrationMove', { registration })}
        />
      </Section>
    </>
  );
}
