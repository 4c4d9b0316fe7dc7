import { useNavigation } from '@react-navigation/native';
import type { Employee } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSection } from '../../../navigation/sections';
import { Button } from '../../../ui/Button';
import { DestructiveButton } from '../../../ui/DestructiveButton';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useCancelChange, useDeleteEmployee } from './queries';

export function EmploymentActions({ employee }: { employee: Employee }): ReactNode {
  const { id, name, status, terminationDate, pastEmployments, isLinked } = employee;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const canWrite = useHasAccess({ employees: 'write' });
  const cancelTermination = useCancelChange(id, 'termination');
  const cancelRehire = useCancelChange(id, 'rehire');
  const deleteEmployee = useDeleteEmployee(id);

  return (
    <Section>
      {terminationDate ? (
        <DestructiveButton
          label={t('employment.cancellation.action')}
          title={t('employment.cancellation.confirmTitle')}
          message={t('employment.cancellation.confirmMessage', { name })}
          isDisabled={!canWrite}
          onConfirm={cancelTermination.mutateAsync}
        />
      ) : (
        <Button
          variant="text"
          label={t('employment.termination.title')}
          isDestructive
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('TerminationForm', { employee })}
        />
      )}
      {status === 'onboarding' && pastEmployments.length > 0 && (
        <DestructiveButton
          label={t('employment.rehire.cancel')}
          title={t('employment.rehire.cancelTitle')}
          message={t('employment.rehire.cancelMessage', { name })}
          isDisabled={!canWrite}
          onConfirm={cancelRehire.mutateAsync}
        />
      )}
      {status === 'onboarding' && pastEmployments.length === 0 && !isLinked && (
        <DestructiveButton
          label={t('employment.deletion.action')}
          title={t('employment.deletion.confirmTitle')}
          message={t('employment.deletion.confirmMessage', { name })}
          isDisabled={!canWrite}
          onConfirm={() => deleteEmployee.mutateAsync().then(() => openSection('Employees'))}
        />
      )}
    </Section>
  );
}
