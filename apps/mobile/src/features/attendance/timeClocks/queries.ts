import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  ClockImport,
  ClockImportOptions,
  ClockReport,
  ClockUserLink,
} from '@workforce/domain/attendance/timeClocks/schemas';
import { createTimeoutHeaders, getData, UPLOAD_TIMEOUT_SECONDS } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { createUploadForm } from '../../../api/uploadForm';
import type { PickedFile } from '../../../device/device';
import { useCompanyApi } from '../../companies/companyContext';

export interface ClockUpload extends ClockImportOptions {
  file: PickedFile;
}

export function useClockImports(): PagedQuery<ClockImport> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'timeClockImports'],
    meta: { entities: ['time_clock_imports', 'plants'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/time-clock-imports', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}

export function useUploadClockFile({
  dryRun,
}: {
  dryRun: boolean;
}): UseMutationResult<ClockReport, Error, ClockUpload> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ file, ...options }) =>
      getData(
        api.POST('/companies/{companyId}/time-clock-imports', {
          params: { path: { companyId }, query: { ...options, dryRun: String(dryRun) } },
          headers: createTimeoutHeaders(UPLOAD_TIMEOUT_SECONDS),
          body: { file },
          bodySerializer: () => createUploadForm(file),
        }),
      ),
  });
}

export function useSaveClockUserLink(): UseMutationResult<unknown, Error, ClockUserLink> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.PUT('/companies/{companyId}/time-clock-users', {
          params: { path: { companyId } },
          body,
        }),
      ),
  });
}
