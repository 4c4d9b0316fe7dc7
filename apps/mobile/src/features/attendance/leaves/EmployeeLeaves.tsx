import { useNavigation } from '@react-navigation/native';
import { canRequestLeave } from '@workforce/domain/attendance/leaves/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Button } from '../../../ui/Button';
import type { HeaderProps } from '../../../ui/layout/Header';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import type { NamedRecord } from '../../../ui/query/RecordSheet';
import { useCompany } from '../../companies/companyContext';
import { VacationCard } from './balance/VacationCard';
import { LeaveRow } from './LeaveRow';
import { useLeaves } from './queries';

interface EmployeeLeavesProps extends HeaderProps {
  employee: NamedRecord;
}

/** One employee's balance and leaves, for the portal and for the employee's record. */
export function EmployeeLeaves({ employee, ...headerProps }: EmployeeLeavesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  const isOwn = company.employeeId === employee.id;

  return (
    <Screen
      {...headerProps}
      footer={
        <Button
          icon="plus"
          label={t(isOwn ? 'leaves.request' : 'leaves.record')}
          isDisabled={!canRequestLeave(company, employee.id)}
          onPress={() => navigation.navigate('LeaveForm', { employee })}
        />
      }
    >
      <PagedList
        query={useLeaves({ employeeId: employee.id })}
        header={
          <Section>
            <VacationCard
              employeeId={employee.id}
              onPress={() => navigation.navigate('VacationBalance', { employee })}
            />
          </Section>
        }
        emptyState={
          <EmptyState
            icon="beach"
            title={t('leaves.list.emptyTitles.all')}
            message={t(isOwn ? 'leaves.list.ownEmptyMessage' : 'leaves.list.emptyMessage')}
          />
        }
        renderRow={(leave) => (
          <LeaveRow
            leave={leave}
            isNameHidden
            onPress={() => navigation.navigate('Leave', { leaveId: leave.id })}
          />
        )}
      />
    </Screen>
  );
}

export function EmployeeLeavesScreen({ route }: ScreenProps<'EmployeeLeaves'>): ReactNode {
  const { t } = useTranslation();
  const { employee } = route.params;
  return <EmployeeLeaves title={t('leaves.title')} subtitle={employee.name} employee={employee} />;
}
