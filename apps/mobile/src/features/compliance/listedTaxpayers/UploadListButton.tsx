import type { ListUploadResult } from '@workforce/domain/compliance/listedTaxpayers/schemas';
import { ProblemError } from '@workforce/domain/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, type PickedFile } from '../../../device/device';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useHasAccess } from '../../companies/companyContext';
import { useUploadTaxpayerList } from './queries';

export function UploadListButton(): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { formatDate } = useFormatter();
  const { translateError } = useErrorTranslator();
  const { requestConfirmation, showMessage } = useFeedback();
  const upload = useUploadTaxpayerList();

  /** Undefined if the list is shorter than the saved one, and the user keeps that. */
  async function uploadFile(file: PickedFile): Promise<ListUploadResult | undefined> {
    try {
      return await upload.mutateAsync({ file, acceptsShorterList: false });
    } catch (error) {
      if (!(error instanceof ProblemError) || error.problem.code !== 'SHORTER_TAXPAYER_LIST')
        throw error;
      const isConfirmed = await requestConfirmation({
        title: t('listedTaxpayers.replaceTitle'),
        message: translateError(error),
        confirmLabel: t('listedTaxpayers.replace'),
        isDestructive: true,
      });
      return isConfirmed ? upload.mutateAsync({ file, acceptsShorterList: true }) : undefined;
    }
  }

  async function pickFile(): Promise<void> {
    // A download's MIME type depends on the browser, so a filter could hide the file.
    const file = await files.pickFile(['*/*']);
    const result = file && (await uploadFile(file));
    if (result)
      showMessage(
        t('listedTaxpayers.uploaded', {
          count: result.companyCount,
          date: formatDate(result.date),
        }),
      );
  }

  return (
    <Button
      label={t('listedTaxpayers.upload')}
      icon="file-upload-outline"
      isDisabled={!useHasAccess({ invoices: 'write' })}
      requiresConnection
      onPress={pickFile}
    />
  );
}
