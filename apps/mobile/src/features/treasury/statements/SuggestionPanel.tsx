import type { Suggestion } from '@workforce/domain/treasury/statements/matchSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CORNER_RADIUS, spacing, useAppTheme } from '../../../ui/theme';
import { useHasAccess } from '../../companies/companyContext';
import { CertaintyChip } from './CertaintyChip';
import type { LineProps } from './line/lineProps';
import { useAcceptSuggestion } from './useAcceptSuggestion';
import { useSuggestionDescriber } from './useSuggestionDescriber';

export function SuggestionPanel({
  suggestion,
  ...lineProps
}: LineProps & { suggestion: Suggestion }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const canWrite = useHasAccess({ treasury: 'write' });
  const acceptSuggestion = useAcceptSuggestion(lineProps);
  const { title, subtitle } = useSuggestionDescriber(lineProps)(suggestion);

  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <View accessible style={styles.texts}>
        <CertaintyChip isSure={suggestion.isSure} />
        <AppText numberOfLines={2}>{title}</AppText>
        <AppText variant="caption" numberOfLines={3}>
          {subtitle}
        </AppText>
      </View>
      <Button
        variant="tonal"
        label={t('statements.confirm')}
        isDisabled={!canWrite}
        requiresConnection
        onPress={() => acceptSuggestion(suggestion)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: CORNER_RADIUS - spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
});
