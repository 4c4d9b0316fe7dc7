import { useNavigation } from '@react-navigation/native';
import type { Employee } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';

export function PaySection({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('employees.pay')}>
      <Row
        title={t('employees.fields.dailyWage')}
        subtitle={t('employees.wages.open')}
        value={employee.dailyWage ? undefined : t('employees.missing')}
        trailing={employee.dailyWage && <MoneyText variant="title" amount={employee.dailyWage} />}
        onPress={() => navigation.navigate('WageHistory', { employeeId: employee.id })}
      />
      <Row title={t('employees.fields.workDaysPerWeek')} value={String(employee.workDaysPerWeek)} />
      <Row
        title={t('employees.fields.appliesSubsidy')}
        value={t(employee.appliesSubsidy ? 'employees.applies' : 'employees.doesNotApply')}
      />
    </Section>
  );
}
