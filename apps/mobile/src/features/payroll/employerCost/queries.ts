import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  CostScope,
  CostSummary,
  LineCost,
} from '@workforce/domain/payroll/employerCost/schemas';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import { getData } from '../../../api/client';
import { useLanguage } from '../../../i18n/useFormatter';
import { useCompanyApi } from '../../companies/companyContext';
import type { FetchDownloadUrl } from '../../files/queries';

export function useCostSummary(scope: CostScope): UseQueryResult<CostSummary> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'employerCosts', scope],
    meta: { entities: ['payroll_periods', 'payroll_lines', 'projects'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/employer-costs', {
          params: { path: { companyId }, query: scope },
        }),
      ),
  });
}

export function useFetchCostExportUrl(scope: CostScope): FetchDownloadUrl {
  const { api, companyId } = useCompanyApi();
  const language = useLanguage();
  return () =>
    getData(
      api.POST('/companies/{companyId}/exports/employer-costs', {
        params: { path: { companyId } },
        body: { ...scope, language },
      }),
    );
}

export function useLineCost({ periodId, id }: PayrollLine): UseQueryResult<LineCost> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'employerCosts', periodId, id],
    meta: { entities: ['payroll_lines'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/payroll-periods/{periodId}/lines/{id}/employer-cost', {
          params: { path: { companyId, periodId, id } },
        }),
      ),
  });
}
