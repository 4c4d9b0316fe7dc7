import { StackActions, useNavigation } from '@react-navigation/native';
import { ProblemError } from '@workforce/domain/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';

/** Offers the record that already has the CURP or NSS, if that is why a save failed. */
export function ExistingRecordNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDuplicate = error instanceof ProblemError && error.problem.code === 'DUPLICATE';
  if (!isDuplicate || !error.problem.parameters) return null;

  const { employeeId, name, status } = error.problem.parameters;
  return (
    <Notice
      tone="warning"
      message={t(
        status === 'terminated'
          ? 'employees.form.formerEmployee'
          : 'employees.form.existingEmployee',
        { name },
      )}
      action={{
        label: t('employees.form.openRecord'),
        onPress: () => navigation.dispatch(StackActions.push('Employee', { employeeId })),
      }}
    />
  );
}
