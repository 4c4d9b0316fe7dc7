import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../../ui/AppText';

interface HeadcountProps {
  count: number | null;
  variant: 'figure' | 'title';
}

export function Headcount({ count, variant }: HeadcountProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (count === null) return null;

  return (
    <View style={styles.headcount}>
      <AppText variant={variant}>{formatNumber(count)}</AppText>
      <AppText variant="caption">{t('projects.headcountUnit', { count })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ headcount: { alignItems: 'flex-end' } });
