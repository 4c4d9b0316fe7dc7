import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PagedQuery } from '../../api/pagedQuery';
import { Button } from '../Button';

/** The footer of a paged list. */
export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isFetching) return <ActivityIndicator aria-label={t('common.loading')} />;
  return (
    <Button
      variant="text"
      label={t('common.loadMore')}
      requiresConnection
      onPress={query.fetchNextPage}
    />
  );
}
