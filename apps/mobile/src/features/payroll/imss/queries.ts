import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ImssSettings,
  ImssSettingsChanges,
  SuaExport,
  SuaRequest,
} from '@workforce/domain/payroll/imss/schemas';
import type { ProgressResponse } from '@workforce/domain/payroll/progress/schemas';
import { createTimeoutHeaders, getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';
import { PROGRESS_INTERVAL_MS } from '../progress/queries';

const SETTINGS_PATH = '/companies/{companyId}/imss-settings';
const SUA_PATH = '/companies/{companyId}/exports/sua';
const EXPORT_TIMEOUT_SECONDS = 300;

/** Shorter than the life of a signed URL. */
const EXPORT_STALE_TIME_MS = 4 * 60_000;

export function useImssSettings(): UseQueryResult<ImssSettings> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'imssSettings'],
    meta: { entities: ['imss_settings'] },
    queryFn: () => getData(api.GET(SETTINGS_PATH, { params: { path: { companyId } } })),
  });
}

export function useUpdateImssSettings(): UseMutationResult<unknown, Error, ImssSettingsChanges> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(api.PATCH(SETTINGS_PATH, { params: { path: { companyId } }, body })),
  });
}

/** Each visit writes the files anew, and so does a correction of a left-out employee's record. */
export function useSuaExport(body: SuaRequest): UseQueryResult<SuaExport> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useQuery({
    queryKey: [companyId, 'suaExport', body],
    meta: { entities: [], isPersisted: false },
    staleTime: EXPORT_STALE_TIME_MS,
    refetchOnMount: 'always',
    queryFn: () =>
      getData(
        api.POST(SUA_PATH, { params, body, headers: createTimeoutHeaders(EXPORT_TIMEOUT_SECONDS) }),
      ),
  });
}

export function useSuaProgress(): UseQueryResult<ProgressResponse> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useQuery({
    queryKey: [companyId, 'suaProgress'],
    meta: { entities: [], isPersisted: false },
    queryFn: (): Promise<ProgressResponse> => getData(api.GET(`${SUA_PATH}/progress`, { params })),
    gcTime: 0,
    refetchInterval: PROGRESS_INTERVAL_MS,
  });
}
