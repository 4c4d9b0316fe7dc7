import { useNavigation } from '@react-navigation/native';
import { requiredFields } from '@workforce/domain/employees/onboarding/schemas';
import type { Employee } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { StatusChip } from '../../../ui/StatusChip';
import { useHasAccess } from '../../companies/companyContext';

export function RequiredDataSection({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const canWrite = useHasAccess({ employees: 'write' });
  const isComplete = requiredFields.every((field) => employee[field]);

  function openForm(): void {
    navigation.navigate('EmployeeForm', { employee });
  }

  return (
    <Section title={t('onboarding.data')} footnote={t('onboarding.alreadyWorks')}>
      <Row title={t('employees.fields.hireDate')} value={formatDate(employee.hireDate)} />
      {requiredFields.map((field) => {
        const title = t(`employees.fields.${field}`);
        const value = employee[field];
        return value ? (
          <Row
            key={field}
            title={title}
            value={field === 'dailyWage' ? formatMoney(value) : value}
          />
        ) : (
          <Row
            key={field}
            title={title}
            trailing={
              <StatusChip tone="warning" icon="alert-outline" label={t('employees.missing')} />
            }
            onPress={canWrite ? openForm : undefined}
          />
        );
      })}
      <Button
        variant="text"
        icon="pencil-outline"
        label={t(isComplete ? 'onboarding.editData' : 'onboarding.completeData')}
        isDisabled={!canWrite}
        onPress={openForm}
      />
    </Section>
  );
}
