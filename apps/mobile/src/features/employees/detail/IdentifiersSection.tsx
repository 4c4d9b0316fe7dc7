import { employeeIdentifierKinds, type Employee } from '@workforce/domain/employees/schemas';
import { isLikelyTypo } from '@workforce/domain/identifiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { StatusChip } from '../../../ui/StatusChip';
import { spacing } from '../../../ui/theme';

export function IdentifiersSection({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('employees.identifiers')}>
      {employeeIdentifierKinds.map((kind) => {
        const identifier = employee[kind];
        return (
          <View key={kind}>
            <Row
              title={t(`employees.fields.${kind}`)}
              value={identifier ?? t('employees.missing')}
            />
            {identifier && isLikelyTypo(kind, identifier) && (
              <View style={styles.typoMark}>
                <StatusChip tone="warning" icon="alert-outline" label={t('employees.likelyTypo')} />
              </View>
            )}
          </View>
        );
      })}
    </Section>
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
