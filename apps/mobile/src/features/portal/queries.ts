import type { Payslip } from '@workforce/domain/portal/schemas';
import { getData } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../../api/pagedQuery';
import { useCompanyApi } from '../companies/companyContext';
import type { FetchDownloadUrl } from '../files/queries';

export function useOwnPayslips(): PagedQuery<Payslip> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'payslips'],
    meta: { entities: ['payroll_periods'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/payslips', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}

export function useFetchPayslipUrl(id: string): FetchDownloadUrl {
  const { api, companyId } = useCompanyApi();
  return () =>
    getData(
      api.GET('/companies/{companyId}/payslips/{id}/pdf-url', {
        params: { path: { companyId, id } },
      }),
    );
}
