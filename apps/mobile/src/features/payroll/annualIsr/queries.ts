import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  AnnualIsr,
  AnnualIsrApplication,
  AnnualIsrQuery,
  AnnualIsrSummary,
} from '@workforce/domain/payroll/annualIsr/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';
import { yearlyJobHeaders as headers } from '../yearlyRuns/queries';

const YEAR_PATH = '/companies/{companyId}/annual-isr/{year}';
const EMPLOYEE_PATH = `${YEAR_PATH}/employees/{id}`;

const meta: QueryMeta = {
  entities: ['payroll_periods', 'payroll_openings', 'payroll_entries', 'own_return_notices'],
};

export function useAnnualIsrSummary(year: number): UseQueryResult<AnnualIsrSummary> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'annualIsrSummary', year],
    meta,
    queryFn: () => getData(api.GET(YEAR_PATH, { params: { path: { companyId, year } }, headers })),
  });
}

export function useAnnualIsrList(
  year: number,
  filters: Pick<AnnualIsrQuery, 'search' | 'result'>,
): PagedQuery<AnnualIsr> {
  const { api, companyId } = useCompanyApi();
  const path = { companyId, year };
  return usePagedQuery({
    queryKey: [companyId, 'annualIsrList', year, filters],
    meta,
    fetchPage: (cursor) =>
      getData(
        api.GET(`${YEAR_PATH}/employees`, {
          params: { path, query: { ...filters, cursor } },
          headers,
        }),
      ),
  });
}

export function useAnnualIsr(year: number, id: string): UseQueryResult<AnnualIsr> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'annualIsr', year, id],
    meta,
    queryFn: () => getData(api.GET(EMPLOYEE_PATH, { params: { path: { companyId, year, id } } })),
  });
}

export function useSetOwnReturn(
  year: number,
  id: string,
): UseMutationResult<AnnualIsr, Error, boolean> {
  const { api, companyId } = useCompanyApi();
  const queryClient = useQueryClient();
  const params = { path: { companyId, year, id } };
  return useMutation({
    mutationFn: (filesOwnReturn) =>
      getData(api.PATCH(EMPLOYEE_PATH, { params, body: { filesOwnReturn } })),
    onSuccess: (row) => queryClient.setQueryData([companyId, 'annualIsr', year, id], row),
  });
}

export function useApplyAnnualIsr(
  year: number,
): UseMutationResult<unknown, Error, AnnualIsrApplication> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, year } };
  return useMutation({
    mutationFn: (body) => getData(api.POST(`${YEAR_PATH}/apply`, { params, body, headers })),
  });
}

export function useUndoAnnualIsr(year: number): UseMutationResult<unknown, Error, void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, year } };
  return useMutation({ mutationFn: () => getData(api.POST(`${YEAR_PATH}/undo`, { params })) });
}
