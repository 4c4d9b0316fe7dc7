import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { DeleteButton } from '../../../../ui/DeleteButton';
import { Screen } from '../../../../ui/layout/Screen';
import { Section } from '../../../../ui/layout/Section';
import { PagedList } from '../../../../ui/query/PagedList';
import { QueryView } from '../../../../ui/query/QueryView';
import { useHasAccess } from '../../../companies/companyContext';
import { BatchActions } from './BatchActions';
import { BatchMovementRow } from './BatchMovementRow';
import { BatchRow } from './BatchRow';
import { useBatch, useBatchMovements, useDeleteBatch } from './queries';

export function BatchScreen({ route, navigation }: ScreenProps<'IdseBatch'>): ReactNode {
  const { batchId } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const batchQuery = useBatch(batchId);
  const movementsQuery = useBatchMovements(batchId);
  const deleteBatch = useDeleteBatch(batchId);
  const batch = batchQuery.data;
  const isFiled = Boolean(batch?.filedDate);
  const isFiledElsewhere = Boolean(batch?.isFiledElsewhere);

  return (
    <Screen
      title={t(isFiledElsewhere ? 'imss.idse.batch.elsewhereTitle' : 'imss.idse.batch.title')}
      actions={
        batch &&
        (!isFiled || isFiledElsewhere) && (
          <DeleteButton
            label={t('imss.idse.batch.discard')}
            title={t('imss.idse.batch.discardTitle')}
            message={t('imss.idse.batch.discardMessage')}
            isDisabled={!canWrite}
            onDelete={() => deleteBatch.mutateAsync().then(navigation.goBack)}
          />
        )
      }
      footer={batch && !isFiledElsewhere && <BatchActions batch={batch} />}
    >
      <QueryView query={batchQuery}>
        {(loadedBatch) => (
          <PagedList
            query={movementsQuery}
            emptyState={null}
            header={
              <Section footnote={t(`imss.idse.batch.${isFiled ? 'rejectionHint' : 'uploadHint'}`)}>
                <BatchRow batch={loadedBatch} isLink={false} />
              </Section>
            }
            renderRow={(movement) => (
              <BatchMovementRow movement={movement} canReject={canWrite && isFiled} />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
