import type { FactName, Facts } from '@workforce/domain/payroll/items/facts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../ui/AppText';
import { spacing, useAppTheme } from '../../../../ui/theme';
import { useFactFormatter } from './useFactFormatter';

export function listFactNames(facts: Facts): FactName[] {
  return (Object.keys(facts) as FactName[]).filter((name) => facts[name] !== undefined);
}

export function FactLines({ facts }: { facts: Facts }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatFact = useFactFormatter();
  return listFactNames(facts).map((name) => (
    <View key={name} accessible style={styles.line}>
      <AppText variant="secondary" style={styles.label}>
        {t(`payroll.explanations.facts.${name}`)}
      </AppText>
      <AppText variant="secondary" style={[styles.value, { color: colors.onSurface }]}>
        {formatFact(name, facts[name] ?? [])}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
