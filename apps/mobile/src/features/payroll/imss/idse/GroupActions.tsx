import { StackActions, useNavigation } from '@react-navigation/native';
import type { MovementGroup } from '@workforce/domain/payroll/imss/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../../device/hooks';
import { Button } from '../../../../ui/Button';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { useHasAccess } from '../../../companies/companyContext';
import { useCreateBatch } from './queries';

interface GroupActionsProps {
  group: MovementGroup;
  /** Empty means all. */
  selectedIds: string[];
}

export function GroupActions({ group, selectedIds }: GroupActionsProps): ReactNode {
  const { registrationId, type, movementCount, leftOutCount } = group;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const canWrite = useHasAccess({ payroll: 'write' });
  const createBatch = useCreateBatch();
  const id = useNewRecordId();
  const hasFile = type !== 'cancellation';
  const movementIds = selectedIds.length > 0 ? selectedIds : undefined;
  const fileCount = movementIds?.length ?? movementCount - leftOutCount;

  async function openNewBatch(isFiledElsewhere: boolean): Promise<void> {
    await createBatch.mutateAsync({ id, registrationId, type, movementIds, isFiledElsewhere });
    navigation.dispatch(StackActions.replace('IdseBatch', { batchId: id }));
  }

  async function markAsFiled(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('imss.idse.markTitle', { count: movementIds?.length ?? movementCount }),
      message: t('imss.idse.markMessage'),
      confirmLabel: t('imss.idse.markConfirm'),
    });
    if (isConfirmed) await openNewBatch(true);
  }

  return (
    <>
      {hasFile && (
        <Button
          label={t('imss.idse.createFile', { count: fileCount })}
          isDisabled={!canWrite || fileCount === 0}
          requiresConnection
          onPress={() => openNewBatch(false)}
        />
      )}
      <Button
        variant={hasFile ? 'text' : 'filled'}
        label={t('imss.idse.markAsFiled')}
        isDisabled={!canWrite}
        requiresConnection
        onPress={markAsFiled}
      />
    </>
  );
}
