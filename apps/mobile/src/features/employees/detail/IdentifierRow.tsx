import type { Employee } from '@workforce/domain/employees/schemas';
import { isLikelyTypo, type IdentifierKind } from '@workforce/domain/identifiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/layout/Row';
import { StatusChip } from '../../../ui/StatusChip';
import { spacing } from '../../../ui/theme';

interface IdentifierRowProps {
  employee: Employee;
  kind: IdentifierKind;
}

export function IdentifierRow({ employee, kind }: IdentifierRowProps): ReactNode {
  const { t } = useTranslation();
  const identifier = employee[kind];
  return (
    <View>
      <Row title={t(`employees.fields.${kind}`)} value={identifier ?? t('employees.missing')} />
      {identifier && isLikelyTypo(kind, identifier) && (
        <View style={styles.typoMark}>
          <StatusChip tone="warning" icon="alert-outline" label={t('employees.likelyTypo')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  typoMark: {
    alignSelf: 'flex-end',
    marginTop: -spacing.sm,
    marginRight: spacing.lg,
    marginBottom: spacing.md,
  },
});
