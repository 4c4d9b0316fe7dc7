import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { CORNER_RADIUS, spacing, useAppTheme } from '../../../ui/theme';

export function EmptyColumn(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.surfaceVariant }]}>
      <AppText variant="secondary">{t('recruitment.board.emptyColumn')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: spacing.xl, borderRadius: CORNER_RADIUS },
});
