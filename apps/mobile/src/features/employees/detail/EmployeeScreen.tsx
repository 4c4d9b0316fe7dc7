import { hasConfidentialFields } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { useEmployee } from '../queries';
import { EmployeeSummary } from './EmployeeSummary';
import { EmployeeTabs } from './EmployeeTabs';

export function EmployeeScreen({ route, navigation }: ScreenProps<'Employee'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ employees: 'write' });
  const query = useEmployee(route.params.employeeId);
  const employee = getVisibleData(query);

  return (
    <Screen
      title={t('employees.record')}
      actions={
        employee &&
        hasConfidentialFields(employee) && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            isDisabled={!canWrite}
            onPress={() => navigation.navigate('EmployeeForm', { employee })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(data) => (
          <>
            <EmployeeSummary employee={data} />
            <EmployeeTabs employee={data} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
