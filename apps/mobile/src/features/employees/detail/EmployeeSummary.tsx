import type { DirectoryEntry } from '@workforce/domain/employees/directorySchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { PersonSummary } from '../../../ui/PersonSummary';
import { spacing } from '../../../ui/theme';
import { EmployeeStatusChip } from '../EmployeeStatusChip';

export function EmployeeSummary({ employee }: { employee: DirectoryEntry }): ReactNode {
  const { t } = useTranslation();
  const { name, employeeNumber, status } = employee;
  return (
    <View style={styles.container}>
      <PersonSummary name={name}>
        <AppText variant="secondary">{t('employees.numberLabel', { employeeNumber })}</AppText>
        <EmployeeStatusChip status={status} />
      </PersonSummary>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
