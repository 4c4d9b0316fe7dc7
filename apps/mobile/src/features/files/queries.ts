import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SignedUrl, UploadTarget } from '@workforce/domain/files/schemas';
import { useState } from 'react';
import { getData, parseErrorResponse, shouldRetryRequest } from '../../api/client';
import { useDevice } from '../../device/device';
import { useSession } from '../auth/session/sessionContext';
import { useCompany, useCompanyApi } from '../companies/companyContext';
import { locationsByEntity, type FileRecord } from './fileRecord';
import { sendSource, type UploadSource } from './uploadSource';

/** A signed URL expires within minutes, so each viewer and each download requests its own. */
export type FetchDownloadUrl = () => Promise<SignedUrl>;

export function useFetchDownloadUrl({ entity, id }: FileRecord): FetchDownloadUrl {
  const { api, companyId } = useCompanyApi();
  return () =>
    getData(
      api.GET(`/companies/{companyId}/${locationsByEntity[entity].path}/download-url`, {
        params: { path: { companyId, id } },
      }),
    );
}

export function useViewerUrl(fetchDownloadUrl: FetchDownloadUrl): UseQueryResult<string> {
  const { serverUrl } = useSession();
  const [viewerId] = useState(useDevice().generateUuid);
  return useQuery({
    queryKey: [useCompany().id, 'viewerUrl', viewerId],
    queryFn: async () => serverUrl + (await fetchDownloadUrl()).url,
    // A background refetch would reload the open file.
    staleTime: 'static',
    gcTime: 0,
  });
}

interface UploadRequest {
  target: UploadTarget;
  file: UploadSource;
  onProgress: (progress: number) => void;
}

/** Retries three times, each time with a new URL. */
export function useUploadFile(): UseMutationResult<void, Error, UploadRequest> {
  const { api, serverUrl } = useSession();
  const device = useDevice();
  return useMutation({
    retry: shouldRetryRequest,
    async mutationFn({ target: { companyId, entity, id }, file, onProgress }) {
      const { url } = await getData(
        api.GET(`/companies/{companyId}/${locationsByEntity[entity].path}/upload-url`, {
          params: { path: { companyId, id } },
        }),
      );
      const { status, body } = await sendSource(device, file, serverUrl + url, onProgress);
      if (status !== 200) throw parseErrorResponse(status, JSON.parse(body));
    },
  });
}
