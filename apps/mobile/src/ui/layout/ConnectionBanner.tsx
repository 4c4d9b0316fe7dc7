import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useIsConnected } from '../../device/hooks';
import { AppText } from '../AppText';
import { spacing, useAppTheme } from '../theme';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const { foreground, background } = useAppTheme().tones.warning;
  if (useIsConnected()) return null;

  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon source="cloud-off-outline" size={16} color={foreground} />
      <AppText role="alert" aria-live="polite" variant="label" tone="warning">
        {t('common.noConnection')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    marginBottom: spacing.sm,
  },
});
