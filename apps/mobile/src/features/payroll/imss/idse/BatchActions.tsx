import type { Batch } from '@workforce/domain/payroll/imss/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../ui/Button';
import { useHasAccess } from '../../../companies/companyContext';
import { useShareFile } from '../../../files/viewing/useShareFile';
import { useRegistrations } from '../../registrations/queries';
import { useBatchAction, useFetchBatchUrl } from './queries';

export function BatchActions({ batch }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const batchAction = useBatchAction(batch.id);
  const registration = useRegistrations().data?.find(({ id }) => id === batch.registrationId);
  const typeName = t(`imss.idse.types.${batch.type}`);
  const shareFile = useShareFile({
    title: ['IDSE', typeName, registration?.number, batch.createdDate].filter(Boolean).join(' '),
    extension: 'txt',
    fetchDownloadUrl: useFetchBatchUrl(batch.id),
  });
  const action = batch.filedDate === null ? 'confirm' : 'undo';

  return (
    <>
      <Button
        icon="download-outline"
        label={t('imss.idse.batch.download')}
        requiresConnection
        onPress={shareFile}
      />
      <Button
        variant={action === 'confirm' ? 'tonal' : 'text'}
        label={t(`imss.idse.batch.${action}`)}
        isDisabled={!canWrite}
        requiresConnection
        onPress={() => batchAction.mutateAsync(action)}
      />
    </>
  );
}
