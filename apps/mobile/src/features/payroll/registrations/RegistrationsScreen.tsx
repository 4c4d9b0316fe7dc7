import { findRates } from '@workforce/domain/payroll/engine/registrations';
import type { EmployerRegistration } from '@workforce/domain/payroll/registrations/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { PagedList } from '../../../ui/query/PagedList';
import { StatusChip } from '../../../ui/StatusChip';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { getRegistrationName } from './getRegistrationName';
import { useRegistrations } from './queries';

function RatesLine({ registration }: { registration: EmployerRegistration }): ReactNode {
  const { t } = useTranslation();
  const rates = findRates(registration, useToday());
  if (rates) {
    return <AppText variant="secondary">{t('registrations.rates.summary', { ...rates })}</AppText>;
  }
  return <StatusChip tone="warning" icon="alert-outline" label={t('registrations.rates.none')} />;
}

export function RegistrationsScreen({
  navigation,
}: ScreenProps<'EmployerRegistrations'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });

  function describeRegistration({ name, number, employeeCount }: EmployerRegistration): string {
    const headcount = t('employees.count', { count: employeeCount });
    return name === null ? headcount : `${number} · ${headcount}`;
  }

  return (
    <Screen
      title={t('registrations.title')}
      footer={
        <Button
          icon="plus"
          label={t('registrations.add')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('EmployerRegistrationForm', {})}
        />
      }
    >
      {/* A company always has its main registration. */}
      <PagedList
        query={useRegistrations()}
        emptyState={null}
        renderRow={(registration) => (
          <Row
            title={getRegistrationName(registration)}
            subtitle={describeRegistration(registration)}
            onPress={() =>
              navigation.navigate('EmployerRegistration', { registrationId: registration.id })
            }
          >
            <RatesLine registration={registration} />
          </Row>
        )}
      />
    </Screen>
  );
}
