import { formatFileName } from '@workforce/domain/files/fileNames';
import { mimeTypesByExtension, type FileExtension } from '@workforce/domain/files/schemas';
import { useDevice } from '../../../device/device';
import { useSession } from '../../auth/session/sessionContext';
import type { FetchDownloadUrl } from '../queries';

export interface SharedFile {
  /** Free text, from which the shared file gets its name. */
  title: string;
  extension: FileExtension;
  fetchDownloadUrl: FetchDownloadUrl;
}

/** The returned function downloads the file and opens the share sheet. */
export function useShareFile({
  title,
  extension,
  fetchDownloadUrl,
}: SharedFile): () => Promise<void> {
  const { localFiles } = useDevice();
  const { serverUrl } = useSession();
  return async () =>
    localFiles.shareRemoteFile({
      url: serverUrl + (await fetchDownloadUrl()).url,
      name: formatFileName(title, extension),
      mimeType: mimeTypesByExtension[extension],
    });
}
