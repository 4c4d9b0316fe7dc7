import type { Column } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { spacing, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';

interface ColumnHeaderProps {
  column: Column;
  onPress: () => void;
}

export function ColumnHeader({ column, onPress }: ColumnHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();
  const stage = t(`recruitment.stages.${column.stage}`);
  return (
    <Pressable
      role="button"
      aria-label={t('recruitment.board.column', { stage, count: column.candidateCount })}
      accessibilityHint={t('recruitment.board.goToStage')}
      onPress={onPress}
      style={({ pressed }) => [styles.header, pressed && styles.pressed]}
    >
      <AppText variant="strong">{stage}</AppText>
      <AppText tone="neutral">{formatNumber(column.candidateCount)}</AppText>
      <Icon source="chevron-down" size={18} color={colors.onSurfaceVariant} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  pressed: { opacity: 0.6 },
});
