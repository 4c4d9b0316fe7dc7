import { hasConfidentialFields } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { EmployeeRow } from '../EmployeeRow';
import { useEmployee } from '../queries';
import { useWages } from './queries';
import { WageRow } from './WageRow';

export function WageHistoryScreen({ route, navigation }: ScreenProps<'WageHistory'>): ReactNode {
  const { employeeId } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ employees: 'write' });
  const employee = getVisibleData(useEmployee(employeeId));
  const currentValidFrom =
    employee && hasConfidentialFields(employee) ? employee.wageValidFrom : null;

  return (
    <Screen
      title={t('employees.wages.history')}
      footer={
        <Button
          label={t('employees.wages.change')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('WageForm', { employeeId })}
        />
      }
    >
      <PagedList
        query={useWages(employeeId)}
        emptyState={<EmptyState icon="cash" title={t('employees.wages.empty')} />}
        header={
          employee && (
            <Section>
              <EmployeeRow employee={employee} />
            </Section>
          )
        }
        renderRow={(wage) => (
          <WageRow
            wage={wage}
            currentValidFrom={currentValidFrom}
            onPress={() => navigation.navigate('WageForm', { employeeId, wage })}
          />
        )}
      />
    </Screen>
  );
}
