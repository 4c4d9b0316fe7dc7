import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DeleteButton } from '../../../ui/DeleteButton';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { EmptyState } from '../../../ui/query/EmptyState';
import { QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { getRegistrationName } from './getRegistrationName';
import { useDeleteRegistration, useRegistrations } from './queries';
import { RegistrationDetails } from './RegistrationDetails';

export function RegistrationScreen({
  route,
  navigation,
}: ScreenProps<'EmployerRegistration'>): ReactNode {
  const { registrationId } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const query = useRegistrations();
  const deleteRegistration = useDeleteRegistration(registrationId);
  const registration = query.data?.find(({ id }) => id === registrationId);

  const actions = registration && (
    <>
      {!registration.isMain && registration.employeeCount === 0 && (
        <DeleteButton
          label={t('registrations.delete')}
          title={t('registrations.deleteTitle')}
          message={t('registrations.deleteMessage', { number: registration.number })}
          isDisabled={!canWrite}
          onDelete={() => deleteRegistration.mutateAsync().then(navigation.goBack)}
        />
      )}
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        isDisabled={!canWrite}
        onPress={() => navigation.navigate('EmployerRegistrationForm', { registration })}
      />
    </>
  );

  return (
    <Screen
      title={registration ? getRegistrationName(registration) : t('companies.employerReg')}
      actions={actions}
    >
      <QueryView query={query}>
        {() =>
          registration ? (
            <ScrollContent onRefresh={query.refetch}>
              <RegistrationDetails registration={registration} />
            </ScrollContent>
          ) : (
            !query.isFetching && (
              <EmptyState icon="domain-off" message={t('common.errors.NOT_FOUND')} />
            )
          )
        }
      </QueryView>
    </Screen>
  );
}
