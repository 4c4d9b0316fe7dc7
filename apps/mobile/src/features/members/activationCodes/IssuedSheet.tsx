import { mimeTypesByExtension } from '@workforce/domain/files/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { useToday } from '../../companies/useToday';

/** Sharing again sends the same `pdf`, and so replaces no code. */
export function IssuedSheet({ pdf }: { pdf: ArrayBuffer }): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const today = useToday();

  function shareSheet(): Promise<void> {
    return files.shareFile({
      name: `${t('members.activationCodes.sheet.fileName')}-${today}.pdf`,
      mimeType: mimeTypesByExtension.pdf,
      bytes: new Uint8Array(pdf),
    });
  }

  return (
    <Screen
      title={t('members.activationCodes.sheet.title')}
      footer={
        <Button
          icon="printer-outline"
          label={t('members.activationCodes.sheet.share')}
          onPress={shareSheet}
        />
      }
    >
      <EmptyState
        icon="file-check-outline"
        title={t('members.activationCodes.sheet.ready')}
        message={t('members.activationCodes.sheet.readyHint')}
      />
    </Screen>
  );
}
