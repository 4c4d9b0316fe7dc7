import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../ui/layout/Screen';
import { EmptyState } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { BatchRow } from './BatchRow';
import { useBatches } from './queries';

export function FiledBatchesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('imss.idse.filed')}>
      <PagedList
        query={useBatches({ isFiled: true })}
        renderRow={(batch) => <BatchRow batch={batch} />}
        emptyState={<EmptyState icon="history" message={t('imss.idse.nothingFiled')} />}
      />
    </Screen>
  );
}
