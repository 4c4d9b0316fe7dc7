import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { getVisibleData } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { EntryRow } from './EntryRow';
import { useEntries } from './queries';

/** More would push the payslips out of view. */
const MAX_ROW_COUNT = 3;

/** An employee's latest active entries, for their Payroll tab. */
export function EmployeeEntries({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const entries = getVisibleData(useEntries({ employeeId: id, state: 'active' })) ?? [];
  const hiddenCount = entries.length - MAX_ROW_COUNT;
  return (
    <Section title={t('payrollEntries.title')}>
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      <Row
        title={t('payrollEntries.showAll')}
        value={hiddenCount > 0 ? t('payrollEntries.moreActive', { count: hiddenCount }) : undefined}
        onPress={() => navigation.navigate('PayrollEntries', { employee: { id, name } })}
      />
      <Row
        icon="plus"
        tone={canWrite ? 'info' : 'neutral'}
        title={t('payrollEntries.add')}
        onPress={
          canWrite
            ? () => navigation.navigate('PayrollEntryForm', { employee: { id, name } })
            : undefined
        }
      />
    </Section>
  );
}
