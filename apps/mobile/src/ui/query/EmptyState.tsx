import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { spacing, useAppTheme, type IconName } from '../theme';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <Icon source={icon} size={48} color={colors.outline} />
      {title && (
        <AppText variant="title" style={styles.text}>
          {title}
        </AppText>
      )}
      {message && (
        <AppText tone="neutral" style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}

/** The empty state of a list that a search or filter has emptied. */
export function NoResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="magnify" title={t('common.noResults')} message={t('common.noResultsHint')} />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: { textAlign: 'center' },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
