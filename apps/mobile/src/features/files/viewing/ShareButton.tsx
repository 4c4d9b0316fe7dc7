import { mimeTypesByExtension, type FileExtension } from '@workforce/domain/files/schemas';
import { formatFileName } from '@workforce/domain/files/fileNames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { Button } from '../../../ui/Button';
import { useSession } from '../../auth/session/sessionContext';
import type { FetchDownloadUrl } from '../queries';

interface ShareButtonProps {
  /** Free text, from which the shared file gets its name. */
  title: string;
  extension: FileExtension;
  fetchDownloadUrl: FetchDownloadUrl;
}

export function ShareButton({ title, extension, fetchDownloadUrl }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const { localFiles } = useDevice();
  const { serverUrl } = useSession();

  async function shareFile(): Promise<void> {
    await localFiles.shareRemoteFile({
      url: serverUrl + (await fetchDownloadUrl()).url,
      name: formatFileName(title, extension),
      mimeType: mimeTypesByExtension[extension],
    });
  }

  return (
    <Button
      icon="share-variant-outline"
      label={t('files.share')}
      requiresConnection
      onPress={shareFile}
    />
  );
}
