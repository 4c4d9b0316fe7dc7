import { useNavigation } from '@react-navigation/native';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/query/EmptyState';
import { QueryView } from '../../../ui/query/QueryView';
import { useEmployee } from '../../employees/queries';

/** Replaces a code that is no longer pending. `employee` is the record from when it was issued. */
export function CodeResult({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, isPaused, isFetchedAfterMount, refetch } = useEmployee(employee.id);
  // The employee's change event can arrive after the code's.
  useEffect(() => void refetch(), [refetch]);

  return (
    <QueryView query={{ data: isFetchedAfterMount ? data : undefined, error, isPaused, refetch }}>
      {({ isLinked }) => {
        const isActivated = isLinked && !employee.isLinked;
        return (
          <EmptyState
            icon={isActivated ? 'cellphone-check' : 'qrcode-remove'}
            title={t(`members.activationCodes.${isActivated ? 'activated' : 'noLongerPending'}`)}
            message={employee.name}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        );
      }}
    </QueryView>
  );
}
