import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isTransientError } from '../../api/client';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { spacing, useAppTheme } from '../theme';
import { EmptyState } from './EmptyState';

type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => Promise<unknown>;
};

/** Cached data stays on screen through a timeout or outage, but not once the server denies it. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return error && !isTransientError(error) ? undefined : data;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline or error state of a query, or `children` with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { translateError } = useErrorTranslator();

  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={translateError(query.error)}
        action={{ label: t('common.retry'), variant: 'tonal', onPress: query.refetch }}
      />
    );
  }
  if (query.isPaused)
    return <EmptyState icon="cloud-off-outline" message={t('common.notLoadedOffline')} />;
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xl } });
