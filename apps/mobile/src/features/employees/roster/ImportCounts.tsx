import type { RosterImport } from '@workforce/domain/employees/roster/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { spacing } from '../../../ui/theme';

const countNames = ['newCount', 'changedCount', 'unchangedCount'] as const;

export function ImportCounts({
  result,
}: {
  result: Pick<RosterImport, (typeof countNames)[number]>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Section>
      <View style={styles.counts}>
        {countNames.map((name) => (
          <View
            key={name}
            accessible
            aria-label={`${t(`roster.${name}`)}: ${result[name]}`}
            style={styles.count}
          >
            <AppText variant="title" tone={result[name] > 0 ? undefined : 'neutral'}>
              {formatNumber(result[name])}
            </AppText>
            <AppText variant="caption">{t(`roster.${name}`)}</AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', paddingVertical: spacing.md },
  count: { flex: 1, alignItems: 'center' },
});
