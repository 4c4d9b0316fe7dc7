import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ExportName, ExportPart } from '@workforce/domain/payroll/exports/parts';
import type { ProgressResponse } from '@workforce/domain/payroll/progress/schemas';
import { createTimeoutHeaders, getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';
import type { FetchDownloadUrl } from '../../files/queries';
import { PROGRESS_INTERVAL_MS } from '../progress/queries';

const EXPORT_PATH = '/companies/{companyId}/payroll-periods/{id}/exports/{name}';
const EXPORT_TIMEOUT_SECONDS = 300;

export function useFetchExportUrl(
  id: string,
  name: ExportName,
  part: ExportPart,
): FetchDownloadUrl {
  const { api, companyId } = useCompanyApi();
  return () =>
    getData(
      api.POST(EXPORT_PATH, {
        params: { path: { companyId, id, name }, query: { part: part.number } },
        headers: createTimeoutHeaders(EXPORT_TIMEOUT_SECONDS),
      }),
    );
}

export function useExportProgress(
  id: string,
  name: ExportName,
  part: ExportPart,
): UseQueryResult<ProgressResponse> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id, name }, query: { part: part.number } };
  return useQuery({
    queryKey: [companyId, 'exportProgress', id, name, part.number],
    meta: { entities: [], isPersisted: false },
    queryFn: (): Promise<ProgressResponse> =>
      getData(api.GET(`${EXPORT_PATH}/progress`, { params })),
    gcTime: 0,
    refetchInterval: PROGRESS_INTERVAL_MS,
  });
}
