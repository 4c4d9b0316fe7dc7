import { mimeTypesByExtension } from '@workforce/domain/files/schemas';
import type { DispersalFile } from '@workforce/domain/payroll/payments/schemas';
import { getData } from '../../../../api/client';
import { useDevice } from '../../../../device/device';
import { useSession } from '../../../auth/session/sessionContext';
import { useCompanyApi } from '../../../companies/companyContext';

/** The file keeps the server's name, because a bank may prescribe it. */
export function useShareDispersalFile(): (file: DispersalFile) => Promise<void> {
  const { api, companyId } = useCompanyApi();
  const { localFiles } = useDevice();
  const { serverUrl } = useSession();
  return async ({ id, name }) => {
    const { url } = await getData(
      api.GET('/companies/{companyId}/dispersal-files/{id}/download-url', {
        params: { path: { companyId, id } },
      }),
    );
    // Android's document providers append `.txt` to a `text/plain` file with another extension.
    const mimeType = name.toLowerCase().endsWith('.txt')
      ? mimeTypesByExtension.txt
      : 'application/octet-stream';
    await localFiles.shareRemoteFile({ url: serverUrl + url, name, mimeType });
  };
}
