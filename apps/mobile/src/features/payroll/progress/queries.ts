import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ProgressResponse } from '@workforce/domain/payroll/progress/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

/** No change event tells of work that has not committed. */
export const PROGRESS_INTERVAL_MS = 500;

/** Polls while `isRequested`, and while work that it found on opening is running. */
export function useCalculationProgress(
  id: string,
  isRequested: boolean,
): UseQueryResult<ProgressResponse> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'calculationProgress', id],
    meta: { entities: ['payroll_periods'], isPersisted: false },
    queryFn: (): Promise<ProgressResponse> =>
      getData(
        api.GET('/companies/{companyId}/payroll-periods/{id}/progress', {
          params: { path: { companyId, id } },
        }),
      ),
    gcTime: 0,
    refetchInterval: ({ state }) =>
      (isRequested || Boolean(state.data?.progress)) && PROGRESS_INTERVAL_MS,
  });
}
