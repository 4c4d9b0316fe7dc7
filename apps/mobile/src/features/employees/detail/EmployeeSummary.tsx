import type { DirectoryEntry } from '@workforce/domain/employees/directorySchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Avatar } from '../../../ui/Avatar';
import { spacing } from '../../../ui/theme';
import { EmployeeStatusChip } from '../EmployeeStatusChip';

export function EmployeeSummary({ employee }: { employee: DirectoryEntry }): ReactNode {
  const { t } = useTranslation();
  const { name, employeeNumber, status } = employee;
  return (
    <View style={styles.summary}>
      <Avatar name={name} size={48} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" selectable>
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="secondary">{t('employees.numberLabel', { employeeNumber })}</AppText>
          <EmployeeStatusChip status={status} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
